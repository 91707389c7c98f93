import { group, groups, sort } from 'd3-array';

import { KINDS } from '@/src/libs/geometry';
import { countOf, formatSignificant } from '@/src/utils/formatNumber';
import { median } from '@/src/utils/quantile';
import { listSome } from '@/src/utils/words';

import type { FileFacts } from './FileFacts';

export type Compared = 'kind' | 'ranges' | 'interval' | 'length' | 'format' | 'rms';

export interface Difference {
  file: FileFacts;
  column: Compared;
  /** Null where the files disagree and none can be called the odd one. */
  message: string | null;
}

export interface Differences {
  differences: Difference[];
  disagreements: string[];
}

interface Rule {
  column: Compared;
  noun: string;
  valueOf(file: FileFacts): string | null;
  /** It is no fault when most files have a value of their own, as the tiles of a survey do. */
  mayVary?: boolean;
}

const KIND: Rule = {
  column: 'kind',
  noun: 'kind',
  valueOf: ({ kind }) => `“${KINDS[kind].name}”`,
  mayVary: true,
};

/** Held among files of one kind. Each line has its own first and last number, so of those only the step is. */
const RULES: Rule[] = [
  { column: 'interval', noun: 'sample interval', valueOf: ({ interval }) => interval },
  { column: 'length', noun: 'record length', valueOf: ({ length }) => length },
  { column: 'format', noun: 'sample format', valueOf: ({ format }) => format },
  { column: 'ranges', noun: 'numbering', valueOf: ({ steps }) => steps },
  { column: 'ranges', noun: 'grid', valueOf: ({ grid }) => grid, mayVary: true },
];

/** Lines over different ground differ by a factor of two or three. A gain left out or applied twice is far more. */
const RMS_FACTOR = 5;

/** A value is usual when more than half of the files have it. */
function compare(
  files: FileFacts[],
  { column, noun, valueOf, mayVary }: Rule,
  who: string = 'The files',
): Differences {
  const told = files.filter((file) => valueOf(file) !== null);
  const values = sort(groups(told, valueOf), ([, some]) => -some.length);
  const none = { differences: [], disagreements: [] };
  if (values.length < 2) return none;
  const [[usual, most], ...others] = values;
  if (most.length > told.length / 2) {
    const differences = others.flatMap(([value, some]) => {
      const message = `Its ${noun} is ${value}, where ${most.length} others have ${usual}.`;
      return some.map((file) => ({ file, column, message }));
    });
    return { ...none, differences };
  }
  if (mayVary) return none;
  const counted = values.map(([value, some]) => `${value} (${countOf(some.length, 'file')})`);
  return {
    differences: told.map((file) => ({ file, column, message: null })),
    disagreements: [`${who} do not agree on the ${noun}: ${listSome(counted)}.`],
  };
}

function compareRms(files: FileFacts[]): Difference[] {
  const measured = files.flatMap((file) => (file.rms === null ? [] : { file, rms: file.rms }));
  if (measured.length < 3) return [];
  const usual = median(measured, ({ rms }) => rms)!;
  return measured
    .filter(({ rms }) => rms > usual * RMS_FACTOR || rms < usual / RMS_FACTOR)
    .map(({ file, rms }) => ({
      file,
      column: 'rms',
      message: `Its RMS is ${formatSignificant(rms)}, where the median is ${formatSignificant(usual)}.`,
    }));
}

export function findDifferences(files: FileFacts[]): Differences {
  const kinds = [...group(files, ({ kind }) => kind).values()];
  const who = ([first]: FileFacts[]): string | undefined =>
    kinds.length > 1 ? `The files of the kind ${KIND.valueOf(first)}` : undefined;
  const found = [
    compare(files, KIND),
    ...kinds.flatMap((some) => RULES.map((rule) => compare(some, rule, who(some)))),
  ];
  return {
    differences: [...found.flatMap(({ differences }) => differences), ...kinds.flatMap(compareRms)],
    disagreements: found.flatMap(({ disagreements }) => disagreements),
  };
}
