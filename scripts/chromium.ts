import { execSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Launch options for the system's Chromium: `CHROMIUM_PATH`, or `chromium` on the PATH. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  };
}
