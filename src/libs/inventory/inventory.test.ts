import fc from 'fast-check';

import { analysed, imported } from '@/src/libs/analysis/testing';
import { DELIVERIES } from '@/src/libs/analysis/testing/deliveries';
import { columnStore, memoryChunkFiles } from '@/src/libs/columns';
import { surveyBins, writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { columnTexts, everyTrace, filterTraces, hasRecords, kindFields, listRecords, readRows } from '.';

const smallChunks = () => columnStore(memoryChunkFiles(), 7);
const fileOf = (headers) => writeSegy({ samplesPerTrace: 2, traces: headers.map((header) => ({ header })) });

async function titlesOf(bytes) {
  const { inventory, analysis } = await imported(bytes);
  const { shown, filters } = await kindFields(inventory, analysis.survey);
  return [shown, filters].map((fields) => fields.map(({ title }) => title).join(', '));
}

describe('the fields', () => {
  test('of a volume are its line numbers and CDP position', async () => {
    expect(await titlesOf(DELIVERIES.volume)).toEqual([
      'Inline, Crossline, CDP X, CDP Y, Scalar, Offset',
      'Inline',
    ]);
  });

  test('of shots are the record, the channel, the source and the receiver', async () => {
    expect(await titlesOf(DELIVERIES.shots)).toEqual([
      'Record, Channel, Source X, Source Y, Receiver X, Receiver Y, Scalar, Offset',
      'Record, Channel',
    ]);
  });

  test.each([17, 197])(
    'of a line have its shotpoint from byte %d, and the position that moves',
    async (byte) => {
      const headers = Array.from({ length: 60 }, (_, at) => ({
        21: 1 + at,
        [byte]: 100 + (at >> 1),
        73: 500_000 + 25 * at,
        77: 6_000_000,
      }));
      expect(await titlesOf(fileOf(headers))).toEqual([
        'CDP, Shotpoint, Source X, Source Y, Scalar, Offset',
        'CDP, Shotpoint',
      ]);
    },
  );
});

test('any stretch of a filtered list holds the traces that a plain filter gives', async () => {
  const bins = surveyBins({ inlines: 9, crosslines: 11 });
  const { inventory } = await imported(
    fileOf(bins.map(({ inline, crossline }) => ({ 189: inline, 193: crossline }))),
    {},
    smallChunks(),
  );
  const place = fc.nat(110);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('inline', 'crossline'),
      fc.nat(12),
      fc.nat(12),
      place,
      place,
      async (column, a, b, from, to) => {
        const [least, most] = [a, b].map((step) => bins[0][column] + step);
        const expected = bins.flatMap((bin, trace) =>
          bin[column] >= least && bin[column] <= most ? trace : [],
        );
        const list = await filterTraces(inventory, column, [least, most], createJob());
        expect([list.count, await list.slice(from, to)]).toEqual([expected.length, expected.slice(from, to)]);
      },
    ),
    { seed: 1 },
  );
  expect(Array.from(await everyTrace(inventory).slice(97, 200))).toEqual([97, 98]);
});

test('RMS and peak are given only for the traces whose samples were read', async () => {
  const bytes = writeSegy({
    formatCode: 3,
    samplesPerTrace: 2,
    traces: [{ samples: [1, -7] }, { samples: [2, 2] }],
  });
  const file = await analysed(bytes);
  const measures = async (one) => {
    const { rms, peak } = await readRows(one, [], [0, 1]);
    return [...rms, ...peak];
  };
  expect(await measures(file)).toEqual([5, 2, 7, 2]);
  expect(await measures({ ...file, samples: { ...file.samples, count: 1 } })).toEqual([5, NaN, 7, NaN]);
  expect(await measures(await imported(bytes))).toEqual([NaN, NaN, NaN, NaN]);
});

test('records are summed up across chunks, without auxiliary traces or absent numbers', async () => {
  const shot = (record, channels) =>
    Array.from({ length: channels + 1 }, (_, channel) => ({
      9: record,
      13: channel,
      37: channel === 0 ? 9999 : 100 - 25 * channel,
      73: 1000 * record,
      77: 500,
      81: 1000 * record + 100 - 25 * channel,
      85: 500,
    }));
  const headers = [...shot(11, 12), ...shot(12, 9), ...shot(13, 12), ...shot(15, 12)];
  const { inventory, analysis } = await imported(fileOf(headers), {}, smallChunks());
  expect(hasRecords(analysis.survey)).toBe(true);
  const { count, ...columns } = await listRecords(inventory, analysis.survey, createJob());
  expect(
    Array.from({ length: count }, (_, row) => Object.values(columns).map((values) => values[row])),
  ).toEqual([
    [11, 12, 11_000, 500, -200, 75],
    [12, 9, 12_000, 500, -125, 75],
    [13, 12, 13_000, 500, -200, 75],
    [15, 12, 15_000, 500, -200, 75],
  ]);
  expect(hasRecords((await imported(DELIVERIES.volume)).analysis.survey)).toBe(false);
});

test.each([
  ['x', [1.5, 2, -3.25], ['1.50', '2.00', '-3.25']],
  ['rms', [1234.5678, 6.6049e-10, NaN], ['1230', '6.6e-10', '–']],
  ['peak', [32_767, 0.123456, 1e30], ['32767', '0.1235', '1e+30']],
])('a column of %s is written to be read down', (column, values, texts) => {
  expect(columnTexts(column, Float64Array.from(values))).toEqual(texts);
});
