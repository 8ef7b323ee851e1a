import { useState } from 'react';
import { Keyboard } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { placesText } from '@/constants/text/places';
import type { Place } from '@/domain/place';

import { DeletePlaceDialog } from '../(tabs)/places/DeletePlaceDialog';

interface DeletePlaceButtonProps {
  place: Place;
  /** Called when the user confirms, before the deletion completes. */
  onDelete(): void;
}

export function DeletePlaceButton({ place, onDelete }: DeletePlaceButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <PillButton
        variant="dangerText"
        icon="trash-can-outline"
        label={placesText.deletePlace}
        onPress={() => {
          Keyboard.dismiss();
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <DeletePlaceDialog
          place={place}
          onClose={(isConfirmed) => {
            setIsConfirming(false);
            if (isConfirmed) onDelete();
          }}
        />
      )}
    </>
  );
}
