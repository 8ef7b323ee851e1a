import { setImmediate as flushTasks } from 'node:timers/promises';

import { DAY_MS } from '@/constants/limits';

import { createPermissionResponse, isAndroid } from './support/device';
import { startProcess } from './support/nativeModules';

const ARRIVAL = { channel: 'arrivals', title: 'Arrived at Office' };
const REMINDER = { channel: 'status', title: 'Keep Daymark recording', body: 'Tap to open.' };

let native, notifier, enableForegroundNotifications;

beforeEach(() => {
  native = startProcess();
  ({ notifier, enableForegroundNotifications } = jest.requireActual('@/platform/notifier'));
});

function listRequests() {
  return native.ExpoNotificationScheduler.scheduleNotificationAsync.mock.calls.map(
    ([identifier, content, trigger]) => ({ identifier, content, trigger }),
  );
}

function expectChannelsCreatedBefore(nativeMethod) {
  const { calls, invocationCallOrder } =
    native.ExpoNotificationChannelManager.setNotificationChannelAsync.mock;
  expect(Object.fromEntries(calls.map(([channelId, { name }]) => [channelId, name]))).toEqual(
    isAndroid ? { arrivals: 'Arrivals', status: 'Recording problems' } : {},
  );
  expect(nativeMethod.mock.invocationCallOrder[0]).toBeGreaterThan(
    Math.max(...invocationCallOrder),
  );
}

test.each([
  ['granted', true],
  ['denied', false],
])('a permission request that is %s resolves to %s', async (status, expectedResult) => {
  const { requestPermissionsAsync } = native.ExpoNotificationPermissionsModule;
  requestPermissionsAsync.mockResolvedValue(createPermissionResponse(status));
  expect(await notifier.requestPermission()).toBe(expectedResult);
  expectChannelsCreatedBefore(requestPermissionsAsync);
});

test('showNotification posts immediately on its channel, without prompting', async () => {
  await notifier.showNotification(ARRIVAL);
  expect(listRequests()).toMatchObject([
    {
      content: { title: 'Arrived at Office' },
      trigger: isAndroid ? { type: 'channel', channelId: 'arrivals' } : null,
    },
  ]);
  expectChannelsCreatedBefore(native.ExpoNotificationScheduler.scheduleNotificationAsync);
  expect(native.ExpoNotificationPermissionsModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('one notification does not replace another', async () => {
  await notifier.showNotification(ARRIVAL);
  await notifier.showNotification(ARRIVAL);
  const [first, second] = listRequests();
  expect(second.identifier).not.toBe(first.identifier);
});

test('a reminder replaces the one that an earlier process scheduled', async () => {
  await notifier.scheduleReminder(REMINDER, DAY_MS);
  const [{ identifier }] = listRequests();

  native = startProcess();
  await jest.requireActual('@/platform/notifier').notifier.scheduleReminder(REMINDER, 60 * DAY_MS);
  expect(listRequests()).toMatchObject([
    {
      identifier,
      content: { title: REMINDER.title, body: REMINDER.body },
      trigger: { type: 'timeInterval', seconds: 5_184_000, repeats: false, channelId: 'status' },
    },
  ]);
});

test('a notification that arrives in the foreground is shown', async () => {
  enableForegroundNotifications();
  const handlerModule = native.ExpoNotificationsHandlerModule;
  handlerModule.emit('onHandleNotification', {
    id: 'arrival',
    notification: { request: { content: { title: ARRIVAL.title } } },
  });
  await flushTasks();
  expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    'arrival',
    expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
  );
});
