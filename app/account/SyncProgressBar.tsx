import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';

import { syncText } from '@/constants/text/account';
import type { SyncProgress } from '@/services/sync/status';

const BAR_HEIGHT = 6;

export function SyncProgressBar({ direction, completedCount, totalCount }: SyncProgress) {
  const label = syncText.formatProgress(syncText.directions[direction], completedCount, totalCount);
  return (
    <View style={styles.block}>
      <Text variant="bodyMedium">{label}</Text>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} progress={completedCount / totalCount} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
