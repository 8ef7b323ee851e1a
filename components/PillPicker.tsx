import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { fontFamilies } from '@/app/config/fonts';
import { useAppTheme } from '@/app/config/theme';
import { MIN_TARGET_SIZE, PILL_RADIUS } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { ModalSheet } from './ModalSheet';
import { Touchable } from './Touchable';

interface PillPickerProps<Value> {
  /** The accessibility label, and the title of the sheet on iOS. */
  label: string;
  icon?: IconName;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function PillPicker<Value extends string | number>({
  label,
  icon,
  options,
  selectedValue,
  onChange,
  style,
}: PillPickerProps<Value>) {
  const { colors } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The iOS picker is an inline wheel. Elsewhere it is a dropdown, laid transparently over the pill.
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find(({ value }) => value === selectedValue)?.label;
  const pillStyle = [styles.pill, { backgroundColor: colors.surfaceVariant }, style];

  const pillContent = (
    <>
      {icon && <Icon name={icon} color={colors.primary} />}
      <Text aria-hidden variant="titleMedium" numberOfLines={1} style={styles.value}>
        {selectedLabel}
      </Text>
      <Icon name="chevron-down" color={colors.onSurface} />
    </>
  );

  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={selectedValue}
      onValueChange={(_value, optionIndex) => {
        const option = options[optionIndex];
        if (option) onChange(option.value);
      }}
      style={!isWheel && styles.dropdown}
      itemStyle={{ color: colors.onSurface, fontFamily: fontFamilies.body }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} fontFamily={fontFamilies.body} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View style={pillStyle}>
        {pillContent}
        {picker}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedLabel}
        onPress={() => setIsSheetOpen(true)}
        style={pillStyle}
      >
        {pillContent}
      </Touchable>
      {isSheetOpen && (
        <ModalSheet title={label} onDismiss={() => setIsSheetOpen(false)}>
          {picker}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingStart: 16,
    paddingEnd: 10,
    borderRadius: PILL_RADIUS,
  },
  value: { flexGrow: 1, flexShrink: 1 },
  dropdown: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    opacity: 0,
    fontFamily: fontFamilies.body,
    fontSize: 16,
  },
});
