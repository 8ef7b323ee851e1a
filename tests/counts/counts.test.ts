import { groupDayRecords, summarizeYear } from '@/domain/counts';
import { createPlace } from '@/domain/place';
import { createAutomaticVisit, createManualVisit } from '@/domain/visit';

import { POOL } from '../support/testDevice';

const NOW = '2026-03-02T20:00:00.000+01:00';
const pool = createPlace('pool', POOL, NOW);
const manualVisit = createManualVisit(pool.id, '2026-03-02', NOW);

let visitCount = 0;
function createVisit(arrivalTime, departureTime, changes = {}) {
  const toTimestamp = (time) => time && `2026-03-02T${time}:00.000+01:00`;
  const visit = createAutomaticVisit(`visit-${visitCount++}`, pool.id, toTimestamp(arrivalTime));
  return { ...visit, leftAt: toTimestamp(departureTime), ...changes };
}

const summarizeVisits = (visits, place = pool) =>
  summarizeYear(place.id, 2026, groupDayRecords([place], visits, NOW));

test.each([
  ['separate visits', [createVisit('08:00', '09:00'), createVisit('10:00', '11:00')], 2],
  ['visits that only touch', [createVisit('08:00', '09:00'), createVisit('09:00', '10:00')], 2],
  [
    'an overlap chain',
    [createVisit('09:30', '11:00'), createVisit('08:00', '09:00'), createVisit('08:30', '10:00')],
    1,
  ],
  [
    'visits inside a longer one',
    [createVisit('08:00', '16:00'), createVisit('09:00', '10:00'), createVisit('11:00', '12:00')],
    1,
  ],
  ['a visit during an open one', [createVisit('08:00', null), createVisit('10:00', '11:00')], 1],
  [
    'simultaneous zero-length visits',
    [createVisit('08:00', '08:00'), createVisit('08:00', '08:00')],
    1,
  ],
  [
    'an overlap across UTC offsets',
    [
      createVisit('08:00', '09:00'),
      createVisit('08:30', '09:30', { arrivedAt: '2026-03-02T16:30:00.000+09:00' }),
    ],
    1,
  ],
  ['a manual and an automatic visit', [manualVisit, createVisit('08:00', '09:00')], 2],
  [
    'a chain whose link is deleted',
    [
      createVisit('08:00', '09:00'),
      createVisit('08:30', '10:00', { deleted: true }),
      createVisit('09:30', '11:00'),
    ],
    2,
  ],
])('visits mode counts %s', (_caseName, visits, expectedCount) => {
  expect(summarizeVisits(visits).count).toBe(expectedCount);
});

test('live visits of a deleted place are not counted', () => {
  expect(summarizeVisits([manualVisit], { ...pool, deleted: true }).count).toBe(0);
});

test.each([
  ['a 4-minute stay', [createVisit('08:00', '08:04')], 1],
  ['a 5-minute stay', [createVisit('08:00', '08:05')], 0],
  ['an estimated arrival', [createVisit('08:00', '16:00', { arrivalEstimated: true })], 1],
  ['a confirmed short stay', [createVisit('08:00', '08:04', { confirmed: true })], 0],
  [
    'a short stay and a long one',
    [createVisit('08:00', '08:04'), createVisit('09:00', '16:00')],
    0,
  ],
  ['a short stay and a manual visit', [createVisit('08:00', '08:04'), manualVisit], 0],
])('the review count of a day with %s', (_caseName, visits, expectedCount) => {
  expect(summarizeVisits(visits).reviewDayCount).toBe(expectedCount);
});
