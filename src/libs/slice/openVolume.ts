import { max, min } from 'd3-array';

import type { SectionFile } from '@/src/libs/display';
import { type Axes, forEachPlaced, isDead, isGrid, type Survey } from '@/src/libs/geometry';
import {
  isDecoded,
  readHeaders,
  recordingDelayMs,
  type Segy,
  type VerticalUnit,
  verticalUnitOf,
} from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

/** A volume's bins as pixels, an inline to a row. Where there are too many, a pixel stands for a block of them. */
export interface Raster {
  width: number;
  height: number;
  /** The crosslines and the inlines in a pixel. */
  columnsPerPixel: number;
  rowsPerPixel: number;
}

/** The times at which a volume can be sliced. With no sample interval they are sample numbers. */
export interface Levels {
  unit: VerticalUnit | 'sample';
  top: number;
  interval: number;
  count: number;
}

export interface Volume extends Raster {
  segy: Segy;
  survey: Survey;
  axes: Axes;
  levels: Levels;
  /** In file order, the first live trace of each pixel that has one, and that pixel. */
  traces: Int32Array;
  pixels: Int32Array;
}

/** About a pixel for each point of a tablet's width, whatever the size of the file. */
export const MOST_PIXELS = 512 * 512;
/** Every GPU takes a texture of this size. */
const LONGEST_SIDE = 2048;
const DELAYS_ASKED = 32;

export function canSlice({ segy: { layout }, analysis: { survey } }: SectionFile): boolean {
  const { kind, numbering } = survey;
  return isDecoded(layout) && layout.maxSamples > 0 && kind === 'volume' && !!numbering && isGrid(numbering);
}

function rasterOf({ rows, columns }: Axes, most: number): Raster {
  for (let step = 1; ; step++) {
    const stepAlong = (count: number): number => Math.max(step, Math.ceil(count / LONGEST_SIDE));
    const [columnsPerPixel, rowsPerPixel] = [stepAlong(columns.count), stepAlong(rows.count)];
    const [width, height] = [
      Math.ceil(columns.count / columnsPerPixel),
      Math.ceil(rows.count / rowsPerPixel),
    ];
    if (width * height <= most) return { width, height, columnsPerPixel, rowsPerPixel };
  }
}

async function levelsOf(segy: Segy, traces: Int32Array, job: Job): Promise<Levels> {
  const { layout } = segy;
  if (layout.sampleIntervalUs === 0) return { unit: 'sample', top: 1, interval: 1, count: layout.maxSamples };
  const asked = spreadIndexes(traces.length, DELAYS_ASKED).map((at) => traces[at]);
  const { bytes, stride } = await readHeaders(segy, asked, job);
  const delays = asked.map((_, at) => recordingDelayMs(viewOf(bytes), at * stride, layout));
  const interval = layout.sampleIntervalUs / 1000;
  // One wild delay must not stretch the slider over times that no other trace has.
  const middle = [...delays].sort((a, b) => a - b)[delays.length >> 1];
  const usual = delays.filter((delay) => Math.abs(delay - middle) <= layout.maxSamples * interval);
  const top = min(usual) ?? 0;
  const count = Math.round(((max(usual) ?? 0) - top) / interval) + layout.maxSamples;
  return { unit: verticalUnitOf(layout), top, interval, count };
}

/** Chooses a trace for each pixel from the inventory, a chunk at a time. For a file that `canSlice`. */
export async function openVolume(file: SectionFile, job: Job, mostPixels = MOST_PIXELS): Promise<Volume> {
  const { segy, inventory, analysis } = file;
  const axes = analysis.survey.numbering!;
  const raster = rasterOf(axes, mostPixels);
  const size = raster.width * raster.height;
  const found = {
    traces: new Int32Array(size),
    pixels: new Int32Array(size),
    isTaken: new Uint8Array(size),
    count: 0,
  };

  await forEachPlaced(inventory, analysis.survey, [], job, ({ first, count, traceId }, cells) => {
    const { traces, pixels, isTaken } = found;
    const { width, columnsPerPixel, rowsPerPixel } = raster;
    const [columns, isThinned] = [axes.columns.count, columnsPerPixel * rowsPerPixel > 1];
    let taken = found.count;
    for (let at = 0, code = NaN, isLive = true; at < count; at++) {
      let pixel = cells[at];
      if (pixel < 0) continue;
      if (isThinned)
        pixel = ((pixel / columns / rowsPerPixel) | 0) * width + (((pixel % columns) / columnsPerPixel) | 0);
      if (traceId[at] !== code) isLive = !isDead((code = traceId[at]));
      if (!isLive || isTaken[pixel] === 1) continue;
      isTaken[pixel] = 1;
      traces[taken] = first + at;
      pixels[taken++] = pixel;
    }
    found.count = taken;
  });

  const [traces, pixels] = [found.traces.subarray(0, found.count), found.pixels.subarray(0, found.count)];
  const levels = await levelsOf(segy, traces, job.part(1, 1));
  return { ...raster, segy, survey: analysis.survey, axes, levels, traces, pixels };
}
