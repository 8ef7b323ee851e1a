import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { firstDayOfWeek, formatWeekdayInitial } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { addDays } from '@/domain/time';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEK_DATES = Array.from({ length: 7 }, (_, columnIndex) =>
  addDays(REFERENCE_SUNDAY, firstDayOfWeek + columnIndex),
);

/** Hidden from screen readers: the label of each cell names its weekday. */
export const WeekdayRow = memo(function WeekdayRow() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.row}>
      {WEEK_DATES.map((localDate) => (
        <Text
          key={localDate}
          variant="labelMedium"
          style={[styles.weekday, { color: colors.onSurfaceVariant }]}
        >
          {formatWeekdayInitial(localDate)}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 4 },
  weekday: { flex: 1, textAlign: 'center' },
});
