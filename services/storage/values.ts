import { z } from 'zod';

import type { KeyValueStorage } from '@/types/device';

import { FORMAT_VERSION } from './format';

/** On iOS, a kill while a value shrinks to 1,024 characters or fewer loses its key. */
const MIN_VALUE_LENGTH = 1025;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export class StorageReadError extends Error {
  override name = 'StorageReadError';

  constructor(key: string, cause: unknown) {
    super(`Stored value is missing, unreadable or invalid: key=${key}`, { cause });
  }
}

/** Reads a key that must exist. On iOS the retry of a failed read returns null. */
export async function readValue<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): Promise<T> {
  try {
    const json = z.string().parse(await storage.getItem(key));
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
  } catch (cause) {
    throw new StorageReadError(key, cause);
  }
}

export function writeValue(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, data });
  return storage.setItem(key, json.padEnd(MIN_VALUE_LENGTH));
}

/** A rejection handler for callers that continue without the value; the snapshot reports it. */
export function ignoreReadError(error: unknown): undefined {
  if (error instanceof StorageReadError) return undefined;
  throw error;
}
