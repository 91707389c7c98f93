import { isDecoded, notDecodedMessage, SAMPLE_FORMATS } from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';

import { affectingAll, type Check, verdict } from '../Check';

export const formatSupport: Check = ({ layout, inventory }) => {
  const { formatCode, bytesPerSample } = layout;
  const format = SAMPLE_FORMATS[formatCode];
  if (isDecoded(layout)) return verdict('pass', `Format ${formatCode} (${format?.name}) is decoded.`);

  let why = 'No revision of the standard has this code.';
  if (format?.bytes === bytesPerSample) why = `${format.name} samples cannot be displayed.`;
  else if (format)
    why = `The samples take ${countOf(bytesPerSample, 'byte')} each, so the code or the sample count is wrong.`;
  const message = `${notDecodedMessage(formatCode)}. ${why} The headers and geometry are checked in full.`;
  return verdict('fail', message, affectingAll(inventory));
};
