import { SAMPLE_FORMATS } from '../sampleFormats';
import type { Candidate } from './gatherEvidence';
import { traceStride } from './Layout';

interface Criterion {
  name: string;
  /** Higher is better. */
  score(candidate: Candidate): number | boolean;
  /** A candidate that scores nothing is no layout at all, unless the user gave its sample count. */
  isRequired?: true;
}

/** The headers vouch for the arrangement, or the size does and no header objects. */
export function isProved({ headers, dividesExactly }: Candidate): boolean {
  return headers === 'confirm' || (headers === 'silent' && dividesExactly);
}

/** In order of weight: the first that tells two candidates apart decides, and a tie goes to the one declared. */
const CRITERIA: Criterion[] = [
  {
    // Any bytes give some count and code. Two of three signs are asked for, since real files often lack one.
    name: 'The file opens with a file header',
    isRequired: true,
    score: ({ header }) =>
      [header.opensWithText, header.isMostlyUnset, SAMPLE_FORMATS[header.sampleFormat]].filter(Boolean)
        .length >= 2,
  },
  {
    // An ordinary header needs only a sign of one trace, so that a damaged file opens. An odd one needs proof.
    name: 'Something shows that the traces are there',
    isRequired: true,
    score: (candidate) => {
      const { header, nextHeader, dividesExactly } = candidate;
      const hasCount = header.revision === 2 || header.value('samplesPerTrace') > 0;
      if (!SAMPLE_FORMATS[header.sampleFormat] || !hasCount)
        return isProved(candidate) && candidate.wholeTraces > 0;
      const isUnopposed = header.opensWithText && (dividesExactly || nextHeader !== 'unlike');
      return isProved(candidate) || candidate.echoesBinaryHeader || nextHeader === 'alike' || isUnopposed;
    },
  },
  {
    // Ahead of the size, because a file can be cut short and a wrong layout can divide it by chance.
    // Traces so long that there is no second header to object earn nothing by that.
    name: 'Trace headers lie where they should',
    score: ({ headers, dividesExactly, wholeTraces }) =>
      ({ confirm: 2, silent: Number(dividesExactly || wholeTraces > 1), contradict: 0 })[headers],
  },
  {
    name: 'The traces fill the file exactly',
    score: ({ dividesExactly }) => dividesExactly,
  },
  {
    // A false count of text records, or a false offset, can land on a later trace and be confirmed from there.
    name: 'No trace is skipped at the start',
    score: ({ headers, opensWithReference, arrangement }) =>
      headers === 'confirm' && opensWithReference ? -arrangement.firstTraceOffset : -Infinity,
  },
  {
    // Traces taken two at a time are confirmed as well.
    name: 'No trace is taken for samples',
    score: ({ headers, arrangement }) => (headers === 'confirm' ? -traceStride(arrangement) : 0),
  },
  {
    // In a damaged file, where the headers further on prove nothing.
    name: 'The first trace leads to a second',
    score: ({ nextHeader }) => nextHeader === 'alike',
  },
  {
    // Half the count and half the sample size make the same trace. Only the samples can overrule the format code.
    name: 'The samples are of the stated format',
    score: ({ headers, hasWildFloats, header, arrangement }) => {
      const hasStatedSize = SAMPLE_FORMATS[header.sampleFormat]?.bytes === arrangement.bytesPerSample;
      if (headers !== 'confirm' || !hasStatedSize) return 0;
      return hasWildFloats ? -1 : 1;
    },
  },
];

function beats(challenger: Candidate, holder: Candidate): boolean {
  const deciding = CRITERIA.find(({ score }) => score(challenger) !== score(holder));
  return deciding !== undefined && deciding.score(challenger) > deciding.score(holder);
}

export function isAdmissible(candidate: Candidate): boolean {
  const isGiven = candidate.header.overrides.samplesPerTrace !== undefined;
  return isGiven || CRITERIA.every(({ isRequired, score }) => !isRequired || score(candidate));
}

export function bestOf(candidates: Candidate[]): Candidate | undefined {
  const admissible = candidates.filter(isAdmissible);
  return admissible.reduce((holder, next) => (beats(next, holder) ? next : holder), admissible[0]);
}
