import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { PILL_HEIGHT, PILL_RADIUS } from '@/constants/layout';
import { OVERLAY_SHADOW } from '@/constants/map';
import { mapText } from '@/constants/text/map';
import type { Place } from '@/domain/place';

import { PlaceListSheet } from './PlaceListSheet';

interface MapToolbarProps {
  places: readonly Place[];
  onSelect(placeId: string): void;
  onShowAll(): void;
}

export function MapToolbar({ places, onSelect, onShowAll }: MapToolbarProps) {
  const { colors } = useAppTheme();
  const [isListOpen, setIsListOpen] = useState(false);
  const buttonStyle = [
    styles.button,
    { backgroundColor: colors.background, borderColor: colors.outlineVariant },
  ];
  return (
    <View style={styles.toolbar}>
      <Touchable onPress={() => setIsListOpen(true)} style={[buttonStyle, styles.listButton]}>
        <Icon name="map-marker" color={colors.primary} />
        <Text variant="titleMedium" style={styles.label}>
          {mapText.choosePlace}
        </Text>
        <Icon name="chevron-down" color={colors.onSurface} />
      </Touchable>
      <Touchable aria-label={mapText.showAllPlaces} onPress={onShowAll} style={buttonStyle}>
        <Icon name="fit-to-screen-outline" size={24} color={colors.onSurface} />
      </Touchable>
      {isListOpen && (
        <PlaceListSheet
          places={places}
          onSelect={onSelect}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: PILL_HEIGHT,
    minHeight: PILL_HEIGHT,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    boxShadow: OVERLAY_SHADOW,
  },
  listButton: { flex: 1, gap: 8, paddingHorizontal: 14 },
  label: { flex: 1 },
});
