import {
  createAccount,
  expectSyncState,
  getField,
  holdRequests,
  HTTP_ERROR_LOG,
  launchSignedIn,
  signIn,
} from './support/account';
import { auditScreen } from './support/auditScreen';
import { Device } from './support/device';
import { expect, test } from './support/fixtures';

/** The pull cursor advances only if the device's clock agrees with the server's. */
const REAL_TIME = { startTime: null };

const getPlaceRow = ({ phone }, name) =>
  phone.getByRole('button', { name: new RegExp(`^${name},`) });

test('acceptance 11: a place added offline reaches a second device when the network returns', async ({
  device,
  createDevice,
}) => {
  const credentials = await launchSignedIn(device, REAL_TIME);
  const secondDevice = await createDevice();
  await secondDevice.launchWithPlaces([], REAL_TIME);
  await signIn(secondDevice, credentials);
  await expectSyncState(secondDevice, 'idle');

  await device.setToggle('Network', false);
  await device.openTab('Places');
  await device.getButton('Add place').click();
  await getField(device, 'Name').fill('Gym');
  await device.getButton('Use current location').click();
  await device.phone.getByRole('img', { name: /^Map of/ }).waitFor();
  await device.getButton('Save').click();
  await device.openTab('Info');
  await expectSyncState(device, 'offline');
  await expect(device.getText(/^\d unsent changes?$/)).toBeVisible();

  // The second device syncs after the edit was made and before it is uploaded.
  await secondDevice.simulate('+1 h');
  await secondDevice.getButton('Sync now').click();
  await expectSyncState(secondDevice, 'idle');
  await secondDevice.openTab('Places');
  await expect(getPlaceRow(secondDevice, 'Office')).toBeVisible();
  await expect(getPlaceRow(secondDevice, 'Gym')).toBeHidden();

  await device.setToggle('Network', true);
  await expectSyncState(device, 'idle');
  await expect(device.getText('No unsent changes')).toBeVisible();

  await secondDevice.openTab('Info');
  await secondDevice.getButton('Sync now').click();
  await secondDevice.openTab('Places');
  await expect(getPlaceRow(secondDevice, 'Gym')).toBeVisible();
});

test('the panel shows the idle, error and offline states', async ({ device, expectedErrors }) => {
  expectedErrors.push(HTTP_ERROR_LOG, /Sync failed/);
  const { email } = await launchSignedIn(device);
  await expect(device.getText(email)).toBeVisible();
  await auditScreen(device, 'sync-idle');

  await device.setToggle('Network', false);
  await device.simulate('Go to Office');
  await expect(device.getText('1 unsent change')).toBeVisible();
  await expectSyncState(device, 'offline');
  await auditScreen(device, 'sync-offline');

  await device.page.route(/:runQuery/, (route) => route.fulfill({ status: 429, json: {} }));
  await device.setToggle('Network', true);
  await expectSyncState(device, 'error');
  await expect(device.getText(/^Something went wrong/)).toBeVisible();

  await device.page.unroute(/:runQuery/);
  await expectSyncState(device, 'idle');
  await expect(device.getText('No unsent changes')).toBeVisible();
});

test('a long first sync shows its progress, and the app stays usable', async ({ device }) => {
  await device.launchWithPlaces([]);
  await device.page.evaluate(() => {
    const { generateUniformRecords, loadRecords, services } = window.daymark;
    const options = { placeCount: 20, yearCount: 1, visitCount: 100 };
    return loadRecords(generateUniformRecords(services.clock.getNow(), options));
  });
  const releaseRequests = await holdRequests(device, /:commit/, (body) =>
    body.includes('/visits/'),
  );
  await createAccount(device);
  await expect(device.getText('Uploading 20 of 120 records')).toBeVisible();
  await expectSyncState(device, 'syncing');
  await auditScreen(device, 'sync-progress');

  await device.openTab('Places');
  await expect(device.getText('20/20')).toBeVisible();
  releaseRequests();
  await device.openTab('Info');
  await expectSyncState(device, 'idle');
  await expect(device.getText('No unsent changes')).toBeVisible();
});

test('the simulator’s second device has its own records and its own sign-in', async ({
  device,
}) => {
  const credentials = await launchSignedIn(device);
  const pagePromise = device.page.context().waitForEvent('page');
  await device.simulate('Open a second device');
  const secondDevice = new Device(await pagePromise);
  await secondDevice.phone.getByRole('heading').first().waitFor();
  await secondDevice.page.evaluate(() =>
    window.daymark.services.updateSettings({ hasCompletedIntro: true }),
  );
  await secondDevice.openTab('Places');
  await expect(secondDevice.getButton('Add your first place')).toBeVisible();
  await signIn(secondDevice, credentials);
  await secondDevice.getButton('Sign out').click();
  await expect(secondDevice.getText(/^Signed out/)).toBeVisible();

  await device.page.reload();
  await device.simulate('Go to Office');
  await device.openTab('Info');
  await expect(device.getText('No unsent changes')).toBeVisible();
});

test.describe('signing in to a different account', () => {
  test.beforeEach(async ({ device }) => {
    await launchSignedIn(device);
    await device.getButton('Sign out').click();
    await expectSyncState(device, 'off');
    await device.simulate('Go to Office');
    await createAccount(device);
    await expect(device.getText('A different account')).toBeVisible();
  });

  test('waits for the choice, then adds the records', async ({ device }) => {
    await auditScreen(device, 'merge-choice');
    await device.getButton('Close').click();
    await expectSyncState(device, 'off');
    await auditScreen(device, 'sync-choice-pending');
    await device.getButton('Choose').click();
    await device.getButton(/^Add them to this account/).click();
    await expect(device.getText('No unsent changes')).toBeVisible();
    await device.openTab('Places');
    await expect(getPlaceRow(device, 'Office')).toBeVisible();
  });

  test('warns of unsent changes before it replaces the records', async ({ device }) => {
    await device.getButton(/^Replace them/).click();
    await expect(device.getText(/1 change with no backup will be lost/)).toBeVisible();
    await auditScreen(device, 'merge-replace');
    await device.getButton('Replace').click();
    await expectSyncState(device, 'idle');
    await device.openTab('Places');
    await expect(device.getButton('Add your first place')).toBeVisible();
  });
});
