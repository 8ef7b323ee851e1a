import { MINUTE_MS } from '@/constants/limits';

import { createTimestamp, type Timestamp } from './time';

/** Takes the offset from the IANA `timeZone`, not from the JS engine's cached local zone. */
export function createZonedTimestamp(epochMs: number, timeZone: string): Timestamp {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }).formatToParts(epochMs);
  const getField = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    getField('hour'),
    getField('minute'),
  );
  return createTimestamp(epochMs, wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS));
}
