import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { MIN_TARGET_SIZE } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  message: string;
  /** With a label, the action is a button at the end; without one, the whole notice is. */
  actionLabel?: string;
  onPress?(): void;
}

/** The amber row for anything that puts a count in doubt. */
export function Notice({ icon, message, actionLabel, onPress }: NoticeProps) {
  const { colors } = useAppTheme();
  const color = colors.onWarningContainer;
  const style = [styles.notice, { backgroundColor: colors.warningContainer }];
  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodyMedium" style={[styles.message, { color }]}>
        {message}
      </Text>
    </>
  );

  if (onPress && !actionLabel) {
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {content}
        <Icon name="chevron-right" size={20} color={color} />
      </Touchable>
    );
  }
  return (
    <View style={style}>
      {content}
      {onPress && (
        <Touchable onPress={() => onPress()} style={styles.action}>
          <Text variant="labelLarge" style={{ color }}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: 14,
  },
  message: { flex: 1, paddingVertical: 8 },
  action: { justifyContent: 'center', maxWidth: '40%' },
});
