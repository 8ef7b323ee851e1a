import { groupDayRecords } from '@/domain/counts';
import { listLogItems } from '@/domain/recordLog';
import { createAutomaticVisit, createManualVisit } from '@/domain/visit';

const NOW = '2026-03-23T12:00:00.000+01:00';
const PLACES = [
  { id: 'office', mode: 'days' },
  { id: 'pool', mode: 'visits' },
];

const createVisit = (id, localDate, time = '08:00', placeId = 'office') =>
  createAutomaticVisit(id, placeId, `${localDate}T${time}:00.000+01:00`);
const createPause = (firstDate, lastDate) => ({ firstDate, lastDate, isSuspected: false });

function listKeys(visits, pauses = [], hasOlderRecords = false) {
  const dayRecords = groupDayRecords(PLACES, visits, NOW);
  return listLogItems(dayRecords, pauses, hasOlderRecords).map(({ key }) => key);
}

test('lists the visits of all places newest first, under one header per date', () => {
  const visits = [
    createVisit('morning', '2026-03-20'),
    createVisit('december', '2025-12-31'),
    createVisit('evening', '2026-03-20', '19:00'),
    createVisit('noon', '2026-03-20', '12:00', 'pool'),
    { ...createManualVisit('pool', '2026-03-20', NOW), id: 'manual' },
  ];
  expect(listKeys(visits)).toEqual([
    ...['2026-03-20', 'evening', 'noon', 'morning', 'manual'],
    ...['2025-12-31', 'december'],
  ]);
});

test('orders the visits of one date by instant across UTC offsets', () => {
  const visits = [
    createAutomaticVisit('earlier', 'office', '2026-03-20T15:00:00.000+09:00'),
    createVisit('later', '2026-03-20', '09:00', 'pool'),
  ];
  expect(listKeys(visits)).toEqual(['2026-03-20', 'later', 'earlier']);
});

test('puts a pause before the visits of its last date', () => {
  const visits = [createVisit('after', '2026-03-20'), createVisit('during', '2026-03-19')];
  const keys = listKeys(visits, [createPause('2026-03-16', '2026-03-19')]);
  expect(keys).toEqual(['2026-03-20', 'after', 'pause-0', '2026-03-19', 'during']);
});

test('lists pauses newest first when there are no visits', () => {
  const pauses = [
    createPause('2026-01-01', '2026-01-02'),
    createPause('2026-03-01', '2026-03-19'),
    createPause('2026-03-19', '2026-03-19'),
  ];
  expect(listKeys([], pauses)).toEqual(['pause-2', 'pause-1', 'pause-0']);
});

test('loading an older month only appends rows', () => {
  const marchVisit = createVisit('march', '2026-03-02');
  const pauses = [createPause('2026-01-05', '2026-01-09'), createPause('2026-03-05', '2026-03-06')];
  const firstPage = listKeys([marchVisit], pauses, true);
  expect(firstPage).toEqual(['pause-1', '2026-03-02', 'march']);

  const allKeys = listKeys([marchVisit, createVisit('february', '2026-02-02')], pauses);
  expect(allKeys).toEqual([...firstPage, '2026-02-02', 'february', 'pause-0']);
});
