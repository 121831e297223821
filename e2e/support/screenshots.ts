import path from 'node:path';
import type {Page} from '@playwright/test';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ??
  path.resolve(__dirname, '../../build/screenshots');
const SETTLE_DELAY_MS = 500;
const HEIGHT_BY_WIDTH = {390: 844, 320: 568};

/** `SCREENSHOT_VARIANTS` selects some of these, separated by commas. */
const ALL_VARIANTS = ['ja', 'en'].flatMap(language =>
  ['light', 'dark'].flatMap(theme =>
    [390, 320].map(width => `${language}-${theme}-${width}`),
  ),
);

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
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Saves the current screen as `<name>.<variant>.png`, then returns to Japanese, light, 390 wide. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variants = process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS;
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`),
    });
  }
  await applyVariant(page, ALL_VARIANTS[0]);
}
