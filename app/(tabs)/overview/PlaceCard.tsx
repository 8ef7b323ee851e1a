import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shallow } from 'zustand/shallow';

import { useAppTheme } from '@/app/config/theme';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { commonText } from '@/constants/text/common';
import { overviewText } from '@/constants/text/overview';
import type { YearSummary } from '@/domain/counts';
import type { Place } from '@/domain/place';
import type { Month } from '@/domain/time';

import { MonthBreakdown } from './MonthBreakdown';
import { MonthChart } from './MonthChart';
import { useMonthCounts } from './useMonthCounts';
import { YearTotal } from './YearTotal';

export interface PlaceCardProps {
  place: Place;
  summary: YearSummary;
  isIncomplete: boolean;
  isExpanded: boolean;
  onToggleExpanded(placeId: string): void;
  onOpenMonth(month: Month, placeId: string): void;
  onOpenReview(placeId: string, year: number): void;
}

const flattenProps = ({ summary, ...otherProps }: PlaceCardProps) => ({
  ...otherProps,
  ...summary,
  byMonth: summary.byMonth.join(),
});

/** Any change to the year's records recreates every `summary`, so it is compared by value. */
const arePropsEqual = (previous: PlaceCardProps, next: PlaceCardProps) =>
  shallow(flattenProps(previous), flattenProps(next));

/** A place with a count of 0 has no chart and no breakdown. */
export const PlaceCard = memo(function PlaceCard({
  place,
  summary,
  isIncomplete,
  isExpanded,
  onToggleExpanded,
  onOpenMonth,
  onOpenReview,
}: PlaceCardProps) {
  const { colors } = useAppTheme();
  const monthCounts = useMonthCounts(summary, place.mode);
  const placeName = commonText.formatPlaceName(place);

  return (
    <Card role="group" aria-label={placeName} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <Text role="heading" variant="titleMedium">
            {placeName}
          </Text>
          {place.address !== '' && (
            <Text variant="bodySmall" numberOfLines={2} style={{ color: colors.onSurfaceVariant }}>
              {place.address}
            </Text>
          )}
        </View>
        <YearTotal place={place} summary={summary} isIncomplete={isIncomplete} />
      </View>
      {summary.count > 0 && (
        <>
          <MonthChart monthCounts={monthCounts} />
          {summary.reviewDayCount > 0 && (
            <Notice
              icon="alert-circle-outline"
              message={overviewText.formatReviewNotice(summary.reviewDayCount, place.mode)}
              onPress={() => onOpenReview(place.id, summary.year)}
            />
          )}
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => onToggleExpanded(place.id)}
            style={styles.toggle}
          >
            <Text variant="labelLarge" style={{ color: colors.primary }}>
              {overviewText.byMonth}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.primary} />
          </Touchable>
          {isExpanded && (
            <MonthBreakdown
              monthCounts={monthCounts}
              onOpenMonth={(month) => onOpenMonth(month, place.id)}
            />
          )}
        </>
      )}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 12 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  identity: { flexGrow: 1, flexBasis: '50%', gap: 2 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -8,
  },
});
