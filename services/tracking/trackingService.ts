import { Mutex } from 'async-mutex';

import { UNUSED_APP_REMINDER_DELAY_MS } from '@/constants/limits';
import { notificationText } from '@/constants/text/notifications';
import { getAccessProblem, type LocationAccess } from '@/domain/health';
import { listMonitoredPlaces, type Place } from '@/domain/place';
import type { NotificationContent } from '@/types/device';
import type { GeofenceEvent } from '@/types/location';
import type { ServicePlatform } from '@/types/platform';

import type { RecordStore } from '../storage/recordStore';
import { createDeferredTransitionQueue, type TimedTransition } from './deferredTransitions';
import { closeStaleVisits, recordHealth, recordTransition } from './recorder';

export type TrackingService = ReturnType<typeof createTrackingService>;

export function createTrackingService(platform: ServicePlatform, store: RecordStore) {
  const { clock, location, notifier, createId, logError } = platform;
  const deferredTransitions = createDeferredTransitionQueue(platform.storage);
  /** Keeps overlapping events, and the deferred ones before them, in delivery order. */
  const eventMutex = new Mutex();
  /** Prevents an older list of regions from being registered after a newer one. */
  const registrationMutex = new Mutex();
  let isAppActive = false;

  async function showNotification(content: NotificationContent): Promise<void> {
    await notifier
      .showNotification(content)
      .catch((error) => logError(`showNotification failed: channel=${content.channel}`, error));
  }

  async function notifyPause(): Promise<void> {
    if (!isAppActive)
      await showNotification({ channel: 'status', ...notificationText.trackingPaused });
  }

  function commitDeferredTransitions(): Promise<void> {
    return deferredTransitions.drain((transition) =>
      store.transact((transaction) => recordTransition(transaction, transition, createId)),
    );
  }

  async function commitTransition(transition: TimedTransition) {
    const access = await location.getAccess().catch((error) => logError('getAccess failed', error));
    try {
      await commitDeferredTransitions();
      return await store.transact(async (transaction) => ({
        hasPauseStarted: access && recordHealth(transaction, access, transition.timestamp),
        arrivalPlace: await recordTransition(transaction, transition, createId),
      }));
    } catch (error) {
      logError(`Transition deferred: type=${transition.type}`, error);
      await deferredTransitions.enqueue(transition);
      return undefined;
    }
  }

  /** Returns whether registration failed, or undefined if `access` does not allow an attempt. */
  async function registerGeofences(places: Place[], access: LocationAccess) {
    try {
      if (places.length === 0) await location.stopGeofencing();
      // With location services off, Android would remove the existing geofences and add none.
      else if (getAccessProblem(access)) return undefined;
      else await location.startGeofencing(places);
      return false;
    } catch (error) {
      logError(`Geofence registration failed: regionCount=${places.length}`, error);
      return true;
    }
  }

  /** Reads the OS settings and registers the active places again, which repairs dropped ones. */
  function checkTrackingHealth(): Promise<void> {
    return registrationMutex.runExclusive(async () => {
      await eventMutex.runExclusive(commitDeferredTransitions);
      const access = await location.getAccess();
      const places = await store.transact(({ state }) => listMonitoredPlaces(state.places));
      const hasRegistrationFailed = await registerGeofences(places, access);
      const hasPauseStarted = await eventMutex.runExclusive(() =>
        store.transact(async (transaction) => {
          const now = clock.getNow();
          await closeStaleVisits(transaction, now);
          return recordHealth(transaction, access, now, hasRegistrationFailed);
        }),
      );
      if (hasPauseStarted) await notifyPause();
    });
  }

  return {
    checkTrackingHealth,

    /** Resolves once the event is stored. Never registers for a transition, which would loop. */
    async handleGeofenceEvent(event: GeofenceEvent): Promise<void> {
      if (event.type === 'unknownState') return;
      if (event.type === 'error') return checkTrackingHealth();
      const transition = { ...event, timestamp: clock.getNow() };
      const result = await eventMutex.runExclusive(() => commitTransition(transition));
      if (result?.arrivalPlace?.notifyOnArrival) {
        const title = notificationText.formatArrival(result.arrivalPlace.name);
        await showNotification({ channel: 'arrivals', title });
      }
      if (result?.hasPauseStarted) await notifyPause();
    },

    async setAppActive(isActive: boolean): Promise<void> {
      isAppActive = isActive;
      if (!isActive) return;
      await checkTrackingHealth();
      if (location.revokesUnusedPermissions) {
        const reminder = { channel: 'status', ...notificationText.unusedApp } as const;
        await notifier.scheduleReminder(reminder, UNUSED_APP_REMINDER_DELAY_MS);
      }
    },
  };
}
