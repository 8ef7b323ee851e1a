import { compareVisits, type DayRecord } from './counts';
import type { Pause } from './pauses';
import type { Place } from './place';
import type { LocalDate } from './time';
import type { Visit } from './visit';

export interface LoggedVisit {
  visit: Visit;
  place: Place;
}

/** One row of the record log. `key` is unique, and stable when other rows change. */
export type LogItem = { key: string } & (
  | { type: 'date'; localDate: LocalDate }
  | { type: 'pause'; pause: Pause }
  | ({ type: 'visit' } & LoggedVisit)
);

function listDateItems(localDate: LocalDate, loggedVisits: LoggedVisit[]): LogItem[] {
  if (loggedVisits.length === 0) return [];
  const visitItems = loggedVisits
    .sort((left, right) => compareVisits(right.visit, left.visit))
    .map(({ visit, place }): LogItem => ({ type: 'visit', key: visit.id, visit, place }));
  return [{ type: 'date', key: localDate, localDate }, ...visitItems];
}

/**
 * Returns the rows newest first; a pause precedes the visits of its `lastDate`. While
 * `hasOlderRecords` is true, pauses older than every one of `dayRecords` are omitted, so that
 * loading another month only appends rows.
 */
export function listLogItems(
  dayRecords: readonly DayRecord[],
  pauses: readonly Pause[],
  hasOlderRecords: boolean,
): LogItem[] {
  const groups = new Map<LocalDate, { pauseItems: LogItem[]; loggedVisits: LoggedVisit[] }>();
  function getGroup(localDate: LocalDate) {
    const group = groups.get(localDate) ?? { pauseItems: [], loggedVisits: [] };
    groups.set(localDate, group);
    return group;
  }

  for (const { localDate, place, visits } of dayRecords) {
    getGroup(localDate).loggedVisits.push(...visits.map((visit) => ({ visit, place })));
  }
  pauses.forEach((pause, pauseIndex) => {
    const key = `pause-${pauseIndex}`;
    getGroup(pause.lastDate).pauseItems.unshift({ type: 'pause', key, pause });
  });

  const items = [...groups]
    .sort(([leftDate], [rightDate]) => (leftDate < rightDate ? 1 : -1))
    .flatMap(([localDate, { pauseItems, loggedVisits }]) => [
      ...pauseItems,
      ...listDateItems(localDate, loggedVisits),
    ]);
  if (!hasOlderRecords) return items;
  return items.slice(0, items.findLastIndex(({ type }) => type === 'visit') + 1);
}
