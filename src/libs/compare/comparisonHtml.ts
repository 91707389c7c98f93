import { chartSvg, plotSvg } from '@/src/libs/plot';
import { longSection, type Markup, markup, page, remark, statusBadge, valueTable } from '@/src/libs/report';
import { formatDate } from '@/src/utils/formatDate';
import { formatCount } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import type { Comparison } from './compareFiles';
import type { Difference, Reading } from './differencesOf';
import type { Pair } from './matchTraces';
import { isQuiet, type Section } from './Section';

const CHART_SIZE = { width: 640, height: 240 };

const reading = ({ value, meaning }: Reading): Markup =>
  markup`<span class="value">${value}</span>${!!meaning && markup` <span class="muted">${meaning}</span>`}`;

function differenceRow({ label, bytes, detail, isText, left, right }: Difference): Markup {
  const about = [bytes, detail].filter(Boolean).join(' · ');
  return markup`<tr><th scope="row">${label}${!!about && markup`<div class="muted">${about}</div>`}</th>${
    isText
      ? markup`<td colspan="2"><div>A ${reading(left)}</div><div>B ${reading(right)}</div></td>`
      : markup`<td>${reading(left)}</td><td>${reading(right)}</td>`
  }</tr>`;
}

function sectionHtml({ title, remarks, rows, unlisted }: Section, svg: string | null | undefined): Markup {
  const head =
    rows.some(({ isText }) => !isText) && markup`<thead><tr><th></th><th>A</th><th>B</th></tr></thead>`;
  const remarkRows = remarks.map(
    ({ label, text, isDifferent }) =>
      markup`<tr><th scope="row">${label}</th><td colspan="2">${isDifferent ? markup`<b>≠ ${text}</b>` : text}</td></tr>`,
  );
  return longSection(
    title,
    markup`<table class="sides">${head}${remarkRows}${rows.map(differenceRow)}</table>${
      !!unlisted && remark(`${formatCount(unlisted)} more are not listed.`)
    }${!!svg && { trusted: svg }}`,
  );
}

export async function comparisonHtml(
  { headline, tone, scope, sections, map, spectra }: Comparison,
  [a, b]: Pair<string>,
  createdAt: string,
  job: Job,
): Promise<string> {
  const pictures: Record<string, string | null> = {
    traces: map && (await plotSvg(map, job)),
    samples: spectra && chartSvg(spectra, CHART_SIZE),
  };
  const same = sections.filter(isQuiet).map(({ title }) => title);
  return page(
    `${a} and ${b} compared`,
    markup`<header>
    <p class="kicker">Seismic Data Viewer · Comparison</p>
    <h1>${a} and ${b}</h1>
    <p class="muted">${statusBadge(tone === 'info' ? 'skipped' : tone, headline)} &nbsp; ${formatDate(createdAt)}</p>
    ${valueTable([
      { label: 'File A', value: a },
      { label: 'File B', value: b },
    ])}
    <p class="box skipped">${scope}</p>
  </header>
  ${sections.filter((one) => !isQuiet(one)).map((one) => sectionHtml(one, pictures[one.id]))}
  ${same.length > 0 && longSection('The same in both', remark(`${same.join(', ')}.`))}`,
  );
}
