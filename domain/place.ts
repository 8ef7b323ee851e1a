import { distance } from '@turf/distance';
import { z } from 'zod';

import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLACE_COUNT,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
} from '@/constants/limits';
import { validationText } from '@/constants/text/validation';

import { type Timestamp, toUtcTimestamp, utcTimestampSchema } from './time';

/** Counts Unicode code points, so that a surrogate pair is one character. */
export const countCharacters = (text: string) => [...text].length;

export const normalizeText = (text: string) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Matches any character other than whitespace and zero-width formatting characters. */
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060]/;

function createTextSchema(maxLength: number, tooLongMessage: string) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) <= maxLength, tooLongMessage);
}

/** The fields that the user edits. The form, the store and sync all validate with it. */
export const placeDraftSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, validationText.nameTooLong).regex(
    VISIBLE_CHARACTER,
    validationText.nameRequired,
  ),
  address: createTextSchema(MAX_ADDRESS_LENGTH, validationText.addressTooLong),
  latitude: z.number(validationText.positionRequired).min(-90).max(90),
  longitude: z.number(validationText.positionRequired).min(-180).max(180),
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  mode: z.enum(['days', 'visits']),
  notifyOnArrival: z.boolean(),
  active: z.boolean(),
});

export const placeSchema = placeDraftSchema.extend({
  id: z.guid(),
  createdAt: utcTimestampSchema,
  updatedAt: utcTimestampSchema,
  deleted: z.boolean(),
});

export type PlaceDraft = z.infer<typeof placeDraftSchema>;
export type Place = z.infer<typeof placeSchema>;
export type CountMode = Place['mode'];
export type Coordinates = Pick<Place, 'latitude' | 'longitude'>;

export function createPlace(id: string, draft: PlaceDraft, now: Timestamp): Place {
  const createdAt = toUtcTimestamp(now);
  return { ...placeDraftSchema.parse(draft), id, createdAt, updatedAt: createdAt, deleted: false };
}

/** Returns the places that are not deleted, oldest first, in the same order on every device. */
export function listLivePlaces(places: readonly Place[]): Place[] {
  return places
    .filter((place) => !place.deleted)
    .sort((left, right) => (left.createdAt + left.id < right.createdAt + right.id ? -1 : 1));
}

/** A merge can leave more active places than the OS monitors; the oldest ones are monitored. */
export function listMonitoredPlaces(places: readonly Place[]): Place[] {
  return listLivePlaces(places)
    .filter((place) => place.active)
    .slice(0, MAX_PLACE_COUNT);
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.longitude, from.latitude], [to.longitude, to.latitude], {
    units: 'meters',
  });
}

export function containsPosition(
  circle: Coordinates & Pick<Place, 'radiusM'>,
  position: Coordinates,
): boolean {
  return getDistanceM(circle, position) <= circle.radiusM;
}
