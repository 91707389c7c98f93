import { countOf, formatCount, formatValue } from '@/src/utils/formatNumber';
import { toHex } from '@/src/utils/toHex';

import { BINARY_FIELDS } from '../fields/binaryFields';
import { revisionLabel } from '../revision';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { FILE_HEADER_BYTES, TEXT_BYTES } from '../sizes';
import type { Layout } from './Layout';
import { BYTE_ORDER_CONSTANT, type FileHeader } from './readFileHeader';

export interface Reading {
  layout: Omit<Layout, 'notes'>;
  header: FileHeader;
  /** The time scalar that is applied to the first trace's recording delay, 0 if none is. */
  delayScalar: number;
  hasLayoutStanza: boolean;
  /** The layout was kept for fitting the file's size, against the look of its trace headers. */
  isDoubtful: boolean;
}

type Explanation = (reading: Reading) => string | false;

const byteOrder: Explanation = ({ header: { byteOrder, overrides, value } }) => {
  if (overrides.byteOrder || byteOrder === 'big') return false;
  if (value('byteOrderConstant') === BYTE_ORDER_CONSTANT)
    return 'Little-endian: the byte order constant at bytes 3297–3300 says so.';
  const why = SAMPLE_FORMATS[value('formatCode')]
    ? 'the format code only makes sense'
    : 'the traces only fit the file';
  return `Little-endian: ${why} that way.`;
};

const revision: Explanation = ({ header }) => {
  if (header.spelling === 'standard') return false;
  const at = BINARY_FIELDS.revision.start - 1;
  const held = `bytes 3501–3502 hold ${toHex(header.bytes.subarray(at, at + 2))}`;
  const why = header.spelling === 'variant' ? 'as some writers spell it' : 'which is no revision number';
  return `Read as revision ${revisionLabel(header)}: ${held}, ${why}.`;
};

const tapeLabel: Explanation = ({ header }) =>
  header.textOffset > 0 && 'The file starts with a 128-byte tape label, which was skipped.';

const extendedText: Explanation = ({ header, layout: { extTextHeaders } }) => {
  const stated = header.value('extTextHeaders');
  const found = countOf(extTextHeaders, 'extended textual header');
  if (stated === -1) return `${found}, counted by reading them: bytes 3505–3506 leave the number open.`;
  if (stated !== extTextHeaders)
    return `${found}: bytes 3505–3506 hold ${stated}, which does not fit the file.`;
  return stated > 0 && header.revision === 0 && `${found}: revision 0 has none, but they are there.`;
};

const staleOffset: Explanation = ({ header, layout }) =>
  header.revision === 2 &&
  !layout.overrides.firstTraceOffset &&
  ![0, layout.firstTraceOffset].includes(header.value('firstTraceOffset')) &&
  'The first-trace offset at bytes 3521–3528 does not fit the file, and was not used.';

const firstTrace: Explanation = ({ layout: { firstTraceOffset, textOffset, extTextHeaders, overrides } }) => {
  const start = `The traces start ${formatCount(firstTraceOffset)} bytes into the file`;
  if (overrides.firstTraceOffset) return false;
  const afterText = textOffset + FILE_HEADER_BYTES + extTextHeaders * TEXT_BYTES;
  return firstTraceOffset !== afterText && `${start}, as bytes 3521–3528 say.`;
};

const extraHeaders: Explanation = ({ header, layout }) => {
  const stated =
    header.revision === 2 ? header.value(header.revisionMinor ? 'extraHeaders21' : 'extraHeaders20') : 0;
  if (layout.extraHeaders === 0) {
    return stated !== 0 && `No additional trace headers: the ${stated} at byte 3507 does not fit the file.`;
  }
  const each = `Each trace has ${countOf(layout.extraHeaders, 'additional 240-byte header')}`;
  const count =
    stated === layout.extraHeaders ? '' : `, though not counted as revision ${revisionLabel(header)} has it`;
  const use = layout.hasExtension ? ' Values set in extension 1 replace the standard ones.' : '';
  return `${each}${count}.${use}`;
};

const sampleSize: Explanation = ({ layout: { formatCode, bytesPerSample, overrides } }) => {
  if (overrides.formatCode) return false;
  const expected = SAMPLE_FORMATS[formatCode]?.bytes;
  const fits = `only ${countOf(bytesPerSample, 'byte')} a sample fits the file`;
  if (expected === undefined) return `Format code ${formatCode} is in no revision of the standard; ${fits}.`;
  return (
    expected !== bytesPerSample &&
    `Format ${formatCode} takes ${countOf(expected, 'byte')} a sample, but at the stated sample count ${fits}.`
  );
};

const sampleCount: Explanation = ({
  header,
  layout: { samplesPerTrace, declared, variableLength, statedAt },
}) => {
  const samples = `${countOf(samplesPerTrace, 'sample')} per trace`;
  if (header.overrides.samplesPerTrace) return false;
  if (variableLength)
    return 'The traces differ in length, so each was found from the length of the one before.';
  if (samplesPerTrace !== declared.samplesPerTrace) {
    return `${samples}: the binary header’s ${formatCount(declared.samplesPerTrace)} does not fit the file (bytes ${statedAt.binarySamples}).`;
  }
  return (
    samplesPerTrace !== header.value('samplesPerTrace') &&
    `${samples}, from the extended field at bytes 3269–3272.`
  );
};

const sampleInterval: Explanation = ({ header, layout: { sampleIntervalUs, declared } }) => {
  const interval = `Sample interval ${formatValue(sampleIntervalUs)} µs`;
  if (header.overrides.sampleIntervalUs) return false;
  if (sampleIntervalUs === 0)
    return 'No header gives a sample interval, so samples are counted instead of timed.';
  if (declared.sampleIntervalUs === 0)
    return `${interval}, from the trace headers: the binary header gives none.`;
  if (sampleIntervalUs !== header.value('sampleInterval')) {
    return `${interval}, from the extended field at bytes 3273–3280.`;
  }
  return (
    sampleIntervalUs > 0x7fff && `${interval}, read as unsigned. Some programs would show it as negative.`
  );
};

const trailer: Explanation = ({ layout: { trailerRecords } }) =>
  trailerRecords > 0 && `The file ends with ${countOf(trailerRecords, 'trailer record')} after its traces.`;

export const explainTrailingBytes = ({ layout }: Pick<Reading, 'layout'>): string | false =>
  layout.trailingBytes > 0 &&
  `The last ${countOf(layout.trailingBytes, 'byte')} hold no whole trace that can be found, and were left out.`;

const timeScalar: Explanation = ({ header, delayScalar }) =>
  header.revision === 0 &&
  Math.abs(delayScalar) > 1 &&
  `The recording delay is scaled by the ${delayScalar} at bytes 215–216, although revision 0 has no time scalar.`;

const layoutStanza: Explanation = ({ hasLayoutStanza }) =>
  hasLayoutStanza &&
  'An extended textual header redefines the trace header layout. It is not applied: use Byte Mapping to follow it.';

const doubt: Explanation = ({ isDoubtful }) =>
  isDoubtful &&
  'The file’s size fits these traces, but later trace headers are unlike the first and may be damaged. Check them in Trace Inventory.';

const EXPLANATIONS = [
  tapeLabel,
  byteOrder,
  revision,
  extendedText,
  firstTrace,
  staleOffset,
  extraHeaders,
  sampleSize,
  sampleCount,
  sampleInterval,
  trailer,
  explainTrailingBytes,
  doubt,
  timeScalar,
  layoutStanza,
];

/** Says in plain words where the file was not read by the basic arithmetic, and why. Overrides need no reason. */
export function explainLayout(reading: Reading): string[] {
  return EXPLANATIONS.map((explain) => explain(reading)).filter((note) => note !== false);
}
