export {
  compareFiles,
  type Comparison,
  type DiffSummary,
  SECTION_TITLES,
  type SectionId,
  summaryOf,
} from './compareFiles';
export type { Difference, Differences, Reading } from './differencesOf';
