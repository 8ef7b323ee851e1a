import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../limits';

export const validationText = {
  nameRequired: 'Give this place a name',
  nameTooLong: `Use at most ${MAX_NAME_LENGTH} characters`,
  addressTooLong: `Use an address of at most ${MAX_ADDRESS_LENGTH} characters`,
  positionRequired: 'Search for an address, use your location or pick on the map',
};
