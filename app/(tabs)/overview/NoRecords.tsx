import { EmptyState } from '@/components/EmptyState';
import { NoPlaces } from '@/components/NoPlaces';
import { PillButton } from '@/components/PillButton';
import { overviewText } from '@/constants/text/overview';

interface NoRecordsProps {
  hasPlaces: boolean;
  onAddPlace(): void;
  onOpenCalendar(): void;
}

export function NoRecords({ hasPlaces, onAddPlace, onOpenCalendar }: NoRecordsProps) {
  const heading = { icon: 'chart-box-outline', title: overviewText.emptyTitle } as const;
  if (!hasPlaces) {
    return (
      <NoPlaces {...heading} message={overviewText.emptyWithoutPlaces} onAddPlace={onAddPlace} />
    );
  }
  return (
    <EmptyState {...heading} message={overviewText.emptyWithPlaces}>
      <PillButton
        variant="outline"
        icon="calendar-edit"
        label={overviewText.markDays}
        onPress={onOpenCalendar}
      />
    </EmptyState>
  );
}
