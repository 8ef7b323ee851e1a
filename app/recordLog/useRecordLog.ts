import { useMemo, useState } from 'react';

import { useDayRecords } from '@/app/store/dayRecords';
import { usePauses, useRecordedMonths, useSnapshot } from '@/app/store/selectors';
import { listLogItems } from '@/domain/recordLog';

/** Each page adds whole months until it has at least this many rows. */
const PAGE_ITEM_COUNT = 30;

/** Pages through the recorded months, newest first. */
export function useRecordLog() {
  const recordedMonths = useRecordedMonths();
  const pauses = usePauses();
  const [monthCount, setMonthCount] = useState(1);
  const [minItemCount, setMinItemCount] = useState(PAGE_ITEM_COUNT);

  const months = recordedMonths.slice(0, monthCount);
  const hasOlderMonths = monthCount < recordedMonths.length;
  const { dayRecords, isLoading } = useDayRecords(months);
  const hasOlderRecords = hasOlderMonths || isLoading;
  const items = useMemo(
    () => listLogItems(dayRecords, pauses, hasOlderRecords),
    [dayRecords, pauses, hasOlderRecords],
  );

  // Paging stops at an unreadable month; otherwise a storage fault would read every partition.
  const hasReadFailed = useSnapshot(({ unreadableMonths }) =>
    unreadableMonths.some((month) => month === months.at(-1)),
  );
  const loadNextMonth = () => setMonthCount(monthCount + 1);
  if (hasOlderMonths && !isLoading && !hasReadFailed && items.length < minItemCount) {
    loadNextMonth();
  }

  return {
    items,
    hasOlderRecords,
    hasReadFailed,
    loadNextMonth,
    loadNextPage: () => setMinItemCount(items.length + PAGE_ITEM_COUNT),
  };
}
