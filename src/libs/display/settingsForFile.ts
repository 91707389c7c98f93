import { isDead } from '@/src/libs/geometry';

import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings, type Line, MAX_TRACES } from './displaySettings';
import { GAP, tracesOfLine } from './lines';
import type { SectionFile } from './SectionFile';

const SHORTEST_OPENING_LINE = 30;

/** A volume is first seen by its middlemost live inline, unless that is too short to make a picture. */
function openingLine(file: SectionFile): Line | null {
  const { inventory, analysis } = file;
  const { numbering } = analysis.survey;
  if (numbering?.shape !== 'grid') return null;
  const { first, last } = numbering.inlines;
  const middle = (first + last) / 2;
  let number = first;
  for (let trace = 0, nearest = Infinity; trace < inventory.count; trace++) {
    const away = Math.abs(inventory.inline[trace] - middle);
    if (away >= nearest || isDead(inventory.traceId[trace])) continue;
    nearest = away;
    number = inventory.inline[trace];
  }
  const line: Line = { axis: 'inline', number };
  return tracesOfLine(file, line).filter((trace) => trace !== GAP).length >= SHORTEST_OPENING_LINE
    ? line
    : null;
}

/** For files that have no saved settings. A line is chosen only if it suits them all. */
export function openingSettings(
  files: SectionFile[],
  { mode, colorMap }: Pick<DisplaySettings, 'mode' | 'colorMap'>,
): DisplaySettings {
  const [line, ...others] = files.map(openingLine);
  const isShared = others.every((other) => other?.number === line?.number);
  return { ...DEFAULT_DISPLAY_SETTINGS, mode, colorMap, line: isShared ? line : null };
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
