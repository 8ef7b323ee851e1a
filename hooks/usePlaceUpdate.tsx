import { type ReactNode, useState } from 'react';

import { useServices } from '@/app/store/appContext';
import { showToast } from '@/app/store/toastStore';
import { RelocationDialog } from '@/components/RelocationDialog';
import { relocationText } from '@/constants/text/relocation';
import { containsPosition, type Place, type PlaceDraft } from '@/domain/place';
import { PlaceLimitError, PlaceNotFoundError } from '@/services/records/placeService';
import { hasVisits } from '@/services/records/queries';

import { useAsyncAction } from './useAsyncAction';

interface PlaceEdit {
  place: Place;
  changes: Partial<PlaceDraft>;
}

interface PlaceUpdate {
  addPlace(draft: PlaceDraft): void;
  /** Asks first if `changes` put a `place` that has records outside its saved circle. */
  updatePlace(place: Place, changes: Partial<PlaceDraft>): void;
  isSaving: boolean;
  /** The caller renders this; it is null unless the question is open. */
  relocationDialog: ReactNode;
}

/** Saves a place, then calls `onSaved`. Ignores calls during a save, and shows every failure. */
export function usePlaceUpdate(onSaved: () => void): PlaceUpdate {
  const { places, store } = useServices();
  const [pendingEdit, setPendingEdit] = useState<PlaceEdit | null>(null);

  const [runSave, isSaving] = useAsyncAction(async (save: () => Promise<void>) => {
    setPendingEdit(null);
    try {
      await save();
    } catch (error) {
      if (error instanceof PlaceLimitError) showToast(relocationText.limitReached);
      else if (error instanceof PlaceNotFoundError) showToast(relocationText.placeDeleted);
      else throw error;
    }
  });

  const applyEdit = ({ place, changes }: PlaceEdit) =>
    places.updatePlace(place.id, changes).then(() => onSaved());

  const relocatePlace = ({ place, changes }: PlaceEdit) =>
    places.relocatePlace(place.id, { ...place, active: true, ...changes }).then(() => onSaved());

  return {
    addPlace: (draft) => runSave(() => places.addPlace(draft).then(() => onSaved())),
    updatePlace: (place, changes) =>
      runSave(async () => {
        const isOutsideCircle = !containsPosition(place, { ...place, ...changes });
        if (isOutsideCircle && (await hasVisits(store, place.id))) {
          setPendingEdit({ place, changes });
        } else {
          await applyEdit({ place, changes });
        }
      }),
    isSaving,
    relocationDialog: pendingEdit && (
      <RelocationDialog
        placeName={pendingEdit.place.name}
        onRelocate={() => runSave(() => relocatePlace(pendingEdit))}
        onCorrectAddress={() => runSave(() => applyEdit(pendingEdit))}
        onCancel={() => setPendingEdit(null)}
      />
    ),
  };
}
