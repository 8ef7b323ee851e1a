import {
  createVisit,
  getCard,
  getTotal,
  getYearPicker,
  HOME,
  openIncompleteOverview,
  openOverview,
  openSampleOverview,
  POOL,
} from './support/overview';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const OFFICE = { name: 'Office' };

const callVisitService = (device, methodName, place, localDate) =>
  device.page.evaluate(
    ([name, ...parameters]) => window.daymark.services.visits[name](...parameters),
    [methodName, place.id, localDate],
  );

test.describe('without records', () => {
  test('hides the picker and the export, and leads to the editor', async ({ device }) => {
    await openOverview(device, []);
    await expect(device.getText('No records yet')).toBeVisible();
    await expect(getYearPicker(device)).toBeHidden();
    await expect(device.getButton('Export')).toBeHidden();
    await expect(device.getText('Not recording')).toBeHidden();
    await auditScreen(device, 'overview-no-places');

    await device.getButton('Add your first place').click();
    await expect(device.phone.getByRole('heading', { name: 'New place' })).toBeVisible();
  });

  test('shows the status once a place exists, and leads to the calendar', async ({ device }) => {
    await openOverview(device, [OFFICE, HOME, { ...POOL, active: false }]);
    await expect(device.getText('No records yet')).toBeVisible();
    await expect(device.getText('Recording 2 places')).toBeVisible();
    await auditScreen(device, 'overview-no-records');

    await device.getButton('Mark days by hand').click();
    await expect(device.phone.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  });
});

test.describe('status card', () => {
  test('follows a visit across New Year until it expires', async ({ device }) => {
    await openOverview(device, [OFFICE], undefined, { startTime: '2025-12-31T22:10:00+01:00' });
    await device.simulate('Go to Office');
    await expect(device.getText('At Office since 22:10')).toBeVisible();
    await device.simulate('+8 h');
    await device.page.reload();
    await expect(device.getText('At Office since 22:10 yesterday')).toBeVisible();
    await expect(getTotal(device, 'Office', '1 day in 2025')).toBeVisible();
    await auditScreen(device, 'overview-first-visit');

    await device.simulate('+8 h', '+15 min');
    await expect(device.getText(/^At Office/)).toBeHidden();
    await expect(device.getText('Recording 1 place')).toBeVisible();
  });

  test('ignores a visit whose exit was lost', async ({ device }) => {
    await openOverview(device, [OFFICE, HOME]);
    await device.simulate('Go to Office', '+1 h');
    await device.setToggle('Drop geofence events', true);
    await device.simulate('Leave Office');
    await device.setToggle('Drop geofence events', false);
    await device.simulate('Go to Home');
    await expect(device.getText('At Home since 09:00')).toBeVisible();

    await device.setToggle('Drop geofence events', true);
    await device.simulate('+15 min');
    await device.setToggle('Drop geofence events', false);
    await device.simulate('Leave Home');
    await expect(device.getText('Ready for your next arrival')).toBeVisible();
  });

  test('reports that nothing is recorded without an active place', async ({ device }) => {
    await openOverview(device, [{ ...OFFICE, active: false }]);
    await expect(device.getText('Not recording')).toBeVisible();
    await expect(device.getText('Make a place active in Places to start')).toBeVisible();
  });
});

test('a pause stops the status, and its unrecorded dates lead to the calendar', async ({
  device,
}) => {
  const [office] = await openOverview(device, [OFFICE], undefined, {
    startTime: '2026-02-26T08:00:00+01:00',
  });
  await device.simulate('Go to Office');
  await device.selectOption('Location permission', 'While using');
  await expect(device.getText('Not recording')).toBeVisible();
  await expect(device.getText(/^At Office/)).toBeHidden();

  await device.simulate('+1 day', '+1 day', '+1 day');
  await expect(device.getButton('3 paused days in 2026 have no record')).toBeVisible();
  await auditScreen(device, 'overview-paused');

  await callVisitService(device, 'markDate', office, '2026-02-27');
  await device.getButton('2 paused days in 2026 have no record').click();
  await expect(device.getText('February 2026')).toBeVisible();
});

test('cards count in their own unit, and those with no records come last', async ({ device }) => {
  await openOverview(device, [HOME, { ...OFFICE, active: false }, POOL], (_home, ...places) =>
    places.flatMap((place) => [
      createVisit(place, '2026-01-05'),
      createVisit(place, '2026-01-05', { arrival: '18:00', departure: '19:00' }),
      createVisit(place, '2026-03-02'),
    ]),
  );
  await expect(device.phone.getByRole('group').getByRole('heading')).toHaveText([
    'Office (inactive)',
    'Pool',
    'Home',
  ]);
  await expect(getTotal(device, 'Office (inactive)', '2 days in 2026')).toBeVisible();
  await expect(getTotal(device, 'Pool', '3 visits in 2026')).toBeVisible();
  await expect(getTotal(device, 'Home', '0 days in 2026')).toBeVisible();
  await expect(getCard(device, 'Pool')).toContainText('Parkvej 3');
  await expect(
    getCard(device, 'Pool').getByRole('img', { name: 'Bar chart' }),
  ).toHaveAccessibleName(/January: 2 visits, February: 0 visits, March: 1 visit,/);
  await expect(getCard(device, 'Home').getByRole('img')).toHaveCount(0);
  await auditScreen(device, 'overview-units');
});

test('a tap on a total copies the number alone', async ({ device }) => {
  await device.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openOverview(device, [OFFICE], (office) => [
    createVisit(office, '2026-01-05'),
    createVisit(office, '2026-01-06'),
  ]);
  await getTotal(device, 'Office', '2 days in 2026').click();
  await expect(device.getText('Copied 2')).toBeVisible();
  expect(await device.page.evaluate(() => navigator.clipboard.readText())).toBe('2');
});

test('a month in the breakdown opens the calendar at that place and month', async ({ device }) => {
  await openSampleOverview(device);
  await device.simulate('Go to Office');
  await getYearPicker(device).selectOption('2025');
  await expect(getTotal(device, 'Office', '\\d+ days in 2025')).toBeVisible();
  await auditScreen(device, 'overview');

  const poolCard = getCard(device, 'Pool');
  await poolCard.getByRole('button', { name: 'By month' }).click();
  await poolCard.getByRole('button', { name: 'December' }).scrollIntoViewIfNeeded();
  await auditScreen(device, 'overview-breakdown');
  await poolCard.getByRole('button', { name: /^June: \d+ visit/ }).click();
  await expect(device.getText('June 2025')).toBeVisible();
  await expect(device.phone.getByRole('combobox').locator('option:checked')).toHaveText('Pool');
});

test.describe('year picker', () => {
  test('jumps to the newest year when the selected one loses its records', async ({ device }) => {
    const [office] = await openOverview(device, [OFFICE], (place) =>
      ['2022-02-01', '2024-02-01', '2024-02-02'].map((date) => createVisit(place, date)),
    );
    const options = getYearPicker(device).getByRole('option');
    await expect(options).toHaveText(['2024', '2022']);
    await expect(getTotal(device, 'Office', '2 days in 2024')).toBeVisible();
    await getYearPicker(device).selectOption('2022');
    await expect(getTotal(device, 'Office', '1 day in 2022')).toBeVisible();

    await callVisitService(device, 'unmarkDate', office, '2022-02-01');
    await expect(getTotal(device, 'Office', '2 days in 2024')).toBeVisible();
    await callVisitService(device, 'markDate', office, '2022-02-01');
    await expect(options).toHaveCount(2);
    await expect(getYearPicker(device)).toHaveValue('2024');
  });

  test('shows no total and allows no export while a year is loading', async ({ device }) => {
    await openSampleOverview(device);
    await device.page.reload();
    await expect(getTotal(device, 'Office', '\\d+ days in 2026')).toBeVisible();
    // A pending transaction holds the store's mutex, which blocks every read.
    await device.page.evaluate(
      () =>
        new Promise((resolveLocked) => {
          window.daymark.services.store.transact(
            () =>
              new Promise((resolve) => {
                window.releaseStore = resolve;
                resolveLocked();
              }),
          );
        }),
    );
    await getYearPicker(device).selectOption('2024');
    await expect(device.phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await expect(device.getText(/(days|visits) in 20/)).toHaveCount(0);
    await expect(device.getButton('Export')).toBeDisabled();
    await auditScreen(device, 'overview-loading');

    await device.page.evaluate(() => window.releaseStore());
    await expect(getTotal(device, 'Office', '\\d{3} days in 2024')).toBeVisible();
  });
});

test('an unreadable month marks every total until it is read', async ({ device }) => {
  await openIncompleteOverview(device);
  await expect(getTotal(device, 'Office', '1 day in 2026')).toContainText('may be too low');
  await expect(getTotal(device, 'Pool', '0 visits in 2026')).toContainText('may be too low');
  await device.getButton('By month').click();
  await expect(device.getButton('January: cannot be read')).toBeVisible();
  await auditScreen(device, 'overview-incomplete');

  await device.selectOption('Storage', 'Working');
  await device.getButton('Fix').click();
  await expect(getTotal(device, 'Office', '11 days in 2026')).toBeVisible();
  await expect(device.getText('may be too low')).toHaveCount(0);
});

test('20 places render as they scroll into view', async ({ device }) => {
  const getNumberedCard = (number) =>
    getCard(device, `Regional Distribution Centre North No ${number}`);
  await openSampleOverview(device, 'Load 20 places');
  await expect(getNumberedCard('01')).toBeVisible();
  await auditScreen(device, 'overview-20-places');
  await expect(getNumberedCard('20')).toHaveCount(0);

  await getNumberedCard('01').hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 2000);
    await expect(getNumberedCard('20')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
