import { imported } from '@/src/libs/analysis/testing';
import { writeSegy, type SegySpec } from '@/src/libs/synthetic';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { type Tile } from '../buildTile';
import { DEFAULT_DISPLAY_SETTINGS } from '../displaySettings';
import { openSection, type Selection } from '../openSection';
import { lineIn } from './lineIn';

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

/** All of one trace's values in a tile. */
export function traceIn(tile: Tile, column: number) {
  const { count, valueAt, rowOf } = lineIn(tile, column);
  return { values: Array.from({ length: count }, (_, index) => valueAt(index)), rowOf };
}
