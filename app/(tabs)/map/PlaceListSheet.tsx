import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { IconBadge } from '@/components/IconBadge';
import { ModalSheet } from '@/components/ModalSheet';
import { Touchable } from '@/components/Touchable';
import { BLOCK_GAP } from '@/constants/layout';
import { commonText } from '@/constants/text/common';
import { mapText } from '@/constants/text/map';
import type { Place } from '@/domain/place';

interface PlaceListSheetProps {
  places: readonly Place[];
  onSelect(placeId: string): void;
  onDismiss(): void;
}

/** Selects a place whose pin is covered, off screen or out of a screen reader's reach. */
export function PlaceListSheet({ places, onSelect, onDismiss }: PlaceListSheetProps) {
  const mutedStyle = { color: useAppTheme().colors.onSurfaceVariant };
  return (
    <ModalSheet title={mapText.choosePlace} onDismiss={onDismiss}>
      <ScrollView>
        {places.map((place) => (
          <Touchable
            key={place.id}
            onPress={() => {
              onDismiss();
              onSelect(place.id);
            }}
            style={styles.row}
          >
            <IconBadge
              icon={place.active ? 'map-marker' : 'map-marker-off'}
              isMuted={!place.active}
            />
            <View style={styles.names}>
              <Text variant="titleMedium">{commonText.formatPlaceName(place)}</Text>
              <Text variant="bodyMedium" numberOfLines={1} style={mutedStyle}>
                {place.address}
              </Text>
            </View>
            <Text variant="bodyMedium" style={mutedStyle}>
              {commonText.formatRadius(place.radiusM)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: BLOCK_GAP, paddingVertical: 8 },
  names: { flex: 1 },
});
