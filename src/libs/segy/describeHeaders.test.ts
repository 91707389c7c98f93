import { writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import {
  DEFAULT_MAPPING,
  describeBinaryHeader,
  describeTraceHeader,
  headerRanges,
  signedAt,
  sizeOf,
  TRACE_FIELDS,
} from '.';
import { scan, stackBytes, stackTraces, withHeader } from './testing';

async function binaryRows(spec) {
  const rows = await describeBinaryHeader((await scan(stackBytes(spec))).segy);
  return Object.fromEntries(rows.map((row) => [row.bytes, row]));
}

describe('the binary header', () => {
  test('gives raw values and meanings', async () => {
    expect(
      await binaryRows({ byteOrder: 'little', binary: { 3229: 4, 3249: 1, 3251: 1, 3233: 8 } }),
    ).toMatchObject({
      '3217–3218': { name: 'Sample interval', raw: '4000', meaning: '4 ms' },
      '3225–3226': { raw: '5', meaning: 'IEEE float' },
      '3229–3230': { meaning: 'Stacked' },
      '3233–3234': { meaning: '8 Hz' },
      '3239–3240': { meaning: 'Not set', problem: null },
      '3249–3250': { meaning: 'No' },
      '3251–3252': { meaning: 'Yes' },
      '3501–3502': { raw: '01 00', meaning: 'Revision 1' },
    });
  });

  test.each([0, 1, 2, 2.1])('of a sound revision %d file has nothing out of range', async (revision) => {
    expect(Object.values(await binaryRows({ revision })).filter(({ problem }) => problem)).toEqual([]);
  });

  test('lists the fields of its own revision', async () => {
    const has = async (revision, bytes) => bytes in (await binaryRows({ revision }));
    const found = [
      await has(1, '3269–3272'),
      await has(2, '3507–3510'),
      await has(2.1, '3507–3510'),
      await has(2.1, '3509–3510'),
    ];
    expect(found).toEqual([false, true, false, true]);
  });

  const problemsOf = async (spec) =>
    Object.values(await binaryRows(spec)).flatMap(({ bytes, problem }) =>
      problem ? [`${bytes} ${problem}`] : [],
    );
  const stating = (interval, indexes) => withHeader(stackTraces(), { 117: interval }, indexes);

  test.each([
    ['a format of another size', { formatCode: 3, binary: { 3225: 5 } }, /^3225–3226 .*4 bytes.* 2 bytes/],
    ['an interval that the traces contradict', { traces: stating(2000) }, /^3217–3218 .*2000 µs/],
    [
      'an extended interval that the traces contradict',
      { revision: 2, binary: { 3273: ['f8', 500] } },
      /^3273–3280 .*4000 µs/,
    ],
    ['an interval that revision 1 reads as negative', { sampleIntervalUs: 61_536 }, /^3217–3218 .*-4000/],
  ])('highlights %s', async (_, spec, problem) => {
    expect(await problemsOf(spec)).toEqual([expect.stringMatching(problem)]);
  });

  test.each([
    ['a few traces state another', { traces: stating(2000, [0, 1, 2]) }],
    ['the traces state none', { traces: stating(0) }],
    ['the traces round it', { revision: 2, binary: { 3273: ['f8', 4000.5] } }],
    ['it is too long for the traces to state', { revision: 2, binary: { 3273: ['f8', 100_000] } }],
    ['revision 2 makes it unsigned', { revision: 2, sampleIntervalUs: 61_536 }],
  ])('accepts an interval where %s', async (_, spec) => {
    expect(await problemsOf(spec)).toEqual([]);
  });

  test('knows GPS time', async () => {
    const rows = await binaryRows({ revision: 2, binary: { 3511: 5 } });
    expect(rows['3511–3512']).toMatchObject({ meaning: 'GPS', problem: null });
  });

  test('says why a value is out of range', async () => {
    const rows = await binaryRows({ revision: 2, binary: { 3229: 77, 3213: -5, 3505: 4, 3513: ['u8', 50] } });
    const problems = Object.values(rows).flatMap(({ bytes, problem }) => (problem ? [[bytes, problem]] : []));
    expect(problems).toEqual([
      ['3213–3214', expect.stringContaining('negative')],
      ['3229–3230', expect.stringContaining('no such code')],
      ['3505–3506', expect.stringContaining('which has 0')],
      ['3513–3520', expect.stringContaining('which has 48')],
    ]);
  });
});

test('the trace header fields cover all 240 bytes once', () => {
  const ends = Object.values(TRACE_FIELDS).map(({ start, type }) => start + sizeOf(type));
  expect(Object.values(TRACE_FIELDS).map(({ start }) => start)).toEqual([1, ...ends.slice(0, -1)]);
  expect(ends.at(-1)).toBe(241);
});

test('a trace header shows hex, raw and scaled values', async () => {
  const traces = withHeader(stackTraces(), { 29: 2, 41: 1234, 69: -10, 109: 25, 215: 10 });
  const { segy } = await scan(stackBytes({ revision: 0, traces }));
  const values = await describeTraceHeader(segy, DEFAULT_MAPPING, 0);
  expect(Object.fromEntries(values.map((value) => [value.bytes, value]))).toMatchObject({
    '29–30': { raw: 2, meaning: 'Dead', possiblyUnassigned: false },
    '41–44': { hex: '00 00 04 D2', meaning: '123.4' },
    '109–110': { meaning: '250 ms' },
    '181–184': { raw: 45_200_000, meaning: '452000', possiblyUnassigned: true },
  });
});

test.each([
  [29, 22, 'Time-velocity pairs'],
  [29, 23, 'Time-depth pairs'],
  [29, 25, 'Seismic, in depth'],
  [29, 27, 'Electric field, vertical'],
  [29, 32, 'Electric field, rotated radial'],
  [29, 34, 'Magnetic field, crossline'],
  [29, 41, 'Rotational sensor, yaw'],
  [29, 42, ''],
  [29, 256, 'For the writer’s own use'],
  [29, 16_385, 'Interpolated: its code plus 16384'],
  [119, 1, 'Fixed'],
  [119, 3, 'Floating point'],
  [119, 4, 'For the writer’s own use'],
  [167, 5, 'GPS'],
  [203, 10, ''],
  [217, -2, 'Other'],
  [203, 256, 'For the writer’s own use'],
])('byte %d with code %d means “%s”', async (start, code, meaning) => {
  const { segy } = await scan(
    stackBytes({ revision: 2, traces: withHeader(stackTraces(), { [start]: code }) }),
  );
  const values = await describeTraceHeader(segy, DEFAULT_MAPPING, 0);
  expect(values.find(({ field }) => field.start === start).meaning).toBe(meaning);
});

test('header ranges cover the fields in use, and their profile keeps a single odd value', async () => {
  const traces = Array.from({ length: 9000 }, (_, index) => ({
    header: { 21: 100 + index, 37: index === 4500 ? -7 : 0 },
  }));
  const { segy } = await scan(writeSegy({ samplesPerTrace: 1, traces }));
  const ranges = await headerRanges(segy, DEFAULT_MAPPING, segy.layout.traceCount, createJob());
  expect(ranges.map(({ field, min, max, first, last }) => [field.start, min, max, first, last])).toEqual([
    [21, 100, 9099, 100, 9099],
    [29, 1, 1, 1, 1],
    [37, -7, 0, 0, 0],
    [115, 1, 1, 1, 1],
    [117, 4000, 4000, 4000, 4000],
  ]);
  const { lows } = ranges[2].profile;
  expect([...lows.keys()].filter((stretch) => lows[stretch] !== 0)).toEqual([lows.length / 2]);
});

describe.each(['big', 'little'])('with a saved mapping, in a %s-endian file', (byteOrder) => {
  const mapping = {
    ...DEFAULT_MAPPING,
    inline: signedAt(9),
    crossline: { startByte: 23, length: 2, type: 'unsigned' },
    x: { startByte: 181, length: 4, type: 'float' },
    scalar: signedAt(69, 2),
  };
  const traces = [0, 1, 2].map((index) => ({
    header: {
      9: 7 + index,
      23: ['i2', -1 - index],
      69: -10,
      71: 100,
      73: 55,
      181: ['f4', 4_520_005 + index],
      185: 61_000_005,
    },
  }));
  const opened = async () => (await scan(writeSegy({ byteOrder, samplesPerTrace: 1, traces }), mapping)).segy;

  test('a trace header gives the mapped values and marks their bytes', async () => {
    const values = await describeTraceHeader(await opened(), mapping, 1);
    const rowsAt = (bytes) => values.filter((value) => value.bytes === bytes);
    expect(['9–12', '23–24', '69–70', '73–76', '181–184', '185–188'].flatMap(rowsAt)).toMatchObject([
      { raw: 8, field: { name: 'Field record', mappedAs: 'inline' } },
      { raw: 65_534, field: { name: 'Crossline', mappedAs: 'crossline' } },
      { raw: -10, field: { mappedAs: 'scalar' } },
      { raw: 55, meaning: '5.5' },
      { raw: 4_520_006, meaning: '452000.6', field: { name: 'CDP X', mappedAs: 'x' } },
      { raw: 61_000_005, meaning: '6100000.5' },
    ]);
    expect(values.filter(({ field }) => field.mappedAs)).toHaveLength(4);
    // Half of this field is not mapped, so it stays.
    expect(rowsAt('21–24')).toHaveLength(1);
  });

  test('header ranges cover the mapped values', async () => {
    const segy = await opened();
    const ranges = await headerRanges(segy, mapping, segy.layout.traceCount, createJob());
    const mapped = ranges.filter(({ field }) => field.mappedAs || field.start === 181);
    expect(mapped.map(({ field, min, max }) => [field.mappedAs, min, max])).toEqual([
      ['inline', 7, 9],
      ['crossline', 65_533, 65_535],
      ['scalar', -10, -10],
      ['x', 4_520_005, 4_520_007],
    ]);
    expect([...mapped[3].profile.highs]).toEqual([4_520_005, 4_520_006, 4_520_007]);
  });
});
