import type { AnalysedFile } from '@/src/libs/analysis';
import { countOf, formatCount } from '@/src/utils/formatNumber';
import { listWords } from '@/src/utils/words';

import type { TraceComparison } from './compareTraces';
import type { Pair } from './matchTraces';
import { LONGEST_TRACE } from './tracePairs';

export interface Scope {
  /** What was compared and what was not. */
  text: string;
  /** Every trace of both files took part, with its samples. */
  isWhole: boolean;
}

export function describeScope(files: Pair<AnalysedFile>, result: TraceComparison): Scope {
  const { matched, compared, positions, samples, strengths } = result;
  const measured = strengths?.traces ?? 0;
  const spread = typeof samples === 'string' ? null : samples;
  const done = [
    'the file headers',
    matched > 0 && `the headers of ${countOf(matched, 'matched trace')}`,
    spread &&
      (spread.traces === matched
        ? 'their samples'
        : `the samples of a spread of ${formatCount(spread.traces)}`),
    spread &&
      spread.traces < measured &&
      `the RMS of ${measured === matched ? 'all' : formatCount(measured)}`,
  ];
  const missed = [
    ...files.map(
      ({ segy }, side) =>
        compared[side] < segy.layout.traceCount && `${'AB'[side]} past trace ${formatCount(compared[side])}`,
    ),
    !spread && matched > 0 && `samples, since ${samples}`,
    spread?.isCut && `waveforms past sample ${formatCount(LONGEST_TRACE)}`,
    spread &&
      Math.max(spread.traces, measured) < matched &&
      'the RMS of traces whose samples are not checked yet',
  ].filter((part) => typeof part === 'string');
  const unmeasured = typeof positions === 'string' && matched > 0 ? [`distances, since ${positions}`] : [];
  const left = [...missed, ...unmeasured];
  return {
    text: `Compared: ${listWords(done.filter((part) => typeof part === 'string'))}.${left.length > 0 ? ` Not compared: ${left.join('; ')}.` : ''}`,
    isWhole: missed.length === 0,
  };
}
