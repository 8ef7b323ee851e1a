import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import { getCalendars, getLocales } from 'expo-localization';

import { commonText } from '@/constants/text/common';
import { getWallClock, type LocalDate, type Month, type Timestamp } from '@/domain/time';

dayjs.extend(duration);

const [{ languageTag, decimalSeparator }] = getLocales();
const [{ firstWeekday, uses24hourClock }] = getCalendars();

/** 0 for Sunday. expo-localization counts from 1, and has no value on some platforms. */
export const firstDayOfWeek = (firstWeekday ?? 2) - 1;
export const usesDecimalComma = decimalSeparator === ',';

/** Formats in UTC, so the output shows the stored wall-clock fields in any device time zone. */
function createFormatter(options: Intl.DateTimeFormatOptions) {
  let formatter: Intl.DateTimeFormat | undefined;
  return (date: Date | string): string => {
    formatter ??= new Intl.DateTimeFormat(languageTag, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return formatter.format(new Date(date));
  };
}

type Formatter<T> = (value: T) => string;

const formatWallClock = createFormatter({
  timeStyle: 'short',
  ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
});

/** "08:12", as the clock showed where `timestamp` was recorded. */
export const formatTime: Formatter<Timestamp> = (timestamp) =>
  formatWallClock(getWallClock(timestamp));

/** "Mon, 2 March 2026" */
export const formatDate: Formatter<LocalDate> = createFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
/** "2 Mar 2026" */
export const formatShortDate: Formatter<LocalDate> = createFormatter({ dateStyle: 'medium' });
/** "M" */
export const formatWeekdayInitial: Formatter<LocalDate> = createFormatter({ weekday: 'narrow' });
/** "March 2026" */
export const formatMonth: Formatter<Month> = createFormatter({ month: 'long', year: 'numeric' });
/** "March" */
export const formatMonthName: Formatter<Month> = createFormatter({ month: 'long' });
/** "Mar" */
export const formatShortMonthName: Formatter<Month> = createFormatter({ month: 'short' });
/** "M" */
export const formatMonthInitial: Formatter<Month> = createFormatter({ month: 'narrow' });

/** "8 h 0 m" */
export function formatDuration(durationMs: number): string {
  const elapsed = dayjs.duration(durationMs);
  return commonText.formatDuration(Math.floor(elapsed.asHours()), elapsed.minutes());
}
