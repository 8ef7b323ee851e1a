import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMonth } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { Icon } from '@/components/Icon';
import { IconAction } from '@/components/IconAction';
import { Touchable } from '@/components/Touchable';
import { calendarText } from '@/constants/text/calendar';
import type { Month } from '@/domain/time';

import { MonthSheet } from './MonthSheet';

interface MonthHeaderProps {
  month: Month;
  onShift(monthCount: number): void;
  onSelect(month: Month): void;
}

export function MonthHeader({ month, onShift, onSelect }: MonthHeaderProps) {
  const { colors } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthName = formatMonth(month);

  function handleSelect(selectedMonth: Month): void {
    setIsSheetOpen(false);
    onSelect(selectedMonth);
  }

  return (
    <View style={styles.header}>
      <IconAction
        icon="chevron-left"
        label={calendarText.previousMonth}
        onPress={() => onShift(-1)}
      />
      <Touchable
        aria-label={calendarText.formatMonthAction(monthName)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.titleButton}
      >
        <Text aria-live="polite" variant="titleMedium" style={styles.title}>
          {monthName}
        </Text>
        <Icon name="menu-down" color={colors.onSurface} />
      </Touchable>
      <IconAction icon="chevron-right" label={calendarText.nextMonth} onPress={() => onShift(1)} />
      {isSheetOpen && (
        <MonthSheet
          selectedMonth={month}
          onSelect={handleSelect}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titleButton: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', paddingStart: 12 },
  title: { flexShrink: 1, textAlign: 'center' },
});
