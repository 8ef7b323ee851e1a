import { visitText } from '../constants/text/visits';
import { decodeQrCode } from '../tests/share/decodeQrCode';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const LIGHT_TEXT_COLOR = 'rgb(28, 27, 31)';
const DARK_TEXT_COLOR = 'rgb(230, 225, 229)';

const getHeading = ({ phone }, name) => phone.getByRole('heading', { name, exact: true });
const getPassedChecks = ({ phone }) => phone.getByRole('group', { name: /, OK$/ });

test.beforeEach(async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.openTab('Info');
});

test('each row opens its screen, and Back returns to Info', async ({ device }) => {
  await auditScreen(device, 'info');
  for (const title of ['Help', 'Share Daymark', 'Privacy', 'Disclaimer', 'Record log']) {
    await device.getButton(title).click();
    await expect(getHeading(device, title)).toBeVisible();
    await device.getButton('Back').click();
    await expect(getHeading(device, 'Info')).toBeVisible();
  }
});

test('each failing check opens its own fix', async ({ device }) => {
  await expect(getPassedChecks(device)).toHaveCount(3);
  await device.selectOption('Location permission', 'While using');
  await device.setToggle('Precise location', false);
  await device.setToggle('Location services', false);
  await expect(getPassedChecks(device)).toHaveCount(0);
  await expect(device.getButton('Fix Precise location')).toBeVisible();
  await auditScreen(device, 'info-problems');

  await device.getButton('Fix Location services').click();
  await device.answerPrompt('On');
  await expect(getPassedChecks(device)).toHaveCount(1);
  await device.getButton('Fix Location: While using').click();
  await device.answerPrompt('Always');
  await expect(device.getText('Location: Always')).toBeVisible();
});

test('the theme overrides the system setting and survives a restart', async ({ device }) => {
  const { page, phone } = device;
  await phone.getByRole('radio', { name: 'Dark' }).click();
  await expect(getHeading(device, 'Info')).toHaveCSS('color', DARK_TEXT_COLOR);
  await page.reload();
  await device.openTab('Info');
  await expect(phone.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.getByRole('radio', { name: 'Light' }).click();
  await expect(getHeading(device, 'Info')).toHaveCSS('color', LIGHT_TEXT_COLOR);
  await phone.getByRole('radio', { name: 'System' }).click();
  await expect(getHeading(device, 'Info')).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('Info ends with the configured links and the version', async ({ device }) => {
  await expect(device.phone.getByRole('link')).toContainText([
    'Contact support',
    'Full privacy policy',
    'Daymark in the store',
  ]);
  await device.getText(/^Daymark \d+\.\d+\.\d+$/).scrollIntoViewIfNeeded();
  await auditScreen(device, 'info-links');
});

test('Help explains a missed day and each log label, and leads to the fixes', async ({
  device,
}) => {
  await device.getButton('Help').click();
  await auditScreen(device, 'help');
  await device.getButton('Why was a day missed?').click();
  await expect(device.getText('On iPhone')).toBeVisible();
  await expect(device.getText('On Android')).toBeVisible();
  await auditScreen(device, 'help-expanded');
  await device.getButton('Open settings').click();
  await device.answerPrompt('Always');

  await device.getButton('What do the labels in the log mean?').click();
  for (const label of [visitText.ongoing, visitText.allDay, ...Object.values(visitText.flags)]) {
    await expect(device.getText(label)).toBeVisible();
  }

  await device.getButton('How do I fix a day?').click();
  await device.getButton('Open the calendar').click();
  await expect(getHeading(device, 'Calendar')).toBeVisible();
});

test('the QR code scans in dark mode, and Share sends the same code', async ({ device }) => {
  await device.getButton('Share Daymark').click();
  await auditScreen(device, 'share');
  await device.page.emulateMedia({ colorScheme: 'dark' });
  await expect(getHeading(device, 'Share Daymark')).toHaveCSS('color', DARK_TEXT_COLOR);
  expect(decodeQrCode(await device.phone.screenshot())).toBe('https://daymark.example/get');

  await device.getButton('Share').click();
  const sharedImage = device.phone.getByRole('dialog', { name: 'Share sheet' }).getByRole('img');
  expect(decodeQrCode(await sharedImage.screenshot())).toBe('https://daymark.example/get');
});

test('Privacy names everything that leaves the phone', async ({ device }) => {
  await device.getButton('Privacy').click();
  for (const term of ['Maps', 'Addresses', 'Sync, only if you sign in', 'Phone backups']) {
    await expect(device.getText(term)).toBeVisible();
  }
  await auditScreen(device, 'privacy');
});

test('the disclaimer covers accuracy and liability', async ({ device }) => {
  await device.getButton('Disclaimer').click();
  await expect(getHeading(device, 'Accuracy')).toBeVisible();
  await expect(getHeading(device, 'Liability')).toBeVisible();
  await auditScreen(device, 'disclaimer');
});
