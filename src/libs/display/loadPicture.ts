import { sum } from 'd3-array';
import { LRUCache } from 'lru-cache';

import type { Job } from '@/src/utils/job';

import { type Amplitudes, createTally } from './Amplitudes';
import { buildTile, type Tile, type TileGeometry } from './buildTile';
import { createAmplitudeCorrector } from './createAmplitudeCorrector';
import { describeBlank } from './describeBlank';
import { type GainedSection, runFormat } from './readRuns';
import {
  type Area,
  bucketFor,
  cellsOf,
  overlaps,
  previewRegion,
  regionOf,
  SMALLEST_BUCKET,
} from './tileGrid';

export interface Textures<Texture> {
  upload(tile: Tile): Texture;
  release(texture: Texture): void;
}

/** A cell of the section and the best texture for it so far. */
export interface Patch<Texture> extends Area {
  tile: TileGeometry;
  texture: Texture;
}

/** What is on the screen, and how many rows share one of its physical pixels. */
export interface VisibleArea extends Area {
  rowsPerPixel: number;
}

export interface SectionPicture<Texture> extends GainedSection {
  /** Null while the section may yet turn out to be all zeros. A large section's are replaced once, when all is seen. */
  amplitudes(): Amplitudes | null;
  patches(): Patch<Texture>[];
  /** Whether everything in sight is drawn in full detail. */
  isSharp(): boolean;
  /**
   * Loads what is in sight, calling `onChange` whenever the picture changes, and then looks at any samples not yet seen.
   * A later call redirects the same work, and both resolve when it is done.
   */
  refine(visible: VisibleArea, onChange: () => void): Promise<void>;
  /** Releases all but the first picture, for while none of it is on screen. */
  rest(): void;
  /** Releases every texture. Cancel the job first. */
  dispose(): void;
}

/** Holds every tile of the largest window in full detail, so nothing in sight is ever evicted. */
export const TILE_CEILING_BYTES = 70_000_000;
/** Tiles out of sight go well before that, since each is held twice: in memory and on the GPU. */
export const OUT_OF_SIGHT_CEILING_BYTES = 40_000_000;

/** A redraw costs a slow GPU more than a tile costs to build. */
const TILES_PER_REDRAW = 4;

/**
 * Reads a first, coarse picture of a section and its amplitudes. The job also serves all later refining.
 * The ceilings fall steeply with the `sharers`, the pictures that are refined together, since each has its own canvas.
 */
export async function loadPicture<Texture>(
  gained: GainedSection,
  textures: Textures<Texture>,
  job: Job,
  sharers = 1,
): Promise<SectionPicture<Texture>> {
  type Stored = Pick<Patch<Texture>, 'tile' | 'texture'>;
  function store(built: Tile): Stored {
    const { texels, range, ...tile } = built;
    return { tile, texture: textures.upload(built) };
  }

  const { section } = gained;
  const cells = cellsOf(section, sharers);
  const whole = previewRegion(section);
  const tally = createTally(runFormat(gained, whole.rowStep));
  const coarse = await buildTile(gained, whole, 1, job, tally.add);
  const corrector = createAmplitudeCorrector(gained, whole, tally.amplitudes(), cells);
  let amplitudes: Amplitudes | null = null;
  async function takeAmplitudes(): Promise<void> {
    const found = corrector.amplitudes();
    amplitudes = found?.peak === 0 ? { ...found, blank: await describeBlank(gained, job) } : found;
  }
  await takeAmplitudes();
  const preview = store(coarse);

  const cache = new LRUCache<string, Stored>({
    maxSize: TILE_CEILING_BYTES,
    sizeCalculation: ({ tile }) => 4 * tile.width * tile.height,
    dispose: ({ texture }) => evicted.push(texture),
  });
  const evicted: Texture[] = [];
  const releaseEvicted = (): void => evicted.splice(0).forEach((texture) => textures.release(texture));
  const keyOf = (cell: Area, size: number): string =>
    `${cell.fromColumn} ${size > 1 ? 0 : cell.fromRow} ${size}`;
  const tileOf = (cell: Area, size: number): Stored | undefined =>
    size === 1 && corrector.isWhole ? preview : cache.peek(keyOf(cell, size));

  const buckets = new Set([1]);

  let bucket = 1;
  let inSight = cells;
  let notify = (): void => {};
  let working: Promise<void> | null = null;
  const missing = (): Area | undefined => inSight.find((cell) => !tileOf(cell, bucket));

  async function build(cell: Area, size: number): Promise<Tile> {
    const tile = await buildTile(gained, regionOf(section, cell, size), size, job);
    if (size === 1) return tile;
    const before = corrector.amplitudes();
    await corrector.finishCell(cell, tile.range, job);
    if (corrector.amplitudes() !== before) await takeAmplitudes();
    return tile;
  }

  // Each further canvas takes most of the room that there was for tiles out of sight.
  const spare = OUT_OF_SIGHT_CEILING_BYTES / sharers ** 3;
  function dropOutOfSight(): void {
    const wanted = new Set(inSight.map((cell) => keyOf(cell, bucket)));
    for (const key of [...cache.rkeys()]) {
      if (cache.calculatedSize > spare && !wanted.has(key)) cache.delete(key);
    }
  }

  async function work(): Promise<void> {
    for (let done = 1; ; done++) {
      const size = bucket;
      const cell = missing();
      const unseen = corrector.nextUnseen();
      if (cell) cache.set(keyOf(cell, size), store(await build(cell, size)));
      else if (unseen) await build(unseen, SMALLEST_BUCKET);
      else return;
      const isDue = cell ? !missing() || done % TILES_PER_REDRAW === 0 : !corrector.nextUnseen();
      if (!isDue) continue;
      dropOutOfSight();
      notify();
      // Only now has the screen been given patches without them.
      releaseEvicted();
    }
  }

  return {
    ...gained,
    amplitudes: () => amplitudes,
    isSharp: () => !missing(),
    patches() {
      const distance = (size: number): number => Math.abs(Math.log2(size / bucket));
      const nearestFirst = [...buckets].sort((a, b) => distance(a) - distance(b));
      return cells.map((cell) => ({
        ...cell,
        ...(nearestFirst.map((size) => tileOf(cell, size)).find(Boolean) ?? preview),
      }));
    },
    refine(visible, onChange) {
      const before = { bucket, isSharp: !missing() };
      inSight = cells.filter((cell) => overlaps(cell, visible));
      const bytes =
        4 * sum(inSight, (cell) => (cell.toColumn - cell.fromColumn) * (cell.toRow - cell.fromRow));
      bucket = Math.max(
        bucketFor(visible.rowsPerPixel),
        bytes > TILE_CEILING_BYTES / sharers ** 2 ? SMALLEST_BUCKET : 1,
      );
      buckets.add(bucket);
      for (const cell of inSight) cache.get(keyOf(cell, bucket));
      notify = onChange;
      if (bucket !== before.bucket || !missing() !== before.isSharp) notify();
      return (working ??= work().finally(() => (working = null)));
    },
    rest() {
      inSight = [];
      notify = () => {};
      cache.clear();
      releaseEvicted();
    },
    dispose() {
      cache.clear();
      evicted.push(preview.texture);
      releaseEvicted();
    },
  };
}
