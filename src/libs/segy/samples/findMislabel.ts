import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { locateTrace } from '../locateTraces';
import { IBM_FLOAT, IEEE_FLOAT } from '../sampleFormats';
import type { Segy } from '../Segy';
import { tellFloatsApart } from './tellFloatsApart';

const MOST_TRACES = 24;
const MOST_WORDS = 12_000;

/** A window from each of a spread of traces. The windows move down the traces, so a mute cannot hide them all. */
async function readSomeWords(segy: Segy, job: Job): Promise<Int32Array> {
  const traces = spreadIndexes(segy.layout.traceCount, MOST_TRACES);
  const little = segy.layout.byteOrder === 'little';
  const words = new Int32Array(MOST_WORDS);
  let filled = 0;
  for (const [place, trace] of traces.entries()) {
    const { samplesStart, sampleCount } = await locateTrace(segy, trace);
    const count = Math.min(sampleCount, Math.floor(MOST_WORDS / traces.length));
    const first = Math.floor(((sampleCount - count) * (place + 0.5)) / traces.length);
    const view = viewOf(await segy.source.read(samplesStart + 4 * first, 4 * count));
    for (let at = 0, last = view.byteLength - 4; at <= last; at += 4)
      words[filled++] = view.getInt32(at, little);
    await job.checkpoint();
  }
  return words.subarray(0, filled);
}

/** The float format that the samples evidently have, if they are labelled as the other one. Otherwise null. */
export async function findMislabel(segy: Segy, job: Job): Promise<number | null> {
  const { sampleFormat } = segy.layout;
  if (sampleFormat !== IBM_FLOAT && sampleFormat !== IEEE_FLOAT) return null;
  const evident = tellFloatsApart(await readSomeWords(segy, job));
  return evident === sampleFormat ? null : evident;
}
