import { type Coordinates, placeDraftSchema } from '@/domain/place';

/** Five decimal places resolve about one metre. */
const DECIMAL_PLACES = 5;
const COORDINATE_PATTERN = /^(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)$/;

const coordinatesSchema = placeDraftSchema.pick({ latitude: true, longitude: true });

/** "55.67720, 12.58770" */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(DECIMAL_PLACES)}, ${longitude.toFixed(DECIMAL_PLACES)}`;
}

/** Returns undefined unless `text` is a latitude and a longitude in decimal degrees. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match = COORDINATE_PATTERN.exec(text);
  if (!match) return undefined;
  return coordinatesSchema.safeParse({ latitude: Number(match[1]), longitude: Number(match[2]) })
    .data;
}
