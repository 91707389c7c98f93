import { type ByteMapping, isSameField, type Segy } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { areLineNumbers } from '../falsePositions';
import { fitGrid } from '../fitGrid';
import { type GridFit, squareness } from '../gridTransform';
import { type CoordinateChoice, coordinateChoices } from './coordinateChoices';
import { explainCoordinates, explainLines } from './explainSuggestion';
import { countNamed, type LineChoice, lineChoices, tellsTracesApart } from './lineChoices';
import type { NamedBytes } from './namedBytes';
import { type AsMapped, type Change, isMappedGrid } from './Proposal';
import { sampleFields } from './sampleFields';

const MOST_PAIRS_TRIED = 8;
/** Fewer lines than this may as well be the components of a receiver. */
const LEAST_UNPROVEN_LINES = 4;

/** A bent or noisy line fits some skewed grid by chance, but not a square one closely. */
const isClear = (fit: GridFit): boolean => squareness(fit) > 0.99 && fit.scatter < 0.1;

async function firstFitted(
  grids: LineChoice[],
  coordinates: CoordinateChoice[],
  mustBeClear: boolean,
  job: Job,
) {
  for (const lines of grids) {
    const numbers = { inline: lines.inline.numbers, crossline: lines.crossline.numbers };
    const taken = [lines.inline, lines.crossline].map(({ field }) => field.startByte);
    for (const choice of coordinates) {
      const placed = { ...numbers, ...choice.positions };
      if (taken.includes(choice.x.startByte) || taken.includes(choice.y.startByte) || areLineNumbers(placed))
        continue;
      const fit = fitGrid(placed, { rows: lines.inline, columns: lines.crossline });
      if (fit && (!mustBeClear || isClear(fit))) return { lines, positions: choice };
      await job.checkpoint();
    }
  }
  return null;
}

/** Looks through the sampled headers for line numbers that form a grid, and for coordinates that fit it. */
export async function searchFields(
  segy: Segy,
  current: ByteMapping,
  named: NamedBytes,
  { sample, judged, numbered }: AsMapped,
  job: Job,
): Promise<Change> {
  const { kind, numbering, bins } = numbered;
  const tellsApart = numbering !== null && (kind === 'gathers' || bins.count > bins.dataTraces / 2);
  const isSoundGrid = tellsApart && isMappedGrid(numbered);
  // Numbers that explain the file are only given up for ones that the coordinates prove.
  const isExplained = tellsApart || kind === 'shots' || (kind === 'line' && !numbering);

  const fields = await sampleFields(segy, sample, job);
  const coordinates = coordinateChoices(fields, current, named);
  const grids: LineChoice[] = [];
  for (const choice of (await lineChoices(fields, current, named, job)).slice(0, 4 * MOST_PAIRS_TRIED)) {
    if (grids.length < MOST_PAIRS_TRIED && tellsTracesApart(choice, fields)) grids.push(choice);
    await job.checkpoint();
  }
  const fitted = await firstFitted(grids, coordinates, tellsApart && !numbering.rows.key, job);

  const isLikely = (choice: LineChoice): boolean =>
    countNamed(choice, named) === 2 ||
    (!isExplained && Math.min(choice.inline.lines, choice.crossline.lines) >= LEAST_UNPROVEN_LINES);
  const lines = fitted?.lines ?? (isSoundGrid ? undefined : grids.find(isLikely));
  const wanted =
    fitted?.positions ?? coordinates.find(({ isNamed, isFloat }) => !judged.moving && (isNamed || isFloat));
  // Extension 1 can hold positions that the standard header, and so the sample, lacks.
  const positions = segy.layout.hasExtension && judged.layers.includes('cdp') ? undefined : wanted;

  const isNew =
    lines &&
    !(
      isSameField(lines.inline.field, current.inline) && isSameField(lines.crossline.field, current.crossline)
    );
  return {
    fields: {
      ...(lines && { inline: lines.inline.field, crossline: lines.crossline.field }),
      ...(positions && { x: positions.x, y: positions.y }),
    },
    reasons: [
      isNew && explainLines(lines, sample.weight === 1),
      isNew && countNamed(lines, named) > 0 && 'The textual header names these bytes.',
      positions && (fitted || !positions.isCurrent) && explainCoordinates(positions, fitted !== null),
    ].filter((reason) => typeof reason === 'string'),
    isProven: fitted ? !isSoundGrid : !isExplained,
  };
}
