import { useMemo, useState } from 'react';
import {
  type Amplitudes,
  type ClipSource,
  contrastOf,
  describeColumns,
  describeLine,
  type DisplaySettings,
  holdClip,
  shadingOf,
} from '@/src/libs/display';
import type { Pane } from './openPane';

function sourceOf(panes: Pane[] = [], amplitudes: (Amplitudes | null)[] = []): ClipSource {
  const { section, ...treatment } = panes.find(({ picture }) => picture)?.picture ?? {};
  return {
    load: panes,
    // Besides its section and its methods, a picture holds only what was done to its samples.
    treatment: JSON.stringify(treatment),
    name: !section ? '' : section.line ? describeLine(section.line) : describeColumns(section),
    amplitudes: panes.flatMap((_, index) => amplitudes[index] ?? []),
  };
}

/** The shading of the panes, at the clip level of the first that were shown until the user rescales. */
export function useHeldClip(settings: DisplaySettings, panes?: Pane[], amplitudes?: (Amplitudes | null)[]) {
  const shown = useMemo(() => sourceOf(panes, amplitudes), [panes, amplitudes]);
  const [held, setHeld] = useState<ClipSource | null>(null);
  const source = settings.holdsClip ? holdClip(held, shown) : shown;
  // A line that one of the files lacks, or a load that failed, is no reason to let go.
  if (source !== held && shown.name) setHeld(source);

  const shading = useMemo(() => shadingOf(settings, source.amplitudes), [settings, source]);
  const isHeld = source !== shown && !shading.isTyped;
  return {
    shading,
    amplitudes: source.amplitudes,
    /** Where the level comes from, if not from what is on screen. */
    heldFrom: isHeld && source.name !== shown.name ? source.name : undefined,
    contrast: isHeld ? contrastOf(source, shown, shading.clipPct) : null,
    rescale: () => setHeld(shown),
  };
}

export type HeldClip = ReturnType<typeof useHeldClip>;
