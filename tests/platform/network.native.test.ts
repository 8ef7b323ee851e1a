import { startProcess } from './support/nativeModules';

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };
const CAPTIVE_PORTAL = { ...WIFI, isInternetReachable: false };
const DISCONNECTED = { type: 'NONE', isConnected: false, isInternetReachable: false };

let ExpoNetwork, network;

beforeEach(() => {
  ({ ExpoNetwork } = startProcess());
  ({ network } = jest.requireActual('@/platform/network'));
});

test.each([
  [WIFI, true],
  [CAPTIVE_PORTAL, false],
  [DISCONNECTED, false],
])('isOnline maps %j to %s', async (state, expectedResult) => {
  ExpoNetwork.getNetworkStateAsync.mockResolvedValue(state);
  expect(await network.isOnline()).toBe(expectedResult);
});

test('a listener receives each change once, until it unsubscribes', () => {
  const emitState = (state) => ExpoNetwork.emit('onNetworkStateChanged', state);
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  [DISCONNECTED, CAPTIVE_PORTAL, WIFI, WIFI, CELLULAR].forEach(emitState);
  unsubscribe();
  emitState(DISCONNECTED);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
