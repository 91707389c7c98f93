import prettyBytes from 'pretty-bytes';

import { type AnalysedFile, describeReadOptions } from '@/src/libs/analysis';
import type { DecisionWords } from '@/src/libs/decision';
import { describeSurvey } from '@/src/libs/geometry';
import { chartSvg, geometrySvg } from '@/src/libs/plot';
import {
  describeBinaryHeader,
  ENCODING_NAMES,
  encodingDoubt,
  isDecoded,
  notDecodedMessage,
  readTextRecord,
  type TextEncoding,
  textLines,
} from '@/src/libs/segy';
import { formatDate } from '@/src/utils/formatDate';
import type { Job } from '@/src/utils/job';

import { describeFile } from './describeFile';
import { describeSamples } from './describeSamples';
import { DISCLAIMER } from './disclaimer';
import { expectedSections } from './expectedSections';
import { type Markup, markup } from './markup';
import { opening, wholeNote } from './opening';
import { longSection, page, remark, section } from './page';
import { binaryTable, findingsTable, mappingTable, valueTable } from './reportTables';

export interface ReportContent {
  file: AnalysedFile;
  name: string;
  note: string;
  decision?: DecisionWords | null;
  textEncoding: TextEncoding;
  snapshot: { base64: string; caption: string[] } | null;
  /** Those that the user added. One whose picture is lost has only its caption. */
  views?: { number: number; base64: string | null; caption: string[] }[];
  createdAt: string;
}

function howItWasRead(file: AnalysedFile): Markup | false {
  const chosen = describeReadOptions(file);
  const inferred = file.segy.layout.notes.map((note) => markup`<p>${note}</p>`);
  const body = markup`${chosen.length > 0 && markup`${remark('Chosen by the reviewer:')}${valueTable(chosen)}`}${inferred}`;
  return chosen.length + inferred.length > 0 && section('How this file was read', body);
}

function figure(base64: string, caption: string[]): Markup {
  return markup`<img src="data:image/png;base64,${base64}" alt="${caption.join('. ')}">${remark(caption.slice(1).join(' · '))}`;
}

function addedViews({ views = [] }: ReportContent): Markup[] {
  return views.map(({ number, base64, caption }) =>
    section(
      `View ${number}`,
      base64 ? figure(base64, caption) : remark(`The picture is missing: ${caption.slice(1).join(' · ')}`),
    ),
  );
}

function picture({ file, snapshot }: ReportContent): Markup {
  const { layout } = file.segy;
  if (snapshot) return figure(snapshot.base64, snapshot.caption);
  return remark(
    isDecoded(layout)
      ? 'There are no traces to draw.'
      : `${notDecodedMessage(layout.formatCode)}, so no traces are drawn.`,
  );
}

function sampleValues(file: AnalysedFile): Markup | null {
  const summary = describeSamples(file);
  if (!summary) return null;
  const { title, rows, chart, note } = summary;
  const histogram = chart && { trusted: chartSvg(chart, { width: 360, height: 150 }) };
  return section(
    title,
    markup`<div class="pair"><div>${valueTable(rows)}${remark(note)}</div><div>${histogram}</div></div>`,
  );
}

async function textHeader({ file: { segy }, textEncoding }: ReportContent): Promise<Markup> {
  const record = await readTextRecord(segy.source, segy.layout, 0);
  const lines = textLines(record, textEncoding).map((line) => line.trimEnd());
  const doubt = encodingDoubt(record, textEncoding);
  return (lines.length > 40 ? longSection : section)(
    `Text header (${ENCODING_NAMES[textEncoding]})`,
    markup`${doubt !== null && markup`<p class="box warn">${doubt} The encoding is chosen on the Text Header screen.</p>`}<pre>${lines.join('\n').trimEnd() || 'It is blank.'}</pre>`,
  );
}

/** The one page behind both the preview and the PDF. */
export async function reportHtml(content: ReportContent, job: Job): Promise<string> {
  const { file, name, decision = null, createdAt } = content;
  const note = content.note.trim();
  const { layout } = file.segy;
  const { survey, findings } = file.analysis;
  const { isPartial } = survey;
  const scoped = (title: string): string => (isPartial ? `${title} (partial)` : title);
  const map = await geometrySvg(file, job);

  return page(
    `${name} report`,
    markup`<header>
    <p class="kicker">Seismic Data Viewer · QC report</p>
    <h1>${name}</h1>
    <p class="muted">${prettyBytes(layout.fileSize)} · report of ${formatDate(createdAt)}</p>
  </header>
  ${opening(file, decision, note)}
  ${remark(DISCLAIMER)}
  <div class="pair">
    <div>${section('Summary', valueTable(describeFile(layout, survey)))}${section('Byte mapping', mappingTable(file.options.mapping, survey))}</div>
    <div>${section(scoped('Survey'), markup`${valueTable(describeSurvey(survey))}${remark(survey.kindReason)}`)}</div>
  </div>
  ${howItWasRead(file)}
  ${longSection(scoped('QC findings'), findingsTable(findings))}
  ${await expectedSections(file, content.textEncoding)}
  ${sampleValues(file)}
  ${wholeNote(note)}
  ${addedViews(content)}
  ${section(scoped(map?.title ?? 'Map'), map ? { trusted: map.svg } : remark('The traces have no positions or numbers to draw.'))}
  ${section('Display', picture(content))}
  ${section('Binary header', binaryTable(await describeBinaryHeader(file.segy)))}
  ${await textHeader(content)}`,
  );
}
