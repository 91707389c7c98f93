import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { binHeader, surveyBins, writeSegy } from '../src/libs/synthetic';
import { share } from './support/downloads';
import { openFile, openScreen, shown, stackFile } from './support/files';
import { choose, expectNear, expectPlot, range, SCALE, sections, wheel } from './support/plot';
import { expect, test } from './support/test';

test.use({ deviceScaleFactor: SCALE });

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

function volumeOf(samplesOf: (bin) => number[]) {
  const traces = surveyBins({ inlines: 3, crosslines: 32 }).map((bin) => ({
    header: binHeader(bin),
    samples: samplesOf(bin),
  }));
  return writeSegy({ samplesPerTrace: traces[0].samples.length, traces });
}

function count({ data }: PNG, matches: (red: number, green: number, blue: number) => boolean) {
  return range(data.length / 4).filter((at) => matches(data[4 * at], data[4 * at + 1], data[4 * at + 2]))
    .length;
}

async function exported(page: Page) {
  await press(page, 'Export display as PNG');
  const { name, bytes } = await share(page);
  await page.keyboard.press('Escape');
  return { name, image: PNG.sync.read(bytes) };
}

test('the clip is held from line to line until it is rescaled', async ({ page }) => {
  const levels = [-4, -4, 1, 1, 1, 1, 4, 4];
  await openFile(
    page,
    volumeOf(({ row }) => levels.map((level) => level * (row === 2 ? 1024 : 1))),
    'Display',
  );
  const expectMiddle = (grey: number) =>
    expectPlot(page, (plot) => expectNear(plot.grey(100, plot.height / 2), grey, 3));
  await expectMiddle(96);
  await press(page, 'Next inline');
  await expect(shown(page, '1,000× stronger than Inline 101')).toBeVisible();
  await expectMiddle(0);
  await press(page, /Rescale/);
  await expectMiddle(96);
  await press(page, 'Previous inline');
  await expectMiddle(127);

  await press(page, 'Controls');
  await page.getByRole('tab', { name: 'Gain' }).click();
  await page.getByRole('checkbox', { name: /^Hold clip/ }).click();
  await expectMiddle(96);
});

test('the strip shows trace RMS, or a header field', async ({ page }) => {
  const traces = [1, 2, 0, 4].map((rms, trace) => ({
    header: { 37: 400 - 100 * trace },
    samples: [rms, -rms, rms, -rms],
  }));
  await openFile(page, writeSegy({ samplesPerTrace: 4, traces }), 'Display');
  const plot = await expectPlot(page, () => {});
  const box = (await sections(page).boundingBox())!;
  const expectBars = (shares: number[]) =>
    expect(async () => {
      const { data, width, height } = PNG.sync.read(await sections(page).screenshot());
      shares.forEach((share, trace) => {
        // Four traces of 40 points stand in the middle of the plot.
        const x = Math.round(SCALE * (plot.onPage(plot.width / 2, 0)[0] - box.x + 40 * (trace - 1.5)));
        const isBar = (y: number) =>
          data[4 * (y * width + x)] === 0x6f && data[4 * (y * width + x) + 2] === 0xc2;
        expectNear(range(height).filter(isBar).length, 18 * SCALE * share, 1.5);
      });
    }).toPass();
  await expectBars([0.25, 0.5, 0, 1]);

  await press(page, 'Controls');
  await page.getByRole('tab', { name: 'Axes' }).click();
  await page.getByRole('radio', { name: 'Header field…' }).click();
  await press(page, /Bytes 37–40 · 100 to 400/);
  await expectBars([1, 0.7, 0.4, 0.1]);
  await page.getByRole('radio', { name: 'None' }).click();
  await expectBars([0, 0, 0, 0]);
});

test('the sequential map runs between typed limits', async ({ page }) => {
  await openFile(
    page,
    volumeOf(() => [1500, 2000, 2500, 3000, 4000].flatMap((speed) => Array(6).fill(speed))),
    'Display',
  );
  await press(page, 'Controls');
  await page.getByRole('radio', { name: 'Sequential' }).click();
  for (const [label, limit] of [
    ['Low limit', '2000'],
    ['High limit', '3000'],
  ]) {
    await page.getByRole('textbox', { name: label }).fill(limit);
    await page.getByRole('textbox', { name: label }).blur();
  }
  // Matplotlib's viridis at 0, 0.5 and 1.
  const [low, middle, high] = [
    [68, 1, 84],
    [33, 145, 140],
    [253, 231, 37],
  ];
  await expectPlot(page, (plot) =>
    [low, low, middle, high, high].forEach((colour, layer) =>
      plot
        .colour(100, ((layer + 0.5) * plot.height) / 5)
        .forEach((value, channel) => expectNear(value, colour[channel], 3)),
    ),
  );
});

test('the sequential map adds no layer beside a step', async ({ page }) => {
  const samples = [1000, 2000, 2000, 2000, 2000, 2000, 2000, 4000];
  await openFile(
    page,
    volumeOf(() => samples),
    'Display',
  );
  await choose(page, 'Picture', 'Sequential');
  await expectPlot(page, (plot) => {
    const [beside, within] = [6.2, 4].map((row) => plot.colour(100, (row * plot.height) / samples.length));
    expect(within[2]).toBeGreaterThan(within[0] + 50);
    expect(beside).toEqual(within);
  });
});

test('full screen gives the section all of a phone on its side', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openFile(page, stackFile(), 'Display');
  await press(page, 'Full screen');
  await expect.poll(() => sections(page).boundingBox()).toEqual({ x: 0, y: 0, width: 844, height: 390 });
  await press(page, 'Leave full screen');
  await expect(page.getByRole('button', { name: 'Controls' })).toBeVisible();
});

test('a depth file is offered metres, which then stand on every screen', async ({ page }) => {
  await openFile(page, stackFile({ sampleIntervalUs: 5000, text: ['FINAL DEPTH SECTION'] }));
  await expect(shown(page, /The text header says “FINAL DEPTH”/)).toBeVisible();
  await press(page, 'Use m');
  await expect(shown(page, '245 m')).toBeVisible();
  await expect(shown(page, /The text header says/)).toBeHidden();

  await openScreen(page, 'Display');
  await expect(page.getByRole('button', { name: 'Depth slice' })).toBeVisible();
  await choose(page, 'Gain', 'AGC');
  await page.goBack();
  await openScreen(page, 'Report');
  const report = page.frameLocator('iframe').locator('body');
  for (const text of ['5,000 mm', 'metres', 'AGC 500 m ']) await expect(report).toContainText(text);
  await expect(report).not.toContainText(/\d ms/);
});

test('the PNG has the screen’s fitted wiggles and its mark', async ({ page }) => {
  const samples = range(400).map((at) => (Math.floor(at / 20) % 2 ? 100 : 1) * Math.sin(at));
  await openFile(page, writeSegy({ samplesPerTrace: 400, traces: Array(400).fill({ samples }) }), 'Display');
  await page.goto(`${page.url()}?trace=200`);
  await choose(page, 'Picture', 'Wiggle');
  await press(page, 'Fit to screen');
  const isInk = (red: number, green: number, blue: number) => red === green && green === blue && red < 128;
  await page.waitForTimeout(1500);
  const screen = PNG.sync.read(await sections(page).screenshot());
  const { image } = await exported(page);
  const [onScreen, inPng] = [screen, image].map((png) => count(png, isInk) / png.width / png.height);
  expect(onScreen).toBeGreaterThan(0.1);
  expectNear(inPng, onScreen, 0.3 * onScreen);
  expect(count(image, (red, green, blue) => red === 0xf0 && green === 0x8a && blue === 0)).toBeGreaterThan(
    1000,
  );
});

test('a name in another script is printed in the PNG, not as boxes', async ({ page }) => {
  const images = [];
  // Boxes would make the two pictures the same.
  for (const name of ['مسح.sgy', 'خطة.sgy']) {
    await openFile(page, stackFile(), 'Display', name);
    images.push((await exported(page)).image);
  }
  expect(images[0].data.equals(images[1].data)).toBe(false);
});

test('views are added to the report as they were zoomed, and can be removed', async ({ page }) => {
  await openFile(
    page,
    volumeOf(() => range(64).map(Math.sin)),
    'Display',
  );
  const plot = await expectPlot(page, () => {});
  for (const number of [1, 2]) {
    await wheel(page, plot.onPage(0, 0), 1, 'Shift');
    await page.waitForTimeout(1000);
    await press(page, 'Export display as PNG');
    await expect(shown(page, /^survey Inline 101 .*\.png$/)).toBeVisible();
    await press(page, 'Add this view to the report');
    await expect(shown(page, `Added as View ${number}`)).toBeVisible();
    await page.keyboard.press('Escape');
  }
  await page.goto(page.url().replace(/display$/, 'report'));
  const view = (number: number) =>
    page.frameLocator('iframe').locator('section', { hasText: `View ${number}` });
  await expect(view(1)).toContainText('crosslines 200 to 215');
  await expect(view(2)).toContainText(/crosslines 200 to 20[78]/);
  expect(
    await view(2)
      .locator('img')
      .evaluate((image: HTMLImageElement) => image.naturalWidth),
  ).toBe(1440);

  await press(page, 'Added views');
  await press(page, 'Remove view 1');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(view(1)).toHaveCount(0);
  await expect(view(2)).toHaveCount(1);
});
