import { useState } from 'react';

import { formatMonth } from '@/app/config/locale';
import { useServices } from '@/app/store/appContext';
import { useSnapshot } from '@/app/store/selectors';
import { storageText } from '@/constants/text/banners';
import { commonText } from '@/constants/text/common';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Notice } from './Notice';
import { RepairDialog } from './RepairDialog';

/** Reports unreadable months. Its action retries the reads, and offers a repair if they fail. */
export function StorageBanner() {
  const { store } = useServices();
  const unreadableMonths = useSnapshot((snapshot) => snapshot.unreadableMonths);
  const [isRepairOffered, setIsRepairOffered] = useState(false);
  const [retryReads] = useAsyncAction(async () => {
    await store.open();
    setIsRepairOffered(store.snapshots.getState().unreadableMonths.length > 0);
  }, commonText.actionFailed);

  if (unreadableMonths.length === 0) return null;
  return (
    <>
      <Notice
        icon="database-alert-outline"
        message={storageText.formatUnreadableMonths(unreadableMonths.map(formatMonth))}
        actionLabel={storageText.fix}
        onPress={retryReads}
      />
      {isRepairOffered && <RepairDialog onClose={() => setIsRepairOffered(false)} />}
    </>
  );
}
