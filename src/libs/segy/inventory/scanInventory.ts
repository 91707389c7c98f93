import { isConstant } from '@/src/utils/isConstant';
import type { Job } from '@/src/utils/job';

import { extendedTwinOf } from '../fields/extensionFields';
import type { FieldPosition } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import { applyScalar } from '../scalars';
import type { Segy } from '../Segy';
import { type ByteMapping, isFloatType, positionOf } from './byteMapping';
import { forEachHeaderBlock, type HeaderBlock, scannedCount } from './headerBlocks';
import { createInventory, type Inventory, INVENTORY_COLUMNS, type InventoryColumn } from './Inventory';
import { readColumn } from './readColumn';

type Positions = Record<InventoryColumn, FieldPosition>;

const COORDINATE_PAIRS: InventoryColumn[][] = [
  ['x', 'y'],
  ['sourceX', 'sourceY'],
  ['receiverX', 'receiverY'],
];
const COORDINATES = COORDINATE_PAIRS.flat();
// Extension 1 replaces a position as a pair, since either half of a real position may be zero.
const EXTENDABLE: InventoryColumn[][] = [
  ...COORDINATE_PAIRS,
  ['offset'],
  ['statedSamples'],
  ['statedInterval'],
];

function positionsOf(mapping: ByteMapping): Positions {
  return {
    ...TRACE_FIELDS,
    inline: positionOf(mapping.inline),
    crossline: positionOf(mapping.crossline),
    x: positionOf(mapping.x),
    y: positionOf(mapping.y),
    scalar: positionOf(mapping.scalar),
    statedSamples: TRACE_FIELDS.samples,
    statedInterval: TRACE_FIELDS.sampleInterval,
  };
}

function scaleAll(values: Float64Array, scalar: number): void {
  const count = values.length;
  const size = Math.abs(scalar);
  if (size === 0 || size === 1) return;
  if (scalar < 0) for (let index = 0; index < count; index++) values[index] /= size;
  else for (let index = 0; index < count; index++) values[index] *= size;
}

function scaleEach(values: Float64Array, scalars: Float64Array): void {
  for (let index = 0; index < values.length; index++)
    values[index] = applyScalar(values[index], scalars[index]);
}

function applyExtension(
  block: HeaderBlock,
  positions: Positions,
  group: InventoryColumn[],
  into: Inventory,
): void {
  const twins = group.flatMap((name) => extendedTwinOf(positions[name]) ?? []);
  if (twins.length < group.length) return;
  const extended = twins.map(() => new Float64Array(block.count));
  const isUnset = twins.map(
    (twin, part) => readColumn(block, twin, extended[part]) && extended[part][0] === 0,
  );
  if (isUnset.every(Boolean)) return;
  const [first, second = first] = extended;
  const [intoFirst, intoSecond = intoFirst] = group.map((name) => into[name]);
  for (let index = 0; index < block.count; index++) {
    if (first[index] === 0 && second[index] === 0) continue;
    intoFirst[index] = first[index];
    intoSecond[index] = second[index];
  }
}

/** The inventory of the headers in one block, read into `into`. */
export function readInventory(
  block: HeaderBlock,
  mapping: ByteMapping,
  into: Inventory = createInventory(block.count, () => new Float64Array(block.count)),
): Inventory {
  const positions = positionsOf(mapping);
  const constant = new Set(
    INVENTORY_COLUMNS.filter((name) => readColumn(block, positions[name], into[name])),
  );

  for (const name of ['inline', 'crossline'] as const) {
    if (isFloatType(mapping[name].type)) into[name].set(into[name].map((value) => Math.round(value) || 0));
  }
  const hasOneScalar = constant.has('scalar') || isConstant(into.scalar);
  for (const name of COORDINATES) {
    if (!hasOneScalar) scaleEach(into[name], into.scalar);
    else if (constant.has(name)) into[name].fill(applyScalar(into[name][0], into.scalar[0]));
    else scaleAll(into[name], into.scalar[0]);
  }
  if (block.hasExtension) for (const group of EXTENDABLE) applyExtension(block, positions, group, into);
  return into;
}

export async function scanInventory(segy: Segy, mapping: ByteMapping, job: Job): Promise<Inventory> {
  const count = scannedCount(segy);
  const inventory = createInventory(count, () => new Float64Array(count));
  await forEachHeaderBlock(segy, job, (block, first) => {
    const part = createInventory(block.count, (name) => inventory[name].subarray(first, first + block.count));
    readInventory(block, mapping, part);
  });
  return inventory;
}
