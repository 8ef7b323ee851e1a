import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

import { darkColors, lightColors } from '@/constants/colors';

import { fontFamilies } from './fonts';

/** The weight is part of each font file; any other `fontWeight` makes Android use its own font. */
function createFont(family: keyof typeof fontFamilies, fontSize: number, lineHeight: number) {
  const fontFamily = fontFamilies[family];
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 } as const;
}

const fonts = configureFonts({
  config: {
    default: createFont('body', 16, 22),
    displayLarge: createFont('heading', 48, 58),
    displayMedium: createFont('heading', 40, 50),
    displaySmall: createFont('heading', 34, 42),
    headlineLarge: createFont('heading', 30, 38),
    headlineMedium: createFont('heading', 26, 34),
    headlineSmall: createFont('heading', 22, 28),
    titleLarge: createFont('heading', 20, 26),
    titleMedium: createFont('heading', 17, 23),
    titleSmall: createFont('label', 16, 22),
    labelLarge: createFont('label', 15, 20),
    labelMedium: createFont('label', 13, 18),
    labelSmall: createFont('label', 12, 16),
    bodyLarge: createFont('body', 16, 23),
    bodyMedium: createFont('body', 14, 20),
    bodySmall: createFont('body', 13, 18),
  },
});

export const lightTheme = {
  ...MD3LightTheme,
  fonts,
  colors: { ...MD3LightTheme.colors, ...lightColors },
};

export type AppTheme = typeof lightTheme;

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: { ...MD3DarkTheme.colors, ...darkColors },
};

export const useAppTheme = () => useTheme<AppTheme>();

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
