import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import type { CloudBackend } from '@/types/cloud';

import { createFirebaseBackend } from './createFirebaseBackend';

// Only the React Native build exports this function, and the package's types describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createNativeBackend(options: FirebaseOptions): CloudBackend {
  return createFirebaseBackend({ options, persistence: getReactNativePersistence(AsyncStorage) });
}
