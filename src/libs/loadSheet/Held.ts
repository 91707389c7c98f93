export type Outcome = 'agrees' | 'differs' | 'unchecked';

export const OUTCOME_NAMES: Record<Outcome, string> = {
  agrees: 'Agrees',
  differs: 'Differs',
  unchecked: 'Not checked',
};

/** What a file has in place of an expected value. */
export interface Judged {
  outcome: Outcome;
  /** Null where it has nothing to compare. */
  found: string | null;
  /** Why it was not checked, or what the two values do not show. */
  note?: string;
}

/** One expected value beside the value found, in words for the user. */
export interface Held extends Judged {
  label: string;
  expected: string;
}

export const ONLY_PART = 'Only part of the file was checked.';

export function judged(agrees: boolean, found: string, note?: string): Judged {
  return { outcome: agrees ? 'agrees' : 'differs', found, note };
}

export function unchecked(note: string, found: string | null = null): Judged {
  return { outcome: 'unchecked', found, note };
}

export function countOutcome(rows: Judged[], outcome: Outcome): number {
  return rows.filter((row) => row.outcome === outcome).length;
}

/** "2 of 5 values differ, 1 not checked", or "All 5 values agree". */
export function tallyHeld(rows: Judged[]): string {
  const [differing, agreeing] = [countOutcome(rows, 'differs'), countOutcome(rows, 'agrees')];
  const rest = rows.length - differing - agreeing;
  const [count, verb] = differing > 0 ? [differing, 'differ'] : [agreeing, 'agree'];
  if (rows.length === 0) return 'No values to check';
  if (count === 0) return 'No value could be checked';
  if (rows.length === 1) return `The one value ${verb}s`;
  if (count === rows.length) return `${count === 2 ? 'Both' : `All ${count}`} values ${verb}`;
  return `${count} of ${rows.length} values ${verb}${count === 1 ? 's' : ''}${rest > 0 ? `, ${rest} not checked` : ''}`;
}
