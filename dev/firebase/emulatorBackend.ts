import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import { createFirebaseBackend } from '@/platform/firebase/createFirebaseBackend';
import type { CloudBackend } from '@/types/cloud';

import { AUTH_ORIGIN, FIRESTORE_ADDRESS, PROJECT_ID } from './settings';

/** The production adapter, pointed at the emulators. */
export function createEmulatorBackend(
  appName: string,
  persistence = inMemoryPersistence,
): CloudBackend {
  return createFirebaseBackend({
    options: { apiKey: 'emulator', projectId: PROJECT_ID },
    appName,
    persistence,
    connectEmulators(auth, firestore) {
      connectAuthEmulator(auth, AUTH_ORIGIN, { disableWarnings: true });
      connectFirestoreEmulator(firestore, FIRESTORE_ADDRESS.host, FIRESTORE_ADDRESS.port);
    },
  });
}
