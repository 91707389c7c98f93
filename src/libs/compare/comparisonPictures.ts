import type { AnalysedFile } from '@/src/libs/analysis';
import { spectrumChart } from '@/src/libs/display';
import { type Chart, type LabelledOutline, outlineOf, outlinesMap, type Plot } from '@/src/libs/plot';
import { VERTICAL_UNITS, verticalUnitOf } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import type { TraceComparison } from './compareTraces';
import type { Pair } from './matchTraces';

export interface Pictures {
  /** Both outlines. */
  map: Plot | null;
  /** Both spectra. */
  spectra: Chart | null;
}

export async function comparisonPictures(
  files: Pair<AnalysedFile>,
  { samples }: TraceComparison,
  job: Job,
): Promise<Pictures> {
  const outlines: LabelledOutline[] = [];
  for (const [side, file] of files.entries()) {
    const outline = await outlineOf(file, job);
    if (outline) outlines.push({ ...outline, label: 'AB'[side] });
  }
  const spectra = (typeof samples === 'string' ? [] : samples.spectra).flatMap((spectrum, side) =>
    spectrum ? { spectrum, label: 'AB'[side] } : [],
  );
  const { frequency } = VERTICAL_UNITS[verticalUnitOf(files[0].options)];
  return {
    map: await outlinesMap(outlines, job),
    spectra: spectra.length > 0 ? spectrumChart(spectra, frequency) : null,
  };
}
