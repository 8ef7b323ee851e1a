import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { PillButton } from '@/components/PillButton';
import { RadiusSlider } from '@/components/RadiusSlider';
import { placeEditorText } from '@/constants/text/placeEditor';

import { CirclePreview } from './CirclePreview';
import { MapPicker } from './MapPicker';
import { PermissionNotice } from './PermissionNotice';
import type { PlaceFieldProps } from './placeForm';
import { useChosenPosition } from './useChosenPosition';
import type { PositionLookup } from '@/hooks/usePositionLookup';

/** The alternatives to an address search, the preview of the circle, and its radius. */
export function RegionFields({ control, lookup }: PlaceFieldProps & { lookup: PositionLookup }) {
  const {
    field: { value: radiusM, onChange: setRadiusM },
  } = useController({ control, name: 'radiusM' });
  const { coordinates, address } = useChosenPosition(control);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { state } = lookup;

  return (
    <>
      <View style={styles.buttons}>
        <PillButton
          variant="outline"
          icon="crosshairs-gps"
          label={placeEditorText.useCurrentLocation}
          isBusy={state.status === 'locating'}
          onPress={() => {
            Keyboard.dismiss();
            void lookup.locateDevice();
          }}
          style={styles.button}
        />
        <PillButton
          variant="outline"
          icon="map-outline"
          label={placeEditorText.pickOnMap}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
          style={styles.button}
        />
      </View>
      {state.status === 'positionFailed' &&
        (state.reason === 'denied' ? (
          <PermissionNotice icon="crosshairs-off" message={placeEditorText.positionErrors.denied} />
        ) : (
          <FieldError message={placeEditorText.positionErrors[state.reason]} />
        ))}
      {coordinates && (
        <CirclePreview coordinates={coordinates} radiusM={radiusM} address={address} />
      )}
      <RadiusSlider radiusM={radiusM} onChange={setRadiusM} />
      {isPickerOpen && (
        <MapPicker
          initialCoordinates={coordinates}
          radiusM={radiusM}
          onConfirm={(pickedCoordinates) => {
            setIsPickerOpen(false);
            // An unmoved pin keeps its address.
            if (pickedCoordinates !== coordinates) void lookup.selectCoordinates(pickedCoordinates);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
});
