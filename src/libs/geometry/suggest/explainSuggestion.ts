import { byteRange, type FieldMapping, positionOf, TRACE_FIELDS } from '@/src/libs/segy';

import { formatRange } from '../describeSurvey';
import type { CoordinateChoice } from './coordinateChoices';
import type { LineChoice, LineField } from './lineChoices';

const bytesOf = (field: FieldMapping): string => byteRange(positionOf(field));

export function explainLines({ inline, crossline }: LineChoice, isWholeFile: boolean): string {
  const rangeOf = (numbers: LineField): string => `${isWholeFile ? '' : 'about '}${formatRange(numbers)}`;
  return `Bytes ${bytesOf(inline.field)} step like inlines (${rangeOf(inline)}) and bytes ${bytesOf(crossline.field)} like crosslines (${rangeOf(crossline)}).`;
}

export function explainCoordinates({ x, y, isFloat }: CoordinateChoice, isFitted: boolean): string {
  const owner =
    { [TRACE_FIELDS.sourceX.start]: 'source ', [TRACE_FIELDS.receiverX.start]: 'receiver ' }[x.startByte] ??
    '';
  const where = `The ${owner}positions at bytes ${bytesOf(x)} and ${bytesOf(y)}`;
  const floats = `${x.type === 'ibm' ? 'IBM' : 'IEEE'} floats`;
  if (isFitted)
    return `${where}${isFloat ? `, read as ${floats},` : ''} lie on a regular grid with these line numbers.`;
  return isFloat ? `${where} look like ${floats}.` : `${where} are the ones that the textual header names.`;
}
