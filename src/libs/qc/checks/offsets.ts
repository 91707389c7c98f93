import { formatDistance, LAYER_COLUMNS } from '@/src/libs/geometry';
import { formatMeasure } from '@/src/utils/formatNumber';

import { type Check, NO_TRACES, verdict } from '../Check';

const TOLERANCE_UNITS = 2;
const TOLERANCE_SHARE = 0.02;
const COLUMNS = ['offset', ...LAYER_COLUMNS.source, ...LAYER_COLUMNS.receiver] as const;

export const offsets: Check<'headers'> = {
  id: 'offsets',
  reads: 'headers',
  title: 'Offsets',
  evidence: () => COLUMNS,
  measure: { title: 'Off by', format: (distance, { coordinates }) => formatDistance(distance, coordinates) },
  explanation: {
    summary: 'Whether each offset matches the distance from source to receiver.',
    tags: ['source', 'receiver', 'distance'],
    tests: `
Works out the distance between the source (bytes 73–80) and the receiver (81–88), and warns where the offset
at bytes 37–40, without its sign, differs from it by more than both 2 units and 2%.

It needs offsets, and positions that are [lengths](coordinates) rather than angles. A stack usually has no
offsets, and is not checked.`,
    causes: [
      'The offsets are nominal, from the planned layout, and the positions are measured.',
      'The offsets were replaced by the centres of offset classes.',
      'One is in feet and the other in metres, a ratio of 3.28.',
      'The coordinate scalar is wrong, or the writer applied it to the offset too.',
    ],
    remedy: `
Open a few of the traces and divide the offset by the distance. A constant ratio points to units or the
[scalar](check-coordScalar), and a constant difference to a wrong near offset. Query either, since moveout
and velocities are worked out from these offsets.`,
  },
  rule({ survey, sample: { live } }) {
    const { coordinates, isLocal, floatLayers, numbering } = survey;
    if (survey.traces === 0) return NO_TRACES;
    // A source that is at 0, 0 in every record was not set, however local the receivers are.
    const mayBeAtOrigin = isLocal && (survey.layers.includes('source') || (numbering?.rows.count ?? 1) === 1);
    const isComparable = (sourceX: number, sourceY: number, receiverX: number, receiverY: number): boolean =>
      mayBeAtOrigin || ((sourceX !== 0 || sourceY !== 0) && (receiverX !== 0 || receiverY !== 0));
    const lieApart = live.sourceX.some((sourceX, row) => {
      const [sourceY, receiverX, receiverY] = [live.sourceY[row], live.receiverX[row], live.receiverY[row]];
      return (
        isComparable(sourceX, sourceY, receiverX, receiverY) &&
        (sourceX !== receiverX || sourceY !== receiverY)
      );
    });
    if (!lieApart || !survey.layers.includes('receiver') || floatLayers.some((layer) => layer !== 'cdp')) {
      const isPrestack = survey.kind === 'shots' || survey.kind === 'gathers';
      return isPrestack
        ? verdict('skipped', 'It needs traces with both a source and a receiver position.')
        : null;
    }
    if (coordinates.kind !== 'length') return verdict('skipped', 'The positions are angles, not lengths.');
    if (live.offset.every((offset) => offset === 0)) return verdict('skipped', 'No trace has an offset.');

    let example = '';
    return {
      columns: COLUMNS,
      visit({ offset, sourceX, sourceY, receiverX, receiverY }, cells, pick) {
        const [below, above] = [(1 - TOLERANCE_SHARE) ** 2, (1 + TOLERANCE_SHARE) ** 2];
        for (let row = 0, count = cells.length, slack = TOLERANCE_UNITS; row < count; row++) {
          const east = receiverX[row] - sourceX[row];
          const north = receiverY[row] - sourceY[row];
          const squared = east * east + north * north;
          let stated = offset[row];
          if (stated < 0) stated = -stated;
          // Compared as squares, since a call to Math.sqrt would cost as much as all the rest.
          const longest = stated + slack;
          const shortest = stated - slack;
          const isFar = squared > longest * longest && squared * below > stated * stated;
          if (!isFar && !(shortest > 0 && squared < shortest * shortest && squared * above < stated * stated))
            continue;
          if (cells[row] < 0 || !isComparable(sourceX[row], sourceY[row], receiverX[row], receiverY[row]))
            continue;
          const distance = Math.hypot(east, north);
          example ||= `states ${formatMeasure(offset[row])} for a distance of ${formatDistance(distance, coordinates)}`;
          pick(row, Math.abs(distance - stated));
        }
      },
      conclude({ count, who, verb, details }) {
        if (count === 0) return verdict('pass', 'Every offset matches the distance from source to receiver.');
        const cause = survey.layers.includes('source')
          ? 'Suspect nominal offsets, mixed units or a wrong scalar.'
          : 'The source is at 0, 0: its position may not be set, or the units or the scalar may differ.';
        const message = `${who} ${verb('has', 'have')} an offset that is not the distance from source to receiver. ${verb('It', 'The first')} ${example}. ${cause}`;
        return verdict('warn', message, details);
      },
    };
  },
};
