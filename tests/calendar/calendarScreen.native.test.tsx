import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Calendar } from 'react-native-calendars';

import { CalendarScreen } from '@/app/(tabs)/calendar';
import { DayCircle } from '@/app/(tabs)/calendar/DayCircle';

import { createTestDevice, OFFICE, POOL } from '../support/testDevice';
import { renderWithProviders } from '../support/renderWithProviders';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false }],
}));
jest.mock('@/app/(tabs)/calendar/DayCircle', () => ({
  DayCircle: jest.fn(jest.requireActual('@/app/(tabs)/calendar/DayCircle').DayCircle),
}));

let device;

beforeEach(async () => {
  jest.clearAllMocks();
  device = await createTestDevice([OFFICE], '2026-03-23T08:00:00.000+01:00');
});

const createCalendar = (params) => <CalendarScreen route={{ params }} />;
const waitForStore = () => act(() => device.services.store.transact(() => {}));

async function renderCalendar(params) {
  renderWithProviders(createCalendar(params), device.services);
  await waitForStore();
}

test('the week starts on the first weekday of the locale', async () => {
  await renderCalendar();
  const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
  expect(initials.map(({ props }) => props.children).join('')).toBe('SMTWTFS');
  expect(screen.UNSAFE_getByType(Calendar).props.firstDay).toBe(0);
});

test('a tap plays one haptic tick and re-renders one cell', async () => {
  await renderCalendar();
  DayCircle.mockClear();
  fireEvent.press(screen.getByLabelText('Tue, March 10, 2026, no record'));
  await waitForStore();

  expect(screen.getByLabelText('Tue, March 10, 2026, marked by hand')).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  const renderedDates = new Set(DayCircle.mock.calls.map(([{ day }]) => day.localDate));
  expect([...renderedDates]).toEqual(['2026-03-10']);
});

test('a loading month has disabled dates and no totals', async () => {
  await device.services.visits.markDate(device.placeIds.Office, '2025-01-02');
  device.restartProcess();
  await device.services.store.transact(() => {});
  renderWithProviders(createCalendar({ month: '2025-01' }), device.services);
  expect(screen.getByLabelText('Fri, January 3, 2025, loading')).toBeDisabled();
  expect(screen.queryByLabelText(/^\d+ days? in/)).toBeNull();

  await waitForStore();
  expect(screen.getByLabelText('Fri, January 3, 2025, no record')).toBeEnabled();
  expect(screen.getByLabelText('1 day in 2025')).toBeOnTheScreen();
});

test('route params select a place, until that place is deleted', async () => {
  device.advanceClock(1);
  await device.addPlace(POOL);
  await renderCalendar();
  screen.rerender(createCalendar({ placeId: device.placeIds.Pool, month: '2025-06' }));
  await waitForStore();
  expect(screen.getByLabelText('0 visits in June')).toBeOnTheScreen();

  await act(() => device.services.places.deletePlace(device.placeIds.Pool));
  expect(screen.getByLabelText('0 days in June')).toBeOnTheScreen();
});

test('an open confirmation includes an arrival recorded after it opened', async () => {
  await device.services.visits.markDate(device.placeIds.Office, '2026-03-23');
  await renderCalendar();
  fireEvent.press(screen.getByLabelText(/March 23, 2026/));
  await act(() => device.sendEvent('enter'));
  expect(screen.getByText(/1 automatic record and the day you marked by hand/)).toBeOnTheScreen();
});
