import { mode } from 'd3-array';

import { viewOf } from '@/src/utils/byteSource';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { readHeaders, scannedCount } from './inventory/headerBlocks';
import type { Segy } from './Segy';
import { statedInterval } from './traceTiming';

const TRACES_ASKED = 33;

/** The sample interval in microseconds that most of a spread of traces state, 0 if that is none. */
export async function intervalOfTraces(segy: Segy): Promise<number> {
  const indexes = spreadIndexes(scannedCount(segy), TRACES_ASKED);
  const { bytes, stride } = await readHeaders(segy, indexes);
  const stated = indexes.map((_, index) => statedInterval(viewOf(bytes), index * stride, segy.layout));
  return mode(stated) ?? 0;
}
