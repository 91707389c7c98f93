import type { Differences } from './differencesOf';

/** In the order that matters to a reviewer. */
export const SECTION_TITLES = {
  traces: 'Traces',
  samples: 'Samples',
  survey: 'Survey',
  qc: 'QC',
  binary: 'Binary header',
  summary: 'Summary',
  text: 'Text header',
  fields: 'Trace header fields',
  options: 'Read options',
};

export type SectionId = keyof typeof SECTION_TITLES;

/** A result that is a sentence, and not a value for each side. */
export interface Remark {
  label: string;
  text: string;
  isDifferent: boolean;
}

export interface Section extends Differences {
  id: SectionId;
  title: string;
  remarks: Remark[];
  /** How many of its rows and remarks differ. */
  count: number;
}

/** How many things differ in each section. */
export type DiffSummary = Partial<Record<SectionId, number>>;

/** The sections that hold anything, with those that differ first. */
export function sectionsOf(parts: Partial<Record<SectionId, Differences | Remark[]>>): Section[] {
  const sections = (Object.keys(SECTION_TITLES) as SectionId[]).flatMap((id) => {
    const part = parts[id] ?? [];
    const [remarks, table] = Array.isArray(part)
      ? [part, { rows: [], sameCount: 0 } as Differences]
      : [[], part];
    const count =
      remarks.filter(({ isDifferent }) => isDifferent).length + table.rows.length + (table.unlisted ?? 0);
    return count + remarks.length + table.sameCount > 0
      ? { ...table, id, title: SECTION_TITLES[id], remarks, count }
      : [];
  });
  return [...sections.filter(({ count }) => count > 0), ...sections.filter(({ count }) => count === 0)];
}

export function summaryOf(sections: Section[]): DiffSummary {
  return Object.fromEntries(sections.map(({ id, count }) => [id, count]));
}

/** It has nothing to show but its title. */
export function isQuiet({ count, remarks }: Section): boolean {
  return count + remarks.length === 0;
}
