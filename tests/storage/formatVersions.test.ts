import { createManualVisit } from '@/domain/visit';

import version1Values from '../fixtures/storage-v1.json';
import { createTestDevice } from '../support/testDevice';

// A fixture is the storage of a released version. Add one per version, and never regenerate it.

test('format version 1 opens whole', async () => {
  const device = await createTestDevice([], '2026-01-06T17:00:00.000+01:00');
  for (const [key, value] of Object.entries(version1Values)) device.values.set(key, value);
  await device.services.setAppActive(true);

  const { counts, pausedDates, visits } = await device.readReport();
  expect(counts).toEqual({
    2025: { 'Büro "Nord" 🏢': 8, Pool: 2 },
    2026: { 'Büro "Nord" 🏢': 5, Pool: 1 },
  });
  expect(pausedDates).toEqual(['2026-01-05', '2026-01-06']);
  // The fixture holds this visit as open, and its exit as a deferred transition.
  expect(visits.at(-1).leftAt).toBe('2026-01-06T16:00:00.000+01:00');

  const { state, visits: storedVisits } = await device.readRecords();
  expect(state).toMatchObject({
    places: [{ deleted: false }, { name: 'Home', deleted: true }, { mode: 'visits' }],
    settings: { hasCompletedIntro: true, themePreference: 'dark' },
    sync: { syncUserId: 'user-1', cursors: { 'user-1/visits': 1767600000000000 } },
  });
  expect(storedVisits.filter((visit) => visit.deleted && visit.isDirty)).toHaveLength(2);

  const manualVisit = storedVisits.find(({ localDate }) => localDate === '2025-11-03');
  expect(createManualVisit(manualVisit.placeId, '2025-11-03', device.now).id).toBe(manualVisit.id);
  expect(device.errorMessages).toEqual([]);
});
