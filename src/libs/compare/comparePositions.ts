import type { AnalysedFile } from '@/src/libs/analysis';
import {
  type CoordinateSystem,
  type Layer,
  LAYER_COLUMNS,
  lengthScale,
  type Places,
  type Positions,
  type Survey,
  toPlane,
} from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';
import { median } from '@/src/utils/quantile';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { loadColumn } from './loadColumn';
import type { Matching, Pair } from './matchTraces';
import { placesOf } from './placesOf';

/** How one kind of position differs between matched traces. Distances are B minus A, in A's unit. */
export interface Movement {
  layers: Pair<Layer>;
  moved: Places;
  /** Over the traces that moved. */
  medianDx: number;
  medianDy: number;
  furthest: number;
  /** Traces that have the position in one file only. */
  unset: number;
}

/** Less than the finest scalar can store. */
const LEAST_MOVE = 5e-5;
const MOST_SAMPLED = 2001;

/** The kinds of position that both have, the main ones first. Failing that, the main one of each. */
function layersToCompare(surveys: Survey[]): Pair<Layer>[] {
  const [a, b] = surveys.map(({ mainLayers, layers, floatLayers }) =>
    [...new Set([...mainLayers, ...layers])].filter(
      (one) => layers.includes(one) && !floatLayers.includes(one),
    ),
  );
  const shared = a.filter((layer) => b.includes(layer)).map((layer): Pair<Layer> => [layer, layer]);
  return shared.length === 0 && a.length > 0 && b.length > 0 ? [[a[0], b[0]]] : shared;
}

async function positionsOn(plane: CoordinateSystem, file: AnalysedFile, layer: Layer, job: Job) {
  const [xName, yName] = LAYER_COLUMNS[layer];
  const positions: Positions = {
    x: await loadColumn(file.inventory, xName, job),
    y: await loadColumn(file.inventory, yName, job),
  };
  return toPlane({ ...file.analysis.survey.coordinates, centre: plane.centre }, positions, job);
}

async function measureMovement(
  files: Pair<AnalysedFile>,
  layers: Pair<Layer>,
  { matched: [inA, inB], partners }: Matching,
  job: Job,
): Promise<Movement> {
  const [plane, other] = files.map(({ analysis }) => analysis.survey.coordinates);
  const a = await positionsOn(plane, files[0], layers[0], job.part(0, 0.3));
  const b = await positionsOn(plane, files[1], layers[1], job.part(0.3, 0.6));
  const scale = lengthScale(other.lengthUnit, plane.lengthUnit);

  const marks = new Int8Array(partners[0].length);
  const movedPairs = new Int32Array(inA.length);
  let [count, unset, furthestSquared] = [0, 0, 0];
  await inSlices(job, inA.length, (from, to) => {
    for (let pair = from, { x: xA, y: yA } = a, { x: xB, y: yB } = b; pair < to; pair++) {
      const one = inA[pair];
      const partner = inB[pair];
      const dx = xB[partner] * scale - xA[one];
      const dy = yB[partner] * scale - yA[one];
      const squared = dx * dx + dy * dy;
      if (squared < LEAST_MOVE * LEAST_MOVE) continue;
      if ((xA[one] === 0 && yA[one] === 0) || (xB[partner] === 0 && yB[partner] === 0)) unset++;
      else {
        marks[one] = -1;
        movedPairs[count++] = pair;
        if (squared > furthestSquared) furthestSquared = squared;
      }
    }
  });
  const some = spreadIndexes(count, MOST_SAMPLED).map((at) => movedPairs[at]);
  const [medianDx, medianDy] = (['x', 'y'] as const).map(
    (axis) => median(some, (pair) => b[axis][inB[pair]] * scale - a[axis][inA[pair]]) ?? 0,
  );
  const moved = await placesOf(files[0], marks, job.part(0.6, 1));
  return { layers, moved, medianDx, medianDy, furthest: Math.sqrt(furthestSquared), unset };
}

/** A movement for each kind of position, or why there is none to measure. */
export async function comparePositions(
  files: Pair<AnalysedFile>,
  matching: Matching,
  job: Job,
): Promise<Movement[] | string> {
  const surveys = files.map(({ analysis }) => analysis.survey);
  const pairs = layersToCompare(surveys);
  if (pairs.length === 0) return 'they are not in both files';
  const [isLengthA, isLengthB] = surveys.map(({ coordinates }) => coordinates.kind === 'length');
  if (isLengthA !== isLengthB) return 'one file has degrees and the other X and Y';
  const movements: Movement[] = [];
  for (const [at, layers] of pairs.entries())
    movements.push(
      await measureMovement(files, layers, matching, job.part(at / pairs.length, (at + 1) / pairs.length)),
    );
  return movements;
}
