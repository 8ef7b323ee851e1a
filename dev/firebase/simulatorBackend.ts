import { browserLocalPersistence } from 'firebase/auth';

import type { CloudBackend } from '@/types/cloud';

import { deviceName, getDeviceState } from '../standIns/deviceState';
import { createEmulatorBackend } from './emulatorBackend';
import { AUTH_ORIGIN, FIRESTORE_ORIGIN } from './settings';

function throwIfOffline(): void {
  if (!getDeviceState().isOnline) throw new TypeError('Simulated network failure: isOnline=false');
}

/** With Network off, the SDK's requests fail as on a phone, and responses in flight are lost. */
function applyNetworkToggleToFetch(): void {
  const browserFetch = window.fetch.bind(window);
  window.fetch = async (input, options) => {
    const { origin } = new URL(input instanceof Request ? input.url : input, window.location.href);
    if (origin !== AUTH_ORIGIN && origin !== FIRESTORE_ORIGIN) return browserFetch(input, options);
    throwIfOffline();
    const response = await browserFetch(input, options);
    throwIfOffline();
    return response;
  };
}

export function createSimulatorBackend(): CloudBackend {
  applyNetworkToggleToFetch();
  return createEmulatorBackend(`device-${deviceName}`, browserLocalPersistence);
}
