import type { Inventory, InventoryColumn } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { fewOf } from '../bulk';
import type { Evidence } from '../kinds/Evidence';
import type { Reading } from '../kinds/inferKind';
import { keyColumns } from '../kinds/keys';
import { LAYER_COLUMNS } from '../positions';
import type { TraceSample } from '../sampleTraces';
import type { Survey } from '../Survey';
import { areGathers } from './areGathers';
import { type Axes, type Cell, cellCount, isGrid, numbersOf } from './Axis';
import { type Bins, binTraces } from './binTraces';
import { findGaps } from './findGaps';
import { findLostChannels, type LostChannels } from './findLostChannels';
import { foldStatistics } from './foldStatistics';
import { collectPlaces, MOST_LISTED, type Places } from './groupPlaces';
import { measureAxes } from './measureAxes';

export interface Gaps {
  holes: Places;
  /** The cells beyond a ragged outline, and the first of them. */
  outside: number;
  outsideCells: Cell[];
  /** Only for shots. */
  lost: LostChannels | null;
}

/** The traces laid out by the keys of their kind. */
export interface Numbered extends Pick<
  Survey,
  'kind' | 'kindReason' | 'keys' | 'numbering' | 'hasOnlyAuxiliary' | 'toldApartBy'
> {
  bins: Bins;
  /** Null when they cannot be told. */
  gaps: Gaps | null;
}

interface Context {
  sample: TraceSample;
  evidence: Evidence;
  isPartial: boolean;
  /** The user has set the kind. */
  isChosen: boolean;
}

const SPREAD = [...LAYER_COLUMNS.source, ...LAYER_COLUMNS.receiver];
/** Line numbers that fill less of their grid than this are probably something else. */
const LEAST_FILL = 0.01;

async function gapsOf(
  axes: Axes,
  bins: Bins,
  isShots: boolean,
  isPartial: boolean,
  job: Job,
): Promise<Gaps | null> {
  const holes = collectPlaces(axes, cellCount(axes));
  const hole = (cell: number): void => holes.add(cell, cell, 0);
  const gaps = { outside: 0, outsideCells: [] as Cell[] };
  const outside = (cell: number): void => {
    if (gaps.outside++ < MOST_LISTED) gaps.outsideCells.push(numbersOf(axes, cell));
  };
  const lost = isShots ? await findLostChannels(axes, bins, isPartial, hole, job) : null;
  const isTold = isShots ? lost !== null : await findGaps(axes, bins, isPartial, { hole, outside }, job);
  await job.checkpoint();
  return isTold ? { ...gaps, holes: holes.places(), lost } : null;
}

export async function numberTraces(
  inventory: Inventory,
  reading: Reading,
  { sample, evidence, isPartial, isChosen }: Context,
  job: Job,
): Promise<Numbered> {
  let { kind, reason, keys } = reading;
  const hasOnlyAuxiliary = sample.isAllAuxiliary;
  if (keys && !evidence.isSet(...keyColumns(keys)) && !evidence.varies(...keyColumns(keys))) keys = null;
  let axes = await measureAxes(inventory, { keys, hasOnlyAuxiliary }, sample, job.part(0, 0.4));
  const bin = (): Promise<Bins> =>
    binTraces(inventory, { keys, numbering: axes, hasOnlyAuxiliary }, job.part(0.4, 0.7));
  let bins = await bin();
  if (axes && (bins.count === 0 || (kind !== 'shots' && bins.count < LEAST_FILL * cellCount(axes)))) {
    axes = null;
    bins = await bin();
  }

  const isStackOrGathers = !isChosen && (kind === 'volume' || kind === 'line');
  const mayRepeat = bins.dataTraces > bins.count && kind !== 'shots';
  const liesApart = mayRepeat && evidence.liesApart;
  if (isStackOrGathers && axes) {
    if (isGrid(axes)) kind = 'volume';
    const placing = { keys, numbering: axes, hasOnlyAuxiliary };
    if (await areGathers(inventory, placing, bins, isPartial, job.part(0.7, 0.9))) {
      [kind, reason] = ['gathers', `${reason} Most bins hold several offsets.`];
    } else if (liesApart && bins.dataTraces - bins.count > fewOf(bins.count) && bins.dataTraces > 2) {
      [kind, reason] = ['gathers', `${reason} Some bins hold several sources and receivers.`];
    }
  }
  let toldApartBy: InventoryColumn[] = liesApart ? SPREAD : [];
  if (kind === 'shots') {
    // The components of one receiver may share a channel number, and each cable or node may count its own from 1.
    const countsAfresh = bins.dataTraces >= 1.5 * bins.count && evidence.spreadsFromSource;
    toldApartBy = ['traceId', ...(countsAfresh ? LAYER_COLUMNS.receiver : [])];
  } else if (kind === 'gathers' || (!axes && evidence.varies('offset')))
    toldApartBy = ['offset', ...SPREAD, 'traceId'];

  const gaps = axes && (await gapsOf(axes, bins, kind === 'shots', isPartial, job));
  return {
    kind,
    kindReason: reason,
    keys,
    hasOnlyAuxiliary,
    toldApartBy,
    bins,
    gaps,
    numbering: axes && {
      ...axes,
      binCount: bins.count,
      missing: gaps && { holes: gaps.holes.count, outside: gaps.outside },
      fold: await foldStatistics(bins, job),
    },
  };
}
