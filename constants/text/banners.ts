export const trackingBannerText = {
  unknown: { message: 'Allow location so Daymark can record your days.', action: 'Allow' },
  whenInUse: { message: 'Tracking is paused. Set location to “Always”.', action: 'Settings' },
  denied: {
    message: 'Location access is off. You can still mark days in the calendar.',
    action: 'Settings',
  },
  approximate: { message: 'Tracking is paused. Turn on precise location.', action: 'Settings' },
  servicesOff: { message: 'Tracking is paused. Turn on location services.', action: 'Settings' },
  backgroundRefreshOff: {
    message: 'Tracking is paused. Turn on Background App Refresh.',
    action: 'Settings',
  },
  registrationFailed: {
    message: 'Tracking is paused. Your phone would not watch your places.',
    action: 'Try again',
  },
};

export const storageText = {
  formatUnreadableMonths: (monthNames: string[]) =>
    `Records for ${monthNames.length > 2 ? `${monthNames.length} months` : monthNames.join(' and ')} cannot be read, so your totals may be too low.`,
  fix: 'Fix',
  unreadableTitle: 'Your records cannot be read',
  unreadableMessage:
    'Nothing has been erased, and new arrivals are kept for later. Try again, or restart your phone.',
  repair: 'Repair',
  repairTitle: 'Repair your records?',
  repairMessage:
    'Restart your phone first: that often helps. Repair sets the unreadable part aside and keeps the rest. ' +
    'Anything you have synced comes back; check the calendar for other missing days.',
};
