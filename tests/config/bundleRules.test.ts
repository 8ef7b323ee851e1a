import { findBundleViolations } from '@/scripts/bundleRules';

const BUNDLE = {
  content: Buffer.alloc(6_500_000),
  isBytecode: true,
  modules: [
    { path: 'ProductionApp.tsx', source: '' },
    { path: 'node_modules/@firebase/auth/dev/index.js', source: '// http://127.0.0.1:9099' },
  ],
  fontNames: [
    'Figtree_400Regular',
    'Figtree_600SemiBold',
    'PlusJakartaSans_700Bold',
    'MaterialCommunityIcons',
  ],
};

const addModule = (path, source = '') => ({ modules: [...BUNDLE.modules, { path, source }] });

test('accepts a bundle at the size limit whose dependency documents an emulator', () => {
  expect(findBundleViolations(BUNDLE)).toEqual([]);
});

test('applies the size limit to bytecode only', () => {
  const content = Buffer.alloc(7_000_000);
  expect(findBundleViolations({ ...BUNDLE, content, isBytecode: false })).toEqual([]);
});

test.each([
  ['module from dev/', addModule('dev/standIns/clock.ts')],
  ['module missing from the source map', { modules: [] }],
  ['test login in the bundle', { content: Buffer.from('anyone@daymark.test') }],
  ['emulator project in the bundle', { content: Buffer.from('demo-daymark') }],
  ['emulator address in the bundle', { content: Buffer.from('http://127.0.0.1:9099') }],
  ['emulator address in index.ts', addModule('index.ts', "connect(database, '127.0.0.1', 8080)")],
  ['emulator address in app.ts', addModule('app.ts', "{ host: '127.0.0.1',\n port: 8080 }")],
  ['received 6500001', { content: Buffer.alloc(6_500_001) }],
  ['unexpected font: Ionicons', { fontNames: [...BUNDLE.fontNames, 'Ionicons'] }],
  ['missing font: Figtree_400Regular', { fontNames: BUNDLE.fontNames.slice(1) }],
])('reports "%s"', (expectedMessage, changes) => {
  expect(findBundleViolations({ ...BUNDLE, ...changes })).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});
