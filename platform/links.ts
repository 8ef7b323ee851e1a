import type { AppLinks } from '@/types/platform';

/** Expo inlines each variable at build time. One that is blank in `.env` is an empty string. */
export const links: AppLinks = {
  storeUrl: process.env.EXPO_PUBLIC_STORE_URL || undefined,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || undefined,
  supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL || undefined,
};
