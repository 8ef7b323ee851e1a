import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has no content, or whose content failed to load. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { colors } = useAppTheme();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconBadge icon={icon} size={88} />
      <Text role="heading" variant="headlineSmall" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyLarge" style={[styles.message, { color: colors.onSurfaceVariant }]}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 32,
    paddingVertical: 16,
  },
  title: { marginTop: 20, textAlign: 'center' },
  message: { marginTop: 8, textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 24 },
});
