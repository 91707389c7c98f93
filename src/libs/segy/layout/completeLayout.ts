import { mode } from 'd3-array';

import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import { extentOf } from '@/src/utils/extentOf';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { TEXT_BYTES } from '../sizes';
import { decodeDetected, detectEncoding } from '../text/detectEncoding';
import { readTextRecord } from '../text/readTextRecord';
import { recordingDelayMs, statedInterval, timeScalarOf } from '../traceTiming';
import type { Cut } from './cutIntoTraces';
import { explainLayout } from './explainLayout';
import { fixedTraceStart, knownHeaderBytes, type Layout } from './Layout';
import type { LayoutOverrides } from './LayoutOverrides';
import { declaredValue } from './readFileHeader';

const LENGTH_UNITS: Record<number, Layout['lengthUnit'] | undefined> = { 1: 'm', 2: 'ft' };
const LAYOUT_STANZA = /\(\(\s*SEG\s*:\s*Layout/i;
const RECORDS_SEARCHED_FOR_STANZA = 16;

async function hasLayoutStanza(source: ByteSource, { header, framing }: Cut): Promise<boolean> {
  for (let page = 1; page <= Math.min(framing.extTextHeaders, RECORDS_SEARCHED_FOR_STANZA); page++) {
    if (LAYOUT_STANZA.test(decodeDetected(await readTextRecord(source, header, page)))) return true;
  }
  return false;
}

/** Several, since a dead or auxiliary trace may state nothing, or something else. */
async function someHeaders(
  source: ByteSource,
  { framing, traceCount, traces }: Cut,
  most: number,
): Promise<DataView[]> {
  const indexes = spreadIndexes(traceCount, most);
  const offsets = indexes.map((index) => traces?.starts[index] ?? fixedTraceStart(framing, index));
  return Promise.all(
    offsets.map(async (offset) => viewOf(await source.read(offset, knownHeaderBytes(framing)))),
  );
}

export async function completeLayout(
  source: ByteSource,
  cut: Cut,
  overrides: LayoutOverrides,
): Promise<Layout> {
  const { header, framing, traces } = cut;
  const declared = {
    samplesPerTrace: declaredValue(header, 'samplesPerTrace', 'extendedSamples'),
    sampleIntervalUs: declaredValue(header, 'sampleInterval', 'extendedInterval'),
    traceCount: header.revision === 2 ? header.value('traceCount') : 0,
  };
  const traceHeaders = await someHeaders(source, cut, declared.sampleIntervalUs > 0 ? 3 : 64);
  const tracesInterval = mode(traceHeaders.map((view) => statedInterval(view, 0, framing)).filter(Boolean));
  const delayed = traceHeaders.find((view) => recordingDelayMs(view, 0, framing) !== 0);

  const layout = {
    ...framing,
    fileSize: source.size,
    textOffset: header.textOffset,
    textEncoding: detectEncoding(header.bytes.subarray(0, TEXT_BYTES)),
    revision: header.revision,
    revisionMinor: header.revisionMinor,
    formatCode: header.value('formatCode'),
    sampleFormat: overrides.formatCode ?? header.value('formatCode'),
    decodedAs: null,
    sampleIntervalUs: overrides.sampleIntervalUs ?? (declared.sampleIntervalUs || (tracesInterval ?? 0)),
    firstSampleMs: traceHeaders.length > 0 ? recordingDelayMs(traceHeaders[0], 0, framing) : 0,
    lengthUnit: LENGTH_UNITS[header.value('measurementSystem')] ?? null,
    traceCount: cut.traceCount,
    traceCountIsLowerBound: cut.stoppedAtBound,
    variableLength: traces !== null,
    maxSamples: traces ? extentOf(traces.sampleCounts).max : framing.samplesPerTrace,
    trailingBytes: cut.stoppedAtBound ? 0 : framing.dataEnd - cut.end,
    declared,
    overrides,
  };
  const notes = explainLayout({
    layout,
    header,
    delayScalar: delayed ? timeScalarOf(delayed, 0, framing) : 0,
    isDoubtful: !traces && cut.evidence.dividesExactly && cut.evidence.headers === 'contradict',
    hasLayoutStanza: await hasLayoutStanza(source, cut),
  });
  return { ...layout, notes };
}
