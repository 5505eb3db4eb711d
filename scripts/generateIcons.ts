// Renders every file in assets/icons/ from src/theme/logo.ts. Run with `npm run generate:icons`.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { LOGO } from '../src/theme/logo';
import { PALETTES } from '../src/theme/palettes';
import { findChromium } from './findChromium';

type IconSpec = {
  sizePx: number;
  /** Scale of the logo about the center of the canvas. */
  scale: number;
  ridgeColor: string;
  markerColor: string;
  background?: { color: string; cornerRadius: number };
};

const OUTPUT_DIRECTORY = join(__dirname, '../assets/icons');

const { accentFill, snow, sun } = PALETTES.light;
const BASE_SPEC: IconSpec = { sizePx: 1024, scale: 1, ridgeColor: snow, markerColor: sun };
/** Keeps the logo inside the central 66 of 108 dp, which no Android launcher mask crops. */
const ADAPTIVE_SCALE = 0.6;

const ICON_SPECS: Record<string, IconSpec> = {
  app: { ...BASE_SPEC, background: { color: accentFill, cornerRadius: 0 } },
  'app-dark': { ...BASE_SPEC, ridgeColor: PALETTES.dark.accent },
  'adaptive-foreground': { ...BASE_SPEC, scale: ADAPTIVE_SCALE },
  'adaptive-monochrome': { ...BASE_SPEC, scale: ADAPTIVE_SCALE, markerColor: snow },
  notification: { ...BASE_SPEC, sizePx: 96, scale: 1.26, markerColor: snow },
  splash: { ...BASE_SPEC, background: { color: accentFill, cornerRadius: LOGO.cornerRadius } },
};

function buildSvg({ scale, ridgeColor, markerColor, background }: IconSpec): string {
  const { cx, cy, r } = LOGO.marker;
  return `
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      ${background ? `<rect width="100" height="100" rx="${background.cornerRadius}" fill="${background.color}"/>` : ''}
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
        <path d="${LOGO.ridgePath}" fill="none" stroke="${ridgeColor}" stroke-width="${LOGO.ridgeWidth}"
          stroke-linecap="round" stroke-linejoin="round"/>
        <circle cx="${cx}" cy="${cy}" r="${r}" fill="${markerColor}"/>
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const [name, spec] of Object.entries(ICON_SPECS)) {
      await page.setViewportSize({ width: spec.sizePx, height: spec.sizePx });
      await page.setContent(buildSvg(spec));
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
