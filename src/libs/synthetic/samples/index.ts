import { writeGathers } from './writeGathers';
import { writeReprocessed } from './writeReprocessed';
import { writeShots } from './writeShots';
import { writeStack } from './writeStack';

/** The writer of each file in assets/samples. */
export const SAMPLE_WRITERS: Record<string, () => Uint8Array> = {
  'stack.sgy': writeStack,
  'reprocessed.sgy': writeReprocessed,
  'gathers.sgy': writeGathers,
  'shots.sgy': writeShots,
};
