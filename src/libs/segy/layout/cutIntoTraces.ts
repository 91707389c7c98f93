import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import { isConstant } from '@/src/utils/isConstant';
import type { Job } from '@/src/utils/job';

import { NotSegyError } from '../NotSegyError';
import { INVENTORY_BOUND } from '../sizes';
import { statedSamples } from '../traceTiming';
import { type Framings, type WeighedFraming, whyNothingFits } from './chooseFraming';
import { countSoundTraces } from './countSoundTraces';
import { fixedTraceStart, knownHeaderBytes, traceStride } from './Layout';
import { firstTraces, type TraceTable, walkTraces } from './walkTraces';
import { isSettled, likenessAt } from './weighFraming';

/** A framing with the traces that it really holds. */
export interface Cut extends WeighedFraming {
  traceCount: number;
  /** Where the last trace ends. */
  end: number;
  /** Null for traces of one length. */
  traces: TraceTable | null;
  stoppedAtBound: boolean;
}

async function fixedCut(source: ByteSource, weighed: WeighedFraming): Promise<Cut> {
  const { framing, evidence } = weighed;
  const startOf = (index: number): number => fixedTraceStart(framing, index);
  const traceCount = evidence.dividesExactly
    ? evidence.wholeTraces
    : await countSoundTraces(source, evidence.reference, evidence.wholeTraces, startOf);
  return { ...weighed, traceCount, end: startOf(traceCount), traces: null, stoppedAtBound: false };
}

/** The first framing under which the first trace's own length leads to a second header. */
async function walkable(
  source: ByteSource,
  possible: WeighedFraming[],
  job: Job,
): Promise<WeighedFraming | null> {
  for (const weighed of possible) {
    const { starts } = await walkTraces(source, weighed.framing, job.part(0, 0), 1);
    if (starts.length > 1 && (await likenessAt(source, weighed.evidence.reference, starts[1])) !== 'unlike')
      return weighed;
  }
  return null;
}

async function walkedCut(source: ByteSource, possible: WeighedFraming[], job: Job): Promise<Cut | null> {
  const weighed = await walkable(source, possible, job);
  if (!weighed) return null;
  const walked = await walkTraces(source, weighed.framing, job);
  const steps = walked.sampleCounts.length;
  const startOf = (index: number): number => walked.starts[index];
  const reachedEnd = startOf(steps) === weighed.framing.dataEnd;
  const traceCount = reachedEnd
    ? steps
    : await countSoundTraces(source, weighed.evidence.reference, steps, startOf);
  const end = startOf(traceCount);
  // The walk may have stopped at a trailer that the header does not count.
  const { dataEnd, trailerRecords } = (possible.find(({ framing }) => framing.dataEnd === end) ?? weighed)
    .framing;
  return {
    ...weighed,
    framing: { ...weighed.framing, dataEnd, trailerRecords },
    traceCount,
    end,
    traces: firstTraces(walked, traceCount),
    stoppedAtBound: end !== dataEnd && traceCount === INVENTORY_BOUND,
  };
}

function isBetter(walked: Cut, fixed: Cut): boolean {
  const { framing, traces, traceCount, end } = walked;
  const isFixedAfterAll =
    end - framing.firstTraceOffset === traceCount * traceStride(fixed.framing) &&
    isConstant(traces!.sampleCounts);
  if (isFixedAfterAll) return false;
  if (walked.stoppedAtBound || end === framing.dataEnd) return true;
  const { dividesExactly, headers, wholeTraces } = fixed.evidence;
  const isOnlyCutShort = headers === 'confirm' && fixed.traceCount === wholeTraces;
  return !dividesExactly && !isOnlyCutShort && traceCount >= fixed.traceCount && end > fixed.end;
}

/** With nothing after it to vouch for it, a lone trace must at least agree with the binary header. */
async function isOnlyNoise(source: ByteSource, { framing, evidence, traceCount }: Cut): Promise<boolean> {
  if (traceCount > 1 || evidence.headers !== 'contradict' || evidence.dividesExactly) return false;
  const first = await source.read(framing.firstTraceOffset, knownHeaderBytes(framing));
  return statedSamples(viewOf(first), 0, framing) !== framing.samplesPerTrace;
}

/**
 * Cuts the file by its best framing, or by walking from trace to trace where the stated lengths vary and
 * that explains more of the file. `lengthsVary` is for a caller that has seen more headers than the few probed.
 */
export async function cutIntoTraces(
  source: ByteSource,
  { best, isGuess, possible }: Framings,
  job: Job,
  lengthsVary: boolean = isGuess || best.evidence.lengthsVary || !isSettled(best.evidence),
): Promise<Cut> {
  const fixed = await fixedCut(source, best);
  const walked = lengthsVary ? await walkedCut(source, possible, job) : null;
  if (walked && isBetter(walked, fixed)) return walked;
  if (await isOnlyNoise(source, fixed)) throw new NotSegyError(whyNothingFits(fixed.header), true);
  return fixed;
}
