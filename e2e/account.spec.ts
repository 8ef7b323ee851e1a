import {
  createCredentials,
  expectSyncState,
  getField,
  holdRequests,
  HTTP_ERROR_LOG,
  launchSignedIn,
  openSignIn,
  signIn,
  submitCredentials,
} from './support/account';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

async function submitDeletion(device, password) {
  await getField(device, 'Password').fill(password);
  await device.getButton('Delete my account').click();
}

test('the sign-in form explains each failure and keeps what was typed', async ({
  device,
  expectedErrors,
}) => {
  expectedErrors.push(HTTP_ERROR_LOG);
  await device.launchWithPlaces([]);
  await device.openTab('Info');
  await expectSyncState(device, 'off');
  await auditScreen(device, 'sync-off');
  await openSignIn(device);
  await auditScreen(device, 'sign-in');

  await device.getButton('Sign in').click();
  await expect(device.getText('Enter your email address')).toBeVisible();
  await expect(device.getText('Enter your password')).toBeVisible();

  const { email, password } = createCredentials();
  await getField(device, 'Email').fill(email);
  await getField(device, 'Email').press('Enter');
  await expect(getField(device, 'Password')).toBeFocused();
  await getField(device, 'Password').fill(password);
  await getField(device, 'Password').press('Enter');
  await expect(device.getText('The email or password is not right.')).toBeVisible();

  await expect(getField(device, 'Password')).toHaveJSProperty('type', 'password');
  await device.getButton('Show password').click();
  await expect(getField(device, 'Password')).toHaveJSProperty('type', 'text');
  await expect(getField(device, 'Password')).toHaveValue(password);

  await device.setToggle('Network', false);
  await device.getButton('Sign in').click();
  await expect(device.getText(/^No connection/)).toBeVisible();
  await auditScreen(device, 'sign-in-failed');
  await device.getButton('Close').click();
  await expectSyncState(device, 'offline');
});

test('an email with capitals and a trailing space signs in, and a restart keeps the sign-in', async ({
  device,
}) => {
  const { email, password } = await launchSignedIn(device);
  await device.getButton('Sign out').click();
  await signIn(device, { email: `${email.toUpperCase()} `, password });
  await expect(device.getText(email)).toBeVisible();

  await device.setToggle('Network', false);
  await device.page.reload();
  await device.openTab('Info');
  await expectSyncState(device, 'offline');
  await expect(device.getText(email)).toBeVisible();
  await device.setToggle('Network', true);
  await expectSyncState(device, 'idle');
});

test('a slow sign-in leaves the app usable, and does not navigate when it ends', async ({
  device,
}) => {
  const credentials = await launchSignedIn(device);
  await device.getButton('Sign out').click();
  const releaseRequests = await holdRequests(device, /signInWithPassword/);
  await signIn(device, credentials);
  await device.getButton('Close').click();
  await expectSyncState(device, 'syncing');
  releaseRequests();
  await expectSyncState(device, 'idle');
});

test('creating an account rejects a short password and an email in use', async ({
  device,
  expectedErrors,
}) => {
  expectedErrors.push(HTTP_ERROR_LOG);
  const credentials = await launchSignedIn(device);
  await device.getButton('Sign out').click();
  await openSignIn(device);
  await device.getButton('New here? Create an account').click();
  await auditScreen(device, 'create-account');

  await submitCredentials(device, { ...credentials, password: 'short' }, 'Create account');
  await expect(device.getText('Use at least 8 characters')).toBeVisible();
  await submitCredentials(device, credentials, 'Create account');
  await expect(device.getText(/^This email already has an account/)).toBeVisible();
  await device.getButton('Have an account? Sign in').click();
  await expect(getField(device, 'Email')).toHaveValue(credentials.email);
});

test('a password reset sends a link to the typed address', async ({ device }) => {
  const { email } = await launchSignedIn(device);
  await device.getButton('Sign out').click();
  await openSignIn(device);
  await getField(device, 'Email').fill(email);
  await device.getButton('Forgot your password?').click();
  await auditScreen(device, 'reset-password');

  const responsePromise = device.page.waitForResponse(/sendOobCode/);
  await device.getButton('Send link').click();
  expect(await (await responsePromise).json()).toMatchObject({ email });
  await expect(device.getText('Check your email')).toBeVisible();
  await auditScreen(device, 'reset-password-sent');
  await device.getButton('Back to sign in').click();
  await expect(getField(device, 'Email')).toHaveValue(email);
});

test('deleting the account needs the password, and keeps the local records', async ({
  device,
  expectedErrors,
}) => {
  expectedErrors.push(HTTP_ERROR_LOG);
  const credentials = await launchSignedIn(device);
  await device.getButton('Delete account').click();
  await submitDeletion(device, 'wrong password');
  await expect(device.getText('That password is not right.')).toBeVisible();
  await auditScreen(device, 'delete-account');

  await submitDeletion(device, credentials.password);
  await expectSyncState(device, 'off');
  await device.openTab('Places');
  await expect(device.getText('Office')).toBeVisible();
  await signIn(device, credentials);
  await expect(device.getText('The email or password is not right.')).toBeVisible();
});

test('an interrupted deletion can be finished after a restart', async ({
  device,
  expectedErrors,
}) => {
  expectedErrors.push(HTTP_ERROR_LOG);
  const { password } = await launchSignedIn(device);
  await device.page.route(/accounts:delete/, (route) => route.abort(), { times: 1 });
  await device.getButton('Delete account').click();
  await submitDeletion(device, password);
  await expect(device.getText(/^No connection/)).toBeVisible();

  await device.page.reload();
  await device.openTab('Info');
  await expect(device.getText(/^Deleting your account did not finish/)).toBeVisible();
  await auditScreen(device, 'sync-deletion-pending');
  await device.getButton('Finish deleting').click();
  await submitDeletion(device, password);
  await expectSyncState(device, 'off');
});
