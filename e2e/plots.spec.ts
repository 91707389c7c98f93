import type { Page } from '@playwright/test';

import { lineHeaders, shotHeaders } from '../src/libs/plot/testing/headers';
import { openFile, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

const fileOf = (headers, sizeOf = (_header) => 1) =>
  stackFile({
    samplesPerTrace: 2,
    traces: headers.map((header) => ({ header, samples: [sizeOf(header), -sizeOf(header)] })),
  });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const picture = (page: Page, name: RegExp) => page.getByRole('img', { name });

test('a new layer or colour keeps the zoom', async ({ page }) => {
  await openFile(
    page,
    fileOf(shotHeaders(6, 48), (header) => (header[13] === 20 ? 100 : 1)),
    'QC',
  );
  await expect(picture(page, /^Record against channel: RMS 1 to > /)).toBeVisible();
  await button(page, 'Zoom the map').click();
  await expect(button(page, 'Zoom in')).toBeVisible();
  const scale = picture(page, /^Map:/).getByText(/^[\d,.]+ (k?m|units)$/);
  await expect(scale).toHaveText(/^(200|500) /);
  await button(page, 'Zoom in').click();
  await expect(scale).toHaveText(/^(100|200) /);
  await button(page, 'Zoom in').click();
  await expect(scale).toHaveText(/^(50|100) /);
  await button(page, 'Zoom in').click();
  await expect(scale).toHaveText(/^50 /);

  await page.getByRole('checkbox', { name: 'Sources' }).click();
  await expect(picture(page, /^Map: Receiver$/)).toBeVisible();
  await button(page, 'Colour: Plain').click();
  await button(page, 'Peak').click();
  await expect(picture(page, /^Map: Peak/).locator('path[stroke="#fde725"]')).toBeAttached();
  await expect(scale).toHaveText(/^50 /);
});

test('a line shows its steps on QC and on the navigation finding, and no empty strip', async ({ page }) => {
  await openFile(page, fileOf(lineHeaders(200, (at) => [0, at >= 120 ? 2000 : 0])), 'QC');
  await expect(picture(page, /^Step against CDP, Jump$/)).toBeVisible();
  await expect(shown(page, 'CDPs along the line')).toBeHidden();
  await button(page, /^Navigation/).click();
  await page.getByRole('radio', { name: 'Steps' }).click();
  await expect(picture(page, /^Step against CDP, Jump$/)).toBeVisible();
});

test('a line with a missing CDP shows its strip, and a tap on the map names the CDP', async ({ page }) => {
  await openFile(page, fileOf(lineHeaders(200).filter((_, at) => at !== 70)), 'QC');
  await expect(picture(page, /^CDPs along the line: RMS.*Missing CDP/)).toBeVisible();
  const hole = picture(page, /^Map:/).locator('path[stroke="#A86400"]');
  await picture(page, /^Map:/).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await hole.evaluate((path) => path.getBoundingClientRect().toJSON());
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(shown(page, 'No trace at CDP 1071')).toBeVisible();
});
