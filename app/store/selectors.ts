import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getOpenPauseStart, getTrackingProblem, listPauses } from '@/domain/health';
import type { Pause } from '@/domain/pauses';
import { listLivePlaces, type Place } from '@/domain/place';
import { getLocalDate, getYear, type Month } from '@/domain/time';
import { getMonthStats, listStoredMonths, type StoreSnapshot } from '@/services/storage/snapshot';

import { useAppContext, useServices } from './appContext';

/** Re-renders when the selected value changes; arrays and objects are compared shallowly. */
export function useSnapshot<T>(selector: (snapshot: StoreSnapshot) => T): T {
  return useStore(useServices().store.snapshots, useShallow(selector));
}

export const useNow = () => useStore(useAppContext().clockStore, ({ now }) => now);
export const useToday = () => useStore(useAppContext().clockStore, ({ now }) => getLocalDate(now));
export const useSettings = () => useSnapshot(({ state }) => state.settings);
export const useTrackingProblem = () =>
  useSnapshot(({ state }) => getTrackingProblem(state.health));

/** Active and inactive places, oldest first. */
export const usePlaces = (): Place[] => useSnapshot(({ state }) => listLivePlaces(state.places));

/** Months with at least one record, newest first. Reads no partition. */
export function useRecordedMonths(): Month[] {
  return useSnapshot((snapshot) =>
    listStoredMonths(snapshot.state)
      .filter((month) => getMonthStats(snapshot, month).liveCount > 0)
      .reverse(),
  );
}

/** Years with at least one record, newest first. */
export function useRecordedYears(): number[] {
  const months = useRecordedMonths();
  return useMemo(() => [...new Set(months.map(getYear))], [months]);
}

/** Oldest first; an ongoing pause extends to today. */
export function usePauses(): Pause[] {
  const endedPauses = useSnapshot(({ state }) => state.health.endedPauses);
  const openPauseStart = useSnapshot(({ state }) => getOpenPauseStart(state.health));
  const today = useToday();
  return useMemo(
    () => listPauses(endedPauses, openPauseStart, today),
    [endedPauses, openPauseStart, today],
  );
}
