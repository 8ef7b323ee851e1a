import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Touchable } from '@/components/Touchable';
import { PILL_RADIUS } from '@/constants/layout';
import { placeEditorText } from '@/constants/text/placeEditor';
import { placeDraftSchema } from '@/domain/place';

import { useAppTheme } from '../config/theme';
import type { PlaceFieldProps } from './placeForm';

export function ModeField({ control }: PlaceFieldProps) {
  const { colors } = useAppTheme();
  const {
    field: { value: selectedMode, onChange },
  } = useController({ control, name: 'mode' });

  return (
    <View
      role="radiogroup"
      aria-label={placeEditorText.mode}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {placeDraftSchema.shape.mode.options.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            style={[styles.option, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant={isSelected ? 'titleSmall' : 'bodyLarge'}
              style={[styles.label, { color: isSelected ? colors.onPrimary : colors.onSurface }]}
            >
              {placeEditorText.modes[mode]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: 3, borderRadius: PILL_RADIUS },
  option: { flex: 1, justifyContent: 'center', paddingHorizontal: 8, borderRadius: PILL_RADIUS },
  label: { textAlign: 'center' },
});
