import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import type { TabScreenProps } from '@/app/navigation/routes';
import { DeletePlaceDialog } from '@/components/DeletePlaceDialog';
import { NoPlaces } from '@/components/NoPlaces';
import { Screen } from '@/components/Screen';
import { SCREEN_PADDING } from '@/constants/layout';
import { MAX_PLACE_COUNT } from '@/constants/limits';
import { commonText } from '@/constants/text/common';
import { placesText } from '@/constants/text/places';
import type { Place } from '@/domain/place';

import { ADD_BUTTON_CLEARANCE, AddPlaceButton } from './AddPlaceButton';
import { PlaceRow } from './PlaceRow';
import { usePlaceRows } from './usePlaceRows';

function RowSeparator() {
  return <Divider bold style={styles.separator} />;
}

export function PlacesScreen({ navigation }: TabScreenProps<'Places'>) {
  const { colors } = useAppTheme();
  const rows = usePlaceRows();
  const [placeToDelete, setPlaceToDelete] = useState<Place | null>(null);
  const isAtLimit = rows.length >= MAX_PLACE_COUNT;

  const addPlace = () => navigation.navigate('PlaceEditor');
  const editPlace = useCallback(
    (place: Place) => navigation.navigate('PlaceEditor', { placeId: place.id }),
    [navigation],
  );

  return (
    <Screen
      title={commonText.tabs.Places}
      isTab
      headerRight={
        <Text
          aria-label={placesText.formatCounterLabel(rows.length)}
          variant="bodyLarge"
          style={{ color: colors.onSurfaceVariant }}
        >
          {placesText.formatCounter(rows.length)}
        </Text>
      }
    >
      {rows.length === 0 ? (
        <NoPlaces
          icon="map-marker-plus"
          title={placesText.emptyTitle}
          message={placesText.emptyMessage}
          onAddPlace={addPlace}
        />
      ) : (
        <>
          <FlatList
            data={rows}
            keyExtractor={({ place }) => place.id}
            renderItem={({ item }) => (
              <PlaceRow {...item} onEdit={editPlace} onDelete={setPlaceToDelete} />
            )}
            ItemSeparatorComponent={RowSeparator}
            contentContainerStyle={!isAtLimit && styles.listUnderButton}
          />
          <AddPlaceButton isAtLimit={isAtLimit} onPress={addPlace} />
        </>
      )}
      {placeToDelete && (
        <DeletePlaceDialog place={placeToDelete} onClose={() => setPlaceToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  separator: { marginHorizontal: SCREEN_PADDING },
  listUnderButton: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
