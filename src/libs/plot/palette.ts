import { range } from 'd3-array';
import { interpolateViridis } from 'd3-scale-chromatic';

export const RAMP_PAINTS = range(15).map((step) => `ramp${step}` as const);

/** Usual values take the ramp's middle, so both its ends stand out. */
function rampFrom(start: number): Record<`ramp${number}`, string> {
  const last = RAMP_PAINTS.length - 1;
  return Object.fromEntries(
    RAMP_PAINTS.map((paint, step) => [paint, interpolateViridis(start + ((1 - start) * step) / last)]),
  );
}

const light = {
  ...rampFrom(0),
  unread: '#DDE2E5',
  silent: '#F2545B',
  jump: '#101A1F',
  freeze: '#1668E3',
  paper: '#FFFFFF',
  rule: '#CBD3D7',
  ink: '#101A1F',
  inkMuted: '#4C5B63',
  fold1: '#8CCFC6',
  fold2: '#4AA8C0',
  fold3: '#2B7DB3',
  fold4: '#2C519B',
  fold5: '#2E2268',
  dead: '#A9A49C',
  source: '#F0650A',
  receiver: '#175C2C',
  hole: '#A86400',
  stray: '#F0A202',
  duplicate: '#C81E1E',
  marked: '#B5179E',
  series1: '#00587A',
  series2: '#D9570A',
  series3: '#B5179E',
};

export type Paint = keyof typeof light | `ramp${number}`;
export type Palette = Record<Paint, string>;

const dark: Palette = {
  ...rampFrom(0.08),
  unread: '#2C3A42',
  silent: '#F2545B',
  jump: '#FFFFFF',
  freeze: '#7FB2FF',
  paper: '#141C21',
  rule: '#2C3A42',
  ink: '#E8EEF0',
  inkMuted: '#9DADB5',
  fold1: '#3A569E',
  fold2: '#3884B8',
  fold3: '#4DB1C8',
  fold4: '#8FD9CE',
  fold5: '#E0F7E6',
  dead: '#6F6B65',
  source: '#F0650A',
  receiver: '#B2F2BB',
  hole: '#F2B84B',
  stray: '#FFD84D',
  duplicate: '#FF6B61',
  marked: '#FF7DE9',
  series1: '#62C6EC',
  series2: '#FF9A4D',
  series3: '#FF7DE9',
};

export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark };

export const SERIES_PAINTS = ['series1', 'series2', 'series3'] as const;

export const FOLD_PAINTS = ['fold1', 'fold2', 'fold3', 'fold4', 'fold5'] as const;

/** A point's code is its place here, and 0 leaves it out. Where points share a pixel, the highest code shows. */
export const CODED_PAINTS: readonly Paint[] = [
  'paper',
  ...FOLD_PAINTS,
  'dead',
  'unread',
  ...RAMP_PAINTS,
  'silent',
];
export const DEAD_CODE = CODED_PAINTS.indexOf('dead');
export const UNREAD_CODE = CODED_PAINTS.indexOf('unread');
export const RAMP_CODE = CODED_PAINTS.indexOf(RAMP_PAINTS[0]);
export const SILENT_CODE = CODED_PAINTS.indexOf('silent');
