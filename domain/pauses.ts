import { addDays, listDates, type LocalDate } from './time';

/** An inclusive range of local dates on which arrivals may have been missed. */
export interface Pause {
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** True when no fault was observed, only a long interval without a health reading. */
  isSuspected: boolean;
}

/** Merges `pause` into the last range if they touch, so a nightly pause does not grow the list. */
export function appendPause(pauses: readonly Pause[], pause: Pause): Pause[] {
  const previous = pauses.at(-1);
  const canMerge =
    previous?.isSuspected === pause.isSuspected &&
    pause.firstDate >= previous.firstDate &&
    pause.firstDate <= addDays(previous.lastDate, 1);
  if (!canMerge) return [...pauses, pause];
  const lastDate = pause.lastDate > previous.lastDate ? pause.lastDate : previous.lastDate;
  return [...pauses.slice(0, -1), { ...previous, lastDate }];
}

/** Returns the distinct dates of `pauses` within the inclusive bounds, ascending. */
export function listPausedDates(
  pauses: readonly Pause[],
  minDate: LocalDate = '0000-01-01',
  maxDate: LocalDate = '9999-12-31',
): LocalDate[] {
  const dates = pauses.flatMap(({ firstDate, lastDate }) =>
    listDates(firstDate > minDate ? firstDate : minDate, lastDate < maxDate ? lastDate : maxDate),
  );
  return [...new Set(dates)].sort();
}
