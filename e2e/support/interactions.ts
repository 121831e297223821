import {expect, type Locator, type Page} from '@playwright/test';
import type {ApiClient} from './apiClient';

/** Matches on the current screen only; screens lower in the stack stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({visible: true});
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).last().click();
}

/** Presses `trigger` and selects `file` in the photo library. */
export async function pickPhoto(
  trigger: Locator,
  file: string | {name: string; mimeType: string; buffer: Buffer},
): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(file);
}

/** Picks a profile photo and accepts its default crop. */
export async function pickProfilePhoto(
  ...[trigger, file]: Parameters<typeof pickPhoto>
): Promise<void> {
  await pickPhoto(trigger, file);
  await pressButton(trigger.page(), 'この写真を使う');
}

/** Draws a PNG as a photo from the library. `leftSquareColor` fills a square at its left edge. */
export async function createPhotoFile(
  page: Page,
  {width = 900, height = 600, color = '#5257d6', leftSquareColor = color} = {},
) {
  const dataUrl = await page.evaluate(
    options => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: options.width,
        height: options.height,
      });
      const context = canvas.getContext('2d')!;
      context.fillStyle = options.color;
      context.fillRect(0, 0, options.width, options.height);
      context.fillStyle = options.leftSquareColor;
      context.fillRect(0, 0, options.height, options.height);
      return canvas.toDataURL('image/png');
    },
    {width, height, color, leftSquareColor},
  );
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Selects a `YYYY-MM-DD` date in the open date picker. */
export async function pickDate(page: Page, date: string): Promise<void> {
  await page.getByTestId('date-picker').fill(date);
  await page.getByTestId('date-picker-confirm').click();
}

/** Waits for the mail with a one-time code and returns the code. */
export async function readMailedCode(
  api: ApiClient,
  email: string,
): Promise<string> {
  let code: string | undefined;
  await expect
    .poll(async () => {
      const {items} = await api.get(
        `/dev/mail?to=${encodeURIComponent(email)}`,
      );
      code = items[0]?.body.match(/\b\d{6}\b/)?.[0];
      return code;
    })
    .toBeDefined();
  return code!;
}
