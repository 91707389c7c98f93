import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { INVENTORY_BOUND } from '../sizes';
import type { ArrangementChoice } from './chooseArrangement';
import { likenessAt } from './compareHeaders';
import { countSoundTraces } from './countSoundTraces';
import { isProved } from './criteria';
import type { Candidate } from './gatherEvidence';
import { fixedTraceStart, traceStride, type UnreadCause } from './Layout';
import { startsAnotherFile, unreadCauseOf } from './unreadCauseOf';
import { firstTraces, type TraceTable, walkTraces } from './walkTraces';

/** The traces that a file really holds, under the candidate that finds them. */
export interface FoundTraces extends Candidate {
  traceCount: number;
  /** Where the last trace ends. */
  end: number;
  /** Null for traces of one length. */
  traces: TraceTable | null;
  unreadCause: UnreadCause | null;
  stoppedAtBound: boolean;
}

/** Keeps the real ones of `count` supposed traces. */
async function soundTraces(
  source: ByteSource,
  candidate: Candidate,
  count: number,
  startOf: (index: number) => number,
): Promise<FoundTraces> {
  // A header one trace before the end shows that the rest has shifted. Sparse headers then get no benefit of the doubt.
  const lastStart = Math.max(startOf(0), candidate.arrangement.dataEnd - traceStride(candidate.arrangement));
  const hasShifted =
    count > 1 &&
    !candidate.dividesExactly &&
    (await likenessAt(source, candidate.reference, lastStart)) === 'alike';

  const traceCount = await countSoundTraces(source, candidate.reference, count, startOf, hasShifted);
  const end = startOf(traceCount);
  const unreadCause = await unreadCauseOf(
    source,
    candidate,
    startOf(Math.max(0, traceCount - 1)),
    end,
    traceCount === count,
  );
  // Text near the end is then the second file's, and no trailer.
  const toEnd = unreadCause === 'secondFile' && { dataEnd: source.size, trailerRecords: 0 };
  const arrangement = { ...candidate.arrangement, ...toEnd };
  const found = { ...candidate, arrangement, traces: null, stoppedAtBound: false };
  // Traces that fill the file are all kept if the header counts them, or if odd headers are all that is against them.
  const isVouchedFor = unreadCause === 'lostBytes' || candidate.header.declared.traceCount === count;
  return isVouchedFor && startOf(count) === arrangement.dataEnd
    ? { ...found, traceCount: count, end: startOf(count), unreadCause: null }
    : { ...found, traceCount, end, unreadCause };
}

/** The first candidate under which the first trace's own length does not lead into samples. */
async function walkable(source: ByteSource, candidates: Candidate[], job: Job): Promise<Candidate | null> {
  for (const candidate of candidates) {
    const { starts } = await walkTraces(source, candidate.arrangement, job.part(0, 0), 1);
    if (starts.length < 2) continue;
    const next = await likenessAt(source, candidate.reference, starts[1]);
    if (next !== 'unlike' || (await startsAnotherFile(source, starts[1]))) return candidate;
  }
  return null;
}

/**
 * Finds the traces at the best candidate's fixed length, or by walking from each to the next where their stated
 * lengths vary and that explains more. `lengthsVary` is for a caller that has seen more headers than the few probed.
 */
export async function findTraces(
  source: ByteSource,
  { best, stated }: ArrangementChoice,
  job: Job,
  lengthsVary: boolean = best.lengthsVary || !isProved(best) || !stated.includes(best),
): Promise<FoundTraces> {
  const fixedStart = (index: number): number => fixedTraceStart(best.arrangement, index);
  const fixed = await soundTraces(source, best, best.wholeTraces, fixedStart);
  const mayWalk = lengthsVary && !best.header.overrides.samplesPerTrace;
  const walker = mayWalk ? await walkable(source, stated, job) : null;
  if (!walker) return fixed;

  const table = await walkTraces(source, walker.arrangement, job);
  const steps = table.sampleCounts.length;
  let inStep = 0;
  while (inStep < steps && table.starts[inStep + 1] === fixedStart(inStep + 1)) inStep++;
  // A second file's traces can fall in step with the first's, and then only a walk meets the header between them.
  if (await startsAnotherFile(source, fixedStart(inStep)))
    return soundTraces(source, best, inStep, fixedStart);

  const sound = await soundTraces(source, walker, steps, (index) => table.starts[index]);
  if (sound.traceCount <= inStep) return fixed;
  const stoppedAtBound = sound.traceCount === INVENTORY_BOUND && sound.unreadCause !== null;
  const unreadCause = stoppedAtBound ? null : sound.unreadCause;
  const walked = { ...sound, traces: firstTraces(table, sound.traceCount), stoppedAtBound, unreadCause };
  if (!unreadCause || !fixed.unreadCause) return unreadCause ? fixed : walked;
  // Neither reaches the end, so the header after the place where they part decides.
  return (await likenessAt(source, best.reference, fixedStart(inStep + 1))) === 'alike' ? fixed : walked;
}
