import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDuration, formatTime } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { visitText } from '@/constants/text/visits';
import { getDurationMs, listVisitFlags, type Visit } from '@/domain/visit';

function formatTimeRange({ source, arrivedAt, leftAt }: Visit): string {
  if (source === 'manual') return visitText.markedByHand;
  return leftAt ? `${formatTime(arrivedAt)} – ${formatTime(leftAt)}` : formatTime(arrivedAt);
}

/** "8 h 0 m", "ongoing" or "all day". */
export function formatVisitDuration(visit: Visit): string {
  const durationMs = getDurationMs(visit);
  if (durationMs !== null) return formatDuration(durationMs);
  return visit.source === 'manual' ? visitText.allDay : visitText.ongoing;
}

/** The arrival and departure times of `visit`, followed by a chip for each of its flags. */
export function VisitSummary({ visit }: { visit: Visit }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {formatTimeRange(visit)}
      </Text>
      {listVisitFlags(visit).map((flag) => (
        <View key={flag} style={[styles.chip, { backgroundColor: colors.warningContainer }]}>
          <Text variant="labelSmall" style={{ color: colors.onWarningContainer }}>
            {visitText.flags[flag]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4 },
  chip: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10 },
});
