import { useCallback, useMemo, useState } from 'react';

import { type DayRecord, needsReview } from '@/domain/counts';
import type { LocalDate } from '@/domain/time';

export interface ReviewItem {
  dayRecord: DayRecord;
  status: 'pending' | 'kept' | 'removed';
}

/**
 * Lists the days of `placeId` that need review, oldest first. A day passed to `retainDay` stays
 * listed with its outcome, so the next day's buttons never move under the second tap of a double tap.
 */
export function useReviewItems(placeId: string, dayRecords: readonly DayRecord[]) {
  const [retainedRecords, setRetainedRecords] = useState<DayRecord[]>([]);
  const retainDay = useCallback((dayRecord: DayRecord) => {
    setRetainedRecords((previous) => [...previous, dayRecord]);
  }, []);

  const items = useMemo(() => {
    const itemsByDate = new Map<LocalDate, ReviewItem>(
      retainedRecords.map((dayRecord) => [dayRecord.localDate, { dayRecord, status: 'removed' }]),
    );
    for (const dayRecord of dayRecords) {
      const { place, localDate } = dayRecord;
      if (place.id !== placeId) continue;
      const isPending = needsReview(dayRecord);
      if (isPending || itemsByDate.has(localDate)) {
        itemsByDate.set(localDate, { dayRecord, status: isPending ? 'pending' : 'kept' });
      }
    }
    return [...itemsByDate.keys()].sort().flatMap((localDate) => itemsByDate.get(localDate) ?? []);
  }, [placeId, dayRecords, retainedRecords]);

  return { items, retainDay };
}
