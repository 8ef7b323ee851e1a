import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { commonText } from '@/constants/text/common';
import { overviewText } from '@/constants/text/overview';

interface NoRecordsProps {
  hasPlaces: boolean;
  onAddPlace(): void;
  onOpenCalendar(): void;
}

export function NoRecords({ hasPlaces, onAddPlace, onOpenCalendar }: NoRecordsProps) {
  return (
    <EmptyState
      icon="chart-box-outline"
      title={overviewText.emptyTitle}
      message={hasPlaces ? overviewText.emptyWithPlaces : overviewText.emptyWithoutPlaces}
    >
      {hasPlaces ? (
        <PillButton
          variant="outline"
          icon="calendar-edit"
          label={overviewText.markDays}
          onPress={onOpenCalendar}
        />
      ) : (
        <PillButton icon="plus" label={commonText.addFirstPlace} onPress={onAddPlace} />
      )}
    </EmptyState>
  );
}
