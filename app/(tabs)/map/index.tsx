import type { TabScreenProps } from '@/app/navigation/routes';
import { usePlaces } from '@/app/store/selectors';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { commonText } from '@/constants/text/common';
import { mapText } from '@/constants/text/map';

import { PlacesMap } from './PlacesMap';

export function MapScreen({ navigation }: TabScreenProps<'Map'>) {
  const places = usePlaces();
  if (places.length > 0) return <PlacesMap places={places} />;
  return (
    <Screen title={mapText.title} isTab>
      <EmptyState
        icon="map-marker-radius-outline"
        title={mapText.emptyTitle}
        message={mapText.emptyMessage}
      >
        <PillButton
          icon="plus"
          label={commonText.addFirstPlace}
          onPress={() => navigation.navigate('PlaceEditor')}
        />
      </EmptyState>
    </Screen>
  );
}
