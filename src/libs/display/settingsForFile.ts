import { type Job } from '@/src/utils/job';

import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings, MAX_TRACES } from './displaySettings';
import { columnsOfLine, findLine, lineKeysOf } from './lines';
import { keysToMatch } from './matchLines';
import { openingLine } from './openingLine';
import type { SectionFile } from './SectionFile';

/** The first view of one file, or of several seen in step. */
export async function openingSettings(
  files: SectionFile[],
  { mode, colorMap }: Pick<DisplaySettings, 'mode' | 'colorMap'>,
  job: Job,
): Promise<DisplaySettings> {
  const line = await openingLine(files, job);
  const matchedBy = files.length > 1 ? await keysToMatch(files, job) : null;
  return { ...DEFAULT_DISPLAY_SETTINGS, mode, colorMap, line, matchedBy };
}

/** Saved settings made to fit the file as it is now: a new byte mapping may have taken their line away. */
export async function fitSettings(
  settings: DisplaySettings,
  file: SectionFile,
  job: Job,
): Promise<DisplaySettings> {
  const { line, firstTrace } = settings;
  const total = line ? columnsOfLine(await findLine(file, line, job)).length : file.segy.layout.traceCount;
  // Past a partial scan the line may yet be found, and the display says so.
  const mayExist =
    total > 0 || (line && file.analysis.survey.isPartial && lineKeysOf(file).includes(line.axis));
  return firstTrace < total ? settings : { ...settings, line: mayExist ? line : null, firstTrace: 0 };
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
  const spacing = typeof settings.traceSpacingPx === 'number' ? settings.traceSpacingPx : 0;
  return {
    ...settings,
    line: null,
    firstTrace: Math.max(0, centred),
    traceWindow,
    everyNth: false,
    traceSpacingPx: isCrowded ? Math.max(READABLE_SPACING, spacing) : null,
  };
}
