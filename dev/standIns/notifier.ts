import type { Notifier } from '@/types/device';

import { getDeviceState, setDeviceState } from './deviceState';
import { showPrompt, useSystemUi } from './systemUi';

export const notifier: Notifier = {
  async requestPermission() {
    const areNotificationsAllowed =
      getDeviceState().areNotificationsAllowed ??
      (await showPrompt('“Daymark” would like to send you notifications', {
        Allow: true,
        'Don’t Allow': false,
      }));
    setDeviceState({ areNotificationsAllowed });
    return areNotificationsAllowed;
  },
  async showNotification(notification) {
    if (getDeviceState().areNotificationsAllowed) useSystemUi.setState({ notification });
  },
  // Never called: the simulated OS does not revoke unused permissions.
  scheduleReminder: async () => {},
};
