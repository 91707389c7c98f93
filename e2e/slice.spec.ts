import { PNG } from 'pngjs';

import { binHeader, surveyBins, writeSegy } from '../src/libs/synthetic';
import { openFile, shown } from './support/files';
import { expectNear, range, sections } from './support/plot';
import { expect, test } from './support/test';

test('a time slice lies as on a map, steps in time, and leads to a line', async ({ page }) => {
  // Crosslines rise to the south, and inlines to the east. The peak moves a crossline with each sample.
  const bins = surveyBins({ inlines: 5, crosslines: 5, azimuthDeg: 180, crosslineSpacing: 25 }).reverse();
  const traces = bins.map((bin) => ({
    header: binHeader(bin),
    samples: range(5).map((sample) => (bin.row === 4 && bin.column === sample ? 1 : -1)),
  }));
  await openFile(page, writeSegy({ samplesPerTrace: 5, sampleIntervalUs: 4000, traces }), 'Display');
  await page.getByRole('button', { name: 'Time slice' }).click();

  /** The middle of the black bin. The survey is square and fills the width, so a bin is about a fifth of that. */
  async function peakAt(time: string) {
    const map = page.getByRole('img', { name: `Time slice at ${time}` });
    let middle: number[] = [];
    await expect(async () => {
      const { data, width, height } = PNG.sync.read(await map.screenshot());
      const black = range(width * (height - 40)).filter((at) => data[4 * at] + data[4 * at + 2] === 0);
      expect(black.length).toBeGreaterThan(4000);
      const pixel = (black[0] + black[black.length - 1]) / 2;
      middle = [((black[0] % width) + (black[black.length - 1] % width)) / 2, pixel / width];
    }).toPass({ timeout: 20_000 });
    return { map, x: middle[0], y: middle[1] };
  }
  const first = await peakAt('8 ms');
  expectNear(first.x, 0.88 * 390, 8);
  await page.getByRole('button', { name: 'Next slice' }).click();
  await expect(async () => expectNear((await peakAt('12 ms')).y - first.y, 73, 4)).toPass({
    timeout: 20_000,
  });
  await page.getByRole('slider').click({ position: { x: 1, y: 22 } });
  await expect(async () => expectNear((await peakAt('0 ms')).y - first.y, -146, 4)).toPass({
    timeout: 20_000,
  });

  await (await peakAt('0 ms')).map.tap({ position: { x: first.x, y: first.y } });
  await expect(page.getByRole('button', { name: 'Inline 104' })).toBeVisible();
  await page.getByRole('button', { name: 'Crossline 202' }).click();
  await expect(sections(page)).toHaveAccessibleName(/Crossline 202, inlines 100 to 104/);
  await expect(shown(page, 'Crossline 202')).toBeVisible();
});
