import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { RepairDialog } from '@/components/RepairDialog';
import { Screen } from '@/components/Screen';
import { storageText } from '@/constants/text/banners';
import { commonText } from '@/constants/text/common';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useServices } from '../store/appContext';

/** Replaces the whole app while the state value is unreadable. */
export function StorageErrorScreen() {
  const services = useServices();
  const [isRepairOffered, setIsRepairOffered] = useState(false);
  const [retryOpen, isRetrying] = useAsyncAction(async () => {
    await services.store.open();
    await services.setAppActive(true);
  }, commonText.actionFailed);

  return (
    <Screen title={commonText.appName}>
      <EmptyState
        icon="database-alert-outline"
        title={storageText.unreadableTitle}
        message={storageText.unreadableMessage}
      >
        <PillButton label={commonText.tryAgain} isBusy={isRetrying} onPress={retryOpen} />
        <PillButton
          variant="outline"
          label={storageText.repair}
          onPress={() => setIsRepairOffered(true)}
        />
      </EmptyState>
      {isRepairOffered && <RepairDialog onClose={() => setIsRepairOffered(false)} />}
    </Screen>
  );
}
