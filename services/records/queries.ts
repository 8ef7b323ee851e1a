import type { RecordStore } from '../storage/recordStore';
import { listStoredMonths } from '../storage/snapshot';
import { ignoreReadError } from '../storage/values';

/** Scans back from the place's latest month to the first match. An unreadable month is a match. */
export function hasVisits(store: RecordStore, placeId: string): Promise<boolean> {
  return store.transact(async ({ state, readMonth }) => {
    for (const month of listStoredMonths(state).reverse()) {
      if (month > (state.latestMonthByPlaceId[placeId] ?? '')) continue;
      const visits = await readMonth(month).catch(ignoreReadError);
      if (!visits || visits.some((visit) => visit.placeId === placeId && !visit.deleted))
        return true;
    }
    return false;
  });
}
