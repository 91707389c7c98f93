import { mode } from 'd3-array';

import {
  type ByteMapping,
  DEFAULT_MAPPING,
  type Inventory,
  isFloatType,
  isInventoryTruncated,
  isSameField,
  isShotKey,
  type Layout,
  type MappedField,
} from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { type Bins, binTraces, cellCount } from './binTraces';
import { type CoordinateSystem, coordinateSystem, type Point, toPlane } from './coordinateSystem';
import { type DataTraces, dataTraces } from './dataTraces';
import { describeGrid } from './describeGrid';
import { areGathers } from './duplicates';
import { areFloatBits, areLineNumbers } from './falsePositions';
import { findGaps, type Gaps } from './findGaps';
import { fitGrid, type PlacedTraces } from './fitGrid';
import { foldStatistics } from './foldStatistics';
import { measureLine } from './measureLine';
import { type Layer, LAYERS, positionsOf, samplePositioned } from './positions';
import type { Numbering, Survey } from './Survey';

/** The survey, and the working behind it that the checks need. Trace numbers here count the data traces. */
export interface Geometry {
  survey: Survey;
  traces: DataTraces;
  placed: PlacedTraces;
  /** Null when the file has no line numbers. */
  bins: Bins | null;
  gaps: Gaps | null;
}

export const MOST_LISTED = 500;
const LEAST_FILL = 0.01;

async function binsIfNumbered(traces: Inventory, { revision }: Layout, job: Job): Promise<Bins | null> {
  if (traces.count === 0) return null;
  const bins = await binTraces(traces, job);
  const isZero = traces.inline[0] === 0 && traces.crossline[0] === 0;
  return bins.count === 1 && (isZero || (revision === 0 && traces.count > 2)) ? null : bins;
}

function shapeOf(bins: Bins): Numbering['shape'] {
  if (bins.count < LEAST_FILL * cellCount(bins)) return 'sparse';
  return bins.inlines.count > 1 && bins.crosslines.count > 1 ? 'grid' : 'line';
}

/** Judges the units by the positions that can be trusted, where there are any. */
function unitsOf(
  traces: Inventory,
  layout: Layout,
  samples: [Layer, number[]][],
  doubtsCdp: boolean,
): CoordinateSystem {
  const trusted = samples.filter(([layer]) => layer !== 'cdp' || !doubtsCdp || samples.length === 1);
  const points = trusted.flatMap(([layer, sample]) => {
    const { x, y } = positionsOf(traces, layer);
    return sample.map((trace): Point => [x[trace], y[trace]]);
  });
  const codes = trusted.flatMap(([, sample]) => sample.map((trace) => traces.coordinateUnits[trace]));
  return coordinateSystem(mode(codes), layout.lengthUnit, points);
}

/** One trace of each bin of a single line, in order along it. */
function alongLine(traces: Inventory, bins: Bins): Int32Array {
  const [numbers, range] =
    bins.inlines.count > 1 ? [traces.inline, bins.inlines] : [traces.crossline, bins.crosslines];
  // Nor is it worth a table as long as the span when a mistyped number has stretched that.
  if (range.isSorted || range.count > 4 * bins.count) return bins.firstTrace;
  const byNumber = new Int32Array(range.count).fill(-1);
  for (let bin = 0; bin < bins.count; bin++) {
    const trace = bins.firstTrace[bin];
    byNumber[(numbers[trace] - range.first) / range.step] = trace;
  }
  let kept = 0;
  for (let at = 0; at < range.count; at++) if (byNumber[at] >= 0) byNumber[kept++] = byNumber[at];
  return byNumber.subarray(0, kept);
}

async function lineOf({ survey, traces, bins }: Geometry, job: Job): Promise<Survey['line']> {
  const { layers, possiblyUnassigned, coordinates, numbering } = survey;
  // In shots, the mapped X and Y are usually those of the source or the receiver, which say so themselves.
  const isSecondBest = possiblyUnassigned.coordinates || numbering?.isShots;
  for (const layer of layers) {
    const isDoubtful = survey.hasFloatBits || (isSecondBest && layers.length > 1);
    if (layer === 'cdp' && isDoubtful) continue;
    const order = bins && layer === 'cdp' && numbering?.shape === 'line' ? alongLine(traces, bins) : null;
    const line = await measureLine(await toPlane(coordinates, positionsOf(traces, layer), job), order, job);
    if (line) return { ...line, layer };
  }
  return null;
}

export async function analyseGeometry(
  layout: Layout,
  inventory: Inventory,
  mapping: ByteMapping,
  job: Job,
): Promise<Geometry> {
  const isFreeByte = (name: MappedField): boolean =>
    layout.revision === 0 && isSameField(mapping[name], DEFAULT_MAPPING[name]);
  const doubtsCdp = isFreeByte('x') || isFreeByte('y');
  const traces = await dataTraces(inventory, job);
  const bins = await binsIfNumbered(traces, layout, job);
  const shape = bins && shapeOf(bins);
  await job.checkpoint(0.5);

  const samples: [Layer, number[]][] = [];
  for (const layer of LAYERS) {
    const sample = samplePositioned(positionsOf(traces, layer), 64);
    if (sample.length > 0) samples.push([layer, sample]);
    await job.checkpoint();
  }
  const coordinates = unitsOf(traces, layout, samples, doubtsCdp);
  const placed = { ...traces, ...(await toPlane(coordinates, traces, job)) };
  const cdpSample = samples.find(([layer]) => layer === 'cdp')?.[1] ?? [];
  const hasFloatBits = !isFloatType(mapping.x.type) && areFloatBits(traces, cdpSample);
  const isFalse = hasFloatBits || (doubtsCdp && areLineNumbers(traces, cdpSample));
  const transform = bins && shape === 'grid' && !isFalse ? fitGrid(placed, bins) : null;
  await job.checkpoint(0.7);

  const isTruncated = isInventoryTruncated(layout);
  const gaps =
    bins && shape !== 'sparse'
      ? await findGaps(traces, bins, { isTruncated, mostListed: MOST_LISTED }, job)
      : null;
  const survey: Survey = {
    dataTraces: traces.count,
    isPartial: isTruncated,
    auxiliaryTraces: traces.auxiliary.length,
    unnumberedTraces: traces.unnumbered.length,
    numbering: bins &&
      shape && {
        shape,
        inlines: bins.inlines,
        crosslines: bins.crosslines,
        binCount: bins.count,
        missing: gaps && { holes: gaps.holes, outside: gaps.outside },
        isGathers: await areGathers(traces, bins, isTruncated, job),
        isShots: !transform && isShotKey(mapping),
        fold: await foldStatistics(bins, job),
      },
    grid: bins && transform && describeGrid(transform, bins, coordinates),
    line: null,
    coordinates,
    hasFloatBits,
    layers: samples.map(([layer]) => layer),
    possiblyUnassigned: {
      inline: isFreeByte('inline'),
      crossline: isFreeByte('crossline'),
      coordinates: doubtsCdp && !transform,
    },
  };
  const geometry = { survey, traces, placed, bins, gaps };
  if (!transform) survey.line = await lineOf(geometry, job);
  return geometry;
}
