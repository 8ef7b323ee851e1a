import { createCodedError, isAndroid } from './support/device';
import { startProcess } from './support/nativeModules';

const COORDINATES = { latitude: 55.68, longitude: 12.59 };
const POSITION = { ...COORDINATES, altitude: 0, accuracy: 0 };
const LABEL = 'Havnegade 12, 1058 København, Denmark';
const PLACEMARK = {
  name: 'Havnegade 12',
  street: 'Havnegade',
  streetNumber: '12',
  postalCode: '1058',
  city: 'København',
  subregion: null,
  region: 'Hovedstaden',
  country: 'Denmark',
};
const NO_STREET = { street: null, streetNumber: null };

let geocoder, geocodeAsync, reverseGeocodeAsync;

beforeEach(() => {
  ({ geocodeAsync, reverseGeocodeAsync } = startProcess().ExpoLocation);
  ({ geocoder } = jest.requireActual('@/platform/geocoder'));
});

describe('search', () => {
  test('labels a result by reverse geocoding', async () => {
    geocodeAsync.mockResolvedValue([POSITION]);
    reverseGeocodeAsync.mockResolvedValue([
      isAndroid ? { ...PLACEMARK, name: '12', formattedAddress: LABEL } : PLACEMARK,
    ]);
    expect(await geocoder.search('havnegade 12')).toEqual([{ ...COORDINATES, address: LABEL }]);
    expect(geocodeAsync).toHaveBeenCalledWith('havnegade 12');
    expect(reverseGeocodeAsync).toHaveBeenCalledWith(COORDINATES);
  });

  test('labels a result with the query if reverse geocoding fails or is empty', async () => {
    geocodeAsync.mockResolvedValue([POSITION, { ...POSITION, latitude: 56 }]);
    reverseGeocodeAsync.mockRejectedValueOnce(createCodedError('ERR_GEOCODING_NETWORK'));
    expect(await geocoder.search('harbour')).toEqual([
      { ...COORDINATES, address: 'harbour' },
      { ...COORDINATES, latitude: 56, address: 'harbour' },
    ]);
  });

  test('makes at most 5 reverse geocoding requests', async () => {
    geocodeAsync.mockResolvedValue(Array(9).fill(POSITION));
    expect(await geocoder.search('high street')).toHaveLength(5);
    expect(reverseGeocodeAsync).toHaveBeenCalledTimes(5);
  });

  test('resolves to an empty list when nothing matches', async () => {
    expect(await geocoder.search('zzzz')).toEqual([]);
  });

  test.each(
    isAndroid
      ? ['ERR_LOCATION_UNAUTHORIZED', 'ERR_NO_GEOCODE', 'ERR_GEOCODE']
      : ['ERR_GEOCODING_NETWORK', 'ERR_GEOCODING_FAILED'],
  )('rejects with %s', async (code) => {
    geocodeAsync.mockRejectedValue(createCodedError(code));
    await expect(geocoder.search('havnegade')).rejects.toMatchObject({ code });
  });
});

describe('findAddress', () => {
  test.each([
    [{ name: 'Harbour Baths' }, 'Harbour Baths, 12 Havnegade, 1058 København, Denmark'],
    [{ name: 'Havnegade Gym' }, 'Havnegade Gym, 12 Havnegade, 1058 København, Denmark'],
    [{ name: null, streetNumber: null }, 'Havnegade, 1058 København, Denmark'],
    [{ ...NO_STREET, name: '1058' }, '1058 København, Denmark'],
    [{ ...NO_STREET, name: 'København', postalCode: null }, 'København, Denmark'],
    [{ ...NO_STREET, name: null, postalCode: null, city: null }, 'Hovedstaden, Denmark'],
  ])('formats a placemark with %j', async (changes, expectedLabel) => {
    reverseGeocodeAsync.mockResolvedValue([{ ...PLACEMARK, ...changes }]);
    expect(await geocoder.findAddress(COORDINATES)).toBe(expectedLabel);
  });

  test('resolves to null for no placemark, and for one whose fields are all null', async () => {
    expect(await geocoder.findAddress(COORDINATES)).toBeNull();
    reverseGeocodeAsync.mockResolvedValue([
      Object.fromEntries(Object.keys(PLACEMARK).map((field) => [field, null])),
    ]);
    expect(await geocoder.findAddress(COORDINATES)).toBeNull();
  });
});
