import { compareVisits, groupDayRecords, summarizeYear } from '@/domain/counts';
import { getOpenPauseStart, listPauses } from '@/domain/health';
import { listPausedDates } from '@/domain/pauses';
import { getLocalDate, getYear } from '@/domain/time';
import type { Services } from '@/services/createServices';
import { listStoredMonths } from '@/services/storage/snapshot';

/** Reads every stored record, tombstones included. */
export function readAllRecords({ store }: Pick<Services, 'store'>) {
  return store.transact(async ({ state, readMonth }) => ({
    state,
    visits: (await Promise.all(listStoredMonths(state).map(readMonth))).flat(),
  }));
}

/** Returns the visits, counts and paused dates that the screens would show now. */
export async function readReport(services: Services) {
  const now = services.clock.getNow();
  const { state, visits } = await readAllRecords(services);
  const dayRecords = groupDayRecords(state.places, visits, now);

  const years = [...new Set(dayRecords.map(({ localDate }) => getYear(localDate)))];
  const listCounts = (year: number) =>
    state.places
      .map((place) => [place.name, summarizeYear(place.id, year, dayRecords).count] as const)
      .filter(([, count]) => count > 0);

  return {
    visits: dayRecords
      .flatMap((day) => day.visits.map((visit) => ({ ...visit, placeName: day.place.name })))
      .sort(compareVisits)
      .map((visit) => ({
        placeName: visit.placeName,
        localDate: visit.localDate,
        source: visit.source,
        arrivedAt: visit.arrivedAt,
        leftAt: visit.leftAt,
        arrivalEstimated: visit.arrivalEstimated,
        departureEstimated: visit.departureEstimated,
      })),
    counts: Object.fromEntries(years.map((year) => [year, Object.fromEntries(listCounts(year))])),
    pausedDates: listPausedDates(
      listPauses(state.health.endedPauses, getOpenPauseStart(state.health), getLocalDate(now)),
    ),
  };
}
