import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatShortDate } from '@/app/config/locale';
import { Notice } from '@/components/Notice';
import { recordLogText } from '@/constants/text/recordLog';
import type { Pause } from '@/domain/pauses';
import { getMonth, type Month } from '@/domain/time';

import { DateHeader } from './DateHeader';

interface PauseRowProps {
  pause: Pause;
  /** Receives the month in which the pause began. */
  onFillIn(month: Month): void;
}

function formatDateRange({ firstDate, lastDate }: Pause): string {
  if (firstDate === lastDate) return formatDate(firstDate);
  return `${formatShortDate(firstDate)} – ${formatShortDate(lastDate)}`;
}

export const PauseRow = memo(function PauseRow({ pause, onFillIn }: PauseRowProps) {
  return (
    <View style={styles.row}>
      <DateHeader title={formatDateRange(pause)} />
      <Notice
        icon="pause-circle-outline"
        message={pause.isSuspected ? recordLogText.suspectedPause : recordLogText.paused}
        actionLabel={recordLogText.fillInDays}
        onPress={() => onFillIn(getMonth(pause.firstDate))}
      />
    </View>
  );
});

const styles = StyleSheet.create({ row: { gap: 8 } });
