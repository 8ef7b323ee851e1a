import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { BLOCK_GAP, SCREEN_PADDING } from '@/constants/layout';
import { commonText } from '@/constants/text/common';
import { placesText } from '@/constants/text/places';
import type { Place } from '@/domain/place';

import type { PlaceRowData } from './usePlaceRows';

const DELETE_ACTION = { name: 'delete', label: placesText.deletePlace };

interface PlaceRowProps extends PlaceRowData {
  onEdit(place: Place): void;
  onDelete(place: Place): void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  yearCount,
  isUnmonitored,
  onEdit,
  onDelete,
}: PlaceRowProps) {
  const { colors } = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row moves with the pointer, so the release that ends a swipe could also count as a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const mutedStyle = { color: colors.onSurfaceVariant };
  const stateText = placesText.formatState(place.active, place.mode);
  const labelParts = [
    place.name,
    stateText,
    yearCount !== null && `${commonText.formatCount(yearCount, place.mode)} ${placesText.thisYear}`,
    isUnmonitored && placesText.notMonitored,
  ];

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete(place);
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.deleteAction, { backgroundColor: colors.error }]}>
          <Icon name="trash-can-outline" color={colors.onError} />
          <Text variant="labelMedium" style={{ color: colors.onError }}>
            {commonText.delete}
          </Text>
        </View>
      )}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === DELETE_ACTION.name) onDelete(place);
        }}
        disabled={isSwiping}
        onPress={() => onEdit(place)}
        style={styles.row}
      >
        <IconBadge
          icon={place.active ? 'map-marker' : 'map-marker-off'}
          isMuted={!place.active || isUnmonitored}
        />
        <View style={styles.description}>
          <Text variant="titleMedium">{place.name}</Text>
          <Text variant="bodySmall" style={mutedStyle}>
            {stateText}
          </Text>
          {isUnmonitored && (
            <Text
              variant="bodySmall"
              style={[
                styles.warning,
                { color: colors.onWarningContainer, backgroundColor: colors.warningContainer },
              ]}
            >
              {placesText.notMonitored}
            </Text>
          )}
        </View>
        <View style={styles.count}>
          <Text variant="titleMedium">{yearCount ?? placesText.pendingCount}</Text>
          <Text variant="bodySmall" maxFontSizeMultiplier={1.5} style={mutedStyle}>
            {placesText.thisYear}
          </Text>
        </View>
      </Touchable>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BLOCK_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 13,
  },
  description: { flex: 1 },
  warning: { marginTop: 6, paddingHorizontal: 8, paddingVertical: 4, borderRadius: 8 },
  count: { alignItems: 'flex-end' },
  deleteAction: { alignItems: 'center', justifyContent: 'center', gap: 2, width: 112 },
});
