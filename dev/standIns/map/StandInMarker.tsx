import { circle, divIcon, type LatLng, type Map as LeafletMap, marker } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { CIRCLE_FILL_ALPHA, CIRCLE_STROKE_WIDTH, PIN_SHAPE } from '@/constants/map';
import type { Coordinates } from '@/domain/place';
import { PinIcon } from '@/platform/map/PinIcon';
import type { MapMarkerProps } from '@/types/map';

export function toCoordinates(position: LatLng): Coordinates {
  const { lat, lng } = position.wrap();
  return { latitude: lat, longitude: lng };
}

function createLayers(isInteractive: boolean) {
  const { size } = PIN_SHAPE;
  const iconElement = document.createElement('div');
  const icon = divIcon({
    html: iconElement,
    className: 'map-pin',
    iconSize: [size, size],
    iconAnchor: [size / 2, size],
  });
  return {
    iconElement,
    pinLayer: marker([0, 0], { icon, interactive: isInteractive, keyboard: false, autoPan: true }),
    circleLayer: circle([0, 0], {
      radius: 0,
      className: 'map-circle',
      interactive: false,
      weight: CIRCLE_STROKE_WIDTH,
      fillOpacity: 1,
    }),
  };
}

interface StandInMarkerProps extends MapMarkerProps {
  map: LeafletMap;
  isInteractive: boolean;
}

export function StandInMarker({ map, isInteractive, ...props }: StandInMarkerProps) {
  const { id, label, latitude, longitude, radiusM, color, isDraggable, isSelected } = props;
  const [{ iconElement, pinLayer, circleLayer }] = useState(() => createLayers(isInteractive));
  const handlePress = useEffectEvent(() => props.onPress?.(id));
  const handleDragEnd = useEffectEvent(() =>
    props.onDragEnd?.(id, toCoordinates(pinLayer.getLatLng())),
  );

  useEffect(() => {
    const listeners = {
      click: () => handlePress(),
      drag: () => circleLayer.setLatLng(pinLayer.getLatLng()),
      dragend: () => handleDragEnd(),
    };
    circleLayer.addTo(map);
    pinLayer.addTo(map).on(listeners);
    return () => {
      pinLayer.off(listeners).remove();
      circleLayer.remove();
    };
  }, [map, pinLayer, circleLayer]);

  useEffect(() => {
    pinLayer.setLatLng([latitude, longitude]).setZIndexOffset(isSelected ? 1000 : 0);
    pinLayer.dragging?.[isDraggable ? 'enable' : 'disable']();
    circleLayer.setLatLng([latitude, longitude]).setRadius(radiusM);
    circleLayer.setStyle({ color, fillColor: color + CIRCLE_FILL_ALPHA });
  }, [map, pinLayer, circleLayer, latitude, longitude, radiusM, color, isDraggable, isSelected]);

  return createPortal(
    <button type="button" aria-label={label} disabled={!isInteractive}>
      <PinIcon color={color} outlineColor={props.outlineColor} />
    </button>,
    iconElement,
  );
}
