import fc from 'fast-check';

import { joined, stackBytes, stackTraces, withHeader } from '../testing';
import { describeSampleCount, describeSampleInterval, describeUnevenness } from './describeFaults';
import { layoutOf } from './testing';

const RUNS = { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 50) };
const SIZES = { 1: 4, 3: 2, 5: 4, 8: 1 };
const orders = fc.constantFrom('big', 'little');

function lineOf({ count, header = {}, ...spec }) {
  const traces = withHeader(stackTraces({ inlines: 1, crosslines: count }, spec.samplesPerTrace), header);
  const stride = 240 + spec.samplesPerTrace * SIZES[spec.formatCode];
  return { ...spec, bytes: stackBytes({ ...spec, traces }), count, stride };
}

// With 30, 60 and 90 samples, some traces divide a file header exactly.
const lines = (fewest = 1) =>
  fc
    .record({
      count: fc.integer({ min: fewest, max: 40 }),
      samplesPerTrace: fc.oneof(fc.constantFrom(30, 60, 90), fc.integer({ min: 20, max: 400 })),
      formatCode: fc.constantFrom(1, 3, 5, 8),
      byteOrder: orders,
      encoding: fc.constantFrom('ebcdic', 'ascii'),
    })
    .map(lineOf);

test('zeros are padding, also where they are a whole number of traces', () =>
  fc.assert(
    fc.asyncProperty(
      lines(),
      fc.nat(60),
      fc.oneof(fc.constant(0), fc.nat(239)),
      async (line, traces, odd) => {
        const trailingBytes = traces * line.stride + odd || 1;
        const layout = await layoutOf(joined(line.bytes, new Uint8Array(trailingBytes)));
        expect(layout).toMatchObject({ traceCount: line.count, trailingBytes, unreadCause: 'padding' });
      },
    ),
    RUNS,
  ));

test('blank traces that the binary header counts are traces', async () => {
  const bytes = joined(stackBytes({ revision: 2, binary: { 3513: ['u8', 50] } }), new Uint8Array(720));
  expect(await layoutOf(bytes)).toMatchObject({ traceCount: 50, unreadCause: null });
});

test('a second file is found where the first ends, whatever their lengths', () =>
  fc.assert(
    fc.asyncProperty(lines(), fc.option(lines(), { freq: 3 }), async (first, second) => {
      const { bytes } = second ?? first;
      const layout = await layoutOf(joined(first.bytes, bytes), {}, true);
      expect(layout).toMatchObject({
        traceCount: first.count,
        trailingBytes: bytes.length,
        unreadCause: 'secondFile',
      });
    }),
    RUNS,
  ));

test('a file cut anywhere in a later trace is cut short, and only warns', () =>
  fc.assert(
    fc.asyncProperty(lines(2), fc.nat(), async ({ bytes, count, stride }, cut) => {
      const layout = await layoutOf(bytes.subarray(0, -1 - (cut % (stride - 40))));
      expect(layout).toMatchObject({ traceCount: count - 1, unreadCause: 'cutShort' });
      expect(describeUnevenness(layout).severity).toBe('warn');
    }),
    RUNS,
  ));

test('bytes lost in a trace end the count there', () =>
  fc.assert(
    fc.asyncProperty(
      lines(8),
      fc.integer({ min: 1, max: 5 }),
      fc.integer({ min: 1, max: 19 }),
      async (line, trace, lost) => {
        const end = 3600 + (trace + 1) * line.stride;
        const layout = await layoutOf(joined(line.bytes.subarray(0, end - lost), line.bytes.subarray(end)));
        expect(layout).toMatchObject({
          traceCount: trace + 1,
          unreadCause: 'lostBytes',
          variableLength: false,
        });
      },
    ),
    RUNS,
  ));

test('a text-mode transfer is named', () =>
  fc.assert(
    fc.asyncProperty(lines(20), async ({ bytes }) => {
      fc.pre(bytes.indexOf(10) >= 3840);
      const sent = Buffer.from(Buffer.from(bytes).toString('latin1').replaceAll('\n', '\r\n'), 'latin1');
      expect(describeUnevenness(await layoutOf(sent)).message).toContain('text-mode transfer');
    }),
    RUNS,
  ));

test.each([
  [48, 2320, 'warn'],
  [48, 2321, 'fail'],
])('after %d traces, %d unread bytes %s: a tenth of the file is the limit', async (_, zeros, severity) => {
  const layout = await layoutOf(joined(stackBytes(), new Uint8Array(zeros)));
  expect(describeUnevenness(layout)).toMatchObject({ severity, message: expect.stringContaining('padding') });
});

test.each([
  [70_000, 8, 1, 0],
  [70_000, 8, 2, 0],
  [70_000, 3, 3, 11],
  [300_000, 5, 2, 0],
])(
  '%d samples of format %d in %d traces, less %d bytes, have wrapped',
  async (samplesPerTrace, formatCode, count, cut) => {
    const wrapped = samplesPerTrace % 65_536;
    const { bytes } = lineOf({
      samplesPerTrace,
      formatCode,
      count,
      header: { 115: wrapped },
      binary: { 3221: wrapped },
    });
    const layout = await layoutOf(bytes.subarray(0, bytes.length - cut));
    expect(layout).toMatchObject({ samplesPerTrace, traceCount: cut ? count - 1 : count });
    expect(describeSampleCount(layout, null)).toContain('wrapped');
  },
);

test('a count that is stale in both headers is not blamed on the format', () =>
  fc.assert(
    fc.asyncProperty(lines(2), fc.constantFrom(2, 4, 0.5, 1.5), async ({ bytes, ...line }, factor) => {
      const stale = Math.round(line.samplesPerTrace * factor);
      // A stale length of exactly two or more traces is borne out by every header that it leads to.
      fc.pre((240 + stale * SIZES[line.formatCode]) % line.stride !== 0);
      const layout = await layoutOf(
        lineOf({ ...line, header: { 115: stale }, binary: { 3221: stale } }).bytes,
      );
      expect(layout).toMatchObject({ samplesPerTrace: line.samplesPerTrace, traceCount: line.count });
    }),
    RUNS,
  ));

test('the extended fields are named when the wrong value is theirs', async () => {
  const extension = { 137: ['i4', 77], 145: ['f8', 500] };
  const traces = stackTraces().map((trace) => ({ ...trace, extension }));
  const { statedAt } = await layoutOf(stackBytes({ revision: 2, extraHeaders: 1, traces }));
  expect([statedAt.traceSamples, statedAt.traceInterval]).toEqual([
    '137–140 of extension 1',
    '145–152 of extension 1',
  ]);

  const layout = await layoutOf(stackBytes({ revision: 2, binary: { 3269: 51_488, 3273: ['f8', 500] } }));
  const stated = { text: 'The traces differ', isUnset: false, isUniform: true };
  expect(describeSampleCount(layout, stated)).toContain('bytes 3269–3272 are wrong');
  expect(describeSampleInterval(layout, stated)).toContain('500 µs at bytes 3273–3280');
});

describe('harder damage', () => {
  const plain = stackBytes();
  const sparse = stackBytes({ traces: withHeader(stackTraces(), { 115: 0, 117: 0 }) });
  const uneven = stackBytes({
    traces: stackTraces().map((trace, index) => ({ ...trace, samples: trace.samples.slice(index % 7) })),
  });
  const trailed = stackBytes({ revision: 2, trailer: [['End']] });
  test.each([
    ['a join after padding', joined(plain, new Uint8Array(624), plain), 48, 'secondFile'],
    ['a join after a trailer', joined(trailed, trailed), 48, 'secondFile'],
    ['a join of varying lengths', joined(uneven, uneven), 48, 'secondFile'],
    ['padding after varying lengths', joined(uneven, new Uint8Array(3600)), 48, 'padding'],
    [
      'a slight shift of headers with no count',
      joined(sparse.subarray(0, 7100), sparse.subarray(7103)),
      10,
      'lostBytes',
    ],
  ])('%s', async (_, bytes, traceCount, unreadCause) => {
    expect(await layoutOf(bytes)).toMatchObject({ traceCount, unreadCause });
  });

  test('a text-mode transfer that shifts the binary header is named in the refusal', async () => {
    const typed = Buffer.from(stackBytes({ encoding: 'ascii' }))
      .toString('latin1')
      .replace('DATA ', 'DATA\n');
    const sent = Buffer.from(typed.replaceAll('\n', '\r\n'), 'latin1');
    await expect(layoutOf(sent)).rejects.toMatchObject({ reason: expect.stringContaining('text-mode') });
  });
});
