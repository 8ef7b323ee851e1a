import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/types/device';

/** On Android, `isConnected` is also true behind a captive portal. */
const hasInternetAccess = (state: NetworkState) => state.isInternetReachable === true;

export const network: NetworkMonitor = {
  isOnline: async () => hasInternetAccess(await getNetworkStateAsync()),

  subscribe(listener) {
    let wasOnline: boolean | undefined;
    // Android emits an event for every change of the network's capabilities, such as bandwidth.
    const subscription = addNetworkStateListener((state) => {
      const isOnline = hasInternetAccess(state);
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
