import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { CreateAccountScreen } from '@/app/account/createAccount';
import { DeleteAccountScreen } from '@/app/account/deleteAccount';
import { MergeChoiceScreen } from '@/app/account/mergeChoice';
import { ResetPasswordScreen } from '@/app/account/resetPassword';
import { SignInScreen } from '@/app/account/signIn';
import { SyncPanel } from '@/app/account/SyncPanel';
import { lightTheme } from '@/app/config/theme';
import { AppContext } from '@/app/store/appContext';
import { createClockStore } from '@/app/store/clockStore';
import { updateMetadata } from '@/services/sync/session';

import { createTestDevice } from '../support/testDevice';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

const Stack = createNativeStackNavigator();
const EMAIL = 'anna@daymark.test';

/** Without `metadata`, the build has no Firebase settings. */
async function renderScreen(component, metadata = undefined) {
  const device = await createTestDevice([]);
  if (metadata) device.platform.loadCloudBackend = jest.fn();
  device.restartProcess();
  const { services } = device;
  await services.store.transact((transaction) => updateMetadata(transaction, metadata));
  await renderAsync(
    <AppContext value={{ services, clockStore: createClockStore(services.clock) }}>
      <PaperProvider theme={lightTheme}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test" component={component} initialParams={{ email: EMAIL }} />
          </Stack.Navigator>
        </NavigationContainer>
      </PaperProvider>
    </AppContext>,
  );
}

test.each([
  ['Sign in', SignInScreen, ['email', 'current-password']],
  ['Create account', CreateAccountScreen, ['email', 'new-password']],
  ['Reset password', ResetPasswordScreen, ['email']],
  ['Delete account', DeleteAccountScreen, ['current-password']],
  ['A different account', MergeChoiceScreen, []],
])('"%s" renders with its autofill hints', async (title, component, expectedHints) => {
  await renderScreen(component);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  const inputs = screen.queryAllByLabelText(/^(Email|Password)$/);
  expect(inputs.map(({ props }) => props.autoComplete)).toEqual(expectedHints);
});

test('without Firebase settings, the panel says so and offers no sign-in', async () => {
  await renderScreen(SyncPanel);
  expect(screen.getByText(/^Sync is not available/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('the panel explains an expired session', async () => {
  await renderScreen(SyncPanel, { email: EMAIL, accountIssue: 'sessionExpired' });
  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the panel reports skipped documents until the user dismisses the notice', async () => {
  await renderScreen(SyncPanel, {
    syncUserId: 'user',
    linkedUserId: 'user',
    invalidDocumentIds: ['a', 'b'],
  });
  expect(screen.getByText(/^Skipped 2 records/)).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText(/^Skipped/)).toBeNull();
});
