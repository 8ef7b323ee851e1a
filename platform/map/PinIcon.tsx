import { Circle, Path, Svg } from 'react-native-svg';

import { PIN_SHAPE } from '@/constants/map';

export function PinIcon({ color, outlineColor }: { color: string; outlineColor: string }) {
  const { size, viewBox, outlinePath, outlineWidth, dot } = PIN_SHAPE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      <Path
        d={outlinePath}
        fill={color}
        stroke={outlineColor}
        strokeWidth={outlineWidth}
        strokeLinejoin="round"
      />
      <Circle {...dot} fill={outlineColor} />
    </Svg>
  );
}
