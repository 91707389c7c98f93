// Uses nothing of Node's, so that it runs on Hermes too.
import { type AnalysedFile, TooManyTracesError } from '@/src/libs/analysis';
import { rowsAt } from '@/src/libs/columns';
import type { Survey } from '@/src/libs/geometry';
import { qcStatusOf } from '@/src/libs/qc';
import {
  decodeSamples,
  indexesFrom,
  isDecoded,
  locateTrace,
  locateTraces,
  MAPPED_FIELDS,
  NotSegyError,
  readTextRecord,
  readTraceHeader,
  recordingDelayMs,
  type Segy,
  textLines,
} from '@/src/libs/segy';
import { readStatements, statedValues } from '@/src/libs/stated';
import { viewOf } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';
import { forEachRange } from '@/src/utils/readBlocks';

const ROW = ['inline', 'crossline', 'x', 'y', 'scalar', 'offset'] as const;
const NOTHING_STATED = { inlines: null, crosslines: null, sampleIntervalUs: null, recordLengthMs: null };
const TRACES_AT_ONCE = 10_000;

async function traceSummary({ segy, inventory }: AnalysedFile, index: number): Promise<object | null> {
  if (inventory.count === 0) return null;
  const rows = await rowsAt(inventory, ROW, [index]);
  return {
    ...Object.fromEntries(ROW.map((name) => [name, rows[name][0]])),
    nsamples: (await locateTrace(segy, index)).sampleCount,
    delayMs: recordingDelayMs(viewOf(await readTraceHeader(segy, index)), 0, segy.layout),
  };
}

async function sampleSummary(segy: Segy): Promise<object | null> {
  const { source, layout } = segy;
  if (!isDecoded(layout)) return null;
  const summary = { min: Infinity, max: -Infinity, sumAbs: 0, nonFinite: 0 };
  const samples = new Float64Array(layout.maxSamples);
  for (let first = 0; first < layout.traceCount; first += TRACES_AT_ONCE) {
    const indexes = indexesFrom(first, Math.min(TRACES_AT_ONCE, layout.traceCount - first));
    const { samplesStart, sampleCount, count } = await locateTraces(segy, indexes);
    const startOf = (row: number): number => samplesStart[row];
    const ranges = {
      count,
      startOf,
      endOf: (row: number) => startOf(row) + sampleCount[row] * layout.bytesPerSample,
    };
    await forEachRange(source, ranges, createJob(), (row, block, at) => {
      decodeSamples(viewOf(block), at, sampleCount[row], layout, samples);
      for (const sample of samples.subarray(0, sampleCount[row])) {
        if (Number.isFinite(sample)) {
          summary.min = Math.min(summary.min, sample);
          summary.max = Math.max(summary.max, sample);
          summary.sumAbs += Math.abs(sample);
        } else summary.nonFinite++;
      }
    });
  }
  return summary;
}

function gridSummary({ grid, numbering }: Survey): object | null {
  if (!grid || !numbering) return null;
  const { inlineSpacing, crosslineSpacing, azimuthDeg } = grid;
  const steps = { inlineStep: numbering.rows.step, crosslineStep: numbering.columns.step };
  return { ...steps, holes: numbering.missing?.holes ?? null, inlineSpacing, crosslineSpacing, azimuthDeg };
}

function lineSummary({ kind, line }: Survey): object | null {
  if (!line || kind === 'shots') return null;
  const { length, spacing, azimuthDeg, start, end } = line;
  return { length, spacing, azimuthDeg, start: start.position, end: end.position };
}

/** What `inspect` prints of a file. */
export async function describeAnalysed(file: AnalysedFile, withSamples: boolean): Promise<object> {
  const { segy, inventory, analysis } = file;
  const { layout } = segy;
  const { survey, findings } = analysis;
  const cards = textLines(await readTextRecord(segy.source, layout, 0), layout.textEncoding);
  const suggested = analysis.suggestion?.mapping;
  return {
    revision: layout.revision,
    byteOrder: layout.byteOrder,
    formatCode: layout.formatCode,
    decodedAs: layout.decodedAs,
    sampleIntervalUs: layout.sampleIntervalUs,
    samplesPerTrace: layout.samplesPerTrace,
    traceCount: layout.traceCount,
    extTextHeaders: layout.extTextHeaders,
    textEncoding: layout.textEncoding,
    textLines: cards,
    stated: { ...NOTHING_STATED, ...statedValues(readStatements(cards)) },
    notes: layout.notes,
    inventoryCount: inventory.count,
    inventoryTruncated: survey.isPartial,
    coverage: analysis.coverage,
    kind: survey.kind,
    kindReason: survey.kindReason,
    qcStatus: qcStatusOf(findings),
    firstTrace: await traceSummary(file, 0),
    lastTrace: await traceSummary(file, inventory.count - 1),
    findings: Object.fromEntries(findings.map(({ check, ...finding }) => [check, finding])),
    grid: gridSummary(survey),
    line: lineSummary(survey),
    suggestedMapping: suggested
      ? Object.fromEntries(MAPPED_FIELDS.map((name) => [name, suggested[name].startByte]))
      : null,
    ...(withSamples && { samples: await sampleSummary(segy) }),
  };
}

export function describeRefusal(error: Error): object {
  if (error instanceof NotSegyError || error instanceof TooManyTracesError)
    return { error: error.message, reason: error.reason };
  return { error: 'File could not be read', reason: error.message };
}
