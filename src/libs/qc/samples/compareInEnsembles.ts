import { type Chunk, pickByValue } from '@/src/libs/columns';
import { type Axes, forEachPlaced, type Survey } from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';

import type { CheckInputs } from '../Check';
import { type Comparison, LEVEL_COLUMNS, withoutDead } from './Comparison';
import { LONGEST_LINE } from './createLineJudge';
import { judgeLines, linesOfGrid } from './judgeLines';
import { levelsOf } from './levels';

/** The identifications of a multicomponent receiver's sensors, each of which has its own scale. */
const isSensor = (traceId: number): boolean => traceId >= 11 && traceId <= 17;
const SENSORS = 7;
/** With more ensembles than this there is no room to keep the sensors apart. */
const MOST_BY_SENSOR = 500_000;
const TRACES_PER_STEP = 8192;
/** An ensemble's level is the median of about this many of its traces. */
const VOTERS = 7;

/** How records, or gathers, lie beside each other. Each sensor has a grid of its own. */
function ensembleGrid(
  { kind }: Survey,
  { rows, columns }: Axes,
): { height: number; width: number; planes: number } {
  const width = kind === 'shots' ? 1 : columns.count;
  return { height: rows.count, width, planes: rows.count * width <= MOST_BY_SENSOR ? 1 + SENSORS : 1 };
}

/** Keys in rising order, each with its old place in its low bits. Null if they are in order already, either way. */
function orderOf(keys: Int16Array, from: number, to: number): Int32Array | null {
  if (to - from > LONGEST_LINE) return null;
  let turns = 0;
  for (let at = from + 1; at < to; at++)
    turns |= keys[at] > keys[at - 1] ? 1 : keys[at] < keys[at - 1] ? 2 : 0;
  if (turns !== 3) return null;
  const order = new Int32Array(to - from);
  for (let at = from; at < to; at++) order[at - from] = keys[at] * LONGEST_LINE + at - from;
  return order.sort();
}

/**
 * Compares each trace with the next channels of its record, or the next offsets of its gather, and each whole record
 * or gather with those beside it. A trace is never compared across records, since the source has moved.
 */
export async function compareInEnsembles(
  { traces, survey }: CheckInputs['samples'],
  axes: Axes,
  ratio: number,
  job: Job,
): Promise<Comparison> {
  const isShots = survey.kind === 'shots';
  const { height, width, planes } = ensembleGrid(survey, axes);
  const channels = isShots ? axes.columns.count : 1;

  function ensemblesOf(chunk: Chunk<'traceId'>, cells: Int32Array): Int32Array {
    const { traceId, count } = chunk;
    const ensembles = withoutDead(chunk, cells);
    if (channels > 1)
      for (let row = 0, by = channels; row < count; row++) if (ensembles[row] >= 0) ensembles[row] /= by;
    if (planes > 1)
      pickByValue(traceId, count, isSensor, (row) => {
        if (ensembles[row] >= 0) ensembles[row] += (traceId[row] - 10) * height * width;
      });
    return ensembles;
  }

  // The traces are sorted into ensembles by counting. Each pass deals them the same places, so none is remembered.
  const starts = new Int32Array(planes * height * width + 1);
  await forEachPlaced(traces, survey, [], job.part(0, 0.2), (chunk, cells) => {
    const ensembles = ensemblesOf(chunk, cells);
    for (let row = 0, { count } = chunk, sizes = starts; row < count; row++)
      if (ensembles[row] >= 0) sizes[ensembles[row] + 1]++;
  });
  let [count, held] = [0, 0];
  await inSlices(job, starts.length - 1, (from, to) => {
    for (let at = from + 1; at <= to; at++) {
      if (starts[at] > 0) {
        count = at;
        held++;
      }
      starts[at] += starts[at - 1];
    }
  });
  const size = starts[count];
  const next = starts.slice(0, count);
  const [rms, peaks] = LEVEL_COLUMNS.map(() => new Uint16Array(size));
  const keys = new Int16Array(size);
  await forEachPlaced(traces, survey, [...LEVEL_COLUMNS, 'offset'], job.part(0.2, 0.6), (chunk, cells) => {
    const [ensembles, ownRms, ownPeaks] = [
      ensemblesOf(chunk, cells),
      levelsOf(chunk.rms),
      levelsOf(chunk.peak),
    ];
    const [free, allRms, allPeaks, allKeys, by] = [next, rms, peaks, keys, isShots ? channels : 0];
    for (let row = 0, { count, offset } = chunk; row < count; row++) {
      if (ensembles[row] < 0) continue;
      const place = free[ensembles[row]]++;
      allRms[place] = ownRms[row << 2];
      allPeaks[place] = ownPeaks[row << 2];
      allKeys[place] = by ? cells[row] % by : offset[row];
    }
  });

  /** Sorts an ensemble's levels. Its keys then say how far each trace has moved. */
  function arrange(from: number, to: number): void {
    const order = orderOf(keys, from, to);
    if (!order) return void keys.fill(0, from, to);
    const [oldRms, oldPeaks] = [rms.slice(from, to), peaks.slice(from, to)];
    for (let rank = 0; rank < order.length; rank++) {
      const was = order[rank] & (LONGEST_LINE - 1);
      rms[from + rank] = oldRms[was];
      peaks[from + rank] = oldPeaks[was];
      keys[from + was] = rank - was;
    }
  }

  /** A few traces of one end of the spread, as at a survey's edge, say nothing of an ensemble's level. */
  const fewest = size / held / 2;
  const votes = new Uint16Array(VOTERS + 1);
  function levelOf(from: number, to: number): number {
    if (to - from < fewest) return 0;
    let voted = 0;
    for (let step = Math.max(1, (to - from) / VOTERS), at = from + step / 2; at < to; at += step) {
      const level = rms[at | 0];
      if (level === 0) continue;
      let slot = voted++;
      for (; slot > 0 && votes[slot - 1] > level; slot--) votes[slot] = votes[slot - 1];
      votes[slot] = level;
    }
    return voted > 0 ? votes[voted >> 1] : 0;
  }

  const usedPlanes = Math.ceil(count / (height * width));
  const levels = new Uint16Array(usedPlanes * height * width);
  let ensemble = 0;
  const arrangeSome = (): void => {
    for (let work = 0; ensemble < count && work < TRACES_PER_STEP; ensemble++) {
      const from = starts[ensemble];
      const to = starts[ensemble + 1];
      work += 1 + to - from;
      if (to === from) continue;
      arrange(from, to);
      levels[ensemble] = levelOf(from, to);
    }
  };
  while (ensemble < count) {
    arrangeSome();
    await job.checkpoint();
  }

  const within = {
    count,
    stride: 1,
    startOf: (at: number) => starts[at],
    lengthOf: (at: number) => starts[at + 1] - starts[at],
  };
  const across = Array.from({ length: usedPlanes }, (_, plane) =>
    linesOfGrid(height, width, plane * height * width),
  );
  const ofTraces = await judgeLines([rms, peaks], [within], { ratio, hasSources: true }, job);
  const ofEnsembles = await judgeLines([levels], across.flat(), { ratio, hasSources: false }, job);
  if (!ofTraces && !ofEnsembles) return null;

  next.set(starts.subarray(0, count));
  return {
    columns: [],
    visit(chunk, cells, found) {
      const ensembles = ensemblesOf(chunk, cells);
      for (let row = 0; row < ensembles.length; row++) {
        if (ensembles[row] < 0) continue;
        const place = next[ensembles[row]]++;
        const excess = ofTraces?.[place + keys[place]] || ofEnsembles?.[ensembles[row]];
        if (excess) found(row, excess);
      }
    },
  };
}
