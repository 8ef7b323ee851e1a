import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const DOWNGRADE_MESSAGE = 'Tracking is paused. Set location to “Always”.';

test('a permission downgrade shows the banner on every tab until it is fixed', async ({
  device,
}) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await expect(device.getText(DOWNGRADE_MESSAGE)).toBeHidden();

  await device.selectOption('Location permission', 'While using');
  for (const tabName of ['Calendar', 'Map', 'Info', 'Overview', 'Places']) {
    await device.openTab(tabName);
    await expect(device.getText(DOWNGRADE_MESSAGE)).toBeVisible();
  }
  await auditScreen(device, 'banner');

  await device.getButton('Settings').click();
  await device.answerPrompt('Always');
  await expect(device.getText(DOWNGRADE_MESSAGE)).toBeHidden();
});

test('the banner names the cause', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.setToggle('Precise location', false);
  await expect(device.getText('Tracking is paused. Turn on precise location.')).toBeVisible();
  await device.setToggle('Location services', false);
  await expect(device.getText('Tracking is paused. Turn on location services.')).toBeVisible();
});

test('an unreadable store shows an error, and opens after a retry', async ({
  device,
  expectedErrors,
}) => {
  expectedErrors.push(/Simulated read failure/);
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.selectOption('Storage', 'All reads fail');
  await device.page.reload();
  await expect(device.getText('Your records cannot be read')).toBeVisible();
  await auditScreen(device, 'storage-error');
  await device.getButton('Repair').click();
  await auditScreen(device, 'storage-repair');
  await device.getButton('Cancel').click();

  await device.selectOption('Storage', 'Working');
  await device.getButton('Try again').click();
  await expect(device.phone.getByRole('heading', { name: 'Overview' })).toBeVisible();
});
