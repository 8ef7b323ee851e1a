import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';

import type { CloudBackend } from '@/types/cloud';

import { createAuthAdapter } from './authAdapter';
import { createFirestoreAdapter } from './firestoreAdapter';

interface FirebaseBackendOptions {
  options: FirebaseOptions;
  persistence: Persistence;
  /** Each name has its own persisted user. */
  appName?: string;
  /** Runs before the first request. */
  connectEmulators?(auth: Auth, firestore: Firestore): void;
}

export function createFirebaseBackend({
  options,
  persistence,
  appName,
  connectEmulators,
}: FirebaseBackendOptions): CloudBackend {
  // The SDK would log each failed request with its body, which holds addresses and coordinates.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  connectEmulators?.(auth, firestore);
  return { ...createAuthAdapter(auth), ...createFirestoreAdapter(firestore) };
}
