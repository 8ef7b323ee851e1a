import { useMemo } from 'react';

import { useDayRecords } from '@/app/store/dayRecords';
import { usePlaces, useToday } from '@/app/store/selectors';
import { summarizeYear } from '@/domain/counts';
import { listMonitoredPlaces, type Place } from '@/domain/place';
import { getYear, listMonthsOfYear } from '@/domain/time';

export interface PlaceRowData {
  place: Place;
  /** Null while the current year's records load. */
  yearCount: number | null;
  /** True for an active place beyond the OS's region limit. */
  isUnmonitored: boolean;
}

export function usePlaceRows(): PlaceRowData[] {
  const places = usePlaces();
  const year = getYear(useToday());
  const { dayRecords, isLoading } = useDayRecords(listMonthsOfYear(year));

  return useMemo(() => {
    const monitoredPlaces = listMonitoredPlaces(places);
    return places.map((place) => ({
      place,
      yearCount: isLoading ? null : summarizeYear(place.id, year, dayRecords).count,
      isUnmonitored: place.active && !monitoredPlaces.includes(place),
    }));
  }, [places, year, dayRecords, isLoading]);
}
