import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@/components/Icon';
import { CARD_RADIUS } from '@/constants/layout';
import { MAX_RADIUS_M } from '@/constants/limits';
import { FIT_PADDING } from '@/constants/map';
import { placeEditorText } from '@/constants/text/placeEditor';
import { getCircleBounds } from '@/domain/mapBounds';
import type { Coordinates } from '@/domain/place';

import { useAppTheme } from '../config/theme';
import { PinMap } from './PinMap';

const MAP_HEIGHT = 144;
const CIRCLE_MARGIN = 8;
/** Offsets `FIT_PADDING`, which suits a full screen, so that only `CIRCLE_MARGIN` remains. */
const BOUNDS_SCALE = (MAP_HEIGHT - 2 * FIT_PADDING) / (MAP_HEIGHT - 2 * CIRCLE_MARGIN);
/** The camera zooms in steps, so that the circle visibly grows as the slider moves. */
const CAMERA_RADII_M = [200, 450];

interface CirclePreviewProps {
  coordinates: Coordinates;
  radiusM: number;
  address: string;
}

export const CirclePreview = memo(function CirclePreview({
  coordinates,
  radiusM,
  address,
}: CirclePreviewProps) {
  const { colors } = useAppTheme();
  const cameraRadiusM = CAMERA_RADII_M.find((stepM) => stepM >= radiusM) ?? MAX_RADIUS_M;
  const bounds = useMemo(
    () => getCircleBounds([{ ...coordinates, radiusM: cameraRadiusM * BOUNDS_SCALE }]),
    [coordinates, cameraRadiusM],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={placeEditorText.formatPreviewLabel(address, radiusM)}
      style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={styles.map}>
        <PinMap coordinates={coordinates} radiusM={radiusM} bounds={bounds} />
      </View>
      <View style={styles.caption}>
        <Icon name="map-marker-check" size={18} color={colors.primary} />
        <Text variant="bodySmall" style={styles.address}>
          {address}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: CARD_RADIUS },
  map: { height: MAP_HEIGHT, pointerEvents: 'none' },
  caption: { flexDirection: 'row', gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
  address: { flex: 1 },
});
