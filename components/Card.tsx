import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '@/app/config/theme';
import { CARD_RADIUS } from '@/constants/layout';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <View {...viewProps} style={[styles.card, { borderColor: colors.outlineVariant }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: CARD_RADIUS, borderWidth: 1 },
});
