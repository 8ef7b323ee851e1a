import {
  collection,
  doc,
  documentId,
  type Firestore,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import type { CloudDatabase, CollectionPath, PageCursor } from '@/types/cloud';

import { sendRequest } from './sendRequest';

const toMicroseconds = ({ seconds, nanoseconds }: Timestamp) =>
  seconds * 1e6 + Math.floor(nanoseconds / 1e3);
const fromMicroseconds = (epochUs: number) =>
  new Timestamp(Math.floor(epochUs / 1e6), (epochUs % 1e6) * 1e3);

export function createFirestoreAdapter(firestore: Firestore): CloudDatabase {
  const getCollection = ({ userId, collectionName }: CollectionPath) =>
    collection(firestore, 'users', userId, collectionName);

  function createChangeQuery(path: CollectionPath, { syncedAtUs, id }: PageCursor) {
    const syncedAt = fromMicroseconds(syncedAtUs);
    return query(
      getCollection(path),
      // Unlike a query cursor, a range filter matches only values of the same type.
      where('syncedAt', '>=', syncedAt),
      orderBy('syncedAt'),
      orderBy(documentId()),
      id === undefined ? startAfter(syncedAt) : startAfter(syncedAt, id),
    );
  }

  return {
    listDocuments: (path, after, pageSize) =>
      sendRequest(async () => {
        const { docs } = await getDocs(query(createChangeQuery(path, after), limit(pageSize)));
        return docs.map((snapshot) => {
          const { syncedAt, ...data } = snapshot.data();
          return { id: snapshot.id, syncedAtUs: toMicroseconds(syncedAt), data };
        });
      }),

    countDocuments: (path, after) =>
      sendRequest(async () => (await getCount(createChangeQuery(path, after))).data().count),

    writeRecord: (path, record) =>
      sendRequest(() => {
        const data = { ...record, syncedAt: serverTimestamp() };
        return setDoc(doc(getCollection(path), record.id), data, { merge: true });
      }),

    async deleteDocuments(path, batchSize) {
      const { docs } = await sendRequest(() =>
        getDocs(query(getCollection(path), limit(batchSize))),
      );
      const batch = writeBatch(firestore);
      docs.forEach(({ ref }) => batch.delete(ref));
      await sendRequest(() => batch.commit());
      return docs.length;
    },
  };
}
