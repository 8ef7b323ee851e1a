import { useState } from 'react';

import { useScreenPlatform } from '@/app/store/appContext';
import { showToast } from '@/app/store/toastStore';
import { mapText } from '@/constants/text/map';
import { containsPosition, type Coordinates, type Place } from '@/domain/place';
import { usePlaceUpdate } from '@/hooks/usePlaceUpdate';
import type { GeocodingResult } from '@/types/location';

/** Holds only the edited fields, so that a save keeps what sync has changed in the others. */
interface MapEdit {
  placeId: string | null;
  isMoving?: boolean;
  radiusM?: number;
  position?: GeocodingResult;
}

export type MapEditController = ReturnType<typeof useMapEdit>;

/** The selected place and its unsaved changes. */
export function useMapEdit(places: readonly Place[]) {
  const { geocoder } = useScreenPlatform();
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

  function selectPlace(placeId: string | null): void {
    if (isSaving || placeId === edit.placeId) return;
    if (isDirty) setNextEdit({ placeId });
    else setEdit({ placeId });
  }

  async function movePin(coordinates: Coordinates): Promise<void> {
    if (!place || isSaving) return;
    const keepsAddress = containsPosition(place, coordinates);
    const position = { ...coordinates, address: keepsAddress ? place.address : '' };
    updateEdit({ position });
    if (keepsAddress) return;
    const address = await geocoder.findAddress(coordinates).catch(() => null);
    if (!address) return;
    setEdit((current) =>
      current.position === position ? { ...current, position: { ...position, address } } : current,
    );
  }

  return {
    /** The selected place with the unsaved changes applied. */
    draft: place && { ...place, ...edit.position, radiusM: edit.radiusM ?? place.radiusM },
    isMoving: place !== undefined && edit.isMoving === true,
    isSaving,
    isDiscardPending: isDirty && nextEdit !== null,
    relocationDialog,
    selectPlace,
    movePin: (coordinates: Coordinates) => void movePin(coordinates),
    setRadius: (radiusM: number) => updateEdit({ radiusM }),
    startMove: () => updateEdit({ isMoving: true }),
    undoMove: () => updateEdit({ isMoving: false, position: undefined }),
    saveChanges: () => place && updatePlace(place, changes),
    keepChanges: () => setNextEdit(null),
    discardChanges(): void {
      if (nextEdit) setEdit(nextEdit);
      setNextEdit(null);
    },
  };
}
