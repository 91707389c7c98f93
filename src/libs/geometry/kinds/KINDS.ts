import type { Evidence } from './Evidence';
import { type Keys, LINE_NUMBER_KEYS, SHOT_KEYS } from './keys';

export type Kind = 'volume' | 'gathers' | 'line' | 'shots' | 'unknown';

interface KindOfData {
  name: string;
  /** What one cell of its keys is called. */
  cell: string;
  /** The keys to use when the user says that a file is of this kind. */
  keysIn(evidence: Evidence): Keys | null;
}

export const KINDS: Record<Kind, KindOfData> = {
  volume: { name: '3D volume', cell: 'bin', keysIn: () => LINE_NUMBER_KEYS },
  gathers: {
    name: 'Gathers',
    cell: 'gather',
    keysIn: (evidence) =>
      evidence.formGrid ? LINE_NUMBER_KEYS : (evidence.lineKeys ?? { rows: null, columns: 'cdp' }),
  },
  line: { name: '2D line', cell: 'trace', keysIn: (evidence) => evidence.lineKeys },
  shots: {
    name: 'Shot records',
    cell: 'channel',
    keysIn: ({ isSet }) => (isSet('channel') ? SHOT_KEYS : null),
  },
  unknown: { name: 'Traces of unknown kind', cell: 'trace', keysIn: () => null },
};
