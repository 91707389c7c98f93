import { bisector } from 'd3-array';

import {
  alongLine,
  formatDistance,
  isGrid,
  KEYS,
  LAYER_COLUMNS,
  LAYER_NOUNS,
  numberAt,
  type PathFault,
  pickImpossible,
  positionsOf,
  span,
  stationsOf,
  type Survey,
} from '@/src/libs/geometry';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import { affectingAll, type Check, NO_TRACES, type Scan, verdict } from '../Check';

const MOST_DESCRIBED = 3;
/** Fewer traces than this may share one fix by chance. */
const LEAST_STILL = 20;
const lastBefore = bisector((fault: PathFault) => fault.from).right;

function nameStations({ kind, numbering }: Survey, { from, to }: PathFault): string {
  const axis = numbering && (kind === 'shots' ? numbering.rows : alongLine(numbering));
  if (!axis?.key) return span('trace', from + 1, to + 1, formatCount);
  return span(KEYS[axis.key].noun, numberAt(axis, from), numberAt(axis, to));
}

function describeFault(survey: Survey, fault: PathFault): string {
  const [where, distance] = [nameStations(survey, fault), formatDistance(fault.distance, survey.coordinates)];
  const what = survey.kind === 'shots' ? 'source' : 'position';
  return {
    stray: `The ${what} of ${where} is ${fault.from < fault.to ? 'up to ' : ''}${distance} out of line.`,
    jump: `The ${what} jumps ${distance} at ${where}, and goes on from there.`,
    freeze: `The ${what} is frozen over ${where}, in which the line should have gone on about ${distance}.`,
  }[fault.type];
}

function scanPositions(survey: Survey, faults: PathFault[], unfollowed: string | null): Scan {
  const { mainLayers, coordinates } = survey;
  let impossible = 0;
  return {
    columns: [...mainLayers.flatMap((layer) => LAYER_COLUMNS[layer]), 'scalar'],
    visit(chunk, cells, pick) {
      const isImpossible = new Set<number>();
      for (const layer of mainLayers) {
        pickImpossible(
          positionsOf(chunk, layer),
          chunk.scalar,
          coordinates,
          (row) => cells[row] >= 0 && isImpossible.add(row),
        );
      }
      impossible += isImpossible.size;
      isImpossible.forEach((row) => pick(row));
      if (faults.length === 0) return;
      const stations = stationsOf(survey, chunk.first, cells);
      // The faults are in order, so one search serves until a station leaves the stretch between two of them.
      for (let row = 0, from = 0, to = 0, fault = faults[0]; row < stations.length; row++) {
        const station = stations[row];
        if (station < from || station >= to) {
          const next = lastBefore(faults, station);
          fault = faults[Math.max(0, next - 1)];
          [from, to] = [next > 0 ? fault.from : -Infinity, faults[next]?.from ?? Infinity];
        }
        if (station >= fault.from && station <= fault.to && !isImpossible.has(row)) pick(row, fault.distance);
      }
    },
    conclude({ count, who, verb, details }) {
      if (count === 0) {
        if (unfollowed) return verdict('skipped', unfollowed);
        return verdict(
          'pass',
          `The ${LAYER_NOUNS[mainLayers[0]]} positions have no strays, jumps or long freezes.`,
        );
      }
      const worst = [...faults].sort((a, b) => b.distance - a.distance);
      const more = worst.length - MOST_DESCRIBED;
      const sentences = [
        impossible > 0 &&
          `${impossible === count ? `${who} ${verb('has', 'have')}` : `${formatCount(impossible)} of the traces ${impossible === 1 ? 'has' : 'have'}`} an impossible X or Y: off the Earth, or the largest integer, which marks a lost fix.`,
        ...worst.slice(0, MOST_DESCRIBED).map((fault) => describeFault(survey, fault)),
        more > 0 && `There ${more === 1 ? 'is' : 'are'} ${countOf(more, 'smaller fault')} too.`,
      ];
      return verdict('warn', sentences.filter(Boolean).join(' '), details);
    },
  };
}

export const navigation: Check<'headers'> = {
  id: 'navigation',
  reads: 'headers',
  title: 'Navigation',
  appliesTo: ({ kind, numbering }) =>
    kind === 'line' || kind === 'shots' || (kind === 'gathers' && !!numbering && !isGrid(numbering)),
  evidence: ({ mainLayers }) => mainLayers.slice(0, 1).flatMap((layer) => LAYER_COLUMNS[layer]),
  measure: {
    title: 'Distance',
    format: (distance, { coordinates }) => formatDistance(distance, coordinates),
  },
  explanation: {
    summary: 'Whether the positions along a line, or a run of shots, follow on from each other.',
    tags: ['stray', 'jump', 'frozen', 'GPS', 'fix', 'misplaced shot', 'position'],
    tests: `
Follows the positions in the order of their numbers, and measures each step for each CDP, ping or record, so a gap in
the numbers is no jump. A step of more than five times the usual one is wild. Two that undo each other enclose
**strays**, and one alone is a **jump**. A position is **frozen** when it is repeated more than ten times, and six times
as often as is usual in the file, since several pings may share one fix.

It also finds values that are off the Earth or at the limit of their integer, and floats that are read as integers.

In shots it follows the sources. Crews skip obstacles and start new lines, so a shot is astray only when no other is
near it, and a jump counts only when it is over twenty steps long and the shooting goes on in the same direction.
Receivers are checked through their [offsets](check-offsets).`,
    causes: [
      'The satellite receiver lost its fix, and the logger repeated the last one or wrote a marker.',
      'A coordinate was mistyped, or has another [scalar](check-coordScalar) than its neighbours.',
      'Two parts of the line were given different datums, zones or navigation files.',
    ],
    remedy: `
Open the finding and look at the map. Query a jump, since everything on one side of it is misplaced. A few strays or a
short freeze can be mended from the navigation log.`,
  },
  rule({ survey, navigation: followed }) {
    const { kind, mainLayers, floatLayers, possiblyUnassigned } = survey;
    if (survey.traces === 0) return NO_TRACES;
    const course = followed?.course;
    if (floatLayers.length > 0 && !course) {
      const which = floatLayers.map((layer) => LAYER_NOUNS[layer]).join(' and ');
      const message = `The ${which} X and Y are too large to be coordinates, and look like floats read as integers. Map X and Y to them as floats in Byte Mapping.`;
      return verdict('warn', message, affectingAll(survey));
    }
    if (mainLayers.length === 0) return verdict('skipped', 'The traces have no positions.');
    const isDoubted = possiblyUnassigned.coordinates && mainLayers[0] === 'cdp';
    if (isDoubted && (!course || course.isScattered)) {
      return verdict(
        'skipped',
        'X and Y follow no line, and in revision 0 their bytes are possibly unassigned.',
      );
    }
    if (kind === 'line' && course?.isScattered) {
      const message =
        'The positions do not follow the numbers along a line. They may be mapped to the wrong bytes, or this may be no single line.';
      return verdict('warn', message, affectingAll(survey));
    }
    if (course && !course.isScattered) return scanPositions(survey, course.faults, null);
    const scan = scanPositions(
      survey,
      [],
      course ? 'The sources follow no line that can be checked.' : 'There is no run of positions to follow.',
    );
    if (kind !== 'line' || survey.dataTraces < LEAST_STILL) return scan;
    const frozen = verdict(
      'warn',
      'Every trace has the same position, so the navigation was frozen or never merged.',
      affectingAll(survey),
    );
    return { ...scan, conclude: (picked) => (picked.count > 0 ? scan.conclude(picked) : frozen) };
  },
};
