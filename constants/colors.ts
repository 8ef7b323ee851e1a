export const BRAND_GRADIENT = ['#00B9FC', '#305DDE', '#8C00C5'] as const;

const sharedColors = {
  /** Too light to sit behind white text. */
  accent: '#00AEF5',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  onGradient: '#FFFFFF',
  onGradientMuted: 'rgba(255, 255, 255, 0.88)',
  gradientSurface: 'rgba(255, 255, 255, 0.1)',
  gradientOutline: 'rgba(255, 255, 255, 0.3)',
  gradientButtonLabel: '#4F21A5',
  gradientError: '#FFF3B8',
};

export const lightColors = {
  ...sharedColors,
  primary: '#9D23EA',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F5E7FD',
  onPrimaryContainer: '#5A0F8C',
  surfaceVariant: '#F0EFEF',
  outlineVariant: '#DDD8E1',
  warning: '#B87A00',
  warningContainer: '#FFF1CF',
  onWarningContainer: '#5C4300',
  success: '#1B7A43',
  chartBase: '#305DDE',
};

export const darkColors: typeof lightColors = {
  ...sharedColors,
  primary: '#BF80FF',
  onPrimary: '#2A0A47',
  primaryContainer: '#372649',
  onPrimaryContainer: '#EBD9FF',
  surfaceVariant: '#2C2C2C',
  outlineVariant: '#3F3C44',
  warning: '#F2B63C',
  warningContainer: '#40310F',
  onWarningContainer: '#FFDF9B',
  success: '#4ADE80',
  chartBase: '#5C85F5',
};
