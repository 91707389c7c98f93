import { countOf } from '@/src/utils/formatNumber';

import type { Layout } from '../layout/Layout';
import { notDecodedMessage, SAMPLE_FORMATS, sampleFormatName } from '../sampleFormats';
import { canDecode, isDecoded } from './chooseDecoding';

function named(formatCode: number): string {
  return `${formatCode} (${sampleFormatName(formatCode)})`;
}

function whyNotDecoded(layout: Layout): string {
  const { sampleFormat, bytesPerSample, evidentFormat } = layout;
  const format = SAMPLE_FORMATS[sampleFormat];
  if (!format) return 'No revision of the standard has this code.';
  if (format.bytes !== bytesPerSample)
    return `The samples take ${countOf(bytesPerSample, 'byte')} each, so the code or the sample count is wrong.`;
  if (!canDecode(layout)) return `${format.name} samples cannot be displayed.`;
  const onRequest = `${format.name} samples are decoded only when you ask.`;
  return evidentFormat === null
    ? onRequest
    : `${onRequest} These are evidently ${sampleFormatName(evidentFormat)}, and will be decoded as that.`;
}

/** What was done with a file's samples and why, as the sample format check reports it. */
export function describeDecoding(layout: Layout): { severity: 'pass' | 'warn' | 'fail'; message: string } {
  const { formatCode, sampleFormat, evidentFormat } = layout;
  if (!isDecoded(layout)) {
    const why = whyNotDecoded(layout);
    const message = `${notDecodedMessage(sampleFormat)}. ${why} The headers and geometry are checked in full.`;
    return { severity: 'fail', message };
  }
  if (evidentFormat !== null) {
    const message =
      `Bytes 3225–3226 say format ${named(formatCode)}, but the samples have the bit patterns of ` +
      `${sampleFormatName(evidentFormat)} and are decoded as that. Software that trusts the header will show ` +
      'wrong amplitudes. If the header is right, choose the format with Read as.';
    return { severity: 'warn', message };
  }
  const byHand = sampleFormat === formatCode ? '' : `, as you chose. The header says ${formatCode}`;
  return { severity: 'pass', message: `Format ${named(sampleFormat)} is decoded${byHand}.` };
}
