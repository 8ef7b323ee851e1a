import { useState } from 'react';

import type { TabParamList } from '@/app/navigation/routes';
import { useToday } from '@/app/store/selectors';
import type { Place } from '@/domain/place';
import { getMonth } from '@/domain/time';

/** The displayed place and month. They default to the oldest active place and the current month. */
export function useCalendarSelection(places: readonly Place[], params: TabParamList['Calendar']) {
  const today = useToday();
  const [placeId, setPlaceId] = useState(params?.placeId);
  const [month, setMonth] = useState(params?.month);

  // Compared by identity: a navigation that repeats the previous values must apply them again.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.placeId) setPlaceId(params.placeId);
    if (params?.month) setMonth(params.month);
  }

  return {
    place:
      places.find(({ id }) => id === placeId) ?? places.find(({ active }) => active) ?? places[0],
    month: month ?? getMonth(today),
    selectPlace: setPlaceId,
    selectMonth: setMonth,
    selectCurrentMonth: () => setMonth(undefined),
  };
}
