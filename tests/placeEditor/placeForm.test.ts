import { formatCoordinates, parseCoordinates } from '@/domain/coordinateText';
import { getChangedFields, getDefaultValues, placeFormSchema } from '@/app/placeEditor/placeForm';
import { DEFAULT_DRAFT } from '@/dev/sampleData/generateRecords';

const parseForm = (changes) =>
  placeFormSchema.safeParse({ ...getDefaultValues(DEFAULT_DRAFT), ...changes });

const listInvalidFields = ({ error }) => error?.issues.map(({ path }) => path[0]) ?? [];

describe('placeFormSchema', () => {
  test('requires a name and a position for a new place', () => {
    const result = placeFormSchema.safeParse(getDefaultValues(undefined));
    expect(listInvalidFields(result)).toEqual(['name', 'latitude', 'longitude']);
  });

  test.each(['', ' \t ', '\u200B', 'x'.repeat(41), '🏢'.repeat(41)])('rejects name %j', (name) => {
    expect(listInvalidFields(parseForm({ name }))).toEqual(['name']);
  });

  test.each([
    [` ${'x'.repeat(40)} `, 'x'.repeat(40)],
    ['e\u0301'.repeat(40), 'é'.repeat(40)],
    ['=SUM("A", 1)', '=SUM("A", 1)'],
  ])('accepts name %j', (name, expectedName) => {
    expect(parseForm({ name }).data.name).toBe(expectedName);
  });

  test('rejects address text that does not belong to the position', () => {
    expect(listInvalidFields(parseForm({ addressQuery: 'Birkevej 7' }))).toEqual(['addressQuery']);
  });

  test.each(['', ` ${DEFAULT_DRAFT.address} `])('keeps the address for %j', (addressQuery) => {
    expect(parseForm({ addressQuery }).data.address).toBe(DEFAULT_DRAFT.address);
  });
});

describe('getChangedFields', () => {
  const getChanges = (changes) => getChangedFields(DEFAULT_DRAFT, parseForm(changes).data);

  test('omits fields that are equal after normalisation', () => {
    expect(getChanges({ name: ' Office ', active: false })).toEqual({ active: false });
  });

  test('returns the whole position when one part of it changes', () => {
    const { address, longitude } = DEFAULT_DRAFT;
    expect(getChanges({ latitude: 0 })).toEqual({ address, latitude: 0, longitude });
  });
});

describe('parseCoordinates', () => {
  test.each([
    { latitude: 0, longitude: 0 },
    { latitude: -33.86882, longitude: 151.20929 },
    { latitude: 64.1, longitude: -179.99999 },
  ])('inverts formatCoordinates for %j', (coordinates) => {
    expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
  });

  test.each(['12, 58', '91.0, 12.0', '55.6, 180.1', 'Route 5.5, 12.5'])('ignores %j', (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  });
});
