import type { ByteSource } from '@/src/utils/byteSource';
import { formatCount } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import { NotSegyError } from '../NotSegyError';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { candidateFramings } from './candidateFramings';
import { guessedFramings } from './guessedFramings';
import type { Framing } from './Layout';
import type { LayoutOverrides } from './LayoutOverrides';
import { otherFormatOf } from './otherFormatOf';
import { declaredValue, type FileHeader, readFileHeader } from './readFileHeader';
import { type Evidence, isSettled, weighFraming } from './weighFraming';

export interface WeighedFraming {
  header: FileHeader;
  framing: Framing;
  evidence: Evidence;
}

export interface Framings {
  best: WeighedFraming;
  /** No header states the best one's trace length. */
  isGuess: boolean;
  /** All that could be the file's, starting with what its header declares. */
  possible: WeighedFraming[];
}

const HEADER_WEIGHT = { confirm: 4, silent: 2, contradict: 0 };

/** Headers outweigh the size: a file may be cut short, and a wrong layout may divide it by chance. */
function strength({ headers, dividesExactly, wholeTraces }: Evidence): number {
  // Traces so long that there is no second header to look at are not thereby proved.
  if (!dividesExactly && wholeTraces < 2 && headers === 'silent') return 0;
  return HEADER_WEIGHT[headers] + (dividesExactly ? 1 : 0);
}

/** A header with no known format, or with its sample count only where its revision has none, needs proof. */
function isAdmissible({ header, evidence }: WeighedFraming): boolean {
  const isOrdinary =
    SAMPLE_FORMATS[header.value('formatCode')] && (header.revision === 2 || header.value('samplesPerTrace'));
  return !evidence.tracesRunOn && (Boolean(isOrdinary) || (isSettled(evidence) && evidence.wholeTraces > 0));
}

function beats(challenger: WeighedFraming, holder: WeighedFraming): boolean {
  const [a, b] = [challenger, holder].map(({ framing, evidence }) => ({ ...framing, ...evidence }));
  if (strength(a) !== strength(b)) return strength(a) > strength(b);
  if (a.headers !== 'confirm') return false;
  if (a.opensWithReference !== b.opensWithReference) return a.opensWithReference;
  // Headers are confirmed too when real traces are skipped, or taken two at a time. So the fuller cut is right.
  if (a.firstTraceOffset !== b.firstTraceOffset)
    return a.opensWithReference && a.firstTraceOffset < b.firstTraceOffset;
  return a.dataEnd === b.dataEnd && a.wholeTraces > b.wholeTraces;
}

async function confirmedGuess(
  source: ByteSource,
  declared: WeighedFraming,
  job: Job,
): Promise<WeighedFraming | null> {
  for (const framing of guessedFramings(declared.framing, declared.evidence.reference)) {
    const evidence = await weighFraming(source, framing);
    if (evidence.headers === 'confirm' && evidence.wholeTraces > 2) return { ...declared, framing, evidence };
    await job.checkpoint();
  }
  return null;
}

function isCredible({ header, evidence }: WeighedFraming): boolean {
  return isSettled(evidence) && SAMPLE_FORMATS[header.value('formatCode')] !== undefined;
}

function statesSamples(header: FileHeader): boolean {
  return declaredValue(header, 'samplesPerTrace', 'extendedSamples') > 0;
}

export function whyNothingFits(header: FileHeader): string {
  const formatCode = header.value('formatCode');
  const samples = declaredValue(header, 'samplesPerTrace', 'extendedSamples');
  if (samples === 0) return 'Its binary header gives 0 samples per trace (bytes 3221–3222).';
  if (!SAMPLE_FORMATS[formatCode]) {
    return `Bytes 3225–3226 hold ${formatCode}, which is no sample format, and no sample size fits the file.`;
  }
  return `Its binary header gives ${formatCount(samples)} samples per trace in format ${formatCode}, but no trace headers lie where that would put them.`;
}

/** Among equally good framings, what the header declares wins. Throws `NotSegyError` if there is none. */
export async function chooseFraming(
  source: ByteSource,
  overrides: LayoutOverrides,
  job: Job,
): Promise<Framings> {
  const headers = await readFileHeader(source, overrides);
  const possible: WeighedFraming[] = [];
  for (const header of headers.filter((one) => overrides.samplesPerTrace || statesSamples(one))) {
    for (const framing of await candidateFramings(source, header, overrides, job)) {
      const weighed = { header, framing, evidence: await weighFraming(source, framing) };
      if (overrides.samplesPerTrace || isAdmissible(weighed)) possible.push(weighed);
      await job.checkpoint();
    }
  }

  const best = possible.reduce((holder, next) => (beats(next, holder) ? next : holder), possible[0]);
  const otherFormat = best && isCredible(best) ? null : await otherFormatOf(source);
  if (otherFormat || !best) throw new NotSegyError(otherFormat ?? whyNothingFits(headers[0]), !otherFormat);
  const guess = isSettled(best.evidence) ? null : await confirmedGuess(source, possible[0], job);
  return { best: guess ?? best, isGuess: guess !== null, possible };
}
