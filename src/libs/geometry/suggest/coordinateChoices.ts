import { type ByteMapping, type FieldMapping, isSameField, signedAt, TRACE_FIELDS } from '@/src/libs/segy';
import { isConstant } from '@/src/utils/isConstant';

import { type Positions, samplePositioned } from '../positions';
import type { NamedBytes } from './namedBytes';
import type { HeaderSample } from './sampleHeaders';

export interface CoordinateChoice {
  x: FieldMapping;
  y: FieldMapping;
  /** Unscaled: the scalar changes neither how well they fit a grid nor how they compare with each other. */
  positions: Positions;
  isCurrent: boolean;
  isNamed: boolean;
  varies: boolean;
}

const STANDARD_X_BYTES = [TRACE_FIELDS.cdpX, TRACE_FIELDS.sourceX, TRACE_FIELDS.receiverX].map(
  ({ start }) => start,
);
const SAMPLE = 64;

/**
 * An unscaled integer above a billion is no coordinate, but is what a float looks like. IBM floats of
 * map size read as IEEE floats below 32,768, so those are left alone.
 */
function areIeeeFloats(sample: HeaderSample, fields: FieldMapping[]): boolean {
  const [x, y] = fields.map((field) => sample.column({ ...field, type: 'float' }));
  const traces = samplePositioned({ x, y }, SAMPLE);
  return (
    traces.length > 0 &&
    traces.every((trace) => {
      const size = Math.max(Math.abs(x[trace]), Math.abs(y[trace]));
      return size >= 32_768 && size < 1e8 && Math.abs(sample.traces.scalar[trace]) <= 1;
    })
  );
}

/** The pairs of fields that hold a position in some trace: the current one, then named ones, then 181, 73 and 81. */
export function coordinateChoices(
  sample: HeaderSample,
  mapping: ByteMapping,
  named: NamedBytes,
): CoordinateChoice[] {
  const namedPairs = named.x.flatMap((x) =>
    named.y.filter((y) => y.startByte === x.startByte + 4).map((y) => [x, y]),
  );
  const standardPairs = STANDARD_X_BYTES.map((start) => [signedAt(start), signedAt(start + 4)]);

  const pairs = [[mapping.x, mapping.y], ...namedPairs, ...standardPairs];
  return pairs
    .filter(([x], at) => at === pairs.findIndex(([earlier]) => earlier.startByte === x.startByte))
    .map((pair) => {
      const asFloats = pair.every(({ length }) => length === 4) && areIeeeFloats(sample, pair);
      const [x, y] = asFloats ? pair.map((field): FieldMapping => ({ ...field, type: 'float' })) : pair;
      const positions = { x: sample.column(x), y: sample.column(y) };
      return {
        x,
        y,
        positions,
        isCurrent: isSameField(x, mapping.x) && isSameField(y, mapping.y),
        isNamed: namedPairs.some(([namedX]) => namedX.startByte === x.startByte),
        varies: !isConstant(positions.x) || !isConstant(positions.y),
      };
    })
    .filter(({ positions }) => samplePositioned(positions, 1).length > 0);
}

/** Whether two choices describe the same place, as a midpoint and its source do. */
function agree({ positions: a }: CoordinateChoice, { positions: b }: CoordinateChoice): boolean {
  const traces = samplePositioned(b, SAMPLE);
  const size = Math.max(...traces.map((trace) => Math.hypot(b.x[trace], b.y[trace])));
  const near = traces.filter(
    (trace) => Math.hypot(a.x[trace] - b.x[trace], a.y[trace] - b.y[trace]) <= size / 2,
  );
  const isAxisLost = traces.every((trace) => (a.x[trace] === 0) !== (b.x[trace] === 0));
  return near.length > traces.length / 2 && !isAxisLost;
}

/** The best coordinates when no grid can judge them. */
export function likeliestCoordinates(
  choices: CoordinateChoice[],
  doubtsCurrent: boolean,
): CoordinateChoice | undefined {
  const current = choices.find(({ isCurrent }) => isCurrent);
  const others = choices.filter((choice) => choice !== current);
  const best = others.find(({ varies }) => varies) ?? others[0];
  if (!current || !best) return current ?? best;
  const isDisproved = !current.varies
    ? best.varies
    : !current.isNamed && !others.some((other) => agree(current, other));
  return doubtsCurrent && isDisproved ? best : current;
}
