import { useEffect } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/app/config/theme';
import { SCREEN_PADDING, SHEET_RADIUS } from '@/constants/layout';

/** A surface that slides up when it mounts. The parent positions it. */
export function Sheet({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  const offsetPercent = useSharedValue(100);
  useEffect(() => offsetPercent.set(withTiming(0, { duration: 220 })), [offsetPercent]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));
  return (
    <Animated.View
      {...viewProps}
      style={[styles.sheet, { backgroundColor: colors.background }, style, slideStyle]}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    padding: SCREEN_PADDING,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
});
