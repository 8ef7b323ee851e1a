import { getCircleBounds, type MapBounds } from '@/domain/mapBounds';
import type { Coordinates } from '@/domain/place';
import { getUtcOffsetMinutes, type Timestamp } from '@/domain/time';

const NEIGHBORHOOD_RADIUS_M = 1500;
const MINUTES_PER_DEGREE_LONGITUDE = 4;
/** Covers the distance between a time zone's nominal meridian and the land that uses the zone. */
const TIME_ZONE_LONGITUDE_DELTA = 45;

export function getPinBounds(coordinates: Coordinates, radiusM: number): MapBounds {
  return getCircleBounds([{ ...coordinates, radiusM: 2 * radiusM }]);
}

/** Contains all `places`; without any, the inhabited latitudes around the UTC offset of `now`. */
export function getOverviewBounds(places: readonly Coordinates[], now: Timestamp): MapBounds {
  if (places.length > 0) {
    return getCircleBounds(places.map((place) => ({ ...place, radiusM: NEIGHBORHOOD_RADIUS_M })));
  }
  const meridian = getUtcOffsetMinutes(now) / MINUTES_PER_DEGREE_LONGITUDE;
  return {
    southWest: { latitude: -55, longitude: Math.max(meridian - TIME_ZONE_LONGITUDE_DELTA, -179) },
    northEast: { latitude: 70, longitude: Math.min(meridian + TIME_ZONE_LONGITUDE_DELTA, 179) },
  };
}
