import { createDevice } from './support/device';
import { startProcess } from './support/nativeModules';

let device, clock;

beforeEach(() => {
  device = createDevice();
  startProcess(device);
  ({ clock } = jest.requireActual('@/platform/clock'));
  jest.useFakeTimers({ now: Date.parse('2026-12-31T23:30:15.250Z') });
});

afterEach(() => jest.useRealTimers());

test('follows a time zone change within one process', () => {
  expect(clock.getNow()).toBe('2027-01-01T00:30:15.250+01:00');
  device.timeZone = 'America/St_Johns';
  expect(clock.getNow()).toBe('2026-12-31T20:00:15.250-03:30');
});

test('follows daylight saving time', () => {
  jest.setSystemTime(Date.parse('2026-03-29T00:59:59Z'));
  expect(clock.getNow()).toBe('2026-03-29T01:59:59.000+01:00');
  jest.advanceTimersByTime(1000);
  expect(clock.getNow()).toBe('2026-03-29T03:00:00.000+02:00');
});

test.each([null, 'Unknown/Zone'])("uses the engine's offset when timeZone is %j", (timeZone) => {
  device.timeZone = timeZone;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);
  expect(clock.getNow()).toBe('2027-01-01T05:00:15.250+05:30');
});
