import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import { PUSH_BATCH_SIZE, PUSH_CONCURRENCY } from '@/constants/sync';
import { getErrorReason } from '@/domain/cloudError';
import type { SyncedRecord } from '@/domain/merge';

import type { Stored } from '../storage/format';
import { type Collection, placeCollection, visitCollection } from './collections';
import type { SyncSession } from './session';
import { listDirtyPlaces, listDirtyVisits } from './uploadQueue';

function omitDirtyFlag({ isDirty, ...record }: Stored<SyncedRecord>): SyncedRecord {
  return record;
}

/** Settles only when none of its requests is in flight. Resolves to the number of refusals. */
async function pushBatch<T extends SyncedRecord>(
  session: SyncSession,
  collection: Collection<T>,
  records: Stored<T>[],
): Promise<number> {
  await session.verifyAccount();
  const path = { userId: session.userId, collectionName: collection.name };
  const acceptedRecords: Stored<T>[] = [];
  const fatalErrors: unknown[] = [];

  await pLimit(PUSH_CONCURRENCY).map(records, async (record) => {
    if (fatalErrors.length > 0) return;
    try {
      await session.sendRequest((backend) => backend.writeRecord(path, omitDirtyFlag(record)));
      acceptedRecords.push(record);
    } catch (error) {
      if (getErrorReason(error) !== 'refused') fatalErrors.push(error);
    }
  });

  await session.transact(async (transaction) => {
    for (const record of acceptedRecords) {
      const local = await collection.findLocalVersion(session, transaction, record);
      // A record that was edited during its upload stays dirty.
      if (shallow(local, record)) collection.putRecord(transaction, record, { isDirty: false });
    }
  });
  if (fatalErrors.length > 0) throw fatalErrors[0];
  return records.length - acceptedRecords.length;
}

/** Uploads the dirty places, then the dirty visits. Resolves to the number of refusals. */
export async function pushChanges(session: SyncSession): Promise<number> {
  // Listing the places last includes the place of every listed visit.
  const visits = await listDirtyVisits(session);
  const places = await session.transact(({ state }) => listDirtyPlaces(state));
  const totalCount = places.length + visits.length;
  let completedCount = 0;
  let refusedCount = 0;

  async function pushRecords<T extends SyncedRecord>(
    collection: Collection<T>,
    records: Stored<T>[],
  ) {
    for (let startIndex = 0; startIndex < records.length; startIndex += PUSH_BATCH_SIZE) {
      if (totalCount > PUSH_BATCH_SIZE) {
        const progress = { direction: 'upload', completedCount, totalCount } as const;
        session.context.status.setState({ progress });
      }
      const batch = records.slice(startIndex, startIndex + PUSH_BATCH_SIZE);
      refusedCount += await pushBatch(session, collection, batch);
      completedCount += batch.length;
    }
  }

  await pushRecords(placeCollection, places);
  await pushRecords(visitCollection, visits);
  return refusedCount;
}
