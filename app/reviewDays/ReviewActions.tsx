import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/app/config/locale';
import { useServices } from '@/app/store/appContext';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PillButton } from '@/components/PillButton';
import { reviewDaysText } from '@/constants/text/reviewDays';
import type { DayRecord } from '@/domain/counts';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface ReviewActionsProps {
  dayRecord: DayRecord;
  onBeforeSave(dayRecord: DayRecord): void;
}

export function ReviewActions({ dayRecord, onBeforeSave }: ReviewActionsProps) {
  const { place, localDate, visits } = dayRecord;
  const { confirmDate, unmarkDate } = useServices().visits;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [saveDecision, isSaving] = useAsyncAction((reviseDate: typeof confirmDate) => {
    onBeforeSave(dayRecord);
    return reviseDate(place.id, localDate);
  });

  const date = formatDate(localDate);
  return (
    <View style={styles.actions}>
      <PillButton
        variant="outline"
        label={reviewDaysText.remove}
        aria-label={reviewDaysText.formatRemoveLabel(date)}
        onPress={() => setIsConfirmingRemoval(true)}
        style={styles.button}
      />
      <PillButton
        label={reviewDaysText.keep}
        aria-label={reviewDaysText.formatKeepLabel(date)}
        onPress={() => saveDecision(confirmDate)}
        style={styles.button}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={reviewDaysText.removeTitle}
          message={reviewDaysText.formatRemoveMessage(visits.length, place.name, date)}
          confirmLabel={reviewDaysText.remove}
          isBusy={isSaving}
          onConfirm={() => saveDecision(unmarkDate)}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
});
