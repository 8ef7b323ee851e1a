import { StyleSheet, View } from 'react-native';
import { Surface, Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { BLOCK_GAP, SCREEN_PADDING } from '@/constants/layout';
import { placesText } from '@/constants/text/places';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list scroll clear of the floating button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SCREEN_PADDING;

interface AddPlaceButtonProps {
  isAtLimit: boolean;
  onPress(): void;
}

/** Floats over the list. At the limit it is disabled, and sits below the list beside the reason. */
export function AddPlaceButton({ isAtLimit, onPress }: AddPlaceButtonProps) {
  const { colors } = useAppTheme();
  const button = (
    <Touchable
      aria-label={placesText.addPlace}
      disabled={isAtLimit}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: isAtLimit ? colors.surfaceDisabled : colors.primary },
      ]}
    >
      <Icon name="plus" size={28} color={isAtLimit ? colors.onSurfaceDisabled : colors.onPrimary} />
    </Touchable>
  );

  if (!isAtLimit) {
    return (
      <Surface elevation={2} style={styles.floating}>
        {button}
      </Surface>
    );
  }
  return (
    <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
      <Text variant="labelLarge" style={[styles.note, { color: colors.onSurfaceVariant }]}>
        {placesText.limitReached}
      </Text>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
  },
  floating: {
    position: 'absolute',
    end: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    borderRadius: BUTTON_SIZE / 2,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BLOCK_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
  note: { flex: 1 },
});
