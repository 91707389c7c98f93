import { max } from 'd3-array';

import type { Places, Survey } from '@/src/libs/geometry';
import { countOf } from '@/src/utils/formatNumber';

import type { Picked } from './Check';

const MOST_NAMED = 3;

/** "a; b; c; and other places". */
export function listSome(names: string[], rest: string = 'other places'): string {
  const isCut = names.length > MOST_NAMED + 1;
  return (isCut ? [...names.slice(0, MOST_NAMED), `and ${rest}`] : names).join('; ');
}

export function describePicked({ count, groups, listed }: Places, survey: Survey): Picked {
  const isAll = count === survey.traces || (count === survey.dataTraces && count > 2);
  const all = ['The only trace', 'Both traces'][count - 1] ?? `All ${countOf(count, 'trace')}`;
  const measures = listed.map(({ measure }) => measure);
  return {
    count,
    who: isAll
      ? `${all}${survey.isPartial ? ' read' : ''}`
      : `${countOf(count, 'trace')} (${listSome(groups)})`,
    worst: max(measures) ?? 0,
    verb: (one, several) => (count === 1 ? one : several),
    details: {
      count,
      traceIndexes: listed.map(({ trace }) => trace),
      measures: measures.some(Boolean) ? measures : [],
      groups: isAll ? [] : groups,
    },
  };
}
