import {
  type Auth,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  reauthenticateWithCredential,
  reload,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import { CloudError, getErrorReason } from '@/domain/cloudError';
import type { CloudAuth } from '@/types/cloud';

import { sendRequest } from './sendRequest';

export function createAuthAdapter(auth: Auth): CloudAuth {
  async function getCurrentUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new CloudError('sessionExpired');
    return auth.currentUser;
  }

  return {
    signIn: (email, password) =>
      sendRequest(async () => (await signInWithEmailAndPassword(auth, email, password)).user.uid),

    createAccount: (email, password) =>
      sendRequest(
        async () => (await createUserWithEmailAndPassword(auth, email, password)).user.uid,
      ),

    sendPasswordReset: (email) =>
      sendRequest(() => sendPasswordResetEmail(auth, email)).catch((error) => {
        if (getErrorReason(error) !== 'invalidCredentials') throw error;
      }),

    signOut: () => sendRequest(() => signOut(auth)),

    verifySession: () =>
      sendRequest(async () => {
        const user = await getCurrentUser();
        await reload(user);
        return user.uid;
      }).catch((error) => {
        const reason = getErrorReason(error);
        if (reason === 'sessionExpired' || reason === 'userDisabled') return null;
        throw error;
      }),

    reauthenticate: (password) =>
      sendRequest(async () => {
        const user = await getCurrentUser();
        const credential = EmailAuthProvider.credential(user.email ?? '', password);
        await reauthenticateWithCredential(user, credential);
      }),

    deleteUser: () => sendRequest(async () => deleteUser(await getCurrentUser())),
  };
}
