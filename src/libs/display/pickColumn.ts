import { createJob } from '@/src/utils/job';
import { extentOf } from '@/src/utils/extentOf';

import { type GainedSection, readSamples } from './readRuns';
import type { Shading } from './shadingOf';
import { rowAt } from './viewport';

/** Where a finger came down, in columns and time, and how far it reaches up and down. */
export interface Touch {
  column: number;
  time: number;
  reach: number;
}

/** The column that a touch means. A wiggle swings as far as its neighbour, so there it is the one with the nearest lobe. */
export async function pickColumn(
  gained: GainedSection,
  { mode, logGain, polarity }: Pick<Shading, 'mode' | 'logGain' | 'polarity'>,
  { column, time, reach }: Touch,
): Promise<number> {
  const { section } = gained;
  const left = Math.floor(column);
  const last = section.traces.length - 1;
  if (mode === 'density') return Math.round(column);
  if (left < 0 || left >= last) return left < 0 ? 0 : last;

  const [fromRow, toRow] = [time - reach, time + reach].map((edge) =>
    Math.max(0, Math.min(section.rows - 1, Math.round(rowAt(section, edge)))),
  );
  const region = {
    fromColumn: left,
    toColumn: left + 2,
    columnStep: 1,
    fromRow,
    toRow: toRow + 1,
    rowStep: 1,
  };
  const traces = await readSamples(gained, region, createJob());
  const [fromLeft, fromRight] = [0, 1].map((side) => {
    if (!traces[side]) return 1 + Math.abs(left + side - column);
    const swings = Array.from(traces[side], (value) =>
      value * 0 === 0 ? polarity * value * 2 ** logGain : 0,
    );
    const { min, max } = extentOf([0, ...swings]);
    return Math.max(0, left + side + min - column, column - left - side - max);
  });
  // Where two lobes overlap, the one that is filled is the one that is seen.
  return fromLeft <= fromRight ? left : left + 1;
}
