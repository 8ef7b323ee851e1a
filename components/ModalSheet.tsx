import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/constants/layout';
import { commonText } from '@/constants/text/common';

import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

interface ModalSheetProps {
  title: string;
  children: ReactNode;
  onDismiss(): void;
}

/** A sheet over the whole screen. Visible while mounted. */
export function ModalSheet({ title, children, onDismiss }: ModalSheetProps) {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_PADDING;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={commonText.close}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <Sheet role="dialog" aria-label={title} style={[styles.sheet, { paddingBottom }]}>
          <View style={styles.header}>
            <Text role="heading" variant="titleLarge" style={styles.title}>
              {title}
            </Text>
            <PillButton variant="text" label={commonText.done} onPress={onDismiss} />
          </View>
          {children}
        </Sheet>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { maxHeight: '92%' },
  sheet: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
