import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import { FIRESTORE_ADDRESS, PROJECT_ID } from '@/dev/firebase/settings';
import { DEFAULT_DRAFT } from '@/dev/sampleData/generateRecords';
import { createPlace } from '@/domain/place';
import { createAutomaticVisit } from '@/domain/visit';

const NOW = '2026-03-02T08:00:00.000+01:00';

export const OWNER_ID = randomUUID();

/** A valid document with a new id. Its `updatedAt` is 2026-03-02T07:00:00.000Z. */
export function createDocument(collectionName) {
  const record =
    collectionName === 'places'
      ? createPlace(randomUUID(), DEFAULT_DRAFT, NOW)
      : createAutomaticVisit(randomUUID(), randomUUID(), NOW);
  return { ...record, syncedAt: serverTimestamp() };
}

/** Registers the hooks that fill the returned object with one Firestore client per identity. */
export function setUpClients() {
  const clients = {};
  let environment;
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { ...FIRESTORE_ADDRESS, rules: readFileSync('firestore.rules', 'utf8') },
    });
    clients.owner = environment.authenticatedContext(OWNER_ID).firestore();
    clients.otherUser = environment.authenticatedContext(randomUUID()).firestore();
    clients.signedOut = environment.unauthenticatedContext().firestore();
  });
  afterAll(() => environment.cleanup());
  return clients;
}
