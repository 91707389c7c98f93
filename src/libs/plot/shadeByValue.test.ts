import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { geometrySvg, plotSvg } from '.';
import { labelsOf, measured, onPhone, plotsOf, shotHeaders } from './testing';

const random = randomLcg(7);
const stepOf = (paint) => Number(paint.replace('ramp', ''));
const sized = (size) => [0, size, -size, 0];

describe('a weak and a strong inline among 900, beside a spike', () => {
  const bins = surveyBins({ inlines: 900, crosslines: 12 });
  const gainOf = ({ row, column }) =>
    row === 451 ? 0.1 : row === 202 ? 10 : row === 800 && column === 3 ? 1e27 : 1;
  let file;
  beforeAll(async () => {
    file = await measured(
      bins.map((bin) => ({ header: binHeader(bin), samples: sized(gainOf(bin) * (1 + 0.2 * random())) })),
    );
  });

  test.each([
    ['whole', undefined],
    ['thinned', 700],
  ])('take the ends of the ramp on both plots, %s', async (_, mostPoints) => {
    const { map, grid } = await plotsOf(file, { colouring: 'rms', mostPoints });
    for (const [plot, placeOf] of [
      [map, ({ x, y }) => [x, y]],
      [grid, ({ crossline, inline }) => [crossline, inline]],
    ]) {
      const shown = await onPhone(plot);
      const stepAt = (row) =>
        stepOf(shown.fillAt(shown.at(...(placeOf(bins[12 * row + 6]) as [number, number]))));
      expect([stepAt(451), stepAt(202)]).toEqual([0, 14]);
      expect(Math.abs(stepAt(600) - 7)).toBeLessThanOrEqual(1);
    }
  });
});

test('a weak channel is a stripe, though amplitudes fall a hundredfold with offset and channels share pixels', async () => {
  const sizeOf = (channel) => 100 ** (-channel / 1000) * (channel === 100 ? 0.1 : 1);
  const file = await measured(
    shotHeaders(4, 1000).map((header) => ({ header, samples: sized(sizeOf(header[13])) })),
  );
  const { grid } = await plotsOf(file);
  const shown = await onPhone(grid);
  for (const record of range(101, 105)) {
    const [bad, sound] = [100, 120].map((channel) => stepOf(shown.fillAt(shown.at(channel, record))));
    expect(sound - bad).toBeGreaterThanOrEqual(2);
  }
  expect(grid.title).toBe('Record against channel');
  expect(shown.texts.map(({ text }) => text)).toEqual(expect.arrayContaining(['Record', 'Channel']));
});

test('each measure has its own legend, and a silent trace its own colour', async () => {
  const special = { 10: [0, 0, 0, 0], 20: [NaN, 5, -5, NaN] };
  const bins = surveyBins();
  const file = await measured(
    bins.map((bin, at) => ({ header: binHeader(bin), samples: special[at] ?? sized(5) })),
  );
  const gridBy = async (colouring) => (await plotsOf(file, { colouring })).grid;
  const expected = {
    rms: 'RMS 3.5 to 4.7',
    peak: 'Peak 5',
    firstLive: 'First live sample 1 to 2',
    lastLive: 'Last live sample 3 to 4',
    nonFinite: 'Samples not finite None to 1–9',
  };
  for (const [colouring, description] of Object.entries(expected)) {
    const grid = await gridBy(colouring);
    const shown = await onPhone(grid);
    expect(grid.ramp.description).toBe(description);
    expect(shown.fillAt(shown.at(bins[10].crossline, bins[10].inline)) === 'silent').toBe(
      colouring !== 'nonFinite',
    );
  }
  expect(await plotSvg(await gridBy('peak'), createJob())).toMatch(/>Peak<.*>No signal</);
});

test('a plot of part of a file, or of its samples, says so in the report too', async () => {
  const bins = surveyBins();
  const file = await measured(bins.map((bin) => ({ header: binHeader(bin), samples: sized(1) })));
  expect((await plotsOf(file, { colouring: 'rms' })).map.caveats).toEqual([]);

  const survey = { ...file.analysis.survey, isPartial: true };
  const { svg } = (await geometrySvg({ ...file, analysis: { survey } }, createJob()))!;
  expect(svg).toContain('Only the first 48 traces are drawn. The file has more.');

  const samples = {
    ...file.samples,
    count: 16,
    chunk: async (number, names) => ({ ...(await file.samples!.chunk(number, names)), count: 16 }),
  };
  const { grid } = await plotsOf({ ...file, samples }, { colouring: 'rms' });
  const shown = await onPhone(grid);
  expect([15, 16].map((at) => shown.fillAt(shown.at(bins[at].crossline, bins[at].inline)))).toEqual([
    'ramp7',
    'unread',
  ]);
  expect(labelsOf(grid)).toEqual(['Not read']);
  expect(await plotSvg(grid, createJob())).toContain(
    'Only the first 16 of 48 traces have had their samples read.',
  );
});
