import {
  byteRange,
  type FieldMapping,
  isSameField,
  isShotKey,
  positionOf,
  TRACE_FIELDS,
} from '@/src/libs/segy';

import { formatLineRange } from '../describeSurvey';
import type { CoordinateChoice } from './coordinateChoices';
import { CDP, type LineChoice } from './lineChoices';
import type { NamedBytes } from './namedBytes';

function bytesOf(field: FieldMapping): string {
  return byteRange(positionOf(field));
}

export function explainLines(
  { inline, crossline, bins }: LineChoice,
  named: NamedBytes,
  isFitted: boolean,
  isWholeFile: boolean,
): string[] {
  const isNamed =
    named.inline.some((field) => isSameField(field, inline)) ||
    named.crossline.some((field) => isSameField(field, crossline));
  const about = isWholeFile ? '' : 'about ';
  const [rows, columns] = [bins.inlines, bins.crosslines].map((range) => about + formatLineRange(range));

  let finding = `Bytes ${bytesOf(inline)} step like inlines (${rows}) and bytes ${bytesOf(crossline)} like crosslines (${columns}).`;
  if (isShotKey({ inline, crossline }) && bins.crosslines.count === 1) {
    finding = `This looks like a single-channel profile: the field records at bytes ${bytesOf(inline)} (${rows}) number its traces.`;
  } else if (!isFitted && isShotKey({ inline, crossline })) {
    finding = `These look like shots: field records at bytes ${bytesOf(inline)} (${rows}) and channels at bytes ${bytesOf(crossline)} (${columns}).`;
  } else if (bins.inlines.count === 1 && isSameField(crossline, CDP)) {
    finding = `This looks like a 2D line: the CDP numbers at bytes ${bytesOf(crossline)} (${columns}) can serve as crosslines.`;
  }
  return [finding, ...(isNamed ? ['The textual header names these bytes.'] : [])];
}

export function explainCoordinates({ x, y, isNamed, varies }: CoordinateChoice, isFitted: boolean): string {
  const owner =
    { [TRACE_FIELDS.sourceX.start]: 'source ', [TRACE_FIELDS.receiverX.start]: 'receiver ' }[x.startByte] ??
    '';
  const where = `The ${owner}positions at bytes ${bytesOf(x)} and ${bytesOf(y)}${x.type === 'float' ? ', read as IEEE floats,' : ''}`;
  if (isFitted) return `${where} lie on a regular grid with these line numbers.`;
  if (isNamed) return `${where} are the ones that the textual header names.`;
  return `${where} ${varies ? 'change through the file' : 'are set'}, while the mapped X and Y hold no usable position.`;
}
