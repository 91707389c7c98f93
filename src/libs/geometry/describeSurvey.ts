import { countOf, formatCount, formatMeasure, formatValue } from '@/src/utils/formatNumber';

import type { CoordinateSystem, Point } from './coordinateSystem';
import type { LineRange } from './lineRange';
import type { FittedGrid, Numbering, Survey } from './Survey';

export interface SurveyRow {
  label: string;
  value: string;
}

const SQUARE_FEET_PER_SQUARE_MILE = 5280 ** 2;
const LINE_LABELS = {
  cdp: ['Line length', 'Trace spacing'],
  source: ['Source line length', 'Source spacing'],
  receiver: ['Receiver line length', 'Receiver spacing'],
};
const ANGLE_NAMES = {
  arcSeconds: 'Arc seconds',
  degrees: 'Degrees',
  packedDegrees: 'Degrees, minutes, seconds',
};

export function formatLineRange({ first, last, step }: LineRange, isPartial: boolean = false): string {
  const range = first === last ? formatValue(first) : `${formatValue(first)} to ${formatValue(last)}`;
  return `${range}${step > 1 ? `, step ${formatValue(step)}` : ''}${isPartial ? ' (partial)' : ''}`;
}

export function formatDistance(
  distance: number,
  { lengthUnit }: Pick<CoordinateSystem, 'lengthUnit'>,
): string {
  if (lengthUnit === 'm' && distance >= 10_000) return `${formatMeasure(distance / 1000)} km`;
  return `${formatMeasure(distance, distance < 1 ? 3 : 2)} ${lengthUnit ?? 'units'}`;
}

function formatArea(area: number, { lengthUnit }: CoordinateSystem): string {
  if (lengthUnit === 'm' && area >= 1e5) return `${formatMeasure(area / 1e6)} km²`;
  if (lengthUnit === 'ft' && area >= 0.1 * SQUARE_FEET_PER_SQUARE_MILE) {
    return `${formatMeasure(area / SQUARE_FEET_PER_SQUARE_MILE)} mi²`;
  }
  return `${formatMeasure(area, 0)} ${lengthUnit ?? 'units'}²`;
}

/** Takes X and Y, or longitude and latitude in degrees. */
function formatPosition([x, y]: Point, { kind }: CoordinateSystem): string {
  if (kind === 'length')
    return [x, y].map((value) => (Math.round(value * 10) / 10 + 0).toFixed(1)).join(', ');
  return `${Math.abs(y).toFixed(6)}° ${y < 0 ? 'S' : 'N'}, ${Math.abs(x).toFixed(6)}° ${x < 0 ? 'W' : 'E'}`;
}

function unitsName({ kind, lengthUnit, isMislabelled }: CoordinateSystem): string {
  if (kind !== 'length') return ANGLE_NAMES[kind];
  const name = { m: 'Metres', ft: 'Feet', none: 'Lengths, unit not stated' }[lengthUnit ?? 'none'];
  return isMislabelled ? `${name} (too large for the angles that bytes 89–90 claim)` : name;
}

function kindName({ numbering }: Survey): string {
  if (!numbering) return 'No line numbers';
  if (numbering.shape === 'sparse') return 'Line numbers form no grid';
  if (numbering.isShots) return 'Records and channels';
  if (numbering.binCount === 1) return numbering.isGathers ? 'One gather' : 'One bin';
  if (numbering.shape === 'line') return numbering.isGathers ? 'Gathers along one line' : 'Single line';
  return numbering.isGathers ? '3D gathers' : '3D volume';
}

function coverageRows({ binCount, missing, fold }: Numbering): SurveyRow[] {
  const cells = binCount + (missing ? missing.holes + missing.outside : 0);
  // Rounded down, so that a grid with one hole is never 100% filled.
  const share = formatMeasure(Math.floor((binCount / cells) * 1000) / 10, 1);
  const spread = `${formatCount(fold.min)} to ${formatCount(fold.max)}, median ${formatMeasure(fold.median)}`;
  return [
    ...(missing ? [{ label: 'Grid filled', value: `${share}% of ${countOf(cells, 'cell')}` }] : []),
    { label: 'Fold', value: fold.min === fold.max ? formatCount(fold.max) : spread },
  ];
}

function gridRows(grid: FittedGrid, system: CoordinateSystem): SurveyRow[] {
  return [
    { label: 'Inline spacing', value: formatDistance(grid.inlineSpacing, system) },
    { label: 'Crossline spacing', value: formatDistance(grid.crosslineSpacing, system) },
    { label: 'Azimuth along inlines', value: `${formatMeasure(grid.azimuthDeg, 1)}°` },
    ...(grid.angleDeg < 89
      ? [{ label: 'Angle between lines', value: `${formatMeasure(grid.angleDeg, 1)}°` }]
      : []),
    { label: 'Area covered', value: formatArea(grid.area, system) },
  ];
}

/** The survey card, as the QC screen, Compare and the report all show it. */
export function describeSurvey(survey: Survey): SurveyRow[] {
  const { numbering, grid, line, coordinates, layers, auxiliaryTraces } = survey;
  const rows: SurveyRow[] = [{ label: 'Geometry', value: kindName(survey) }];
  const add = (label: string, value: string): number => rows.push({ label, value });

  if (numbering) {
    add('Inlines', formatLineRange(numbering.inlines, survey.isPartial));
    add('Crosslines', formatLineRange(numbering.crosslines, survey.isPartial));
  }
  if (grid) rows.push(...gridRows(grid, coordinates));
  if (line) {
    add(LINE_LABELS[line.layer][0], formatDistance(line.length, coordinates));
    add(LINE_LABELS[line.layer][1], formatDistance(line.spacing, coordinates));
  }
  if (numbering) rows.push(...coverageRows(numbering));
  if (auxiliaryTraces > 0) add('Auxiliary traces left out', formatCount(auxiliaryTraces));
  if (survey.unnumberedTraces > 0) add('Unnumbered traces left out', formatCount(survey.unnumberedTraces));
  add('Coordinates', layers.length > 0 ? unitsName(coordinates) : 'None');
  grid?.corners.forEach(({ inline, crossline, position }) => {
    add(`Corner ${formatValue(inline)} / ${formatValue(crossline)}`, formatPosition(position, coordinates));
  });
  return rows;
}
