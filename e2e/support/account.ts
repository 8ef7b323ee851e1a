import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

/** Chromium logs every response with an error status. */
export const HTTP_ERROR_LOG = /Failed to load resource/;

export const createCredentials = () => ({
  email: `user-${randomUUID().slice(0, 8)}@daymark.test`,
  password: 'correct horse',
});

export const getField = ({ phone }, name) => phone.getByRole('textbox', { name, exact: true });

export const expectSyncState = (device, state) =>
  expect(device.getText(`Sync: ${state}`)).toBeVisible({ timeout: 60_000 });

export async function openSignIn(device) {
  await device.openTab('Info');
  await device.getButton('Sign in').click();
}

export async function submitCredentials(device, { email, password }, buttonLabel = 'Sign in') {
  await getField(device, 'Email').fill(email);
  await getField(device, 'Password').fill(password);
  await device.getButton(buttonLabel).click();
}

export async function signIn(device, credentials) {
  await openSignIn(device);
  await submitCredentials(device, credentials);
}

export async function createAccount(device) {
  const credentials = createCredentials();
  await openSignIn(device);
  await device.getButton('New here? Create an account').click();
  await submitCredentials(device, credentials, 'Create account');
  return credentials;
}

/** Ends on Info, with "Office" synced to a new account. */
export async function launchSignedIn(device, options = {}) {
  await device.launchWithPlaces([{ name: 'Office' }], options);
  const credentials = await createAccount(device);
  await expect(device.getText(/^Last synced today at/)).toBeVisible({ timeout: 60_000 });
  return credentials;
}

/** Delays the requests that match `urlPattern` and `isMatch` until the returned function is called. */
export async function holdRequests({ page }, urlPattern, isMatch = () => true) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, async (route) => {
    if (isMatch(route.request().postData() ?? '')) await released;
    await route.continue();
  });
  return releaseRequests;
}
