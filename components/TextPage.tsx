import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { BLOCK_GAP, CARD_RADIUS, SCREEN_PADDING } from '@/constants/layout';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { type TextBlock, TextBlocks } from './TextBlocks';

interface TextPageProps {
  title: string;
  summary: string;
  sections: readonly { icon: IconName; title: string; blocks: readonly TextBlock[] }[];
  onBack(): void;
}

export function TextPage({ title, summary, sections, onBack }: TextPageProps) {
  const { colors } = useAppTheme();
  return (
    <Screen title={title} onBack={onBack}>
      {/* The page has no control, so a keyboard can scroll it only if it takes the focus itself. */}
      <ScrollContent tabIndex={0}>
        <View style={[styles.summary, { backgroundColor: colors.primaryContainer }]}>
          <Text variant="titleMedium" style={{ color: colors.onPrimaryContainer }}>
            {summary}
          </Text>
        </View>
        {sections.map((section) => (
          <Card key={section.title}>
            <View style={styles.sectionHeader}>
              <IconBadge icon={section.icon} size={40} />
              <Text role="heading" variant="titleMedium" style={styles.sectionTitle}>
                {section.title}
              </Text>
            </View>
            <TextBlocks blocks={section.blocks} />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SCREEN_PADDING, borderRadius: CARD_RADIUS },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: BLOCK_GAP, marginBottom: 10 },
  sectionTitle: { flex: 1 },
});
