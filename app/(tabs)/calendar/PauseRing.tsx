import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '@/app/config/theme';

const STROKE_WIDTH = 1.75;

interface PauseRingProps {
  size: number;
  dashCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Drawn in SVG because each platform spaces the dashes of a border differently. */
export function PauseRing({ size, dashCount, style }: PauseRingProps) {
  const { colors } = useAppTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const dashPeriod = (2 * Math.PI * radius) / dashCount;
  return (
    <Svg width={size} height={size} style={style}>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={radius}
        fill="none"
        stroke={colors.warning}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={[dashPeriod * 0.6, dashPeriod * 0.4]}
      />
    </Svg>
  );
}
