import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '@/components/Card';
import { MIN_TARGET_SIZE, SCREEN_PADDING } from '@/constants/layout';
import type { Place } from '@/domain/place';
import type { Month } from '@/domain/time';

import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

const CARD_PADDING = 6;
const CARD_BORDER_WIDTH = 1;
const MIN_OUTLINED_WIDTH =
  7 * MIN_TARGET_SIZE + 2 * (SCREEN_PADDING + CARD_BORDER_WIDTH + CARD_PADDING);
const SWIPE_SLOP = 16;
const MIN_SWIPE_DISTANCE = 56;

interface MonthCardProps {
  place: Place;
  month: Month;
  onMonthChange(month: Month): void;
}

/** Drops its outline and the screen's padding where seven 44 pt cells would not fit otherwise. */
export function MonthCard({ place, month, onMonthChange }: MonthCardProps) {
  const [isNarrow, setIsNarrow] = useState(false);

  function shiftMonth(monthCount: number): void {
    onMonthChange(dayjs(month).add(monthCount, 'month').format('YYYY-MM'));
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        shiftMonth(-Math.sign(translationX));
      }
    });

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < MIN_OUTLINED_WIDTH)}
    >
      <Card style={[styles.card, isNarrow && styles.edgeToEdge]}>
        <MonthHeader month={month} onShift={shiftMonth} onSelect={onMonthChange} />
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false}>
            <MonthGrid place={place} month={month} />
          </View>
        </GestureDetector>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -SCREEN_PADDING },
  card: { marginHorizontal: SCREEN_PADDING, padding: CARD_PADDING, borderWidth: CARD_BORDER_WIDTH },
  edgeToEdge: { marginHorizontal: 0, paddingVertical: 0, borderWidth: 0 },
});
