import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useRecordLog } from '@/app/recordLog/useRecordLog';
import { AppContext } from '@/app/store/appContext';
import { createClockStore } from '@/app/store/clockStore';
import { generateUniformRecords } from '@/dev/sampleData/generateRecords';
import { storeRecords } from '@/dev/sampleData/storeRecords';

import { createTestDevice } from '../support/testDevice';

const WAIT_OPTIONS = { timeout: 30_000 };

async function renderRecordLog(visitCount) {
  const device = await createTestDevice([]);
  const records = generateUniformRecords(device.now, { placeCount: 2, yearCount: 2, visitCount });
  await storeRecords(device.services.store, records);
  device.restartProcess();
  const { services } = device;
  await services.store.open();

  const contextValue = { services, clockStore: createClockStore(services.clock) };
  const { result } = renderHook(useRecordLog, {
    wrapper: ({ children }) => <AppContext value={contextValue}>{children}</AppContext>,
  });
  await waitFor(() => expect(result.current.items.length).toBeGreaterThanOrEqual(30), WAIT_OPTIONS);
  return { result, listLoadedMonths: () => Object.keys(device.getSnapshot().visitsByMonth) };
}

test('a dense history loads one month per page', async () => {
  const { result, listLoadedMonths } = await renderRecordLog(1000);
  expect(listLoadedMonths()).toEqual(['2025-12']);

  act(() => result.current.loadNextPage());
  await waitFor(() => expect(listLoadedMonths()).toEqual(['2025-12', '2025-11']), WAIT_OPTIONS);
});

test('a sparse history loads several months per page, up to the oldest visit', async () => {
  const { result } = await renderRecordLog(24);
  expect(result.current.hasOlderRecords).toBe(true);

  act(() => result.current.loadNextPage());
  await waitFor(() => expect(result.current.hasOlderRecords).toBe(false), WAIT_OPTIONS);
  expect(result.current.items.filter(({ type }) => type === 'visit')).toHaveLength(24);
});
