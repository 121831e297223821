import path from 'node:path';
import type {Page} from '@playwright/test';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ??
  path.resolve(__dirname, '../../build/screenshots');
const LAYOUT_DELAY_MS = 250;
const TRANSITION_DELAY_MS = 400;
const HEIGHT_BY_WIDTH = {390: 844, 320: 568};

/** `SCREENSHOT_VARIANTS` selects some of these, separated by commas. */
const ALL_VARIANTS = ['ja', 'en'].flatMap(language =>
  ['light', 'dark'].flatMap(theme =>
    [390, 320].map(width => `${language}-${theme}-${width}`),
  ),
);

/** Resolves once every image in the viewport has loaded and faded in. */
async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every(image => {
      const {top, bottom, left, width} = image.getBoundingClientRect();
      const isInViewport =
        width > 0 && bottom > 0 && top < innerHeight && left < innerWidth;
      return (
        !isInViewport ||
        (image.complete && getComputedStyle(image).opacity === '1')
      );
    }),
  );
}

async function applyVariant(page: Page, variant: string): Promise<void> {
  const [language, theme, width] = variant.split('-');
  await page.setViewportSize({
    width: Number(width),
    height: HEIGHT_BY_WIDTH[width],
  });
  await page.evaluate(
    preferences => {
      window.preferencesStore.setState(preferences);
    },
    {language, theme},
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function scrollToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of Array.from(document.querySelectorAll('div'))) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

/** Saves the current screen as `<name>.<variant>.png`, then returns to Japanese, light, 390 wide. */
export async function captureScreen(
  page: Page,
  name: string,
  {isScrolledToEnd = false} = {},
): Promise<void> {
  const variants = process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS;
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  for (const variant of variants) {
    await applyVariant(page, variant);
    if (isScrolledToEnd) {
      await scrollToEnd(page);
    }
    await waitForImages(page);
    await page.screenshot({
      animations: 'disabled',
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`),
    });
  }
  await applyVariant(page, ALL_VARIANTS[0]);
}
