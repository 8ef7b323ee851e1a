import type { Timestamp } from '@/domain/time';

export interface Clock {
  /** Returns the current time with the UTC offset of the device's current time zone. */
  getNow(): Timestamp;
}

/** A subset of AsyncStorage. Only a single `setItem` is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NotificationContent {
  channel: 'arrivals' | 'status';
  title: string;
  body?: string;
}

export interface Notifier {
  /** Prompts if the OS allows it. Resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  showNotification(content: NotificationContent): Promise<void>;
  /** Replaces the previously scheduled reminder. */
  scheduleReminder(content: NotificationContent, delayMs: number): Promise<void>;
}

export interface FileSharer {
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareCsv(fileName: string, content: string): Promise<void>;
  /** `assetModule` is the value of an imported PNG file. */
  shareImage(fileName: string, assetModule: number): Promise<void>;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
