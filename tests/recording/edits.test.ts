import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { PlaceLimitError } from '@/services/records/placeService';
import { hasVisits } from '@/services/records/queries';

import { createTestDevice, HOME, OFFICE } from '../support/testDevice';

test('the limit of 20 counts inactive places and not deleted ones', async () => {
  const device = await createTestDevice([OFFICE, ...Array(18).fill({ ...HOME, active: false })]);
  const results = await Promise.allSettled([device.addPlace(HOME), device.addPlace(HOME)]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);

  await expect(device.services.places.relocatePlace(device.placeIds.Office, HOME)).rejects.toThrow(
    PlaceLimitError,
  );
  expect(device.regions.map(({ id }) => id)).toContain(device.placeIds.Office);

  await device.services.places.deletePlace(device.placeIds.Home);
  await expect(device.services.places.addPlace(HOME)).resolves.toMatchObject({ name: 'Home' });
});

test('an invalid change is rejected and stores nothing', async () => {
  const device = await createTestDevice();
  await expect(
    device.services.places.updatePlace(device.placeIds.Office, { name: 'HQ', radiusM: 12 }),
  ).rejects.toThrow('radiusM');
  expect(device.getSnapshot().state.places).toMatchObject([{ name: 'Office', radiusM: 150 }]);
});

test('relocating ends the open visit, keeps the old address and monitors only the new place', async () => {
  const device = await createTestDevice();
  await device.sendEvent('enter');
  device.advanceClock(HOUR_MS);
  const newPlace = await device.services.places.relocatePlace(device.placeIds.Office, HOME);

  expect(device.getSnapshot().state.places[0]).toMatchObject({ ...OFFICE, active: false });
  expect(device.regions.map(({ id }) => id)).toEqual([newPlace.id]);
  expect((await device.readReport()).visits).toMatchObject([
    { leftAt: device.now, departureEstimated: true },
  ]);
  expect(await hasVisits(device.services.store, device.placeIds.Office)).toBe(true);
  expect(await hasVisits(device.services.store, newPlace.id)).toBe(false);
});

test('deleting the last place stops geofencing', async () => {
  const device = await createTestDevice();
  await device.services.places.deletePlace(device.placeIds.Office);
  await device.sendEvent('enter');
  expect(device.regions).toEqual([]);
  expect((await device.readRecords()).visits).toEqual([]);
});

test('marking a date again revives one record, whose updatedAt advances on a clock set back', async () => {
  const device = await createTestDevice();
  const versions = [];
  for (const methodName of ['markDate', 'unmarkDate', 'markDate']) {
    await device.services.visits[methodName](device.placeIds.Office, '2026-01-05');
    versions.push(...(await device.readRecords()).visits);
    device.advanceClock(-DAY_MS);
  }
  expect(versions).toMatchObject([
    {
      arrivedAt: '2026-01-05T00:00:00.000+01:00',
      deleted: false,
      updatedAt: '2026-03-02T07:00:00.000Z',
    },
    { id: versions[0].id, deleted: true, updatedAt: '2026-03-02T07:00:00.001Z' },
    { id: versions[0].id, deleted: false, updatedAt: '2026-03-02T07:00:00.002Z' },
  ]);
});

test('the stored 16-hour close advances updatedAt by 1 ms', async () => {
  const device = await createTestDevice();
  await device.sendEvent('enter');
  device.advanceClock(DAY_MS);
  await device.checkHealth();
  expect((await device.readRecords()).visits).toMatchObject([
    {
      leftAt: '2026-03-03T00:00:00.000+01:00',
      departureEstimated: true,
      updatedAt: '2026-03-02T07:00:00.001Z',
    },
  ]);
});

test('an arrival at a neighbouring place does not end the visit', async () => {
  const device = await createTestDevice([
    OFFICE,
    { ...OFFICE, name: 'Canteen', latitude: OFFICE.latitude + 0.004 },
  ]);
  await device.sendEvent('enter');
  device.advanceClock(4 * HOUR_MS);
  await device.recordVisit(30 * MINUTE_MS, 'Canteen');
  await device.sendEvent('enter');
  expect((await device.readReport()).visits).toMatchObject([
    { placeName: 'Office', leftAt: null },
    { placeName: 'Canteen' },
  ]);
});

test('jitter across New Year reopens the visit of the old year', async () => {
  const device = await createTestDevice([OFFICE], '2025-12-31T22:00:00.000+01:00');
  await device.recordVisit(118 * MINUTE_MS);
  device.advanceClock(5 * MINUTE_MS);
  await device.recordVisit(HOUR_MS);
  expect(await device.readReport()).toMatchObject({
    visits: [{ localDate: '2025-12-31', leftAt: '2026-01-01T01:03:00.000+01:00' }],
  });
});
