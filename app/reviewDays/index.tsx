import type { RootScreenProps } from '@/app/navigation/routes';
import { usePlaces } from '@/app/store/selectors';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { reviewDaysText } from '@/constants/text/reviewDays';

import { ReviewList } from './ReviewList';

export function ReviewDaysScreen({ navigation, route }: RootScreenProps<'ReviewDays'>) {
  const { placeId, year } = route.params;
  // Undefined if sync deletes the place while this screen is open.
  const place = usePlaces().find(({ id }) => id === placeId);
  const backButton = (
    <PillButton label={reviewDaysText.backToOverview} onPress={navigation.goBack} />
  );

  return (
    <Screen title={reviewDaysText.title} onBack={navigation.goBack}>
      {place ? (
        <ReviewList place={place} year={year} emptyAction={backButton} />
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          title={reviewDaysText.emptyTitle}
          message={reviewDaysText.placeDeleted}
        >
          {backButton}
        </EmptyState>
      )}
    </Screen>
  );
}
