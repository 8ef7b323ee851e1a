// A removed Leaflet map is unusable, so Fast Refresh must remount instead of rerunning effects.
// @refresh reset

import './map.css';

import { map as createLeafletMap, type LatLng, type Map as LeafletMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { darkMapColors, lightMapColors } from '@/constants/map';
import { mapText } from '@/constants/text/map';
import { getFitPadding } from '@/platform/map/padding';
import type { MapViewProps } from '@/types/map';

import { StandInMarker, toCoordinates } from './StandInMarker';
import { StreetPatternLayer } from './streetPattern';

function createMap(container: HTMLElement, isInteractive: boolean): LeafletMap {
  return createLeafletMap(container, {
    center: [0, 0],
    zoom: 0,
    maxZoom: 19,
    zoomSnap: 0.25,
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    trackResize: false,
    fadeAnimation: false,
    // Leaflet ignores `fitBounds` during a zoom animation, and throws if it is removed during one.
    zoomAnimation: false,
    dragging: isInteractive,
    keyboard: isInteractive,
    scrollWheelZoom: isInteractive,
    doubleClickZoom: isInteractive,
    touchZoom: isInteractive,
  });
}

function LeafletMapView({
  markers,
  bounds,
  isDark,
  isInteractive = true,
  topInset = 0,
  bottomInset = 0,
  ...handlers
}: MapViewProps) {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const isFitPendingRef = useRef(true);
  const colors = isDark ? darkMapColors : lightMapColors;

  const attachMap = useCallback(
    (container: HTMLDivElement) => setMap(container && createMap(container, isInteractive)),
    [isInteractive],
  );

  const handlePress = useEffectEvent((position: LatLng) =>
    handlers.onMapPress?.(toCoordinates(position)),
  );

  /** A hidden container has no size, so a pending fit waits until it is shown. */
  const updateViewport = useEffectEvent(() => {
    if (!map?.getContainer().clientHeight) return;
    map.invalidateSize({ animate: false });
    if (isInteractive && !isFitPendingRef.current) return;
    isFitPendingRef.current = false;
    const corners = [bounds.southWest, bounds.northEast];
    const { top, bottom, edge } = getFitPadding(map.getSize().y, topInset, bottomInset);
    map.fitBounds(
      corners.map(({ latitude, longitude }) => [latitude, longitude]),
      {
        animate: false,
        paddingTopLeft: [edge, edge + top],
        paddingBottomRight: [edge, edge + bottom],
      },
    );
  });

  useEffect(() => {
    isFitPendingRef.current = true;
    updateViewport();
  }, [map, bounds]);

  useEffect(() => {
    if (!map) return;
    const layer = new StreetPatternLayer(colors).addTo(map);
    return () => void layer.remove();
  }, [map, colors]);

  useEffect(() => {
    if (!map) return;
    map.on('click', ({ latlng }) => handlePress(latlng));
    const observer = new ResizeObserver(() => updateViewport());
    observer.observe(map.getContainer());
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, [map]);

  return (
    <div className="stand-in-map" style={{ pointerEvents: isInteractive ? undefined : 'none' }}>
      <div
        ref={attachMap}
        role="group"
        aria-label={mapText.title}
        style={{ background: colors.land }}
      />
      {map &&
        markers.map((marker) => (
          <StandInMarker
            key={marker.id}
            {...marker}
            map={map}
            isInteractive={isInteractive}
            outlineColor={colors.pinOutline}
            onPress={handlers.onMarkerPress}
            onDragEnd={handlers.onMarkerDragEnd}
          />
        ))}
    </div>
  );
}

export function StandInMapView(props: MapViewProps) {
  // Leaflet reads its gesture options once, so a change of `isInteractive` needs a new map.
  return <LeafletMapView key={String(props.isInteractive ?? true)} {...props} />;
}
