import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { DEFAULT_DRAFT } from '@/dev/sampleData/generateRecords';
import { groupDayRecords, summarizeYear } from '@/domain/counts';
import { createYearCsv } from '@/domain/csv';
import { createPlace, placeDraftSchema } from '@/domain/place';
import { addMilliseconds } from '@/domain/time';
import { createAutomaticVisit, createManualVisit } from '@/domain/visit';

const NOW = '2026-11-02T12:00:00.000+01:00';
const PROPERTY_OPTIONS = { seed: 2026, numRuns: 500 };

const createPlaces = (drafts) =>
  drafts.map((draft, index) => createPlace(`place-${index}`, { ...DEFAULT_DRAFT, ...draft }, NOW));

function createVisit(arrivedAt, leftAt, changes = {}) {
  return { ...createAutomaticVisit(arrivedAt, 'place-0', arrivedAt), leftAt, ...changes };
}

function exportYear(places, visits, usesDecimalComma = false) {
  const dayRecords = groupDayRecords(places, visits, NOW);
  const content = createYearCsv({ year: 2026, places, dayRecords, usesDecimalComma });
  const { data: rows, errors } = parse(content, {
    header: true,
    skipEmptyLines: true,
    delimiter: usesDecimalComma ? ';' : ',',
  });
  expect(errors).toEqual([]);
  return { content, rows, dayRecords };
}

const exportVisits = (visits, draft = {}) => exportYear(createPlaces([draft]), visits).rows;

/** Exports one manual visit per draft. */
function exportPlaces(drafts, usesDecimalComma = false) {
  const places = createPlaces(drafts);
  const visits = places.map(({ id }) => createManualVisit(id, '2026-01-05', NOW));
  return exportYear(places, visits, usesDecimalComma);
}

describe('file', () => {
  test.each([
    [false, ','],
    [true, ';'],
  ])(
    'usesDecimalComma=%s selects "%s", and both delimiters are quoted',
    (usesDecimalComma, delimiter) => {
      const { content } = exportPlaces([{ name: 'A; B', address: 'C, D' }], usesDecimalComma);
      const expectedContent =
        '\uFEFFplace|address|date|arrival|departure|minutes|source|note|counted\r\n' +
        '"A; B"|"C, D"|2026-01-05||||manual|all day|1';
      expect(content).toBe(expectedContent.replaceAll('|', delimiter));
    },
  );

  test('holds the live visits of the year in arrival order', () => {
    const rows = exportVisits([
      createVisit('2026-02-02T18:00:00+01:00', '2026-02-02T19:00:00+01:00'),
      createVisit('2026-02-02T08:00:00+01:00', '2026-02-02T09:00:00+01:00'),
      createVisit('2026-01-09T08:00:00+01:00', '2026-01-09T09:00:00+01:00'),
      createVisit('2026-01-08T08:00:00+01:00', '2026-01-08T09:00:00+01:00', { deleted: true }),
      createVisit('2025-12-31T22:00:00+01:00', '2026-01-01T06:00:00+01:00'),
    ]);
    expect(rows.map(({ arrival }) => arrival)).toEqual([
      '2026-01-09 08:00',
      '2026-02-02 08:00',
      '2026-02-02 18:00',
    ]);
  });
});

describe('row', () => {
  test.each([
    [
      'a night shift',
      createVisit('2026-01-31T22:00:00+01:00', '2026-02-01T06:00:59+01:00'),
      { date: '2026-01-31', departure: '2026-02-01 06:00', minutes: '480', note: '' },
    ],
    [
      'the start of summer time',
      createVisit('2026-03-28T22:00:00+01:00', '2026-03-29T06:00:00+02:00'),
      { departure: '2026-03-29 06:00', minutes: '420', note: 'clock went forward 60 min' },
    ],
    [
      'the end of summer time',
      createVisit('2026-10-25T02:40:00+02:00', '2026-10-25T02:10:00+01:00'),
      { departure: '2026-10-25 02:10', minutes: '30', note: 'clock went back 60 min' },
    ],
    [
      'an open visit',
      createVisit('2026-11-02T08:00:00+01:00', null),
      { departure: '', minutes: '', note: 'ongoing' },
    ],
    [
      'an expired visit',
      createVisit('2026-11-01T09:00:00+01:00', null),
      { departure: '2026-11-02 01:00', minutes: '960', note: 'closed after 16 h' },
    ],
    [
      'a short stay',
      createVisit('2026-01-05T08:00:00+01:00', '2026-01-05T08:00:30+01:00'),
      { minutes: '0', note: 'short stay, worth checking' },
    ],
    [
      'a confirmed estimate',
      createVisit('2026-01-05T08:00:00+01:00', '2026-01-05T09:00:00+01:00', {
        arrivalEstimated: true,
        confirmed: true,
      }),
      { note: 'arrival estimated, checked and kept' },
    ],
  ])('describes %s', (_description, visit, expectedRow) => {
    expect(exportVisits([visit])).toMatchObject([{ ...expectedRow, source: 'auto', counted: '1' }]);
  });

  test.each([
    ['days', 'day already counted'],
    ['visits', 'overlaps a counted visit'],
  ])('gives the reason for counted=0 in mode "%s"', (mode, note) => {
    const visits = ['08:00', '08:01'].map((time) =>
      createVisit(`2026-01-05T${time}:00+01:00`, '2026-01-05T16:00:00+01:00'),
    );
    expect(exportVisits(visits, { mode })).toMatchObject([
      { counted: '1', note: '' },
      { counted: '0', note },
    ]);
  });
});

describe('place name', () => {
  test.each(['=1+1', '+45 Studio', '-1 Basement', '@home'])('%s is not a formula', (text) => {
    const { rows } = exportPlaces([{ name: text, address: text }]);
    expect(rows).toMatchObject([{ place: `'${text}`, address: `'${text}` }]);
  });

  test('a duplicate gets an ordinal that no other place uses', () => {
    const { rows } = exportPlaces(['Home', 'home', 'Home (2)', 'Home'].map((name) => ({ name })));
    expect(rows.map(({ place }) => place)).toEqual(['Home', 'home (3)', 'Home (2)', 'Home (4)']);
  });

  test('any valid name survives a round trip', () => {
    const unit = fc.oneof(
      fc.constantFrom(...',;"\'=+-@ éø🏊'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    );
    const nameArbitrary = fc
      .string({ unit, minLength: 1 })
      .map((text) => placeDraftSchema.shape.name.safeParse(text).data)
      .filter(Boolean);
    fc.assert(
      fc.property(nameArbitrary, fc.boolean(), (name, usesDecimalComma) => {
        const place = '=+-@'.includes(name[0]) ? `'${name}` : name;
        expect(exportPlaces([{ name }], usesDecimalComma).rows).toMatchObject([{ place }]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('counted sums to the total of each place, with one row per live visit', () => {
  const draftArbitrary = fc.record({
    mode: fc.constantFrom('days', 'visits'),
    active: fc.boolean(),
  });
  // Four days around New Year make overlaps, repeated dates and both years frequent.
  const visitArbitrary = fc
    .record({
      id: fc.uuid(),
      placeId: fc.constantFrom('place-0', 'place-1', 'place-2'),
      startHour: fc.nat(95),
      durationMinutes: fc.option(fc.nat(960)),
      isManual: fc.boolean(),
      deleted: fc.boolean(),
    })
    .map(({ startHour, durationMinutes, isManual, ...fields }) => {
      const arrivedAt = addMilliseconds('2025-12-31T00:00:00+01:00', startHour * HOUR_MS);
      const leftAt =
        durationMinutes === null ? null : addMilliseconds(arrivedAt, durationMinutes * MINUTE_MS);
      const visit = createVisit(arrivedAt, leftAt, fields);
      return isManual
        ? { ...createManualVisit(visit.placeId, visit.localDate, NOW), ...fields }
        : visit;
    });

  fc.assert(
    fc.property(
      fc.tuple(draftArbitrary, draftArbitrary, draftArbitrary),
      fc.array(visitArbitrary, { maxLength: 60, size: 'max' }),
      fc.boolean(),
      (drafts, visits, usesDecimalComma) => {
        const places = createPlaces(drafts);
        const { rows, dayRecords } = exportYear(places, visits, usesDecimalComma);
        const countedSums = ['Office', 'Office (2)', 'Office (3)'].map((name) =>
          rows.reduce((sum, { place, counted }) => sum + (place === name ? Number(counted) : 0), 0),
        );
        expect(countedSums).toEqual(
          places.map(({ id }) => summarizeYear(id, 2026, dayRecords).count),
        );
        expect(rows.filter(({ counted }) => !['0', '1'].includes(counted))).toEqual([]);
        expect(rows).toHaveLength(
          visits.filter(({ deleted, localDate }) => !deleted && localDate >= '2026').length,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
