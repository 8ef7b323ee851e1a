import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { DiscardDialog } from '@/components/DiscardDialog';
import { IconAction } from '@/components/IconAction';
import { PillButton } from '@/components/PillButton';
import { RadiusSlider } from '@/components/RadiusSlider';
import { Sheet } from '@/components/Sheet';
import { SCREEN_PADDING } from '@/constants/layout';
import { OVERLAY_SHADOW } from '@/constants/map';
import { commonText } from '@/constants/text/common';
import { mapText } from '@/constants/text/map';
import type { Place } from '@/domain/place';

import type { MapEditController } from './useMapEdit';

function useAndroidBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}

interface PlaceSheetProps {
  draft: Place;
  edit: MapEditController;
  onLayout(event: LayoutChangeEvent): void;
}

export function PlaceSheet({ draft, edit, onLayout }: PlaceSheetProps) {
  const { colors } = useAppTheme();
  const title = commonText.formatPlaceName(draft);
  const closeSheet = () => edit.selectPlace(null);
  useAndroidBackButton(closeSheet);

  return (
    <Sheet
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      onLayout={onLayout}
      style={styles.sheet}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.names}>
            <Text role="heading" variant="titleLarge">
              {title}
            </Text>
            <Text variant="bodyMedium" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
              {draft.address}
            </Text>
          </View>
          <IconAction icon="close" label={commonText.close} onPress={closeSheet} />
        </View>
        <RadiusSlider key={draft.id} radiusM={draft.radiusM} onChange={edit.setRadius} />
        <View style={styles.buttons}>
          <PillButton
            variant="outline"
            icon={edit.isMoving ? 'undo' : 'arrow-all'}
            label={edit.isMoving ? mapText.cancelMove : mapText.moveHere}
            onPress={edit.isMoving ? edit.cancelMove : edit.startMove}
            style={styles.button}
          />
          <PillButton
            label={commonText.save}
            isBusy={edit.isSaving}
            disabled={edit.isAddressPending}
            onPress={edit.saveChanges}
            style={styles.button}
          />
        </View>
      </ScrollView>
      {edit.relocationDialog}
      {edit.isDiscardPending && (
        <DiscardDialog
          message={mapText.formatDiscardMessage(draft.name)}
          onConfirm={edit.discardChanges}
          onCancel={edit.keepChanges}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxHeight: '60%', padding: 0, boxShadow: OVERLAY_SHADOW },
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginEnd: -8, marginBottom: 10 },
  names: { flex: 1, paddingTop: 8 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});
