import { commonText } from '@/constants/text/common';

import { AppDialog } from './AppDialog';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms a destructive action. Visible while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <AppDialog title={title} message={message} onDismiss={onCancel}>
      <PillButton variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <PillButton variant="outline" label={cancelLabel} onPress={onCancel} />
    </AppDialog>
  );
}
