import type { z } from 'zod';

import { transitionSchema } from '@/domain/recording';
import { timestampSchema } from '@/domain/time';
import type { KeyValueStorage } from '@/types/device';

import { DEFERRED_KEY_PREFIX } from '../storage/format';
import { ignoreReadError, readValue, writeValue } from '../storage/values';

const timedTransitionSchema = transitionSchema.extend({ timestamp: timestampSchema });

export type TimedTransition = z.infer<typeof timedTransitionSchema>;

/**
 * A durable queue for transitions that could not be committed, since the OS never redelivers one.
 * Each has its own key, so enqueuing needs no read and overwrites nothing.
 */
export function createDeferredTransitionQueue(storage: KeyValueStorage) {
  let isKnownEmpty = false;
  let sequenceNumber = 0;

  return {
    async enqueue(transition: TimedTransition): Promise<void> {
      isKnownEmpty = false;
      sequenceNumber += 1;
      const sortKey = `${Date.parse(transition.timestamp)}-${String(sequenceNumber).padStart(6, '0')}`;
      await writeValue(
        storage,
        `${DEFERRED_KEY_PREFIX}${sortKey}-${transition.placeId}`,
        transition,
      );
    },

    /** A kill before the removal repeats one transition, which the recording rules ignore. */
    async drain(
      commitTransition: (transition: TimedTransition) => Promise<unknown>,
    ): Promise<void> {
      if (isKnownEmpty) return;
      const keys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(DEFERRED_KEY_PREFIX),
      );
      for (const key of keys.sort()) {
        const transition = await readValue(storage, key, timedTransitionSchema).catch(
          ignoreReadError,
        );
        if (!transition) continue;
        await commitTransition(transition);
        await storage.removeItem(key);
      }
      isKnownEmpty = true;
    },
  };
}
