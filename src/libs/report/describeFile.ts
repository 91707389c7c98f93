import { formatTraceCount } from '@/src/libs/analysis';
import { type Survey } from '@/src/libs/geometry';
import {
  formatVertical,
  VERTICAL_UNITS,
  verticalUnitOf,
  type Layout,
  revisionLabel,
  sampleFormatName,
} from '@/src/libs/segy';
import { formatCount, formatMeasure } from '@/src/utils/formatNumber';

export interface SummaryRow {
  label: string;
  value: string;
}

/** For a file whose headers were not all checked. */
export function boundNotice(traces: number): string {
  return `The inventory stops at ${formatCount(traces)} traces, and QC covers only those.`;
}

/** The summary card, as the Overview and the report show it. */
export function describeFile(layout: Layout, survey: Survey): SummaryRow[] {
  const { formatCode, decodedAs, sampleIntervalUs, variableLength, maxSamples } = layout;
  const upTo = variableLength ? 'up to ' : '';
  const unit = verticalUnitOf(layout);
  const readAs = decodedAs && decodedAs !== formatCode ? `, read as ${sampleFormatName(decodedAs)}` : '';
  const recordMs = ((maxSamples - 1) * sampleIntervalUs) / 1000;
  return [
    { label: 'Revision', value: revisionLabel(layout) },
    { label: 'Byte order', value: `${layout.byteOrder}-endian` },
    { label: 'Sample format', value: `${formatCode}, ${sampleFormatName(formatCode)}${readAs}` },
    {
      label: 'Sample interval',
      value:
        sampleIntervalUs > 0
          ? `${formatMeasure(sampleIntervalUs, 4)} ${VERTICAL_UNITS[unit].thousandth}`
          : 'not set',
    },
    { label: 'Samples per trace', value: upTo + formatCount(maxSamples) },
    {
      label: 'Record length',
      value: sampleIntervalUs > 0 ? upTo + formatVertical(recordMs, unit) : 'unknown',
    },
    { label: 'First trace starts at', value: formatVertical(layout.firstSampleMs, unit) },
    { label: 'Trace count', value: formatTraceCount(layout) },
    { label: 'Extended textual headers', value: formatCount(layout.extTextHeaders) },
    { label: 'Inventory bound reached', value: survey.isPartial ? 'yes' : 'no' },
  ];
}
