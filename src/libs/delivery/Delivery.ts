import { group, rollups, sort } from 'd3-array';

import { type FileVerdict, verdictOf } from '@/src/libs/analysis';
import { type DecidedFile, type DecisionWords, describeDecision } from '@/src/libs/decision';
import type { Outline } from '@/src/libs/plot';
import { byName } from '@/src/utils/byName';
import { countOf, formatCount, formatSignificant } from '@/src/utils/formatNumber';
import { listSome } from '@/src/utils/words';

import type { FileFacts } from './FileFacts';
import { type Compared, type Difference, findDifferences } from './findDifferences';

export interface DeliveredFile extends DecidedFile {
  id: string;
  name: string;
  /** Or why it could not be opened. */
  facts: FileFacts | string;
}

export type ColumnName = 'name' | 'qc' | Compared | 'findings' | 'decision';

export const COLUMNS: { name: ColumnName; title: string }[] = [
  { name: 'name', title: 'File' },
  { name: 'qc', title: 'QC' },
  { name: 'interval', title: 'Interval' },
  { name: 'length', title: 'Length' },
  { name: 'ranges', title: 'Ranges' },
  { name: 'kind', title: 'Kind' },
  { name: 'format', title: 'Format' },
  { name: 'rms', title: 'RMS' },
  { name: 'findings', title: 'Findings' },
  { name: 'decision', title: 'Decision' },
];

export interface DeliveryRow {
  id: string;
  name: string;
  cells: Partial<Record<ColumnName, string>>;
  differs: ColumnName[];
  verdict: FileVerdict;
  decision: DecisionWords | null;
  /** Why the file needs attention. */
  reasons: string[];
  outline: Outline | null;
}

/** Several files side by side, as the screen, the PDF and the CSV all show them. */
export interface Delivery {
  /** The files that need attention come first, each part in order of name. */
  rows: DeliveryRow[];
  attention: DeliveryRow[];
  headline: { tone: FileVerdict['tone']; text: string };
  /** What the files disagree on, and what was left unchecked. */
  cautions: string[];
  /** "18 accepted, 2 without a decision". Null while no file has one. */
  decisions: string | null;
}

function rowOf(file: DeliveredFile, differences: Difference[]): DeliveryRow {
  const { id, name, facts } = file;
  if (typeof facts === 'string') {
    const [verdict, decision] = [
      { tone: 'fail', label: 'Not read', caveat: facts } as const,
      describeDecision(file),
    ];
    const cells = { name, qc: verdict.label, decision: decision?.label };
    return { id, name, cells, differs: [], verdict, decision, reasons: [facts], outline: null };
  }
  const { summary, ranges, interval, length, format, rms, findings, outline } = facts;
  const [verdict, decision] = [verdictOf(summary), describeDecision({ ...file, summary })];
  const undecoded = summary.statusIfDecoded ? ['Samples not decoded'] : [];
  return {
    id,
    name,
    cells: {
      name,
      qc: verdict.label,
      kind: summary.kind,
      ranges,
      interval,
      length,
      format,
      rms: rms === null ? '' : formatSignificant(rms),
      findings: [...findings.map(({ title }) => title), ...undecoded].join('; '),
      decision: decision?.label,
    },
    differs: differences.map(({ column }) => column),
    verdict,
    decision,
    reasons: [
      ...findings.map(({ title, message }) => `${title}: ${message}`),
      ...differences.flatMap(({ message }) => message ?? []),
    ],
    outline,
  };
}

/** Why a file was not checked to its end, in words that go before "for 2 files". */
function shortfallOf({ facts, isFinished }: DeliveredFile): string | null {
  if (typeof facts === 'string' || !verdictOf(facts.summary).caveat) return null;
  if (!isFinished) return 'Checking has not finished';
  if (facts.summary.statusIfDecoded) return 'The samples are not decoded, which QC counts as a Fail,';
  return 'Not every trace and sample was checked';
}

function headlineOf(rows: DeliveryRow[], count: number, hasCautions: boolean): Delivery['headline'] {
  const files = countOf(rows.length, 'file');
  if (count > 0)
    return {
      tone: 'warn',
      text: `${formatCount(count)} of ${files} ${count === 1 ? 'needs' : 'need'} attention`,
    };
  if (hasCautions) return { tone: 'neutral', text: `No file stands out so far, of ${files}` };
  return { tone: 'pass', text: rows.length === 1 ? 'The file passes' : `All ${files} pass` };
}

export function deliveryOf(given: DeliveredFile[]): Delivery {
  const files = sort(given, byName);
  const { differences, disagreements } = findDifferences(
    files.flatMap(({ facts }) => (typeof facts === 'string' ? [] : facts)),
  );
  const byFile = group(differences, ({ file }): DeliveredFile['facts'] => file);
  const rows = files.map((file) => rowOf(file, byFile.get(file.facts) ?? []));
  const attention = rows.filter(({ reasons }) => reasons.length > 0);
  const shortfalls = [...group(files, shortfallOf)].flatMap(([why, some]) =>
    why ? `${why} for ${countOf(some.length, 'file')}: ${listSome(some.map(({ name }) => name))}.` : [],
  );
  const cautions = [...disagreements, ...shortfalls];
  const decided = rollups(
    rows,
    ({ length }) => formatCount(length),
    ({ decision }) => decision?.label.toLowerCase() ?? 'without a decision',
  );
  return {
    rows: [...attention, ...rows.filter(({ reasons }) => reasons.length === 0)],
    attention,
    headline: headlineOf(rows, attention.length, cautions.length > 0),
    cautions,
    decisions: rows.some(({ decision }) => decision)
      ? decided.map(([label, count]) => `${count} ${label}`).join(', ')
      : null,
  };
}

/** A cell's text, marked where it differs so that colour is not the only sign. */
export function markedCell({ cells, differs }: DeliveryRow, column: ColumnName): string {
  return `${differs.includes(column) ? '≠ ' : ''}${cells[column] ?? ''}`;
}

/** The badge of a file that needs attention. A green Pass there would say the opposite. */
export function attentionBadge({ verdict }: DeliveryRow): Pick<FileVerdict, 'tone' | 'label'> {
  return verdict.tone === 'pass' ? { tone: 'warn', label: 'Passes QC, but differs' } : verdict;
}
