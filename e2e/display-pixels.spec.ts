import { writeSegy } from '../src/libs/synthetic';
import { openFile, openScreen, shown } from './support/files';
import { choose, eventIn, expectNear, expectPlot, range, SCALE, wheel } from './support/plot';
import { expect, test } from './support/test';

test.use({ deviceScaleFactor: SCALE });

const MODES = [
  { mode: 'Variable density', margin: 0.5 },
  { mode: 'Wiggle with fill', margin: 1 },
  { mode: 'Wiggle', margin: 1 },
];
// Textures meet between traces 128 and 129 and between samples 4,000 and 4,001.
const [TRACES, SAMPLES, EDGE_TRACE, EDGE_ROW] = [170, 8000, 128, 4000];

function largeFile(sampleAt: (trace: number, row: number) => number) {
  const traces = range(TRACES).map((trace) => ({
    header: { 109: 2000 },
    samples: range(SAMPLES).map((row) => sampleAt(trace, row)),
  }));
  return writeSegy({ samplesPerTrace: SAMPLES, sampleIntervalUs: 2000, traces });
}

for (const { mode, margin } of MODES) {
  const columns = TRACES - 1 + 2 * margin;

  test(`${mode}: a spike stands at its true trace and time, zoomed out and in`, async ({ page }) => {
    const row = EDGE_ROW + 1;
    const file = largeFile((trace, at) =>
      trace === EDGE_TRACE && at === row ? 3e-8 : trace + at === 0 ? -3e-8 : 0,
    );
    await openFile(page, file, 'Display');
    await choose(page, 'Picture', mode);
    await page.getByRole('button', { name: 'Fit to screen' }).click();

    const whole = await expectPlot(page, (plot) => {
      const spike = eventIn(plot, { fromRow: 12 });
      const spacing = plot.width / columns;
      // A density cell is centred on its trace; a wiggle swings one spacing to its right.
      expectNear(spike.x, (EDGE_TRACE + margin + (margin === 1 ? 0.5 : 0)) * spacing, 1.5);
      expectNear(spike.y, ((row + 0.5) / SAMPLES) * plot.height, 1.5);
    });

    // The wheel's position is in whole points, so the spike moves by its distance from there, magnified.
    const spike = [((EDGE_TRACE + margin) / columns) * whole.width, ((row + 0.5) / SAMPLES) * whole.height];
    const pointer = whole.onPage(spike[0], spike[1]).map(Math.round) as [number, number];
    const [x, y] = [8, 128].map((factor, axis) => {
      return spike[axis] + (factor - 1) * SCALE * (whole.onPage(spike[0], spike[1])[axis] - pointer[axis]);
    });
    await wheel(page, pointer, 3, 'Shift');
    await wheel(page, pointer, 7, 'Alt');
    await expectPlot(page, (plot) => {
      const found = eventIn(plot);
      const spacing = (8 * plot.width) / columns;
      expectNear(found.right, x + margin * spacing, 2);
      expectNear(found.left, x - (1 - margin) * spacing, 2);
      expectNear(found.y, y, 1.5);
      expect(found.bottom - found.top).toBeLessThan((2.2 * 128 * plot.height) / SAMPLES);
    });

    await page.touchscreen.tap(...whole.onPage(x, y));
    await expect(page.getByRole('heading', { name: 'Trace 129' })).toBeVisible();
    await expect(shown(page, '10,002 ms')).toBeVisible();
    await expect(shown(page, '3e-8')).toBeVisible();
  });

  test(`${mode}: an event runs unbroken across the corner of four textures`, async ({ page }) => {
    const wave = (trace: number, row: number) => Math.sin((2 * Math.PI * (row + 3 * trace)) / 25);
    await openFile(page, largeFile(wave), 'Display');
    await choose(page, 'Picture', mode);
    await page.getByRole('button', { name: 'Fit to screen' }).click();
    await page.waitForTimeout(1000);
    const whole = await expectPlot(page, () => {});

    const corner = whole.onPage(((EDGE_TRACE - 0.5 + margin) / columns) * whole.width, whole.height / 2);
    const pointer = corner.map(Math.round) as [number, number];
    const [aboutX, aboutY] = pointer.map((at, axis) => SCALE * (at - whole.onPage(0, 0)[axis]));
    await wheel(page, pointer, 3, 'Shift');
    await wheel(page, pointer, 6, 'Alt');

    await expectPlot(page, (plot) => {
      const spacing = (8 * plot.width) / columns;
      let worst = 0;
      for (const trace of [126, 127, 128, 129]) {
        const x = aboutX + (trace + margin - (aboutX / plot.width) * columns) * spacing;
        for (let y = aboutY - 150; y < aboutY + 150; y++) {
          const value = wave(trace, ((aboutY + (y + 0.5 - aboutY) / 64) / plot.height) * SAMPLES - 0.5);
          const onCurve = Math.min(...[-1, 0, 1].map((by) => plot.grey(x + value * (spacing - 0.5) + by, y)));
          worst = Math.max(worst, margin === 1 ? onCurve : Math.abs(plot.grey(x, y) - 127.5 * (1 - value)));
        }
      }
      expect(worst).toBeLessThan(margin === 1 ? 150 : 8);
    });
  });
}

test('acceptance 4: little-endian IEEE traces render', async ({ page }) => {
  const levels = [-1000, -500, 0, 250, 1000, NaN, 500, -250, 750, -750];
  const traces = levels.map((level) => ({ samples: Array(40).fill(level) }));
  await openFile(page, writeSegy({ revision: 2, byteOrder: 'little', samplesPerTrace: 40, traces }));
  await expect(shown(page, /little-endian/).first()).toBeVisible();
  await openScreen(page, 'Display');
  await expectPlot(page, (plot) => {
    levels.forEach((level, trace) => {
      expectNear(
        plot.grey(((trace + 0.5) / 10) * plot.width, plot.height / 2),
        127.5 * (1 - (level || 0) / 1000),
        2,
      );
    });
  });

  await choose(page, 'Picture', 'Red-white-blue');
  await expectPlot(page, (plot) => {
    const [negative, zero, positive] = [0, 2, 4].map((trace) =>
      plot.colour(((trace + 0.5) / 10) * plot.width, 99),
    );
    expect(negative[0]).toBeGreaterThan(negative[2] + 100);
    expect(zero).toEqual([255, 255, 255]);
    expect(positive[2]).toBeGreaterThan(positive[0] + 100);
  });
});

test('acceptance 6: reversed polarity turns every peak into a trough', async ({ page }) => {
  const peaks = [20, 50, 80];
  const samples = range(100).map((row) =>
    peaks.reduce((sum, peak) => sum + Math.exp(-((row - peak) ** 2) / 8), 0),
  );
  await openFile(page, writeSegy({ samplesPerTrace: 100, traces: [{ samples }] }), 'Display');

  const swingsTo = (side: number) =>
    expectPlot(page, (plot) => {
      for (const peak of peaks) {
        const y = ((peak + 0.5) / 100) * plot.height;
        const inked = range(plot.width).filter((x) => plot.grey(x, y) < 150);
        expect(inked.length).toBeGreaterThan(0);
        for (const x of inked) expectNear(x, plot.width / 2 + side * 40 * SCALE, 3);
      }
    });
  await choose(page, 'Picture', 'Wiggle');
  await swingsTo(1);
  await choose(page, 'Picture', 'Reversed polarity');
  await swingsTo(-1);
});

test('only the right lobe is filled', async ({ page }) => {
  const samples = range(100).map((row) => (row < 50 ? 9 : -9));
  await openFile(page, writeSegy({ formatCode: 3, samplesPerTrace: 100, traces: [{ samples }] }), 'Display');
  await choose(page, 'Picture', 'Wiggle with fill');
  await expectPlot(page, ({ grey, width, height }) => {
    const sides = (y: number) => [-40, 40].map((x) => grey(width / 2 + x, y) < 128);
    expect([sides(0.22 * height), sides(0.72 * height)]).toEqual([
      [false, true],
      [false, false],
    ]);
  });
});

test('AGC brings a weak trace up to a strong one, and constant gain is not undone by the clip', async ({
  page,
}) => {
  const traces = range(10).map((trace) => ({ samples: Array(50).fill(trace === 3 ? 1e8 : -1e9) }));
  await openFile(page, writeSegy({ formatCode: 2, samplesPerTrace: 50, traces }), 'Display');
  const weakIs = (grey: number) =>
    expectPlot(page, (plot) => expectNear(plot.grey(0.35 * plot.width, 99), grey, 3));
  await weakIs(127.5 * 0.9);
  await choose(page, 'Gain', 'AGC');
  await weakIs(0);

  await page.getByRole('button', { name: 'Controls' }).click();
  await page.getByRole('tab', { name: 'Gain' }).click();
  await page.getByRole('radio', { name: 'Constant' }).click();
  const slider = page.getByRole('slider', { name: 'Gain value' });
  await slider.click();
  const gain = parseFloat((await slider.getAttribute('aria-valuetext'))!);
  expect(gain).toBeGreaterThan(2);
  await weakIs(127.5 * (1 - gain / 10));
});

test('traces hang from their own delays, and a labelled tick meets its time', async ({ page }) => {
  const spikeAt = (row: number) => range(101).map((at) => (at === row ? 1 : at === 100 ? -1 : 0));
  const traces = range(10).map((trace) => ({
    header: { 109: 130 + 10 * trace },
    samples: spikeAt(85 - 5 * trace),
  }));
  await openFile(page, writeSegy({ samplesPerTrace: 101, sampleIntervalUs: 2000, traces }), 'Display');
  await expectPlot(page, (plot) => {
    // Every spike is at 300 ms, on an axis from 129 to 421 ms.
    const y = ((300 - 129) / 292) * plot.height;
    for (const trace of range(10)) expect(plot.grey(((trace + 0.5) / 10) * plot.width, y)).toBeLessThan(15);
    expect(
      range(9)
        .map((by) => plot.grey(-10, y - 4 + by) < 128)
        .indexOf(true),
    ).toBeGreaterThanOrEqual(2);
    expect(plot.grey(0.95 * plot.width, 20), 'nothing is drawn above the last trace’s delay').toBeGreaterThan(
      200,
    );
  });
});
