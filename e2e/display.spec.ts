import type { Page } from '@playwright/test';

import { binHeader, surveyBins, writeSegy } from '../src/libs/synthetic';
import { openFile, openScreen, shown, stackFile } from './support/files';
import {
  choose,
  eventIn,
  expectNear,
  expectPlot,
  range,
  SCALE,
  sections,
  touch,
  wheel,
} from './support/plot';
import { expect, test } from './support/test';

test.use({ deviceScaleFactor: SCALE });

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** 100 traces of 100 samples, with a block of 10 by 10 in the middle. */
function blockFile() {
  const inBlock = (index: number) => index >= 45 && index < 55;
  const traces = range(100).map((trace) => ({
    samples: range(100).map((row) => (inBlock(trace) && inBlock(row) ? -1 : 0)),
  }));
  return writeSegy({ samplesPerTrace: 100, traces });
}

/** Counts React's commits and the reads of stored files, from the page's next load. */
async function countWork(page: Page) {
  await page.addInitScript(() => {
    const work = { renders: 0, reads: 0 };
    const { slice } = Blob.prototype;
    Blob.prototype.slice = function (...range) {
      work.reads += 1;
      return slice.apply(this, range);
    };
    const hook = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => (work.renders += 1),
      onCommitFiberUnmount() {},
    };
    Object.assign(window, { work, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  return async () => {
    await page.waitForTimeout(1000);
    return page.evaluate<{ renders: number; reads: number }>('work');
  };
}

test('acceptance 5: an IBM float file has readable headers and no display', async ({ page }) => {
  await openFile(page, stackFile({ formatCode: 1, text: ['C 1 AN OLD SURVEY'] }));
  await expect(page.getByRole('button', { name: /^Display/ })).toBeDisabled();
  const overview = page.url();

  await openScreen(page, 'Text Header');
  await expect(shown(page, /AN OLD SURVEY/)).toBeVisible();
  await page.goBack();
  await openScreen(page, 'Binary Header');
  await expect(shown(page, /IBM float/).first()).toBeVisible();
  await page.goBack();
  await openScreen(page, 'QC');
  await expect(page).toHaveURL(/\/qc$/);
  await expect(shown(page, /Sample format 1 not decoded/).first()).toBeVisible();

  await page.goto(`${overview}/display`);
  await expect(page.getByRole('heading', { name: 'Sample format 1 not decoded' })).toBeVisible();
});

test('pinch and pan follow the fingers with no React render but the bar’s, and a double tap fits', async ({
  page,
}) => {
  const work = await countWork(page);
  await openFile(page, blockFile(), 'Display');
  const blockIs = (wide: number, high: number, movedX = 0, movedY = 0) =>
    expectPlot(page, (plot) => {
      const { left, right, top, bottom, x, y } = eventIn(plot);
      expectNear((right - left) / plot.width, wide, 0.015);
      expectNear((bottom - top) / plot.height, high, 0.015);
      expectNear(x, plot.width / 2 + SCALE * movedX, 6);
      expectNear(y, plot.height / 2 + SCALE * movedY, 6);
    });
  const plot = await blockIs(0.1, 0.1);
  const [x, y] = plot.onPage(plot.width / 2, plot.height / 2);
  const before = await work();
  expect(before.renders).toBeGreaterThan(0);

  await touch(
    page,
    [
      [x - 40, y],
      [x - 120, y],
    ],
    [
      [x + 40, y],
      [x + 120, y],
    ],
  );
  await blockIs(0.3, 0.1);
  // The bar renders when the view rests on other traces. A zoom in time leaves it nothing to change.
  await expect(shown(page, /^Traces 3\d–6\d of 100$/)).toBeVisible();
  const zoomed = await work();
  await touch(
    page,
    [
      [x, y - 50],
      [x, y - 100],
    ],
    [
      [x, y + 50],
      [x, y + 100],
    ],
  );
  await blockIs(0.3, 0.2);
  expect((await work()).renders).toBe(zoomed.renders);
  await touch(page, [
    [x, y],
    [x + 60, y - 90],
  ]);
  await blockIs(0.3, 0.2, 60, -90);

  await page.mouse.dblclick(x, y, { delay: 20 });
  await blockIs(0.1, 0.1);
});

test('mode, constant gain, clip, polarity and colours read no sample, and are kept with the file', async ({
  page,
}) => {
  const work = await countWork(page);
  await openFile(page, stackFile(), 'Display');
  await expect(sections(page)).toBeVisible();
  const { reads } = await work();
  expect(reads).toBeGreaterThan(0);

  await choose(page, 'Picture', 'Red-white-blue', 'Reversed polarity', 'Wiggle with fill');
  await choose(page, 'Gain', 'Constant');
  await press(page, 'Controls');
  await page.getByRole('slider', { name: 'Trace spacing' }).click();
  const spacing = await page.getByRole('slider', { name: 'Trace spacing' }).getAttribute('aria-valuetext');
  await page.getByRole('tab', { name: 'Gain' }).click();
  for (const name of ['Gain value', 'Clip percentile']) await page.getByRole('slider', { name }).click();
  expect((await work()).reads).toBe(reads);

  await page.reload();
  await press(page, 'Controls');
  for (const name of ['Reversed', 'Wiggle with fill'])
    await expect(page.getByRole('radio', { name })).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Trace spacing' })).toHaveAttribute(
    'aria-valuetext',
    spacing!,
  );
});

test('a volume opens on its middle inline, with a gap for a missing trace, and steps through lines', async ({
  page,
}) => {
  const bins = surveyBins({ inlines: 5, crosslines: 40 }).filter(
    ({ row, column }) => row !== 2 || column !== 10,
  );
  const traces = bins.map((bin) => ({ header: binHeader(bin), samples: [-1, 1, 1, 1, 1, 1] }));
  await openFile(page, writeSegy({ samplesPerTrace: 6, traces }), 'Display');
  await expect(sections(page)).toHaveAccessibleName(/Inline 102, crosslines 200 to 239/);
  const inkedAre = (inked: boolean[]) =>
    expectPlot(page, ({ grey, width, height }) => {
      expect([9, 10, 11].map((column) => grey(((column + 0.5) / 40) * width, 0.7 * height) < 20)).toEqual(
        inked,
      );
    });
  await inkedAre([true, false, true]);
  await press(page, 'Next inline');
  await inkedAre([true, true, true]);

  await choose(page, 'Traces', 'Crossline');
  await expect(sections(page)).toHaveAccessibleName(/Crossline 219, inlines 100 to 104/);
  await choose(page, 'Traces', 'File order');
  await expect(shown(page, 'Traces 1–199 of 199')).toBeVisible();
});

test('later traces are reached by paging, by number and by a link', async ({ page }) => {
  const traces = range(4500).map((trace) => ({ samples: [trace, -1] }));
  await openFile(page, writeSegy({ samplesPerTrace: 2, traces }), 'Display');
  await expect(shown(page, 'Traces 1–2,000 of 4,500')).toBeVisible();
  await press(page, 'Next traces');
  await expect(shown(page, 'Traces 2,001–4,000 of 4,500')).toBeVisible();

  await press(page, 'Controls');
  await page.getByRole('tab', { name: 'Traces' }).click();
  await page.getByLabel('Trace count').fill('2 001');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert').getByText('Enter 1 to 2,000.')).toBeVisible();
  await page.getByLabel('Trace count').fill('50');
  await page.getByLabel('First trace').fill('4,480');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Traces 4,480–4,500 of 4,500')).toBeVisible();

  await page.goto(`${page.url()}?trace=3000`);
  const plot = await expectPlot(page, ({ colour, width, height }) => {
    const marked = range(width).filter((x) => colour(x, height / 2)[0] > colour(x, height / 2)[2] + 150);
    expectNear((marked[0] + marked[marked.length - 1]) / 2, width / 2, 8);
  });
  await page.touchscreen.tap(...plot.onPage(plot.width / 2, plot.height / 4));
  await expect(page.getByRole('heading', { name: 'Trace 3,001' })).toBeVisible();
});

test('the end of a long trace is reached by paging', async ({ page }) => {
  const samples = range(12_000).map((row) => (row === 10_000 ? -5 : 0));
  await openFile(page, writeSegy({ samplesPerTrace: 12_000, traces: [{ samples }] }), 'Display');
  await expect(shown(page, '0 to 31,996 ms of 0 to 47,996')).toBeVisible();
  await expect(shown(page, 'Every sample here is zero')).toBeVisible();
  await press(page, 'Next samples');
  await expect(shown(page, '16,000 to 47,996 ms of 0 to 47,996')).toBeVisible();
  await expectPlot(page, (plot) => expectNear(eventIn(plot).y, 0.75 * plot.height, 2));
});

test('only what the user changes is saved, and at once', async ({ page }) => {
  const traces = surveyBins({ inlines: 5, crosslines: 40 }).map((bin) => ({
    header: binHeader(bin),
    samples: [-1, 1],
  }));
  await openFile(page, writeSegy({ samplesPerTrace: 2, traces }), 'Display');
  await press(page, 'Next inline');
  const display = page.url();
  await page.reload();
  await expect(shown(page, 'Inline 103')).toBeVisible();

  await page.goto(`${display}?trace=7`);
  await choose(page, 'Picture', 'Reversed polarity');
  await wheel(page, [200, 300], 1);
  await page.waitForTimeout(1000);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Red-white-blue' }).click();

  await page.goto(display);
  await expect(shown(page, 'Inline 103')).toBeVisible();
  await press(page, 'Controls');
  for (const name of ['Reversed', 'Red-white-blue'])
    await expect(page.getByRole('radio', { name })).toBeChecked();
});

test('on a small phone every picture control is in sight, and a lower one shows that they scroll', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openFile(page, stackFile(), 'Display');
  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
  await press(page, 'Controls');
  await expect(page.getByRole('slider', { name: 'Trace spacing' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('more-controls')).toBeHidden();
  await page.setViewportSize({ width: 360, height: 520 });
  await expect(page.getByTestId('more-controls')).toBeVisible();
});

test('a file with no traces says so, and offers nothing to do with them', async ({ page }) => {
  await openFile(page, writeSegy({ samplesPerTrace: 10, traces: [] }), 'Display');
  await expect(page.getByRole('heading', { name: 'No traces' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Fit|Controls|Export)/ })).toHaveCount(0);
});
