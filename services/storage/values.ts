import type { KeyValueStorage } from '@/types/device';

import { FORMAT_VERSION } from './format';

/** On iOS, a kill while a value shrinks to 1,024 characters or fewer loses its key. */
const MIN_VALUE_LENGTH = 1025;

class StorageReadError extends Error {
  override name = 'StorageReadError';

  constructor(key: string, cause: unknown) {
    super(`Stored value is missing, unreadable or invalid: key=${key}`, { cause });
  }
}

/** The first line of a stored value. `json` is the second, and the third closes the object. */
const createHeader = (json: string) =>
  `{"version":${FORMAT_VERSION},"length":${json.length},"data":`;

/**
 * Reads a key that must exist; on iOS the retry of a failed read returns null. Records are validated
 * before they are written, so a read only verifies that the value is whole and of this version.
 */
export async function readValue<T>(storage: KeyValueStorage, key: string): Promise<T> {
  try {
    const [header, json = ''] = (await storage.getItem(key))?.split('\n') ?? [];
    if (header !== createHeader(json)) throw new Error(`The header must be ${createHeader(json)}`);
    return JSON.parse(json) as T;
  } catch (cause) {
    throw new StorageReadError(key, cause);
  }
}

export function writeValue(storage: KeyValueStorage, key: string, data: object): Promise<void> {
  const json = JSON.stringify(data);
  return storage.setItem(key, `${createHeader(json)}\n${json}\n}`.padEnd(MIN_VALUE_LENGTH));
}

/** A rejection handler for callers that continue without the value; the snapshot reports it. */
export function ignoreReadError(error: unknown): undefined {
  if (error instanceof StorageReadError) return undefined;
  throw error;
}
