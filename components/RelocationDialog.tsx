import { usePlaces } from '@/app/store/selectors';
import { MAX_PLACE_COUNT } from '@/constants/limits';
import { commonText } from '@/constants/text/common';
import { relocationText } from '@/constants/text/relocation';

import { AppDialog } from './AppDialog';
import { PillButton } from './PillButton';

interface RelocationDialogProps {
  placeName: string;
  onRelocate(): void;
  onCorrectAddress(): void;
  onCancel(): void;
}

/** Asks whether a new position is a move or a correction. Visible while mounted. */
export function RelocationDialog({
  placeName,
  onRelocate,
  onCorrectAddress,
  onCancel,
}: RelocationDialogProps) {
  const canAddPlace = usePlaces().length < MAX_PLACE_COUNT;
  return (
    <AppDialog
      title={relocationText.title}
      message={canAddPlace ? relocationText.formatMessage(placeName) : relocationText.limitMessage}
      onDismiss={onCancel}
    >
      <PillButton label={relocationText.relocate} disabled={!canAddPlace} onPress={onRelocate} />
      <PillButton
        variant="outline"
        label={relocationText.correctAddress}
        onPress={onCorrectAddress}
      />
      <PillButton variant="text" label={commonText.cancel} onPress={onCancel} />
    </AppDialog>
  );
}
