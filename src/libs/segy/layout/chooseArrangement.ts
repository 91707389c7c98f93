import type { ByteSource } from '@/src/utils/byteSource';
import { formatCount } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import { NotSegyError } from '../NotSegyError';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { FILE_HEADER_BYTES } from '../sizes';
import { bestOf, isAdmissible, isProved } from './criteria';
import { CAUSES } from './describeFaults';
import { type Candidate, gatherEvidence } from './gatherEvidence';
import type { TraceArrangement } from './Layout';
import { type LayoutOverrides, overridesProblem } from './LayoutOverrides';
import { guessedArrangements, statedArrangements } from './listArrangements';
import { otherFormatOf } from './otherFormatOf';
import { type FileHeader, readFileHeader } from './readFileHeader';
import { wasSentAsText } from './unreadCauseOf';

export interface ArrangementChoice {
  best: Candidate;
  /** Those that a header states and that could be the file's, the declared one first. */
  stated: Candidate[];
}

/** Enough to outweigh a few opening bytes that happen to be another format's. */
function isSurelySegy(candidate: Candidate): boolean {
  const isBorneOut = candidate.headers === 'confirm' || (isProved(candidate) && candidate.echoesBinaryHeader);
  return isBorneOut && SAMPLE_FORMATS[candidate.header.value('formatCode')] !== undefined;
}

function whyNothingFits({ declared, sampleFormat, overrides }: FileHeader, size: number): string {
  const { samplesPerTrace = declared.samplesPerTrace, firstTraceOffset = 0 } = overrides;
  if (firstTraceOffset > size)
    return `It ends after ${formatCount(size)} bytes, before the traces would start.`;
  if (samplesPerTrace === 0) return 'Its binary header gives 0 samples per trace (bytes 3221–3222).';
  if (!SAMPLE_FORMATS[sampleFormat]) {
    return `Bytes 3225–3226 hold ${sampleFormat}, which is no sample format, and no sample size fits the file.`;
  }
  return `No trace headers lie where ${formatCount(samplesPerTrace)} samples per trace in format ${sampleFormat} would put them.`;
}

/** The arrangement that does best by the criteria, from a few small reads. Throws `NotSegyError` if there is none. */
export async function chooseArrangement(
  source: ByteSource,
  overrides: LayoutOverrides,
  job: Job,
): Promise<ArrangementChoice> {
  async function weigh(header: FileHeader, arrangements: TraceArrangement[]): Promise<Candidate[]> {
    const candidates: Candidate[] = [];
    for (const arrangement of arrangements) {
      candidates.push(await gatherEvidence(source, header, arrangement));
      await job.checkpoint();
    }
    return candidates;
  }

  const problem = overridesProblem(overrides);
  if (problem) throw new NotSegyError(problem, true);
  const headers = await readFileHeader(source, overrides);
  const stated: Candidate[] = [];
  for (const header of headers.filter(
    ({ declared }) => overrides.samplesPerTrace ?? declared.samplesPerTrace,
  ))
    stated.push(...(await weigh(header, await statedArrangements(source, header, job))));

  let best = bestOf(stated);
  if (!best || !isSurelySegy(best)) {
    const otherFormat = await otherFormatOf(source, stated[0]?.arrangement.firstTraceOffset);
    if (otherFormat) throw new NotSegyError(otherFormat);
  }
  // A stated length that leads to a second header is right, and what follows is damage. So is what text mode added.
  const isSettled = best && (isProved(best) || best.nextHeader === 'alike');
  const isTextMode =
    !isSettled && headers[0].opensWithText && (await wasSentAsText(source, FILE_HEADER_BYTES));
  if (stated.length > 0 && !isSettled && !isTextMode) {
    const { header, arrangement } = stated.find(({ echoesBinaryHeader }) => echoesBinaryHeader) ?? stated[0];
    const guesses = await weigh(header, await guessedArrangements(source, header, arrangement, job));
    best = bestOf([...stated, ...guesses.filter(isProved)]);
  }
  if (!best) {
    const cause = isTextMode ? ` ${CAUSES.textMode}` : '';
    throw new NotSegyError(whyNothingFits(headers[0], source.size) + cause, true);
  }
  return { best, stated: stated.filter(isAdmissible) };
}
