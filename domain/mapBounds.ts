import type { Coordinates } from './place';

const METERS_PER_DEGREE_LATITUDE = 111_320;

export interface MapBounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** Returns the smallest bounds that contain every circle. `circles` must not be empty. */
export function getCircleBounds(
  circles: readonly (Coordinates & { radiusM: number })[],
): MapBounds {
  const latitudes: number[] = [];
  const longitudes: number[] = [];
  for (const { latitude, longitude, radiusM } of circles) {
    const latitudeDelta = radiusM / METERS_PER_DEGREE_LATITUDE;
    const longitudeDelta = latitudeDelta / Math.cos((latitude * Math.PI) / 180);
    latitudes.push(latitude - latitudeDelta, latitude + latitudeDelta);
    longitudes.push(longitude - longitudeDelta, longitude + longitudeDelta);
  }
  return {
    southWest: { latitude: Math.min(...latitudes), longitude: Math.min(...longitudes) },
    northEast: { latitude: Math.max(...latitudes), longitude: Math.max(...longitudes) },
  };
}
