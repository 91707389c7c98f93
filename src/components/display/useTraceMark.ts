import { useMemo, useState } from 'react';
import {
  GAP,
  pickColumn,
  type ProbedSample,
  probeSample,
  type Section,
  type Shading,
  type Touch,
} from '@/src/libs/display';
import type { Mark } from './drawing/SectionScene';
import type { Pane } from './openPane';

export interface TappedTrace {
  pane: number;
  trace: number;
  /** The amplitude is A minus B, and the trace is A's. */
  isDifference: boolean;
  line: Section['line'];
  /** Null beyond the trace's ends. */
  sample: ProbedSample | null;
  timeUnit: Section['timeUnit'];
}

/** The trace that is pointed out: the one that the display was opened at, and then the last one tapped. */
export function useTraceMark(panes: Pane[] | undefined, markedTrace: number | undefined) {
  const [tapped, setTapped] = useState<TappedTrace | null>(null);
  const [opening, setOpening] = useState(markedTrace);

  const marks = useMemo(
    () =>
      (panes ?? []).map(({ picture }, pane): Mark | undefined => {
        const trace = pane === (tapped?.pane ?? 0) ? (tapped?.trace ?? opening) : undefined;
        const column = trace === undefined ? -1 : (picture?.section.traces.indexOf(trace) ?? -1);
        return column < 0 ? undefined : { column, time: tapped?.sample?.time };
      }),
    [panes, tapped, opening],
  );

  async function tap(pane: number, touch: Touch, shading: Shading): Promise<void> {
    const picture = panes?.[pane].picture;
    if (!picture) return;
    const { section } = picture;
    const column = await pickColumn(picture, shading, touch);
    const trace = section.traces[column] ?? GAP;
    if (trace === GAP) return;
    const sample = await probeSample(section, column, touch.time);
    setOpening(undefined);
    setTapped({
      pane,
      trace,
      isDifference: !!section.minus,
      line: section.line,
      sample,
      timeUnit: section.timeUnit,
    });
  }

  return { marks, tapped, tap, closeTapped: () => setTapped(null) };
}
