import { v4 as createUuid } from 'uuid';

import { createServices, type Services } from '@/services/createServices';
import type { ScreenPlatform } from '@/types/platform';

import { createSimulatorBackend } from '../firebase/simulatorBackend';
import { clock } from '../standIns/clock';
import { fileSharer } from '../standIns/fileSharer';
import { geocoder } from '../standIns/geocoder';
import { createLocationStandIn } from '../standIns/location';
import { StandInMapView } from '../standIns/map';
import { network } from '../standIns/network';
import { notifier } from '../standIns/notifier';
import { storage } from '../standIns/storage';

// One page load is one process of the app.

export const location = createLocationStandIn({
  handleGeofenceEvent: (event) =>
    services.tracking
      .handleGeofenceEvent(event)
      .catch((error) => services.logError('Geofence task failed', error)),
  handleForeground: () => services.setAppActive(true),
});

export const services: Services = createServices({
  clock,
  storage,
  location: location.provider,
  notifier,
  network,
  // Imported statically: a development export cannot load a chunk without a Metro server.
  loadCloudBackend: async () => createSimulatorBackend(),
  createId: () => createUuid(),
  logError: (message, cause) => console.error(message, cause),
});

export const screenPlatform: ScreenPlatform = {
  MapView: StandInMapView,
  geocoder,
  fileSharer,
  links: {
    storeUrl: 'https://daymark.example/get',
    privacyPolicyUrl: 'https://daymark.example/privacy',
    supportUrl: 'https://daymark.example/support',
  },
};

// The OS reports the state of every registered region at each process start.
void location.reportStates();
