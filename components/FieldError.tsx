import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';

import { Icon } from './Icon';

interface FieldErrorProps {
  message: string | undefined;
  isOnGradient?: boolean;
}

export function FieldError({ message, isOnGradient = false }: FieldErrorProps) {
  const { colors } = useAppTheme();
  if (!message) return null;
  const color = isOnGradient ? colors.gradientError : colors.error;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color={color} />
      <Text variant="labelMedium" style={[styles.message, { color }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  message: { flex: 1 },
});
