import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { pickAt } from '.';
import { onPhone, plotted } from './testing';

async function tap(plots, kind, bin, [right, down] = [0, 0]) {
  const { view, at } = await onPhone(plots[kind]);
  const [x, y] = kind === 'map' ? at(bin.x, bin.y) : at(bin.crossline, bin.inline);
  return pickAt(plots[kind], plots.source, view, [x + right, y + down], createJob());
}

describe.each(['map', 'grid'])('a tap on the %s', (kind) => {
  test('finds each trace by its index in the file', async () => {
    const bins = surveyBins();
    const plots = await plotted([{ 29: 4 }, ...bins.map(binHeader)]);
    for (const [index, bin] of bins.entries()) {
      expect(await tap(plots, kind, bin, [3, -3])).toEqual({ traceIndexes: [index + 1] });
    }
    expect(await tap(plots, kind, bins[0], [0, 200])).toBeNull();
  });

  test('prefers a duplicate or a hole to the sound traces around it', async () => {
    const bins = surveyBins({ inlines: 100, crosslines: 100 });
    const plots = await plotted([...bins.filter((_, index) => index !== 7070), bins[2030]].map(binHeader));
    expect(await tap(plots, kind, bins[2030], [7, 5])).toEqual({ traceIndexes: [2030, 9999] });
    expect(await tap(plots, kind, bins[7070], [-6, 4])).toEqual({ emptyCell: [170, 270] });
  });
});
