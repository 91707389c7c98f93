import {
  ASTRAY,
  type Axes,
  type Axis,
  BLANK,
  keyColumns,
  KEYS,
  listKeys,
  span,
  type Survey,
} from '@/src/libs/geometry';
import { type ByteMapping, isSameField } from '@/src/libs/segy';
import { formatValue } from '@/src/utils/formatNumber';

import {
  affectingAll,
  type Check,
  type CheckInputs,
  NO_TRACES,
  type Scan,
  type Verdict,
  verdict,
} from '../Check';

function whereElse(mapping: ByteMapping, suggested: ByteMapping = mapping): string {
  const moved = (['inline', 'crossline'] as const).filter(
    (name) => !isSameField(mapping[name], suggested[name]),
  );
  if (moved.length === 0) return 'If you know where they are, set them in Byte Mapping.';
  return `Try ${moved.map((name) => `${name} at byte ${suggested[name].startByte}`).join(' and ')} in Byte Mapping.`;
}

function withoutNumbering({ survey, mapping, suggestion, sample }: CheckInputs['headers']): Verdict {
  const { kind, keys, isKindChosen } = survey;
  if (isKindChosen && kind === 'unknown') return verdict('skipped', 'The kind of data is set to unknown.');
  if (isKindChosen && !keys && kind !== 'volume') {
    const message =
      'The headers have no numbers that suit the kind of data that was set, so duplicates and gaps are not checked.';
    return verdict('warn', message, affectingAll(survey));
  }
  if (kind === 'line' || kind === 'shots' || keys?.rows === null) {
    if (!keys)
      return verdict('skipped', 'The traces have no numbers, so they are taken in the file’s order.');
    const numbers = `The ${listKeys(keys)
      .map((key) => KEYS[key].noun)
      .join(' and ')} numbers`;
    return verdict(
      'warn',
      `${numbers} are too scattered to tell whether any is missing.`,
      affectingAll(survey),
    );
  }
  if (survey.traces === 1) return verdict('skipped', 'A single trace needs no numbers.');
  const isUnset = sample.live.inline.every((value, row) => value === 0 && sample.live.crossline[row] === 0);
  const found = `Inline and crossline at bytes ${mapping.inline.startByte} and ${mapping.crossline.startByte} ${isUnset ? 'are not set' : 'form no grid'}`;
  let what =
    kind === 'unknown' ? ', and no CDP or record number steps' : ', though the data look like a 3D volume';
  if (isKindChosen) what = '';
  return verdict('warn', `${found}${what}. ${whereElse(mapping, suggestion?.mapping)}`, affectingAll(survey));
}

function nameRange({ key, first, last, step }: Axis): string {
  return `${span(KEYS[key!].noun, first, last)}${step > 1 ? ` (step ${formatValue(step)})` : ''}`;
}

function scanNumbers(survey: Survey, { rows, columns }: Axes): Scan {
  const ranges = (rows.key ? [rows, columns] : [columns]).map(nameRange).join(' and ');
  const keys = listKeys(survey.keys);
  let example = '';
  let blanks = 0;
  return {
    columns: [],
    visit(chunk, cells, pick) {
      if (survey.unnumberedTraces === 0) return;
      for (let row = 0; row < cells.length; row++) {
        if (cells[row] !== ASTRAY && cells[row] !== BLANK) continue;
        pick(row);
        if (cells[row] === BLANK) blanks++;
        else
          example ||= keys
            .map((key) => `${KEYS[key].noun} ${formatValue(chunk[KEYS[key].column][row])}`)
            .join(', ');
      }
    },
    conclude({ count, who, verb, details }) {
      if (count === 0) return verdict('pass', `The traces have ${ranges}.`);
      const nouns = keys.map((key) => KEYS[key].noun).join(' and ');
      const fault = example
        ? `${verb('has', 'have numbers such as')} ${example}${blanks > 0 ? ', or none' : ''}: probably mistyped`
        : `${verb('has', 'have')} 0 for ${nouns}: probably padding or ${verb('a blank header', 'blank headers')}`;
      const message = `${who} ${fault}. The rest have ${ranges}, and are checked without ${verb('it', 'them')}.`;
      return verdict('warn', message, details);
    },
  };
}

export const lineNumbers: Check<'headers'> = {
  id: 'lineNumbers',
  reads: 'headers',
  title: 'Line numbers',
  wordsFor({ keys, kind }) {
    if (kind === 'shots') return { title: 'Record and channel numbers' };
    return keys && !keys.rows ? { title: `${KEYS[keys.columns].title} numbers` } : {};
  },
  evidence: ({ keys }) => (keys ? keyColumns(keys) : ['inline', 'crossline']),
  explanation: {
    summary: 'Whether the mapped bytes hold inline and crossline numbers at all.',
    tags: ['not a 3D volume', 'numbered elsewhere', '2D'],
    tests: `
Warns when [inline and crossline](inline-crossline-fold) are zero in every trace, or are one constant pair
over more than two traces of a revision 0 file. Duplicates, missing cells, fold and the grid fit are then not
checked.

It also warns when the pairs fill under 1% of the grid that they span. Then only missing cells and the grid
fit are not checked.

When only some traces have both numbers zero, in a survey that does not reach there, it warns of those traces.
They are padding or blank headers, and are left out of the grid so that they hide none of its faults.`,
    causes: [
      'The line numbers are at other bytes.',
      'The file is a 2D line or shot records, which have no inlines.',
      'A revision 0 writer used bytes 189–196 for something else.',
      'One wild line number makes the grid enormous.',
    ],
    remedy: `
Try the suggested mapping, or set the [byte mapping](byte-mapping) from the text header. For a 2D line, map
the CDP number (byte 21) as the crossline. For shots, map the field record (9) as the inline and the channel
(13) as the crossline.`,
  },
  rule(input) {
    if (input.survey.traces === 0) return NO_TRACES;
    return input.survey.numbering
      ? scanNumbers(input.survey, input.survey.numbering)
      : withoutNumbering(input);
  },
};
