import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VARIANTS = [
  { screenSize: 'small', colorScheme: 'dark' },
  { screenSize: 'small', colorScheme: 'light' },
  { screenSize: 'regular', colorScheme: 'dark' },
  { screenSize: 'regular', colorScheme: 'light' },
];

/** Longer than the slowest transition, so that axe measures the final colours. */
const TRANSITION_MS = 400;

/**
 * Asserts that axe finds no serious violation on the current screen, light and dark, at 320 and
 * 390 pt. Saves each variant as a PNG if `SCREENSHOT_DIRECTORY` is set.
 */
export async function auditScreen({ page, phone }, screenName) {
  for (const { screenSize, colorScheme } of VARIANTS) {
    await page.evaluate((changes) => window.daymark.setDeviceState(changes), { screenSize });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);

    const variantName = `${screenName}-${screenSize}-${colorScheme}`;
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
    if (outputDirectory) await phone.screenshot({ path: `${outputDirectory}/${variantName}.png` });

    const { violations } = await new AxeBuilder({ page })
      .include('main.phone')
      .setLegacyMode()
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect.soft(seriousViolations, variantName).toEqual([]);
  }
}
