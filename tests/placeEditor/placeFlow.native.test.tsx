import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { SAMPLE_ADDRESSES } from '@/dev/sampleData/addresses';
import { createMemoryPlatform } from '@/dev/standIns/memoryPlatform';
import { createServices } from '@/services/createServices';

import { pressButton } from '../support/pressButton';

test('a new user adds a place, then deletes it with the accessibility action', async () => {
  const { address, latitude, longitude } = SAMPLE_ADDRESSES.office;
  const { platform, device } = createMemoryPlatform('2026-03-02T08:00:00.000+01:00');
  const services = createServices(platform);
  await services.updateSettings({ hasCompletedIntro: true });
  const geocoder = { search: async () => [SAMPLE_ADDRESSES.office] };
  await renderAsync(<App services={services} screenPlatform={{ geocoder, MapView: () => null }} />);

  await pressButton('Add your first place');
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Office');
  await fireEventAsync.changeText(screen.getByLabelText('Address'), 'Havnegade');
  await fireEventAsync(screen.getByLabelText('Address'), 'submitEditing');
  await pressButton(address);
  await pressButton('Save');
  const row = await screen.findByRole('button', { name: /^Office, Active/ });
  expect(device.regions).toMatchObject([{ latitude, longitude, radiusM: 150 }]);

  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Add your first place' });
  expect(device.regions).toEqual([]);
});
