import type { z } from 'zod';

import type { SyncedRecord } from '@/domain/merge';
import { type Place, placeSchema } from '@/domain/place';
import { getMonth } from '@/domain/time';
import { type Visit, visitSchema } from '@/domain/visit';
import type { CollectionName } from '@/types/cloud';

import type { Stored } from '../storage/format';
import type { Transaction } from '../storage/transaction';
import type { SyncSession } from './session';

/** Maps a cloud collection to the local store. */
export interface Collection<T extends SyncedRecord> {
  name: CollectionName;
  schema: z.ZodType<T>;
  findLocalVersion(
    session: SyncSession,
    transaction: Transaction,
    record: T,
  ): Promise<Stored<T> | 'unreadable' | undefined>;
  putRecord(transaction: Transaction, record: T, options: { isDirty: boolean }): void;
}

export const placeCollection: Collection<Place> = {
  name: 'places',
  schema: placeSchema,
  findLocalVersion: async (_session, transaction, { id }) => transaction.findPlace(id),
  putRecord: (transaction, place, options) => transaction.putPlace(place, options),
};

export const visitCollection: Collection<Visit> = {
  name: 'visits',
  schema: visitSchema,
  async findLocalVersion(session, transaction, { id, localDate }) {
    const month = getMonth(localDate);
    const visit = (await session.readVisits(transaction, month)).find((entry) => entry.id === id);
    return visit ?? (session.unreadableMonths.has(month) ? 'unreadable' : undefined);
  },
  putRecord: (transaction, visit, options) => transaction.putVisit(visit, options),
};
