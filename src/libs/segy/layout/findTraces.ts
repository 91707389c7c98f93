import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { INVENTORY_BOUND } from '../sizes';
import type { ArrangementChoice } from './chooseArrangement';
import { likenessAt } from './compareHeaders';
import { isProved } from './criteria';
import type { Candidate } from './gatherEvidence';
import { fixedTraceStart, type UnreadCause } from './Layout';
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

const MOST_BYTES_SEARCHED = 16_384;

/**
 * Keeps the real ones of `count` supposed traces. Past lost bytes, or in padding, the headers stop being headers,
 * so this steps back from the end to a sound one and then bisects.
 */
async function soundTraces(
  source: ByteSource,
  candidate: Candidate,
  count: number,
  startOf: (index: number) => number,
): Promise<FoundTraces> {
  async function isSound(index: number): Promise<boolean> {
    if (index <= 0) return true;
    const likeness = await likenessAt(source, candidate.reference, startOf(index));
    if (likeness !== 'blank') return likeness !== 'unlike';
    // A blank header before samples is a trace. Zeros throughout are padding.
    const length = Math.min(MOST_BYTES_SEARCHED, startOf(index + 1) - startOf(index));
    return (await source.read(startOf(index), length)).some((byte) => byte !== 0);
  }

  let sound = count - 1;
  let traceCount = count;
  for (let step = 1; !(await isSound(sound)); step *= 2)
    [traceCount, sound] = [sound, Math.max(0, sound - step)];
  while (traceCount - sound > 1) {
    const middle = Math.floor((sound + traceCount) / 2);
    if (await isSound(middle)) sound = middle;
    else traceCount = middle;
  }

  const [lastStart, end] = [startOf(Math.max(0, traceCount - 1)), startOf(traceCount)];
  const unreadCause = await unreadCauseOf(source, candidate, lastStart, end);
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

function explainsMore(walked: FoundTraces, fixed: FoundTraces): boolean {
  if (walked.stoppedAtBound || walked.unreadCause === null) return true;
  const isOnlyCutShort = fixed.headers === 'confirm' && fixed.traceCount === fixed.wholeTraces;
  return (
    fixed.unreadCause !== null &&
    !isOnlyCutShort &&
    walked.traceCount >= fixed.traceCount &&
    walked.end > fixed.end
  );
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
  return explainsMore(walked, fixed) ? walked : fixed;
}
