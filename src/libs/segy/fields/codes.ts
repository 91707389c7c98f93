import { SAMPLE_FORMATS } from '../sampleFormats';
import type { CodeSpan } from './HeaderField';

type Codes = Readonly<Record<number, string | undefined>>;

function numbered(first: number, ...meanings: string[]): Codes {
  return Object.fromEntries(meanings.map((meaning, index) => [first + index, meaning]));
}

export const FORMAT: Codes = Object.fromEntries(
  Object.entries(SAMPLE_FORMATS).map(([code, format]) => [code, format?.name]),
);
export const SORTING = numbered(
  -1,
  'Other',
  'Unknown',
  'As recorded',
  'CDP ensembles',
  'Single-fold profile',
  'Stacked',
  'Common source',
  'Common receiver',
  'Common offset',
  'Common midpoint',
  'Common conversion point',
);
export const SWEEP_TYPE = numbered(1, 'Linear', 'Parabolic', 'Exponential', 'Other');
export const TAPER_TYPE = numbered(1, 'Linear', 'Cosine squared', 'Other');
export const NO_YES = numbered(1, 'No', 'Yes');
export const YES_NO = numbered(1, 'Yes', 'No');
export const AMPLITUDE_RECOVERY = numbered(1, 'None', 'Spherical divergence', 'AGC', 'Other');
export const MEASUREMENT_SYSTEM = numbered(1, 'Metres', 'Feet');
export const IMPULSE_POLARITY = numbered(1, 'Pressure rise is negative', 'Pressure rise is positive');
export const VIBRATORY_POLARITY = numbered(
  1,
  ...[0, 45, 90, 135, 180, 225, 270, 315].map((degrees) => `Lags the pilot by about ${degrees}°`),
);
export const FIXED_LENGTH = numbered(0, 'Trace lengths may vary', 'All traces are the same length');
export const TIME_BASIS = numbered(1, 'Local', 'GMT', 'Other', 'UTC', 'GPS');
export const GAIN_TYPE = numbered(1, 'Fixed', 'Binary', 'Floating point');
export const DATA_USE = numbered(1, 'Production', 'Test');
export const OVERTRAVEL = numbered(1, 'Down', 'Up');
export const COORDINATE_UNITS = numbered(
  1,
  'Length',
  'Arc seconds',
  'Decimal degrees',
  'Degrees, minutes, seconds',
);
export const SAMPLE_UNIT = numbered(
  -1,
  'Other',
  'Unknown',
  'Pa',
  'V',
  'mV',
  'A',
  'm',
  'm/s',
  'm/s²',
  'N',
  'W',
);
// The standard gives code 4 twice.
export const SOURCE_EFFORT_UNIT = numbered(
  -1,
  'Other',
  'Unknown',
  'J',
  'kW',
  'Pa',
  'bar or bar·m',
  'N',
  'kg',
);
export const SOURCE_TYPE = numbered(
  -1,
  'Other',
  'Unknown',
  ...['Vibratory', 'Impulsive', 'Distributed impulsive'].flatMap((kind) =>
    ['vertical', 'crossline', 'inline'].map((direction) => `${kind}, ${direction}`),
  ),
);
const COMPONENTS = [
  'vertical',
  'crossline',
  'inline',
  'rotated vertical',
  'rotated transverse',
  'rotated radial',
];
export const TRACE_IDENTIFICATION = numbered(
  -1,
  'Other',
  'Unknown',
  'Seismic',
  'Dead',
  'Dummy',
  'Time break',
  'Uphole',
  'Sweep',
  'Timing',
  'Water break',
  'Near-field gun',
  'Far-field gun',
  'Pressure sensor',
  'Vertical component',
  'Crossline component',
  'Inline component',
  'Rotated vertical component',
  'Rotated transverse component',
  'Rotated radial component',
  'Vibrator mass',
  'Vibrator baseplate',
  'Vibrator ground force',
  'Vibrator reference',
  'Time-velocity pairs',
  'Time-depth pairs',
  'Depth-velocity pairs',
  'Seismic, in depth',
  'Gravity potential',
  ...['Electric', 'Magnetic'].flatMap((kind) => COMPONENTS.map((component) => `${kind} field, ${component}`)),
  ...['pitch', 'roll', 'yaw'].map((axis) => `Rotational sensor, ${axis}`),
);

const OWN_USE = 'For the writer’s own use';
const INTERPOLATED = 16_384;

export const OPEN_GAIN_TYPES: CodeSpan[] = [{ from: 4, to: 32_767, meaning: OWN_USE }];
export const OPEN_SAMPLE_UNITS: CodeSpan[] = [{ from: 256, to: 32_767, meaning: OWN_USE }];
export const OPEN_SOURCE_TYPES: CodeSpan[] = [{ from: -32_768, to: -2, meaning: 'Other' }];
export const OPEN_TRACE_IDENTIFICATIONS: CodeSpan[] = [
  { from: 256, to: INTERPOLATED - 1, meaning: OWN_USE },
  { from: INTERPOLATED, to: 32_767, meaning: `Interpolated: its code plus ${INTERPOLATED}` },
];
