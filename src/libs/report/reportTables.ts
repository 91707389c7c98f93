import type { Survey } from '@/src/libs/geometry';
import { countAffected, type Finding, type Severity, SEVERITY_NAMES } from '@/src/libs/qc';
import {
  type BinaryHeaderRow,
  type ByteMapping,
  byteRange,
  DEFAULT_MAPPING,
  isSameField,
  MAPPED_FIELD_NAMES,
  MAPPED_FIELDS,
  positionOf,
} from '@/src/libs/segy';

import type { SummaryRow } from './describeFile';
import { describeGroups, describeInapplicable } from './describeFindings';
import { type Markup, markup } from './markup';

const SIGNS: Record<Severity, string> = { pass: '✓', warn: '▲', fail: '✕', skipped: '–' };

export function statusBadge(severity: Severity, label: string = SEVERITY_NAMES[severity]): Markup {
  return markup`<span class="status ${severity}">${SIGNS[severity]} ${label}</span>`;
}

export function valueTable(rows: SummaryRow[]): Markup {
  return markup`<table>${rows.map(
    ({ label, value }) => markup`<tr><th scope="row">${label}</th><td class="figure">${value}</td></tr>`,
  )}</table>`;
}

export function mappingTable(mapping: ByteMapping, { possiblyUnassigned }: Survey): Markup {
  const { inline, crossline, coordinates } = possiblyUnassigned;
  const doubted = { inline, crossline, x: coordinates, y: coordinates, scalar: false };
  return valueTable(
    MAPPED_FIELDS.map((field) => {
      const place = mapping[field];
      const isCustom = !isSameField(place, DEFAULT_MAPPING[field]);
      const remark = doubted[field] ? ' (possibly unassigned)' : isCustom ? ' (custom)' : '';
      return {
        label: MAPPED_FIELD_NAMES[field] + remark,
        value: `${byteRange(positionOf(place))}, ${place.type}`,
      };
    }),
  );
}

export function findingsTable(findings: Finding[]): Markup {
  const muted = (text: string | null): Markup | null => (text ? markup`<p class="muted">${text}</p>` : null);
  const rows = findings
    .filter(({ applies }) => applies)
    .map(
      (finding) => markup`<tr>
      <td>${statusBadge(finding.severity)}</td><th scope="row">${finding.title}</th>
      <td class="figure">${finding.count > 0 && countAffected(finding)}</td><td>${finding.message}${muted(describeGroups(finding))}</td>
    </tr>`,
    );
  return markup`<table class="findings">
    <thead><tr><th>Result</th><th>Check</th><th class="right">Count</th><th>Finding</th></tr></thead>
    <tbody>${rows}</tbody>
  </table>${muted(describeInapplicable(findings))}`;
}

export function binaryTable(fields: BinaryHeaderRow[]): Markup {
  const rows = fields.map(
    ({ bytes, name, raw, meaning, problem }) => markup`<tr class="${problem && 'warn'}">
      <td class="bytes">${bytes}</td><td>${name}</td><td class="figure">${raw}</td>
      <td>${meaning}${problem && markup`<div><b>${SIGNS.warn} Out of range.</b> ${problem}</div>`}</td>
    </tr>`,
  );
  return markup`<table class="binary">
    <thead><tr><th>Bytes</th><th>Field</th><th class="right">Value</th><th>Meaning</th></tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}
