import { MAX_NAME_LENGTH, POSITION_TIMEOUT_MS, SECOND_MS } from '../limits';

export const placeEditorText = {
  addTitle: 'New place',
  editTitle: 'Edit place',
  deletedElsewhere:
    'This place was deleted on another device. Saving adds it again, without its records.',

  name: 'Name',
  namePlaceholder: 'Office, home, gym…',
  formatNameCounter: (characterCount: number) => `${characterCount}/${MAX_NAME_LENGTH}`,

  address: 'Address',
  addressPlaceholder: 'Street, number and town',
  search: 'Search',
  searching: 'Searching',
  clearAddress: 'Clear address',
  searchResults: 'Search results',
  unconfirmedAddress: 'The pin has not moved. Search for this address and choose a result.',
  keepPin: 'Keep the pin, use this text',
  useCurrentLocation: 'Use current location',
  settings: 'Settings',
  searchErrors: {
    noMatches: 'No matches',
    unavailable: 'Search unavailable, use current location',
  },
  positionErrors: {
    denied: 'Daymark may not use your location. Allow it in Settings, or pick on the map.',
    timeout: `Your location was not found within ${POSITION_TIMEOUT_MS / SECOND_MS} seconds. Try again, or pick on the map.`,
    unavailable: 'Your location is unavailable. Turn on location services, or pick on the map.',
  },

  pickOnMap: 'Pick on map',
  placePinHint: 'Zoom in to your place, then tap the map to drop the pin.',
  movePinHint: 'Tap the map or drag the pin to adjust it.',
  pin: 'Chosen position',
  zoomToPin: 'Zoom to pin',
  confirmPosition: 'Use this position',
  formatPreviewLabel: (address: string, radiusM: number) =>
    `Map of the ${radiusM} m circle around ${address}`,

  mode: 'What to count',
  modes: { days: 'Count days', visits: 'Count visits' },
  notifyOnArrival: 'Notify me on arrival',
  notificationsRefused:
    'Notifications are off for Daymark. Allow them in Settings, then turn this on again.',
  active: 'Active',
  inactiveHint: 'Nothing new is recorded. Past records are kept.',

  discardMessage: 'What you entered here has not been saved.',
};
