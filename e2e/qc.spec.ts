import type { Locator, Page } from '@playwright/test';

import { binHeader, surveyBins } from '../src/libs/synthetic';
import { openFile, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

const DUPLICATE = '#C81E1E';
const HOLE = '#A86400';
const STRAY = '#F0A202';
const MARKED = '#B5179E';

const fileOf = (headers) => stackFile({ samplesPerTrace: 2, traces: headers.map((header) => ({ header })) });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const plot = (page: Page, name: string) => page.getByRole('img', { name: new RegExp(`^${name}:`) });
const marks = (picture: Locator, colour: string) => picture.locator(`path[stroke="${colour}"]`);
const scaleOf = (picture: Locator) => picture.getByText(/^[\d,.]+ (k?m|units)$/);

async function middleOf(mark: Locator) {
  await expect(mark).toHaveAttribute('d', /^M/);
  return mark.evaluate((path) => {
    const { x, y, width, height } = path.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** 120 by 150 bins, with inline 140, crossline 250 written twice and inline 190, crossline 300 left out. */
function faultyFile() {
  const bins = surveyBins({ inlines: 120, crosslines: 150 });
  return fileOf(
    [...bins.filter(({ row, column }) => row !== 90 || column !== 100), bins[40 * 150 + 50]].map(binHeader),
  );
}

test('acceptance 7: two traces at one inline and crossline are a duplicate fail that lists both', async ({
  page,
}) => {
  const bins = surveyBins();
  await openFile(page, fileOf([...bins, bins[10]].map(binHeader)), 'QC');
  await expect(page.getByRole('heading', { name: 'Fail' })).toBeVisible();
  await button(page, /^Duplicate inline\/crossline Fail 2 traces/).click();

  const rows = page.getByLabel('Traces affected').getByRole('button');
  await expect(rows).toHaveCount(2);
  await expect(rows.first()).toHaveAccessibleName(/^Trace 11, Inline 101, Crossline 202/);
  await expect(rows.last()).toHaveAccessibleName(/^Trace 49, Inline 101, Crossline 202/);
  await rows.last().click();
  await expect(page.getByRole('heading', { name: 'Trace 49' })).toBeVisible();
});

test('a sound file passes, with its survey, both plots and what was not checked', async ({ page }) => {
  await openFile(page, stackFile(), 'QC');
  await expect(page.getByRole('heading', { name: 'Pass', exact: true })).toBeVisible();
  await expect(shown(page, '100% of 48 cells')).toBeVisible();
  await expect(plot(page, 'Map').getByText('IL 105')).toHaveCount(2);
  await expect(plot(page, 'Inline/crossline grid').getByText('207')).toBeVisible();
  await expect(shown(page, /^Checks that do not apply to this file: .*Offsets/)).toBeVisible();
  await button(page, /^Grid fit Pass 0 affected/).click();
  await button(page, 'About this check').click();
  await expect(page).toHaveURL(/reference\/check-gridFit$/);
});

test('one hole and one duplicate show on both plots, and a tap names them', async ({ page }) => {
  await openFile(page, faultyFile(), 'QC');
  for (const picture of [plot(page, 'Map'), plot(page, 'Inline/crossline grid')]) {
    await picture.scrollIntoViewIfNeeded();
    const duplicate = await middleOf(marks(picture, DUPLICATE));
    expect(await picture.locator('path').count()).toBeLessThan(24);
    await page.touchscreen.tap(duplicate.x + 4, duplicate.y - 4);
    await expect(page.getByRole('heading', { name: 'Trace 6,051' })).toBeVisible();
    await button(page, 'Next trace').click();
    await expect(page.getByRole('heading', { name: 'Trace 18,000' })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(button(page, 'Next trace')).toBeHidden();
  }
  const hole = await middleOf(marks(plot(page, 'Inline/crossline grid'), HOLE));
  await page.touchscreen.tap(hole.x, hole.y);
  await expect(shown(page, 'No trace at inline 190, crossline 300')).toBeVisible();
});

test('a finding lists its missing cells and marks them on both plots', async ({ page }) => {
  await openFile(page, faultyFile(), 'QC');
  await button(page, /^Missing grid cells Warn 1 cell/).click();
  await expect(page.getByRole('row', { name: 'Cell Hole, Inline 190, Crossline 300' })).toBeVisible();
  for (const [tab, name] of [
    ['Grid', 'Inline/crossline grid'],
    ['Map', 'Map'],
  ] as const) {
    await page.getByRole('radio', { name: tab }).click();
    const picture = plot(page, name);
    expect(await middleOf(marks(picture, MARKED))).toEqual(await middleOf(marks(picture, HOLE)));
  }
});

test('a long finding lists its first 500 traces and gives the true count', async ({ page }) => {
  const bins = surveyBins({ inlines: 40, crosslines: 40 });
  await openFile(page, fileOf(bins.map((bin) => ({ ...binHeader(bin), 29: bin.row < 15 ? 2 : 1 }))), 'QC');
  await button(page, /^Dead traces Warn 600 traces/).click();
  await expect(shown(page, 'The first 500 of 600 traces are listed. Only those are marked.')).toBeVisible();
});

test('the map follows a drag, the wheel and a pinch, and a double tap fits it again', async ({ page }) => {
  await openFile(page, faultyFile(), 'QC');
  await button(page, 'Zoom the map').click();
  await expect(button(page, 'Zoom in')).toBeVisible();
  const map = plot(page, 'Map');
  const start = await middleOf(marks(map, DUPLICATE));
  const fitted = (await scaleOf(map).textContent())!;
  const distanceFrom = async ({ x, y }) => {
    const now = await middleOf(marks(map, DUPLICATE));
    return Math.hypot(now.x - x, now.y - y);
  };

  await page.mouse.move(start.x, start.y);
  await page.mouse.wheel(0, -900);
  await expect(scaleOf(map)).not.toHaveText(fitted);
  // The pointer stands on a whole pixel, and the zoom is eightfold.
  expect(await distanceFrom(start)).toBeLessThan(12);

  await page.mouse.down();
  await page.mouse.move(start.x + 60, start.y - 100, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => distanceFrom({ x: start.x + 60, y: start.y - 100 })).toBeLessThan(25);

  await page.mouse.dblclick(100, 300, { delay: 30 });
  await expect(scaleOf(map)).toHaveText(fitted);
  await expect.poll(() => distanceFrom(start)).toBeLessThan(2);

  const touch = await page.context().newCDPSession(page);
  for (let apart = 20; apart <= 120; apart += 5) {
    const touchPoints = [-1, 1].map((side) => ({ x: start.x, y: start.y + side * apart }));
    await touch.send('Input.dispatchTouchEvent', {
      type: apart === 20 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(scaleOf(map)).not.toHaveText(fitted);
  expect(await distanceFrom(start)).toBeLessThan(25);
});

test('a swipe that starts on a plot scrolls the page', async ({ page }) => {
  await openFile(page, stackFile(), 'QC');
  const map = plot(page, 'Map');
  await map.scrollIntoViewIfNeeded();
  const { x, y } = (await map.boundingBox())!;
  const touch = await page.context().newCDPSession(page);
  for (let up = 0; up <= 150; up += 10) {
    const touchPoints = [{ x: x + 180, y: y + 200 - up }];
    await touch.send('Input.dispatchTouchEvent', {
      type: up === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await map.boundingBox())!.y).toBeLessThan(y - 100);
  await expect(page.getByRole('heading', { name: /^Trace / })).toBeHidden();
});

test('a far coordinate is counted, and Show all brings it into view', async ({ page }) => {
  const bins = surveyBins().map((bin, index) => (index === 20 ? { ...bin, x: bin.x + 90_000 } : bin));
  await openFile(page, fileOf(bins.map(binHeader)), 'QC');
  await expect(shown(page, '1 point lies far from the rest.')).toBeVisible();
  await button(page, 'Zoom the map').click();
  await button(page, 'Show all').click();
  const stray = await middleOf(marks(plot(page, 'Map'), STRAY));
  await page.touchscreen.tap(stray.x, stray.y);
  await expect(page.getByRole('heading', { name: 'Trace 21' })).toBeVisible();
});

test('shots without CDPs show sources and receivers, and get a grid from the suggested mapping', async ({
  page,
}) => {
  const headers = surveyBins({ inlines: 4, crosslines: 24 }).map(({ row, column }) => ({
    9: row + 1,
    13: column + 1,
    37: 100 + 25 * column,
    73: 5000 + 50 * row,
    77: 900,
    81: 5100 + 50 * row + 25 * column,
    85: 900,
  }));
  await openFile(page, fileOf(headers), 'QC');
  await expect(plot(page, 'Map')).toHaveAccessibleName('Map: Source, Receiver');
  await button(page, 'Zoom the map').click();
  await page.getByRole('checkbox', { name: 'Receivers' }).click();
  await expect(plot(page, 'Map')).toHaveAccessibleName('Map: Source');

  await page.goBack();
  await expect(plot(page, 'Record against channel').getByText('24', { exact: true })).toBeVisible();
});
