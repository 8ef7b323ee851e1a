import type { TabScreenProps } from '@/app/navigation/routes';
import { usePlaces } from '@/app/store/selectors';
import { NoPlaces } from '@/components/NoPlaces';
import { Screen } from '@/components/Screen';
import { mapText } from '@/constants/text/map';

import { PlacesMap } from './PlacesMap';

export function MapScreen({ navigation }: TabScreenProps<'Map'>) {
  const places = usePlaces();
  if (places.length > 0) return <PlacesMap places={places} />;
  return (
    <Screen title={mapText.title} isTab>
      <NoPlaces
        icon="map-marker-radius-outline"
        title={mapText.emptyTitle}
        message={mapText.emptyMessage}
        onAddPlace={() => navigation.navigate('PlaceEditor')}
      />
    </Screen>
  );
}
