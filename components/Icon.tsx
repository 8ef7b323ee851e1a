import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, color, size = 22 }: IconProps) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
