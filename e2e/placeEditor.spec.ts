import { HOME_ADDRESS, OFFICE_ADDRESS, test } from './support/placeEditor';
import { auditScreen } from './support/auditScreen';
import { expect } from './support/fixtures';

test('every field is saved, and a double tap on Save adds one place', async ({
  device,
  editor,
}) => {
  await editor.openNewPlace();
  await expect(editor.getSwitch('Notify me on arrival')).not.toBeChecked();
  await expect(editor.preview).toBeHidden();
  await auditScreen(device, 'editor-empty');

  await editor.nameInput.fill('Office');
  await editor.chooseAddress(OFFICE_ADDRESS);
  await editor.getSwitch('Notify me on arrival').check();
  await expect(editor.preview).toHaveAccessibleName(/150 m circle around Havnegade 12/);
  await auditScreen(device, 'editor-filled');

  await device.phone.getByRole('slider', { name: 'Radius' }).hover();
  await device.page.mouse.down();
  await device.page.mouse.move(899, 450, { steps: 5 });
  await device.page.mouse.up();
  await expect(editor.preview).toHaveAccessibleName(/1000 m circle/);
  await device.phone.getByRole('radio', { name: 'Count visits' }).click();
  await editor.getSwitch('Active').uncheck();
  await device.getButton('Save').dblclick();

  await expect(editor.nameInput).toBeHidden();
  expect(await editor.readPlaces()).toMatchObject([
    {
      name: 'Office',
      address: OFFICE_ADDRESS,
      latitude: 55.6772,
      longitude: 12.5877,
      radiusM: 1000,
      mode: 'visits',
      notifyOnArrival: true,
      active: false,
    },
  ]);
});

test('errors appear beside their fields and are scrolled into view', async ({ device, editor }) => {
  await editor.openNewPlace();
  await device.selectOption('Screen size', '320 × 568');
  await editor.nameInput.fill('   ');
  await editor.getSwitch('Active').uncheck();
  await expect(editor.nameInput).not.toBeInViewport();
  await device.getButton('Save').click();
  await expect(editor.nameInput).toBeInViewport({ ratio: 1 });
  await expect(device.getText('Give this place a name')).toBeInViewport();
  await expect(device.getText(/^Search for an address, use your location/)).toBeInViewport();

  await editor.nameInput.fill('🏢'.repeat(41));
  await expect(device.getText('41/40')).toBeVisible();
  await expect(device.getText('Use at most 40 characters')).toBeVisible();
  await auditScreen(device, 'editor-errors');

  await editor.nameInput.fill('🏢'.repeat(40));
  await editor.chooseAddress(OFFICE_ADDRESS);
  await expect(device.phone.getByRole('alert')).toHaveCount(0);
  expect(await editor.savePlace()).toMatchObject([{ name: '🏢'.repeat(40) }]);
});

test('names with special characters are saved and displayed', async ({ device, editor }) => {
  await device.launchWithPlaces([{ name: 'Office' }]);
  await device.openTab('Places');
  for (const [typedName, expectedName = typedName] of [
    ['  Head office  ', 'Head office'],
    ['Cafe\u0301 Sønderå', 'Café Sønderå'],
    ['Pool 🏊‍♀️'],
    ['Smith, Jones; Co'],
    ['The "Old" Mill\'s'],
    ['=1+1'],
  ]) {
    await device.getButton('Add place').click();
    await editor.nameInput.fill(typedName);
    await editor.chooseAddress(HOME_ADDRESS);
    expect((await editor.savePlace()).map(({ name }) => name)).toContain(expectedName);
    await expect(device.getText(expectedName)).toBeVisible();
  }
});

test('a refused notification permission is explained', async ({ device, editor }) => {
  await editor.openNewPlace();
  await device.page.evaluate(() =>
    window.daymark.setDeviceState({ areNotificationsAllowed: null }),
  );
  const notificationSwitch = editor.getSwitch('Notify me on arrival');
  const explanation = device.getText(/^Notifications are off for Daymark/);
  await notificationSwitch.click();
  await device.answerPrompt('Don’t Allow');
  await expect(explanation).toBeVisible();
  await expect(notificationSwitch).not.toBeChecked();
  await auditScreen(device, 'editor-notifications');

  await device.getButton('Settings').click();
  await device.page.evaluate(() =>
    window.daymark.setDeviceState({ areNotificationsAllowed: true }),
  );
  await device.answerPrompt('Back to Daymark');
  await notificationSwitch.click();
  await expect(explanation).toBeHidden();
  await expect(notificationSwitch).toBeChecked();
});

test('Cancel asks only when there are changes to discard', async ({ device, editor }) => {
  const savedPlaces = await device.launchWithPlaces([{ name: 'Office' }]);
  await editor.openSavedPlace('Office');
  await device.getButton('Cancel').click();
  await editor.waitUntilClosed();

  await editor.openSavedPlace('Office');
  await editor.nameInput.fill('Studio');
  await device.getButton('Cancel').click();
  await auditScreen(device, 'editor-discard');
  await device.getButton('Keep editing').click();
  await expect(editor.nameInput).toHaveValue('Studio');

  await device.getButton('Cancel').click();
  await device.getButton('Discard').click();
  await editor.waitUntilClosed();
  expect(await editor.readPlaces()).toMatchObject(savedPlaces);
});

test('a failed save is shown and keeps the input', async ({ device, editor, expectedErrors }) => {
  expectedErrors.push(/Simulated write failure/);
  await editor.openNewPlace();
  await editor.nameInput.fill('Office');
  await editor.chooseAddress(OFFICE_ADDRESS);
  await device.selectOption('Storage', 'Writes fail');
  await device.getButton('Save').click();
  await expect(device.getText(/^That could not be saved/)).toBeVisible();

  await device.selectOption('Storage', 'Working');
  expect(await editor.savePlace()).toMatchObject([{ name: 'Office', address: OFFICE_ADDRESS }]);
});

test.describe('a change that arrives while the editor is open', () => {
  test('to another field survives the save', async ({ device, editor }) => {
    const [{ id }] = await device.launchWithPlaces([{ name: 'Office' }]);
    await editor.openSavedPlace('Office');
    await editor.nameInput.fill('Studio');
    await device.page.evaluate(
      (placeId) => window.daymark.services.places.updatePlace(placeId, { radiusM: 400 }),
      id,
    );
    expect(await editor.savePlace()).toMatchObject([{ id, name: 'Studio', radiusM: 400 }]);
  });

  test('that deletes the place is shown, and Save adds it again', async ({ device, editor }) => {
    const [{ id }] = await device.launchWithPlaces([{ name: 'Office' }]);
    await editor.openSavedPlace('Office');
    await auditScreen(device, 'editor-saved');
    await device.page.evaluate(
      (placeId) => window.daymark.services.places.deletePlace(placeId),
      id,
    );
    await expect(device.getText(/^This place was deleted on another device/)).toBeVisible();
    expect(await editor.savePlace()).toMatchObject([
      { name: 'Office', id: expect.not.stringContaining(id) },
    ]);
  });

  test('that reaches the limit is explained on Save', async ({ device, editor }) => {
    await editor.openNewPlace(Array.from({ length: 19 }, (_, index) => ({ name: `No ${index}` })));
    await editor.nameInput.fill('Studio');
    await editor.chooseAddress(HOME_ADDRESS);
    await device.page.evaluate(() => window.daymark.addPlace({ name: 'Synced' }));
    await device.getButton('Save').click();
    await expect(device.getText(/^Limit of 20 places reached\. Delete/)).toBeVisible();
    await expect(editor.nameInput).toHaveValue('Studio');
    expect(await editor.readPlaces()).toHaveLength(20);
  });
});
