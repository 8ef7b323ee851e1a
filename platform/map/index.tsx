import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { darkMapColors, lightMapColors, type MapColors } from '@/constants/map';
import type { MapBounds } from '@/domain/mapBounds';
import type { MapViewProps } from '@/types/map';

import { GoogleMarker } from './GoogleMarker';
import { createMapStyle } from './mapStyle';
import { MapUnavailable } from './MapUnavailable';
import { getFitPadding } from './padding';

function toRegion({ southWest, northEast }: MapBounds): Region {
  return {
    latitude: (southWest.latitude + northEast.latitude) / 2,
    longitude: (southWest.longitude + northEast.longitude) / 2,
    latitudeDelta: northEast.latitude - southWest.latitude,
    longitudeDelta: northEast.longitude - southWest.longitude,
  };
}

function NativeMap({
  colors,
  bounds,
  isInteractive = true,
  ...props
}: MapViewProps & { colors: MapColors }) {
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [initialRegion] = useState(() => toRegion(bounds));
  const [isMapReady, setIsMapReady] = useState(false);
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  // Android can neither fit nor pad a map before it is ready and laid out.
  const isReady = isMapReady && height > 0;
  const { top, bottom, edge } = getFitPadding(height, props.topInset, props.bottomInset);

  const fitBounds = useEffectEvent(({ southWest, northEast }: MapBounds) => {
    mapRef.current?.fitToCoordinates([southWest, northEast], {
      edgePadding: { top: edge, right: edge, bottom: edge, left: edge },
      animated: hasFittedRef.current && isInteractive && !isMotionReduced,
    });
    hasFittedRef.current = true;
  });

  useEffect(() => {
    if (!isReady) return;
    // A native command can overtake the props of the same commit, and the fit needs `mapPadding`.
    const frameId = requestAnimationFrame(() => fitBounds(bounds));
    return () => cancelAnimationFrame(frameId);
  }, [isReady, bounds]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.preview]}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        // Android reads `userInterfaceStyle` only on mount, so the custom style carries the theme.
        userInterfaceStyle="light"
        customMapStyle={createMapStyle(colors)}
        // Also keeps the Google logo uncovered, as the Maps Platform terms require.
        mapPadding={isReady ? { top, right: 0, bottom, left: 0 } : undefined}
        paddingAdjustmentBehavior="never"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') props.onMapPress?.(nativeEvent.coordinate);
        }}
        // A press on the label of a point of interest does not reach `onPress`.
        onPoiClick={({ nativeEvent }) => props.onMapPress?.(nativeEvent.coordinate)}
        style={StyleSheet.absoluteFill}
      >
        {isReady &&
          props.markers.map((marker) => (
            <GoogleMarker
              key={marker.id}
              {...marker}
              outlineColor={colors.pinOutline}
              onPress={props.onMarkerPress}
              onDragEnd={props.onMarkerDragEnd}
            />
          ))}
      </MapView>
    </View>
  );
}

export function GoogleMapView(props: MapViewProps) {
  // Without an API key, mounting the native map crashes Android and draws nothing on iOS.
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  const Content = hasApiKey ? NativeMap : MapUnavailable;
  return <Content {...props} colors={props.isDark ? darkMapColors : lightMapColors} />;
}

const styles = StyleSheet.create({ preview: { pointerEvents: 'none' } });
