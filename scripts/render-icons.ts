import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../dev/server/chromium';
import { LIGHT_COLORS } from '../src/ui/theme/colors';
import { runScript } from './run-script';

interface IconImage {
  path: string;
  /** Width and height, in pixels. */
  size: number;
  /** The diameter of the mark as a fraction of `size`. */
  markScale: number;
  css?: string;
}

const ROOT_DIRECTORY = join(__dirname, '..');
const BACKGROUND_CSS = `background: ${LIGHT_COLORS.primary};`;
/** Android's launchers can crop everything outside a circle of 66/108 of the image. */
const ADAPTIVE_MARK_SCALE = 0.5;

const IMAGES: IconImage[] = [
  // Chromium encodes an opaque image without an alpha channel, as the App Store requires.
  { path: 'assets/icon.png', size: 1024, markScale: 0.74, css: BACKGROUND_CSS },
  { path: 'assets/android-foreground.png', size: 1024, markScale: ADAPTIVE_MARK_SCALE },
  {
    path: 'assets/android-monochrome.png',
    size: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    css: 'filter: brightness(0);',
  },
  { path: 'assets/splash.png', size: 1024, markScale: 0.72, css: `${BACKGROUND_CSS} border-radius: 50%;` },
  { path: 'dev/public/favicon.png', size: 64, markScale: 0.86, css: `${BACKGROUND_CSS} border-radius: 22%;` },
];

runScript(async () => {
  const markSvg = readFileSync(join(ROOT_DIRECTORY, 'assets/mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { path, size, markScale, css = '' } of IMAGES) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<!doctype html>
        <style>
          main { position: fixed; inset: 0; display: grid; place-items: center; ${css} }
          svg { width: ${size * markScale}px; }
        </style>
        <main>${markSvg}</main>`);
      await page.screenshot({ path: join(ROOT_DIRECTORY, path), omitBackground: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
});
