import { rowsAt } from '@/src/libs/columns';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import type { Inventory } from './inventory/Inventory';
import type { Segy } from './Segy';
import { decodeDetected } from './text/detectEncoding';
import { readTextRecord } from './text/readTextRecord';
import type { VerticalUnit } from './verticalUnit';

export interface UnitSuggestion {
  unit: VerticalUnit;
  /** In words for the user. */
  reason: string;
}

const DEPTH_DOMAIN_CODE = 25;
const TRACES_ASKED = 16;

const RADAR_TIME = /(pico|nano) ?seconds?/i;
const RADAR = /\bGPR\b|georadar|ground.penetrating/i;
// The word alone says nothing: most headers give a water, source or cable depth.
const DEPTH =
  /\bdepth\W{1,3}(interval|domain|migrat\w*|section|stack|conver\w*|volume|cube)|\b(domain|final|axis)\W{1,12}depth\b|\bPr?e?SDM\b/i;
const BACK_IN_TIME = /\b(to|domain)\W{1,12}time\b|\btime\W{1,3}domain/i;

/** The unit that a file's own headers point to, where that is not the standard's milliseconds. */
export async function suggestVerticalUnit(
  { source, layout }: Segy,
  inventory: Inventory,
): Promise<UnitSuggestion | null> {
  const text = decodeDetected(await readTextRecord(source, layout, 0)).replace(/_/g, ' ');
  const depthUnit = layout.lengthUnit ?? (/\b(feet|ft)\b/i.test(text) ? 'ft' : 'm');
  const asked = spreadIndexes(Math.min(inventory.count, inventory.chunkRows), TRACES_ASKED);
  const { traceId } = await rowsAt(inventory, ['traceId'], asked);
  if (traceId.includes(DEPTH_DOMAIN_CODE))
    return { unit: depthUnit, reason: 'The traces have identification code 25, for depth.' };

  const quoting = (unit: VerticalUnit, found: RegExpExecArray | null): UnitSuggestion | null =>
    found && { unit, reason: `The text header says “${found[0].replace(/\W+/g, ' ')}”.` };
  return (
    quoting('ns', RADAR_TIME.exec(text) ?? RADAR.exec(text)) ??
    (BACK_IN_TIME.test(text) ? null : quoting(depthUnit, DEPTH.exec(text)))
  );
}
