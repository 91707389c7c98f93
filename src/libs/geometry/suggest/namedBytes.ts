import { type FieldMapping, mappingProblem, signedAt } from '@/src/libs/segy';

export type Role = 'inline' | 'crossline' | 'x' | 'y';
export type NamedBytes = Record<Role, FieldMapping[]>;

// Crossline first, so that the X of "X-LINE" is not taken for a coordinate.
const TOKEN =
  /\b(?<crossline>(?:CROSS|X)[ _-]?LINES?|XL)\b|\b(?<inline>(?:IN|I|SUB)[ _-]?LINES?|IL)\b|\b(?<x>(?:CDP|CMP|BIN|UTM)?_?X(?:_?COORD\w*)?|EASTING)\b|\b(?<y>(?:CDP|CMP|BIN|UTM)?_?Y(?:_?COORD\w*)?|NORTHING)\b|\b(?<start>\d{1,3})(?:\s*-\s*(?<end>\d{1,3}))?\b/g;
const ROLES: Role[] = ['inline', 'crossline', 'x', 'y'];
const CARD_NUMBER = /^C ?\d{1,2}/;

function tokensOf(line: string): (Role | FieldMapping)[] {
  return [...line.toUpperCase().replace(CARD_NUMBER, '').matchAll(TOKEN)].map(({ groups = {} }) => {
    const start = Number(groups.start);
    return ROLES.find((role) => groups[role]) ?? signedAt(start, Number(groups.end) === start + 1 ? 2 : 4);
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
