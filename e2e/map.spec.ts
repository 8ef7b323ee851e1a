import { SAMPLE_ADDRESSES } from '../dev/sampleData/addresses';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const OFFICE = { name: 'Office', ...SAMPLE_ADDRESSES.office };
const HOME = { name: 'Home', ...SAMPLE_ADDRESSES.home, radiusM: 300 };
const OLD_FLAT = { name: 'Old flat', ...SAMPLE_ADDRESSES.formerHome, active: false };
const MOVE_HINT = 'Tap the new spot, or hold and drag the pin.';
/** A point of the map that is outside the selected circle and under no control. */
const OUTSIDE_POINT = { x: 40, y: 220 };

const getMap = ({ phone }) => phone.getByRole('group', { name: 'Map' });
const getCircles = (device) => getMap(device).locator('.map-circle');
const getDialog = ({ phone }, name) => phone.getByRole('dialog', { name, exact: true });
const getRegions = ({ page }) => page.evaluate(() => window.daymark.getDeviceState().regions);

async function openMap(device, places) {
  await device.launchWithPlaces(places);
  await device.openTab('Map');
}

async function selectPin(device, name) {
  await device.getButton(name).click();
  // A trial click waits until the sheet has stopped sliding.
  await getDialog(device, name).getByRole('button', { name: 'Save' }).click({ trial: true });
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragPointer({ page }, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 6 });
  // A pointer at rest starts no inertial pan.
  await page.waitForTimeout(150);
  await page.mouse.up();
}

async function setRadiusToLimit(device, limit) {
  const center = await getCenter(device.phone.getByRole('slider', { name: 'Radius' }));
  await dragPointer(device, center, { x: limit === 'maximum' ? 190 : -190, y: 0 });
}

test('without places, the map is not mounted and a button opens the editor', async ({ device }) => {
  await openMap(device, []);
  await expect(device.getText('Nothing on the map yet')).toBeVisible();
  await expect(device.phone.locator('.stand-in-map')).toHaveCount(0);
  await auditScreen(device, 'map-empty');
  await device.getButton('Add your first place').click();
  await expect(device.phone.getByRole('heading', { name: 'New place' })).toBeVisible();
});

test('each place has a pin and a circle to scale, grey if inactive', async ({ device }) => {
  await openMap(device, [OFFICE, HOME, OLD_FLAT]);
  await auditScreen(device, 'map');
  for (const name of ['Office', 'Home', 'Old flat (inactive)']) {
    await expect(device.getButton(name)).toBeInViewport({ ratio: 1 });
  }
  const [office, home, oldFlat] = await getCircles(device).all();
  await expect(office).toHaveCSS('stroke', 'rgb(157, 35, 234)');
  await expect(oldFlat).toHaveCSS('stroke', 'rgb(125, 131, 140)');

  const officeToHomeM = 1951;
  const [officeCenter, homeCenter] = [await getCenter(office), await getCenter(home)];
  const pixelsPerMeter =
    Math.hypot(officeCenter.x - homeCenter.x, officeCenter.y - homeCenter.y) / officeToHomeM;
  const homeDiameter = await home.evaluate((circle) => circle.getBBox().width);
  expect(homeDiameter / (2 * HOME.radiusM * pixelsPerMeter)).toBeCloseTo(1, 1);
});

test('the camera survives a tab switch, and fits a place added meanwhile', async ({ device }) => {
  await openMap(device, [OFFICE]);
  const pin = device.getButton('Office');
  await pin.click({ trial: true });
  const fittedCenter = await getCenter(pin);
  await dragPointer(device, { x: fittedCenter.x, y: fittedCenter.y + 80 }, { x: 90, y: 0 });
  await device.openTab('Info');
  await device.openTab('Map');
  await expect.poll(() => getCenter(pin)).toEqual({ ...fittedCenter, x: fittedCenter.x + 90 });
  const getDiameter = () => getCircles(device).evaluate((circle) => circle.getBBox().width);
  const fittedDiameter = await getDiameter();
  await pin.hover();
  await device.page.mouse.wheel(0, 200);
  await expect.poll(getDiameter).toBeLessThan(fittedDiameter);
  await device.getButton('Show all places').click();
  await expect.poll(() => getCenter(pin)).toEqual(fittedCenter);

  await device.openTab('Info');
  await device.page.evaluate((draft) => window.daymark.addPlace(draft), {
    name: 'Lisbon',
    latitude: 38.72,
    longitude: -9.14,
  });
  await device.openTab('Map');
  await expect(device.getButton('Lisbon')).toBeInViewport({ ratio: 1 });
  await expect(pin).toBeInViewport({ ratio: 1 });
  await auditScreen(device, 'map-continent');
});

test('the slider resizes the circle, and Save registers the geofence again', async ({ device }) => {
  await openMap(device, [OFFICE, HOME]);
  await selectPin(device, 'Office');
  await auditScreen(device, 'map-sheet');
  await setRadiusToLimit(device, 'maximum');
  await expect(device.getText('1000 m')).toBeVisible();
  await expect(getCircles(device).first()).toBeInViewport({ ratio: 0.99 });
  expect(await getRegions(device)).toMatchObject([{ radiusM: 150 }, { radiusM: 300 }]);

  await device.getButton('Save').click();
  await expect(device.getText('Office saved')).toBeVisible();
  await expect(getDialog(device, 'Office')).toBeHidden();
  expect(await getRegions(device)).toMatchObject([{ radiusM: 1000 }, { radiusM: 300 }]);
});

test('"Move here" makes the pin draggable, and "Cancel move" puts it back', async ({ device }) => {
  await openMap(device, [OFFICE]);
  await selectPin(device, 'Office');
  await device.getButton('Move here').click();
  await expect(device.getText(MOVE_HINT)).toBeVisible();
  await auditScreen(device, 'map-move');

  const pin = device.getButton('Office');
  const savedCenter = await getCenter(pin);
  await getMap(device).click({ position: OUTSIDE_POINT });
  await expect(device.getText(OFFICE.address)).toBeHidden();
  await device.getButton('Cancel move').click();
  await expect.poll(() => getCenter(pin)).toEqual(savedCenter);

  await device.getButton('Move here').click();
  await dragPointer(device, savedCenter, { x: 40, y: -40 });
  await expect(device.getText(OFFICE.address)).toBeVisible();
  await device.getButton('Save').click();
  await expect(device.getText('Office saved')).toBeVisible();
  const [region] = await getRegions(device);
  expect(region.latitude).toBeGreaterThan(OFFICE.latitude);
  expect(region.longitude).toBeGreaterThan(OFFICE.longitude);
});

test('moving a place with records outside its circle offers "I moved"', async ({ device }) => {
  await openMap(device, [OFFICE]);
  await device.simulate('Go to Office', '+8 h', 'Leave Office');
  const [formerRegion] = await getRegions(device);
  await selectPin(device, 'Office');
  await device.getButton('Move here').click();
  await getMap(device).click({ position: OUTSIDE_POINT });
  await device.getButton('Save').click();
  await device.getButton('I moved').click();
  await expect(device.getText('Office saved')).toBeVisible();

  const regions = await getRegions(device);
  expect(regions).toHaveLength(1);
  expect(regions[0].id).not.toBe(formerRegion.id);
  expect(regions[0].longitude).toBeLessThan(OFFICE.longitude);
  await selectPin(device, 'Office (inactive)');
  await expect(device.getText(OFFICE.address)).toBeVisible();
});

test('a pin moved outside its circle gets its address, or else its coordinates', async ({
  device,
}) => {
  await openMap(device, [{ ...OFFICE, address: 'Former address', radiusM: 50 }]);
  await selectPin(device, 'Office');
  await device.getButton('Move here').click();
  await device.selectOption('Geocoder', 'Error');
  await getMap(device).click({ position: OUTSIDE_POINT });
  await expect(device.getText(/^55\.67\d+, 12\.58\d+$/)).toBeVisible();

  await device.selectOption('Geocoder', 'Slow results');
  await getMap(device).click({ position: { ...OUTSIDE_POINT, x: 350 } });
  await device.getButton('Save').click();
  await device.getButton('Choose a place').click();
  await expect(getDialog(device, 'Choose a place')).toContainText(OFFICE.address);
});

test('unsaved changes are discarded only after a confirmation', async ({ device }) => {
  await openMap(device, [OFFICE]);
  await selectPin(device, 'Office');
  await getMap(device).click({ position: OUTSIDE_POINT });
  await expect(getDialog(device, 'Office')).toBeHidden();

  await selectPin(device, 'Office');
  await setRadiusToLimit(device, 'minimum');
  await getMap(device).click({ position: OUTSIDE_POINT });
  await device.getButton('Keep editing').click();
  await device.openTab('Info');
  await device.openTab('Map');
  await expect(device.getText('50 m')).toBeVisible();

  await device.getButton('Close').click();
  await device.getButton('Discard').click();
  await selectPin(device, 'Office');
  await expect(device.getText('150 m')).toBeVisible();
});

test('a failed save is shown and keeps the changes', async ({ device, expectedErrors }) => {
  expectedErrors.push(/Simulated write failure/);
  await openMap(device, [OFFICE]);
  await selectPin(device, 'Office');
  await setRadiusToLimit(device, 'minimum');
  await device.selectOption('Storage', 'Writes fail');
  await device.getButton('Save').click();
  await expect(device.phone.getByText('That could not be saved.')).toBeVisible();

  await device.selectOption('Storage', 'Working');
  await device.getButton('Save').click();
  await expect.poll(() => getRegions(device)).toMatchObject([{ radiusM: 50 }]);
});

test('deleting the selected place closes its sheet', async ({ device }) => {
  const [office] = await device.launchWithPlaces([OFFICE, HOME]);
  await device.openTab('Map');
  await selectPin(device, 'Office');
  await setRadiusToLimit(device, 'minimum');
  await device.page.evaluate((id) => window.daymark.services.places.deletePlace(id), office.id);
  await expect(getDialog(device, 'Office')).toBeHidden();
  await selectPin(device, 'Home');
  await expect(device.getText('300 m')).toBeVisible();
});

test('the list selects any of 20 places, below a banner', async ({ device }) => {
  await openMap(device, []);
  await device.simulate('Load 20 places');
  await device.selectOption('Location permission', 'While using');
  await device.openTab('Map');
  await expect(getCircles(device)).toHaveCount(20);
  await auditScreen(device, 'map-20-places');

  const lastName = await getMap(device).getByRole('button').last().getAttribute('aria-label');
  await device.getButton('Choose a place').click();
  await auditScreen(device, 'map-list');
  await getDialog(device, 'Choose a place').getByRole('button', { name: lastName }).click();
  await expect(getDialog(device, lastName)).toBeVisible();
  await auditScreen(device, 'map-long-name');
});
