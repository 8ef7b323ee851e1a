import { z } from 'zod';

import { DEFAULT_RADIUS_M, MAX_PLACE_COUNT } from '@/constants/limits';
import { PERMISSION_STATES } from '@/domain/health';
import { normalizeText, placeDraftSchema } from '@/domain/place';
import { localDateSchema, timestampSchema } from '@/domain/time';

const { address, radiusM, mode, notifyOnArrival, active } = placeDraftSchema.shape;

const tracePlaceSchema = placeDraftSchema.extend({
  address: address.default(''),
  radiusM: radiusM.default(DEFAULT_RADIUS_M),
  mode: mode.default('days'),
  notifyOnArrival: notifyOnArrival.default(true),
  active: active.default(true),
});

const eventSchema = z.object({ timestamp: timestampSchema });
const placeEventSchema = eventSchema.extend({ placeName: z.string().overwrite(normalizeText) });

const traceEventSchema = z.discriminatedUnion('type', [
  placeEventSchema.extend({ type: z.literal(['enter', 'exit']) }),
  placeEventSchema.extend({ type: z.literal('toggleDate'), localDate: localDateSchema }),
  placeEventSchema.extend({ type: z.literal('updatePlace'), changes: placeDraftSchema.partial() }),
  placeEventSchema.extend({ type: z.literal('deletePlace') }),
  eventSchema.extend({
    type: z.literal('setPermission'),
    permissionState: z.enum(PERMISSION_STATES),
  }),
  eventSchema.extend({ type: z.literal('restartProcess') }),
  eventSchema.extend({ type: z.literal('checkTrackingHealth') }),
]);

export const traceSchema = z.object({
  places: z
    .array(tracePlaceSchema)
    .max(MAX_PLACE_COUNT)
    .refine(
      (places) => new Set(places.map((place) => place.name)).size === places.length,
      'name must be unique within places',
    ),
  events: z.array(traceEventSchema),
  evaluatedAt: timestampSchema,
});

export type Trace = z.infer<typeof traceSchema>;
export type TraceEvent = z.infer<typeof traceEventSchema>;
