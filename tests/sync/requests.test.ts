import { failureText } from '@/constants/text/account';
import { newAccountSchema, signInSchema } from '@/domain/credentials';
import { sendRequest } from '@/platform/firebase/sendRequest';

test.each([
  ['unknown', 'offline'],
  ['unavailable', 'offline'],
  ['deadline-exceeded', 'offline'],
  ['auth/network-request-failed', 'offline'],
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/too-many-requests', 'tooManyRequests'],
  ['auth/requires-recent-login', 'requiresRecentLogin'],
  ['resource-exhausted', 'unexpected'],
  [undefined, 'unexpected'],
])('error code %s has the reason %s', async (code, reason) => {
  const request = () => Promise.reject(Object.assign(new Error('Request failed'), { code }));
  await expect(sendRequest(request)).rejects.toMatchObject({ name: 'CloudError', reason });
});

test('a stalled request fails as offline after 20 s', async () => {
  jest.useFakeTimers();
  const handleRejection = jest.fn();
  sendRequest(() => new Promise(() => {})).catch(handleRejection);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(handleRejection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleRejection.mock.calls[0][0].reason).toBe('offline');
  jest.useRealTimers();
});

test('no two failures share a message', () => {
  const messages = Object.values(failureText);
  expect(new Set(messages).size).toBe(messages.length);
});

test('an email is trimmed and lower-cased, and a password is left as typed', () => {
  expect(signInSchema.parse({ email: ' Anna.B+tax@Daymark.TEST ', password: ' Pw ' })).toEqual({
    email: 'anna.b+tax@daymark.test',
    password: ' Pw ',
  });
});

test.each([
  [{ email: ' ' }, 'Enter your email address'],
  [{ email: 'anna' }, 'That does not look like an email address'],
  [{ email: 'an na@daymark.test' }, 'That does not look like an email address'],
  [{ password: '1234567' }, 'Use at least 8 characters'],
])('a new account with %j is rejected', (changes, message) => {
  const credentials = { email: 'anna@daymark.test', password: '12345678', ...changes };
  expect(newAccountSchema.safeParse(credentials).error.issues[0].message).toBe(message);
});
