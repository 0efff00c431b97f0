import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

import { brandColors, palettes } from '../src/theme/palette';

interface Icon {
  fileName: string;
  sizePx: number;
  /** Width of the mark, as a fraction of `sizePx`. */
  markScale: number;
  variant: 'opaque' | 'transparent' | 'silhouette';
}

/** Android crops the adaptive icons to a circle of 61% of their width, and the splash to 67%. */
const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.74, variant: 'opaque' },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.5, variant: 'transparent' },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markScale: 0.5, variant: 'silhouette' },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1, variant: 'silhouette' },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.62, variant: 'transparent' },
];

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const MARK_SVG = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');

const VARIANT_STYLES: Record<Icon['variant'], string> = {
  opaque: `body { background: linear-gradient(${brandColors.navy}, ${palettes.dark.background}) }`,
  transparent: '',
  // Android reads only the alpha channel, so the eye and the wing become holes in the mask.
  silhouette: `mask [fill] { fill: white } mask [stroke] { stroke: white }
    mask circle[fill], mask path:last-of-type { fill: black }`,
};

function buildIconPage({ markScale, variant }: Icon): string {
  const content =
    variant === 'silhouette'
      ? `<mask id="mark">${MARK_SVG}</mask><rect width="100" height="100" fill="white" mask="url(#mark)"/>`
      : MARK_SVG;
  return `<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center }
      body > svg { width: ${markScale * 100}vw }
      ${VARIANT_STYLES[variant]}
    </style>
    <svg viewBox="0 0 100 100">${content}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
      await page.setContent(buildIconPage(icon));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, icon.fileName),
        omitBackground: icon.variant !== 'opaque',
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
