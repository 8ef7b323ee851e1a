import { createStore } from 'zustand';

import type { Timestamp } from '@/domain/time';
import type { Clock } from '@/types/device';

const truncateToMinute = (timestamp: Timestamp) => timestamp.slice(0, 16);

export type ClockStore = ReturnType<typeof createClockStore>;

/** The time that screens render with. It changes at most once per wall-clock minute. */
export function createClockStore(clock: Clock) {
  return createStore<{ now: Timestamp; refreshTime(): void }>((set, get) => ({
    now: clock.getNow(),
    refreshTime() {
      const now = clock.getNow();
      if (truncateToMinute(now) !== truncateToMinute(get().now)) set({ now });
    },
  }));
}
