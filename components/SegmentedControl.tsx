import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { PILL_RADIUS } from '@/constants/layout';

import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  /** In display order. */
  labelsByValue: Record<Value, string>;
  selectedValue: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  labelsByValue,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {(Object.keys(labelsByValue) as Value[]).map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant={isSelected ? 'titleSmall' : 'bodyLarge'}
              maxFontSizeMultiplier={1.5}
              style={[styles.label, { color: isSelected ? colors.onPrimary : colors.onSurface }]}
            >
              {labelsByValue[value]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: 3, borderRadius: PILL_RADIUS },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: PILL_RADIUS },
  label: { textAlign: 'center' },
});
