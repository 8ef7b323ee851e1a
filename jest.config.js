/** Dependencies that ship only ES modules or untranspiled React Native source. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

function createProject(displayName, { platform = 'ios', ...options }) {
  return {
    displayName,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    ...options,
  };
}

function createNativeProject(platform) {
  return createProject(platform, {
    platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/tests/support/nativeSetup.ts'],
    testMatch: ['**/*.native.test.ts?(x)'],
  });
}

module.exports = {
  // With an empty cache, the first render transforms every screen and UI library.
  testTimeout: 600_000,
  projects: [
    createProject('node', {
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(native|emulator)\\.test\\.'],
    }),
    createNativeProject('ios'),
    createNativeProject('android'),
    createProject('emulator', { testMatch: ['**/*.emulator.test.ts'] }),
  ],
};
