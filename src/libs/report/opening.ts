import { type AnalysedFile, summarise, verdictOf } from '@/src/libs/analysis';
import type { DecisionWords } from '@/src/libs/decision';
import { isRaised } from '@/src/libs/qc';

import { CANNOT_JUDGE } from './describeFindings';
import { type Markup, markup } from './markup';
import { longSection, remark, section } from './page';
import { findingsTable, statusBadge } from './reportTables';

// As much of a note as leaves room on the first page for the findings.
const NOTE_LINES = 8;
const NOTE_CHARACTERS = 700;

function startOf(note: string): string {
  const lines = note.split('\n', NOTE_LINES).join('\n');
  if (lines.length <= NOTE_CHARACTERS) return lines;
  // Back to the last whole word, and never into the middle of a character.
  return lines.slice(0, NOTE_CHARACTERS).replace(/\s\S{0,40}$|[\ud800-\udbff]$/, '');
}

function decisionBox(decision: DecisionWords | null): Markup {
  if (!decision) return remark('No decision has been made.');
  const { tone, signature, caution } = decision;
  return markup`<div class="decision on-${tone}"><p class="signature">${signature}</p>${caution && markup`<p>${caution}</p>`}</div>`;
}

function qcStatus(file: AnalysedFile): Markup {
  const { tone, label, caveat } = verdictOf(summarise(file));
  const { survey, findings } = file.analysis;
  // The places, of which there may be fifty, are left to the table of all findings.
  const raised = findings.filter(isRaised).map((finding) => ({ ...finding, groups: [] }));
  return markup`<p>${statusBadge(tone === 'neutral' ? 'skipped' : tone, label)} &nbsp; ${raised.length > 0 ? 'These checks warn or fail:' : 'No check warns or fails.'}</p>
    ${caveat && markup`<p class="box warn">${survey.isPartial && markup`<b>This report is partial.</b> `}${caveat}</p>`}
    ${raised.length > 0 && findingsTable(raised)}${remark(CANNOT_JUDGE)}`;
}

/** What a reader must not miss: the decision, the note, and the findings that warn or fail. It fits the first page. */
export function opening(file: AnalysedFile, decision: DecisionWords | null, note: string): Markup {
  const start = startOf(note);
  const more = start !== note && remark('The note goes on under “The whole note”.');
  return markup`${section('Decision', decisionBox(decision))}
  ${section('Notes', note ? markup`<p class="note">${start}${more && ' …'}</p>${more}` : remark('No note.'))}
  ${longSection('QC status', qcStatus(file))}`;
}

/** Only for a note that the opening had to cut. */
export function wholeNote(note: string): Markup | false {
  return startOf(note) !== note && longSection('The whole note', markup`<p class="note">${note}</p>`);
}
