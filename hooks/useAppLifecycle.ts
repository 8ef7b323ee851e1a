import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useAppContext } from '@/app/store/appContext';
import { SECOND_MS } from '@/constants/limits';

const CLOCK_POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Opens the store, keeps the rendered time current, and reports foreground changes. */
export function useAppLifecycle(): void {
  const { services, clockStore } = useAppContext();

  useEffect(() => {
    const { refreshTime } = clockStore.getState();

    // iOS also mounts the app for a background launch, so mounting does not imply "active".
    function handleAppState(appState: AppStateStatus): void {
      refreshTime();
      services.store.open().catch((error) => services.logError('store.open failed', error));
      void services.setAppActive(appState === 'active');
    }

    handleAppState(AppState.currentState);
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    const unsubscribeFromStore = services.store.snapshots.subscribe(refreshTime);
    const intervalId = setInterval(refreshTime, CLOCK_POLL_INTERVAL_MS);

    return () => {
      appStateSubscription.remove();
      unsubscribeFromStore();
      clearInterval(intervalId);
      void services.setAppActive(false);
    };
  }, [services, clockStore]);
}
