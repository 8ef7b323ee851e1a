import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatShortMonthName } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { useToday } from '@/app/store/selectors';
import { Touchable } from '@/components/Touchable';
import { overviewText } from '@/constants/text/overview';
import { getMonth, type Month } from '@/domain/time';

import type { MonthCount } from './useMonthCounts';

const CELL_GAP = 6;
/** The font scale above which a third of the card no longer fits a month name and its count. */
const THREE_COLUMN_MAX_FONT_SCALE = 1.2;

interface MonthBreakdownProps {
  monthCounts: MonthCount[];
  onOpenMonth(month: Month): void;
}

/** Omits the months that have not begun. */
export function MonthBreakdown({ monthCounts, onOpenMonth }: MonthBreakdownProps) {
  const { colors } = useAppTheme();
  const currentMonth = getMonth(useToday());
  const width = useWindowDimensions().fontScale > THREE_COLUMN_MAX_FONT_SCALE ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {monthCounts
        .filter(({ month, isEmpty }) => month <= currentMonth || !isEmpty)
        .map(({ month, countText, isEmpty, accessibilityLabel }) => (
          <View key={month} style={[styles.cell, { width }]}>
            <Touchable
              aria-label={accessibilityLabel}
              accessibilityHint={overviewText.openCalendarHint}
              onPress={() => onOpenMonth(month)}
              style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
            >
              <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {formatShortMonthName(month)}
              </Text>
              <Text
                variant={isEmpty ? 'bodyLarge' : 'titleMedium'}
                style={isEmpty && { color: colors.onSurfaceVariant }}
              >
                {countText}
              </Text>
            </Touchable>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_GAP / 2 },
  cell: { padding: CELL_GAP / 2 },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    borderRadius: 12,
  },
});
