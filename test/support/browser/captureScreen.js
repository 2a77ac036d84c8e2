import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../../../dev/stack/paths.js';
import { language } from './environment.js';

export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots', language);

const TRANSITION_DURATION_MS = 300;

function waitForNextPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

function areMapsAndImagesLoaded() {
  const isOnScreen = (element) => {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    return bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
  };
  const busyMaps = [...document.querySelectorAll('[data-testid=map] > [aria-busy=true]')];
  const loadingImages = [...document.images].filter((image) => !image.complete);
  return ![...busyMaps, ...loadingImages].some(isOnScreen);
}

/** Saves the screen in both themes, as <name>-<width>-<theme>.png in SCREENSHOT_DIRECTORY. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitForNextPaint);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.waitForFunction(areMapsAndImagesLoaded);
    const fileName = `${name}-${page.viewportSize().width}-${colorScheme}.png`;
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, fileName),
      animations: 'disabled',
    });
  }
}
