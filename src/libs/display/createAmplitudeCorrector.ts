import type { Extent } from '@/src/utils/extentOf';

import { type Amplitudes, createTally } from './Amplitudes';
import type { GainedSection, Region } from './readRuns';
import { NATIVE_FLOAT, type SampleRun } from './sampleCodes';
import type { Area } from './tileGrid';

const RECOUNTED_SAMPLES = 1_000_000;

/** Corrects the amplitudes that a preview gave, once every column of cells has been seen in full. */
export function createAmplitudeCorrector(
  { section, agcWindowMs }: GainedSection,
  preview: Region,
  first: Amplitudes,
  cells: Area[],
) {
  const isWhole = preview.rowStep === 1 && preview.columnStep === 1;
  const unseen = new Map(isWhole ? [] : cells.map((cell) => [cell.fromColumn, cell]));
  // AGC over every few samples is only an estimate, and a poor one for a short window.
  const recount = agcWindowMs !== null && preview.rowStep > 1 ? createTally(NATIVE_FLOAT) : null;
  const recountStep = Math.ceil((section.traces.length * section.rows) / RECOUNTED_SAMPLES);
  let runs = 0;
  let peak = recount ? 0 : first.peak;
  let { hasNegative } = first;
  let amplitudes = isWhole || first.peak > 0 ? first : null;

  return {
    isWhole,
    amplitudes: (): Amplitudes | null => amplitudes,
    nextUnseen: (): Area | undefined => unseen.values().next().value,
    /** Takes each trace of a cell's tile of extremes. */
    addRun(cell: Area, run: SampleRun): void {
      if (unseen.has(cell.fromColumn) && runs++ % recountStep === 0) recount?.add(run);
    },
    finishCell(cell: Area, { min, max }: Extent): void {
      if (!unseen.delete(cell.fromColumn)) return;
      peak = Math.max(peak, max, -min);
      hasNegative ||= min < 0;
      if (unseen.size === 0) amplitudes = { ...(recount?.amplitudes() ?? first), peak, hasNegative };
    },
  };
}
