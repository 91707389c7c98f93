import { decodeSamples } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Extent } from '@/src/utils/extentOf';
import type { Job } from '@/src/utils/job';

import { keepExtremes } from './keepExtremes';
import { type GainedSection, readRuns, type Region, runFormat } from './readRuns';
import type { SampleRun } from './sampleCodes';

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

/** A `bucket` of 1 keeps the samples; a larger one keeps the extremes of that many. `onRun` sees them all. */
export async function buildTile(
  gained: GainedSection,
  region: Region,
  bucket: number,
  job: Job,
  onRun?: (run: SampleRun) => void,
): Promise<Tile> {
  const format = runFormat(gained, region.rowStep);
  const isCopied = bucket === 1 && format.decodedAs === 5;
  const bigEndian = isCopied && format.byteOrder === 'big';
  const texelsFor = (samples: number): number => (bucket === 1 ? samples : 2 * Math.ceil(samples / bucket));
  const rowsPerTexel = bucket === 1 ? region.rowStep : bucket / 2;
  const width = TRACE_PREFIX + texelsFor(Math.ceil((region.toRow - region.fromRow) / region.rowStep));
  const height = Math.ceil((region.toColumn - region.fromColumn) / region.columnStep);

  const floats = new Float32Array(width * height);
  const texels = new Uint8Array(floats.buffer);
  const view = viewOf(texels);
  const range = { min: 0, max: 0 };
  await readRuns(gained, region, job, (place, run, firstRow) => {
    const line = place * width;
    const first = line + TRACE_PREFIX;
    const count = run.bytes.length / format.bytesPerSample;
    view.setFloat32(4 * line, (firstRow - region.fromRow) / rowsPerTexel, !bigEndian);
    view.setFloat32(4 * line + 4, texelsFor(count), !bigEndian);
    if (isCopied) texels.set(run.bytes, 4 * first);
    else if (bucket === 1) decodeSamples(viewOf(run.bytes), 0, count, format, floats.subarray(first));
    else keepExtremes(run, bucket, floats.subarray(first), range);
    onRun?.(run);
  });
  // Alpha does not survive the upload, so it has to hold each float's least significant byte.
  if (!bigEndian) texels.set(texels.subarray(1));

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
