import { range } from 'd3-array';
import fc from 'fast-check';

import { imported } from '@/src/libs/analysis/testing';
import { binHeader, surveyBins, writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { compareTraces } from '.';

const headers = surveyBins({ inlines: 50, crosslines: 50 }).map(binHeader);
const fileOf = (rows, byteOrder = 'big') =>
  imported(
    writeSegy({ samplesPerTrace: 2, byteOrder, traces: rows.map((header) => ({ header, samples: [1, 2] })) }),
    { decode: true },
  );
const differencesIn = async (...files) =>
  (await compareTraces((await Promise.all(files)) as any, createJob())).fields.rows;

test('changed fields are counted, and their first pair named, in any trace order and byte order', () => {
  const a = fileOf(headers);
  const changes = fc.uniqueArray(fc.nat(headers.length - 1), { minLength: 1, maxLength: 9 });
  const field = fc.constantFrom([13, '13–16'], [33, '33–34'], [35, '35–36'], [179, '179–180']);
  return fc.assert(
    fc.asyncProperty(
      changes,
      field,
      fc.constantFrom(1, 7, 2499),
      fc.constantFrom('big', 'little'),
      async (changed, [start, bytes], step, byteOrder) => {
        const order = range(headers.length).map((at) => (at * step) % headers.length);
        const rows = order.map((at) => ({ ...headers[at], ...(changed.includes(at) && { [start]: 128 }) }));
        const first = Math.min(...changed);
        expect(await differencesIn(a, fileOf(rows, byteOrder))).toMatchObject([
          {
            bytes,
            detail: `In ${changed.length} of 2,500 traces`,
            left: { value: '0', meaning: `trace ${(first + 1).toLocaleString('en')}` },
            right: { value: '128', meaning: `trace ${(order.indexOf(first) + 1).toLocaleString('en')}` },
          },
        ]);
      },
    ),
    { seed: 2, numRuns: 12 },
  );
});

test('the same bytes in another byte order are another value', async () => {
  const withChannel = (channel) => headers.slice(0, 100).map((header) => ({ ...header, 13: channel }));
  const rows = await differencesIn(fileOf(withChannel(1)), fileOf(withChannel(2 ** 24), 'little'));
  expect(rows).toMatchObject([{ bytes: '13–16', detail: 'In 100 of 100 traces' }]);
});
