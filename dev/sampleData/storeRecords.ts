import type { RecordStore } from '@/services/storage/recordStore';
import { groupByMonth } from '@/services/storage/snapshot';

import type { SampleRecords } from './generateRecords';

/** Writes one transaction per month, which bounds the size of the journal. */
export async function storeRecords(
  store: RecordStore,
  { places, visits }: SampleRecords,
): Promise<void> {
  await store.transact((transaction) => places.forEach((place) => transaction.putPlace(place)));
  for (const monthVisits of groupByMonth(visits).values()) {
    await store.transact((transaction) =>
      monthVisits.forEach((visit) => transaction.putVisit(visit)),
    );
  }
}
