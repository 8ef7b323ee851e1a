const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

let evaluatedModules;

beforeEach(() => {
  jest.resetModules();
  Object.assign(process.env, SETTINGS);
  evaluatedModules = {};
  const modules = {
    '@react-native-async-storage/async-storage': { getItem: jest.fn() },
    'firebase/app': { initializeApp: (options) => ({ options }) },
    'firebase/auth': {
      initializeAuth: jest.fn(),
      getReactNativePersistence: (storage) => ({ storage }),
    },
    'firebase/firestore/lite': { getFirestore: jest.fn(), setLogLevel: jest.fn() },
  };
  for (const [moduleName, moduleExports] of Object.entries(modules)) {
    jest.doMock(moduleName, () => (evaluatedModules[moduleName] = moduleExports));
  }
});

afterEach(() => Object.keys(SETTINGS).forEach((name) => Reflect.deleteProperty(process.env, name)));

test('Firebase is evaluated on the first call, and persists the user in AsyncStorage', async () => {
  const { loadCloudBackend } = await import('@/platform/firebase/productionBackend');
  expect(evaluatedModules).toEqual({});

  await loadCloudBackend();
  expect(evaluatedModules['firebase/auth'].initializeAuth).toHaveBeenCalledWith(
    { options: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' } },
    { persistence: { storage: evaluatedModules['@react-native-async-storage/async-storage'] } },
  );
});

test.each(Object.keys(SETTINGS))('a build with an empty %s has no backend', async (name) => {
  Object.assign(process.env, { [name]: '' });
  const { loadCloudBackend } = await import('@/platform/firebase/productionBackend');
  expect(loadCloudBackend).toBeUndefined();
});
