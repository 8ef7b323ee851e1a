import { useServices } from '@/app/store/appContext';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { commonText } from '@/constants/text/common';
import { placesText } from '@/constants/text/places';
import type { Place } from '@/domain/place';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { PlaceNotFoundError } from '@/services/records/placeService';

interface DeletePlaceDialogProps {
  place: Place;
  onClose(isConfirmed: boolean): void;
}

/** Closes without awaiting the cascade over the records; a failure appears as a toast. */
export function DeletePlaceDialog({ place, onClose }: DeletePlaceDialogProps) {
  const { places } = useServices();
  const [deletePlace] = useAsyncAction(async () => {
    onClose(true);
    try {
      await places.deletePlace(place.id);
    } catch (error) {
      // PlaceNotFoundError means that another device deleted the place first.
      if (!(error instanceof PlaceNotFoundError)) throw error;
    }
  }, placesText.formatDeleteFailed(place.name));

  return (
    <ConfirmDialog
      title={placesText.formatDeleteTitle(place.name)}
      message={placesText.deleteMessage}
      confirmLabel={commonText.delete}
      onConfirm={deletePlace}
      onCancel={() => onClose(false)}
    />
  );
}
