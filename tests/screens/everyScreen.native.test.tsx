import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { generateCommuterRecords } from '@/dev/sampleData/generateRecords';
import { storeRecords } from '@/dev/sampleData/storeRecords';
import { createMemoryPlatform } from '@/dev/standIns/memoryPlatform';
import { createServices } from '@/services/createServices';

import { pressButton } from '../support/pressButton';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

const MapView = jest.fn(() => null);
const findHeading = (name) => screen.findByRole('heading', { name });
const openTab = async (name) => fireEventAsync.press((await screen.findAllByText(name)).at(-1));

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});
afterEach(() => consoleError.mockRestore());

/** The store and the lists' timers update outside `act`, which only a test environment reports. */
const listRenderErrors = () =>
  consoleError.mock.calls.filter(([message]) => !String(message).includes('not wrapped in act'));

async function renderApp({ hasCompletedIntro = true, syncChanges = {} } = {}) {
  const { platform, device } = createMemoryPlatform('2026-11-02T08:00:00.000+01:00', {
    loadCloudBackend: () => new Promise(() => {}),
  });
  const services = createServices(platform);
  await storeRecords(services.store, generateCommuterRecords(device.now));
  await services.updateSettings({ hasCompletedIntro });
  await services.tracking.checkTrackingHealth();
  await services.store.transact((transaction) =>
    transaction.updateState({ sync: { ...transaction.state.sync, ...syncChanges } }),
  );
  await renderAsync(<App services={services} screenPlatform={{ MapView, links: {} }} />);
}

test('both intro pages render', async () => {
  await renderApp({ hasCompletedIntro: false });
  await pressButton('Get started');
  expect(await findHeading('Allow location')).toBeOnTheScreen();
  expect(listRenderErrors()).toEqual([]);
});

const SIGNED_IN = { syncUserId: 'user', linkedUserId: 'user', email: 'user@daymark.test' };

test.each(
  [
    ['Worth checking', 'Overview', [/worth checking/]],
    ['Choose a month', 'Calendar', [/choose a month/]],
    ['Office', 'Map', ['Choose a place', /^Office/]],
    ['Edit place', 'Places', [/^Office, /]],
    ['Record log', 'Info', ['Record log']],
    ['Help', 'Info', ['Help']],
    ['Share Daymark', 'Info', ['Share Daymark']],
    ['Privacy', 'Info', ['Privacy']],
    ['Disclaimer', 'Info', ['Disclaimer']],
    ['Create account', 'Info', ['Sign in', /Create an account/]],
    ['Reset password', 'Info', ['Sign in', /Forgot/]],
    ['Delete account', 'Info', ['Delete account'], SIGNED_IN],
    ['A different account', 'Info', ['Choose'], { ...SIGNED_IN, linkedUserId: 'other' }],
  ].map(([heading, tabName, buttonNames, syncChanges]) => ({
    heading,
    tabName,
    buttonNames,
    syncChanges,
  })),
)(
  '$tabName renders and leads to $heading',
  async ({ heading, tabName, buttonNames, syncChanges }) => {
    await renderApp({ syncChanges });
    await openTab(tabName);
    for (const buttonName of buttonNames) await pressButton(buttonName);
    expect(await findHeading(heading)).toBeOnTheScreen();
    expect(listRenderErrors()).toEqual([]);
  },
);

test('the native picker changes the year', async () => {
  await renderApp();
  if (Platform.OS === 'ios') await pressButton('Year');
  await fireEventAsync((await screen.findAllByLabelText('Year')).at(-1), 'valueChange', 2025, 1);
  if (Platform.OS === 'ios') await pressButton('Done');
  expect(await screen.findByLabelText(/days in 2025 at Office/)).toBeOnTheScreen();
});
