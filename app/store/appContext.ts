import { createContext, use } from 'react';

import type { Services } from '@/services/createServices';
import type { ScreenPlatform } from '@/types/platform';

import type { ClockStore } from './clockStore';

interface AppContextValue {
  services: Services;
  screenPlatform: ScreenPlatform;
  clockStore: ClockStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext must be called under an AppContext provider');
  return value;
}

export const useServices = () => useAppContext().services;
export const useScreenPlatform = () => useAppContext().screenPlatform;
