import { PERIODIC_TASK_INTERVAL_MS } from '@/constants/limits';
import { containsPosition, type Coordinates } from '@/domain/place';

import type { SampleRecords } from '../sampleData/generateRecords';
import { storeRecords } from '../sampleData/storeRecords';
import { anchorClock, getSimulatedMs } from '../standIns/clock';
import { getDeviceState, INITIAL_POSITION, useDeviceState } from '../standIns/deviceState';
import { clearStorage } from '../standIns/storage';
import { location, services } from './appProcess';

/** Also anchors the clock, so that the length of a visit depends only on `advanceClockTo`. */
export function moveDevice({ latitude, longitude }: Coordinates): Promise<void> {
  anchorClock(getSimulatedMs());
  return location.setPosition({ latitude, longitude });
}

export function leaveAllPlaces(): Promise<void> {
  const { places } = services.store.snapshots.getState().state;
  const position = { ...INITIAL_POSITION };
  while (places.some((place) => containsPosition(place, position))) position.longitude -= 0.02;
  return moveDevice(position);
}

/** Runs the periodic task at each interval boundary on the way; the OS needs a network for it. */
export async function advanceClockTo(endMs: number): Promise<void> {
  const startMs = getSimulatedMs();
  const firstRunMs = startMs - (startMs % PERIODIC_TASK_INTERVAL_MS) + PERIODIC_TASK_INTERVAL_MS;
  for (let runMs = firstRunMs; runMs < endMs; runMs += PERIODIC_TASK_INTERVAL_MS) {
    anchorClock(runMs);
    if (getDeviceState().isOnline) await services.runPeriodicTask();
  }
  anchorClock(endMs);
  await services.setAppActive(true);
}

/** Replaces the local records. */
export async function loadRecords(records: SampleRecords): Promise<void> {
  const sync = await services.store.transact(({ state }) => state.sync);
  await services.store.clearRecords({ ...sync, cursors: {} });
  await storeRecords(services.store, records);
  await services.store.open();
  await services.updateSettings({ hasCompletedIntro: true });
  const isUndecided = getDeviceState().access.permissionState === 'unknown';
  await location.changeAccess(isUndecided ? { permissionState: 'always' } : {});
}

export const restartProcess = () => window.location.reload();

export async function resetDevice(): Promise<void> {
  await clearStorage();
  useDeviceState.persist.clearStorage();
  restartProcess();
}
