import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { BRAND_GRADIENT } from '@/constants/colors';

import { getChromiumOptions } from './chromium';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

interface IconOptions {
  sizePx: number;
  /** The side of the logo, as a fraction of `sizePx`. */
  logoScale: number;
  hasGradient?: boolean;
  /** As a fraction of `sizePx`. */
  cornerRadius?: number;
}

const ICONS: Record<string, IconOptions> = {
  'icon.png': { sizePx: 1024, logoScale: 0.66, hasGradient: true },
  // Launchers keep only a central circle of 66/108 of the side in every mask shape.
  'adaptive-icon-foreground.png': { sizePx: 1024, logoScale: 0.42 },
  'adaptive-icon-background.png': { sizePx: 1024, logoScale: 0, hasGradient: true },
  'splash-icon.png': { sizePx: 512, logoScale: 0.66, hasGradient: true, cornerRadius: 0.225 },
  'notification-icon.png': { sizePx: 96, logoScale: 0.92 },
  'logo.png': { sizePx: 384, logoScale: 1 },
};

function createIconHtml(logoSvg: string, options: IconOptions): string {
  const { sizePx, logoScale, hasGradient = false, cornerRadius = 0 } = options;
  return `<!doctype html>
    <style>
      body { margin: 0 }
      div {
        display: grid;
        place-items: center;
        height: ${sizePx}px;
        border-radius: ${cornerRadius * sizePx}px;
        background: ${hasGradient ? `linear-gradient(135deg, ${BRAND_GRADIENT.join()})` : 'none'};
      }
      svg { width: ${logoScale * sizePx}px }
    </style>
    <div>${logoSvg}</div>`;
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    for (const [fileName, options] of Object.entries(ICONS)) {
      await page.setViewportSize({ width: options.sizePx, height: options.sizePx });
      await page.setContent(createIconHtml(logoSvg, options));
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
      console.log(`assets/${fileName}: ${options.sizePx} px`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
