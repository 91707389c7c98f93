import { type Axis, formatRange, type Key, KEYS } from '@/src/libs/geometry';
import { formatValue } from '@/src/utils/formatNumber';

import { judged, ONLY_PART, unchecked } from '../Held';
import type { Facts } from '../LoadSheet';
import type { Rule } from './Rule';

/** Pings are numbered in the bytes of the field record, so they answer to a range of records. */
export function axisOf({ survey: { numbering } }: Facts, key: Key): Axis | undefined {
  return [numbering?.rows, numbering?.columns].find(
    (axis) => axis?.key && KEYS[axis.key].column === KEYS[key].column,
  );
}

const notNumberedBy = (key: Key) =>
  unchecked(`As it is read, the file is not numbered by ${KEYS[key].noun}.`);

export function rangeRule(key: Key): Rule<[number, number]> {
  return {
    label: `${KEYS[key].title}s`,
    write: ([first, last]) => formatRange({ first, last, step: 1 }),
    read(file) {
      const axis = axisOf(file, key);
      return axis && !file.survey.isPartial ? [axis.first, axis.last] : undefined;
    },
    judge(ends, file) {
      const axis = axisOf(file, key);
      if (!axis) return notNumberedBy(key);
      const { isPartial } = file.survey;
      const [least, most] = [Math.min(...ends), Math.max(...ends)];
      const found = formatRange({ ...axis, step: 1 }, isPartial);
      if (!isPartial) return judged(axis.first === least && axis.last === most, found);
      // The rest of the file can only widen the range.
      return axis.first < least || axis.last > most ? judged(false, found) : unchecked(ONLY_PART, found);
    },
  };
}

export function stepRule(key: Key): Rule<number> {
  return {
    label: `${KEYS[key].title} step`,
    write: formatValue,
    read(file) {
      const axis = axisOf(file, key);
      return axis && axis.count > 1 ? axis.step : undefined;
    },
    judge(step, file) {
      const axis = axisOf(file, key);
      if (!axis) return notNumberedBy(key);
      if (axis.count === 1) return unchecked(`Only one ${KEYS[key].noun} was found.`);
      return judged(axis.step === Math.abs(step), formatValue(axis.step));
    },
  };
}
