import { writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { binHeader, surveyBins, writeSegy } from '../src/libs/synthetic';
import { openFile, shown } from './support/files';
import { choose, eventIn, expectNear, expectPlot, range, SCALE, sections, touch } from './support/plot';
import { expect, test } from './support/test';

test.use({ deviceScaleFactor: SCALE });

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function type(page: Page, tab: string, fields: Record<string, string>) {
  await press(page, 'Controls');
  await page.getByRole('tab', { name: tab }).click();
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
    await page.keyboard.press('Enter');
  }
  await press(page, 'Close controls');
}

const headersFile = (headers: Record<number, number>[]) =>
  writeSegy({ samplesPerTrace: 2, traces: headers.map((header) => ({ header, samples: [1, -1] })) });

test('the bar counts the traces in view, and Fit follows the trace count, also after a restart', async ({
  page,
}) => {
  await openFile(page, headersFile(surveyBins({ inlines: 23, crosslines: 18 }).map(binHeader)), 'Display');
  await expect(shown(page, /^Traces 1–1\d\d of 414$/)).toBeVisible();
  await press(page, 'Fit to screen');
  await expect(shown(page, 'Traces 1–414 of 414')).toBeVisible();
  await type(page, 'Traces', { 'Trace count': '18' });
  for (let start = 0; start < 2; start++) {
    await expect(shown(page, 'Traces 1–18 of 414')).toBeVisible();
    await expectPlot(page, ({ grey, width, height }) => {
      for (const x of [4, width - 4]) expect(grey(x, height / 8)).toBeLessThan(20);
    });
    await page.reload();
  }
});

test('ten quick taps move ten lines and keep First trace, and the slider runs to the end', async ({
  page,
}) => {
  await openFile(page, headersFile(surveyBins({ inlines: 41, crosslines: 40 }).map(binHeader)), 'Display');
  await type(page, 'Traces', { 'First trace': '11' });
  await page.getByRole('button', { name: 'Next inline' }).evaluate((button: HTMLElement) => {
    for (let tap = 0; tap < 10; tap++) button.click();
  });
  await expect(sections(page)).toHaveAccessibleName(/Inline 130, crosslines 210 to 239/);

  const box = (await page.getByRole('slider', { name: 'Run through inlines' }).boundingBox())!;
  await page.mouse.click(box.x + 1, box.y + box.height / 2);
  await expect(shown(page, 'Inline 100')).toBeVisible();
  await expect(sections(page)).toHaveAccessibleName(/Inline 100, crosslines 210 to 239/);
});

test('shots open on a record', async ({ page }) => {
  const shots = [7, 9].flatMap((record) =>
    range(12).map((at) => ({ 9: record, 13: at + 1, 37: 25 * at + 25 })),
  );
  await openFile(page, headersFile(shots), 'Display');
  await expect(sections(page)).toHaveAccessibleName(/Record 7, channels 1 to 12/);
  await press(page, 'Next record');
  await expect(sections(page)).toHaveAccessibleName(/Record 9, channels 1 to 12/);
});

test('gathers step one at a time, whatever their fold', async ({ page }) => {
  const headers = surveyBins({ inlines: 3, crosslines: 3 }).flatMap((bin) =>
    range(6 + bin.column).map((at) => ({ ...binHeader(bin), 37: 100 * at + 50 })),
  );
  await openFile(page, headersFile(headers), 'Display');
  await expect(sections(page)).toHaveAccessibleName(/Inline 101, crossline 201, 7 traces/);
  await press(page, 'Next gather');
  await press(page, 'Next gather');
  await expect(sections(page)).toHaveAccessibleName(/Inline 102, crossline 200, 6 traces/);
});

test('a long line is shown whole, and then trace by trace', async ({ page }) => {
  await openFile(
    page,
    headersFile(range(4500).map((at) => ({ 21: at + 1, 181: 1000 + 25 * at, 185: 5000 }))),
    'Display',
  );
  await expect(shown(page, 'Traces 1–4,498 of 4,500, 1 in 3')).toBeVisible();
  await press(page, 'Controls');
  await page.getByRole('tab', { name: 'Traces' }).click();
  await page.getByRole('checkbox', { name: /^Whole/ }).click();
  await expect(shown(page, 'Traces 1–2,000 of 4,500')).toBeVisible();
});

test('a line beyond the scan says so, and is drawn once the whole file is checked', async ({
  page,
}, info) => {
  test.slow();
  const path = info.outputPath('survey.sgy');
  const headers = range(251_000).map((at) => ({ 189: 1 + Math.floor(at / 500), 193: 1 + (at % 500) }));
  writeFileSync(path, headersFile(headers));
  await openFile(page, path, 'Display');
  await expect(shown(page, 'From the first 250,000 traces only')).toBeVisible();
  await type(page, 'Traces', { Inline: '502' });
  await expect(
    page.getByRole('heading', { name: 'Inline 502 is not in the first 250,000 traces' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Check the whole file' }).filter({ visible: true }).click();
  await expect(sections(page)).toHaveAccessibleName(/Inline 502, crosslines 1 to 500$/, { timeout: 90_000 });
});

test('a wild delay leaves the first view whole, and a trace’s own interval is kept', async ({ page }) => {
  const traces = range(12).map((trace) => ({
    header: { 109: trace === 0 ? -30_000 : 0, 117: trace === 6 ? 1000 : 2000 },
    samples: range(200).map((row) => (trace === 6 && row >= 98 && row <= 102 ? -1 : 0)),
  }));
  await openFile(page, writeSegy({ samplesPerTrace: 200, sampleIntervalUs: 2000, traces }), 'Display');
  await expect(shown(page, '0 to 398 ms of -30,000 to 398')).toBeVisible();
  const plot = await expectPlot(page, (found) => {
    const { x, y } = eventIn(found, { toRow: 0.45 * found.height });
    expectNear(x, (6.5 / 12) * found.width, 3);
    expectNear(y, (50.5 / 200) * found.height, 4);
  });
  await page.touchscreen.tap(...plot.onPage((6.5 / 12) * plot.width, (50.5 / 200) * plot.height));
  await expect(page.getByTestId('tapped')).toHaveText(/Trace 7Time (99|100|101) msAmplitude -1/);
});

test('a tap on a peak’s tip reads its own trace, leaves it in view, and pulls up to the header', async ({
  page,
}) => {
  const traces = range(10).map((trace) => ({
    samples: range(20).map((row) => (trace === 4 && row === 18 ? 7 : 0)),
  }));
  await openFile(page, writeSegy({ samplesPerTrace: 20, traces }), 'Display');
  await choose(page, 'Picture', 'Wiggle with fill');
  await page.waitForTimeout(500);
  const plot = await expectPlot(page, () => {});
  await page.touchscreen.tap(...plot.onPage((5.85 / 11) * plot.width, (18.5 / 20) * plot.height));
  const sheet = page.getByTestId('tapped');
  await expect(sheet).toHaveText('Trace 5Time 72 msAmplitude 7');
  const { y } = (await sheet.boundingBox())!;
  expect(y).toBeGreaterThan(plot.onPage(0, plot.height)[1]);

  await touch(page, [
    [200, y + 20],
    [200, y - 80],
  ]);
  await expect(shown(page, /bytes into the file/)).toBeVisible();
});

test('the spectrum follows the band-pass, and balance lifts a weak trace; both are named', async ({
  page,
}) => {
  const tones = (row: number) =>
    2 * Math.sin(2 * Math.PI * 0.0625 * row) + Math.sin(2 * Math.PI * 0.25 * row);
  const traces = range(10).map((trace) => ({
    samples: range(256).map((row) => tones(row) / (trace === 5 ? 1000 : 1)),
  }));
  await openFile(page, writeSegy({ samplesPerTrace: 256, traces }), 'Display');
  const weakContrast = (check: (contrast: number) => void) =>
    expectPlot(page, ({ grey, width, height }) => {
      const greys = range(height).map((y) => grey(0.55 * width, y));
      check(Math.max(...greys) - Math.min(...greys));
    });
  await weakContrast((contrast) => expect(contrast).toBeLessThan(10));

  await press(page, 'Controls');
  await page.getByRole('tab', { name: 'Spectrum' }).click();
  await expect(shown(page, /^Peak 15.6 Hz/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Band-pass' }).click();
  await page.getByLabel('High, Hz').fill('90');
  await page.getByLabel('Low, Hz').fill('45');
  await page.keyboard.press('Enter');
  await expect(shown(page, /^Peak 62.5 Hz/)).toBeVisible();
  await page.getByRole('tab', { name: 'Gain' }).click();
  await page.getByRole('checkbox', { name: 'Trace balance' }).click();
  await press(page, 'Close controls');
  await weakContrast((contrast) => expect(contrast).toBeGreaterThan(200));
  await page.reload();
  await expect(shown(page, 'Band-pass 45–90 Hz · Trace balance')).toBeVisible();
});

test('samples that cannot be drawn are named', async ({ page }) => {
  await openFile(page, writeSegy({ samplesPerTrace: 2, traces: [{ samples: [NaN, 2 ** -140] }] }), 'Display');
  await expect(shown(page, /^Every sample here is not a number \(NaN\) or too small to draw/)).toBeVisible();
});
