import { useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { Coordinates } from '@/domain/place';

import { hasUnconfirmedQuery, type PlaceFormValues } from './placeForm';

interface ChosenPosition {
  /** Null until a position is chosen. The object changes only when the position does. */
  coordinates: Coordinates | null;
  address: string;
  isQueryUnconfirmed: boolean;
}

export function useChosenPosition(control: Control<PlaceFormValues>): ChosenPosition {
  const [latitude, longitude, address, addressQuery] = useWatch({
    control,
    name: ['latitude', 'longitude', 'address', 'addressQuery'],
  });
  return {
    coordinates: useMemo(
      () => (latitude === undefined || longitude === undefined ? null : { latitude, longitude }),
      [latitude, longitude],
    ),
    address,
    isQueryUnconfirmed: hasUnconfirmedQuery({ address, addressQuery }),
  };
}
