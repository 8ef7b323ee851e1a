import { commonText } from '@/constants/text/common';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  message: string;
  onConfirm(): void;
  onCancel(): void;
}

export function DiscardDialog(props: DiscardDialogProps) {
  return (
    <ConfirmDialog
      {...props}
      title={commonText.discardTitle}
      confirmLabel={commonText.discard}
      cancelLabel={commonText.keepEditing}
    />
  );
}
