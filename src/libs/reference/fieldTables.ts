import { ascending } from 'd3-array';

import {
  BINARY_FIELDS,
  byteRange,
  EXTENSION_FIELDS,
  type HeaderField,
  sizeOf,
  TRACE_FIELDS,
} from '@/src/libs/segy';

import { markdownTable } from './markdownTable';

/** Each header's fields, by the id of the article that lists them. */
export const FIELDS_BY_ARTICLE = {
  'trace-header': Object.values(TRACE_FIELDS),
  'binary-header': Object.values(BINARY_FIELDS),
  'trace-header-extension': Object.values(EXTENSION_FIELDS),
};

const KINDS: Record<string, string> = { i: 'signed integer', u: 'unsigned integer', f: 'IEEE float' };

/** How a field is stored, as in "4-byte signed integer, scaled by 71–72, from revision 1". */
export function storageOf({ type, unit, scaledBy, since, until }: HeaderField): string {
  return [
    `${sizeOf(type)}-byte ${KINDS[type[0]]}`,
    unit,
    scaledBy && `scaled by ${byteRange(TRACE_FIELDS[scaledBy])}`,
    until ? `revision ${until}.0 only` : since && `from revision ${since}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function codeLines({ codes = {}, codeSpans = [] }: HeaderField): string[] {
  const single = Object.keys(codes)
    .map(Number)
    .sort(ascending)
    .map((code) => `\`${code}\` ${codes[code]}`);
  return [...single, ...codeSpans.map(({ from, to, meaning }) => `\`${from}\` to \`${to}\` ${meaning}`)];
}

export function fieldTable(articleId: keyof typeof FIELDS_BY_ARTICLE): string {
  return markdownTable(
    ['#Bytes', 'Field'],
    FIELDS_BY_ARTICLE[articleId].map((field) => [
      byteRange(field),
      [field.name, `*${storageOf(field)}*`, ...codeLines(field)],
    ]),
  );
}
