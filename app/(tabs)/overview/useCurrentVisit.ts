import { useDayRecords } from '@/app/store/dayRecords';
import { useNow, useSnapshot } from '@/app/store/selectors';
import { compareVisits } from '@/domain/counts';
import { listMonitoredPlaces } from '@/domain/place';
import { findArrivalElsewhere } from '@/domain/presence';
import { getLocalDate, getMonth } from '@/domain/time';
import { isOpen, type Visit } from '@/domain/visit';

/**
 * Returns this device's latest open visit. Excludes a visit that was deleted, has expired, was
 * synced from another device, or is contradicted by a later arrival elsewhere.
 */
export function useCurrentVisit(): Visit | undefined {
  const now = useNow();
  const presences = useSnapshot(({ state: { places, presenceByPlaceId } }) =>
    listMonitoredPlaces(places).flatMap((place) => {
      const presence = presenceByPlaceId[place.id];
      return presence?.isInside && !findArrivalElsewhere(place, places, presenceByPlaceId, now)
        ? [presence]
        : [];
    }),
  );
  const months = presences.map(({ visitArrivedAt }) => getMonth(getLocalDate(visitArrivedAt)));
  const { dayRecords } = useDayRecords([...new Set(months)]);
  return dayRecords
    .flatMap(({ visits }) => visits)
    .filter((visit) => isOpen(visit) && presences.some(({ visitId }) => visitId === visit.id))
    .sort(compareVisits)
    .at(-1);
}
