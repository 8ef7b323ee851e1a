import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/constants/limits';
import { commonText } from '@/constants/text/common';

const RADIUS_STEP_M = 10;

interface RadiusSliderProps {
  radiusM: number;
  onChange(radiusM: number): void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps) {
  const { colors } = useAppTheme();
  return (
    <View>
      <View style={styles.header}>
        <Text variant="bodyLarge">{commonText.radius}</Text>
        <Text variant="titleMedium" style={{ color: colors.primary }}>
          {commonText.formatRadius(radiusM)}
        </Text>
      </View>
      <Slider
        accessibilityLabel={commonText.radius}
        aria-valuemin={MIN_RADIUS_M}
        aria-valuemax={MAX_RADIUS_M}
        aria-valuenow={radiusM}
        aria-valuetext={commonText.formatRadius(radiusM)}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        onValueChange={(value) => onChange(Math.round(value))}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        tapToSeek
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: MIN_TARGET_SIZE },
});
