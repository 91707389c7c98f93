import { least } from 'd3-array';

import { forEachChunk } from '@/src/libs/columns';
import { isDead, isGrid } from '@/src/libs/geometry';
import { type Job } from '@/src/utils/job';

import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings, type Line, MAX_TRACES } from './displaySettings';
import { columnsOfLine, findLine } from './lines';
import type { SectionFile } from './SectionFile';

const SHORTEST_OPENING_LINE = 30;

/** Volumes are first seen by the middlemost live inline that they share, unless it is too short to make a picture. */
async function openingLine(files: SectionFile[], job: Job): Promise<Line | null> {
  const ranges = files.flatMap(
    ({
      analysis: {
        survey: { numbering },
      },
    }) => (numbering?.rows.key === 'inline' && isGrid(numbering) ? numbering.rows : []),
  );
  if (ranges.length < files.length) return null;
  const first = Math.max(...ranges.map((range) => range.first));
  const middle = (first + Math.min(...ranges.map((range) => range.last))) / 2;
  const [own, ...others] = await Promise.all(files.map((file) => liveInlines(file, job)));
  const shared = [...own].filter((number) => others.every((numbers) => numbers.has(number)));
  const line: Line = {
    axis: 'inline',
    number: least(shared, (number) => Math.abs(number - middle)) ?? first,
  };
  const lengths = await Promise.all(
    files.map(async (file) => (await findLine(file, line, job))!.traces.length),
  );
  return Math.min(...lengths) > 0 && Math.max(...lengths) >= SHORTEST_OPENING_LINE ? line : null;
}

async function liveInlines({ inventory }: SectionFile, job: Job): Promise<Set<number>> {
  const numbers = new Set<number>();
  await forEachChunk(inventory, ['inline', 'traceId'], job.part(0, 0), ({ inline, traceId, count }) => {
    for (let row = 0, last = NaN; row < count; row++) {
      if (inline[row] !== last && !isDead(traceId[row])) numbers.add((last = inline[row]));
    }
  });
  return numbers;
}

/** The first view of one file, or of several seen in step. */
export async function openingSettings(
  files: SectionFile[],
  { mode, colorMap }: Pick<DisplaySettings, 'mode' | 'colorMap'>,
  job: Job,
): Promise<DisplaySettings> {
  return { ...DEFAULT_DISPLAY_SETTINGS, mode, colorMap, line: await openingLine(files, job) };
}

/** Saved settings made to fit the file as it is now: a new byte mapping may have taken their line away. */
export async function fitSettings(
  settings: DisplaySettings,
  file: SectionFile,
  job: Job,
): Promise<DisplaySettings> {
  const { line, firstTrace } = settings;
  const total = line ? columnsOfLine(await findLine(file, line, job)).length : file.segy.layout.traceCount;
  return firstTrace < total ? settings : { ...settings, line: total > 0 ? line : null, firstTrace: 0 };
}

const READABLE_SPACING = 6;

/** The same settings, in file order and with a window and a spacing in which one trace can be picked out. */
export function settingsAtTrace(
  settings: DisplaySettings,
  { segy }: SectionFile,
  trace: number,
): DisplaySettings {
  const { traceCount } = segy.layout;
  const traceWindow = settings.line ? MAX_TRACES : settings.traceWindow;
  const centred = Math.min(trace - Math.floor(traceWindow / 2), traceCount - traceWindow);
  const isCrowded = Math.min(traceCount, traceWindow) > 60;
  return {
    ...settings,
    line: null,
    firstTrace: Math.max(0, centred),
    traceWindow,
    traceSpacingPx: isCrowded ? Math.max(READABLE_SPACING, settings.traceSpacingPx ?? 0) : null,
  };
}
