import { MINUTE_MS, SHORT_STAY_MS } from '../limits';

const SHORT_STAY_MINUTES = SHORT_STAY_MS / MINUTE_MS;

export const reviewDaysText = {
  title: 'Worth checking',
  introduction:
    'These days count for now. Keep the ones you were really there, and remove the rest.',
  formatShortStayReason: (stayCount: number) =>
    `${stayCount === 1 ? 'A stay' : `${stayCount} stays`} of under ${SHORT_STAY_MINUTES} minutes. You may only have passed by.`,
  estimatedArrivalReason:
    'Your phone found you here but did not see you arrive. You may not have left since your previous visit.',
  keep: 'Keep',
  remove: 'Remove',
  formatKeepLabel: (date: string) => `Keep ${date}`,
  formatRemoveLabel: (date: string) => `Remove ${date}`,
  outcomes: { kept: 'Kept', removed: 'Removed' },
  removeTitle: 'Remove this day?',
  formatRemoveMessage: (recordCount: number, placeName: string, date: string) =>
    `This deletes ${recordCount === 1 ? 'the automatic record' : `${recordCount} automatic records`} at ${placeName} on ${date}. The day will no longer count.`,
  emptyTitle: 'Nothing left to check',
  formatEmptyMessage: (placeName: string, total: string) => `${placeName} has ${total}.`,
  placeDeleted: 'This place has been deleted.',
  unreadableTitle: 'Some days cannot be checked',
  unreadableMessage: 'Part of this year cannot be read. Tap Fix at the top of the screen.',
  backToOverview: 'Back to Overview',
};
