import { commonText } from '@/constants/text/common';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { PillButton } from './PillButton';

interface NoPlacesProps extends Omit<EmptyStateProps, 'children'> {
  onAddPlace(): void;
}

export function NoPlaces({ onAddPlace, ...emptyStateProps }: NoPlacesProps) {
  return (
    <EmptyState {...emptyStateProps}>
      <PillButton icon="plus" label={commonText.addFirstPlace} onPress={onAddPlace} />
    </EmptyState>
  );
}
