import type { ByteSource } from '@/src/utils/byteSource';
import { formatCount } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import { NotSegyError } from '../NotSegyError';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { type Candidate, candidateFramings } from './candidateFramings';
import type { Framing } from './Layout';
import { otherFormatOf } from './otherFormatOf';
import { declaredValue, type FileHeader, readFileHeader } from './readFileHeader';
import { type Evidence, weighFraming } from './weighFraming';

export interface WeighedFraming {
  header: FileHeader;
  framing: Framing;
  evidence: Evidence;
}

const HEADER_WEIGHT = { confirm: 4, silent: 2, contradict: 0 };

/** Headers outweigh the size: a file may be cut short, and a wrong layout may divide it by chance. */
function strength({ headers, dividesExactly }: Evidence): number {
  return HEADER_WEIGHT[headers] + (dividesExactly ? 1 : 0);
}

function isAdmissible(header: FileHeader, candidate: Candidate, evidence: Evidence): boolean {
  const { headers, dividesExactly, wholeTraces } = evidence;
  if (candidate.isGuess) return headers === 'confirm' && dividesExactly;
  const isOrdinary =
    SAMPLE_FORMATS[header.value('formatCode')] && (header.revision === 2 || header.value('samplesPerTrace'));
  return (
    Boolean(isOrdinary) ||
    headers === 'confirm' ||
    (headers === 'silent' && dividesExactly && wholeTraces > 0)
  );
}

function byMerit({ evidence: a }: WeighedFraming, { evidence: b }: WeighedFraming): number {
  // A stride of two real traces is confirmed too, so of two proven framings the finer one is right.
  const bothProven = [a, b].every(({ headers, dividesExactly }) => headers === 'confirm' && dividesExactly);
  return bothProven ? b.wholeTraces - a.wholeTraces : strength(b) - strength(a);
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

/** The framings that could be the file's, best first; among equals, what the header declares comes first. */
export async function chooseFraming(source: ByteSource, job: Job): Promise<WeighedFraming[]> {
  const headers = await readFileHeader(source);
  const weighed: WeighedFraming[] = [];
  for (const header of headers.filter(statesSamples)) {
    for (const candidate of await candidateFramings(source, header, job)) {
      const { isGuess, ...framing } = candidate;
      if (isGuess && weighed.some(({ evidence }) => evidence.headers === 'confirm')) continue;
      const evidence = await weighFraming(source, framing);
      if (isAdmissible(header, candidate, evidence)) weighed.push({ header, framing, evidence });
      await job.checkpoint();
    }
  }
  weighed.sort(byMerit);

  const best = weighed[0]?.evidence;
  const isCredible =
    best && (best.headers === 'confirm' || (best.headers === 'silent' && best.dividesExactly));
  const otherFormat = isCredible ? null : await otherFormatOf(source);
  if (otherFormat || !best) throw new NotSegyError(otherFormat ?? whyNothingFits(headers[0]));
  return weighed;
}
