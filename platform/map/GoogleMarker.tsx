import { useEffect, useState } from 'react';
import { Circle, Marker } from 'react-native-maps';

import { CIRCLE_FILL_ALPHA, CIRCLE_STROKE_WIDTH } from '@/constants/map';
import type { MapMarkerProps } from '@/types/map';

import { PinIcon } from './PinIcon';

const PIN_ANCHOR = { x: 0.5, y: 1 };
const VIEW_TRACKING_MS = 1000;

/** While it tracks view changes, a marker is rasterised on every frame, which drains the battery. */
function useViewTracking(appearanceKey: string): boolean {
  const [rasterizedKey, setRasterizedKey] = useState<string>();
  useEffect(() => {
    const timeoutId = setTimeout(() => setRasterizedKey(appearanceKey), VIEW_TRACKING_MS);
    return () => {
      clearTimeout(timeoutId);
      setRasterizedKey(undefined);
    };
  }, [appearanceKey]);
  return rasterizedKey !== appearanceKey;
}

export function GoogleMarker({
  id,
  color,
  outlineColor,
  onPress,
  onDragEnd,
  ...marker
}: MapMarkerProps) {
  const center = { latitude: marker.latitude, longitude: marker.longitude };
  const tracksViewChanges = useViewTracking(color + outlineColor);
  return (
    <>
      <Circle
        center={center}
        radius={marker.radiusM}
        strokeColor={color}
        strokeWidth={CIRCLE_STROKE_WIDTH}
        fillColor={color + CIRCLE_FILL_ALPHA}
      />
      <Marker
        identifier={id}
        coordinate={center}
        anchor={PIN_ANCHOR}
        // The Google SDK exposes the title, not the view's label, to screen readers.
        title={marker.label}
        zIndex={marker.isSelected ? 1 : 0}
        draggable={marker.isDraggable ?? false}
        tracksViewChanges={tracksViewChanges}
        onPress={() => onPress?.(id)}
        onDragEnd={({ nativeEvent }) => onDragEnd?.(id, nativeEvent.coordinate)}
      >
        {/* Android keeps only the hue of `pinColor`, so the default pin cannot be grey. */}
        <PinIcon color={color} outlineColor={outlineColor} />
      </Marker>
    </>
  );
}
