import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { LinkSection } from '@/app/(tabs)/info/LinkSection';
import { AppContext } from '@/app/store/appContext';
import { useToastStore } from '@/app/store/toastStore';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

const SUPPORT_URL = 'https://daymark.example/support';

function renderLinks(links) {
  render(
    <AppContext value={{ screenPlatform: { links } }}>
      <LinkSection />
    </AppContext>,
  );
}

test('a build without links has no link section', () => {
  renderLinks({});
  expect(screen.toJSON()).toBeNull();
});

test('only a configured link is listed, and a press opens it', () => {
  renderLinks({ supportUrl: SUPPORT_URL });
  expect(screen.getAllByRole('link')).toHaveLength(1);
  fireEvent.press(screen.getByRole('link', { name: 'Contact support' }));
  expect(openURL).toHaveBeenCalledWith(SUPPORT_URL);
});

test('a link that fails to open shows its URL', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity handles the intent'));
  renderLinks({ supportUrl: SUPPORT_URL });
  fireEvent.press(screen.getByRole('link'));
  await waitFor(() => expect(useToastStore.getState().message).toContain(SUPPORT_URL));
});
