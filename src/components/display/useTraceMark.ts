import { useMemo, useState } from 'react';
import { GAP, type ProbedSample, probeSample, type Section } from '@/src/libs/display';
import type { Mark } from './drawing/SectionScene';
import type { Pane } from './openPane';

export interface TappedTrace {
  pane: number;
  trace: number;
  /** Null beyond the trace's ends, or where it could not be read. */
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

  async function tap(pane: number, column: number, time: number): Promise<void> {
    const section = panes?.[pane].picture?.section;
    const trace = section?.traces[column] ?? GAP;
    if (!section || trace === GAP) return;
    // A failed read is reported by the sheet, which reads the same trace's header.
    const sample = await probeSample(section, column, time).catch(() => null);
    setOpening(undefined);
    setTapped({ pane, trace, sample, timeUnit: section.timeUnit });
  }

  return { marks, tapped, tap, closeTapped: () => setTapped(null) };
}
