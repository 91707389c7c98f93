import { type ByteMapping, isSameField, MAPPED_FIELDS, type Segy } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { areLineNumbers } from '../falsePositions';
import { fitGrid } from '../fitGrid';
import type { JudgedPositions } from '../judgePositions';
import { isGrid } from '../numbering/Axis';
import type { Numbered } from '../numbering/numberTraces';
import type { TraceSample } from '../sampleTraces';
import { type CoordinateChoice, coordinateChoices } from './coordinateChoices';
import { explainCoordinates, explainLines } from './explainSuggestion';
import { countNamed, type LineChoice, lineChoices, tellsTracesApart } from './lineChoices';
import { type NamedBytes, readNamedBytes } from './namedBytes';
import { sampleFields } from './sampleFields';

export interface MappingSuggestion {
  mapping: ByteMapping;
  /** Why, in words for the user. */
  reasons: string[];
}

interface Proposal extends MappingSuggestion {
  /** The file is a volume that is numbered elsewhere, so what the mapped bytes hold must not be held against it. */
  disownsNumbers: boolean;
}

/** How the file reads with the mapping in use. */
interface AsMapped {
  sample: TraceSample;
  judged: JudgedPositions;
  numbered: Numbered;
  hasGrid: boolean;
}

const MOST_PAIRS_TRIED = 8;
/** Fewer lines than this may as well be the components of a receiver. */
const LEAST_UNPROVEN_LINES = 4;

async function firstFitted(grids: LineChoice[], coordinates: CoordinateChoice[], job: Job) {
  for (const lines of grids) {
    const numbers = { inline: lines.inline.numbers, crossline: lines.crossline.numbers };
    const taken = [lines.inline, lines.crossline].map(({ field }) => field.startByte);
    for (const choice of coordinates) {
      const placed = { ...numbers, ...choice.positions };
      if (taken.includes(choice.x.startByte) || taken.includes(choice.y.startByte) || areLineNumbers(placed))
        continue;
      if (fitGrid(placed, { rows: lines.inline, columns: lines.crossline }))
        return { lines, positions: choice };
      await job.checkpoint();
    }
  }
  return null;
}

/** Exchanged axes fit a grid just as well, so only the text can tell. */
function areExchanged({ inline, crossline }: ByteMapping, named: NamedBytes): boolean {
  const names = (role: 'inline' | 'crossline', field: ByteMapping['inline']): boolean =>
    named[role].some((other) => isSameField(other, field));
  return names('inline', crossline) && names('crossline', inline) && !names('inline', inline);
}

/** A mapping that explains the headers better than the one in use, or null. It keeps what it cannot improve. */
export async function suggestMapping(
  segy: Segy,
  current: ByteMapping,
  { sample, judged, numbered, hasGrid }: AsMapped,
  job: Job,
): Promise<Proposal | null> {
  const { kind, numbering, bins } = numbered;
  if (bins.dataTraces === 0) return null;
  const { named, stanza } = await readNamedBytes(segy);
  const isMappedGrid = numbering?.rows.key === 'inline' && isGrid(numbering);
  const propose = (change: Partial<ByteMapping>, reasons: string[], isProven: boolean): Proposal | null => {
    const mapping = { ...current, ...change };
    const changed = MAPPED_FIELDS.filter((name) => !isSameField(mapping[name], current[name]));
    const movesNumbers = changed.includes('inline') || changed.includes('crossline');
    return changed.length > 0 ? { mapping, reasons, disownsNumbers: isProven && movesNumbers } : null;
  };

  const stated = propose(
    stanza,
    ['The layout stanza in an extended textual header puts these fields there.'],
    true,
  );
  if (stated) return stated;
  if (isMappedGrid && areExchanged(current, named)) {
    const reason = 'The textual header has inline and crossline the other way round.';
    return propose({ inline: current.crossline, crossline: current.inline }, [reason], false);
  }
  if (hasGrid || (kind === 'shots' && judged.trusted.includes('source'))) return null;

  const fields = await sampleFields(segy, sample, job);
  const coordinates = coordinateChoices(fields, current, named);
  const grids: LineChoice[] = [];
  for (const choice of (await lineChoices(fields, current, named, job)).slice(0, 4 * MOST_PAIRS_TRIED)) {
    if (grids.length < MOST_PAIRS_TRIED && tellsTracesApart(choice, fields)) grids.push(choice);
    await job.checkpoint();
  }
  const fitted = await firstFitted(grids, coordinates, job);

  // Numbers that explain the file are only given up for ones that the coordinates prove.
  const tellsApart = numbering !== null && (kind === 'gathers' || bins.count > bins.dataTraces / 2);
  const isExplained = tellsApart || kind === 'shots' || (kind === 'line' && !numbering);
  const isLikely = (choice: LineChoice): boolean =>
    countNamed(choice, named) === 2 ||
    (!isExplained && Math.min(choice.inline.lines, choice.crossline.lines) >= LEAST_UNPROVEN_LINES);
  const lines = fitted?.lines ?? (tellsApart && isMappedGrid ? undefined : grids.find(isLikely));
  const wanted =
    fitted?.positions ?? coordinates.find(({ isNamed, isFloat }) => !judged.moving && (isNamed || isFloat));
  // Extension 1 can hold positions that the standard header, and so the sample, lacks.
  const positions = segy.layout.hasExtension && judged.layers.includes('cdp') ? undefined : wanted;

  const isNew =
    lines &&
    !(
      isSameField(lines.inline.field, current.inline) && isSameField(lines.crossline.field, current.crossline)
    );
  const reasons = [
    isNew && explainLines(lines, sample.weight === 1),
    isNew && countNamed(lines, named) > 0 && 'The textual header names these bytes.',
    positions && (fitted || !positions.isCurrent) && explainCoordinates(positions, fitted !== null),
  ].filter((reason) => typeof reason === 'string');
  const change = {
    ...(lines && { inline: lines.inline.field, crossline: lines.crossline.field }),
    ...(positions && { x: positions.x, y: positions.y }),
  };
  return propose(change, reasons, fitted ? !(tellsApart && isMappedGrid) : !isExplained);
}
