import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SCREEN_PADDING } from '@/constants/layout';
import type { MapColors } from '@/constants/map';
import { mapText } from '@/constants/text/map';
import type { MapViewProps } from '@/types/map';

export function MapUnavailable({
  colors,
  topInset,
  bottomInset,
}: MapViewProps & { colors: MapColors }) {
  const textStyle = [styles.text, { color: colors.label }];
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.land, paddingTop: topInset, paddingBottom: bottomInset },
      ]}
    >
      <Text variant="titleMedium" style={textStyle}>
        {mapText.unavailableTitle}
      </Text>
      <Text variant="bodyMedium" style={textStyle}>
        {mapText.unavailableMessage}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 2 * SCREEN_PADDING,
  },
  text: { textAlign: 'center' },
});
