import { useRef, useState } from 'react';

import { useServices } from '@/app/store/appContext';
import { showToast } from '@/app/store/toastStore';
import { commonText } from '@/constants/text/common';

/**
 * Wraps `action` for use as an event handler: calls made while it is pending are ignored, and a
 * rejection is logged and shown as `failureMessage`.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage = commonText.saveFailed,
): [runAction: (...actionArguments: Arguments) => void, isPending: boolean] {
  const { logError } = useServices();
  const [isPending, setIsPending] = useState(false);
  // State updates are batched, so only a ref stops the second tap of a double tap.
  const isPendingRef = useRef(false);

  function runAction(...actionArguments: Arguments): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action(...actionArguments)
      .catch((error) => {
        logError('User action failed', error);
        showToast(failureMessage);
      })
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return [runAction, isPending];
}
