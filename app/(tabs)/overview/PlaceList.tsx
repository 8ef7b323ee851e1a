import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BLOCK_GAP, SCREEN_PADDING } from '@/constants/layout';
import { type DayRecord, summarizeYear } from '@/domain/counts';
import type { Place } from '@/domain/place';

import { PlaceCard, type PlaceCardProps } from './PlaceCard';

/** The number of cards with a chart that fill a tall phone. */
const CARDS_PER_SCREEN = 3;

interface PlaceListProps extends Pick<
  PlaceCardProps,
  'isIncomplete' | 'onOpenMonth' | 'onOpenReview'
> {
  year: number;
  places: readonly Place[];
  /** Every readable record of `year`. */
  dayRecords: readonly DayRecord[];
  header: ReactElement;
}

/** One card per place, oldest place first; places with a count of 0 come last. */
export function PlaceList({ year, places, dayRecords, header, ...cardProps }: PlaceListProps) {
  const orderedPlaces = useMemo(() => {
    const recordedPlaceIds = new Set(dayRecords.map(({ place }) => place.id));
    return [
      ...places.filter(({ id }) => recordedPlaceIds.has(id)),
      ...places.filter(({ id }) => !recordedPlaceIds.has(id)),
    ];
  }, [places, dayRecords]);

  // Kept here, because a card unmounts when it leaves the render window.
  const [isExpandedByPlaceId, setIsExpandedByPlaceId] = useState<Record<string, boolean>>({});
  const toggleExpanded = useCallback((placeId: string) => {
    setIsExpandedByPlaceId((previous) => ({ ...previous, [placeId]: !previous[placeId] }));
  }, []);

  return (
    <FlatList
      data={orderedPlaces}
      renderItem={({ item: place }) => (
        <PlaceCard
          place={place}
          summary={summarizeYear(place.id, year, dayRecords)}
          {...cardProps}
          isExpanded={isExpandedByPlaceId[place.id] ?? false}
          onToggleExpanded={toggleExpanded}
        />
      )}
      ListHeaderComponent={header}
      initialNumToRender={CARDS_PER_SCREEN}
      maxToRenderPerBatch={CARDS_PER_SCREEN}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: BLOCK_GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
