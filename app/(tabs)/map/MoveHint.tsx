import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { Icon } from '@/components/Icon';
import { CARD_RADIUS } from '@/constants/layout';
import { mapText } from '@/constants/text/map';

export function MoveHint() {
  const { colors } = useAppTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(mapText.moveHint), []);
  return (
    <View style={[styles.hint, { backgroundColor: colors.inverseSurface }]}>
      <Icon name="gesture-tap" size={18} color={colors.inverseOnSurface} />
      <Text variant="labelMedium" style={[styles.message, { color: colors.inverseOnSurface }]}>
        {mapText.moveHint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    maxWidth: '94%',
    marginTop: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: CARD_RADIUS,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
