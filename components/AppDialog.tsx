import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { DIALOG_RADIUS } from '@/constants/layout';

interface AppDialogProps {
  title: string;
  message: string;
  /** The buttons, stacked with the main one first. They render outside the screen's contexts. */
  children: ReactNode;
  onDismiss(): void;
}

/** Visible while mounted. */
export function AppDialog({ title, message, children, onDismiss }: AppDialogProps) {
  const { colors } = useAppTheme();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { backgroundColor: colors.elevation.level1 }]}
      >
        <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
          <Text role="heading" variant="titleLarge" style={styles.centered}>
            {title}
          </Text>
          <Text variant="bodyLarge" style={[styles.centered, { color: colors.onSurfaceVariant }]}>
            {message}
          </Text>
          <View style={styles.buttons}>{children}</View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: DIALOG_RADIUS },
  content: { gap: 10, paddingHorizontal: 20, paddingBottom: 20 },
  centered: { textAlign: 'center' },
  buttons: { gap: 8, marginTop: 10 },
});
