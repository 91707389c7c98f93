import { least, mode } from 'd3-array';

import { isUniform } from '@/src/libs/columns';
import type { ByteMapping, HeaderTable, Inventory, Layout } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { bulkOf } from './bulk';
import { type CoordinateSystem, coordinateSystem, type Point } from './coordinateSystem';
import { areFloatBits, areLineNumbers, areTogether } from './falsePositions';
import { type Layer, LAYER_COLUMNS, LAYERS, midpointsOf, positionsOf, samplePositioned } from './positions';

/** What a file's positions are worth, before its kind is known. */
export interface JudgedPositions {
  layers: Layer[];
  floatLayers: Layer[];
  /** The layers that can be measured from. */
  trusted: Layer[];
  /** The first of those that moves through the file. */
  moving: Layer | null;
  /** Whether the mapped X and Y may be fitted to a grid, which would prove them. */
  mayFitGrid: boolean;
  coordinates: CoordinateSystem;
  isLocal: boolean;
}

const SAMPLE = 256;

/** Only a chunk that is zero throughout leads on to the next, and such a chunk costs little to load. */
async function isLayerSet(inventory: Inventory, layer: Layer, job: Job): Promise<boolean> {
  const names = LAYER_COLUMNS[layer];
  for (let number = 0; number * inventory.chunkRows < inventory.count; number++) {
    const chunk = await inventory.chunk(number, names);
    if (names.some((name) => chunk[name][0] !== 0 || !isUniform(chunk[name]))) return true;
    await job.checkpoint();
  }
  return false;
}

export function extentOfBulk(points: Point[]): number {
  const [east, north] = [0, 1].map((axis) => bulkOf(points.map((point) => point[axis])));
  return Math.hypot(east.high - east.low, north.high - north.low);
}

/** `doubtsCdp` says that revision 0 leaves the mapped bytes free, so the other positions must vouch for them. */
export async function judgePositions(
  inventory: Inventory,
  traces: HeaderTable,
  { layout, mapping, doubtsCdp }: { layout: Layout; mapping: ByteMapping; doubtsCdp: boolean },
  job: Job,
): Promise<JudgedPositions> {
  const layers: Layer[] = [];
  for (const layer of LAYERS) if (await isLayerSet(inventory, layer, job)) layers.push(layer);
  const floatLayers = layers.filter(
    (layer) =>
      (layer !== 'cdp' || ['signed', 'unsigned'].includes(mapping.x.type)) &&
      areFloatBits(positionsOf(traces, layer), traces.scalar),
  );
  const usable = layers.filter((layer) => !floatLayers.includes(layer));
  const mayFitGrid = usable.includes('cdp') && !(doubtsCdp && areLineNumbers(traces));
  const others = usable.filter((layer) => layer !== 'cdp');
  const isVouchedFor =
    !doubtsCdp ||
    others.length === 0 ||
    others.some((other) => areTogether(traces, positionsOf(traces, other))) ||
    (others.length === 2 && areTogether(traces, midpointsOf(traces)));
  const trusted = mayFitGrid && isVouchedFor ? usable : others;

  const samples = trusted.map((layer) => {
    const { x, y } = positionsOf(traces, layer);
    const rows = samplePositioned({ x, y }, SAMPLE);
    return { layer, rows, points: rows.map((row): Point => [x[row], y[row]]) };
  });
  const points = samples.flatMap((sample) => sample.points);
  const unitsCode = mode(samples[0]?.rows ?? [], (row) => traces.coordinateUnits[row]);
  const coordinates = coordinateSystem(unitsCode, layout.lengthUnit, points);
  const nearest = least(points, ([x, y]) => x * x + y * y);
  return {
    layers,
    floatLayers,
    trusted,
    moving: samples.find((sample) => extentOfBulk(sample.points) > 0)?.layer ?? null,
    mayFitGrid,
    coordinates,
    isLocal: coordinates.kind === 'length' && !!nearest && Math.hypot(...nearest) <= 2 * extentOfBulk(points),
  };
}
