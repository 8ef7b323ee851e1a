import { AUTH_ORIGIN, PROJECT_ID } from '@/dev/firebase/settings';

import { OFFICE } from '../support/testDevice';
import {
  createCredentials,
  createSyncDevice,
  createSyncedDevices,
  expectConverged,
} from './support/syncDevice';

test('each refusal of the server has its own reason, and shows as an error', async () => {
  const [{ credentials }] = await createSyncedDevices(1, []);
  const device = await createSyncDevice();
  for (const [method, attempt, reason] of [
    ['signIn', { ...credentials, password: 'wrong' }, 'invalidCredentials'],
    ['signIn', createCredentials(), 'invalidCredentials'],
    ['signIn', { ...credentials, email: 'no address' }, 'invalidEmail'],
    ['createAccount', credentials, 'emailInUse'],
    ['createAccount', { ...createCredentials(), password: '123' }, 'weakPassword'],
  ]) {
    await expect(device.services.account[method](attempt)).rejects.toMatchObject({ reason });
    expect([device.getSyncState(), device.getMetadata().syncUserId]).toEqual(['error', null]);
  }
});

test('a password reset issues a link, and does not reveal an unknown address', async () => {
  const [device] = await createSyncedDevices(1, [OFFICE]);
  const { account } = device.services;
  const { email } = device.credentials;
  await account.signOut();
  await account.sendPasswordReset(email);
  await expect(account.sendPasswordReset(createCredentials().email)).resolves.toBeUndefined();

  const response = await fetch(`${AUTH_ORIGIN}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const resetUrl = new URL(
    (await response.json()).oobCodes.find((code) => code.email === email).oobLink,
  );
  resetUrl.searchParams.set('newPassword', 'a-new-password');
  await (await fetch(resetUrl)).text();

  await account.signIn({ email, password: 'a-new-password' });
  await device.syncNow();
  await expectConverged(device);
});

test('a disabled account is signed out at its next sync, and keeps its local records', async () => {
  const [device] = await createSyncedDevices(1, [OFFICE]);
  const response = await fetch(
    `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ localId: device.getMetadata().syncUserId, disableUser: true }),
    },
  );
  expect(await response.json()).toMatchObject({ email: device.credentials.email });

  await device.syncNow();
  expect(device.getMetadata()).toMatchObject({ syncUserId: null, accountIssue: 'sessionExpired' });
  expect((await device.readLocalRecords()).places).toHaveLength(1);
  await expect(device.services.account.signIn(device.credentials)).rejects.toMatchObject({
    reason: 'userDisabled',
  });
});
