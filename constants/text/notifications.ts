export const notificationText = {
  formatArrival: (placeName: string) => `Arrived at ${placeName}`,
  trackingPaused: {
    title: 'Tracking is paused',
    body: 'Daymark cannot record your days right now. Open it to see how to fix that.',
  },
  unusedApp: {
    title: 'Keep Daymark recording',
    body: 'Android turns off location for apps you have not opened for a while. Tap to open Daymark.',
  },
  channelNames: { arrivals: 'Arrivals', status: 'Recording problems' },
};
