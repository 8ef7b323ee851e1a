import { MAX_PLACE_COUNT } from '../limits';

export const placesText = {
  formatCounter: (placeCount: number) => `${placeCount}/${MAX_PLACE_COUNT}`,
  formatCounterLabel: (placeCount: number) => `${placeCount} of ${MAX_PLACE_COUNT} places`,
  addPlace: 'Add place',
  limitReached: `Limit of ${MAX_PLACE_COUNT} places reached`,
  emptyTitle: 'No places yet',
  emptyMessage: 'Add your workplace, and Daymark counts the days you spend there.',

  formatState: (isActive: boolean, mode: string) =>
    `${isActive ? 'Active' : 'Inactive'} · counts ${mode}`,
  thisYear: 'this year',
  pendingCount: '–',
  notMonitored: `Not recording: only ${MAX_PLACE_COUNT} places can be active. Deactivate or delete one.`,

  deletePlace: 'Delete place',
  formatDeleteTitle: (placeName: string) => `Delete “${placeName}”?`,
  deleteMessage:
    'All its records will be removed too, for every year. This cannot be undone. ' +
    'To keep them, make the place inactive instead.',
  formatDeleteFailed: (placeName: string) =>
    `“${placeName}” could not be deleted. Please try again.`,
};
