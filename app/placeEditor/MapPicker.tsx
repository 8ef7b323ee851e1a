import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import { IconAction } from '@/components/IconAction';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { BLOCK_GAP, PILL_HEIGHT, SCREEN_PADDING } from '@/constants/layout';
import { commonText } from '@/constants/text/common';
import { placeEditorText } from '@/constants/text/placeEditor';
import type { Coordinates } from '@/domain/place';

import { useAppTheme } from '../config/theme';
import { useServices } from '../store/appContext';
import { usePlaces } from '../store/selectors';
import { getOverviewBounds, getPinBounds } from './pickerBounds';
import { PinMap } from './PinMap';

interface MapPickerProps {
  initialCoordinates: Coordinates | null;
  radiusM: number;
  /** Receives the `initialCoordinates` object itself if the pin was not moved. */
  onConfirm(coordinates: Coordinates): void;
  onCancel(): void;
}

/**
 * Covers the screen while mounted. It needs no location permission or geocoder: the camera starts
 * at the pin, else around the saved places, else over the device's time zone.
 */
export function MapPicker({ initialCoordinates, radiusM, onConfirm, onCancel }: MapPickerProps) {
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const places = usePlaces();
  const [coordinates, setCoordinates] = useState(initialCoordinates);
  const [bounds, setBounds] = useState(() =>
    coordinates ? getPinBounds(coordinates, radiusM) : getOverviewBounds(places, clock.getNow()),
  );

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={commonText.close}
        style={styles.modal}
        contentContainerStyle={[styles.fill, { backgroundColor: colors.background }]}
      >
        <View role="dialog" aria-label={placeEditorText.pickOnMap} style={styles.fill}>
          <Screen title={placeEditorText.pickOnMap} onBack={onCancel}>
            <View style={styles.fill}>
              <PinMap
                coordinates={coordinates}
                radiusM={radiusM}
                bounds={bounds}
                onPinMove={setCoordinates}
              />
            </View>
            <View style={styles.footer}>
              <View style={styles.hintRow}>
                <Text aria-live="polite" variant="bodyLarge" style={styles.fill}>
                  {coordinates ? placeEditorText.movePinHint : placeEditorText.placePinHint}
                </Text>
                {coordinates && (
                  <IconAction
                    icon="image-filter-center-focus"
                    label={placeEditorText.zoomToPin}
                    color={colors.primary}
                    onPress={() => setBounds(getPinBounds(coordinates, radiusM))}
                  />
                )}
              </View>
              <PillButton
                label={placeEditorText.confirmPosition}
                disabled={!coordinates}
                onPress={() => coordinates && onConfirm(coordinates)}
              />
            </View>
          </Screen>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: BLOCK_GAP, minHeight: PILL_HEIGHT },
});
