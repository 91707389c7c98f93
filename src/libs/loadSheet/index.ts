export { expectedOutlines } from './corners';
export {
  cornerEntries,
  type Draft,
  draftOf,
  type Entry,
  fillDraft,
  FORMS,
  isTyped,
  MOST_CORNERS,
  type ReadDraft,
  readDraft,
} from './draft';
export { countOutcome, type Held, type Outcome, OUTCOME_NAMES, tallyHeld } from './Held';
export { expectedOf, type HeldStatement, holdSheet, holdStatements } from './hold';
export { type Expected, factsOf, type LoadSheet } from './LoadSheet';
export { mappingFor } from './subjects/bytes';
