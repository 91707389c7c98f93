import type { Page } from '@playwright/test';

import { binHeader, surveyBins } from '../src/libs/synthetic';
import { libraryRow, openFile, openScreen, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function openShots(page: Page, screen: string) {
  await page.goto('/');
  await button(page, /samples/i).click();
  await button(page, /^Land shots/).click();
  await libraryRow(page, 'Sample land shots.sgy').click();
  await openScreen(page, screen);
}

test('the table of records opens a shot in Display', async ({ page }) => {
  await openShots(page, 'QC');
  await button(page, /^Table of records/).click();
  await expect(page.getByLabel('Records', { exact: true }).getByRole('button')).toHaveCount(9);
  const short = button(page, /^Record 109, Channels 72, .*Offsets -720 to 360$/);
  await expect(short.getByText('-720 to 360')).toBeInViewport({ ratio: 0.99 });
  await short.click();
  await expect(page).toHaveURL(/display\?line=record(:|%3A)109$/);
  await expect(shown(page, /^Record 109/).first()).toBeVisible();
});

test('lost channels are listed by record and channel, not as holes', async ({ page }) => {
  await openShots(page, 'QC');
  await button(page, /^Missing records and channels/).click();
  await expect(page.getByRole('row', { name: 'Record 107, Channel 1', exact: true })).toBeVisible();
  await expect(shown(page, /record 109, channels 73 to 96/)).toBeVisible();
});

test('the inventory of shots filters by record or channel, and gains RMS and peak', async ({ page }) => {
  await openShots(page, 'Trace Inventory');
  await page.getByLabel('Record from').fill('110');
  await expect(shown(page, 'Showing 96 of 840 traces')).toBeVisible();
  await page.getByRole('radio', { name: 'Channel' }).click();
  await page.getByLabel('Channel from').fill('23');
  await page.getByLabel('Channel to').fill('23');
  await expect(button(page, /^Trace \d+, Record \d+, Channel 23, Source X .*RMS 0, Peak 0$/)).toHaveCount(9);
});

test('the inventory loads its rows as it scrolls', async ({ page }) => {
  const traces = surveyBins({ inlines: 50, crosslines: 60 }).map((bin) => ({ header: binHeader(bin) }));
  await openFile(page, stackFile({ traces }), 'Trace Inventory');
  await page.getByLabel('Inline from').fill('110');
  await button(page, /^Trace 601,/).hover();
  await page.mouse.wheel(0, 44 * 1200);
  await expect(button(page, /^Trace 1803, Inline 130, Crossline 202/)).toBeInViewport();
});

test('the survey card is above the plots on a phone, and beside them on a tablet', async ({ page }) => {
  await openFile(page, stackFile(), 'QC');
  const survey = () => page.getByRole('heading', { name: 'Survey', exact: true }).boundingBox();
  const map = () => page.getByRole('img', { name: /^Map:/ }).boundingBox();
  await expect(shown(page, /^The app cannot judge a reversed channel/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Histogram of the sample values/ })).toBeVisible();
  expect((await survey())!.y).toBeLessThan((await map())!.y);
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect.poll(async () => (await map())!.x).toBeGreaterThan(512);
});
