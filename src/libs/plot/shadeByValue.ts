import { bisectLeft } from 'd3-array';

import { type Columns, forEachChunk, joinColumns } from '@/src/libs/columns';
import { forEachPlaced } from '@/src/libs/geometry';
import type { SampleColumn } from '@/src/libs/segy';
import { formatCount } from '@/src/utils/formatNumber';
import { inSlices, type Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { drawRamp } from './drawLegend';
import { areaEntry } from './legend';
import { CODED_PAINTS, RAMP_CODE, SILENT_CODE, UNREAD_CODE } from './palette';
import type { Shading } from './Plot';
import type { PlotSource } from './plotSource';
import { createTally } from './tally';
import { TRACE_VALUES, type TraceValue } from './valueScale';

const MOST_SAMPLED = 1024;

async function sampleValues(samples: Columns<SampleColumn>, value: TraceValue, job: Job): Promise<number[]> {
  const indexes = spreadIndexes(samples.count, MOST_SAMPLED);
  const sampled: number[] = [];
  await forEachChunk(samples, [value], job, ({ first, count, [value]: values }) => {
    for (const index of indexes.slice(sampled.length, bisectLeft(indexes, first + count)))
      sampled.push(values[index - first]);
  });
  return sampled;
}

/** Paints each plotted trace by a measure of its samples. In a thinned file, every trace of its block has a say. */
export async function shadeByValue(
  { inventory, survey, traces, blocks }: PlotSource,
  samples: Columns<SampleColumn>,
  value: TraceValue,
  job: Job,
): Promise<Shading> {
  const { title, scaleFor } = TRACE_VALUES[value];
  const { codeOf, labelOf, isGraded } = scaleFor(await sampleValues(samples, value, job.part(0, 0.2)));
  const codeAt = new Uint8Array(blocks ? blocks.across * blocks.down : traces.count).fill(UNREAD_CODE);
  const tally = blocks && isGraded ? createTally(blocks.across, blocks.down) : null;
  const isUsed = new Uint8Array(CODED_PAINTS.length);
  let next = 0;
  const measured = joinColumns(inventory, samples, [value]);
  await forEachPlaced(measured, survey, [value], job.part(0.2, 1), ({ first, [value]: values }, cells) =>
    inSlices(job, cells.length, (from, to) => {
      for (let row = from, highs = codeAt, blockOf = blocks?.blockOf; row < to; row++) {
        if (cells[row] < 0) continue;
        const code = codeOf(values[row]);
        const place = blockOf ? blockOf(cells[row], first + row) : next++;
        if (code > highs[place]) highs[place] = code;
        isUsed[code] = 1;
        tally?.add(place, code);
      }
    }),
  );
  await tally?.settle(codeAt, job);

  const codes = blocks ? new Uint8Array(traces.count) : codeAt;
  await inSlices(job, blocks ? traces.count : 0, (from, to) => {
    for (let at = from, { cell, trace } = traces, { blockOf } = blocks!; at < to; at++)
      codes[at] = codeAt[blockOf(cell[at], trace[at])];
  });
  const steps = CODED_PAINTS.flatMap((paint, code) =>
    isUsed[code] && code >= RAMP_CODE && code < SILENT_CODE ? [{ paint, label: labelOf(code) }] : [],
  );
  const isPartial = samples.count < inventory.count;
  return {
    codes,
    isGraded,
    ramp: drawRamp(title, steps),
    legend: [
      ...(isUsed[SILENT_CODE] ? [areaEntry('No signal', 'silent')] : []),
      ...(isPartial ? [areaEntry('Not read', 'unread')] : []),
    ],
    caveats: isPartial
      ? [
          `Only the first ${formatCount(samples.count)} of ${formatCount(inventory.count)} traces have had their samples read.`,
        ]
      : [],
  };
}
