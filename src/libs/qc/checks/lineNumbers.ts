import { formatLineRange } from '@/src/libs/geometry';
import { type ByteMapping, isSameField } from '@/src/libs/segy';
import { formatValue } from '@/src/utils/formatNumber';

import { affecting, affectingAll, type Check, NO_TRACES, verdict } from '../Check';
import { whereAre } from '../whereAre';

function whereElse(mapping: ByteMapping, suggested: ByteMapping = mapping): string {
  const moved = (['inline', 'crossline'] as const).filter(
    (name) => !isSameField(mapping[name], suggested[name]),
  );
  if (moved.length === 0) return 'If you know where they are, set them in Byte Mapping.';
  return `Try ${moved.map((name) => `${name} at byte ${suggested[name].startByte}`).join(' and ')} in Byte Mapping.`;
}

export const lineNumbers: Check = ({ survey, traces, inventory, mapping, suggested }) => {
  if (traces.count === 0) return NO_TRACES;
  const { numbering } = survey;
  const bytes = `bytes ${mapping.inline.startByte} and ${mapping.crossline.startByte}`;
  const ranges =
    numbering && `${formatLineRange(numbering.inlines)} and ${formatLineRange(numbering.crosslines)}`;
  if (numbering && numbering.shape !== 'sparse') {
    const found = `Inline and crossline at ${bytes} run ${ranges}`;
    const { unnumbered } = traces;
    if (unnumbered.length === 0) return verdict('pass', `${found}.`);
    const which = whereAre(unnumbered, inventory, { numbering: null });
    const message = `${found}, but both are 0 in ${which}: probably padding or blank headers, left out of the grid.`;
    return verdict('warn', message, affecting(unnumbered));
  }

  const pair = [traces.inline[0], traces.crossline[0]].map(formatValue);
  const constant = `are ${pair[0] === pair[1] ? `both ${pair[0]}` : pair.join(' and ')} in every trace`;
  const found = numbering ? `run ${ranges} and fill under 1% of that grid` : constant;
  const next = whereElse(mapping, suggested);
  const message = `Inline and crossline at ${bytes} ${found}: not a 3D volume, or numbered elsewhere. ${next}`;
  return verdict('warn', message, affectingAll(traces, traces));
};
