import { mode } from 'd3-array';

import { viewOf } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { readHeaders } from './inventory/headerBlocks';
import type { Segy } from './Segy';
import { statedInterval } from './traceTiming';

const TRACES_ASKED = 33;

/** The sample interval in microseconds that most of a spread of traces state, 0 if that is none. */
export async function intervalOfTraces(segy: Segy): Promise<number> {
  const indexes = spreadIndexes(segy.layout.traceCount, TRACES_ASKED);
  const { bytes, stride } = await readHeaders(segy, indexes, createJob());
  const stated = indexes.map((_, index) => statedInterval(viewOf(bytes), index * stride, segy.layout));
  return mode(stated) ?? 0;
}
