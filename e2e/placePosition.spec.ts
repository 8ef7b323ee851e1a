import { HOME_ADDRESS, OFFICE_ADDRESS, test } from './support/placeEditor';
import { auditScreen } from './support/auditScreen';
import { expect } from './support/fixtures';

test('a search reports results, no matches and an unavailable geocoder', async ({
  device,
  editor,
}) => {
  await editor.openNewPlace();
  await editor.addressInput.fill('Copenhagen');
  await editor.addressInput.press('Enter');
  await expect(editor.searchResults.getByRole('button')).toHaveCount(4);
  await auditScreen(device, 'editor-results');

  await device.selectOption('Geocoder', 'Empty');
  await device.getButton('Search').click();
  await expect(device.getText('No matches')).toBeVisible();
  await expect(editor.searchResults).toBeHidden();

  await device.selectOption('Geocoder', 'Error');
  await device.getButton('Search').click();
  await expect(device.getText('Search unavailable, use current location')).toBeVisible();
});

test('unsearched text is saved against the old position only on request', async ({
  device,
  editor,
}) => {
  const savedPlaces = await device.launchWithPlaces([{ name: 'Office' }]);
  await editor.openSavedPlace('Office');
  await editor.addressInput.fill('Birkevej 7');
  await device.getButton('Save').click();
  await expect(device.getText(/^The pin has not moved/)).toBeVisible();
  await expect(device.getButton(HOME_ADDRESS)).toBeVisible();
  await expect(editor.preview).toContainText(OFFICE_ADDRESS);
  expect(await editor.readPlaces()).toMatchObject(savedPlaces);
  await auditScreen(device, 'editor-unconfirmed');

  await device.getButton('Keep the pin, use this text').click();
  expect(await editor.savePlace()).toMatchObject([
    { address: 'Birkevej 7', latitude: savedPlaces[0].latitude },
  ]);
});

test('the current location is labelled with its address, else its coordinates', async ({
  device,
  editor,
}) => {
  await editor.openNewPlace([{ name: 'Office' }]);
  await device.simulate('Go to Office');
  await device.getButton('Use current location').click();
  await expect(editor.addressInput).toHaveValue(OFFICE_ADDRESS);

  await device.setToggle('Network', false);
  await device.getButton('Use current location').click();
  await editor.nameInput.fill('Canteen');
  expect(await editor.savePlace()).toContainEqual(
    expect.objectContaining({ name: 'Canteen', address: '55.67720, 12.58770' }),
  );
});

test('each failure of the current location has its message', async ({ device, editor }) => {
  await editor.openNewPlace();
  const locationButton = device.getButton('Use current location');
  await device.setToggle('Position timeout', true);
  await locationButton.click();
  await expect(device.getButton('Save')).toBeDisabled();
  await expect(device.getText(/not found within 15 seconds/)).toBeVisible({ timeout: 30_000 });

  await device.setToggle('Location services', false);
  await locationButton.click();
  await expect(device.getText(/^Your location is unavailable/)).toBeVisible();

  await device.selectOption('Location permission', 'Denied');
  await locationButton.click();
  await expect(device.getText(/^Daymark may not use your location/)).toBeVisible();
  await expect(device.getButton('Settings')).toBeVisible();
});

test('a first place is picked on the map, offline and with location denied', async ({
  device,
  editor,
}) => {
  await editor.openNewPlace();
  await device.selectOption('Location permission', 'Denied');
  await device.setToggle('Network', false);
  await editor.nameInput.fill('Site');
  await device.getButton('Pick on map').click();
  await expect(device.getButton('Use this position')).toBeDisabled();
  await auditScreen(device, 'picker-world');

  const picker = device.phone.getByRole('dialog', { name: 'Pick on map' });
  await picker.click({ position: { x: 100, y: 480 } });
  await device.getButton('Zoom to pin').click();
  await auditScreen(device, 'picker-pin');
  await device.getButton('Use this position').click();

  const [{ address, latitude, longitude }] = await editor.savePlace();
  expect(address).toBe(`${latitude.toFixed(5)}, ${longitude.toFixed(5)}`);
  expect(latitude).toBeLessThan(0);
  expect(longitude).toBeLessThan(0);
});

test('the picker changes a saved position only when a moved pin is confirmed', async ({
  device,
  editor,
}) => {
  const [savedPlace] = await device.launchWithPlaces([{ name: 'Office', address: 'Gate B' }]);
  const picker = device.phone.getByRole('dialog', { name: 'Pick on map' });
  await editor.openSavedPlace('Office');
  await device.getButton('Pick on map').click();
  await picker.click({ position: { x: 195, y: 250 } });
  await device.getButton('Back').click();
  await device.getButton('Pick on map').click();
  await device.getButton('Use this position').click();
  expect(await editor.savePlace()).toMatchObject([savedPlace]);

  await editor.openSavedPlace('Office');
  await device.getButton('Pick on map').click();
  await picker.click({ position: { x: 195, y: 250 } });
  await device.getButton('Use this position').click();
  const [{ latitude }] = await editor.savePlace();
  expect(latitude).toBeGreaterThan(savedPlace.latitude);
  expect(latitude).toBeLessThan(savedPlace.latitude + 0.01);
});

test.describe('a new address outside the circle', () => {
  async function saveNewAddress(device, editor, placeName) {
    await editor.openSavedPlace(placeName);
    await editor.chooseAddress(HOME_ADDRESS);
    await device.getButton('Save').click();
  }

  test.beforeEach(({ device }) => device.launchWithPlaces([{ name: 'Office' }]));

  test('is saved without a question if the place has no records', async ({ device, editor }) => {
    await saveNewAddress(device, editor, 'Office');
    await editor.waitUntilClosed();
    expect(await editor.readPlaces()).toMatchObject([{ address: HOME_ADDRESS }]);
  });

  test('leaves the records at the old address after "I moved"', async ({ device, editor }) => {
    await device.simulate('Go to Office', '+8 h', 'Leave Office');
    await saveNewAddress(device, editor, 'Office');
    await auditScreen(device, 'relocation');
    await device.getButton('I moved').click();

    await expect(device.getButton('Office, Inactive · counts days, 1 day this year')).toBeVisible();
    await expect(device.getButton('Office, Active · counts days, 0 days this year')).toBeVisible();
    expect(await editor.readPlaces()).toMatchObject([
      { address: OFFICE_ADDRESS, active: false },
      { address: HOME_ADDRESS, active: true },
    ]);
  });

  test('can only be a correction at the limit of 20 places', async ({ device, editor }) => {
    await device.simulate('Load 20 places');
    const [{ id }] = await editor.readPlaces();
    await saveNewAddress(device, editor, 'No 01');
    await expect(device.getText(/you have reached the limit of 20/)).toBeVisible();
    await expect(device.getButton('I moved')).toBeDisabled();
    await auditScreen(device, 'relocation-limit');

    await device.getButton('Correct the address').click();
    await expect(device.getText('20/20')).toBeVisible();
    const [correctedPlace] = await editor.readPlaces();
    expect(correctedPlace).toMatchObject({ id, address: HOME_ADDRESS, active: true });
  });
});
