import type { GeocodingResult } from '@/types/location';

/** The coordinates are illustrative. */
export const SAMPLE_ADDRESSES = {
  office: { address: 'Havnegade 12, 1058 Copenhagen', latitude: 55.6772, longitude: 12.5877 },
  home: { address: 'Birkevej 7, 2200 Copenhagen', latitude: 55.6895, longitude: 12.5655 },
  pool: { address: 'Parkvej 3, 2100 Copenhagen', latitude: 55.6935, longitude: 12.5845 },
  formerHome: { address: 'Møllegade 21, 2300 Copenhagen', latitude: 55.6645, longitude: 12.5785 },
} satisfies Record<string, GeocodingResult>;
