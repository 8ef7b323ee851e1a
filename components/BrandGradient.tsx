import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { BRAND_GRADIENT } from '@/constants/colors';

const [, ...DARK_STOPS] = BRAND_GRADIENT;

interface BrandGradientProps extends ViewProps {
  /** "card" omits the cyan stop, so that small white text has enough contrast everywhere. */
  variant: 'screen' | 'card';
}

export function BrandGradient({ variant, ...viewProps }: BrandGradientProps) {
  return variant === 'screen' ? (
    <LinearGradient
      {...viewProps}
      colors={BRAND_GRADIENT}
      locations={[0, 0.3, 0.95]}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.9, y: 1 }}
    />
  ) : (
    <LinearGradient
      {...viewProps}
      colors={DARK_STOPS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
    />
  );
}
