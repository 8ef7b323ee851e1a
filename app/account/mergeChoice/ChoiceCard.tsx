import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CARD_RADIUS } from '@/constants/layout';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  detail: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function ChoiceCard({ icon, title, detail, isPrimary = false, onPress }: ChoiceCardProps) {
  const { colors } = useAppTheme();
  const color = isPrimary ? colors.gradientButtonLabel : colors.onGradient;
  const backgroundColor = isPrimary ? colors.onGradient : colors.gradientSurface;
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.card, { backgroundColor, borderColor: colors.gradientOutline }]}
    >
      <Icon name={icon} size={26} color={color} />
      <View style={styles.labels}>
        <Text variant="titleSmall" style={{ color }}>
          {title}
        </Text>
        <Text variant="bodyMedium" style={{ color }}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  labels: { flex: 1, gap: 2 },
});
