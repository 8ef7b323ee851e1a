import { getCalendars } from 'expo-localization';

import { createTimestamp } from '@/domain/time';
import { createZonedTimestamp } from '@/domain/timeZone';
import type { Clock } from '@/types/device';

export const clock: Clock = {
  getNow() {
    const now = new Date();
    try {
      // Read on every call: Hermes keeps the time zone that the process started in.
      const [{ timeZone }] = getCalendars();
      if (timeZone) return createZonedTimestamp(now.getTime(), timeZone);
    } catch {
      // Hermes rejects some identifiers that the OS reports, such as "US/Eastern" on iOS.
    }
    return createTimestamp(now.getTime(), -now.getTimezoneOffset());
  },
};
