import { useState } from 'react';

import { getCircleBounds, type MapBounds } from '@/domain/mapBounds';
import type { Place } from '@/domain/place';

/** The camera shows this many radii around a place. */
const FRAME_RATIO = 1.6;
/** The camera zooms in again once the circle has shrunk to this fraction of its framed radius. */
const MIN_RADIUS_RATIO = 0.35;

interface Camera {
  key: string;
  bounds: MapBounds;
  framedRadiusM: number | undefined;
}

/**
 * Frames `selectedPlace`, or all of the non-empty `places`. The camera stays where the user put
 * it until the selection, the saved circles or `resetKey` change, or the radius leaves the frame.
 */
export function useCameraBounds(
  places: readonly Place[],
  selectedPlace: Place | undefined,
  resetKey: string,
): [bounds: MapBounds, resetCamera: () => void] {
  const key = JSON.stringify([
    resetKey,
    selectedPlace?.id ??
      places.map(({ latitude, longitude, radiusM }) => [latitude, longitude, radiusM]),
  ]);

  function createCamera(): Camera {
    const frames = (selectedPlace ? [selectedPlace] : places).map((place) => ({
      ...place,
      radiusM: place.radiusM * FRAME_RATIO,
    }));
    return { key, bounds: getCircleBounds(frames), framedRadiusM: selectedPlace?.radiusM };
  }

  const [camera, setCamera] = useState(createCamera);
  const radiusRatio =
    selectedPlace && camera.framedRadiusM ? selectedPlace.radiusM / camera.framedRadiusM : 1;
  if (camera.key !== key || radiusRatio > FRAME_RATIO || radiusRatio < MIN_RADIUS_RATIO) {
    setCamera(createCamera());
  }
  return [camera.bounds, () => setCamera(createCamera())];
}
