import { type ByteMapping, type FieldMapping, isSameField, signedAt, TRACE_FIELDS } from '@/src/libs/segy';
import { isConstant } from '@/src/utils/isConstant';

import { areFloatBits } from '../falsePositions';
import { type Positions, samplePositioned } from '../positions';
import type { NamedBytes } from './namedBytes';
import type { FieldSample } from './sampleFields';

export interface CoordinateChoice {
  x: FieldMapping;
  y: FieldMapping;
  /** Unscaled: the scalar does not change how well they fit a grid. */
  positions: Positions;
  isCurrent: boolean;
  isNamed: boolean;
  isFloat: boolean;
}

const STANDARD_X_BYTES = [TRACE_FIELDS.cdpX, TRACE_FIELDS.sourceX, TRACE_FIELDS.receiverX].map(
  ({ start }) => start,
);
/** An IBM float from 65,536 to 16 million, the size of a map coordinate, begins with one of these. */
const IBM_MAP_EXPONENTS = [0x45, 0x46];

/** The same fields read as the floats that they look like, if they do. */
function asFloats(sample: FieldSample, pair: FieldMapping[]): FieldMapping[] | null {
  const [x, y] = pair.map(sample.column);
  if (pair.some(({ type }) => type !== 'signed') || !areFloatBits({ x, y }, sample.live.scalar)) return null;
  // IEEE floats that begin so lie from 2,048 to 32,768, and one in sixteen has a fraction that IBM's would not.
  const words = samplePositioned({ x, y }, 64).flatMap((row) => [x[row], y[row]]);
  const isIbm = words.every(
    (word) => IBM_MAP_EXPONENTS.includes((word >>> 24) & 0x7f) && (word & 0xf00000) !== 0,
  );
  return pair.map((field) => ({ ...field, type: isIbm ? 'ibm' : 'float' }));
}

/** The pairs of fields whose position changes: the current one, then named ones, then 181, 73 and 81. */
export function coordinateChoices(
  sample: FieldSample,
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
      const floats = asFloats(sample, pair);
      const [x, y] = floats ?? pair;
      return {
        x,
        y,
        positions: { x: sample.column(x), y: sample.column(y) },
        isCurrent: isSameField(x, mapping.x) && isSameField(y, mapping.y),
        isNamed: namedPairs.some(([namedX]) => namedX.startByte === x.startByte),
        isFloat: floats !== null,
      };
    })
    .filter(({ positions }) => !isConstant(positions.x) || !isConstant(positions.y));
}
