import { StyleSheet } from 'react-native';

import { useAppTheme } from '@/app/config/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: string;
  disabled?: boolean;
  onPress(): void;
}

export function IconAction({ icon, label, color, disabled, onPress }: IconActionProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon
        name={icon}
        size={24}
        color={disabled ? colors.onSurfaceDisabled : (color ?? colors.onSurface)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'center', justifyContent: 'center' } });
