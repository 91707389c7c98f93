import { type DisplaySettings, MAX_TRACES } from './displaySettings';
import { tracesOfLine } from './lines';
import type { SectionFile } from './SectionFile';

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
