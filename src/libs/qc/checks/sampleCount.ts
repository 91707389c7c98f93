import { type Layout, traceStride } from '@/src/libs/segy';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import { affecting, type Check, type CheckInput, verdict } from '../Check';
import { describeStated, differingTraces } from './statedValues';

const UNEVEN = 'Trailing bytes or variable trace length';

function unevenness(layout: Layout): string | null {
  const { variableLength, trailingBytes, traceCount } = layout;
  const cause =
    trailingBytes < traceStride({ ...layout, samplesPerTrace: layout.maxSamples })
      ? 'The file was probably cut short while being written or copied.'
      : 'Bytes were probably lost or added at that point, or the file is padded.';
  const trailing = `${countOf(trailingBytes, 'trailing byte')} after ${countOf(traceCount, 'whole trace')}. ${cause}`;
  if (variableLength)
    return `${UNEVEN}: the traces vary in length${trailingBytes > 0 ? `, with ${trailing}` : '.'}`;
  return trailingBytes > 0 ? `${UNEVEN}: ${trailing}` : null;
}

function traceCountMismatch({ declared, traceCount, traceCountIsLowerBound }: Layout): string | null {
  if (declared.traceCount === 0 || declared.traceCount === traceCount || traceCountIsLowerBound) {
    return traceCount === 0 ? 'The file holds its headers but no traces.' : null;
  }
  const cause = declared.traceCount > traceCount ? 'Traces are missing from it.' : 'Traces were added to it.';
  return `The binary header counts ${countOf(declared.traceCount, 'trace')}, but the file holds ${formatCount(traceCount)}. ${cause}`;
}

function countMismatch(input: CheckInput, traces: number[]): string | null {
  if (traces.length === 0) return null;
  const { declared, samplesPerTrace, variableLength } = input.layout;
  const { text, isUnset, isUniform } = describeStated(
    input,
    input.inventory.statedSamples,
    traces,
    'samples',
    '115–116',
  );
  const binary = formatCount(declared.samplesPerTrace);
  if (isUnset)
    return `${text}. The binary header says ${binary}; some loaders need the count in every trace.`;
  if (variableLength) return `${text}, against the binary header’s ${binary}.`;
  if (!isUniform)
    return `${text}, but the file fits ${formatCount(samplesPerTrace)} in every trace, so those bytes are wrong.`;
  const stale = samplesPerTrace === declared.samplesPerTrace ? 'the trace headers' : 'the binary header';
  return `${text}, but the binary header says ${binary}. The file fits ${formatCount(samplesPerTrace)}, so ${stale} probably kept an old value when the traces were cut.`;
}

export const sampleCount: Check = async (input, job) => {
  const { layout, inventory } = input;
  const traces = await differingTraces(inventory.statedSamples, layout.declared.samplesPerTrace, job);
  const problems = [unevenness(layout), traceCountMismatch(layout), countMismatch(input, traces)].filter(
    Boolean,
  );
  if (problems.length > 0) return verdict('warn', problems.join(' '), affecting(traces));
  return verdict(
    'pass',
    `Every trace has ${countOf(layout.samplesPerTrace, 'sample')}, and the file ends with a whole trace.`,
  );
};
