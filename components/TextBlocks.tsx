import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { BLOCK_GAP } from '@/constants/layout';

/** A paragraph, or the items of a bulleted list. */
type Description = string | readonly string[];

export type TextBlock = string | { term: string; description: Description };

function DescriptionText({ description }: { description: Description }) {
  const { colors } = useAppTheme();
  if (typeof description === 'string') {
    return (
      <Text variant="bodyLarge" style={[styles.paragraph, { color: colors.onSurfaceVariant }]}>
        {description}
      </Text>
    );
  }
  return description.map((item) => (
    <View key={item} style={styles.listItem}>
      <Text aria-hidden variant="bodyLarge" style={{ color: colors.primary }}>
        •
      </Text>
      <DescriptionText description={item} />
    </View>
  ));
}

export function TextBlocks({ blocks }: { blocks: readonly TextBlock[] }) {
  return (
    <View style={styles.blocks}>
      {blocks.map((block, blockIndex) => (
        <View key={blockIndex} style={styles.block}>
          {typeof block !== 'string' && <Text variant="titleSmall">{block.term}</Text>}
          <DescriptionText description={typeof block === 'string' ? block : block.description} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: BLOCK_GAP },
  block: { gap: 2 },
  paragraph: { flexShrink: 1 },
  listItem: { flexDirection: 'row', gap: 8, marginTop: 2 },
});
