// Renders the seed images in server/dev/assets. Usage: node dev/artwork/generate.mjs
import {fileURLToPath} from 'node:url';

import {chromium} from '@playwright/test';

import {drawPortrait} from './portraits.mjs';
import {SCENE_SVGS} from './scenes.mjs';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../server/dev/assets', import.meta.url),
);
const PORTRAIT_COUNTS = {female: 72, male: 60};

async function renderJpeg(page, svg, outputPath, quality) {
  await page.setContent(
    `<style>body{margin:0}body>svg{display:block}</style>${svg}`,
  );
  await page.screenshot({path: `${OUTPUT_DIRECTORY}/${outputPath}`, quality});
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
const page = await browser.newPage();

await page.setViewportSize({width: 512, height: 512});
for (const [gender, count] of Object.entries(PORTRAIT_COUNTS)) {
  for (let index = 0; index < count; index += 1) {
    const fileName = `${gender}-${String(index).padStart(2, '0')}.jpg`;
    await renderJpeg(
      page,
      drawPortrait(gender, index),
      `portraits/${fileName}`,
      70,
    );
  }
}

await page.setViewportSize({width: 1200, height: 750});
for (const [index, svg] of SCENE_SVGS.entries()) {
  await renderJpeg(page, svg, `scenes/scene-${index}.jpg`, 82);
}

await browser.close();
