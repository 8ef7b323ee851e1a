import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { hideToast, useToastStore } from '@/app/store/toastStore';
import { CARD_RADIUS } from '@/constants/layout';
import { SECOND_MS } from '@/constants/limits';

/** Mounts its portal per message, which stacks it above any open dialog or sheet. */
export function Toast() {
  const { toastId, message, isVisible } = useToastStore();
  if (!message) return null;
  return (
    <Portal key={toastId}>
      <Snackbar
        visible={isVisible}
        duration={4 * SECOND_MS}
        onDismiss={hideToast}
        pointerEvents="none"
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 64, paddingHorizontal: 8 },
  toast: { borderRadius: CARD_RADIUS },
});
