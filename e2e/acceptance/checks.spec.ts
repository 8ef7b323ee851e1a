import { decodeQrCode } from '@/tests/share/decodeQrCode';

import { createVisit, getYearPicker, openOverview } from '../support/overview';
import { HOME_ADDRESS, OFFICE_ADDRESS, test } from '../support/placeEditor';
import { expect } from '../support/fixtures';
import { completeIntro, expectLogTexts, expectTotal, getDay, getNotification } from './steps';

// Check 11 is in sync.spec.ts.

test('acceptance 1: empty start', async ({ device }) => {
  await device.launch();
  await expect(device.phone.getByRole('heading', { name: 'Daymark' })).toBeVisible();
  await completeIntro(device);
  await expect(device.phone.getByRole('heading', { name: /^Places$/ })).toBeVisible();
  await expect(device.getButton('Add your first place')).toBeVisible();
  await device.openTab('Overview');
  await expect(device.getText('No records yet')).toBeVisible();
  await expect(getYearPicker(device)).toBeHidden();
});

test('acceptance 2: search and save', async ({ device, editor }) => {
  await editor.openNewPlace();
  await editor.chooseAddress(OFFICE_ADDRESS);
  await editor.nameInput.fill('Office');
  await editor.savePlace();
  await expect(device.getButton(/^Office, /)).toBeVisible();
  await device.openTab('Map');
  await expect(device.getButton('Office')).toBeVisible();
  await expect(device.phone.locator('.map-circle')).toBeVisible();
});

test('acceptance 3: place limit', async ({ device, editor }) => {
  await editor.openNewPlace(Array.from({ length: 19 }, (_, index) => ({ name: `Site ${index}` })));
  await editor.chooseAddress(OFFICE_ADDRESS);
  await editor.nameInput.fill('Office');
  await editor.savePlace();
  await expect(device.getButton('Add place')).toBeDisabled();
  await expect(device.getText('Limit of 20 places reached')).toBeInViewport();
});

test('acceptance 4: arrival', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office', notifyOnArrival: true }]);
  await device.simulate('Go to Office');
  await expect(getNotification(device)).toContainText('Arrived at Office');
  await expectLogTexts(device, 'Office', '08:00', 'ongoing');
});

test('acceptance 5: departure', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.simulate('Go to Office', '+8 h', 'Leave Office');
  await expectLogTexts(device, '08:00 – 16:00', '8 h 0 m');
  await expectTotal(device, 'Office', '1 day in 2026');
});

test('acceptance 6: days mode', async ({ device, editor }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.simulate('Go to Office', '+1 h', 'Leave Office', '+1 h');
  await device.simulate('Go to Office', '+1 h', 'Leave Office');
  await expectTotal(device, 'Office', '1 day in 2026');

  await editor.openSavedPlace('Office');
  await device.phone.getByRole('radio', { name: 'Count visits' }).click();
  await editor.savePlace();
  await expectTotal(device, 'Office', '2 visits in 2026');
});

test('acceptance 7: manual toggle', async ({ device }) => {
  await openOverview(device, [{ name: 'Office' }], (office) => [createVisit(office, '2026-03-02')]);
  await device.openTab('Calendar');
  await getDay(device, '10 March 2026').click();
  await expect(getDay(device, '10 March 2026')).toHaveAccessibleName(/marked by hand/);
  await expectTotal(device, 'Office', '2 days in 2026');

  await device.openTab('Calendar');
  await getDay(device, '10 March 2026').click();
  await device.getButton('Unmark').click();
  await expect(getDay(device, '10 March 2026')).toHaveAccessibleName(/no record/);
  await expectTotal(device, 'Office', '1 day in 2026');
});

test('acceptance 8: future dates', async ({ device }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.openTab('Calendar');
  await expect(getDay(device, '24 March 2026')).toBeDisabled();
  await getDay(device, '24 March 2026').click({ force: true });
  // Writes are ordered, so the count after this tap would include the first one.
  await getDay(device, '23 March 2026').click();
  await expect(getDay(device, '23 March 2026')).toHaveAccessibleName(/marked by hand/);
  await expectTotal(device, 'Office', '1 day in 2026');
});

test('acceptance 9: inactive place', async ({ device, editor }) => {
  await openOverview(device, [{ name: 'Home A' }], (home) => [createVisit(home, '2026-03-02')]);
  await editor.openSavedPlace('Home A');
  await editor.getSwitch('Active').click();
  await editor.savePlace();
  await device.getButton('Add place').click();
  await editor.nameInput.fill('Home B');
  await editor.chooseAddress(HOME_ADDRESS);
  await editor.savePlace();

  await device.simulate('Go to Home A', '+1 h', 'Go to Home B');
  await expectTotal(device, 'Home B', '1 day in 2026');
  await expectTotal(device, 'Home A (inactive)', '1 day in 2026');
});

test('acceptance 10: year picker', async ({ device }) => {
  await openOverview(device, [{ name: 'Office' }], (office) => [
    createVisit(office, '2022-11-07'),
    createVisit(office, '2024-02-29'),
  ]);
  await expect(getYearPicker(device).getByRole('option')).toHaveText(['2024', '2022']);
  await expectTotal(device, 'Office', '1 day in 2024');
});

test('acceptance 12: QR share', async ({ device }) => {
  await device.launchWithPlaces();
  await device.openTab('Info');
  await device.getButton('Share Daymark').click();
  const image = device.phone.getByRole('img', { name: /^QR code/ }).first();
  await expect
    .poll(async () => decodeQrCode(await image.screenshot()))
    .toBe('https://daymark.example/get');
  await device.getButton('Share').click();
  await expect(device.phone.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
});
