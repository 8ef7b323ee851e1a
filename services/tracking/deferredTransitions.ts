import type { Transition } from '@/domain/recording';
import type { Timestamp } from '@/domain/time';
import type { KeyValueStorage } from '@/types/device';

import { DEFERRED_KEY_PREFIX } from '../storage/format';
import { ignoreReadError, readValue, writeValue } from '../storage/values';

export interface TimedTransition extends Transition {
  timestamp: Timestamp;
}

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
        const transition = await readValue<TimedTransition>(storage, key).catch(ignoreReadError);
        if (!transition) continue;
        await commitTransition(transition);
        await storage.removeItem(key);
      }
      isKnownEmpty = true;
    },
  };
}
