import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getCount,
  getFirestore,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore/lite';

import { FIRESTORE_ADDRESS, PROJECT_ID } from '@/dev/firebase/settings';
import { CloudError } from '@/domain/cloudError';

const MAX_BATCH_SIZE = 500;

/** The emulator's "owner" token bypasses the security rules, as a server does. */
const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'admin'));
connectFirestoreEmulator(adminFirestore, FIRESTORE_ADDRESS.host, FIRESTORE_ADDRESS.port, {
  mockUserToken: 'owner',
});

/** The documents of one batch share their `syncedAt`. */
export async function seedDocuments(userId, collectionName, records) {
  for (let startIndex = 0; startIndex < records.length; startIndex += MAX_BATCH_SIZE) {
    const batch = writeBatch(adminFirestore);
    for (const record of records.slice(startIndex, startIndex + MAX_BATCH_SIZE)) {
      const reference = doc(adminFirestore, 'users', userId, collectionName, record.id);
      batch.set(reference, { syncedAt: serverTimestamp(), ...record });
    }
    await batch.commit();
  }
}

export async function countUserDocuments(userId) {
  const countCollection = async (collectionName) =>
    (await getCount(collection(adminFirestore, 'users', userId, collectionName))).data().count;
  return (await countCollection('places')) + (await countCollection('visits'));
}

export const rejectAsOffline = () => Promise.reject(new CloudError('offline'));
export const isVisitPath = ({ collectionName }) => collectionName === 'visits';
