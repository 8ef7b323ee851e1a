import pTimeout, { TimeoutError } from 'p-timeout';

import { POSITION_TIMEOUT_MS } from '@/constants/limits';
import type { TrackingProblem } from '@/domain/health';
import type { Coordinates } from '@/domain/place';
import type { ServicePlatform } from '@/types/platform';

import type { TrackingService } from './trackingService';

export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'timeout' | 'unavailable' };

/** The location operations that prompt the user, and so need the app in the foreground. */
export function createLocationAccessService(
  { location, notifier }: Pick<ServicePlatform, 'location' | 'notifier'>,
  { checkTrackingHealth }: TrackingService,
) {
  /** Foreground first: iOS answers a direct background request with a provisional grant. */
  async function requestAlwaysPermission(): Promise<void> {
    if (await location.requestForegroundPermission()) await location.requestBackgroundPermission();
    await checkTrackingHealth();
    // Without it, an app that is opened once a year could not report that tracking has stopped.
    if ((await location.getAccess()).permissionState === 'always')
      await notifier.requestPermission();
  }

  return {
    requestAlwaysPermission,

    openAppSettings: () => location.openSettings('app'),

    resolveProblem(problem: TrackingProblem): Promise<void> {
      if (problem === 'unknown') return requestAlwaysPermission();
      if (problem === 'registrationFailed') return checkTrackingHealth();
      return location.openSettings(problem === 'servicesOff' ? 'locationServices' : 'app');
    },

    async getCurrentPosition(): Promise<PositionResult> {
      if (!(await location.requestForegroundPermission())) return { status: 'denied' };
      try {
        const coordinates = await pTimeout(location.getCurrentPosition(), {
          milliseconds: POSITION_TIMEOUT_MS,
        });
        return { status: 'found', coordinates };
      } catch (error) {
        return { status: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
      }
    },
  };
}
