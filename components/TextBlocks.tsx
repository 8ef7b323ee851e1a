import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { BLOCK_GAP } from '@/constants/layout';

/** A paragraph, or a term with its description. */
export type TextBlock = string | { term: string; description: string };

export function TextBlocks({ blocks }: { blocks: readonly TextBlock[] }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.blocks}>
      {blocks.map((block, blockIndex) => (
        <View key={blockIndex} style={styles.block}>
          {typeof block !== 'string' && <Text variant="titleSmall">{block.term}</Text>}
          <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
            {typeof block === 'string' ? block : block.description}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: BLOCK_GAP }, block: { gap: 2 } });
