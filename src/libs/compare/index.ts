export { compareFiles, type Comparison } from './compareFiles';
export { compareTables } from './compareTables';
export { compareTraces } from './compareTraces';
export { comparisonHtml } from './comparisonHtml';
export type { Difference, Reading } from './differencesOf';
export type { Pair } from './matchTraces';
export { type DiffSummary, isQuiet, type Remark, type Section, sectionsOf, summaryOf } from './Section';
