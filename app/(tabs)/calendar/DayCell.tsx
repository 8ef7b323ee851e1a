import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { formatDate, formatShortDate } from '@/app/config/locale';
import { useServices } from '@/app/store/appContext';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Touchable } from '@/components/Touchable';
import { calendarText } from '@/constants/text/calendar';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { type CalendarDay, formatDayStatus, hasRecord } from './calendarDays';
import { DayCircle } from './DayCircle';

/** Owns its actions, so a pending write blocks taps on this date only. */
export function DayCell({ day, disabled }: { day: CalendarDay; disabled?: boolean }) {
  const { place, localDate, automaticCount, isManual } = day;
  const { visits, logError } = useServices();
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // The dialog closes when the records are gone, whether this cell or a sync removed them.
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming && !hasRecord(day)) setIsConfirming(false);

  function playToggleFeedback(): void {
    scale.set(
      withSequence(
        withTiming(0.78, { duration: 60 }),
        withSpring(1, { duration: 300, dampingRatio: 0.45 }),
      ),
    );
    selectionAsync().catch((error) => logError('selectionAsync failed', error));
  }

  const [markDate, isMarking] = useAsyncAction(() => {
    playToggleFeedback();
    return visits.markDate(place.id, localDate);
  });
  const [unmarkDate, isUnmarking] = useAsyncAction(async () => {
    await visits.unmarkDate(place.id, localDate);
    playToggleFeedback();
  });

  return (
    <>
      <Touchable
        aria-label={`${formatDate(localDate)}, ${formatDayStatus(day)}`}
        disabled={disabled}
        onPress={() => (hasRecord(day) ? setIsConfirming(true) : markDate())}
        style={styles.cell}
      >
        <Animated.View style={springStyle}>
          <DayCircle day={isMarking ? { ...day, isManual: true } : day} />
        </Animated.View>
      </Touchable>
      {isConfirming && (
        <ConfirmDialog
          title={calendarText.formatUnmarkTitle(formatShortDate(localDate))}
          message={calendarText.formatRemoval(place.name, automaticCount, isManual)}
          confirmLabel={calendarText.unmark}
          isBusy={isUnmarking}
          onConfirm={unmarkDate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', minWidth: 0 },
});
