import { parseArgs } from 'node:util';

import type { ReadOptions } from '@/src/libs/analysis';
import { type Kind, KINDS } from '@/src/libs/geometry';
import {
  type ByteMapping,
  DEFAULT_MAPPING,
  type FieldMapping,
  type LayoutOverrides,
  MAPPED_FIELDS,
  mappingProblem,
  overridesProblem,
} from '@/src/libs/segy';

export const USAGE = 'Usage: npm run -s inspect -- [OPTION...] FILE...  The options are in docs/inspect.md.';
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

const OPTIONS = {
  samples: { type: 'boolean', default: false },
  decode: { type: 'boolean', default: false },
  whole: { type: 'boolean', default: false },
  map: { type: 'string', default: '' },
  kind: { type: 'string' },
  compare: { type: 'string' },
  format: { type: 'string' },
  'samples-per-trace': { type: 'string' },
  'interval-us': { type: 'string' },
  'byte-order': { type: 'string' },
} as const;

export interface Request {
  files: string[];
  options: ReadOptions;
  withSamples: boolean;
  /** File A of a comparison, in which each of `files` is B. */
  compareWith?: string;
}

/** Throws with what is wrong, in words for the user. */
export function parseOptions(args: string[]): Request {
  const { values, positionals: files } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (files.length === 0) throw new Error('Name at least one file.');
  const numberOf = (text?: string): number | undefined => (text === undefined ? undefined : Number(text));
  const overrides = {
    formatCode: numberOf(values.format),
    samplesPerTrace: numberOf(values['samples-per-trace']),
    sampleIntervalUs: numberOf(values['interval-us']),
    byteOrder: values['byte-order'] as LayoutOverrides['byteOrder'],
  };
  const problem = overridesProblem(overrides);
  if (problem) throw new Error(problem);
  const kind = (values.kind ?? null) as Kind | null;
  if (kind !== null && !Object.hasOwn(KINDS, kind))
    throw new Error(`The kinds are ${Object.keys(KINDS).join(', ')}.`);
  const options = {
    mapping: parseMapping(values.map),
    overrides,
    decode: values.decode,
    kind,
    wholeFile: values.whole,
  };
  return { files, options, withSamples: values.samples, compareWith: values.compare };
}
