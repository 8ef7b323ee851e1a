import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const LIMIT_NOTE = 'Limit of 20 places reached';

const getRow = (device, name) => device.phone.getByRole('button', { name: `${name}, ` });

async function swipeRow(device, name, distancePx = 160) {
  const row = getRow(device, name);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await device.page.mouse.down();
  await device.page.mouse.move(x + width / 2 - distancePx, y + height / 2, { steps: 12 });
  await device.page.mouse.up();
}

async function openPlaces(device, places) {
  await device.launchWithPlaces(places);
  await device.openTab('Places');
}

test('a row shows the state, the mode and the count for this year', async ({ device }) => {
  await device.launchWithPlaces(
    [
      { name: 'Office' },
      { name: 'Pool', mode: 'visits', latitude: 55.7 },
      { name: 'Old flat', active: false, latitude: 55.6 },
    ],
    { startTime: '2026-12-31T08:00:00+01:00' },
  );
  await device.openTab('Places');
  await device.simulate('Go to Office', '+1 h', 'Go to Pool', '+1 h');
  await device.simulate('Go to Office', '+1 h', 'Go to Pool', '+1 h', 'Leave Pool');

  await expect(device.getText('3/20')).toBeVisible();
  await expect(device.getButton('Office, Active · counts days, 1 day this year')).toBeVisible();
  await expect(device.getButton('Pool, Active · counts visits, 2 visits this year')).toBeVisible();
  await expect(getRow(device, 'Old flat')).toContainText('Inactive · counts days0this year');

  await device.simulate('+8 h', '+8 h');
  await expect(device.getButton('Office, Active · counts days, 0 days this year')).toBeVisible();
});

test('a swipe deletes a place after a warning about its records', async ({ device }) => {
  await device.launch();
  await device.simulate('Load sample years');
  await device.openTab('Places');
  await auditScreen(device, 'places');

  await swipeRow(device, 'Office');
  await expect(device.getText(/All its records will be removed/)).toBeVisible();
  await auditScreen(device, 'places-delete');
  await device.getButton('Cancel').click();
  await expect(getRow(device, 'Office')).toBeVisible();

  for (const name of ['Office', 'Pool']) {
    await swipeRow(device, name);
    await device.getButton('Delete').click();
    await expect(getRow(device, name)).toBeHidden();
  }
  await device.page.reload();
  await device.openTab('Places');
  await expect(device.getText('2/20')).toBeVisible();
});

test('a short swipe neither deletes nor opens a place', async ({ device }) => {
  await openPlaces(device, [{ name: 'Office' }]);
  await swipeRow(device, 'Office', 24);
  await getRow(device, 'Office').click();
  await expect(device.getText('Edit place')).toBeVisible();
  await expect(device.getText('Delete “Office”?')).toBeHidden();
});

test('a failed deletion is shown and keeps the place', async ({ device, expectedErrors }) => {
  expectedErrors.push(/Simulated write failure/);
  await openPlaces(device, [{ name: 'Office' }]);
  await device.selectOption('Storage', 'Writes fail');
  await swipeRow(device, 'Office');
  await device.getButton('Delete').click();
  await expect(device.getText('“Office” could not be deleted. Please try again.')).toBeVisible();
  await expect(getRow(device, 'Office')).toBeVisible();
});

test('the editor deletes a place without a gesture', async ({ device }) => {
  await openPlaces(device, [{ name: 'Office' }]);
  await getRow(device, 'Office').click();
  await device.phone.getByRole('textbox', { name: 'Name' }).fill('Unsaved name');
  await device.getButton('Delete place').click();
  await expect(device.getText('Delete “Office”?')).toBeVisible();
  await device.getButton('Delete').click();
  await expect(device.getButton('Add your first place')).toBeVisible();
});

test('the + button is disabled at 20 places, until one is deleted', async ({ device }) => {
  await device.launch();
  await device.simulate('Load 20 places');
  await device.openTab('Places');
  await expect(device.getText('20/20')).toBeVisible();
  await expect(device.getText(LIMIT_NOTE)).toBeVisible();
  await expect(device.getButton('Add place')).toBeDisabled();
  await auditScreen(device, 'places-limit');

  await swipeRow(device, 'No 01');
  await device.getButton('Delete').click();
  await expect(device.getText(LIMIT_NOTE)).toBeHidden();
  await expect(device.getButton('Add place')).toBeEnabled();
});

test('an active place beyond the monitored 20 says that it is not recording', async ({
  device,
}) => {
  await device.launch();
  await device.page.evaluate(() => {
    const { generateUniformRecords, loadRecords, services } = window.daymark;
    const options = { placeCount: 21, yearCount: 1, visitCount: 0 };
    const { places } = generateUniformRecords(services.clock.getNow(), options);
    return loadRecords({ places: places.map((place) => ({ ...place, active: true })), visits: [] });
  });
  await device.openTab('Places');
  await expect(getRow(device, 'No 21')).toContainText('Not recording');
  await expect(device.getText(/^Not recording/)).toHaveCount(1);
  await getRow(device, 'No 21').scrollIntoViewIfNeeded();
  await auditScreen(device, 'places-unmonitored');

  await getRow(device, 'No 20').click();
  await device.phone.getByRole('switch', { name: 'Active' }).uncheck();
  await device.getButton('Save').click();
  await expect(getRow(device, 'No 21')).not.toContainText('Not recording');
});
