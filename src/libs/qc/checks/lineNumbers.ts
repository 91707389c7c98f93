import { formatLineRange } from '@/src/libs/geometry';
import { countOf, formatValue } from '@/src/utils/formatNumber';

import { affectingAll, type Check, type CheckInput, NO_TRACES, verdict } from '../Check';

/** Traces that were never numbered stretch a sound grid out to zero. */
export function unnumberedHint({ bins }: CheckInput): string {
  if (!bins || bins.binAt(0, 0) < 0 || bins.binAt(0, bins.crosslines.step) >= 0) return '';
  if (bins.inlines.first < 0 || bins.binAt(bins.inlines.step, 0) >= 0) return '';
  return ` Inline and crossline are both 0 in ${countOf(bins.fold[bins.binAt(0, 0)], 'trace')}, which stretches the grid.`;
}

export const lineNumbers: Check = (input) => {
  const { survey, traces, mapping, hasSuggestion } = input;
  if (traces.count === 0) return NO_TRACES;
  const { numbering } = survey;
  const bytes = `bytes ${mapping.inline.startByte} and ${mapping.crossline.startByte}`;
  const ranges =
    numbering && `${formatLineRange(numbering.inlines)} and ${formatLineRange(numbering.crosslines)}`;
  if (numbering && numbering.shape !== 'sparse') {
    return verdict('pass', `Inline and crossline at ${bytes} run ${ranges}.`);
  }

  const constant = `are ${formatValue(traces.inline[0])} and ${formatValue(traces.crossline[0])} in every trace`;
  const found = numbering ? `run ${ranges} and fill under 1% of that grid` : constant;
  const next = hasSuggestion
    ? 'See the suggested mapping.'
    : 'If you know where they are, set them in Byte Mapping.';
  const message = `Inline and crossline at ${bytes} ${found}: not a 3D volume, or numbered elsewhere.${unnumberedHint(input)} ${next}`;
  return verdict('warn', message, affectingAll(traces, traces));
};
