import type { ComponentType } from 'react';

import type { CloudBackend } from './cloud';
import type { Clock, FileSharer, KeyValueStorage, NetworkMonitor, Notifier } from './device';
import type { Geocoder, LocationProvider } from './location';
import type { MapViewProps } from './map';

/** The adapters that the services need. They work with no React tree mounted. */
export interface ServicePlatform {
  clock: Clock;
  storage: KeyValueStorage;
  location: LocationProvider;
  notifier: Notifier;
  network: NetworkMonitor;
  /** Evaluates and initialises Firebase. Absent in a build that has no Firebase settings. */
  loadCloudBackend?(): Promise<CloudBackend>;
  /** Returns a random UUID. */
  createId(): string;
  /** Logs, on the device only, an error that has no caller to receive it. */
  logError(message: string, cause: unknown): void;
}

/** Each URL is undefined in a build that does not configure it. */
export interface AppLinks {
  storeUrl?: string;
  privacyPolicyUrl?: string;
  supportUrl?: string;
}

/** The adapters that only screens need. A background event evaluates none of them. */
export interface ScreenPlatform {
  MapView: ComponentType<MapViewProps>;
  geocoder: Geocoder;
  fileSharer: FileSharer;
  links: AppLinks;
}
