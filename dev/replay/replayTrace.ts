import type { LocalDate } from '@/domain/time';
import { createServices, type Services } from '@/services/createServices';
import { PlaceNotFoundError } from '@/services/records/placeService';
import { listLiveVisits } from '@/services/records/visitService';

import { createMemoryPlatform } from '../standIns/memoryPlatform';
import { readReport } from './readReport';
import type { Trace, TraceEvent } from './traceSchema';

const isTransition = (event?: TraceEvent) => event?.type === 'enter' || event?.type === 'exit';

/** A confirmed Calendar tap. */
export async function toggleDate(services: Services, placeId: string, localDate: LocalDate) {
  const visits = await services.store.transact((transaction) =>
    listLiveVisits(transaction, placeId, localDate),
  );
  await services.visits[visits.length > 0 ? 'unmarkDate' : 'markDate'](placeId, localDate);
}

/** Runs `trace` through the production services over fresh in-memory storage. */
export async function replayTrace({ places, events, evaluatedAt }: Trace) {
  const { platform, device } = createMemoryPlatform(events[0]?.timestamp ?? evaluatedAt);
  let services = createServices(platform);

  const placeIdsByName = new Map<string, string>();
  await services.tracking.checkTrackingHealth();
  for (const draft of places)
    placeIdsByName.set(draft.name, (await services.places.addPlace(draft)).id);

  async function dispatchEvent(event: TraceEvent, eventIndex: number): Promise<void> {
    const getPlaceId = (placeName: string) => {
      const placeId = placeIdsByName.get(placeName);
      if (placeId) return placeId;
      throw new Error(`events[${eventIndex}].placeName must name a place, received "${placeName}"`);
    };
    switch (event.type) {
      case 'enter':
      case 'exit': {
        const placeId = placeIdsByName.get(event.placeName) ?? platform.createId();
        return services.tracking.handleGeofenceEvent({ type: event.type, placeId });
      }
      case 'restartProcess':
        services = createServices(platform);
        return;
      case 'setPermission':
        device.access.permissionState = event.permissionState;
        return;
      case 'checkTrackingHealth':
        await services.setAppActive(true);
        return services.setAppActive(false);
      case 'toggleDate':
        return toggleDate(services, getPlaceId(event.placeName), event.localDate);
      case 'updatePlace': {
        const placeId = getPlaceId(event.placeName);
        if (event.changes.name) placeIdsByName.set(event.changes.name, placeId);
        return services.places.updatePlace(placeId, event.changes);
      }
      case 'deletePlace':
        return services.places.deletePlace(getPlaceId(event.placeName));
    }
  }

  const pendingDispatches: Promise<void>[] = [];
  for (const [eventIndex, event] of events.entries()) {
    device.now = event.timestamp;
    pendingDispatches.push(dispatchEvent(event, eventIndex).catch(ignoreDeletedPlace));
    const nextEvent = events[eventIndex + 1];
    const isConcurrent =
      isTransition(event) && isTransition(nextEvent) && nextEvent?.timestamp === event.timestamp;
    if (!isConcurrent) await Promise.all(pendingDispatches.splice(0));
  }

  device.now = evaluatedAt;
  const arrivals = device.notifications.filter(({ channel }) => channel === 'arrivals');
  return { ...(await readReport(services)), notificationCount: arrivals.length };
}

/** The app refuses an edit to a deleted place and changes nothing. */
function ignoreDeletedPlace(error: unknown): void {
  if (!(error instanceof PlaceNotFoundError)) throw error;
}
