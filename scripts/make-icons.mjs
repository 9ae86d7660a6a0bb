// Draws the icons and the splash image from the logo. Run it with `npx tsx`.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '../src/util/theme';
import launchOptions from './chromium.cjs';

const { size, strokeWidth, paths } = JSON.parse(readFileSync('assets/images/logo.json', 'utf8'));
const { brand, onBrand } = PALETTES.light;
const IMAGES = [
  { name: 'icon', pixels: 1024, margin: 20, ground: brand },
  { name: 'adaptive-icon', pixels: 1024, margin: 48 },
  { name: 'splash', pixels: 512, margin: 20 },
  { name: 'notification', pixels: 96, margin: 2 },
  { name: 'favicon', pixels: 64, margin: 8, ground: brand },
];

const browser = await chromium.launch(launchOptions);
for (const { name, pixels, margin, ground = 'none' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  const side = size + 2 * margin;
  await page.setContent(`<body style="margin:0;background:${ground}">
    <svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">
      <path d="${paths.join(' ')}" fill="none" stroke="${onBrand}" stroke-width="${strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
