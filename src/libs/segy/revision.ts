export type Revision = 0 | 1 | 2;
export type ByteOrder = 'big' | 'little';

export interface RevisionStamp {
  revision: Revision;
  revisionMinor: number;
  /** How the two bytes were written: as the standard has it, in a form some writers use, or as nothing known. */
  spelling: 'standard' | 'variant' | 'unknown';
}

// Writers that took bytes 3501-3502 for one number wrote the revision as 1, as hexadecimal 10 or as 100.
const REVISION_BY_NUMBER: Record<number, Revision | undefined> = { 1: 1, 16: 1, 100: 1, 2: 2, 32: 2, 200: 2 };

export function parseRevision(first: number, second: number, byteOrder: ByteOrder): RevisionStamp {
  if (second === 0 && first <= 2)
    return { revision: first as Revision, revisionMinor: 0, spelling: 'standard' };
  if (first === 2 && second === 1) return { revision: 2, revisionMinor: 1, spelling: 'standard' };
  if (first === 1 && second === 2 && byteOrder === 'little') {
    return { revision: 2, revisionMinor: 1, spelling: 'variant' };
  }
  const revision = first === 0 || second === 0 ? REVISION_BY_NUMBER[first + second] : undefined;
  return { revision: revision ?? 0, revisionMinor: 0, spelling: revision ? 'variant' : 'unknown' };
}

export function revisionLabel({ revision, revisionMinor }: Omit<RevisionStamp, 'spelling'>): string {
  return revision === 2 ? `2.${revisionMinor}` : String(revision);
}
