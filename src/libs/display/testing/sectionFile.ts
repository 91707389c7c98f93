import { imported } from '@/src/libs/analysis/testing';
import { writeSegy, type SegySpec } from '@/src/libs/synthetic';
import { memorySource, viewOf } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { type Tile } from '../buildTile';
import { DEFAULT_DISPLAY_SETTINGS } from '../displaySettings';
import { openSection, type Selection } from '../openSection';

/** A written file, opened as the app opens one, with a count of the reads made since. */
export async function sectionFile(spec: SegySpec, decode = true) {
  const stored = memorySource(writeSegy(spec));
  const reads = { count: 0, bytes: 0 };
  const read = (offset: number, length: number) => {
    reads.count += 1;
    reads.bytes += length;
    return stored.read(offset, length);
  };
  const file = await imported({ size: stored.size, read }, { decode });
  Object.assign(reads, { count: 0, bytes: 0 });
  return { ...file, record: { name: 'line.sgy' }, reads };
}

export async function sectionOf(spec: SegySpec, selection: Partial<Selection> = {}) {
  return openSection(await sectionFile(spec), { ...DEFAULT_DISPLAY_SETTINGS, ...selection }, createJob());
}

/** One trace of a tile as the shader sees it: each texel's three colours, and the row at which it is drawn. */
export function traceIn(tile: Tile, column: number) {
  const line = (column - tile.firstColumn) / tile.columnsPerLine;
  const valueAt = (texel: number) => {
    const at = 4 * (line * tile.width + texel);
    const colours = [...tile.texels.subarray(at, at + 3)];
    return viewOf(Uint8Array.of(...(tile.bigEndian ? colours : colours.reverse()), 0)).getFloat32(0);
  };
  const values = Array.from({ length: valueAt(1) }, (_, index) => valueAt(2 + index));
  return { values, rowOf: (index: number) => tile.firstRow + (valueAt(0) + index) * tile.rowsPerTexel };
}
