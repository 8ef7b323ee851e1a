import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { BLOCK_GAP, SCREEN_PADDING } from '@/constants/layout';

/** The padded, scrolling body of a `Screen`. */
export function ScrollContent(scrollViewProps: ScrollViewProps) {
  return <ScrollView {...scrollViewProps} contentContainerStyle={styles.content} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: BLOCK_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING,
  },
});
