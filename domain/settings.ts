import { z } from 'zod';

export const settingsSchema = z.object({
  hasCompletedIntro: z.boolean(),
  themePreference: z.enum(['system', 'light', 'dark']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const INITIAL_SETTINGS: Settings = { hasCompletedIntro: false, themePreference: 'system' };
