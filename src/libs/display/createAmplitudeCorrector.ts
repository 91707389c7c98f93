import type { Extent } from '@/src/utils/extentOf';
import type { Job } from '@/src/utils/job';

import { type Amplitudes, createTally } from './Amplitudes';
import { type GainedSection, readRuns, type Region } from './readRuns';
import { NATIVE_FLOAT } from './sampleCodes';
import type { Area } from './tileGrid';

const RECOUNTED_SAMPLES = 500_000;

/** Corrects the amplitudes that a preview gave, once every column of cells has been seen in full. */
export function createAmplitudeCorrector(
  gained: GainedSection,
  preview: Region,
  first: Amplitudes,
  cells: Area[],
) {
  const { section, agcWindowMs } = gained;
  const isWhole = preview.rowStep === 1 && preview.columnStep === 1;
  const unseen = new Map(isWhole ? [] : cells.map((cell) => [cell.fromColumn, cell]));
  // AGC over every few samples is only an estimate, and a poor one for a short window.
  const recount = agcWindowMs !== null && preview.rowStep > 1 ? createTally(NATIVE_FLOAT) : null;
  const recountStep = Math.ceil((section.traces.length * section.rows) / RECOUNTED_SAMPLES);
  let peak = recount ? 0 : first.peak;
  let { hasNegative } = first;
  let amplitudes = isWhole || first.peak > 0 ? first : null;

  return {
    isWhole,
    amplitudes: (): Amplitudes | null => amplitudes,
    nextUnseen: (): Area | undefined => unseen.values().next().value,
    /** Takes the range of a cell's tile of extremes. */
    async finishCell({ fromColumn, toColumn }: Area, { min, max }: Extent, job: Job): Promise<void> {
      if (!unseen.delete(fromColumn)) return;
      if (recount) {
        const spread = { ...preview, fromColumn, toColumn, columnStep: recountStep, rowStep: 1 };
        await readRuns(gained, spread, job, (_, run) => recount.add(run));
      }
      peak = Math.max(peak, max, -min);
      hasNegative ||= min < 0;
      if (unseen.size === 0) amplitudes = { ...(recount?.amplitudes() ?? first), peak, hasNegative };
    },
  };
}
