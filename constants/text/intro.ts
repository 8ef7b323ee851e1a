export const introText = {
  tagline: 'Your days at work, counted and ready for your\u00A0tax\u00A0return.',
  automaticRecording: 'Add a place once. Arrivals record themselves.',
  manualCorrection: 'Fix a missed day with one tap.',
  privacy: 'Only your places are tracked, never your route.',
  getStarted: 'Get started',

  disclosureTitle: 'Allow location',
  disclosure:
    'Daymark uses your location to record when you arrive at and leave your places, ' +
    'even when the app is closed or not in use.',
  locationUses:
    'It counts your days and visits, and can notify you on arrival or if recording stops.',
  recordStorage: 'Records stay on your phone unless you sign in to sync.',
  permissionAdvice: 'When your phone asks, choose “Always” or “Allow all the time”.',
  continue: 'Continue',
  decline: 'Not now',
};
