import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Text } from 'react-native-paper';

import { fontFamilies } from '@/app/config/fonts';
import { type AppTheme, useAppTheme } from '@/app/config/theme';
import { MIN_TARGET_SIZE, PILL_HEIGHT, PILL_RADIUS } from '@/constants/layout';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export interface PillInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon: IconName;
  errorMessage?: string;
  /** A counter or an `IconAction` at the end of the pill. */
  trailing?: ReactNode;
  isOnGradient?: boolean;
  ref?: Ref<TextInput>;
}

function getPalette({ colors }: AppTheme, isOnGradient: boolean) {
  return isOnGradient
    ? {
        fill: colors.gradientSurface,
        text: colors.onGradient,
        muted: colors.onGradientMuted,
        border: colors.gradientOutline,
        focus: colors.onGradient,
        error: colors.gradientError,
      }
    : {
        fill: colors.surfaceVariant,
        text: colors.onSurface,
        muted: colors.onSurfaceVariant,
        border: colors.surfaceVariant,
        focus: colors.primary,
        error: colors.error,
      };
}

export function PillInput({
  label,
  icon,
  errorMessage,
  trailing,
  isOnGradient = false,
  onFocus,
  onBlur,
  ...inputProps
}: PillInputProps) {
  const palette = getPalette(useAppTheme(), isOnGradient);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.focus : palette.border;
  const borderColor = errorMessage ? palette.error : validBorderColor;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="labelMedium" style={[styles.label, { color: palette.text }]}>
        {label}
      </Text>
      <View style={[styles.pill, { backgroundColor: palette.fill, borderColor }]}>
        <Icon name={icon} color={isFocused ? palette.focus : palette.muted} />
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          cursorColor={palette.focus}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: palette.text }]}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} isOnGradient={isOnGradient} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: PILL_HEIGHT,
    paddingStart: 14,
    paddingEnd: 4,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    fontFamily: fontFamilies.body,
    fontSize: 16,
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
