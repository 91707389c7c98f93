import {
  decodeDetected,
  type FieldMapping,
  mappingProblem,
  readTextRecord,
  type Segy,
  signedAt,
  textLines,
} from '@/src/libs/segy';

export type Role = 'inline' | 'crossline' | 'x' | 'y';
export type NamedBytes = Record<Role, FieldMapping[]>;

// Crossline first, so that the X of "X-LINE" is not taken for a coordinate.
const ROLE_WORDS: [Role, string][] = [
  ['crossline', '(?:CROSS|X)[ _-]?LINES?|XL'],
  ['inline', '(?:IN|I|SUB)[ _-]?LINES?|IL'],
  ['x', '(?:CDP|CMP|BIN|UTM)?_?X(?:_?COORD\\w*)?|EASTING'],
  ['y', '(?:CDP|CMP|BIN|UTM)?_?Y(?:_?COORD\\w*)?|NORTHING'],
];
const TOKEN = new RegExp(
  [...ROLE_WORDS.map(([, words]) => `\\b(${words})\\b`), '\\b(\\d{1,3})(?:\\s*-\\s*(\\d{1,3}))?\\b'].join(
    '|',
  ),
  'g',
);
const CARD_NUMBER = /^C ?\d{1,2}/;

function tokensOf(line: string): (Role | FieldMapping)[] {
  return [...line.toUpperCase().replace(CARD_NUMBER, '').matchAll(TOKEN)].map(([, ...parts]) => {
    const [start, end] = parts.slice(ROLE_WORDS.length).map(Number);
    return ROLE_WORDS.find((_, at) => parts[at])?.[0] ?? signedAt(start, end === start + 1 ? 2 : 4);
  });
}

/**
 * The byte positions that a textual header gives, as in "INLINE: BYTES 9-12" or "9-12 INLINE". These are only
 * hints: a number beside "inline" may as well be a line number, so the caller must test each against the data.
 */
export function namedBytes(lines: string[]): NamedBytes {
  const named: NamedBytes = { inline: [], crossline: [], x: [], y: [] };
  if (!/BYTE|LOCATION|POSITION|HEADER/i.test(lines.join(' '))) return named;
  for (const tokens of lines.map(tokensOf)) {
    const numbersLead = typeof tokens[0] !== 'string';
    tokens.forEach((role, at) => {
      if (typeof role !== 'string') return;
      const before = numbersLead ? [tokens[at - 1], tokens[at - 2]] : [];
      for (const field of [...before, tokens[at + 1]]) {
        if (typeof field === 'object' && field.startByte % 2 === 1 && !mappingProblem(field))
          named[role].push(field);
      }
    });
  }
  return named;
}

const STANZA_NAMES: Record<Role, string> = { inline: 'iline', crossline: 'xline', x: 'cdp_x', y: 'cdp_y' };
const STANZA_TYPES: Record<string, Omit<FieldMapping, 'startByte'> | undefined> = {
  int2: { length: 2, type: 'signed' },
  uint2: { length: 2, type: 'unsigned' },
  uint4: { length: 4, type: 'unsigned' },
  ieee32: { length: 4, type: 'float' },
  ibmfp: { length: 4, type: 'ibm' },
};
const MOST_PAGES = 16;

/** The fields that the layout stanza of revision 2.1 places in the standard header. */
export function stanzaBytes(text: string): Partial<Record<Role, FieldMapping>> {
  const standard = /\(\(\s*SEG\s*:\s*Layout/i.test(text) ? text.split(/<extension\b/i)[0] : '';
  const entries = standard.match(/<entry\b[^>]*>/gi) ?? [];
  const valueIn = (entry: string, key: string): string =>
    new RegExp(`\\b${key}\\s*=\\s*["']([^"']*)`, 'i').exec(entry)?.[1].toLowerCase() ?? '';
  const fields = Object.entries(STANZA_NAMES).flatMap(([role, name]) => {
    const entry = entries.find((one) => valueIn(one, 'name') === name) ?? '';
    const field = { ...signedAt(Number(valueIn(entry, 'byte'))), ...STANZA_TYPES[valueIn(entry, 'type')] };
    return mappingProblem(field) ? [] : [[role, field]];
  });
  return Object.fromEntries(fields);
}

/** What the textual headers say, and the stanza apart, since that is a statement and no mere hint. */
export async function readNamedBytes({ source, layout }: Segy) {
  const pages: string[] = [];
  for (let page = 1; page <= Math.min(layout.extTextHeaders, MOST_PAGES); page++)
    pages.push(decodeDetected(await readTextRecord(source, layout, page)));
  const stanza = stanzaBytes(pages.join(''));
  const named = namedBytes(textLines(await readTextRecord(source, layout, 0), layout.textEncoding));
  for (const [role, field] of Object.entries(stanza)) named[role as Role].unshift(field);
  return { named, stanza };
}
