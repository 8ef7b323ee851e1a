import { useServices } from '@/app/store/appContext';
import { showToast } from '@/app/store/toastStore';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { commonText } from '@/constants/text/common';
import { recordLogText } from '@/constants/text/recordLog';
import type { LoggedVisit } from '@/domain/recordLog';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { formatRecordName } from './formatRecordName';

interface DeleteVisitDialogProps extends LoggedVisit {
  onClose(): void;
}

export function DeleteVisitDialog({ visit, place, onClose }: DeleteVisitDialogProps) {
  const { visits } = useServices();
  const [deleteVisit, isDeleting] = useAsyncAction(async () => {
    await visits.deleteVisit(visit);
    onClose();
    showToast(recordLogText.deleted);
  });
  return (
    <ConfirmDialog
      title={recordLogText.deleteTitle}
      message={recordLogText.formatDeleteMessage(formatRecordName({ visit, place }))}
      confirmLabel={commonText.delete}
      isBusy={isDeleting}
      onConfirm={deleteVisit}
      onCancel={onClose}
    />
  );
}
