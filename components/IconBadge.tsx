import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/app/config/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  isMuted?: boolean;
}

export function IconBadge({ icon, size = 44, isMuted = false }: IconBadgeProps) {
  const { colors } = useAppTheme();
  const backgroundColor = isMuted ? colors.surfaceVariant : colors.primaryContainer;
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Icon
        name={icon}
        size={size / 2}
        color={isMuted ? colors.onSurfaceVariant : colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
