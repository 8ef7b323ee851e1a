import { MAX_HEALTH_GAP_MS } from '@/constants/limits';

import { appendPause, type Pause } from './pauses';
import { getElapsedMs, getLocalDate, type LocalDate, type Timestamp } from './time';

export const PERMISSION_STATES = ['always', 'whenInUse', 'denied', 'unknown'] as const;

export type PermissionState = (typeof PERMISSION_STATES)[number];

/** The OS settings that geofencing depends on. */
export interface LocationAccess {
  permissionState: PermissionState;
  isPrecise: boolean;
  areServicesEnabled: boolean;
  isBackgroundRefreshEnabled: boolean;
}

export interface TrackingHealth {
  /** Null before the first reading. */
  access: LocationAccess | null;
  hasRegistrationFailed: boolean;
  lastHealthyAt: Timestamp | null;
  /** Whether a place was active at `lastHealthyAt`. Every place change takes a reading. */
  hadActivePlace: boolean;
  lastPauseEndedAt: Timestamp | null;
  endedPauses: Pause[];
}

export type TrackingProblem =
  | 'servicesOff'
  | Exclude<PermissionState, 'always'>
  | 'approximate'
  | 'backgroundRefreshOff'
  | 'registrationFailed';

export interface HealthReading {
  access: LocationAccess;
  hasRegistrationFailed: boolean;
  hasActivePlace: boolean;
}

export const INITIAL_HEALTH: TrackingHealth = {
  access: null,
  hasRegistrationFailed: false,
  lastHealthyAt: null,
  hadActivePlace: false,
  lastPauseEndedAt: null,
  endedPauses: [],
};

export function getAccessProblem(access: LocationAccess): TrackingProblem | null {
  // iOS reports the permission as denied while location services are off, so they come first.
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.permissionState !== 'always') return access.permissionState;
  if (!access.isPrecise) return 'approximate';
  return access.isBackgroundRefreshEnabled ? null : 'backgroundRefreshOff';
}

export function getTrackingProblem(health: TrackingHealth): TrackingProblem | null {
  const accessProblem = health.access && getAccessProblem(health.access);
  return accessProblem ?? (health.hasRegistrationFailed ? 'registrationFailed' : null);
}

/** The OS does not report when a setting changed, so a pause starts at the last healthy reading. */
export function getOpenPauseStart(health: TrackingHealth): Timestamp | null {
  return getTrackingProblem(health) ? health.lastHealthyAt : null;
}

function createPause(startedAt: Timestamp, lastDate: LocalDate, isSuspected: boolean): Pause {
  const startDate = getLocalDate(startedAt);
  return { firstDate: startDate < lastDate ? startDate : lastDate, lastDate, isSuspected };
}

export function applyHealthReading(
  previous: TrackingHealth,
  { access, hasRegistrationFailed, hasActivePlace }: HealthReading,
  now: Timestamp,
): TrackingHealth {
  const observed = { ...previous, access, hasRegistrationFailed };
  if (getTrackingProblem(observed)) return observed;

  const healthy = { ...observed, lastHealthyAt: now, hadActivePlace: hasActivePlace };
  if (previous.lastHealthyAt === null) return healthy;

  const wasPaused = getTrackingProblem(previous) !== null;
  const isLongGap =
    previous.hadActivePlace && getElapsedMs(previous.lastHealthyAt, now) > MAX_HEALTH_GAP_MS;
  if (!wasPaused && !isLongGap) return healthy;

  const pause = createPause(previous.lastHealthyAt, getLocalDate(now), !wasPaused);
  return {
    ...healthy,
    lastPauseEndedAt: now,
    endedPauses: appendPause(previous.endedPauses, pause),
  };
}

export function hasPauseSince(health: TrackingHealth, since: Timestamp): boolean {
  if (getOpenPauseStart(health)) return true;
  return health.lastPauseEndedAt !== null && getElapsedMs(since, health.lastPauseEndedAt) > 0;
}

/** Returns the ended pauses, followed by the open one extended to `today`. */
export function listPauses(
  endedPauses: Pause[],
  openPauseStart: Timestamp | null,
  today: LocalDate,
): Pause[] {
  if (!openPauseStart) return endedPauses;
  return appendPause(endedPauses, createPause(openPauseStart, today, false));
}
