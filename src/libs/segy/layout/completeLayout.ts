import { mode } from 'd3-array';

import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import { extentOf } from '@/src/utils/extentOf';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { BINARY_FIELDS, type BinaryFieldKey } from '../fields/binaryFields';
import { afterStandardHeader, EXTENSION_FIELDS } from '../fields/extensionFields';
import { byteRange, readField } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import { TEXT_BYTES } from '../sizes';
import { decodeDetected, detectEncoding } from '../text/detectEncoding';
import { readTextRecord } from '../text/readTextRecord';
import { recordingDelayMs, statedInterval, timeScalarOf } from '../traceTiming';
import { explainLayout } from './explainLayout';
import type { FoundTraces } from './findTraces';
import { fixedTraceStart, knownHeaderBytes, type Layout } from './Layout';

const LENGTH_UNITS: Record<number, Layout['lengthUnit'] | undefined> = { 1: 'm', 2: 'ft' };
const LAYOUT_STANZA = /\(\(\s*SEG\s*:\s*Layout/i;
const RECORDS_SEARCHED_FOR_STANZA = 16;

async function hasLayoutStanza(source: ByteSource, { header, arrangement }: FoundTraces): Promise<boolean> {
  for (let page = 1; page <= Math.min(arrangement.extTextHeaders, RECORDS_SEARCHED_FOR_STANZA); page++) {
    if (LAYOUT_STANZA.test(decodeDetected(await readTextRecord(source, header, page)))) return true;
  }
  return false;
}

/** Several, since a dead or auxiliary trace may state nothing, or something else. */
async function someHeaders(
  source: ByteSource,
  { arrangement, traceCount, traces }: FoundTraces,
  most: number,
): Promise<DataView[]> {
  const indexes = spreadIndexes(traceCount, most);
  const offsets = indexes.map((index) => traces?.starts[index] ?? fixedTraceStart(arrangement, index));
  return Promise.all(
    offsets.map(async (offset) => viewOf(await source.read(offset, knownHeaderBytes(arrangement)))),
  );
}

function statedAt({ header, arrangement }: FoundTraces, traceHeaders: DataView[]): Layout['statedAt'] {
  const inBinary = (value: number, older: BinaryFieldKey, extended: BinaryFieldKey): string =>
    byteRange(BINARY_FIELDS[value === header.value(older) ? older : extended]);
  const inTraces = (key: 'samples' | 'sampleInterval'): string => {
    const standard = byteRange(TRACE_FIELDS[key]);
    if (!arrangement.hasExtension) return standard;
    const extended = `${byteRange(EXTENSION_FIELDS[key])} of extension 1`;
    const isSet = (view: DataView): boolean =>
      readField(view, afterStandardHeader(EXTENSION_FIELDS[key]), true) !== 0;
    return traceHeaders.every(isSet) ? extended : `${standard} or ${extended}`;
  };
  return {
    binarySamples: inBinary(header.declared.samplesPerTrace, 'samplesPerTrace', 'extendedSamples'),
    binaryInterval: inBinary(header.declared.sampleIntervalUs, 'sampleInterval', 'extendedInterval'),
    traceSamples: inTraces('samples'),
    traceInterval: inTraces('sampleInterval'),
  };
}

export async function completeLayout(source: ByteSource, found: FoundTraces): Promise<Layout> {
  const { header, arrangement, traces } = found;
  const { declared, overrides } = header;
  const traceHeaders = await someHeaders(
    source,
    found,
    declared.sampleIntervalUs > 0 && !arrangement.hasExtension ? 3 : 64,
  );
  const tracesInterval = mode(
    traceHeaders.map((view) => statedInterval(view, 0, arrangement)).filter(Boolean),
  );
  const delayed = traceHeaders.find((view) => recordingDelayMs(view, 0, arrangement) !== 0);

  const layout = {
    ...arrangement,
    fileSize: source.size,
    textOffset: header.textOffset,
    textEncoding: detectEncoding(header.bytes.subarray(0, TEXT_BYTES)),
    revision: header.revision,
    revisionMinor: header.revisionMinor,
    formatCode: header.value('formatCode'),
    sampleFormat: header.sampleFormat,
    decodedAs: null,
    evidentFormat: null,
    sampleIntervalUs: overrides.sampleIntervalUs ?? (declared.sampleIntervalUs || (tracesInterval ?? 0)),
    firstSampleMs: traceHeaders.length > 0 ? recordingDelayMs(traceHeaders[0], 0, arrangement) : 0,
    lengthUnit: LENGTH_UNITS[header.value('measurementSystem')] ?? null,
    traceCount: found.traceCount,
    traceCountIsLowerBound: found.stoppedAtBound,
    variableLength: traces !== null,
    maxSamples: traces ? extentOf(traces.sampleCounts).max : arrangement.samplesPerTrace,
    trailingBytes: found.stoppedAtBound ? 0 : arrangement.dataEnd - found.end,
    unreadCause: found.unreadCause,
    declared,
    statedAt: statedAt(found, traceHeaders),
    overrides,
  };
  const notes = explainLayout({
    layout,
    header,
    delayScalar: delayed ? timeScalarOf(delayed, 0, arrangement) : 0,
    isDoubtful: !traces && !found.unreadCause && found.dividesExactly && found.headers === 'contradict',
    hasLayoutStanza: await hasLayoutStanza(source, found),
  });
  return { ...layout, notes };
}
