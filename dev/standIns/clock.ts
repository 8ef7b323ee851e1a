import { createZonedTimestamp } from '@/domain/timeZone';
import type { Clock } from '@/types/device';

import { getDeviceState, setDeviceState } from './deviceState';

/** Slow enough that "+8 h" reads as 8 h 0 m, while successive edits still get distinct times. */
const ANCHORED_CLOCK_RATE = 0.01;

export function getSimulatedMs(): number {
  const { clockAnchor } = getDeviceState();
  if (!clockAnchor) return Date.now();
  return (
    clockAnchor.simulatedMs + Math.floor((Date.now() - clockAnchor.realMs) * ANCHORED_CLOCK_RATE)
  );
}

export function anchorClock(simulatedMs: number): void {
  setDeviceState({ clockAnchor: { simulatedMs, realMs: Date.now() } });
}

export const clock: Clock = {
  getNow: () => createZonedTimestamp(getSimulatedMs(), getDeviceState().timeZone),
};
