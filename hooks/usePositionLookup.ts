import pTimeout from 'p-timeout';
import { useRef, useState } from 'react';

import { SECOND_MS } from '@/constants/limits';
import { type Coordinates, normalizeText } from '@/domain/place';
import type { PositionResult } from '@/services/tracking/locationAccessService';
import type { GeocodingResult } from '@/types/location';

import { useScreenPlatform, useServices } from '@/app/store/appContext';
import { formatCoordinates, parseCoordinates } from '@/domain/coordinateText';

const SEARCH_TIMEOUT_MS = 15 * SECOND_MS;
const REVERSE_GEOCODING_TIMEOUT_MS = 5 * SECOND_MS;

type LookupState =
  | { status: 'idle' | 'searching' | 'locating' | 'reverseGeocoding' }
  | { status: 'matched'; results: GeocodingResult[] }
  | { status: 'searchFailed'; reason: 'noMatches' | 'unavailable' }
  | { status: 'positionFailed'; reason: Exclude<PositionResult['status'], 'found'> };

export type PositionLookup = ReturnType<typeof usePositionLookup>;

/** The ways to choose a position. Each call discards the response to every earlier call. */
export function usePositionLookup(onPositionChange: (position: GeocodingResult) => void) {
  const { locationAccess } = useServices();
  const { geocoder } = useScreenPlatform();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const latestRequestIdRef = useRef(0);

  /** Returns a function that reports whether the request is still the latest. */
  function startRequest(pendingState: LookupState): () => boolean {
    const requestId = ++latestRequestIdRef.current;
    setState(pendingState);
    return () => requestId === latestRequestIdRef.current;
  }

  function cancelLookup(): void {
    startRequest({ status: 'idle' });
  }

  function selectResult(result: GeocodingResult): void {
    cancelLookup();
    onPositionChange(result);
  }

  /** Applies `coordinates` at once, and their address when the geocoder knows one. */
  async function selectCoordinates(coordinates: Coordinates): Promise<void> {
    const isLatest = startRequest({ status: 'reverseGeocoding' });
    onPositionChange({ ...coordinates, address: formatCoordinates(coordinates) });
    const address = await pTimeout(geocoder.findAddress(coordinates), {
      milliseconds: REVERSE_GEOCODING_TIMEOUT_MS,
    }).catch(() => null);
    if (!isLatest()) return;
    setState({ status: 'idle' });
    if (address) onPositionChange({ ...coordinates, address });
  }

  async function searchAddress(text: string): Promise<void> {
    const query = normalizeText(text);
    if (query === '') return;
    const coordinates = parseCoordinates(query);
    if (coordinates) return selectCoordinates(coordinates);

    const isLatest = startRequest({ status: 'searching' });
    const results = await pTimeout(geocoder.search(query), {
      milliseconds: SEARCH_TIMEOUT_MS,
    }).catch(() => null);
    if (!isLatest()) return;
    if (results?.length) setState({ status: 'matched', results });
    else setState({ status: 'searchFailed', reason: results ? 'noMatches' : 'unavailable' });
  }

  async function locateDevice(): Promise<void> {
    const isLatest = startRequest({ status: 'locating' });
    const result = await locationAccess
      .getCurrentPosition()
      .catch((): PositionResult => ({ status: 'unavailable' }));
    if (!isLatest()) return;
    if (result.status === 'found') await selectCoordinates(result.coordinates);
    else setState({ status: 'positionFailed', reason: result.status });
  }

  return {
    state,
    /** True while the form's position or address is about to be replaced. */
    isPositionPending: state.status === 'locating' || state.status === 'reverseGeocoding',
    cancelLookup,
    selectResult,
    selectCoordinates,
    searchAddress,
    locateDevice,
  };
}
