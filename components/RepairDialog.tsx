import { useServices } from '@/app/store/appContext';
import { storageText } from '@/constants/text/banners';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { ConfirmDialog } from './ConfirmDialog';

export function RepairDialog({ onClose }: { onClose(): void }) {
  const services = useServices();
  const [repairStorage, isRepairing] = useAsyncAction(() =>
    services.repairStorage().finally(onClose),
  );
  return (
    <ConfirmDialog
      title={storageText.repairTitle}
      message={storageText.repairMessage}
      confirmLabel={storageText.repair}
      isBusy={isRepairing}
      onConfirm={repairStorage}
      onCancel={onClose}
    />
  );
}
