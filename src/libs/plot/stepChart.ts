import { alongLine, KEYS, numberAt } from '@/src/libs/geometry';
import { formatCount, formatMeasure } from '@/src/utils/formatNumber';

import type { Chart, Series } from './chart/Chart';
import { FAULT_TYPES } from './lineCourse';
import type { PlotSource } from './plotSource';
import { markLabel } from './words';

const MOST_MARKED = 200;

/** The distance from each position of a line to the next, with its faults marked. Null for data that follow no line. */
export function stepChart({ survey, course }: PlotSource): Chart | null {
  if (!course) return null;
  const { kind, numbering, coordinates, line } = survey;
  const { stations, width, lows, highs } = course.steps;
  const axis = numbering && (kind === 'shots' ? numbering.rows : alongLine(numbering));
  const { noun, title } = axis?.key ? KEYS[axis.key] : { noun: 'trace', title: 'Trace number' };
  const numberOf = (station: number): number => (axis ? numberAt(axis, station) : station + 1);
  const faults = FAULT_TYPES.flatMap((type): Series[] => {
    const worst = course.faults
      .filter((fault) => fault.type === type)
      .sort((a, b) => b.distance - a.distance)
      .slice(0, MOST_MARKED);
    if (worst.length === 0) return [];
    const x = worst.map(({ from, to }) => numberOf(type === 'freeze' ? (from + to) / 2 : from));
    const y = worst.map(({ from }) => (type === 'freeze' ? 0 : highs[Math.floor(Math.max(1, from) / width)]));
    return [{ kind: 'points', x, y, label: markLabel(survey, type), paint: type }];
  });
  const longest = Math.max(2 * line!.spacing, ...highs);
  return {
    description: [`Step against ${noun}`, ...faults.map(({ label }) => label)].join(', '),
    x: {
      title,
      format: axis ? undefined : formatCount,
      isWhole: true,
      domain: [numberOf(0), numberOf(stations - 1)],
    },
    y: {
      title: `Step (${coordinates.lengthUnit ?? 'units'})`,
      format: (step) => formatMeasure(step),
      domain: [0, 1.05 * longest],
    },
    series: [{ kind: 'band', x: lows.map((_, at) => numberOf(at * width)), y: highs, low: lows }, ...faults],
  };
}
