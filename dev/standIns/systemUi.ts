import { create } from 'zustand';

import type { NotificationContent } from '@/types/device';

interface SystemPrompt {
  title: string;
  choices: { label: string; select(): void }[];
}

export interface SharedFile {
  fileName: string;
  url: string;
  /** The content of a text file; undefined for an image. */
  text?: string;
  close(): void;
}

interface SystemUiState {
  prompt: SystemPrompt | null;
  notification: NotificationContent | null;
  sharedFile: SharedFile | null;
}

/** What the simulated OS draws over the app. */
export const useSystemUi = create<SystemUiState>(() => ({
  prompt: null,
  notification: null,
  sharedFile: null,
}));

/** Resolves to the value of the label that the user selects. */
export function showPrompt<T>(title: string, valuesByLabel: Record<string, T>): Promise<T> {
  return new Promise((resolve) => {
    const choices = Object.entries(valuesByLabel).map(([label, value]) => ({
      label,
      select() {
        useSystemUi.setState({ prompt: null });
        resolve(value);
      },
    }));
    useSystemUi.setState({ prompt: { title, choices } });
  });
}
