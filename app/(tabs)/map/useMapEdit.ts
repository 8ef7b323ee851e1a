import { useState } from 'react';

import { usePositionLookup } from '@/hooks/usePositionLookup';
import { showToast } from '@/app/store/toastStore';
import { mapText } from '@/constants/text/map';
import { containsPosition, type Coordinates, type Place } from '@/domain/place';
import { usePlaceUpdate } from '@/hooks/usePlaceUpdate';
import type { GeocodingResult } from '@/types/location';

/** Holds only the edited fields, so that a save keeps what sync has changed in the others. */
interface MapEdit {
  placeId: string | null;
  isMoving?: boolean;
  cancelledMoveCount?: number;
  radiusM?: number;
  position?: GeocodingResult;
}

export type MapEditController = ReturnType<typeof useMapEdit>;

/** The selected place and its unsaved changes. */
export function useMapEdit(places: readonly Place[]) {
  const [edit, setEdit] = useState<MapEdit>({ placeId: null });
  /** The edit that replaces `edit` if the user agrees to discard it. */
  const [nextEdit, setNextEdit] = useState<MapEdit | null>(null);

  const place = places.find(({ id }) => id === edit.placeId);
  const isResized = edit.radiusM !== undefined && edit.radiusM !== place?.radiusM;
  const changes = { ...edit.position, ...(isResized && { radiusM: edit.radiusM }) };
  const isDirty = place !== undefined && Object.keys(changes).length > 0;

  const { updatePlace, isSaving, relocationDialog } = usePlaceUpdate(() => {
    setEdit({ placeId: null });
    if (place) showToast(mapText.formatSaved(place.name));
  });

  function updateEdit(fields: Partial<MapEdit>): void {
    setEdit((current) => ({ ...current, ...fields }));
  }

  const lookup = usePositionLookup((position) => updateEdit({ position }));

  function replaceEdit(replacement: MapEdit): void {
    lookup.cancelLookup();
    setEdit(replacement);
    setNextEdit(null);
  }

  function selectPlace(placeId: string | null): void {
    if (isSaving || placeId === edit.placeId) return;
    if (isDirty) setNextEdit({ placeId });
    else replaceEdit({ placeId });
  }

  /** A move within the saved circle keeps the address. */
  function movePin(coordinates: Coordinates): void {
    if (!place || isSaving) return;
    if (containsPosition(place, coordinates)) {
      lookup.selectResult({ ...coordinates, address: place.address });
    } else {
      void lookup.selectCoordinates(coordinates);
    }
  }

  function cancelMove(): void {
    lookup.cancelLookup();
    const cancelledMoveCount = (edit.cancelledMoveCount ?? 0) + 1;
    updateEdit({ isMoving: false, position: undefined, cancelledMoveCount });
  }

  return {
    /** The selected place with the unsaved changes applied. */
    draft: place && { ...place, ...edit.position, radiusM: edit.radiusM ?? place.radiusM },
    isMoving: place !== undefined && edit.isMoving === true,
    /** Changes when the pin returns to its saved position, which may be off screen. */
    cancelledMoveCount: edit.cancelledMoveCount,
    isAddressPending: lookup.isPositionPending,
    isSaving,
    isDiscardPending: isDirty && nextEdit !== null,
    relocationDialog,
    selectPlace,
    movePin,
    setRadius: (radiusM: number) => updateEdit({ radiusM }),
    startMove: () => updateEdit({ isMoving: true }),
    cancelMove,
    saveChanges: () => place && updatePlace(place, changes),
    keepChanges: () => setNextEdit(null),
    discardChanges: () => nextEdit && replaceEdit(nextEdit),
  };
}
