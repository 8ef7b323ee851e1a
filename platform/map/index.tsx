import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { darkMapColors, FIT_PADDING, lightMapColors, type MapColors } from '@/constants/map';
import type { MapBounds } from '@/domain/mapBounds';
import type { MapViewProps } from '@/types/map';

import { GoogleMarker } from './GoogleMarker';
import { createMapStyle } from './mapStyle';
import { MapUnavailable } from './MapUnavailable';

const EDGE_PADDING = {
  top: FIT_PADDING,
  right: FIT_PADDING,
  bottom: FIT_PADDING,
  left: FIT_PADDING,
};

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
  const [hasSize, setHasSize] = useState(false);
  const isMotionReduced = useReducedMotion();
  // Android can neither fit nor pad a map before it is ready and laid out.
  const isReady = isMapReady && hasSize;
  const mapPadding = {
    top: props.topInset ?? 0,
    right: 0,
    bottom: props.bottomInset ?? 0,
    left: 0,
  };

  useEffect(() => {
    if (!isReady) return;
    // A native command can overtake the props of the same commit, and the fit needs `mapPadding`.
    const frameId = requestAnimationFrame(() => {
      mapRef.current?.fitToCoordinates([bounds.southWest, bounds.northEast], {
        edgePadding: EDGE_PADDING,
        animated: hasFittedRef.current && isInteractive && !isMotionReduced,
      });
      hasFittedRef.current = true;
    });
    return () => cancelAnimationFrame(frameId);
  }, [isReady, bounds, isInteractive, isMotionReduced]);

  return (
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHasSize(true)}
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
        mapPadding={isReady ? mapPadding : undefined}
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
