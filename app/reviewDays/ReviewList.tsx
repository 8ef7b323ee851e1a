import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { useDayRecords } from '@/app/store/dayRecords';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { BLOCK_GAP, SCREEN_PADDING } from '@/constants/layout';
import { commonText } from '@/constants/text/common';
import { overviewText } from '@/constants/text/overview';
import { reviewDaysText } from '@/constants/text/reviewDays';
import { summarizeYear } from '@/domain/counts';
import type { Place } from '@/domain/place';
import { listMonthsOfYear } from '@/domain/time';

import { ReviewCard } from './ReviewCard';
import { useReviewItems } from './useReviewItems';

interface ReviewListProps {
  place: Place;
  year: number;
  /** Shown when no day is left to review. */
  emptyAction: ReactNode;
}

export function ReviewList({ place, year, emptyAction }: ReviewListProps) {
  const { colors } = useAppTheme();
  const { dayRecords, isLoading, isIncomplete } = useDayRecords(listMonthsOfYear(year));
  const { items, retainDay } = useReviewItems(place.id, dayRecords);
  if (isLoading) return <LoadingState />;

  const { count, reviewDayCount } = summarizeYear(place.id, year, dayRecords);
  const total = overviewText.formatTotal(count, place.mode, year);
  if (reviewDayCount === 0) {
    return isIncomplete ? (
      <EmptyState
        icon="database-alert-outline"
        title={reviewDaysText.unreadableTitle}
        message={reviewDaysText.unreadableMessage}
      >
        {emptyAction}
      </EmptyState>
    ) : (
      <EmptyState
        icon="check-circle-outline"
        title={reviewDaysText.emptyTitle}
        message={reviewDaysText.formatEmptyMessage(place.name, total)}
      >
        {emptyAction}
      </EmptyState>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ dayRecord }) => dayRecord.localDate}
      renderItem={({ item }) => <ReviewCard {...item} onBeforeSave={retainDay} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text variant="titleMedium">{commonText.formatPlaceName(place)}</Text>
          <Text variant="headlineSmall" style={{ color: colors.primary }}>
            {isIncomplete ? `${total}, ${overviewText.incomplete}` : total}
          </Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {reviewDaysText.introduction}
          </Text>
        </View>
      }
      initialNumToRender={5}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: BLOCK_GAP, padding: SCREEN_PADDING, paddingTop: 0 },
  header: { gap: 2 },
});
