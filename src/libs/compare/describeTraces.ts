import type { AnalysedFile } from '@/src/libs/analysis';
import { type CoordinateSystem, formatDistance, KEYS, LAYER_NOUNS, type Places } from '@/src/libs/geometry';
import { listSome } from '@/src/libs/qc';
import { countOf, formatCount } from '@/src/utils/formatNumber';
import { capitalise, listWords } from '@/src/utils/words';

import type { Movement } from './comparePositions';
import type { TraceComparison } from './compareTraces';
import type { Pair } from './matchTraces';
import type { Remark } from './Section';

/** "All 200 traces", or "3 traces (CDPs 7 to 9)". */
export function nameTraces({ count, groups }: Places, total: number): string {
  return count === total && count > 1
    ? `All ${countOf(count, 'trace')}`
    : `${countOf(count, 'trace')} (${listSome(groups)})`;
}

/** "by inline and crossline", "by CDP in A and crossline in B" or "in file order". */
export function describeMatching({ keys, isByOffset }: TraceComparison): string {
  const [a, b] = keys.map((side) =>
    listWords([...side.map((key) => KEYS[key].noun), ...(isByOffset ? ['offset'] : [])]),
  );
  if (!a) return 'in file order';
  return a === b ? `by ${a}` : `by ${a} in A and ${b} in B`;
}

function movementRemark(movement: Movement, matched: number, system: CoordinateSystem): Remark {
  const { layers, moved, medianDx, medianDy, furthest, unset } = movement;
  const distance = (value: number): string => formatDistance(Math.abs(value), system);
  const usual = distance(Math.hypot(medianDx, medianDy));
  const ways = [
    medianDx !== 0 && `${distance(medianDx)} ${medianDx > 0 ? 'east' : 'west'}`,
    medianDy !== 0 && `${distance(medianDy)} ${medianDy > 0 ? 'north' : 'south'}`,
  ].filter((way) => way !== false);
  const howFar =
    usual === distance(furthest)
      ? `${usual} in B: ${listWords(ways)}`
      : `up to ${distance(furthest)} in B${ways.length > 0 ? `, typically ${listWords(ways)}` : ''}`;
  const sentences = [
    moved.count > 0 && `${nameTraces(moved, matched)} moved ${howFar}.`,
    unset > 0 && `${countOf(unset, 'trace has', 'traces have')} this position in one file only.`,
  ].filter(Boolean);
  const [inA, inB] = layers.map((layer) => LAYER_NOUNS[layer]);
  return {
    label: capitalise(inA === inB ? `${inA} positions` : `${inA} positions of A, ${inB} positions of B`),
    text: sentences.join(' ') || 'None moved.',
    isDifferent: sentences.length > 0,
  };
}

export function describeTraces(files: Pair<AnalysedFile>, result: TraceComparison): Remark[] {
  const { matched, onlyIn, compared, positions, isSameOrder } = result;
  const only = onlyIn.map((places, side): Remark => {
    // The rest of a file that was compared in part may well hold them.
    const isOtherWhole = compared[1 - side] === files[1 - side].segy.layout.traceCount;
    const [own, other] = side === 0 ? 'AB' : 'BA';
    return {
      label: isOtherWhole
        ? `Only in ${own}`
        : `In ${own}, and not in the first ${formatCount(compared[1 - side])} of ${other}`,
      text: `${nameTraces(places, compared[side])}.`,
      isDifferent: true,
    };
  });
  const { coordinates } = files[0].analysis.survey;
  return [
    {
      label: 'In both',
      text: `${countOf(matched, 'trace')}, matched ${describeMatching(result)}.`,
      isDifferent: false,
    },
    ...only.filter((_, side) => onlyIn[side].count > 0),
    ...(isSameOrder ? [] : [{ label: 'Order', text: 'B holds them in another order.', isDifferent: true }]),
    ...(typeof positions === 'string'
      ? []
      : positions.map((one) => movementRemark(one, matched, coordinates))),
  ];
}
