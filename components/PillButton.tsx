import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { type AppTheme, useAppTheme } from '@/app/config/theme';
import { MIN_TARGET_SIZE, PILL_HEIGHT, PILL_RADIUS } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant =
  'primary' | 'danger' | 'outline' | 'text' | 'dangerText' | 'onGradient' | 'onGradientText';

interface PillButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  isBusy?: boolean;
  onPress(): void;
}

interface Palette {
  color: string;
  backgroundColor?: string;
  borderColor?: string;
}

function getPalettes({ colors }: AppTheme): Record<Variant, Palette> {
  return {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    danger: { color: colors.onError, backgroundColor: colors.error },
    outline: { color: colors.primary, borderColor: colors.outlineVariant },
    text: { color: colors.primary },
    dangerText: { color: colors.error },
    onGradient: { color: colors.gradientButtonLabel, backgroundColor: colors.onGradient },
    onGradientText: { color: colors.onGradient },
  };
}

export function PillButton({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  onPress,
  style,
  ...touchableProps
}: PillButtonProps) {
  const { color, backgroundColor, borderColor } = getPalettes(useAppTheme())[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor, borderColor: borderColor ?? 'transparent' },
        !backgroundColor && !borderColor && styles.textOnly,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="titleSmall" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
  },
  textOnly: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 2 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
});
