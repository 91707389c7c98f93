import {
  type ByteMapping,
  isSameField,
  MAPPED_FIELDS,
  readTextRecord,
  type Segy,
  textLines,
} from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { areLineNumbers } from '../falsePositions';
import { fitGrid } from '../fitGrid';
import { samplePositioned } from '../positions';
import type { Survey } from '../Survey';
import { type CoordinateChoice, coordinateChoices, likeliestCoordinates } from './coordinateChoices';
import { explainCoordinates, explainLines } from './explainSuggestion';
import { gridChoices, gridlessChoice, type LineChoice, tryLines } from './lineChoices';
import { namedBytes } from './namedBytes';
import { sampleHeaders } from './sampleHeaders';

export interface MappingSuggestion {
  mapping: ByteMapping;
  /** Why, in words for the user. */
  reasons: string[];
}

const MOST_GRIDS_FITTED = 6;

/** The coordinates that are not just these line numbers again. */
function apartFrom(lines: LineChoice | null, coordinates: CoordinateChoice[]): CoordinateChoice[] {
  if (!lines) return coordinates;
  const taken = [lines.inline.startByte, lines.crossline.startByte];
  return coordinates.filter(({ x, y, positions }) => {
    const isRepeat = areLineNumbers({ ...lines.numbers, ...positions }, samplePositioned(positions, 16));
    return !isRepeat && !taken.includes(x.startByte) && !taken.includes(y.startByte);
  });
}

async function firstFitted(
  grids: LineChoice[],
  coordinates: CoordinateChoice[],
  job: Job,
): Promise<{ lines: LineChoice; positions: CoordinateChoice } | null> {
  for (const lines of grids.slice(0, MOST_GRIDS_FITTED)) {
    for (const positions of apartFrom(lines, coordinates).filter(({ varies }) => varies)) {
      if (fitGrid({ ...lines.numbers, ...positions.positions }, lines.bins)) return { lines, positions };
      await job.checkpoint();
    }
  }
  return null;
}

/** A mapping that explains the headers better than the one in use, or null. It keeps what it cannot improve. */
export async function suggestMapping(
  segy: Segy,
  current: ByteMapping,
  survey: Survey,
  job: Job,
): Promise<MappingSuggestion | null> {
  if (survey.grid || survey.dataTraces === 0) return null;
  const { source, layout } = segy;
  const named = namedBytes(textLines(await readTextRecord(source, layout, 0), layout.textEncoding));
  const sample = await sampleHeaders(segy, current, job);
  const coordinates = coordinateChoices(sample, current, named);

  // Line numbers that work are only given up for ones that the coordinates prove.
  const currentLines = await tryLines(sample, [current.inline, current.crossline], named, job);
  const keepsLines =
    currentLines !== null || (survey.numbering?.isGathers && survey.numbering.shape !== 'sparse');
  const grids = await gridChoices(sample, current, named, job);
  const fitted = await firstFitted(currentLines ? [currentLines, ...grids] : grids, coordinates, job);
  const lines =
    fitted?.lines ?? (keepsLines ? null : ((await gridlessChoice(sample, current, named, job)) ?? grids[0]));
  const positions =
    fitted?.positions ??
    likeliestCoordinates(
      apartFrom(lines ?? currentLines, coordinates),
      survey.possiblyUnassigned.coordinates,
    );
  // Extension 1 can hold positions that the standard header, and so the sample, lacks.
  const newPositions =
    positions?.isCurrent || (layout.hasExtension && survey.layers.includes('cdp')) ? undefined : positions;

  const mapping: ByteMapping = {
    ...current,
    ...(lines && { inline: lines.inline, crossline: lines.crossline }),
    ...(newPositions && { x: newPositions.x, y: newPositions.y }),
  };
  const changed = MAPPED_FIELDS.filter((name) => !isSameField(mapping[name], current[name]));
  if (changed.length === 0) return null;
  const changesLines = lines && (changed.includes('inline') || changed.includes('crossline'));
  const reasons = [
    ...(changesLines ? explainLines(lines, named, fitted !== null, sample.weight === 1) : []),
    ...(positions && (newPositions || fitted) ? [explainCoordinates(positions, fitted !== null)] : []),
  ];
  return { mapping, reasons };
}
