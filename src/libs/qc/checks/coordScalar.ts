import { mode } from 'd3-array';

import { pickByValue } from '@/src/libs/columns';
import { span } from '@/src/libs/geometry';
import { isLegalScalar } from '@/src/libs/segy';
import { formatCount, formatValue } from '@/src/utils/formatNumber';

import { type Check, NO_TRACES, verdict } from '../Check';

function effectOf(scalar: number): string {
  if (Math.abs(scalar) <= 1) return 'coordinates are used as stored';
  return `coordinates are ${scalar < 0 ? 'divided' : 'multiplied'} by ${formatCount(Math.abs(scalar))}`;
}

export const coordScalar: Check<'headers'> = {
  id: 'coordScalar',
  reads: 'headers',
  title: 'Coordinate scalar',
  evidence: () => ['scalar'],
  explanation: {
    summary: 'Whether the scalar is valid, and the same throughout.',
    tags: ['scalco', 'power of ten'],
    tests: `
Warns for traces whose [scalar](coordinates), at bytes 71–72 by default, is neither 0 nor a power of ten up to
10,000, of either sign. It also warns for those whose scalar is not the file’s commonest.`,
    causes: [
      'Files written with different precision were merged.',
      'Padding traces were left with a scalar of 0.',
      'The writer stored an exponent, such as −2 for −100, or used the bytes for something else.',
    ],
    remedy: `
Compare the scaled X and Y in the Trace Inventory with the corners on the load sheet. Mixed scalars do no
harm if each trace’s coordinates match its own, which the [grid fit](check-gridFit) shows, but some programs
apply the first trace’s scalar to all. Query a scalar that is not a power of ten.`,
  },
  rule({ survey, sample }) {
    if (survey.dataTraces === 0) return NO_TRACES;
    const usual = mode(sample.live.scalar);
    let [min, max] = [Infinity, -Infinity];
    let illegal = isLegalScalar(usual) ? null : usual;
    const isOdd = (scalar: number): boolean => scalar !== usual || illegal === usual;
    return {
      columns: ['scalar'],
      visit: ({ scalar: scalars, count }, cells, pick) =>
        pickByValue(scalars, count, isOdd, (row) => {
          if (cells[row] < 0) return;
          const scalar = scalars[row];
          if (scalar < min) min = scalar;
          if (scalar > max) max = scalar;
          if (illegal === null && !isLegalScalar(scalar)) illegal = scalar;
          pick(row);
        }),
      conclude({ count, who, verb, details }) {
        if (count === 0) return verdict('pass', `Every trace has scalar ${usual}: ${effectOf(usual)}.`);
        let why = `, where the rest have ${usual}. Each trace is scaled by its own, but a loader that takes one for the file would misplace ${verb('it', 'these')}.`;
        if (illegal !== null) {
          const which = min === max ? ', which' : `, and ${formatValue(illegal)}`;
          why = `${which} is not a power of ten. The bytes probably hold something else, so ${effectOf(illegal)} in error.`;
        } else if ([usual, min, max].every((scalar) => Math.abs(scalar) <= 1)) {
          why = `, where the rest have ${usual}. Neither changes a coordinate, but the traces may come from different sources.`;
        }
        return verdict('warn', `${who} ${verb('has', 'have')} ${span('scalar', min, max)}${why}`, details);
      },
    };
  },
};
