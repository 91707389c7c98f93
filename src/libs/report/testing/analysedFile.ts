import { analysed } from '@/src/libs/analysis/testing';
import { stackBytes } from '@/src/libs/segy/testing';

export function analysedFile(spec = {}, mapping = {}) {
  return analysed(stackBytes(spec), { mapping });
}

/** As if the file went on past the traces that were scanned. */
export function pastTheBound({ analysis, ...file }) {
  const survey = { ...analysis.survey, isPartial: true };
  return { ...file, analysis: { ...analysis, survey, coverage: { headers: 40, samples: 40 } } };
}
