import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMonth, formatShortMonthName } from '@/app/config/locale';
import { useRecordedYears, useToday } from '@/app/store/selectors';
import { ModalSheet } from '@/components/ModalSheet';
import { PillButton } from '@/components/PillButton';
import { BLOCK_GAP, MIN_TARGET_SIZE } from '@/constants/layout';
import { calendarText } from '@/constants/text/calendar';
import { getMonth, getYear, listMonthsOfYear, type Month } from '@/domain/time';

/** Above this font scale the months take three columns instead of four. */
const LARGE_FONT_SCALE = 1.4;

interface MonthSheetProps {
  selectedMonth: Month;
  onSelect(month: Month): void;
  onDismiss(): void;
}

/** Opens on this year and last year, so that every month of a tax return is one tap away. */
export function MonthSheet({ selectedMonth, onSelect, onDismiss }: MonthSheetProps) {
  const currentMonth = getMonth(useToday());
  const recordedYears = useRecordedYears();
  const [extraYearCount, setExtraYearCount] = useState(0);
  const listRef = useRef<FlatList<number>>(null);
  const flexBasis = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '30%' : '22%';

  const currentYear = getYear(currentMonth);
  const oldestYear =
    Math.min(currentYear - 1, getYear(selectedMonth), ...recordedYears) - extraYearCount;
  const years = Array.from(
    { length: currentYear - oldestYear + 1 },
    (_, yearIndex) => currentYear - yearIndex,
  );

  function revealAddedYear(_contentWidth: number, contentHeight: number): void {
    if (extraYearCount > 0) listRef.current?.scrollToOffset({ offset: contentHeight });
  }

  return (
    <ModalSheet title={calendarText.chooseMonth} onDismiss={onDismiss}>
      <FlatList
        ref={listRef}
        data={years}
        keyExtractor={String}
        initialNumToRender={3}
        onContentSizeChange={revealAddedYear}
        renderItem={({ item: year }) => (
          <View style={styles.year}>
            <Text role="heading" variant="titleMedium">
              {year}
            </Text>
            <View style={styles.months}>
              {listMonthsOfYear(year).map((month) => (
                <PillButton
                  key={month}
                  variant={month === selectedMonth ? 'primary' : 'outline'}
                  label={formatShortMonthName(month)}
                  aria-label={formatMonth(month)}
                  disabled={month > currentMonth}
                  onPress={() => onSelect(month)}
                  style={[styles.month, { flexBasis }]}
                />
              ))}
            </View>
          </View>
        )}
        ListFooterComponent={
          <PillButton
            variant="text"
            label={calendarText.formatShowYear(oldestYear - 1)}
            onPress={() => setExtraYearCount(extraYearCount + 1)}
          />
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  year: { gap: 6, paddingBottom: BLOCK_GAP },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  month: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8 },
});
