import { max } from 'd3-array';

import type { Places, Survey } from '@/src/libs/geometry';
import { countOf } from '@/src/utils/formatNumber';
import { capitalise } from '@/src/utils/words';

import type { Picked } from './Check';

const MOST_NAMED = 3;

/** "a; b; c; and other places". */
export function listSome(names: string[], rest: string = 'other places'): string {
  const isCut = names.length > MOST_NAMED + 1;
  return (isCut ? [...names.slice(0, MOST_NAMED), `and ${rest}`] : names).join('; ');
}

/** "Trace 71", "Traces 2 to 3", "The trace at CDP 1091" or "12 traces (inline 5; inline 9)". */
function nameSome({ count, groups, listed }: Places): string {
  if (groups.length === 1 && listed[0].cell === null && count === listed.length) return capitalise(groups[0]);
  return count === 1 ? `The trace at ${groups[0]}` : `${countOf(count, 'trace')} (${listSome(groups)})`;
}

export function describePicked(places: Places, survey: Survey): Picked {
  const { count, groups, listed } = places;
  const isAll = count === survey.traces || (count === survey.dataTraces && count > 2);
  const all = ['The only trace', 'Both traces'][count - 1] ?? `All ${countOf(count, 'trace')}`;
  const measures = listed.map(({ measure }) => measure);
  return {
    count,
    who: isAll ? `${all}${survey.isPartial ? ' read' : ''}` : nameSome(places),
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
