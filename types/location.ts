import type { LocationAccess } from '@/domain/health';
import type { Coordinates, Place } from '@/domain/place';
import type { Transition } from '@/domain/recording';

export type Region = Pick<Place, 'id' | 'latitude' | 'longitude' | 'radiusM'>;

export type GeofenceEvent =
  | Transition
  /** iOS has lost track of a region, and reports that as an exit with the state "unknown". */
  | { type: 'unknownState' }
  | { type: 'error' };

export interface LocationProvider {
  /** True where the OS revokes the permissions of an app that is not opened for months. */
  readonly revokesUnusedPermissions: boolean;
  getAccess(): Promise<LocationAccess>;
  /** Requests the foreground permission only. Resolves to whether it is granted. */
  requestForegroundPermission(): Promise<boolean>;
  /** Requires the foreground permission. */
  requestBackgroundPermission(): Promise<void>;
  openSettings(page: 'app' | 'locationServices'): Promise<void>;
  /** Replaces all regions with the non-empty `regions`; the OS then reports the state of each. */
  startGeofencing(regions: readonly Region[]): Promise<void>;
  /** Resolves also when geofencing is not started or not permitted. */
  stopGeofencing(): Promise<void>;
  /** May never settle: the caller applies the timeout. */
  getCurrentPosition(): Promise<Coordinates>;
}

export interface GeocodingResult extends Coordinates {
  address: string;
}

export interface Geocoder {
  search(query: string): Promise<GeocodingResult[]>;
  /** Resolves to null when `coordinates` have no known address. */
  findAddress(coordinates: Coordinates): Promise<string | null>;
}
