export interface Settings {
  hasCompletedIntro: boolean;
  themePreference: 'system' | 'light' | 'dark';
}

export const INITIAL_SETTINGS: Settings = { hasCompletedIntro: false, themePreference: 'system' };
