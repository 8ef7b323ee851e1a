import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';

export const DateHeader = memo(function DateHeader({ title }: { title: string }) {
  const { colors } = useAppTheme();
  return (
    <Text role="heading" variant="labelMedium" style={[styles.header, { color: colors.primary }]}>
      {title}
    </Text>
  );
});

const styles = StyleSheet.create({ header: { paddingTop: 16 } });
