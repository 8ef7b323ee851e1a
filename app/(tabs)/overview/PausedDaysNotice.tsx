import { useMemo } from 'react';

import { usePauses } from '@/app/store/selectors';
import { Notice } from '@/components/Notice';
import { overviewText } from '@/constants/text/overview';
import type { DayRecord } from '@/domain/counts';
import { listPausedDates } from '@/domain/pauses';
import { getMonth, type Month } from '@/domain/time';

interface PausedDaysNoticeProps {
  year: number;
  /** Every record of `year`. */
  dayRecords: readonly DayRecord[];
  onOpenMonth(month: Month): void;
}

/** Counts the paused dates of `year` with no record at any place, and opens the earliest. */
export function PausedDaysNotice({ year, dayRecords, onOpenMonth }: PausedDaysNoticeProps) {
  const pauses = usePauses();
  const unrecordedDates = useMemo(() => {
    const dates = new Set(listPausedDates(pauses, `${year}-01-01`, `${year}-12-31`));
    for (const { localDate } of dayRecords) dates.delete(localDate);
    return [...dates];
  }, [pauses, year, dayRecords]);

  const [firstDate] = unrecordedDates;
  if (!firstDate) return null;
  return (
    <Notice
      icon="calendar-alert-outline"
      message={overviewText.formatPausedNotice(unrecordedDates.length, year)}
      onPress={() => onOpenMonth(getMonth(firstDate))}
    />
  );
}
