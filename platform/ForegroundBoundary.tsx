import { type PropsWithChildren, startTransition, Suspense, useEffect, useState } from 'react';
import { AppState, type AppStateStatus, Platform } from 'react-native';

/**
 * Mounts its lazy `children` when the app first enters the foreground, and keeps them mounted.
 * iOS mounts the root component for a background launch too; Android does so only for an activity.
 */
export function ForegroundBoundary({ children }: PropsWithChildren) {
  const [hasEnteredForeground, setHasEnteredForeground] = useState(false);

  useEffect(() => {
    function handleAppState(appState: AppStateStatus): void {
      if (Platform.OS === 'ios' && appState === 'background') return;
      // A transition commits no Suspense fallback, which React would keep for at least 300 ms.
      startTransition(() => setHasEnteredForeground(true));
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, []);

  return <Suspense>{hasEnteredForeground && children}</Suspense>;
}
