// Renders the app icons and splash images in assets/ from the glass that the app draws.
import { chromium } from '@playwright/test';

import { type ColorPalette, COLORS_BY_SCHEME } from '@/constants/theme';
import { buildWavePath, GLASS_SHAPE } from '@/utils/glass-shape';

import { getLaunchOptions } from './chromium';

const { light, dark } = COLORS_BY_SCHEME;
const { outline, highlight, bubbles, width, height } = GLASS_SHAPE;
const LEVEL = 0.78;

function drawGlass(colors: ColorPalette): string {
  return `
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${colors.waterTop}" /><stop offset="1" stop-color="${colors.waterBottom}" />
    </linearGradient>
    <path d="${outline}" fill="${colors.surface}" />
    <g clip-path="url(#glass)">
      <path d="${buildWavePath(LEVEL, 0.5)}" fill="${colors.progressFillMuted}" />
      <path d="${buildWavePath(LEVEL, 0)}" fill="url(#water)" />
    </g>
    <g opacity="0.55" fill="${colors.highlight}">
      ${bubbles.map(({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r * 1.3}" />`).join('')}
      <path d="${highlight}" stroke="${colors.highlight}" stroke-width="5" stroke-linecap="round" />
    </g>
    <path d="${outline}" fill="none" stroke="${colors.primary}" stroke-width="5" />`;
}

const SILHOUETTE = `
  <path d="${buildWavePath(LEVEL, 0)}" clip-path="url(#glass)" fill="white" />
  <path d="${outline}" fill="none" stroke="white" stroke-width="10" />`;

/** `scale` is the glass's share of the image height. */
const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.62, content: drawGlass(light), fill: light.surfaceTint },
  { name: 'adaptive-icon', size: 1024, scale: 0.42, content: drawGlass(light) },
  { name: 'monochrome-icon', size: 1024, scale: 0.38, content: SILHOUETTE },
  { name: 'notification-icon', size: 96, scale: 0.8, content: SILHOUETTE },
  { name: 'splash-light', size: 1024, scale: 0.66, content: drawGlass(light) },
  { name: 'splash-dark', size: 1024, scale: 0.66, content: drawGlass(dark) },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, scale, content, fill = 'none' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const extent = height / scale;
    await page.setContent(`
      <body style="margin: 0; background: ${fill}">
        <svg style="display: block" viewBox="${(width - extent) / 2} ${(height - extent) / 2} ${extent} ${extent}">
          <clipPath id="glass"><path d="${outline}" /></clipPath>${content}
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
