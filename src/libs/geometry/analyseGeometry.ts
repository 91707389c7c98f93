import { range } from 'd3-array';

import { pickRows } from '@/src/libs/columns';
import {
  type ByteMapping,
  DEFAULT_MAPPING,
  type HeaderTable,
  type Inventory,
  isSameField,
  isShotKey,
  type MappedField,
  type Segy,
} from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { toPlane } from './coordinateSystem';
import { describeGrid } from './describeGrid';
import { fitGrid } from './fitGrid';
import { type JudgedPositions, judgePositions } from './judgePositions';
import { weighEvidence } from './kinds/Evidence';
import { inferKind, type Reading } from './kinds/inferKind';
import { SHOT_KEYS } from './kinds/keys';
import type { Kind } from './kinds/KINDS';
import { isGrid } from './numbering/Axis';
import { findRepeats, type Repeats } from './numbering/findRepeats';
import { type Numbered, numberTraces } from './numbering/numberTraces';
import { placeTraces } from './numbering/placeTraces';
import { navigate, type Navigation } from './path/navigate';
import type { Layer } from './positions';
import { sampleTraces, type TraceSample } from './sampleTraces';
import type { MappingSuggestion } from './suggest/Proposal';
import { suggestMapping } from './suggest/suggestMapping';
import type { FittedGrid, Survey } from './Survey';

/** The survey, and the working behind it that the checks need. */
export interface Geometry extends Pick<Numbered, 'bins' | 'gaps'> {
  survey: Survey;
  suggestion: MappingSuggestion | null;
  sample: TraceSample;
  repeats: Repeats | null;
  /** Null for data that follow no line. */
  navigation: Navigation | null;
}

export interface GeometryOptions {
  mapping: ByteMapping;
  /** Null to infer it. */
  kind: Kind | null;
}

async function gridOf(
  traces: HeaderTable,
  numbered: Numbered,
  { mayFitGrid, coordinates }: JudgedPositions,
  job: Job,
): Promise<FittedGrid | null> {
  const { numbering } = numbered;
  if (!mayFitGrid || numbering?.rows.key !== 'inline' || !isGrid(numbering)) return null;
  const cells = placeTraces(traces, numbered);
  const rows = range(traces.count).filter((row) => cells[row] >= 0);
  const placed = pickRows(traces, ['inline', 'crossline', 'x', 'y'], rows);
  const transform = fitGrid({ ...placed, ...(await toPlane(coordinates, placed, job)) }, numbering);
  return transform && describeGrid(transform, numbering, coordinates);
}

function mainLayersOf({ kind, numbering }: Numbered, judged: JudgedPositions, hasGrid: boolean): Layer[] {
  const { trusted, moving } = judged;
  const spread = trusted.filter((layer) => layer !== 'cdp');
  if (kind === 'shots' && spread.length > 0) return spread;
  if (kind === 'line' || (kind === 'unknown' && !numbering)) return moving ? [moving] : trusted.slice(0, 1);
  return hasGrid || trusted.includes('cdp') ? ['cdp'] : spread;
}

/** The layer whose path is followed: a line's own, or the sources of numbered shots. */
function pathLayerOf({ kind, numbering, mainLayers }: Survey): Layer | undefined {
  if (kind === 'line') return mainLayers[0];
  if (kind === 'shots') return mainLayers.find((layer) => numbering && layer === 'source');
  return mainLayers.find((layer) => kind === 'gathers' && layer === 'cdp' && numbering && !isGrid(numbering));
}

/** `inventory` may stop short of the file's end. */
export async function analyseGeometry(
  segy: Segy,
  inventory: Inventory,
  { mapping, kind: chosen }: GeometryOptions,
  job: Job,
): Promise<Geometry> {
  const { layout } = segy;
  const isFree = (name: MappedField): boolean =>
    layout.revision === 0 && isSameField(mapping[name], DEFAULT_MAPPING[name]);
  const doubtsCdp = isFree('x') || isFree('y');
  const isPartial = layout.traceCountIsLowerBound || inventory.count < layout.traceCount;

  const sample = await sampleTraces(inventory, job);
  await job.checkpoint();
  const judged = await judgePositions(inventory, sample.live, { layout, mapping, doubtsCdp }, job);
  await job.checkpoint();
  const evidence = weighEvidence(sample, judged);
  await job.checkpoint();
  const context = {
    doubtsLineNumbers: isFree('inline') && isFree('crossline'),
    isMappedToShots: isShotKey(mapping),
    hasMovingPosition: judged.moving !== null,
  };
  const number = (reading: Reading): Promise<Numbered> =>
    numberTraces(
      inventory,
      reading,
      { sample, evidence, isPartial, isChosen: chosen !== null },
      job.part(0, 0.6),
    );

  let numbered = await number(inferKind(evidence, context, chosen));
  let grid = await gridOf(sample.traces, numbered, judged, job);
  if (
    !chosen &&
    !grid &&
    context.isMappedToShots &&
    numbered.kind !== 'shots' &&
    evidence.varies('channel')
  ) {
    numbered = await number({
      kind: 'shots',
      keys: SHOT_KEYS,
      reason: 'It is mapped by field record and channel.',
    });
  }
  await job.checkpoint();

  const proposal = await suggestMapping(
    segy,
    mapping,
    { sample, judged, numbered, hasGrid: grid !== null },
    job,
  );
  if (proposal?.disownsNumbers && !chosen) {
    numbered = await number({ kind: 'volume', keys: null, reason: 'Numbers at other bytes form a grid.' });
    grid = null;
  }

  const { bins, gaps, ...numbers } = numbered;
  const survey: Survey = {
    ...numbers,
    isKindChosen: chosen !== null,
    traces: inventory.count,
    dataTraces: bins.dataTraces,
    auxiliaryTraces: bins.auxiliaryTraces,
    unnumberedTraces: inventory.count - bins.dataTraces - bins.auxiliaryTraces,
    isPartial,
    grid,
    line: null,
    coordinates: judged.coordinates,
    isLocal: judged.isLocal,
    layers: judged.layers,
    mainLayers: mainLayersOf(numbered, judged, grid !== null),
    floatLayers: judged.floatLayers,
    possiblyUnassigned: {
      inline: isFree('inline'),
      crossline: isFree('crossline'),
      coordinates: doubtsCdp && !grid,
    },
  };
  const layer = pathLayerOf(survey);
  const navigation = layer ? await navigate(inventory, survey, layer, sample.live, job.part(0.6, 0.8)) : null;
  return {
    survey: { ...survey, line: navigation?.line ?? null },
    suggestion: proposal && { mapping: proposal.mapping, reasons: proposal.reasons },
    sample,
    bins,
    gaps,
    repeats: await findRepeats(inventory, survey, bins, job.part(0.8, 1)),
    navigation,
  };
}
