import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc, Timestamp } from 'firebase/firestore';

import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
} from '@/constants/limits';
import { placeSchema } from '@/domain/place';
import { visitSchema } from '@/domain/visit';

import { createDocument, OWNER_ID, setUpClients } from './support';

const clients = setUpClients();

const NON_BOOLEANS = ['true', 1, null];
const NON_TIMESTAMPS = ['', '2026-03-02', '2026-03-02T08:00:00', '2026-03-02T24:00:00.000Z', 1];
const NON_UTC_TIMESTAMPS = [
  ...NON_TIMESTAMPS,
  '2027-03-02T08:00:00.000+01:00',
  '2027-03-02T08:00:00Z',
  null,
];

const COMMON_INVALID_VALUES = {
  id: ['00000000-0000-4000-8000-000000000000', 1],
  updatedAt: NON_UTC_TIMESTAMPS,
  deleted: NON_BOOLEANS,
  syncedAt: [Timestamp.fromMillis(0), Timestamp.fromMillis(4e12), 'now', null],
  role: ['admin'],
  plan: ['premium'],
  isDirty: [false],
};

const CASES = {
  places: {
    schema: placeSchema,
    validValues: {
      name: ['A', '=1+1, "Café"', 'n'.repeat(MAX_NAME_LENGTH), '🏢'.repeat(MAX_NAME_LENGTH)],
      address: ['', '🏢'.repeat(MAX_ADDRESS_LENGTH)],
      latitude: [-90, 0, 90],
      longitude: [-180, 180],
      radiusM: [MIN_RADIUS_M, MAX_RADIUS_M],
      mode: ['days', 'visits'],
    },
    invalidValues: {
      ...COMMON_INVALID_VALUES,
      name: ['', 'n'.repeat(2 * MAX_NAME_LENGTH + 1), 1, null, ['A'], { role: 'admin' }],
      address: ['a'.repeat(2 * MAX_ADDRESS_LENGTH + 1), 1, null, { plan: 'premium' }],
      latitude: [-90.01, 90.01, NaN, '55', null],
      longitude: [-180.01, 180.01, Infinity, '12', null],
      radiusM: [MIN_RADIUS_M - 1, MAX_RADIUS_M + 1, 150.5, '150', null],
      mode: ['hours', 1, null],
      notifyOnArrival: NON_BOOLEANS,
      active: NON_BOOLEANS,
      createdAt: NON_UTC_TIMESTAMPS,
    },
  },
  visits: {
    schema: visitSchema,
    validValues: {
      arrivedAt: ['2026-03-02T00:00:00.000-09:30', '2026-03-02T23:59:59.999+14:00'],
      leftAt: [null, '2026-03-02T16:00:00.000+00:00', '2026-03-02T16:00:00Z'],
      source: ['auto', 'manual'],
      localDate: ['2028-02-29', '2026-12-31'],
    },
    invalidValues: {
      ...COMMON_INVALID_VALUES,
      placeId: ['office', 1, null],
      arrivedAt: [...NON_TIMESTAMPS, null],
      leftAt: [...NON_TIMESTAMPS, { role: 'admin' }],
      source: ['import', 1, null],
      localDate: ['2026-13-01', '2026-03-32', '2026-3-2', '2026-03-02T08:00:00Z', 20260302, null],
      arrivalEstimated: NON_BOOLEANS,
      departureEstimated: NON_BOOLEANS,
      confirmed: NON_BOOLEANS,
    },
  },
};

describe.each(Object.entries(CASES))(
  '%s',
  (collectionName, { schema, validValues, invalidValues }) => {
    const writeDocument = (id, data) =>
      setDoc(doc(clients.owner, 'users', OWNER_ID, collectionName, id), data, { merge: true });

    async function storeValidDocument() {
      const data = createDocument(collectionName);
      await writeDocument(data.id, data);
      return data;
    }

    test.each(Object.keys(validValues))('accepts the boundary values of %s', async (field) => {
      for (const value of validValues[field]) {
        const data = { ...createDocument(collectionName), [field]: value };
        expect(schema.safeParse(data).success).toBe(true);
        await assertSucceeds(writeDocument(data.id, data));
      }
    });

    test('every field of the model has invalid cases', () => {
      expect(Object.keys(invalidValues)).toEqual(expect.arrayContaining(Object.keys(schema.shape)));
    });

    test.each(Object.keys(invalidValues))(
      'denies an invalid %s, on create and update',
      async (field) => {
        const storedData = await storeValidDocument();
        for (const value of invalidValues[field]) {
          for (const data of [createDocument(collectionName), storedData]) {
            await assertFails(writeDocument(data.id, { ...data, [field]: value }));
          }
        }
      },
    );

    test.each([...Object.keys(schema.shape), 'syncedAt'])('denies a missing %s', async (field) => {
      const data = createDocument(collectionName);
      const { [field]: _omittedValue, ...incompleteData } = data;
      await assertFails(writeDocument(data.id, incompleteData));
    });

    test('denies a document id that is not a UUID', () =>
      assertFails(writeDocument('role', { ...createDocument(collectionName), id: 'role' })));

    test('denies an update that keeps the stored syncedAt', async () => {
      await assertFails(writeDocument((await storeValidDocument()).id, { deleted: true }));
    });

    test('denies a stale updatedAt, and accepts an equal or later one', async () => {
      const data = await storeValidDocument();
      await assertFails(writeDocument(data.id, { ...data, updatedAt: '2026-03-02T06:59:59.999Z' }));
      await assertSucceeds(writeDocument(data.id, data));
      await assertSucceeds(
        writeDocument(data.id, { ...data, updatedAt: '2026-03-02T07:00:00.001Z' }),
      );
    });
  },
);

test.each(Object.entries({ localDate: '2026-03-03', placeId: randomUUID() }))(
  'the %s of a visit cannot change',
  async (field, value) => {
    const data = createDocument('visits');
    const reference = doc(clients.owner, 'users', OWNER_ID, 'visits', data.id);
    await setDoc(reference, data);
    await assertFails(setDoc(reference, { ...data, [field]: value }));
  },
);
