import { restateInterval } from '@/src/libs/segy';

import type { AnalysedFile } from './Analysis';

/** The stages speak of time. This puts what they said in the unit that the user chose, so that none runs again. */
export function inVerticalUnit(file: AnalysedFile): AnalysedFile {
  const { segy, analysis, options } = file;
  const { verticalUnit } = options;
  if (!verticalUnit) return file;
  const restate = (text: string): string => restateInterval(text, verticalUnit);
  return {
    ...file,
    segy: { ...segy, layout: { ...segy.layout, verticalUnit, notes: segy.layout.notes.map(restate) } },
    analysis: {
      ...analysis,
      findings: analysis.findings.map((finding) => ({ ...finding, message: restate(finding.message) })),
    },
  };
}
