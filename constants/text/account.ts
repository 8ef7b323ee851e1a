import { MIN_PASSWORD_LENGTH } from '../sync';

const formatCount = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const credentialText = {
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  newPasswordHint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  emailRequired: 'Enter your email address',
  emailInvalid: 'That does not look like an email address',
  passwordRequired: 'Enter your password',
  passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
};

export const failureText = {
  offline: 'No connection. Check your internet, then try again.',
  refused: 'Your account did not accept some changes. They are safe on this phone.',
  invalidCredentials: 'The email or password is not right.',
  invalidEmail: credentialText.emailInvalid,
  emailInUse: 'This email already has an account. Sign in instead.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
  tooManyRequests: 'Too many attempts. Wait a few minutes, then try again.',
  userDisabled: 'This account has been disabled.',
  requiresRecentLogin: 'For your security, confirm your password once more.',
  sessionExpired:
    'You were signed out. The password may have changed, or the account was deleted. Your records are still on this phone.',
  unreadableMonths: 'Some months on this phone cannot be read. Everything else is synced.',
  unexpected: 'Something went wrong. Your records are safe on this phone. Please try again.',
};

export const accountText = {
  signIn: {
    title: 'Sign in',
    message: 'Back up your records and see them on your other phones.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    createAccount: 'New here? Create an account',
  },
  createAccount: {
    title: 'Create account',
    message: 'Your places and records are copied to an account that only you can open.',
    submit: 'Create account',
    signIn: 'Have an account? Sign in',
  },
  resetPassword: {
    title: 'Reset password',
    message: 'We will email you a link to choose a new password.',
    submit: 'Send link',
    sentTitle: 'Check your email',
    formatSent: (email: string) =>
      `If ${email} has an account, a link is on its way. Look in your spam folder too.`,
    signIn: 'Back to sign in',
  },
  deleteAccount: {
    title: 'Delete account',
    formatMessage: (email: string) =>
      `This deletes ${email} and its backup for good. The places and records on this phone stay.`,
    submit: 'Delete my account',
    wrongPassword: 'That password is not right.',
    done: 'Account deleted. Your records are still on this phone.',
  },
  mergeChoice: {
    title: 'A different account',
    formatMessage: (email: string) =>
      `The records on this phone came from another account. Nothing is sent to ${email} until you choose.`,
    add: 'Add them to this account',
    addDetail: 'Keeps both this phone’s records and the account’s.',
    replace: 'Replace them',
    replaceDetail: 'Removes this phone’s records and downloads the account’s.',
    confirmTitle: 'Replace this phone’s records?',
    formatConfirmation: (unsentCount: number) =>
      unsentCount === 0
        ? 'Every place and record is removed from this phone. The other account is not changed.'
        : `Every place and record is removed from this phone. ${formatCount(unsentCount, 'change')} with no backup will be lost for good.`,
    confirm: 'Replace',
  },
};

export const syncText = {
  formatState: (state: string) => `Sync: ${state}`,
  unavailable: 'Sync is not available in this version. Your records stay on this phone.',
  signedOut: 'Sign in to back up your records and use them on another phone.',
  operations: { signIn: 'Signing in…', deletion: 'Deleting your account…' },
  offline: 'Changes are sent when you are back online.',
  mergeChoicePending: 'Choose what happens to this phone’s records before sync starts.',
  deletionPending: 'Deleting your account did not finish. Sync is paused until you choose.',
  neverSynced: 'Not synced yet',
  formatSyncedToday: (time: string) => `Last synced today at ${time}`,
  formatSyncedOn: (date: string, time: string) => `Last synced ${date} at ${time}`,
  formatUnsent: (count: number) =>
    count === 0 ? 'No unsent changes' : formatCount(count, 'unsent change'),
  directions: { download: 'Downloading', upload: 'Uploading' },
  formatProgress: (direction: string, completedCount: number, totalCount: number) =>
    `${direction} ${completedCount} of ${totalCount} records`,
  formatInvalid: (count: number) =>
    `Skipped ${formatCount(count, 'record')} in your account that could not be read.`,
  dismiss: 'Dismiss',
  syncNow: 'Sync now',
  signOut: 'Sign out',
  signedOutToast: 'Signed out. Your records are still on this phone.',
  choose: 'Choose',
  keepAccount: 'Keep account',
  finishDeletion: 'Finish deleting',
};
