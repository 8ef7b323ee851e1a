/** The explanations that iOS shows in its permission prompts and in Settings. */
export const usageDescriptionText = {
  locationWhenInUse:
    'Daymark uses your location to add the place where you are and to notice when you are at a place you have saved.',
  locationAlways:
    'Daymark records when you arrive at and leave your saved places, even when the app is closed, so it can count your days. It never records your route.',
  motion: 'Daymark counts your days from location alone and does not use motion data.',
};
