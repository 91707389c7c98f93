import type { Page } from '@playwright/test';

import { binHeader, surveyBins, writeSegy } from '../src/libs/synthetic';
import { share } from './support/downloads';
import { importFile, libraryRow, shown, stackFile } from './support/files';
import {
  choose as chooseControl,
  eventIn,
  expectNear,
  expectPlot,
  range,
  SCALE,
  sections,
  wheel,
} from './support/plot';
import { expect, test } from './support/test';

async function choose(page: Page, side: string, name: string) {
  await page.getByRole('button', { name: side }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function compare(page: Page, raw: Uint8Array, final: Uint8Array) {
  await page.goto('/');
  await importFile(page, 'raw.sgy', raw);
  await importFile(page, 'final.sgy', final);
  await page.getByRole('tab', { name: 'Compare' }).click();
  await choose(page, 'File A', 'raw.sgy');
  await choose(page, 'File B', 'final.sgy');
  await page.getByRole('button', { name: 'Compare', exact: true }).click();
}

test('acceptance 9: the sample interval row is highlighted as different', async ({ page }) => {
  await compare(page, stackFile({ sampleIntervalUs: 4000 }), stackFile({ sampleIntervalUs: 2000 }));
  const row = page.getByRole('group', { name: 'Sample interval differs: A 4000 (4 ms), B 2000 (2 ms)' });
  await expect(row).toContainText('3217–3218');
  await expect(row).toHaveCSS('background-color', 'rgb(251, 238, 211)');
  await expect(page.getByRole('group', { name: 'Samples per trace differs' })).toHaveCount(0);
});

test('a moved, reversed and weaker line is told in words, drawn and shared', async ({ page }) => {
  const line = (east: number, gain: number, shift: number) => {
    const traces = surveyBins({ inlines: 1, crosslines: 60 }).map((bin) => ({
      header: { ...binHeader({ ...bin, x: bin.x + east }), 21: bin.crossline, 189: 0, 193: 0 },
      samples: range(80).map((row) => gain * (row - 30 - shift) * Math.exp(-((row - 30 - shift) ** 2) / 8)),
    }));
    return writeSegy({ samplesPerTrace: 80, sampleIntervalUs: 4000, traces });
  };
  await compare(page, line(0, 1, 0), line(233, -0.002, 2));
  const findings = [
    'All 60 traces moved 233 m in B: 233 m east.',
    'B is reversed, 8 ms later and 500 times weaker.',
  ];
  for (const finding of findings) await expect(shown(page, finding)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Amplitude spectrum' })).toBeVisible();
  await expect(page.getByText('No differences')).toHaveCount(0);

  const { name, bytes } = await share(page);
  expect(name).toBe('final comparison.html');
  for (const finding of findings) expect(String(bytes)).toContain(finding);
});

test('a side that is not decoded still compares, and is drawn after one tap', async ({ page }) => {
  await compare(page, stackFile(), stackFile({ formatCode: 1 }));
  await expect(page.getByRole('group', { name: 'Sample format differs: A Pass, B Fail' })).toBeVisible();
  await page.getByRole('radio', { name: 'Displays' }).click();
  await expect(shown(page, 'Sample format 1 not decoded')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(1);
  await page.getByRole('button', { name: 'Decode samples' }).click();
  await expect(page.locator('canvas')).toHaveCount(2);
});

test('a comparison is saved, reopened and deleted, and one file is never on both sides', async ({ page }) => {
  await compare(page, stackFile(), stackFile({ binary: { 3201: 7 } }));
  await page.getByRole('button', { name: 'Save comparison' }).click();
  await expect(shown(page, 'Comparison saved')).toBeVisible();
  await page.goBack();
  await choose(page, 'File A', 'final.sgy');
  await expect(page.getByRole('button', { name: 'File B' })).toContainText('raw.sgy');

  await page.reload();
  const saved = libraryRow(page, 'raw.sgy and final.sgy');
  await expect(saved).toContainText('1 difference when saved');
  await saved.click();
  await expect(page.getByRole('group', { name: 'Job number differs' })).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: 'Delete the comparison' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Delete the comparison' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(saved).toHaveCount(0);
});

test.describe('the two displays', () => {
  test.use({ deviceScaleFactor: SCALE });

  /** Ten traces from `delay` to 400 ms, with an event from 180 to 220 ms. */
  function eventFile(intervalMs: number, delay: number, amplitude: number) {
    const samples = range((400 - delay) / intervalMs + 1).map((row) =>
      Math.abs(delay + row * intervalMs - 200) <= 20 ? amplitude : 0,
    );
    const traces = range(10).map(() => ({ header: { 109: delay }, samples }));
    return writeSegy({ samplesPerTrace: samples.length, sampleIntervalUs: 1000 * intervalMs, traces });
  }

  test('are labelled, aligned by line number and given room on a small phone', async ({ page }) => {
    const volume = (firstCrossline: number) => {
      const traces = surveyBins({ firstCrossline, crosslines: 240 - firstCrossline }).map((bin) => ({
        header: binHeader(bin),
        samples: range(20).map((row) => (bin.crossline === 230 && row > 10 ? -1 : 0)),
      }));
      return writeSegy({ samplesPerTrace: 20, traces });
    };
    await page.setViewportSize({ width: 360, height: 640 });
    await compare(page, volume(200), volume(220));
    await page.getByRole('radio', { name: 'Displays' }).click();
    await expect(page.getByRole('heading', { name: 'File B: final.sgy' })).toBeVisible();
    await page.getByRole('button', { name: 'Controls' }).click();
    for (const [width, height] of [
      [360, 640],
      [844, 390],
    ]) {
      await page.setViewportSize({ width, height });
      for (const pane of [0, 1]) {
        await expectPlot(
          page,
          (plot) => {
            expectNear(eventIn(plot).x, (30.5 / 40) * plot.width, 2);
            expect(plot.height / SCALE).toBeGreaterThan(110);
          },
          pane,
        );
      }
    }
  });

  /** CDPs from `first` to 40, with an event on CDP 30 from 40 ms down. */
  function lineFile(first: number, amplitude: number) {
    const traces = range(41 - first).map((at) => ({
      header: { 21: first + at },
      samples: range(20).map((row) => (first + at === 30 && row >= 10 ? amplitude : 0)),
    }));
    return writeSegy({ samplesPerTrace: 20, traces });
  }
  const greyAt = (page: Page, cdp: number, grey: number, pane = 0) =>
    expectPlot(
      page,
      (plot) => expectNear(plot.grey(((cdp - 0.5) / 40) * plot.width, 0.8 * plot.height), grey, 2),
      pane,
    );
  const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

  test('match a trimmed line by CDP, and scale a much weaker one by itself', async ({ page }) => {
    await compare(page, lineFile(1, -8), lineFile(13, -1));
    await pick(page, 'Displays');
    await expect(shown(page, 'Matched by CDP')).toBeVisible();
    await expect(shown(page, 'Scaled separately: B is 8× weaker')).toBeVisible();
    for (const pane of [0, 1]) await greyAt(page, 30, 255, pane);
    await page.getByRole('button', { name: 'Use one scale' }).click();
    await greyAt(page, 30, 127.5 * (1 + 1 / 8), 1);
  });

  test('flip in one pane, and show A minus B on the scale of A', async ({ page }) => {
    await compare(page, lineFile(1, -8), lineFile(13, -6));
    await pick(page, 'Displays');
    for (const [name, level] of [
      ['B', 0.75],
      ['A', 1],
      ['A − B', 0.25],
    ] as const) {
      await pick(page, name);
      await expect(sections(page)).toHaveCount(1);
      await greyAt(page, 30, 127.5 * (1 + level));
    }
    await expect(page.getByRole('heading', { name: "A minus B, on A's scale, largest 2" })).toBeVisible();
    await greyAt(page, 20, 127.5);
    const plot = await greyAt(page, 5, 0xda);
    await page.touchscreen.tap(...plot.onPage((29.5 / 40) * plot.width, 0.8 * plot.height));
    await expect(page.getByTestId('tapped')).toContainText('A − B -2');
  });

  test('keep their line, zoom and controls through a glance at Differences', async ({ page }) => {
    const traces = surveyBins({ crosslines: 40 }).map((bin) => ({
      header: binHeader(bin),
      samples: range(101).map((row) => (Math.abs(row - 50) <= 5 ? -1 : 0)),
    }));
    const volume = (job: number) => writeSegy({ samplesPerTrace: 101, binary: { 3201: job }, traces });
    await compare(page, volume(1), volume(2));
    await pick(page, 'Displays');
    await page.getByRole('button', { name: 'Next inline' }).click();
    await expect(sections(page).first()).toHaveAccessibleName(/Inline 103/);
    await chooseControl(page, 'Picture', 'Reversed polarity');
    const eventIs = (share: number) =>
      expectPlot(page, (plot) => {
        const { top, bottom } = eventIn(plot);
        expectNear((bottom - top) / plot.height, share, share / 8);
        expectNear(plot.grey(50, plot.height / 2), 0, 2);
      });
    const plot = await eventIs(0.11);
    await wheel(page, plot.onPage(0, plot.height / 2), 1, 'Alt');
    await eventIs(0.22);

    await page.getByRole('button', { name: 'Controls' }).click();
    await pick(page, 'Differences');
    await expect(page.getByRole('group', { name: 'Job number differs' })).toBeVisible();
    await pick(page, 'Displays');
    await expect(sections(page).first()).toHaveAccessibleName(/Inline 103/);
    await expect(page.getByRole('radio', { name: 'Reversed polarity' })).toBeChecked();
    await page.getByRole('button', { name: 'Close controls' }).click();
    await eventIs(0.22);
  });

  test('are aligned by time, share a clip level and zoom in step', async ({ page }) => {
    await compare(page, eventFile(4, 0, -8), eventFile(1, 100, -6));
    await page.getByRole('radio', { name: 'Displays' }).click();
    const eventsAre = async (share: number) => {
      const plots = [];
      for (const [pane, level] of [1, 0.75].entries()) {
        plots[pane] = await expectPlot(
          page,
          (plot) => {
            const { top, bottom, y } = eventIn(plot, {
              quietRow: 0.9 * plot.height,
              toRow: 0.9 * plot.height,
              fromRow: 0.27 * plot.height,
            });
            expectNear(y, plot.height / 2, 4);
            expectNear((bottom - top) / plot.height, share, share / 10);
            expectNear(plot.grey(50, y), 127.5 * (1 + level), 2);
          },
          pane,
        );
      }
      return plots[0];
    };
    const upper = await eventsAre(0.1);
    await wheel(page, upper.onPage(0, upper.height / 2), 1, 'Alt');
    await eventsAre(0.2);
  });
});
