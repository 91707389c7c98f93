import { range } from 'd3-array';

import type { SurveyBin } from '../surveyGrid';
import { type HeaderValues, type TraceSpec, writeSegy } from '../writeSegy';
import { type Processing, RECORD_MS, samplesPerTrace } from './renderTrace';
import { GRID } from './sampleSurvey';

interface Recording {
  title: string;
  processing: Processing;
  formatCode: 3 | 5;
  binary: HeaderValues;
  traces: TraceSpec[];
}

/** A part of the marine survey. */
interface Sample extends Recording {
  /** Up to 15 cards on what is particular to this file. */
  description: string[];
  bins: SurveyBin[];
}

function gridCards(bins: SurveyBin[]): string[] {
  const first = bins[0];
  const last = bins[bins.length - 1];
  const corners = bins.filter(
    ({ row, column }) => [first.row, last.row].includes(row) && [first.column, last.column].includes(column),
  );
  return [
    `INLINES    ${first.inline}-${last.inline}, STEP 1, ${GRID.inlineSpacing} M APART, RUNNING AT AZIMUTH ${GRID.azimuthDeg} DEG`,
    `CROSSLINES ${first.crossline}-${last.crossline}, STEP 1, ${GRID.crosslineSpacing} M APART`,
    'COORDINATES IN METRES ON AN INVENTED GRID, WITH NO REFERENCE SYSTEM',
    'CORNER   INLINE   CROSSLINE           X            Y',
    ...corners.map(
      ({ inline, crossline, x, y }, index) =>
        `     ${index + 1}     ${inline}        ${crossline}   ${x.toFixed(2)}   ${y.toFixed(2)}`,
    ),
  ];
}

function surveyCards({ description, bins, processing, formatCode }: Sample): string[] {
  return [
    `SAMPLES    ${samplesPerTrace(processing)} AT ${processing.sampleIntervalUs / 1000} MS, 0-${RECORD_MS} MS TWO-WAY TIME FROM SEA LEVEL`,
    `FORMAT     ${formatCode} (${formatCode === 5 ? 'IEEE FLOAT' : '16-BIT INTEGER'}), BIG-ENDIAN`,
    `WAVELET    ZERO-PHASE RICKER, ${processing.peakHz} HZ AT TIME ZERO, FALLING WITH TIME`,
    'POLARITY   A DOWNWARD RISE IN IMPEDANCE IS A POSITIVE NUMBER (A PEAK)',
    '',
    ...gridCards(bins),
    '',
    'TRACE HEADER BYTES (SIGNED INTEGERS)',
    'INLINE   189-192   CDP X  181-184   SOURCE X, Y    73-76, 77-80',
    'XLINE    193-196   CDP Y  185-188   RECEIVER X, Y  81-84, 85-88',
    'CDP      21-24     OFFSET 37-40     SCALAR         71-72 (-100: DIVIDE)',
    '',
    ...description,
  ];
}

function textHeader(title: string, body: string[]): string[] {
  const cards = [
    `SEISMIC DATA VIEWER SAMPLE: ${title}`,
    'SYNTHETIC DATA, COMPUTED FROM A MODEL. NOT A RECORD OF ANY REAL PLACE.',
    '',
    ...body,
  ];
  return [...range(38).map((index) => cards[index] ?? ''), 'SEG Y REV1', 'END TEXTUAL HEADER'].map(
    (card, index) => `C${String(index + 1).padStart(2)} ${card}`,
  );
}

/** A revision 1 file with an EBCDIC header and numbered traces. */
export function writeCarded(sample: Recording & { cards: string[] }): Uint8Array {
  const { processing, formatCode } = sample;
  return writeSegy({
    formatCode,
    sampleIntervalUs: processing.sampleIntervalUs,
    samplesPerTrace: samplesPerTrace(processing),
    text: textHeader(sample.title, sample.cards),
    binary: { 3201: 1, 3209: 1, 3231: 1, 3253: 2, 3503: 1, ...sample.binary },
    traces: sample.traces.map(({ header, samples }, index) => ({
      header: { 1: index + 1, 5: index + 1, 35: 1, ...header },
      samples: samples && formatCode === 3 ? Array.from(samples, Math.round) : samples,
    })),
  });
}

export function writeSample(sample: Sample): Uint8Array {
  const binary = { 3205: sample.bins[0].inline, ...sample.binary };
  return writeCarded({ ...sample, binary, cards: surveyCards(sample) });
}
