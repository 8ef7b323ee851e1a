import { act, renderHook } from '@testing-library/react-native';

import { usePositionLookup } from '@/hooks/usePositionLookup';
import { AppContext } from '@/app/store/appContext';
import { SAMPLE_ADDRESSES } from '@/dev/sampleData/addresses';

const { office, home } = SAMPLE_ADDRESSES;
const PIN = { latitude: 1.5, longitude: 2.5 };
const LABELLED_PIN = { ...PIN, address: '1.50000, 2.50000' };

/** Every request stays pending until the test settles it by its index in call order. */
function renderLookup() {
  const resolvers = [];
  const createRequest = () => new Promise((resolve) => resolvers.push(resolve));
  const context = {
    services: { locationAccess: { getCurrentPosition: createRequest } },
    screenPlatform: { geocoder: { search: createRequest, findAddress: createRequest } },
  };
  const positions = [];
  const { result } = renderHook(() => usePositionLookup((position) => positions.push(position)), {
    wrapper: ({ children }) => <AppContext value={context}>{children}</AppContext>,
  });
  return {
    result,
    positions,
    callLookup: (methodName, argument) => act(() => void result.current[methodName](argument)),
    settleRequest: (requestIndex, response) => act(async () => resolvers[requestIndex](response)),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['result', () => [office]],
  ['failure', () => Promise.reject(new Error('ERR_GEOCODING_NETWORK'))],
])('the late %s of an earlier search does not replace a later search', async (_, getResponse) => {
  const { result, callLookup, settleRequest } = renderLookup();
  callLookup('searchAddress', 'Havnegade');
  callLookup('searchAddress', 'Birkevej');
  await settleRequest(1, [home]);
  await settleRequest(0, getResponse());
  expect(result.current.state).toEqual({ status: 'matched', results: [home] });
});

test.each([
  ['searchAddress', [office]],
  ['locateDevice', { status: 'found', coordinates: office }],
])('a late response to %s does not replace a picked position', async (methodName, response) => {
  const { result, positions, callLookup, settleRequest } = renderLookup();
  callLookup(methodName, 'Havnegade');
  callLookup('selectCoordinates', PIN);
  await settleRequest(1, null);
  await settleRequest(0, response);
  expect(result.current.state).toEqual({ status: 'idle' });
  expect(positions).toEqual([LABELLED_PIN]);
});

test('the late address of an earlier position does not replace a chosen result', async () => {
  const { positions, callLookup, settleRequest } = renderLookup();
  callLookup('selectCoordinates', PIN);
  callLookup('selectResult', home);
  await settleRequest(0, office.address);
  expect(positions).toEqual([LABELLED_PIN, home]);
});

test('a search that never settles times out', async () => {
  const { result, callLookup } = renderLookup();
  callLookup('searchAddress', 'Havnegade');
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(result.current.state).toEqual({ status: 'searchFailed', reason: 'unavailable' });
});

test('typed coordinates apply even if the geocoder never responds', async () => {
  const { result, positions, callLookup } = renderLookup();
  callLookup('searchAddress', ' 1.5, 2.5 ');
  expect(result.current.isPositionPending).toBe(true);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(result.current.isPositionPending).toBe(false);
  expect(positions).toEqual([LABELLED_PIN]);
});
