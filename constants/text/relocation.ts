import { MAX_PLACE_COUNT } from '../limits';

const CORRECTION_MESSAGE = 'If you correct the address, past records get the new address too.';

export const relocationText = {
  title: 'Did you move?',
  formatMessage: (placeName: string) =>
    `If you moved, “${placeName}” becomes inactive and keeps its records and old address. ` +
    `A new place counts from now on.\n\n${CORRECTION_MESSAGE}`,
  limitMessage:
    `“I moved” adds a new place, and you have reached the limit of ${MAX_PLACE_COUNT}. ` +
    `Delete a place you no longer need first.\n\n${CORRECTION_MESSAGE}`,
  relocate: 'I moved',
  correctAddress: 'Correct the address',
  limitReached: `Limit of ${MAX_PLACE_COUNT} places reached. Delete a place, then try again.`,
  placeDeleted: 'This place was deleted on another device.',
};
