import { describeDecoding } from '@/src/libs/segy';

import { affectingAll, type Check, verdict } from '../Check';

export const formatSupport: Check<'file'> = {
  id: 'formatSupport',
  reads: 'file',
  title: 'Sample format',
  explanation: {
    summary: 'Whether the app can decode the file’s samples.',
    tags: ['not decoded', 'IBM', 'display disabled'],
    tests: `
Fails with “Sample format N not decoded” when bytes 3225–3226 name a [format](sample-formats) that the app
has not decoded. The headers, the geometry and the other checks are not affected. Warns when floats labelled IBM are
evidently IEEE, or the other way round.`,
    causes: [
      'The samples are IBM floats (code 1). This is valid and very common, and no fault in the delivery.',
      'The file uses another valid format, such as unsigned or 64-bit samples.',
      'The code is unset or wrong, so that it does not match the size of the samples.',
    ],
    remedy: `
For a valid format, have the app decode the samples. If the label is wrong, ask the sender to correct it, since
other software will trust it and show wrong amplitudes.`,
  },
  rule({ layout, survey }) {
    const { severity, message } = describeDecoding(layout);
    return verdict(severity, message, severity === 'pass' ? {} : affectingAll(survey));
  },
};
