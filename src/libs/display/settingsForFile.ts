import { least } from 'd3-array';

import { isDead } from '@/src/libs/geometry';

import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings, type Line, MAX_TRACES } from './displaySettings';
import { GAP, tracesOfLine } from './lines';
import type { SectionFile } from './SectionFile';

const SHORTEST_OPENING_LINE = 30;

function liveInlines({ inventory: { inline, traceId, count } }: SectionFile): Set<number> {
  const numbers = new Set<number>();
  for (let trace = 0, last = NaN; trace < count; trace++) {
    if (inline[trace] !== last && !isDead(traceId[trace])) numbers.add((last = inline[trace]));
  }
  return numbers;
}

/** Volumes are first seen by the middlemost live inline that they share, unless it is too short to make a picture. */
function openingLine(files: SectionFile[]): Line | null {
  const ranges = files.flatMap(({ analysis: { survey } }) =>
    survey.numbering?.shape === 'grid' ? survey.numbering.inlines : [],
  );
  if (ranges.length < files.length) return null;
  const first = Math.max(...ranges.map((range) => range.first));
  const middle = (first + Math.min(...ranges.map((range) => range.last))) / 2;
  const [own, ...others] = files.map(liveInlines);
  const shared = [...own].filter((number) => others.every((numbers) => numbers.has(number)));
  const line: Line = {
    axis: 'inline',
    number: least(shared, (number) => Math.abs(number - middle)) ?? first,
  };
  const lengths = files.map((file) => tracesOfLine(file, line).filter((trace) => trace !== GAP).length);
  return Math.min(...lengths) > 0 && Math.max(...lengths) >= SHORTEST_OPENING_LINE ? line : null;
}

/** The first view of one file, or of several seen in step. */
export function openingSettings(
  files: SectionFile[],
  { mode, colorMap }: Pick<DisplaySettings, 'mode' | 'colorMap'>,
): DisplaySettings {
  return { ...DEFAULT_DISPLAY_SETTINGS, mode, colorMap, line: openingLine(files) };
}

/** Saved settings made to fit the file as it is now: a new byte mapping may have taken their line away. */
export function fitSettings(settings: DisplaySettings, file: SectionFile): DisplaySettings {
  const total = settings.line ? tracesOfLine(file, settings.line).length : file.segy.layout.traceCount;
  return settings.firstTrace < total
    ? settings
    : { ...settings, line: total > 0 ? settings.line : null, firstTrace: 0 };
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
