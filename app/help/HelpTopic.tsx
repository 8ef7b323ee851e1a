import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { type TextBlock, TextBlocks } from '@/components/TextBlocks';
import { Touchable } from '@/components/Touchable';
import { BLOCK_GAP } from '@/constants/layout';

interface HelpTopicProps {
  icon: IconName;
  title: string;
  blocks: readonly TextBlock[];
  /** A button below the answer. */
  action?: ReactNode;
}

export function HelpTopic({ icon, title, blocks, action }: HelpTopicProps) {
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Icon name={icon} color={colors.primary} />
        <Text variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.onSurfaceVariant} />
      </Touchable>
      {isExpanded && (
        <View style={styles.answer}>
          <TextBlocks blocks={blocks} />
          {action}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BLOCK_GAP,
    minHeight: 60,
    padding: 14,
  },
  title: { flex: 1 },
  answer: { gap: 16, paddingHorizontal: 14, paddingBottom: 14 },
});
