import { decodeSamples } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Extent } from '@/src/utils/extentOf';
import type { Job } from '@/src/utils/job';

import { keepExtremes, SHORTEST_AGC_HALF } from './keepExtremes';
import { agcHalfOf, type GainedSection, readRuns, type Region, runFormat } from './readRuns';
import { hasCodes, hasTables, type SampleRun } from './sampleCodes';

/** Texels before each trace's samples: where its first sample lies, in texels, and how many there are. */
export const TRACE_PREFIX = 2;

/** Where a texture's texels lie in its section. Each line of the texture is one trace. */
export interface TileGeometry {
  width: number;
  height: number;
  firstColumn: number;
  columnsPerLine: number;
  firstRow: number;
  rowsPerTexel: number;
  /** A texel's red, green and blue are a float's top three bytes, in this order or the reverse. */
  bigEndian: boolean;
}

export interface Tile extends TileGeometry {
  texels: Uint8Array;
  /** Spans zero and every value of a tile of extremes. Other tiles do not look at their values. */
  range: Extent;
}

/**
 * A long AGC window over whole traces changes so slowly that it can be applied to their extremes. That will not do for
 * a difference, whose two sides are gained before they are subtracted.
 */
function agcHalfOfExtremes(gained: GainedSection): number {
  const { rows, totalRows, minus } = gained.section;
  const half = agcHalfOf(gained, 1);
  return half >= SHORTEST_AGC_HALF && rows === totalRows && !minus ? half : 0;
}

/** A `bucket` of 1 keeps the samples; a larger one keeps the extremes of that many. `onRun` sees what is read. */
export async function buildTile(
  gained: GainedSection,
  region: Region,
  bucket: number,
  job: Job,
  onRun?: (run: SampleRun) => void,
): Promise<Tile> {
  const agcHalf = bucket === 1 ? 0 : agcHalfOfExtremes(gained);
  const read = agcHalf > 0 ? { ...gained, agcWindowMs: null } : gained;
  const format = runFormat(read, region.rowStep, bucket === 1 ? hasCodes : hasTables);
  const isCopied = bucket === 1 && format.decodedAs === 5;
  const bigEndian = isCopied && format.byteOrder === 'big';
  const texelsFor = (samples: number): number => (bucket === 1 ? samples : 2 * Math.ceil(samples / bucket));
  const rowsPerTexel = bucket === 1 ? region.rowStep : bucket / 2;
  const width = TRACE_PREFIX + texelsFor(Math.ceil((region.toRow - region.fromRow) / region.rowStep));
  const height = Math.ceil((region.toColumn - region.fromColumn) / region.columnStep);

  const texels = new Uint8Array(4 * width * height);
  const prefix = viewOf(new Uint8Array(4 * TRACE_PREFIX));
  const range = { min: 0, max: 0 };
  // Alpha does not survive the upload, so it has to hold each float's least significant byte.
  const write = ({ buffer, byteOffset, byteLength }: ArrayBufferView, texel: number): void =>
    texels.set(new Uint8Array(buffer, byteOffset, byteLength).subarray(bigEndian ? 0 : 1), 4 * texel);

  function floatsOf(run: SampleRun, count: number): ArrayBufferView {
    if (isCopied) return run.bytes;
    if (bucket === 1) {
      const samples = new Float32Array(count);
      decodeSamples(viewOf(run.bytes), 0, count, format, samples);
      return samples;
    }
    const kept = keepExtremes(run, bucket, agcHalf);
    range.min = Math.min(range.min, kept.range.min);
    range.max = Math.max(range.max, kept.range.max);
    return kept.extremes;
  }

  function writeLine(place: number, run: SampleRun, firstRow: number): void {
    const count = run.bytes.length / format.bytesPerSample;
    prefix.setFloat32(0, (firstRow - region.fromRow) / rowsPerTexel, !bigEndian);
    prefix.setFloat32(4, texelsFor(count), !bigEndian);
    write(prefix, place * width);
    write(floatsOf(run, count), place * width + TRACE_PREFIX);
    onRun?.(run);
  }
  await readRuns(read, region, job, writeLine, format);

  return {
    texels,
    range,
    width,
    height,
    bigEndian,
    firstColumn: region.fromColumn,
    columnsPerLine: region.columnStep,
    firstRow: region.fromRow + (bucket === 1 ? 0 : (rowsPerTexel - 1) / 2),
    rowsPerTexel,
  };
}
