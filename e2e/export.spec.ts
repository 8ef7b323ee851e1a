import {
  createVisit,
  getTotal,
  getYearPicker,
  openIncompleteOverview,
  openOverview,
  openSampleOverview,
  POOL,
} from './support/overview';
import { auditScreen } from './support/auditScreen';
import { downloadCsv, sumCounted } from './support/csv';
import { expect, test } from './support/fixtures';

test('counted sums to the total of each card in the selected year', async ({ device }) => {
  await openSampleOverview(device);
  for (const year of ['2024', '2025']) {
    await getYearPicker(device).selectOption(year);
    const { fileName, rows } = await downloadCsv(device);
    expect(fileName).toBe(`daymark-${year}.csv`);
    expect(new Set(rows.map(({ date }) => date.slice(0, 4)))).toEqual(new Set([year]));
    for (const name of ['Office', 'Home', 'Pool', 'Old flat']) {
      const total = `${sumCounted(rows, name)} (days|visits) in ${year}`;
      await expect(getTotal(device, new RegExp(`^${name}`), total)).toBeVisible();
    }
  }
});

test('repeated and overlapping visits are counted as on the cards, in both modes', async ({
  device,
}) => {
  await openOverview(device, [{ name: 'Office' }, POOL], (...places) =>
    places.flatMap((place) => [
      createVisit(place, '2026-01-05'),
      createVisit(place, '2026-01-05', { arrival: '08:01' }),
      createVisit(place, '2026-01-05', { arrival: '18:00', departure: '19:00' }),
    ]),
  );
  await expect(getTotal(device, 'Office', '1 day in 2026')).toBeVisible();
  await expect(getTotal(device, 'Pool', '2 visits in 2026')).toBeVisible();
  const { rows } = await downloadCsv(device);
  expect(rows).toHaveLength(6);
  expect([sumCounted(rows, 'Office'), sumCounted(rows, 'Pool')]).toEqual([1, 2]);
});

test('a recorded night shift is exported with the date of its departure', async ({ device }) => {
  await openOverview(device, [{ name: 'Office' }], undefined, {
    startTime: '2025-12-31T22:00:00+01:00',
  });
  await device.simulate('Go to Office', '+8 h', 'Leave Office');
  expect((await downloadCsv(device)).content).toBe(
    '\uFEFFplace,address,date,arrival,departure,minutes,source,note,counted\r\n' +
      'Office,"Havnegade 12, 1058 Copenhagen",2025-12-31,2025-12-31 22:00,2026-01-01 06:00,480,auto,,1',
  );
});

test('special characters are displayed and exported as text', async ({ device }) => {
  const names = ['Café "Blå", 2; 🏊', '=1+1', '=1+1'];
  await openOverview(
    device,
    names.map((name) => ({ name })),
    (...places) => places.map((place) => createVisit(place, '2026-01-05')),
  );
  await expect(device.phone.getByRole('group').getByRole('heading')).toHaveText(names);
  const { rows } = await downloadCsv(device);
  expect(rows.map(({ place }) => place)).toEqual([names[0], "'=1+1", "'=1+1 (2)"]);
});

test('a year with an unreadable month is not exported', async ({ device }) => {
  await openIncompleteOverview(device);
  await device.getButton('Export').click();
  await expect(device.phone.getByRole('dialog')).toHaveAccessibleName(
    '2026 cannot be exported yet',
  );
  await auditScreen(device, 'export-refused');
  await device.getButton('Close').click();

  await device.selectOption('Storage', 'Working');
  await device.getButton('Fix').click();
  await expect(getTotal(device, 'Office', '11 days in 2026')).toBeVisible();
  expect((await downloadCsv(device)).rows).toHaveLength(11);
});

test.describe('in a locale with a decimal comma', () => {
  test.use({ locale: 'da-DK' });

  test('the delimiter is a semicolon', async ({ device }) => {
    await openOverview(device, [POOL], (pool) => [createVisit(pool, '2026-01-05')]);
    expect((await downloadCsv(device)).content).toContain('\r\nPool;Parkvej 3;2026-01-05;');
  });
});
