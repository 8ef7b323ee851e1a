import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { type AppTheme, useAppTheme } from '@/app/config/theme';

import { type CalendarDay, hasRecord } from './calendarDays';
import { PauseRing } from './PauseRing';

const RING_SIZE = 42;
const CIRCLE_SIZE = 36;

function getNumberColor(day: CalendarDay, { colors }: AppTheme): string {
  if (hasRecord(day)) return colors.onPrimary;
  if (day.isFuture || day.monthStatus !== 'ready') return colors.onSurfaceDisabled;
  return day.isToday ? colors.primary : colors.onSurface;
}

export function DayCircle({ day }: { day: CalendarDay }) {
  const theme = useAppTheme();
  const { colors } = theme;
  const isFilled = hasRecord(day);
  const outlineColor = isFilled ? colors.onPrimaryContainer : colors.primary;

  return (
    <View style={styles.frame}>
      {day.isPaused && (
        <PauseRing size={RING_SIZE} dashCount={18} style={StyleSheet.absoluteFill} />
      )}
      <View
        style={[
          styles.circle,
          {
            backgroundColor: isFilled ? colors.primary : colors.background,
            borderColor: day.isToday ? outlineColor : 'transparent',
          },
        ]}
      >
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={1.4}
          style={{ color: getNumberColor(day, theme) }}
        >
          {Number(day.localDate.slice(-2))}
        </Text>
        {day.isManual && <View style={[styles.dot, { backgroundColor: colors.onPrimary }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', width: RING_SIZE, height: RING_SIZE },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 2,
  },
  dot: { position: 'absolute', bottom: 2, width: 5, height: 5, borderRadius: 2.5 },
});
