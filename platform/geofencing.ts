import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { GeofenceEvent, Region } from '@/types/location';

import { logError } from './logError';

/** Persisted on the device: after a rename, the first event for the old name is lost. */
const GEOFENCE_TASK_NAME = 'daymark.geofence';

interface GeofenceTaskData {
  eventType: Location.GeofencingEventType;
  region: { identifier: string; state: Location.GeofencingRegionState };
}

function parseTaskBody({
  data,
  error,
}: TaskManager.TaskManagerTaskBody<GeofenceTaskData>): GeofenceEvent {
  // With an error, `data` is an empty object.
  if (error) return { type: 'error' };
  const { eventType, region } = data;
  if (region.state === Location.GeofencingRegionState.Unknown) return { type: 'unknownState' };
  return {
    type: eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit',
    placeId: region.identifier,
  };
}

/** Call at module scope. The OS may end the JS runtime as soon as `handleEvent` settles. */
export function defineGeofenceTask(handleEvent: (event: GeofenceEvent) => Promise<void>): void {
  TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK_NAME, (body) => {
    if (body.error) logError('Geofence task received an error event', body.error);
    return handleEvent(parseTaskBody(body));
  });
}

export function startGeofencing(regions: readonly Region[]): Promise<void> {
  return Location.startGeofencingAsync(
    GEOFENCE_TASK_NAME,
    regions.map(({ id, latitude, longitude, radiusM }) => ({
      identifier: id,
      latitude,
      longitude,
      radius: radiusM,
    })),
  );
}

/** Not `Location.stopGeofencingAsync`, which rejects on Android without background permission. */
export async function stopGeofencing(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
    await TaskManager.unregisterTaskAsync(GEOFENCE_TASK_NAME);
  }
}
