import type { Transition } from '@/domain/recording';
import type { Timestamp } from '@/domain/time';
import type { KeyValueStorage } from '@/types/device';

import { DEFERRED_KEY_PREFIX, HAS_DEFERRED_KEY } from '../storage/format';
import { ignoreReadError, readValue, writeValue } from '../storage/values';

export interface TimedTransition extends Transition {
  timestamp: Timestamp;
}

/**
 * A durable queue for transitions that could not be committed, since the OS never redelivers one.
 * Each has its own key, so enqueuing needs no read and overwrites nothing.
 */
export function createDeferredTransitionQueue(storage: KeyValueStorage) {
  let sequenceNumber = 0;

  return {
    async enqueue(transition: TimedTransition): Promise<void> {
      await storage.setItem(HAS_DEFERRED_KEY, 'true');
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
      if ((await storage.getItem(HAS_DEFERRED_KEY)) === null) return;
      const keys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(DEFERRED_KEY_PREFIX),
      );
      let remainingCount = keys.length;
      for (const key of keys.sort()) {
        const transition = await readValue<TimedTransition>(storage, key).catch(ignoreReadError);
        if (!transition) continue;
        await commitTransition(transition);
        await storage.removeItem(key);
        remainingCount -= 1;
      }
      if (remainingCount === 0) await storage.removeItem(HAS_DEFERRED_KEY);
    },
  };
}
