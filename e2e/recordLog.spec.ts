import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const LONG_PRESS_MS = 900;

const getRows = (device) => device.phone.getByRole('group');
const getDeleteButtons = (device) => device.phone.getByRole('button', { name: /^Delete record/ });
const getMonthTitle = (device) => device.phone.getByRole('button', { name: /choose a month$/ });

async function openRecordLog(device) {
  await device.openTab('Info');
  await device.getButton('Record log').click();
}

test('the empty log leads to the calendar, and lists a date marked there', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await openRecordLog(device);
  await expect(device.getText('No records yet')).toBeVisible();
  await auditScreen(device, 'log-empty');

  await device.getButton('Open the calendar').click();
  await device.phone.getByRole('button', { name: '10 March 2026' }).click();
  await openRecordLog(device);
  await expect(getRows(device)).toHaveText([/Office.*all day.*Marked by hand/]);
});

test('rows show times, durations and flags, newest first', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await openRecordLog(device);
  await device.simulate('Go to Office', '+8 h', 'Leave Office', '+1 h');
  await device.simulate('Go to Office', '+2 min', 'Leave Office');
  await device.selectOption('Location permission', 'While using');
  await device.simulate('+1 day');
  await device.selectOption('Location permission', 'Always');
  await device.simulate('+1 day', 'Go to Office', '+1 day', 'Leave Office', '+1 h', 'Go to Office');

  await expect(getRows(device)).toHaveText([
    /Office.*ongoing.*18:02/,
    /Office.*16 h 0 m.*17:02 – 09:02.*closed after 16 h/,
    /Office.*0 h 2 m.*17:00 – 17:02.*short stay/,
    /Office.*8 h 0 m.*08:00 – 16:00/,
  ]);
  await expect(device.phone.getByRole('heading')).toHaveText([
    'Record log',
    /Thu,? 26 March 2026/,
    /Wed,? 25 March 2026/,
    '23 Mar 2026 – 24 Mar 2026',
    /Mon,? 23 March 2026/,
  ]);
  await auditScreen(device, 'log');
});

test('a long press or the button deletes one record after a confirmation', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.simulate('Go to Office', '+1 h', 'Leave Office', '+1 h', 'Go to Office');
  await openRecordLog(device);

  await getRows(device).last().click({ delay: LONG_PRESS_MS });
  await expect(device.phone.getByRole('dialog')).toContainText('23 March 2026 at 08:00');
  await auditScreen(device, 'log-delete');
  await device.getButton('Cancel').click();
  await expect(getRows(device)).toHaveCount(2);

  await getRows(device).last().click({ delay: LONG_PRESS_MS });
  await device.getButton('Delete').click();
  await expect(getRows(device)).toHaveText([/ongoing/]);

  await getDeleteButtons(device).click();
  await device.getButton('Delete').click();
  await expect(device.getText('No records yet')).toBeVisible();
});

test('a failed deletion is shown and can be retried', async ({ device, expectedErrors }) => {
  expectedErrors.push(/Simulated write failure/);
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.simulate('Go to Office');
  await openRecordLog(device);
  await device.selectOption('Storage', 'Writes fail');
  await getDeleteButtons(device).click();
  await device.getButton('Delete').click();
  await expect(device.phone.getByText('That could not be saved.')).toBeVisible();
  await expect(getRows(device)).toHaveCount(1);

  await device.selectOption('Storage', 'Working');
  await device.getButton('Delete').click();
  await expect(device.getText('No records yet')).toBeVisible();
});

test('"Fill in days" opens the first month of a pause every time', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.selectOption('Location permission', 'While using');
  await device.simulate('+1 week', '+1 week');

  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex += 1) {
    await openRecordLog(device);
    await expect(device.getText('23 Mar 2026 – 6 Apr 2026')).toBeVisible();
    await expect(device.getText('tracking paused')).toBeVisible();
    await device.getButton('Fill in days').click();
    await expect(getMonthTitle(device)).toContainText('March 2026');
    await device.getButton('Today').click();
  }

  await device.openTab('Places');
  await device.openTab('Calendar');
  await expect(getMonthTitle(device)).toContainText('April 2026');
});

test('a long gap between health readings is listed as a possible pause', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.launch({ startTime: '2026-04-10T08:00:00+02:00' });
  await openRecordLog(device);
  await expect(device.getText('23 Mar 2026 – 10 Apr 2026')).toBeVisible();
  await expect(device.getText('tracking may have been paused')).toBeVisible();
});

test('scrolling reaches older months with a bounded number of rows', async ({ device }) => {
  await device.launchWithPlaces();
  await device.simulate('Load 20 places');
  await device.page.reload();
  await openRecordLog(device);
  await expect(device.phone.getByRole('heading', { name: '31 December 2025' })).toBeVisible();
  await auditScreen(device, 'log-long-names');

  await getRows(device).first().hover();
  const olderHeadings = device.phone.getByRole('heading', { name: 'September 2025' });
  await expect(async () => {
    await device.page.mouse.wheel(0, 1500);
    await expect(olderHeadings.first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await getRows(device).count()).toBeLessThan(100);
});

test('an unreadable month is reported and can be skipped', async ({ device, expectedErrors }) => {
  expectedErrors.push(/Simulated read failure/);
  await device.launchWithPlaces([], { startTime: '2026-01-20T08:00:00+01:00' });
  await device.simulate('Load sample years');
  await device.selectOption('Storage', 'Month reads fail');
  await device.page.reload();
  await openRecordLog(device);
  await expect(device.getText('Some records cannot be read')).toBeVisible();
  await auditScreen(device, 'log-unreadable');

  await device.selectOption('Storage', 'Working');
  await device.getButton('Show older records').click();
  await expect(getDeleteButtons(device).first()).toHaveAccessibleName(/December 2025/);
  await device.getButton('Fix').click();
  await expect(getDeleteButtons(device).first()).toHaveAccessibleName(/January 2026/);
});
