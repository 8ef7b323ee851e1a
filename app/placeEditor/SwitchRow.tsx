import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';

import { BLOCK_GAP, MIN_TARGET_SIZE } from '@/constants/layout';

import { useAppTheme } from '../config/theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the touch target; assistive technology sees only the switch. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.description}>
        <Text variant="bodyLarge">{label}</Text>
        {hint !== undefined && (
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {hint}
          </Text>
        )}
      </View>
      <Switch
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={isOn}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: BLOCK_GAP, minHeight: MIN_TARGET_SIZE },
  description: { flex: 1, pointerEvents: 'none' },
  // The iOS switch defaults to `flex-start`.
  switch: { alignSelf: 'center' },
});
