import { constantColumn, createTable } from '@/src/libs/columns';
import { isConstant } from '@/src/utils/isConstant';
import type { Job } from '@/src/utils/job';

import { extendedTwinOf } from '../fields/extensionFields';
import type { FieldPosition } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import { applyScalar } from '../scalars';
import type { Segy } from '../Segy';
import { type ByteMapping, isFloatType, positionOf } from './byteMapping';
import { forEachHeaderBlock, type HeaderBlock } from './headerBlocks';
import { type HeaderTable, INVENTORY_COLUMNS, type InventoryColumn } from './Inventory';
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
  ['record'],
  ['cdp'],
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
  into: HeaderTable,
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

/** Reads a block's headers into `into`. Gives the columns that are known to hold one value throughout. */
function readInto(block: HeaderBlock, mapping: ByteMapping, into: HeaderTable): Set<InventoryColumn> {
  const positions = positionsOf(mapping);
  const constant = new Set(
    INVENTORY_COLUMNS.filter((name) => readColumn(block, positions[name], into[name])),
  );

  for (const name of ['inline', 'crossline'] as const) {
    if (isFloatType(mapping[name].type)) into[name].set(into[name].map((value) => Math.round(value) || 0));
  }
  function scale(names: InventoryColumn[], scalars: Float64Array, hasOneScalar: boolean): void {
    for (const name of names) {
      if (constant.has(name) && (hasOneScalar || into[name][0] === 0))
        into[name].fill(applyScalar(into[name][0], scalars[0]));
      else if (hasOneScalar) scaleAll(into[name], scalars[0]);
      else {
        scaleEach(into[name], scalars);
        constant.delete(name);
      }
    }
  }
  scale(COORDINATES, into.scalar, constant.has('scalar') || isConstant(into.scalar));
  if (!constant.has('shotpoint') || into.shotpoint[0] !== 0) {
    const scalars = new Float64Array(block.count);
    scale(['shotpoint'], scalars, readColumn(block, TRACE_FIELDS.shotpointScalar, scalars));
  }
  for (const group of block.hasExtension ? EXTENDABLE : []) {
    applyExtension(block, positions, group, into);
    for (const name of group) constant.delete(name);
  }
  return constant;
}

/** The inventory of the headers in one block. */
export function readInventory(block: HeaderBlock, mapping: ByteMapping): HeaderTable {
  const rows = createTable(INVENTORY_COLUMNS, block.count);
  readInto(block, mapping, rows);
  return rows;
}

/** The inventory of `count` traces from `first`. */
export async function scanInventory(
  segy: Segy,
  mapping: ByteMapping,
  first: number,
  count: number,
  job: Job,
): Promise<HeaderTable> {
  const rows = createTable(INVENTORY_COLUMNS, count);
  const unchanging = new Set(INVENTORY_COLUMNS);
  await forEachHeaderBlock(segy, first, count, job, (block, row) => {
    const part = createTable(INVENTORY_COLUMNS, block.count, (name) =>
      rows[name].subarray(row, row + block.count),
    );
    const constant = readInto(block, mapping, part);
    for (const name of unchanging)
      if (!constant.has(name) || part[name][0] !== rows[name][0]) unchanging.delete(name);
  });
  for (const name of unchanging) rows[name] = constantColumn(rows[name][0], count);
  return rows;
}
