export {
  compareFiles,
  type ComparedFile,
  type DiffSummary,
  SECTION_TITLES,
  type SectionId,
  summaryOf,
} from './compareFiles';
export type { Difference, Reading } from './differencesOf';
