import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decodeQrCode } from './decodeQrCode';

const PROJECT_ROOT = path.join(__dirname, '..', '..');
const EXAMPLE_URL = 'https://daymark.example/get';
const STORE_URL = 'https://store.example/apps/details?id=com.daymark.app&hl=da';

let outputDirectory;
let outputPath;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-qr-'));
  outputPath = path.join(outputDirectory, 'qr-code.png');
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function runGenerator(storeUrl, workingDirectory = outputDirectory) {
  return spawnSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin/tsx'),
    [path.join(PROJECT_ROOT, 'scripts/generateQrCode.ts'), outputPath],
    {
      cwd: workingDirectory,
      env: { ...process.env, EXPO_PUBLIC_STORE_URL: storeUrl },
      encoding: 'utf8',
    },
  );
}

const decodeFile = (filePath) => decodeQrCode(readFileSync(filePath));

test('the bundled image encodes the configured store URL', () => {
  runGenerator(process.env.EXPO_PUBLIC_STORE_URL, PROJECT_ROOT);
  const bundledUrl = decodeFile(path.join(PROJECT_ROOT, 'assets/qr-code.png'));
  expect(bundledUrl).toMatch(/^https?:\/\//);
  expect(bundledUrl).toBe(decodeFile(outputPath));
});

test.each([
  [STORE_URL, STORE_URL],
  [undefined, EXAMPLE_URL],
  [' ', EXAMPLE_URL],
])('EXPO_PUBLIC_STORE_URL=%p generates an image of %s', (storeUrl, expectedUrl) => {
  expect(runGenerator(storeUrl).status).toBe(0);
  expect(decodeFile(outputPath)).toBe(expectedUrl);
});

test('the URL is read from .env.local when the variable is not set', () => {
  writeFileSync(path.join(outputDirectory, '.env.local'), `EXPO_PUBLIC_STORE_URL=${STORE_URL}\n`);
  runGenerator(undefined);
  expect(decodeFile(outputPath)).toBe(STORE_URL);
});

test('an invalid URL fails with the name of the variable and writes nothing', () => {
  const { status, stderr } = runGenerator('store.example/daymark');
  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_STORE_URL must be an HTTP(S) URL');
  expect(existsSync(outputPath)).toBe(false);
});
