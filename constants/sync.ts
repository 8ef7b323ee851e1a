import { MINUTE_MS, SECOND_MS } from './limits';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const SYNC_INTERVAL_MS = 60 * SECOND_MS;
/** Edits less than this apart share one sync. */
export const LOCAL_CHANGE_DEBOUNCE_MS = SECOND_MS;
export const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** Commits become visible out of `syncedAt` order, so a cursor stays this far behind a pull. */
export const CURSOR_MARGIN_MS = 5 * MINUTE_MS;

/** The visits of a transaction pass through one stored value, which must stay below 512 KB. */
export const MAX_TRANSACTION_SIZE = 300;
/** Number of uploads that one transaction acknowledges. */
export const PUSH_BATCH_SIZE = 100;
export const PUSH_CONCURRENCY = 12;
export const MAX_PUSH_ATTEMPTS = 3;
export const DELETE_BATCH_SIZE = 400;
export const MAX_INVALID_DOCUMENT_IDS = 100;

export const MIN_PASSWORD_LENGTH = 8;
