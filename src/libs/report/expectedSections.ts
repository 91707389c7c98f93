import type { AnalysedFile } from '@/src/libs/analysis';
import {
  factsOf,
  type Held,
  holdSheet,
  holdStatements,
  type Outcome,
  OUTCOME_NAMES,
  tallyHeld,
} from '@/src/libs/loadSheet';
import type { Severity } from '@/src/libs/qc';
import { readTextRecord, type TextEncoding, textLines } from '@/src/libs/segy';
import { readStatements } from '@/src/libs/stated';

import { type Markup, markup } from './markup';
import { remark, section } from './page';
import { statusBadge } from './reportTables';

export const STATED_CHANGES_NOTHING = 'Text headers are often out of date, so this changes no status.';

function heldTable(rows: (Held & { card?: number })[], expectedTitle: string, differs: Severity): Markup {
  const severities: Record<Outcome, Severity> = { agrees: 'pass', differs, unchecked: 'skipped' };
  const lines = rows.map(
    ({ label, card, expected, found, outcome, note }) => markup`<tr class="${!!note && 'noted'}">
      <th scope="row">${label}${card !== undefined && `, card ${card}`}</th>
      <td class="figure">${expected}</td><td class="figure">${found ?? '–'}</td>
      <td>${statusBadge(severities[outcome], OUTCOME_NAMES[outcome])}</td>
    </tr>${!!note && markup`<tr><td colspan="4" class="muted">${note}</td></tr>`}`,
  );
  return markup`<table class="held">
    <thead><tr><th>Value</th><th class="right">${expectedTitle}</th><th class="right">Found</th><th>Result</th></tr></thead>
    <tbody>${lines}</tbody>
  </table>`;
}

/** What the load sheet and the text header say, each beside what was found. Either is left out if it says nothing. */
export async function expectedSections(file: AnalysedFile, encoding: TextEncoding): Promise<Markup> {
  const { segy, loadSheet } = file;
  const facts = factsOf(file);
  const promised = loadSheet ? holdSheet(loadSheet.expected, facts) : [];
  const cards = textLines(await readTextRecord(segy.source, segy.layout, 0), encoding);
  const stated = holdStatements(readStatements(cards), facts);
  return markup`${[
    promised.length > 0 &&
      section(
        'Load sheet',
        markup`<p><b>${loadSheet!.name}</b>. ${tallyHeld(promised)}.</p>${heldTable(promised, 'Expected', 'fail')}`,
      ),
    stated.length > 0 &&
      section(
        'What the text header says',
        markup`${heldTable(stated, 'Stated', 'warn')}${remark(STATED_CHANGES_NOTHING)}`,
      ),
  ]}`;
}
