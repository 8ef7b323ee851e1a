import type { Control, DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import { DEFAULT_RADIUS_M } from '@/constants/limits';
import { placeEditorText } from '@/constants/text/placeEditor';
import { normalizeText, type PlaceDraft, placeDraftSchema } from '@/domain/place';

/** True when the address field holds text that does not belong to the chosen position. */
export function hasUnconfirmedQuery(values: { address: string; addressQuery: string }): boolean {
  const query = normalizeText(values.addressQuery);
  return query !== '' && query !== normalizeText(values.address);
}

/** `addressQuery` is the text in the address field; `address` labels the chosen position. */
export const placeFormSchema = placeDraftSchema
  .extend({ addressQuery: z.string() })
  .refine((values) => !hasUnconfirmedQuery(values), {
    path: ['addressQuery'],
    error: placeEditorText.unconfirmedAddress,
  });

export type PlaceFormValues = z.infer<typeof placeFormSchema>;

export interface PlaceFieldProps {
  control: Control<PlaceFormValues>;
}

/** Without `place`, `latitude` and `longitude` are undefined until a position is chosen. */
export function getDefaultValues(place: PlaceDraft | undefined): DefaultValues<PlaceFormValues> {
  if (place) return { ...placeDraftSchema.parse(place), addressQuery: place.address };
  return {
    name: '',
    address: '',
    addressQuery: '',
    radiusM: DEFAULT_RADIUS_M,
    mode: 'days',
    notifyOnArrival: false,
    active: true,
  };
}

const POSITION_FIELDS: readonly (keyof PlaceDraft)[] = ['address', 'latitude', 'longitude'];

/**
 * Returns only the edited fields, so that a save keeps what sync changed in the other fields
 * while the editor was open. The position fields are returned all together or not at all.
 */
export function getChangedFields(initial: PlaceDraft, edited: PlaceDraft): Partial<PlaceDraft> {
  const isChanged = (field: keyof PlaceDraft) => initial[field] !== edited[field];
  const changedFields = placeDraftSchema
    .keyof()
    .options.filter((field) =>
      POSITION_FIELDS.includes(field) ? POSITION_FIELDS.some(isChanged) : isChanged(field),
    );
  return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}
