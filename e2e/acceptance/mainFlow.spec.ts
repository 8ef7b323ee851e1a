import { OFFICE_ADDRESS, test } from '../support/placeEditor';
import { expect } from '../support/fixtures';
import { completeIntro, expectLogTexts, expectTotal, getDay, getNotification } from './steps';

test('a new user records a workday, keeps it across a restart, and sees a pause', async ({
  device,
  editor,
}) => {
  await device.launch();
  await completeIntro(device);
  await device.getButton('Add your first place').click();
  await editor.nameInput.fill('Office');
  await editor.chooseAddress(OFFICE_ADDRESS);
  await editor.getSwitch('Notify me on arrival').click();
  await editor.savePlace();

  await device.simulate('Go to Office');
  await expect(getNotification(device)).toContainText('Arrived at Office');
  await device.simulate('+8 h', 'Leave Office');
  await device.page.reload();
  await expectLogTexts(device, '8 h 0 m');
  await expectTotal(device, 'Office', '1 day in 2026');

  await device.selectOption('Location permission', 'While using');
  await device.simulate('+1 day', '+1 day');
  await expect(device.getText('Tracking is paused. Set location to “Always”.')).toBeVisible();
  await expect(device.getText('2 paused days in 2026 have no record')).toBeVisible();
  await expectLogTexts(device, '23 Mar 2026 – 25 Mar 2026', 'tracking paused');

  await device.openTab('Calendar');
  await expect(getDay(device, '24 March 2026')).toHaveAccessibleName(/tracking paused/);
  await getDay(device, '24 March 2026').click();
  await expectTotal(device, 'Office', '2 days in 2026');
});
