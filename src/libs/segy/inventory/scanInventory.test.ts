import fc from 'fast-check';

import { writeSegy } from '@/src/libs/synthetic';
import { viewOf } from '@/src/utils/byteSource';

import { decodeSamples, isDecoded, locateTrace } from '..';
import { noise, scan, stackBytes, stackTraces, withHeader } from '../testing';

const int32 = fc.integer({ min: -(2 ** 31), max: 2 ** 31 - 1 });
const pages = fc.array(fc.constant(['Some text']), { maxLength: 3 });

const layouts = fc
  .record({
    byteOrder: fc.constantFrom('big', 'little'),
    revision: fc.constantFrom(0, 1, 2, 2.1),
    formatCode: fc.constantFrom(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 15, 16),
    encoding: fc.constantFrom('ebcdic', 'ascii'),
    samplesPerTrace: fc.integer({ min: 1, max: 200 }),
    sampleIntervalUs: fc.integer({ min: 1, max: 65_535 }),
    extendedText: pages,
    trailer: pages,
    extraHeaders: fc.integer({ min: 0, max: 2 }),
    padding: fc.constantFrom(0, 0, 1, 496),
    lengths: fc.constantFrom('fixed', 'unset', 'varying'),
    scalar: fc.constantFrom(0, 1, -10, -100, 1000),
    rows: fc.array(
      fc.record({ inline: int32, crossline: int32, x: int32, y: int32, offset: int32, extra: fc.nat(40) }),
      {
        minLength: 1,
        maxLength: 25,
      },
    ),
  })
  .map((spec) => (spec.revision >= 2 ? spec : { ...spec, trailer: [], extraHeaders: 0, padding: 0 }));

test('any layout that is written is read back exactly', () =>
  fc.assert(
    fc.asyncProperty(layouts, async ({ rows, lengths, scalar, ...spec }) => {
      const traces = rows.map(({ inline, crossline, x, y, offset, extra }, index) => ({
        header: {
          37: offset,
          71: scalar,
          181: x,
          185: y,
          189: inline,
          193: crossline,
          ...(lengths === 'unset' && { 115: 0, 117: 0 }),
        },
        samples: noise(spec.samplesPerTrace + (lengths === 'varying' ? extra : 0), index),
      }));
      const { segy, inventory } = await scan(writeSegy({ ...spec, traces }));

      expect(segy.layout).toMatchObject({
        byteOrder: spec.byteOrder,
        revision: Math.floor(spec.revision),
        formatCode: spec.formatCode,
        textEncoding: spec.encoding,
        sampleIntervalUs: spec.sampleIntervalUs,
        extTextHeaders: spec.extendedText.length,
        traceCount: rows.length,
        trailingBytes: 0,
      });
      const scaled = (value) => (scalar < 0 ? value / -scalar : value * (scalar || 1));
      for (const [index, { inline, crossline, x, y, offset }] of rows.entries()) {
        const { samples } = traces[index];
        const row = {
          inline,
          crossline,
          offset,
          scalar,
          x: scaled(x),
          y: scaled(y),
        };
        expect(Object.keys(row).map((name) => inventory[name][index])).toEqual(Object.values(row));
        const { samplesStart, sampleCount } = await locateTrace(segy, index);
        expect(sampleCount).toBe(samples.length);
        if (!isDecoded(segy.layout)) continue;
        const decoded = new Float64Array(samples.length);
        const bytes = await segy.source.read(samplesStart, 4 * samples.length);
        decodeSamples(viewOf(bytes), 0, samples.length, segy.layout, decoded);
        expect([...decoded]).toEqual(samples);
      }
    }),
    { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 300) },
  ));

test.each(['big', 'little'])('a mapping reads IBM floats, %s-endian', async (byteOrder) => {
  // 118.625 and -118.625.
  const traces = [0x4276a000, 0xc276a000].map((word) => ({ header: { 197: word } }));
  const field = { startByte: 197, length: 4, type: 'ibm' };
  const { inventory } = await scan(writeSegy({ byteOrder, samplesPerTrace: 4, traces }), {
    inline: field,
    x: field,
  });
  expect([...inventory.inline, ...inventory.x]).toEqual([119, -119, 118.625, -118.625]);
});

test('a mapping reads any type at any byte, in either order and at any stride', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 197, max: 237 }),
      fc.constantFrom(
        [2, 'signed', -300],
        [2, 'unsigned', 40_000],
        [4, 'signed', -70_000],
        [4, 'unsigned', 3e9],
        [4, 'float', 1.5],
      ),
      fc.constantFrom('big', 'little'),
      fc.integer({ min: 1, max: 4 }),
      fc.nat(48),
      async (startByte, [length, type, base], byteOrder, samplesPerTrace, firstChange) => {
        const values = stackTraces().map((_, index) => base + Math.max(0, index - firstChange) * 257);
        const stored = type === 'float' ? 'f4' : `i${length}`;
        const traces = values.map((value) => ({ header: { [startByte]: [stored, value] } }));
        const bytes = writeSegy({ formatCode: 8, samplesPerTrace, byteOrder, traces });
        expect([...(await scan(bytes, { x: { startByte, length, type } })).inventory.x]).toEqual(values);
      },
    ),
    { seed: 2, numRuns: 300 },
  ));

test('each trace is scaled by its own scalar, without loss', async () => {
  const traces = [-100, 0, 10].map((scalar) => ({ header: { 71: scalar, 185: 607_423_291, 77: 5 } }));
  const { inventory } = await scan(writeSegy({ samplesPerTrace: 1, traces }));
  expect([...inventory.y]).toEqual([6_074_232.91, 607_423_291, 6_074_232_910]);
  expect([...inventory.sourceY]).toEqual([0.05, 5, 50]);
});

test('extension 1 replaces a position as a pair, unscaled, only where it is set', async () => {
  const [first, second] = stackTraces();
  const traces = [{ ...first, extension: { 161: ['f8', 2100.125], 129: ['f8', 12.5] } }, second];
  const { inventory } = await scan(stackBytes({ revision: 2, extraHeaders: 1, traces }));
  expect([...inventory.x]).toEqual([2100.125, second.header[181] / 100]);
  expect([...inventory.y]).toEqual([0, second.header[185] / 100]);
  expect([...inventory.offset]).toEqual([12.5, 0]);
});

test('floats that are not finite read as 0, and line numbers are whole', async () => {
  const traces = [NaN, Infinity, 6.6].map((value) => ({ header: { 189: ['f4', value] } }));
  const { inventory } = await scan(writeSegy({ samplesPerTrace: 1, traces }), {
    inline: { startByte: 189, length: 4, type: 'float' },
  });
  expect([...inventory.inline]).toEqual([0, 0, 7]);
});

test.each([
  [10_000, -10, 1000],
  [-100, 0, -100],
  [300, -2536, 300],
])('a delay of %d with time scalar %d is %d ms', async (delay, scalar, expected) => {
  const { segy } = await scan(stackBytes({ traces: withHeader(stackTraces(), { 109: delay, 215: scalar }) }));
  expect(segy.layout.firstSampleMs).toBe(expected);
});
