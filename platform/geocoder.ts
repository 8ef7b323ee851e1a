import { geocodeAsync, type LocationGeocodedAddress, reverseGeocodeAsync } from 'expo-location';

import type { Coordinates } from '@/domain/place';
import type { Geocoder } from '@/types/location';

/** Each result costs one reverse geocoding request, and iOS rate-limits those. */
const MAX_RESULT_COUNT = 5;

function joinDistinct(parts: (string | null)[], separator: string): string {
  return [...new Set(parts.filter(Boolean))].join(separator);
}

function formatAddress(address: LocationGeocodedAddress): string {
  if (address.formattedAddress) return address.formattedAddress;
  // iOS has no `formattedAddress`. Its `name` is a landmark, or the street line in local order.
  const { name, street, streetNumber, postalCode, city, subregion, region, country } = address;
  const isNameStreetLine = street && name?.includes(street) && name.includes(streetNumber ?? '');
  const streetLine = isNameStreetLine ? null : joinDistinct([streetNumber, street], ' ');
  const localityLine = joinDistinct([postalCode, city ?? subregion ?? region], ' ');
  return joinDistinct([name === postalCode ? null : name, streetLine, localityLine, country], ', ');
}

async function findAddress({ latitude, longitude }: Coordinates): Promise<string | null> {
  const [address] = await reverseGeocodeAsync({ latitude, longitude });
  return (address && formatAddress(address)) || null;
}

/** On Android, both methods reject without the foreground location permission. */
export const geocoder: Geocoder = {
  findAddress,

  /** The OS returns only coordinates. A result with no address of its own is labelled `query`. */
  async search(query) {
    const positions = await geocodeAsync(query);
    return Promise.all(
      positions.slice(0, MAX_RESULT_COUNT).map(async ({ latitude, longitude }) => {
        const address = await findAddress({ latitude, longitude }).catch(() => null);
        return { latitude, longitude, address: address ?? query };
      }),
    );
  },
};
