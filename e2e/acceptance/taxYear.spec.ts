import { SAMPLE_ADDRESSES } from '@/dev/sampleData/addresses';
import { addDays, listDates } from '@/domain/time';

import { createAccount, signIn } from '../support/account';
import { downloadCsv, sumCounted } from '../support/csv';
import { expect } from '../support/fixtures';
import { HOME_ADDRESS, test } from '../support/placeEditor';
import { expectTotal, getDay } from './steps';

const { office, home, formerHome } = SAMPLE_ADDRESSES;
const TOKYO = { address: 'Marunouchi 1, Tokyo', latitude: 35.6812, longitude: 139.7671 };
const MOVING_DATE = '2026-06-13';

const listWeekdays = (firstDate, lastDate) =>
  listDates(firstDate, lastDate).filter((date) => new Date(date).getUTCDay() % 6 !== 0);

/** `moves` are pairs of an ISO timestamp and the position that the phone reaches then. */
const travel = ({ page }, moves) =>
  page.evaluate(async (moveList) => {
    for (const [timestamp, position] of moveList) {
      await window.daymark.advanceClockTo(Date.parse(timestamp));
      await window.daymark.moveDevice(position);
    }
  }, moves);

const listDayShiftMoves = (date) => [
  [`${date}T07:00Z`, office],
  [`${date}T16:00Z`, date < MOVING_DATE ? formerHome : home],
];
const listNightShiftMoves = (date) => [
  [`${date}T20:30Z`, office],
  [`${addDays(date, 1)}T05:00Z`, home],
];

test('a tax year with a move, night shifts, a pause and a trip exports the right totals on a second phone', async ({
  device,
  editor,
  createDevice,
}) => {
  test.setTimeout(900_000);
  const springDates = listWeekdays('2026-01-05', MOVING_DATE);
  const nightShiftDates = listWeekdays('2026-08-24', '2026-09-04');
  const pausedDates = listWeekdays('2026-09-14', '2026-09-18');
  const autumnDates = listWeekdays('2026-10-12', '2026-12-31');

  await device.launchWithPlaces(
    [{ name: 'Office' }, { name: 'Home', ...formerHome }, { name: 'Tokyo', ...TOKYO }],
    { startTime: '2026-01-04T12:00:00+01:00' },
  );
  await travel(device, [
    ...springDates.flatMap(listDayShiftMoves),
    [`${MOVING_DATE}T10:00Z`, home],
  ]);

  await editor.openSavedPlace('Home');
  await editor.chooseAddress(HOME_ADDRESS);
  await device.getButton('Save').click();
  await device.getButton('I moved').click();
  await editor.waitUntilClosed();

  await travel(device, [
    ...nightShiftDates.flatMap(listNightShiftMoves),
    ['2026-09-13T18:00Z', home],
  ]);

  await device.selectOption('Location permission', 'Denied');
  await travel(device, pausedDates.flatMap(listDayShiftMoves));
  await device.selectOption('Location permission', 'Always');
  await device.openTab('Overview');
  await device.getButton(/paused days in 2026 have no record/).click();
  for (const date of pausedDates) await getDay(device, `${date.slice(8)} September 2026`).click();

  // Both arrivals fall on one date in UTC and in Copenhagen, and on two in Tokyo.
  await device.selectOption('Time zone', 'Asia/Tokyo');
  const hotel = { latitude: 35.7, longitude: 139.7 };
  await travel(device, [
    ['2026-10-05T13:00+09:00', TOKYO],
    ['2026-10-05T18:00+09:00', hotel],
    ['2026-10-06T06:30+09:00', TOKYO],
    ['2026-10-06T15:00+09:00', hotel],
  ]);
  await device.selectOption('Time zone', 'Europe/Copenhagen');
  await travel(device, autumnDates.flatMap(listDayShiftMoves));

  const credentials = await createAccount(device);
  await expect(device.getText(/^Last synced/)).toBeVisible({ timeout: 120_000 });
  const secondDevice = await createDevice();
  await secondDevice.launchWithPlaces([], { startTime: '2027-01-04T12:00:00+01:00' });
  await signIn(secondDevice, credentials);
  await expect(secondDevice.getText(/^Last synced/)).toBeVisible({ timeout: 120_000 });

  const expectedTotals = {
    Office: [springDates, nightShiftDates, pausedDates, autumnDates].flat().length,
    Home: springDates.length,
    // The moving day, and the estimated arrival when tracking resumes at home.
    'Home (2)': nightShiftDates.length + autumnDates.length + 2,
    Tokyo: 2,
  };
  await expectTotal(device, 'Office', `${expectedTotals.Office} days in 2026`);
  await expectTotal(secondDevice, 'Office', `${expectedTotals.Office} days in 2026`);

  const { rows } = await downloadCsv(secondDevice);
  const exportedTotals = Object.fromEntries(
    rows.map(({ place }) => [place, sumCounted(rows, place)]),
  );
  expect(exportedTotals).toEqual(expectedTotals);
});
