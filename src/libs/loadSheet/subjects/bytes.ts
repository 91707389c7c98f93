import { type ByteMapping, DEFAULT_MAPPING, MAPPED_FIELD_NAMES, signedAt } from '@/src/libs/segy';

import { judged, unchecked } from '../Held';
import type { Expected, Facts } from '../LoadSheet';
import { axisOf } from './numbering';
import type { Rule } from './Rule';

const FIELDS = ['inline', 'crossline', 'x', 'y'] as const;
type Field = (typeof FIELDS)[number];

/** Where the values evidently lie: at the suggested byte, or at the mapped one if the survey is made of them. */
function byteOf(file: Facts, field: Field): number | undefined {
  const mapped = file.mapping[field].startByte;
  const suggested = file.suggestion?.mapping[field].startByte ?? mapped;
  const isUsed = field === 'x' || field === 'y' ? file.survey.layers.includes('cdp') : !!axisOf(file, field);
  return isUsed || suggested !== mapped ? suggested : undefined;
}

export function byteRule(field: Field): Rule<number> {
  return {
    label: `${MAPPED_FIELD_NAMES[field]} byte`,
    write: String,
    read: (file) => byteOf(file, field),
    judge(byte, file) {
      const [found, mapped] = [byteOf(file, field), file.mapping[field].startByte];
      if (found === undefined) return unchecked(`No use is made of what is read at byte ${mapped}.`);
      if (found !== mapped) return judged(byte === found, String(found), 'As the suggested mapping has it.');
      // Files often hold a number twice, and nobody has yet had reason to look beyond the standard's bytes.
      if (byte !== found && found === DEFAULT_MAPPING[field].startByte)
        return unchecked(`Byte ${byte} was not read, and may hold the same.`, String(found));
      return judged(byte === found, String(found));
    },
  };
}

/** The mapping that reads a file where a sheet says. Null if it is read there already. */
export function mappingFor(expected: Expected, mapping: ByteMapping): ByteMapping | null {
  const moved = FIELDS.flatMap((field) => {
    const byte = expected[`${field}Byte`];
    return byte === undefined || byte === mapping[field].startByte ? [] : [[field, signedAt(byte)]];
  });
  return moved.length > 0 ? { ...mapping, ...Object.fromEntries(moved) } : null;
}
