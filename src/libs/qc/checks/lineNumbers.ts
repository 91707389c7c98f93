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
        ? `${verb('has', 'have numbers such as')} ${example}${blanks > 0 ? ', or none' : ''}: probably ${survey.kind === 'shots' && count > 1 ? 'a test record, or ' : ''}mistyped`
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
    summary: 'Whether every trace has numbers that belong with the rest.',
    tags: ['not a 3D volume', 'numbered elsewhere', 'mistyped', 'CDP', 'record', 'channel', 'blank header'],
    tests: `
Each kind of data has its own numbers: [inline and crossline](inline-crossline-fold) in a volume, the CDP or
ping along a line, and record and channel in shots. Their range and step are taken from the bulk of the traces.

It warns for a trace whose number is far from the rest or off their step, or is 0 in a survey that does not reach
there. Such a trace is left out of the other checks of the geometry, so that it hides no fault in the rest.

It warns for the whole file when the numbers are not set or are too scattered to lay out, or do not suit the kind
of data that you set. A line or a shot with no numbers at all is taken in the file’s order, and is not checked.`,
    causes: [
      'In a few traces: a mistyped number, or padding with blank headers.',
      'In every trace: the numbers are at other bytes.',
      'A revision 0 writer used bytes 189–196 for something else.',
    ],
    remedy: `
For a few traces, look for the [gaps](check-ilXlGaps) where they belong, and query them. For a whole file, try the
suggested mapping, or set the [byte mapping](byte-mapping) from the text header.`,
  },
  rule(input) {
    if (input.survey.traces === 0) return NO_TRACES;
    return input.survey.numbering
      ? scanNumbers(input.survey, input.survey.numbering)
      : withoutNumbering(input);
  },
};
