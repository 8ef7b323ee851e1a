import type { NetworkMonitor } from '@/types/device';

import { getDeviceState, useDeviceState } from './deviceState';

export const network: NetworkMonitor = {
  isOnline: async () => getDeviceState().isOnline,
  subscribe: (listener) =>
    useDeviceState.subscribe(({ isOnline }, previous) => {
      if (isOnline !== previous.isOnline) listener(isOnline);
    }),
};
