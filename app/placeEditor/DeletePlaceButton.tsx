import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DeletePlaceDialog } from '@/components/DeletePlaceDialog';
import { PillButton } from '@/components/PillButton';
import { placesText } from '@/constants/text/places';
import type { Place } from '@/domain/place';

interface DeletePlaceButtonProps {
  place: Place;
  /** Called when the user confirms, before the deletion completes. */
  onDelete(): void;
}

export function DeletePlaceButton({ place, onDelete }: DeletePlaceButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  // With large text the button wraps to its own row, which the focused field needs.
  if (useKeyboardState(({ isVisible }) => isVisible)) return null;
  return (
    <>
      <PillButton
        variant="dangerText"
        icon="trash-can-outline"
        label={placesText.deletePlace}
        onPress={() => setIsConfirming(true)}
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
