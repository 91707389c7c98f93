import { ascending } from 'd3-array';

import { formatMeasure } from '@/src/utils/formatNumber';

import { judged, ONLY_PART, unchecked } from '../Held';
import type { Rule } from './Rule';

const BIN_TOLERANCE = 0.01;
const AZIMUTH_TOLERANCE_DEG = 0.5;

export const NO_GRID_OR_LINE = 'The positions form neither a grid nor a line.';

const rounded = (value: number): number => Number(value.toPrecision(4));

export const binSizeRule: Rule<[number, number]> = {
  label: 'Bin size',
  write: (sides) => sides.map((side) => formatMeasure(side, 3)).join(' × '),
  read: ({ survey: { grid } }) =>
    grid ? [rounded(grid.inlineSpacing), rounded(grid.crosslineSpacing)] : undefined,
  judge(sides, file, unit) {
    const found = binSizeRule.read(file);
    if (!found) return unchecked('The positions form no grid.');
    // Papers disagree on which side comes first, so the found ones are put in the order of the expected.
    found.sort((a, b) => ascending(a, b) * (sides[0] > sides[1] ? -1 : 1));
    const agrees = sides.every((side, at) => Math.abs(found[at] - side) <= BIN_TOLERANCE * side);
    return judged(
      agrees,
      `${binSizeRule.write(found, unit)} ${file.survey.coordinates.lengthUnit ?? ''}`.trim(),
    );
  },
};

const writeAzimuth = (degrees: number): string => `${formatMeasure(degrees)}°`;
const turnBetween = (a: number, b: number): number => 180 - Math.abs((Math.abs(a - b) % 360) - 180);

export const azimuthRule: Rule<number> = {
  label: 'Azimuth',
  write: writeAzimuth,
  read({ survey: { grid, line, isPartial } }) {
    const measured = grid ?? (isPartial ? null : line);
    return measured ? Number(measured.azimuthDeg.toFixed(2)) : undefined;
  },
  judge(azimuth, file) {
    const found = azimuthRule.read(file);
    if (found === undefined) return unchecked(file.survey.line ? ONLY_PART : NO_GRID_OR_LINE);
    const isTurnedBy = (degrees: number): boolean =>
      Math.abs(turnBetween(azimuth, found) - degrees) <= AZIMUTH_TOLERANCE_DEG;
    const note = isTurnedBy(180)
      ? 'It runs the opposite way.'
      : isTurnedBy(90)
        ? 'They are at right angles: the sheet may give the other side of the grid.'
        : undefined;
    return judged(isTurnedBy(0), writeAzimuth(found), note);
  },
};
