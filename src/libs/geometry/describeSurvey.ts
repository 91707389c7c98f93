import { countOf, formatCount, formatMeasure, formatValue } from '@/src/utils/formatNumber';

import type { CoordinateSystem, Point } from './coordinateSystem';
import { KEYS } from './kinds/keys';
import { KINDS } from './kinds/KINDS';
import { type Axis, isGrid } from './numbering/Axis';
import type { FittedGrid, MeasuredLine, Numbering, Survey } from './Survey';

export interface SurveyRow {
  label: string;
  value: string;
}

const SQUARE_FEET_PER_SQUARE_MILE = 5280 ** 2;
const ANGLE_NAMES = {
  arcSeconds: 'Arc seconds',
  degrees: 'Degrees',
  packedDegrees: 'Degrees, minutes, seconds',
};

/** For a figure that the rest of the file may change. */
const marked = (value: string, isPartial: boolean): string => (isPartial ? `${value} (partial)` : value);

export function formatRange(
  { first, last, step }: Pick<Axis, 'first' | 'last' | 'step'>,
  isPartial: boolean = false,
): string {
  const range = first === last ? formatValue(first) : `${formatValue(first)} to ${formatValue(last)}`;
  return marked(`${range}${step > 1 ? `, step ${formatValue(step)}` : ''}`, isPartial);
}

export function formatDistance(
  distance: number,
  { lengthUnit }: Pick<CoordinateSystem, 'lengthUnit'>,
): string {
  if (lengthUnit === 'm' && distance >= 10_000) return `${formatMeasure(distance / 1000)} km`;
  return `${formatMeasure(distance, distance < 1 ? 3 : distance < 100 ? 2 : 1)} ${lengthUnit ?? 'units'}`;
}

function formatArea(area: number, { lengthUnit }: CoordinateSystem): string {
  if (lengthUnit === 'm' && area >= 1e5) return `${formatMeasure(area / 1e6)} km²`;
  if (lengthUnit === 'ft' && area >= 0.1 * SQUARE_FEET_PER_SQUARE_MILE) {
    return `${formatMeasure(area / SQUARE_FEET_PER_SQUARE_MILE)} mi²`;
  }
  return `${formatMeasure(area, 0)} ${lengthUnit ?? 'units'}²`;
}

/** Takes X and Y, or longitude and latitude in degrees. */
export function formatPosition([x, y]: Point, { kind }: Pick<CoordinateSystem, 'kind'>): string {
  if (kind === 'length')
    return [x, y].map((value) => (Math.round(value * 10) / 10 + 0).toFixed(1)).join(', ');
  return `${Math.abs(y).toFixed(6)}° ${y < 0 ? 'S' : 'N'}, ${Math.abs(x).toFixed(6)}° ${x < 0 ? 'W' : 'E'}`;
}

function unitsName({ kind, lengthUnit, isMislabelled }: CoordinateSystem): string {
  if (kind !== 'length') return ANGLE_NAMES[kind];
  const name = { m: 'Metres', ft: 'Feet', none: 'Lengths, unit not stated' }[lengthUnit ?? 'none'];
  return isMislabelled ? `${name} (too large for the angles that bytes 89–90 claim)` : name;
}

export function kindName({ kind, numbering, traces }: Pick<Survey, 'kind' | 'numbering' | 'traces'>): string {
  if (traces === 1) return 'Single trace';
  if (kind === 'line' && numbering?.columns.key === 'ping') return 'Profile';
  if (kind === 'shots' && numbering?.rows.count === 1) return 'Shot record';
  if (kind !== 'gathers' || !numbering) return KINDS[kind].name;
  if (numbering.binCount === 1) return 'One gather';
  return isGrid(numbering) ? '3D gathers' : '2D gathers';
}

/** The range of each number that the traces are known by: "Inlines", "100 to 140, step 2". */
export function describeRanges({
  numbering,
  isPartial,
}: Pick<Survey, 'numbering' | 'isPartial'>): SurveyRow[] {
  // A lone "Records 90" would read as a count.
  const valueOf = (axis: Axis): string =>
    `${formatRange(axis, isPartial)}${axis.count === 1 && !isPartial ? ' only' : ''}`;
  return [numbering?.rows, numbering?.columns].flatMap((axis) =>
    axis?.key ? { label: `${KEYS[axis.key].title}s`, value: valueOf(axis) } : [],
  );
}

function coverageRows(numbering: Numbering, { kind, isPartial }: Survey): SurveyRow[] {
  const { binCount, missing, fold } = numbering;
  const cells = binCount + (missing ? missing.holes + missing.outside : 0);
  // Rounded down, so that a grid with one hole is never 100% filled.
  const share = formatMeasure(Math.floor((binCount / cells) * 1000) / 10, 1);
  const spread = `${formatCount(fold.min)} to ${formatCount(fold.max)}, median ${formatMeasure(fold.median)}`;
  const isBinned = kind === 'volume' || kind === 'gathers';
  return [
    isBinned &&
      missing &&
      isGrid(numbering) && {
        label: 'Grid filled',
        value: marked(`${share}% of ${countOf(cells, 'cell')}`, isPartial),
      },
    isBinned && {
      label: 'Fold',
      value: marked(fold.min === fold.max ? formatCount(fold.max) : spread, isPartial),
    },
  ].filter((row) => !!row);
}

function lineRows(line: MeasuredLine, { kind, numbering, coordinates, isPartial }: Survey): SurveyRow[] {
  const { start, end } = line;
  const along = numbering && (numbering.rows.count > 1 ? numbering.rows : numbering.columns).key;
  const [length, spacing] =
    kind === 'shots' ? ['Source path', 'Source'] : ['Line length', along ? KEYS[along].title : 'Trace'];
  return [
    start.shotpoint !== end.shotpoint && {
      label: 'Shotpoints',
      value: marked(`${formatValue(start.shotpoint)} to ${formatValue(end.shotpoint)}`, isPartial),
    },
    { label: length, value: marked(formatDistance(line.length, coordinates), isPartial) },
    { label: `${spacing} spacing`, value: formatDistance(line.spacing, coordinates) },
    { label: 'Azimuth, start to end', value: marked(`${formatMeasure(line.azimuthDeg, 1)}°`, isPartial) },
    { label: 'Start', value: marked(formatPosition(start.position, coordinates), isPartial) },
    { label: 'End', value: marked(formatPosition(end.position, coordinates), isPartial) },
  ].filter((row) => !!row);
}

function gridRows(grid: FittedGrid, { coordinates: system, isPartial }: Survey): SurveyRow[] {
  return [
    { label: 'Inline spacing', value: formatDistance(grid.inlineSpacing, system) },
    { label: 'Crossline spacing', value: formatDistance(grid.crosslineSpacing, system) },
    { label: 'Azimuth along inlines', value: `${formatMeasure(grid.azimuthDeg, 1)}°` },
    ...(grid.angleDeg < 89
      ? [{ label: 'Angle between lines', value: `${formatMeasure(grid.angleDeg, 1)}°` }]
      : []),
    { label: 'Area covered', value: marked(formatArea(grid.area, system), isPartial) },
  ];
}

/** The survey card, as the QC screen, Compare and the report all show it. */
export function describeSurvey(survey: Survey): SurveyRow[] {
  const { numbering, grid, line, coordinates, layers, auxiliaryTraces, unnumberedTraces, isPartial } = survey;
  const rows: SurveyRow[] = [{ label: 'Kind of data', value: kindName(survey) }, ...describeRanges(survey)];
  const add = (label: string, value: string): number => rows.push({ label, value: marked(value, isPartial) });

  if (grid) rows.push(...gridRows(grid, survey));
  if (line) rows.push(...lineRows(line, survey));
  if (numbering) rows.push(...coverageRows(numbering, survey));
  if (auxiliaryTraces > 0) add('Auxiliary traces left out', formatCount(auxiliaryTraces));
  if (unnumberedTraces > 0) add('Misnumbered traces left out', formatCount(unnumberedTraces));
  rows.push({ label: 'Coordinates', value: layers.length > 0 ? unitsName(coordinates) : 'None' });
  grid?.corners.forEach(({ inline, crossline, position }) => {
    add(`Corner ${formatValue(inline)} / ${formatValue(crossline)}`, formatPosition(position, coordinates));
  });
  return rows;
}
