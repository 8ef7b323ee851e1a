import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/app/config/theme';
import { useScreenPlatform } from '@/app/store/appContext';
import { StorageBanner } from '@/components/StorageBanner';
import { TrackingBanner } from '@/components/TrackingBanner';
import { SCREEN_PADDING } from '@/constants/layout';
import { darkMapColors, lightMapColors } from '@/constants/map';
import { commonText } from '@/constants/text/common';
import type { Place } from '@/domain/place';
import type { MapMarker } from '@/types/map';

import { MapToolbar } from './MapToolbar';
import { MoveHint } from './MoveHint';
import { PlaceSheet } from './PlaceSheet';
import { useCameraBounds } from './useCameraBounds';
import { useMapEdit } from './useMapEdit';

/** Ignores the empty layout of a hidden tab, which would reset the camera. */
function useLayoutHeight(): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [
    height,
    ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(Math.round(layout.height)),
  ];
}

/** `places` must not be empty. */
export function PlacesMap({ places }: { places: readonly Place[] }) {
  const { colors, dark } = useAppTheme();
  const { MapView } = useScreenPlatform();
  const paddingTop = useSafeAreaInsets().top + 8;
  const [topInset, handleHeaderLayout] = useLayoutHeight();
  const [sheetHeight, handleSheetLayout] = useLayoutHeight();
  const [screenHeight, handleScreenLayout] = useLayoutHeight();
  const edit = useMapEdit(places);
  const { draft, isMoving } = edit;
  const bottomInset = draft ? sheetHeight : 0;
  const [bounds, resetCamera] = useCameraBounds(
    places,
    draft,
    [screenHeight, topInset, bottomInset, edit.cancelledMoveCount].join(),
  );

  function createMarker(place: Place): MapMarker {
    const isSelected = place.id === draft?.id;
    const { id, latitude, longitude, radiusM } = isSelected ? draft : place;
    const activeColor = isSelected || !draft ? colors.primary : colors.accent;
    const inactiveColor = (dark ? darkMapColors : lightMapColors).inactivePin;
    return {
      id,
      latitude,
      longitude,
      radiusM,
      label: commonText.formatPlaceName(place),
      color: place.active ? activeColor : inactiveColor,
      isSelected,
      isDraggable: isSelected && isMoving,
    };
  }

  return (
    <View onLayout={handleScreenLayout} style={styles.screen}>
      <MapView
        markers={places.map(createMarker)}
        bounds={bounds}
        isDark={dark}
        topInset={topInset}
        bottomInset={bottomInset}
        onMarkerPress={edit.selectPlace}
        onMarkerDragEnd={(_placeId, coordinates) => edit.movePin(coordinates)}
        onMapPress={isMoving ? edit.movePin : () => edit.selectPlace(null)}
      />
      <View onLayout={handleHeaderLayout} style={[styles.header, { paddingTop }]}>
        <TrackingBanner />
        <StorageBanner />
        {!draft && (
          <MapToolbar places={places} onSelect={edit.selectPlace} onShowAll={resetCamera} />
        )}
      </View>
      <View style={styles.uncoveredArea}>{isMoving && <MoveHint />}</View>
      {draft && <PlaceSheet draft={draft} edit={edit} onLayout={handleSheetLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: { gap: 8, paddingHorizontal: SCREEN_PADDING, pointerEvents: 'box-none' },
  uncoveredArea: { flex: 1, pointerEvents: 'none' },
});
