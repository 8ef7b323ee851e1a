export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Equal to the number of regions that iOS monitors for one app. */
export const MAX_PLACE_COUNT = 20;
/** In Unicode code points. */
export const MAX_NAME_LENGTH = 40;
/** In Unicode code points. */
export const MAX_ADDRESS_LENGTH = 300;
export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 1000;
export const DEFAULT_RADIUS_M = 150;

export const JITTER_WINDOW_MS = 10 * MINUTE_MS;
export const MAX_VISIT_DURATION_MS = 16 * HOUR_MS;
export const SHORT_STAY_MS = 5 * MINUTE_MS;
/** Minimum time between two enters for the second one to imply a lost exit. */
export const LOST_EXIT_INTERVAL_MS = 12 * HOUR_MS;
/** Minimum edge-to-edge distance at which a device cannot be in both regions. */
export const DISTINCT_PLACE_DISTANCE_M = 200;
/** Longest interval between two healthy readings that is not recorded as a pause. */
export const MAX_HEALTH_GAP_MS = 7 * DAY_MS;
export const UNUSED_APP_REMINDER_DELAY_MS = 60 * DAY_MS;
export const PERIODIC_TASK_INTERVAL_MS = 4 * HOUR_MS;
export const POSITION_TIMEOUT_MS = 15 * SECOND_MS;
