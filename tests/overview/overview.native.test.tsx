import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { PaperProvider } from 'react-native-paper';

import { OverviewScreen } from '@/app/(tabs)/overview';
import { lightTheme } from '@/app/config/theme';
import { AppContext } from '@/app/store/appContext';
import { createClockStore } from '@/app/store/clockStore';
import { useToastStore } from '@/app/store/toastStore';
import { HOUR_MS } from '@/constants/limits';
import { overviewText } from '@/constants/text/overview';

import { createTestDevice, OFFICE, POOL } from '../support/testDevice';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', decimalSeparator: '.' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

/** Renders Office and Pool, each with one record and a laid-out chart. */
async function renderOverview() {
  const device = await createTestDevice([OFFICE, POOL]);
  await device.recordVisit(HOUR_MS, 'Office');
  await device.recordVisit(HOUR_MS, 'Pool');
  const services = { ...device.services, logError: jest.fn() };
  const clockStore = createClockStore(services.clock);
  const fileSharer = { shareCsv: jest.fn() };
  render(
    <AppContext value={{ services, clockStore, screenPlatform: { fileSharer } }}>
      <PaperProvider theme={lightTheme}>
        <OverviewScreen navigation={{ navigate: jest.fn() }} />
      </PaperProvider>
    </AppContext>,
  );
  await screen.findByLabelText(/^1 day in 2026/, {}, { timeout: 30_000 });
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 200 } } });
  }
  return { device, clockStore, fileSharer };
}

const waitForToast = (pattern) =>
  waitFor(() => expect(useToastStore.getState().message).toMatch(pattern));

test('an edit re-renders only its own card, and a clock tick re-renders none', async () => {
  const { device, clockStore } = await renderOverview();
  expect(screen.getAllByLabelText(/^Bar chart/)).toHaveLength(2);
  // Each render of a card formats its total once.
  const formatTotal = jest.spyOn(overviewText, 'formatTotal');

  device.advanceClock(HOUR_MS);
  await act(async () => clockStore.getState().refreshTime());
  expect(formatTotal).not.toHaveBeenCalled();

  await act(() => device.services.visits.markDate(device.placeIds.Pool, '2026-03-01'));
  expect(formatTotal.mock.calls).toEqual([[2, 'visits', 2026]]);
});

test('a failed copy is reported', async () => {
  await renderOverview();
  setStringAsync.mockResolvedValue(false);
  fireEvent.press(screen.getByLabelText(/^1 day in 2026/));
  await waitForToast(/could not be copied/);
});

test('a double tap on Export shares one file, and a failure is reported', async () => {
  const { fileSharer } = await renderOverview();
  fileSharer.shareCsv.mockRejectedValue(new Error('ENOSPC'));
  fireEvent.press(screen.getByText('Export'));
  fireEvent.press(screen.getByText('Export'));
  await waitForToast(/could not be shared/);
  expect(fileSharer.shareCsv).toHaveBeenCalledTimes(1);
});
