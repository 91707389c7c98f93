import { sort } from 'd3-array';

import { type VerticalUnit, verticalUnitOf } from '@/src/libs/segy';
import type { Statement } from '@/src/libs/stated';

import { cornersOf, holdCorners } from './corners';
import { type Held, unchecked } from './Held';
import type { Expected, Facts, Subject, Values } from './LoadSheet';
import { RULES, SUBJECTS } from './subjects';

function holdValue<Name extends Subject>(
  subject: Name,
  value: Values[Name],
  file: Facts,
  unit: VerticalUnit,
): Held {
  const { label, write, judge } = RULES[subject];
  return { label, expected: write(value, unit), ...judge(value, file, unit) };
}

/** Each value of a load sheet beside the value found, those that differ first. */
export function holdSheet(expected: Expected, file: Facts): Held[] {
  const values = SUBJECTS.flatMap((subject) => {
    const value = expected[subject];
    return value === undefined ? [] : holdValue(subject, value, file, verticalUnitOf(expected));
  });
  return sort([...values, ...holdCorners(expected, file.survey)], ({ outcome }) => outcome !== 'differs');
}

export interface HeldStatement extends Held {
  card: number;
}

/** Each value that a text header states beside the value found. */
export function holdStatements(statements: Statement[], file: Facts): HeldStatement[] {
  const inOrder = sort(
    statements,
    ({ card }) => card,
    ({ subject }) => SUBJECTS.indexOf(subject),
  );
  const rows = inOrder.map(({ subject, value, card }) => ({
    ...holdValue(subject, value, file, 'ms'),
    card,
  }));
  // A header may tell of the recording at 2 ms, and then of this file at 4 ms.
  return rows.map((row) => {
    const right = rows.find(({ label, outcome }) => label === row.label && outcome === 'agrees');
    return right && row.outcome === 'differs'
      ? { ...row, ...unchecked(`Card ${right.card} gives the value of this file.`, row.found) }
      : row;
  });
}

/** What a sheet would expect of another file just like this one. What cannot be told is left out. */
export function expectedOf(file: Facts): Expected {
  const { survey, layout } = file;
  const decimals = survey.coordinates.kind === 'length' ? 3 : 8;
  const corners = (survey.isPartial ? [] : cornersOf(survey)).map((corner) => ({
    ...corner,
    position: corner.position.map((value) => Number(value.toFixed(decimals))) as typeof corner.position,
  }));
  const values = SUBJECTS.map((subject) => [subject, RULES[subject].read(file)]);
  return {
    ...Object.fromEntries(values.filter(([, value]) => value !== undefined)),
    corners,
    verticalUnit: verticalUnitOf(layout),
  };
}
