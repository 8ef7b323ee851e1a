import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, lazy } from 'react';

import { PERIODIC_TASK_INTERVAL_MS } from '@/constants/limits';
import { clock } from '@/platform/clock';
import { ForegroundBoundary } from '@/platform/ForegroundBoundary';
import { loadCloudBackend } from '@/platform/firebase/productionBackend';
import { defineGeofenceTask } from '@/platform/geofencing';
import { location } from '@/platform/location';
import { logError } from '@/platform/logError';
import { network } from '@/platform/network';
import { enableForegroundNotifications, notifier } from '@/platform/notifier';
import { definePeriodicTask, registerPeriodicTask } from '@/platform/periodicTask';
import { createServices } from '@/services/createServices';

// A background event evaluates this module and its static imports, and has about 10 s in all.
// Screens, the map and Firebase must therefore be reached only through `import()`.

const services = createServices({
  clock,
  storage: AsyncStorage,
  location,
  notifier,
  network,
  createId: randomUUID,
  logError,
  loadCloudBackend,
});

// expo-task-manager unregisters a task that is not yet defined when its event arrives.
defineGeofenceTask(services.tracking.handleGeofenceEvent);
definePeriodicTask(services.runPeriodicTask);
registerPeriodicTask(PERIODIC_TASK_INTERVAL_MS).catch((error) =>
  logError('registerPeriodicTask failed', error),
);

enableForegroundNotifications();
SplashScreen.preventAutoHideAsync().catch((error) =>
  logError('preventAutoHideAsync failed', error),
);

const ProductionApp = lazy(() => import('./ProductionApp'));

registerRootComponent(function Root() {
  return createElement(ForegroundBoundary, null, createElement(ProductionApp, { services }));
});
