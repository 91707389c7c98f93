import type { ByteSource } from '@/src/utils/byteSource';
import { isConstant } from '@/src/utils/isConstant';
import type { Job } from '@/src/utils/job';

import type { ByteMapping } from './inventory/byteMapping';
import type { Inventory } from './inventory/Inventory';
import { scanInventory } from './inventory/scanInventory';
import type { LayoutOverrides } from './layout/LayoutOverrides';
import { chooseDecoding } from './samples';
import { openSegy, type Segy } from './Segy';

export interface ScannedSegy {
  segy: Segy;
  inventory: Inventory;
}

/** Opens a file and scans its trace headers, or throws `NotSegyError`. */
export async function scanSegy(
  source: ByteSource,
  mapping: ByteMapping,
  job: Job,
  overrides: LayoutOverrides = {},
  decode: boolean = false,
): Promise<ScannedSegy> {
  async function open(part: Job, lengthsVary?: boolean): Promise<Segy> {
    const opened = await openSegy(source, overrides, part, lengthsVary);
    const isFormatGiven = overrides.formatCode !== undefined;
    return { ...opened, layout: await chooseDecoding(opened, { decode, isFormatGiven }, part) };
  }
  const segy = await open(job.part(0, 0.3));
  const inventory = await scanInventory(segy, mapping, job.part(segy.traces ? 0.3 : 0, 1));
  if (segy.traces || isConstant(inventory.statedSamples)) return { segy, inventory };

  // A longer and a shorter trace can cancel out between the few headers that opening looks at.
  const walked = await open(job.part(1, 1), true);
  if (!walked.traces) return { segy, inventory };
  return { segy: walked, inventory: await scanInventory(walked, mapping, job.part(1, 1)) };
}
