import type { ServicePlatform } from '@/types/platform';

const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;

/** Undefined unless all three settings exist. No Firebase module is evaluated until it is called. */
export const loadCloudBackend: ServicePlatform['loadCloudBackend'] =
  apiKey && projectId && appId
    ? async () =>
        (await import('./nativeBackend')).createNativeBackend({ apiKey, projectId, appId })
    : undefined;
