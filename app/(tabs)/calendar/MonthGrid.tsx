import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Text } from 'react-native-paper';

import { firstDayOfWeek } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { useDayRecords } from '@/app/store/dayRecords';
import { usePauses, useToday } from '@/app/store/selectors';
import { calendarText } from '@/constants/text/calendar';
import type { Place } from '@/domain/place';
import type { Month } from '@/domain/time';

import { type CalendarDay, listCalendarDays } from './calendarDays';
import { DayCell } from './DayCell';
import { WeekdayRow } from './WeekdayRow';

/** `Calendar` reads its theme once, at mount, so the theme holds nothing scheme-dependent. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** `Calendar` compares markings by value, and re-renders only the cells whose marking differs. */
interface DayMarking {
  disabled?: boolean;
  day?: CalendarDay;
}

function MarkedDay({ marking }: { marking?: DayMarking }) {
  return marking?.day && <DayCell day={marking.day} disabled={marking.disabled} />;
}

export function MonthGrid({ place, month }: { place: Place; month: Month }) {
  const { colors } = useAppTheme();
  const today = useToday();
  const pauses = usePauses();
  const { dayRecords, isLoading, isIncomplete } = useDayRecords([month]);
  const monthStatus = isIncomplete ? 'unreadable' : isLoading ? 'loading' : 'ready';

  const markedDates = useMemo(() => {
    const days = listCalendarDays({ place, month, monthStatus, dayRecords, pauses, today });
    return Object.fromEntries<DayMarking>(
      days.map((day) => [
        day.localDate,
        { day, disabled: day.isFuture || monthStatus !== 'ready' },
      ]),
    );
  }, [place, month, monthStatus, dayRecords, pauses, today]);

  return (
    <>
      <Calendar
        // `current` is read only at mount, and the state of a cell belongs to one place and date.
        key={place.id + month}
        current={`${month}-01`}
        firstDay={firstDayOfWeek}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayRow}
        dayComponent={MarkedDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
      <Text variant="bodySmall" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
        {isIncomplete ? calendarText.unreadableHint : calendarText.hint}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  hint: { paddingHorizontal: 10, paddingVertical: 6, textAlign: 'center' },
});
