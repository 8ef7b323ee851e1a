import dayjs from 'dayjs';

import { calendarText } from '@/constants/text/calendar';
import type { DayRecord } from '@/domain/counts';
import { listPausedDates, type Pause } from '@/domain/pauses';
import type { Place } from '@/domain/place';
import { listDates, type LocalDate, type Month } from '@/domain/time';

type MonthStatus = 'loading' | 'unreadable' | 'ready';

/** Everything that one cell displays. A cell re-renders only when one of these values changes. */
export interface CalendarDay {
  place: Place;
  localDate: LocalDate;
  monthStatus: MonthStatus;
  automaticCount: number;
  isManual: boolean;
  isPaused: boolean;
  isToday: boolean;
  isFuture: boolean;
}

interface MonthContent {
  place: Place;
  month: Month;
  monthStatus: MonthStatus;
  dayRecords: readonly DayRecord[];
  pauses: readonly Pause[];
  today: LocalDate;
}

export function listCalendarDays(content: MonthContent): CalendarDay[] {
  const { place, month, monthStatus, dayRecords, pauses, today } = content;
  const firstDate = `${month}-01`;
  const lastDate = `${month}-${dayjs(month).daysInMonth()}`;
  const pausedDates = listPausedDates(pauses, firstDate, lastDate);
  const visitsByDate = new Map(
    dayRecords
      .filter((dayRecord) => dayRecord.place.id === place.id)
      .map(({ localDate, visits }) => [localDate, visits]),
  );

  return listDates(firstDate, lastDate).map((localDate) => {
    const visits = visitsByDate.get(localDate) ?? [];
    return {
      place,
      localDate,
      monthStatus,
      automaticCount: visits.filter(({ source }) => source === 'auto').length,
      isManual: visits.some(({ source }) => source === 'manual'),
      isPaused: pausedDates.includes(localDate),
      isToday: localDate === today,
      isFuture: localDate > today,
    };
  });
}

export const hasRecord = (day: CalendarDay) => day.isManual || day.automaticCount > 0;

/** "no record, tracking paused, today" */
export function formatDayStatus(day: CalendarDay): string {
  const { dayStatus } = calendarText;
  if (day.monthStatus !== 'ready') return dayStatus[day.monthStatus];
  return [
    day.automaticCount > 0 && dayStatus.recorded,
    day.isManual && dayStatus.manual,
    day.isFuture ? dayStatus.future : !hasRecord(day) && dayStatus.empty,
    day.isPaused && dayStatus.paused,
    day.isToday && dayStatus.today,
  ]
    .filter(Boolean)
    .join(', ');
}
