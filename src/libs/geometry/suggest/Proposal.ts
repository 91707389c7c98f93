import { type ByteMapping, isSameField, MAPPED_FIELDS } from '@/src/libs/segy';

import type { JudgedPositions } from '../judgePositions';
import { isGrid } from '../numbering/Axis';
import type { Numbered } from '../numbering/numberTraces';
import type { TraceSample } from '../sampleTraces';

export interface MappingSuggestion {
  mapping: ByteMapping;
  /** Why, in words for the user. */
  reasons: string[];
}

export interface Proposal extends MappingSuggestion {
  /** The file is a volume that is numbered elsewhere, so what the mapped bytes hold must not be held against it. */
  disownsNumbers: boolean;
}

/** How the file reads with the mapping in use. */
export interface AsMapped {
  sample: TraceSample;
  judged: JudgedPositions;
  numbered: Numbered;
  hasGrid: boolean;
}

/** Where some fields seem to be. */
export interface Change {
  fields: Partial<ByteMapping>;
  reasons: string[];
  isProven: boolean;
}

export function isMappedGrid({ numbering }: Numbered): boolean {
  return numbering?.rows.key === 'inline' && isGrid(numbering);
}

/** Null if the fields are mapped there already. */
export function propose(current: ByteMapping, { fields, reasons, isProven }: Change): Proposal | null {
  const mapping = { ...current, ...fields };
  const changed = MAPPED_FIELDS.filter((name) => !isSameField(mapping[name], current[name]));
  const movesNumbers = changed.includes('inline') || changed.includes('crossline');
  return changed.length > 0 ? { mapping, reasons, disownsNumbers: isProven && movesNumbers } : null;
}
