import { existsSync } from 'node:fs';
import path from 'node:path';

import { toFile } from 'qrcode';
import { z } from 'zod';

// Usage: tsx scripts/generateQrCode.ts [outputPath]

/** An address that RFC 2606 reserves for examples. */
const DEFAULT_STORE_URL = 'https://daymark.example/get';
const DEFAULT_OUTPUT_PATH = path.join(__dirname, '..', 'assets', 'qr-code.png');
/** In order of precedence. Neither overrides a variable that is already set. */
const ENVIRONMENT_FILES = ['.env.local', '.env'];
const PIXELS_PER_MODULE = 24;
const QUIET_ZONE_MODULES = 4;

async function generateQrCode(outputPath: string): Promise<void> {
  for (const filePath of ENVIRONMENT_FILES.filter(existsSync)) process.loadEnvFile(filePath);
  const storeUrl = process.env.EXPO_PUBLIC_STORE_URL?.trim() || DEFAULT_STORE_URL;
  if (!z.httpUrl().safeParse(storeUrl).success) {
    throw new Error(`EXPO_PUBLIC_STORE_URL must be an HTTP(S) URL, received ${storeUrl}`);
  }
  await toFile(outputPath, storeUrl, {
    type: 'png',
    scale: PIXELS_PER_MODULE,
    margin: QUIET_ZONE_MODULES,
  });
  console.log(`Wrote ${outputPath} for ${storeUrl}`);
}

generateQrCode(process.argv[2] ?? DEFAULT_OUTPUT_PATH).catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
