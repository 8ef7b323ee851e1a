import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shallow } from 'zustand/shallow';

import { formatDate } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { formatVisitDuration, VisitSummary } from '@/components/VisitSummary';
import { PILL_HEIGHT } from '@/constants/layout';
import { reviewDaysText } from '@/constants/text/reviewDays';
import type { DayRecord } from '@/domain/counts';
import { isShortStay, type Visit } from '@/domain/visit';

import { ReviewActions } from './ReviewActions';
import type { ReviewItem } from './useReviewItems';

interface ReviewCardProps extends ReviewItem {
  onBeforeSave(dayRecord: DayRecord): void;
}

function formatReasons(visits: readonly Visit[]): string {
  const reasons = [];
  const shortStayCount = visits.filter(isShortStay).length;
  if (visits.some((visit) => visit.arrivalEstimated)) {
    reasons.push(reviewDaysText.estimatedArrivalReason);
  }
  if (shortStayCount > 0) reasons.push(reviewDaysText.formatShortStayReason(shortStayCount));
  return reasons.join('\n');
}

/** A change to one day recreates each `dayRecord` of its month, but not their visits. */
function arePropsEqual(previous: ReviewCardProps, next: ReviewCardProps): boolean {
  return (
    previous.status === next.status &&
    previous.onBeforeSave === next.onBeforeSave &&
    previous.dayRecord.place === next.dayRecord.place &&
    shallow(previous.dayRecord.visits, next.dayRecord.visits)
  );
}

export const ReviewCard = memo(function ReviewCard({
  dayRecord,
  status,
  onBeforeSave,
}: ReviewCardProps) {
  const { colors } = useAppTheme();
  const date = formatDate(dayRecord.localDate);
  const outcomeColor = status === 'kept' ? colors.success : colors.onSurfaceVariant;

  return (
    <Card role="group" aria-label={date} style={styles.card}>
      <Text role="heading" variant="titleMedium" style={status === 'removed' && styles.removed}>
        {date}
      </Text>
      {dayRecord.visits.map((visit) => (
        <View key={visit.id} style={styles.visit}>
          <View style={styles.times}>
            <VisitSummary visit={visit} />
          </View>
          <Text variant="bodyMedium">{formatVisitDuration(visit)}</Text>
        </View>
      ))}
      <Text variant="bodyMedium" style={styles.reasons}>
        {formatReasons(dayRecord.visits)}
      </Text>
      {status === 'pending' ? (
        <ReviewActions dayRecord={dayRecord} onBeforeSave={onBeforeSave} />
      ) : (
        <View aria-live="polite" style={styles.outcome}>
          <Icon name={status === 'kept' ? 'check-circle' : 'close-circle'} color={outcomeColor} />
          <Text variant="titleSmall" style={{ color: outcomeColor }}>
            {reviewDaysText.outcomes[status]}
          </Text>
        </View>
      )}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: 6 },
  removed: { textDecorationLine: 'line-through' },
  visit: { flexDirection: 'row', gap: 8 },
  times: { flex: 1 },
  reasons: { marginBottom: 6 },
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: PILL_HEIGHT,
  },
});
