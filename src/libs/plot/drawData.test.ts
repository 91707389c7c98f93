import { randomLcg } from 'd3-random';

import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { markFinding, moveView, viewLimits } from '.';
import { onPhone, plotted } from './testing';

const figuresIn = (shapes) => shapes.reduce((count, { d }) => count + d.split('M').length - 1, 0);

// Nothing here joins into runs: bins are empty, dead or doubled at random, and stations are scattered.
const random = randomLcg(4);
const scattered = () => Math.round(5000 * random());
const bins = surveyBins({ inlines: 150, crosslines: 150 });
const headers = bins.flatMap((bin) =>
  Array.from({ length: Math.floor(3 * random()) }, () => ({
    ...binHeader(bin),
    29: random() < 0.1 ? 2 : 1,
  })),
);

test.each([
  ['bins', headers],
  [
    'stations',
    Array.from({ length: 20_000 }, () => ({
      73: scattered(),
      77: scattered(),
      81: scattered(),
      85: scattered(),
    })),
  ],
])(
  'a picture of ragged %s stays within its cost at any zoom, and shows every kind of thing',
  async (_, traces) => {
    const { map, grid, source } = await plotted(traces);
    const found = { traceIndexes: [5000], cells: [] };
    for (const plain of [map, grid].filter((one) => one !== null)) {
      const plot = await markFinding(plain, source, found, createJob());
      for (const zoom of [1, 2, 5]) {
        const { data, dots } = await onPhone(plot, (view, area) =>
          moveView(view, viewLimits(plot, area), zoom, [180, 180], [180, 180]),
        );
        const [strokes, fills] = ['stroke', 'fill'].map((key) =>
          figuresIn(data.filter((shape) => shape[key])),
        );
        expect(strokes + fills / 3).toBeLessThanOrEqual(3000);
        expect(strokes + fills).toBeGreaterThan(300);
        if (zoom > 1) continue;
        expect(dots('marked')).toHaveLength(1);
        for (const paint of plot.lattice ? ['hole', 'duplicate', 'dead'] : ['source', 'receiver'])
          expect(dots(paint).length).toBeGreaterThan(0);
      }
    }
  },
);
