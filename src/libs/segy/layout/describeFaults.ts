import { countOf, formatCount, formatMeasure } from '@/src/utils/formatNumber';

import { type Layout, traceStride, type UnreadCause } from './Layout';

/** What the traces that differ from the binary header state, such as "3 traces state 77 samples at bytes 115–116". */
export interface StatedByTraces {
  text: string;
  isUnset: boolean;
  isUniform: boolean;
}

const UNEVEN = 'Trailing bytes or variable trace length';

export const CAUSES: Record<UnreadCause, string> = {
  padding: 'They are zeros: padding up to a block size, or space for traces that were never written.',
  cutShort: 'The file was probably cut short while being written or copied.',
  secondFile: 'A second SEG-Y file is joined on there. Split the two, or ask for them separately.',
  textMode:
    'Every line feed follows a carriage return, so a text-mode transfer probably added bytes. Ask for a binary copy.',
  lostBytes: 'Bytes were probably lost or added at that point. Ask for a new copy.',
};

/** Traces of varying length, and bytes that were not read. Null if the file has neither. */
export function describeUnevenness(layout: Layout): { severity: 'warn' | 'fail'; message: string } | null {
  const { variableLength, trailingBytes, traceCount, fileSize, unreadCause } = layout;
  const varying = 'the traces vary in length';
  if (!unreadCause) return variableLength ? { severity: 'warn', message: `${UNEVEN}: ${varying}.` } : null;

  const longestTrace = traceStride({ ...layout, samplesPerTrace: layout.maxSamples });
  const isMuch = trailingBytes > fileSize / 10 && trailingBytes > longestTrace;
  const bytes = `${countOf(trailingBytes, 'trailing byte')} after ${countOf(traceCount, 'whole trace')}`;
  const share = isMuch
    ? `, so ${Math.floor((100 * trailingBytes) / fileSize)}% of the file was not read`
    : '';
  const { formatCode, samplesPerTrace, firstTraceOffset } = layout.overrides;
  const isOwnDoing = unreadCause === 'lostBytes' && (formatCode ?? samplesPerTrace ?? firstTraceOffset);
  const cause = isOwnDoing
    ? 'The values given under “Read as…” may not fit, or bytes were lost.'
    : CAUSES[unreadCause];
  return {
    severity: isMuch ? 'fail' : 'warn',
    message: `${UNEVEN}: ${variableLength ? `${varying}, with ` : ''}${bytes}${share}. ${cause}`,
  };
}

/** The binary header's count of traces, if it is not the file's, or that there are none. */
export function describeTraceCount({ declared, traceCount, traceCountIsLowerBound }: Layout): string | null {
  if (declared.traceCount === 0 || declared.traceCount === traceCount || traceCountIsLowerBound) {
    return traceCount === 0 ? 'The file holds its headers but no traces.' : null;
  }
  const cause = declared.traceCount > traceCount ? 'Traces are missing from it.' : 'Traces were added to it.';
  return `The binary header counts ${countOf(declared.traceCount, 'trace')}, but the file holds ${formatCount(traceCount)}. ${cause}`;
}

/** Which bytes hold a wrong sample count. `traces` is null if every trace agrees with the binary header. */
export function describeSampleCount(layout: Layout, traces: StatedByTraces | null): string | null {
  const { declared, samplesPerTrace, variableLength, statedAt, overrides } = layout;
  const binary = `${formatCount(declared.samplesPerTrace)} at bytes ${statedAt.binarySamples}`;
  const inUse = `${overrides.samplesPerTrace ? 'is read with' : 'fits'} ${formatCount(samplesPerTrace)}`;
  const isBinaryRight = samplesPerTrace === declared.samplesPerTrace;
  if (!traces) {
    if (isBinaryRight || variableLength) return null;
    if (declared.samplesPerTrace === 0)
      return `No header gives the sample count, so the file ${inUse} samples per trace.`;
    const hasWrapped = samplesPerTrace % 0x10000 === declared.samplesPerTrace;
    const why = hasWrapped
      ? 'The count is too large for 16 bits, and has wrapped.'
      : 'Other programs will misread it.';
    return `The binary header says ${binary} and the traces repeat it, but the file ${inUse} samples per trace. ${why}`;
  }
  const { text, isUnset, isUniform } = traces;
  if (isUnset) {
    const against = isBinaryRight ? '' : `, but the file ${inUse}`;
    return `${text}. The binary header says ${binary}${against}; some loaders need the count in every trace.`;
  }
  if (variableLength) return `${text}, against the binary header’s ${binary}.`;
  if (!isUniform) return `${text}, but the file ${inUse} in every trace, so those bytes are wrong.`;
  const wrong = isBinaryRight ? 'the trace headers are' : `bytes ${statedAt.binarySamples} are`;
  return `${text}, but the binary header says ${binary}. The file ${inUse}, so ${wrong} wrong. Cut or resampled data often keeps an old value.`;
}

/** Which bytes hold another sample interval. `traces` is null if every trace agrees with the binary header. */
export function describeSampleInterval(layout: Layout, traces: StatedByTraces | null): string | null {
  const { declared, sampleIntervalUs, statedAt, overrides } = layout;
  const inUse = `${formatMeasure(sampleIntervalUs, 4)} µs`;
  const binary = `${formatMeasure(declared.sampleIntervalUs, 4)} µs at bytes ${statedAt.binaryInterval}`;
  if (overrides.sampleIntervalUs && sampleIntervalUs !== declared.sampleIntervalUs) {
    const says = declared.sampleIntervalUs ? `says ${binary}` : 'gives no sample interval';
    return `${traces ? `${traces.text}. ` : ''}The binary header ${says}. The time axis takes the ${inUse} given by hand.`;
  }
  if (!traces) {
    return sampleIntervalUs
      ? null
      : 'Neither the binary header nor any trace states a sample interval, so times are unknown.';
  }
  const { text, isUnset } = traces;
  if (sampleIntervalUs === 0)
    return `${text}, but the binary header and most traces give none, so times are unknown.`;
  if (declared.sampleIntervalUs === 0)
    return `${text}, and the binary header gives none. The time axis takes the traces’ ${inUse}.`;
  if (isUnset) return `${text}. The binary header’s ${inUse} is used; some loaders need it in every trace.`;
  return `${text}, but the binary header says ${binary}, which is used. Resampled or merged data often keeps an old value.`;
}
