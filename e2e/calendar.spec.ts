import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

/** `dateName` is day, month and year: "2 March 2026". */
const getDay = (device, dateName) =>
  device.phone.getByRole('button', { name: new RegExp(`^\\w+,? ${dateName},`) });
const getMonthTitle = (device) => device.phone.getByRole('button', { name: /choose a month$/ });
const getTotal = (device, name) => device.phone.getByRole('group', { name, exact: true });
const getPlacePicker = (device) => device.phone.getByRole('combobox', { name: 'Place' });

const expectStatus = (device, dateName, status) =>
  expect(getDay(device, dateName)).toHaveAccessibleName(new RegExp(`${dateName}, ${status}$`));

async function openCalendar(device, places = [{ name: 'Office' }]) {
  await device.launchWithPlaces(places);
  await device.openTab('Calendar');
}

test('with no places, the empty state opens the editor', async ({ device }) => {
  await openCalendar(device, []);
  await expect(device.getText('No places yet')).toBeVisible();
  await auditScreen(device, 'calendar-empty');
  await device.getButton('Add your first place').click();
  await expect(device.phone.getByRole('heading', { name: 'New place' })).toBeVisible();
});

test('a tap marks a date, and unmarking asks first', async ({ device }) => {
  await openCalendar(device);
  await getDay(device, '10 March 2026').click();
  await expectStatus(device, '10 March 2026', 'marked by hand');
  await expect(getTotal(device, '1 day in March')).toBeVisible();
  await expect(getTotal(device, '1 day in 2026')).toBeVisible();

  await getDay(device, '10 March 2026').click();
  await expect(device.getText('This removes the day you marked by hand for Office.')).toBeVisible();
  await device.getButton('Cancel').click();
  await expectStatus(device, '10 March 2026', 'marked by hand');

  await getDay(device, '10 March 2026').click();
  await device.getButton('Unmark').click();
  await expectStatus(device, '10 March 2026', 'no record');
  await expect(getTotal(device, '0 days in 2026')).toBeVisible();
});

test('the confirmation counts the automatic records', async ({ device }) => {
  await openCalendar(device, [{ name: 'Pool', mode: 'visits' }]);
  await device.simulate('Go to Pool', '+1 h', 'Leave Pool', '+1 h', 'Go to Pool');
  await expectStatus(device, '23 March 2026', 'recorded, today');
  await expect(getTotal(device, '2 visits in 2026')).toBeVisible();

  await getDay(device, '23 March 2026').click();
  await expect(device.phone.getByRole('dialog')).toContainText('2 automatic records for Pool');
  await auditScreen(device, 'calendar-unmark');
  await device.getButton('Unmark').click();
  await expect(getTotal(device, '0 visits in 2026')).toBeVisible();
});

test('a future date is disabled until the clock reaches it', async ({ device }) => {
  await openCalendar(device);
  await expectStatus(device, '24 March 2026', 'in the future');
  await expect(getDay(device, '24 March 2026')).toBeDisabled();
  await device.simulate('+1 day');
  await getDay(device, '24 March 2026').click();
  await expectStatus(device, '24 March 2026', 'marked by hand, today');
});

test('taps on several dates in one tick are all stored', async ({ device }) => {
  await openCalendar(device);
  const emptyDays = device.phone.getByRole('button', { name: /no record/ });
  await expect(emptyDays).toHaveCount(23);
  await emptyDays.evaluateAll((cells) => cells.forEach((cell) => cell.click()));
  await expect(getTotal(device, '23 days in March')).toBeVisible();

  await device.page.reload();
  await device.openTab('Calendar');
  await expect(getTotal(device, '23 days in 2026')).toBeVisible();
});

test('a failed write is shown and changes nothing', async ({ device, expectedErrors }) => {
  expectedErrors.push(/Simulated write failure/);
  await openCalendar(device);
  await device.selectOption('Storage', 'Writes fail');
  await getDay(device, '10 March 2026').click();
  await expect(device.phone.getByText('That could not be saved.')).toBeVisible();
  await expectStatus(device, '10 March 2026', 'no record');

  await device.selectOption('Storage', 'Working');
  await getDay(device, '10 March 2026').click();
  await expectStatus(device, '10 March 2026', 'marked by hand');
});

test('each place has its own days, and inactive places are listed', async ({ device }) => {
  await openCalendar(device, [{ name: 'Old flat', active: false }, { name: 'Office' }]);
  await expect(getPlacePicker(device).locator('option:checked')).toHaveText('Office');
  await getDay(device, '10 March 2026').click();
  await expectStatus(device, '10 March 2026', 'marked by hand');

  await getPlacePicker(device).selectOption({ label: 'Old flat (inactive)' });
  await expectStatus(device, '10 March 2026', 'no record');
  await getDay(device, '11 March 2026').click();
  await expect(getTotal(device, '1 day in 2026')).toBeVisible();
});

test('last January is two taps away, and earlier years are reachable', async ({ device }) => {
  await openCalendar(device);
  await getMonthTitle(device).click();
  await auditScreen(device, 'calendar-months');
  await device.getButton('January 2025').click();
  await getDay(device, '2 January 2025').click();
  await expect(getTotal(device, '1 day in 2025')).toBeVisible();

  await getMonthTitle(device).click();
  await device.getButton('Show 2024').click();
  await device.getButton('February 2024').click();
  await expectStatus(device, '29 February 2024', 'no record');

  await device.getButton('Today').click();
  await expectStatus(device, '23 March 2026', 'no record, today');
});

test('the arrows and a swipe change the month without marking a date', async ({ device }) => {
  await openCalendar(device);
  await device.getButton('Previous month').click();
  await getDay(device, '10 February 2026').dragTo(getDay(device, '14 February 2026'), { steps: 8 });
  await expect(getMonthTitle(device)).toContainText('January 2026');
  await device.getButton('Next month').click();
  await expect(getTotal(device, '0 days in February')).toBeVisible();
  await expect(getTotal(device, '0 days in 2026')).toBeVisible();
});

test('paused dates are labelled and can be filled in', async ({ device }) => {
  await openCalendar(device);
  await device.simulate('Load sample years');
  await device.selectOption('Location permission', 'Denied');
  await device.simulate('+1 day', '+1 day', '+1 day');
  await expectStatus(device, '26 March 2026', 'no record, tracking paused, today');
  await getDay(device, '24 March 2026').click();
  await expectStatus(device, '24 March 2026', 'marked by hand, tracking paused');
  await expect(device.phone.getByRole('button', { name: /tracking paused/ })).toHaveCount(4);
  await auditScreen(device, 'calendar');
});

test('an unreadable month is disabled until it is read', async ({ device, expectedErrors }) => {
  expectedErrors.push(/Simulated read failure/);
  await openCalendar(device);
  await device.simulate('Load sample years');
  await device.selectOption('Storage', 'Month reads fail');
  await device.page.reload();
  await device.openTab('Calendar');
  await expectStatus(device, '10 March 2026', 'cannot be read');
  await expect(getDay(device, '10 March 2026')).toBeDisabled();
  await expect(getTotal(device, '– days in March. Cannot be read')).toBeVisible();
  await auditScreen(device, 'calendar-unreadable');

  await device.selectOption('Storage', 'Working');
  await device.getButton('Fix').click();
  await expect(getDay(device, '10 March 2026')).toBeEnabled();
});

test.describe('west of UTC', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test('the grid shows the local month and date', async ({ device }) => {
    await device.launchWithPlaces([{ name: 'Office' }], { startTime: '2026-03-31T23:00:00-07:00' });
    await device.openTab('Calendar');
    await expectStatus(device, 'March 1, 2026', 'no record');
    await expectStatus(device, 'March 31, 2026', 'no record, today');
  });
});

test('a cell is a 44 pt target on a 320 pt screen', async ({ device }) => {
  await openCalendar(device);
  await device.selectOption('Screen size', '320 × 568');
  await expect(async () => {
    const { width, height } = await getDay(device, '10 March 2026').boundingBox();
    expect([Math.round(width), Math.round(height)]).toEqual([44, 44]);
  }).toPass({ timeout: 15_000 });
});

test('every recorded year is listed, with 20 places and long names', async ({ device }) => {
  await openCalendar(device);
  await device.simulate('Load 20 places');
  await expect(getPlacePicker(device).locator('option')).toHaveCount(20);
  await getMonthTitle(device).click();
  await device.getButton('May 2021').click();
  await expect(device.phone.getByRole('button', { name: /2021, recorded$/ }).first()).toBeVisible();
  await auditScreen(device, 'calendar-long-names');
});
