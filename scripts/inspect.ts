// Runs the app's libraries on files and prints a line of JSON for each. See docs/inspect.md.
import { parseArgs } from 'node:util';

import type { Survey } from '@/src/libs/geometry';
import { analyse, type AnalysedSegy, qcStatusOf } from '@/src/libs/qc';
import {
  type ByteMapping,
  decodeSamples,
  DEFAULT_MAPPING,
  type FieldMapping,
  inventoryRow,
  isDecoded,
  isInventoryTruncated,
  type LayoutOverrides,
  locateTrace,
  MAPPED_FIELDS,
  mappingProblem,
  NotSegyError,
  overridesProblem,
  readTextRecord,
  readTraceHeader,
  recordingDelayMs,
  type Segy,
  textLines,
} from '@/src/libs/segy';
import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { withFileSource } from './fileSource';

const USAGE = 'Usage: npm run -s inspect -- [--samples] [--decode] [--map inline=9/4,x=181/4f] FILE...';
const TYPES: Record<string, FieldMapping['type']> = { '': 'signed', u: 'unsigned', f: 'float', i: 'ibm' };

function parseMapping(text: string): ByteMapping {
  const mapping = { ...DEFAULT_MAPPING };
  for (const entry of text.split(',').filter(Boolean)) {
    const [, key, start, length, type] = /^(\w+)=(\d+)\/([24])([ufi]?)$/.exec(entry.trim()) ?? [];
    const name = MAPPED_FIELDS.find((field) => field === key);
    if (!name)
      throw new Error(
        `"${entry}" is not field=startByte/length. The fields are ${MAPPED_FIELDS.join(', ')}.`,
      );
    mapping[name] = { startByte: Number(start), length: length === '2' ? 2 : 4, type: TYPES[type] };
    const problem = mappingProblem(mapping[name]);
    if (problem) throw new Error(`"${entry}": ${problem}`);
  }
  return mapping;
}

async function traceSummary({ segy, inventory }: AnalysedSegy, index: number): Promise<object | null> {
  if (inventory.count === 0) return null;
  const { traceIndex, byteOffset, ...row } = inventoryRow(segy, inventory, index);
  return { ...row, delayMs: recordingDelayMs(viewOf(await readTraceHeader(segy, index)), 0, segy.layout) };
}

async function sampleSummary(segy: Segy): Promise<object | null> {
  const { source, layout } = segy;
  if (!isDecoded(layout)) return null;
  const summary = { min: Infinity, max: -Infinity, sumAbs: 0, nonFinite: 0 };
  for (let index = 0; index < layout.traceCount; index++) {
    const { samplesStart, sampleCount } = locateTrace(segy, index);
    const samples = new Float64Array(sampleCount);
    const bytes = await source.read(samplesStart, sampleCount * layout.bytesPerSample);
    decodeSamples(viewOf(bytes), 0, sampleCount, layout, samples);
    for (const sample of samples) {
      if (Number.isFinite(sample)) {
        summary.min = Math.min(summary.min, sample);
        summary.max = Math.max(summary.max, sample);
        summary.sumAbs += Math.abs(sample);
      } else summary.nonFinite++;
    }
  }
  return summary;
}

function gridSummary({ grid, numbering }: Survey): object | null {
  if (!grid || !numbering) return null;
  const { inlineSpacing, crosslineSpacing, azimuthDeg } = grid;
  const steps = { inlineStep: numbering.inlines.step, crosslineStep: numbering.crosslines.step };
  return { ...steps, holes: numbering.missing?.holes ?? null, inlineSpacing, crosslineSpacing, azimuthDeg };
}

async function inspect(
  source: ByteSource,
  mapping: ByteMapping,
  withSamples: boolean,
  overrides: LayoutOverrides,
  decode: boolean,
): Promise<object> {
  const analysed = await analyse(source, mapping, createJob(), overrides, decode);
  const { segy, inventory, analysis } = analysed;
  const { layout } = segy;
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
    textLines: textLines(await readTextRecord(source, layout, 0), layout.textEncoding),
    notes: layout.notes,
    inventoryCount: inventory.count,
    inventoryTruncated: isInventoryTruncated(layout),
    qcStatus: qcStatusOf(analysis.findings),
    firstTrace: await traceSummary(analysed, 0),
    lastTrace: await traceSummary(analysed, inventory.count - 1),
    findings: Object.fromEntries(analysis.findings.map(({ check, ...finding }) => [check, finding])),
    grid: gridSummary(analysis.survey),
    suggestedMapping: suggested
      ? Object.fromEntries(MAPPED_FIELDS.map((name) => [name, suggested[name].startByte]))
      : null,
    ...(withSamples && { samples: await sampleSummary(segy) }),
  };
}

function refusal(error: Error): object {
  if (error instanceof NotSegyError) return { error: error.message, reason: error.reason };
  return { error: 'File could not be read', reason: error.message };
}

async function main(): Promise<void> {
  const options = {
    samples: { type: 'boolean', default: false },
    decode: { type: 'boolean', default: false },
    map: { type: 'string', default: '' },
    format: { type: 'string' },
    'samples-per-trace': { type: 'string' },
    'interval-us': { type: 'string' },
    'byte-order': { type: 'string' },
  } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (positionals.length === 0) throw new Error('Name at least one file.');
  const mapping = parseMapping(values.map);
  const numberOf = (text?: string): number | undefined => (text === undefined ? undefined : Number(text));
  const overrides = {
    formatCode: numberOf(values.format),
    samplesPerTrace: numberOf(values['samples-per-trace']),
    sampleIntervalUs: numberOf(values['interval-us']),
    byteOrder: values['byte-order'] as LayoutOverrides['byteOrder'],
  };
  const problem = overridesProblem(overrides);
  if (problem) throw new Error(problem);
  for (const file of positionals) {
    const result = await withFileSource(file, (source) =>
      inspect(source, mapping, values.samples, overrides, values.decode),
    ).catch(refusal);
    console.log(JSON.stringify({ file, ...result }));
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
