afterEach(() => jest.restoreAllMocks());

test('a link is undefined when its variable is blank or not set', () => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    EXPO_PUBLIC_STORE_URL: 'https://daymark.example/get',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: '',
    EXPO_PUBLIC_SUPPORT_URL: undefined,
  });
  jest.resetModules();
  expect(jest.requireActual('@/platform/links').links).toEqual({
    storeUrl: 'https://daymark.example/get',
  });
});
