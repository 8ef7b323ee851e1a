import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { BLOCK_GAP } from '@/constants/layout';

interface MenuRowProps {
  icon: IconName;
  label: string;
  /** A link leaves the app. */
  role?: 'button' | 'link';
  onPress(): void;
}

export function MenuRow({ icon, label, role = 'button', onPress }: MenuRowProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={role}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <Icon name={icon} size={24} color={colors.primary} />
      <Text variant="bodyLarge" style={styles.label}>
        {label}
      </Text>
      <Icon
        name={role === 'link' ? 'arrow-top-right' : 'chevron-right'}
        color={colors.onSurfaceVariant}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BLOCK_GAP,
    paddingVertical: 15,
    borderBottomWidth: 1,
  },
  label: { flex: 1 },
});
