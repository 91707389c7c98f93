import type { Check } from '../Check';
import { amplitude } from './amplitude';
import { clipping } from './clipping';
import { coordScalar } from './coordScalar';
import { coordZero } from './coordZero';
import { deadTraces } from './deadTraces';
import { duplicateIlXl } from './duplicateIlXl';
import { foldSpread } from './foldSpread';
import { formatSupport } from './formatSupport';
import { gridFit } from './gridFit';
import { ilXlGaps } from './ilXlGaps';
import { lineNumbers } from './lineNumbers';
import { loadSheet } from './loadSheet';
import { navigation } from './navigation';
import { nonFinite } from './nonFinite';
import { offsets } from './offsets';
import { sampleCount } from './sampleCount';
import { sampleInterval } from './sampleInterval';
import { zeroTraces } from './zeroTraces';

export type AnyCheck = Check<'file'> | Check<'headers'> | Check<'samples'>;

/** Every check, in the order in which findings of one severity are shown. */
export const CHECKS: AnyCheck[] = [
  loadSheet,
  formatSupport,
  sampleInterval,
  sampleCount,
  lineNumbers,
  duplicateIlXl,
  ilXlGaps,
  foldSpread,
  coordZero,
  coordScalar,
  gridFit,
  navigation,
  offsets,
  deadTraces,
  nonFinite,
  zeroTraces,
  amplitude,
  clipping,
];

export function findCheck(id: string): AnyCheck | undefined {
  return CHECKS.find((check) => check.id === id);
}
