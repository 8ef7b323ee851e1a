import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '@/app/config/theme';
import { commonText } from '@/constants/text/common';

export function LoadingState() {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={commonText.loading}
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: 24 } });
