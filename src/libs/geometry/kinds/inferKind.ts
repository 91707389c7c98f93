import type { Evidence } from './Evidence';
import { type Keys, KEYS, LINE_NUMBER_KEYS, SHOT_KEYS } from './keys';
import { type Kind, KINDS } from './KINDS';

/** A kind of data with its keys. Whether a volume or a line is gathers shows only once its traces are binned. */
export interface Reading {
  kind: Kind;
  keys: Keys | null;
  reason: string;
}

export interface Context {
  /** Revision 0 leaves the bytes of the line numbers free for a vendor's own use. */
  doubtsLineNumbers: boolean;
  /** The user has mapped the line numbers to the record and the channel. */
  isMappedToShots: boolean;
  hasMovingPosition: boolean;
}

type Criterion = (evidence: Evidence, context: Context) => Reading | false;

const shots = (reason: string, keys: Keys | null = SHOT_KEYS): Reading => ({ kind: 'shots', keys, reason });
const volume = (reason: string, keys: Keys | null = LINE_NUMBER_KEYS): Reading => ({
  kind: 'volume',
  keys,
  reason,
});

/** The first that holds decides. */
const CRITERIA: Record<string, Criterion> = {
  // Before the grid, since shots are often binned already.
  shotsInOrder: ({ areShotsInOrder }) =>
    areShotsInOrder && shots('Channel follows channel within each field record, from one source.'),

  lineNumberGrid: (evidence, { doubtsLineNumbers }) =>
    evidence.formGrid &&
    !(doubtsLineNumbers && evidence.isPlainLine) &&
    volume('Inline and crossline form a grid.'),

  // Two traces say little, and the same line numbers in both are a fault by any reading.
  pairInOneBin: ({ count, varies, isSet }) =>
    count <= 2 &&
    isSet('inline') &&
    isSet('crossline') &&
    !varies('inline', 'crossline') &&
    volume('It has an inline and a crossline.'),

  numberedLine: ({ lineKeys: keys }) =>
    keys !== null && {
      kind: 'line',
      keys,
      reason: keys.rows
        ? 'One line number stays while the other steps.'
        : `The ${KEYS[keys.columns].noun} number steps along one line.`,
    },

  oneGather: ({ varies, isSet, spreadsFromSource }) =>
    isSet('cdp') &&
    !varies('cdp') &&
    varies('offset') &&
    !spreadsFromSource && {
      kind: 'gathers',
      keys: { rows: null, columns: 'cdp' },
      reason: 'The traces share one CDP, at different offsets.',
    },

  records: ({ areRecords }, { isMappedToShots }) =>
    (areRecords || isMappedToShots) && shots('The traces are numbered by field record and channel.'),

  unnumberedShot: ({ spreadsFromSource }) =>
    spreadsFromSource && shots('The source stays while the receiver moves.', null),

  unnumberedLine: ({ coversArea, doesCdpCount }, { hasMovingPosition }) =>
    hasMovingPosition &&
    !coversArea && {
      kind: 'line',
      keys: doesCdpCount ? { rows: null, columns: 'cdp' } : null,
      reason: 'The positions follow one line.',
    },

  looseLineNumbers: ({ varies, isSet }, { doubtsLineNumbers }) =>
    (varies('inline', 'crossline') || (isSet('inline', 'crossline') && !doubtsLineNumbers)) &&
    volume('It has line numbers, though they form no grid.'),

  area: ({ coversArea }) => coversArea && volume('The positions cover an area.', null),
};

const UNKNOWN: Reading = {
  kind: 'unknown',
  keys: null,
  reason: 'No number or position in the trace headers shows how the traces are arranged.',
};

export function inferKind(evidence: Evidence, context: Context, chosen: Kind | null): Reading {
  if (chosen) return { kind: chosen, keys: KINDS[chosen].keysIn(evidence), reason: 'Set by hand.' };
  for (const criterion of Object.values(CRITERIA)) {
    const reading = criterion(evidence, context);
    if (reading) return reading;
  }
  return UNKNOWN;
}
