import type { Chunk } from '@/src/libs/columns';
import { type Axes, AUXILIARY, cellCount, forEachPlaced } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import type { CheckInputs } from '../Check';
import { type Comparison, LEVEL_COLUMNS, withoutDead } from './Comparison';
import { judgeLines, linesOfGrid } from './judgeLines';
import { LEVELS_PER_OCTAVE, levelsOf } from './levels';

/** Compares each trace with those in the cells beside it; without `axes`, with those beside it in the file. */
export async function compareInPlace(
  { traces, survey }: CheckInputs['samples'],
  axes: Axes | null,
  ratio: number,
  job: Job,
): Promise<Comparison> {
  const size = axes ? cellCount(axes) : traces.count;
  const [rms, peaks] = LEVEL_COLUMNS.map(() => new Uint16Array(size));

  function placesOf(chunk: Chunk<'traceId'>, cells: Int32Array): Int32Array {
    const places = withoutDead(chunk, cells);
    if (axes) return places;
    for (let row = 0, { first, count } = chunk; row < count; row++)
      if (places[row] !== AUXILIARY) places[row] = first + row;
    return places;
  }

  await forEachPlaced(traces, survey, LEVEL_COLUMNS, job.part(0, 0.6), (chunk, cells) => {
    const [places, ownRms, ownPeaks] = [placesOf(chunk, cells), levelsOf(chunk.rms), levelsOf(chunk.peak)];
    for (let row = 0, { count } = chunk, allRms = rms, allPeaks = peaks; row < count; row++) {
      // Of traces that share a cell, the strongest stands for it.
      const place = places[row];
      const peak = ownPeaks[row << 2];
      if (place < 0 || peak < allPeaks[place]) continue;
      allPeaks[place] = peak;
      allRms[place] = ownRms[row << 2];
    }
  });

  const lines = axes ? linesOfGrid(axes.rows.count, axes.columns.count) : linesOfGrid(1, size);
  const hasSources = survey.kind !== 'volume' && survey.kind !== 'line';
  const excesses = await judgeLines([rms, peaks], lines, { ratio, hasSources }, job);
  return (
    excesses && {
      columns: ['peak'],
      visit(chunk, cells, found) {
        const [places, ownPeaks] = [placesOf(chunk, cells), levelsOf(chunk.peak)];
        for (let row = 0, { count } = chunk; row < count; row++) {
          const excess = excesses[places[row]];
          if (excess && (excess < 0 || peaks[places[row]] - ownPeaks[row << 2] < LEVELS_PER_OCTAVE))
            found(row, excess);
        }
      },
    }
  );
}
