import { groups } from 'd3-array';

import { type Plot, plotSvg } from '@/src/libs/plot';
import {
  CANNOT_JUDGE,
  DISCLAIMER,
  longSection,
  type Markup,
  markup,
  page,
  remark,
  section,
  statusBadge,
} from '@/src/libs/report';
import { formatDate } from '@/src/utils/formatDate';
import { countOf } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import { attentionBadge, COLUMNS, type Delivery, type DeliveryRow, markedCell } from './Delivery';

export const DIFFERS_KEY = '≠ marks a value that differs from those of the other files.';

const STYLE = markup`<style>
.delivery { font-size: 0.85em; overflow-wrap: normal; }
.delivery td, .delivery th { padding: 0.25em 0.35em; }
.delivery td:first-child { min-width: 9em; overflow-wrap: anywhere; font-weight: 700; }
.delivery .status { white-space: normal; }
.whole ul { margin: 0.3em 0 0.8em; }
.sideways { overflow-x: auto; }
@media print { .sideways { overflow: visible; } }
</style>`;

const badge = ({ tone, label }: Pick<DeliveryRow['verdict'], 'tone' | 'label'>): Markup =>
  statusBadge(tone === 'neutral' ? 'skipped' : tone, label);

function table(rows: DeliveryRow[]): Markup {
  const cells = (row: DeliveryRow): Markup[] =>
    COLUMNS.map(
      ({ name }) =>
        markup`<td class="${row.differs.includes(name) && 'warn'}">${name === 'qc' ? badge(row.verdict) : markedCell(row, name)}</td>`,
    );
  return markup`<div class="sideways"><table class="delivery">
    <thead><tr>${COLUMNS.map(({ title }) => markup`<th>${title}</th>`)}</tr></thead>
    <tbody>${rows.map((row) => markup`<tr>${cells(row)}</tr>`)}</tbody>
  </table></div>${remark(DIFFERS_KEY)}`;
}

function attentionList(rows: DeliveryRow[]): Markup {
  return markup`${rows.map(
    (row) =>
      markup`<div class="whole"><p><b>${row.name}</b> &nbsp; ${badge(attentionBadge(row))}</p><ul>${row.reasons.map((reason) => markup`<li>${reason}</li>`)}</ul></div>`,
  )}`;
}

/** Who signed for which files, and in spite of what. */
function signatures(rows: DeliveryRow[]): Markup {
  const signed = groups(
    rows,
    ({ decision }) => decision && `${decision.signature}. ${decision.caution ?? ''}`,
  );
  return markup`${signed.map(
    ([words, some]) =>
      words !== null &&
      markup`<p><b>${words}</b> <span class="muted">${some.map(({ name }) => name).join(', ')}</span></p>`,
  )}`;
}

export async function deliveryHtml(
  delivery: Delivery,
  map: Plot | null,
  createdAt: string,
  job: Job,
): Promise<string> {
  const { rows, attention, headline, cautions, decisions } = delivery;
  return page(
    'Delivery report',
    markup`${STYLE}<header>
    <p class="kicker">Seismic Data Viewer · Delivery report</p>
    <h1>${headline.text}</h1>
    <p class="muted">${countOf(rows.length, 'file')} · ${formatDate(createdAt)}</p>
    <p>${decisions ? markup`<b>Decisions: ${decisions}.</b>` : 'No decision has been made.'}</p>
    ${cautions.map((caution) => markup`<p class="box warn">${caution}</p>`)}
  </header>
  ${attention.length > 0 && longSection('Needs attention', attentionList(attention))}
  ${decisions !== null && longSection('Decisions', signatures(rows))}
  ${longSection('Files', table(rows))}
  ${section('Map', map ? { trusted: await plotSvg(map, job) } : remark('The files have no positions to draw.'))}
  <p>${CANNOT_JUDGE}</p>
  <p class="box skipped">${DISCLAIMER}</p>`,
  );
}
