import { useMemo } from 'react';

import { placeEditorText } from '@/constants/text/placeEditor';
import type { MapBounds } from '@/domain/mapBounds';
import type { Coordinates } from '@/domain/place';

import { useAppTheme } from '../config/theme';
import { useScreenPlatform } from '../store/appContext';

const PIN = { id: 'chosenPosition', label: placeEditorText.pin };

interface PinMapProps {
  coordinates: Coordinates | null;
  radiusM: number;
  bounds: MapBounds;
  /** Without it, the map ignores gestures. */
  onPinMove?(coordinates: Coordinates): void;
}

/** A map with at most one pin and its circle. */
export function PinMap({ coordinates, radiusM, bounds, onPinMove }: PinMapProps) {
  const { MapView } = useScreenPlatform();
  const { colors, dark } = useAppTheme();
  const color = colors.primary;
  const isDraggable = onPinMove !== undefined;
  const markers = useMemo(
    () => (coordinates ? [{ ...PIN, ...coordinates, radiusM, color, isDraggable }] : []),
    [coordinates, radiusM, color, isDraggable],
  );
  return (
    <MapView
      markers={markers}
      bounds={bounds}
      isDark={dark}
      isInteractive={isDraggable}
      onMapPress={onPinMove}
      onMarkerDragEnd={(_markerId, draggedCoordinates) => onPinMove?.(draggedCoordinates)}
    />
  );
}
