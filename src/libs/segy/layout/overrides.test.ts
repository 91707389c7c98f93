import fc from 'fast-check';

import { joined, noise, stackBytes, stackTraces, withHeader } from '../testing';
import { overridesProblem } from './LayoutOverrides';
import { layoutOf } from './testing';

const uncounted = { traces: withHeader(stackTraces(), { 115: 0 }), binary: { 3221: 0 } };
const shifted = joined(
  stackBytes().subarray(0, 3600),
  Uint8Array.from(noise(77)),
  stackBytes().subarray(3600),
);

test.each([
  [{ formatCode: 8 }, stackBytes({ formatCode: 6, bytesPerSample: 1 }), { formatCode: 6, sampleFormat: 8 }],
  [{ samplesPerTrace: 30 }, stackBytes(uncounted), { samplesPerTrace: 30 }],
  [
    { sampleIntervalUs: 62.5 },
    stackBytes(),
    { sampleIntervalUs: 62.5, declared: { sampleIntervalUs: 4000 } },
  ],
  [{ firstTraceOffset: 3677 }, shifted, { samplesPerTrace: 30 }],
  [
    { byteOrder: 'little' },
    stackBytes({ byteOrder: 'little', formatCode: 99, binary: { 3297: 0x04030201 } }),
    { formatCode: 99 },
  ],
])('%j is used, and the rest is inferred', async (overrides, bytes, expected) => {
  const layout = await layoutOf(bytes, overrides);
  expect(layout).toMatchObject({ ...expected, overrides, traceCount: 48, trailingBytes: 0 });
});

test('values that do not fit are still used as given, or the file is refused with the offer left open', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record(
        {
          formatCode: fc.constantFrom(1, 3, 6, 7, 8),
          byteOrder: fc.constantFrom('big', 'little'),
          samplesPerTrace: fc.integer({ min: 1, max: 9000 }),
          firstTraceOffset: fc.integer({ min: 3600, max: 22_000 }),
        },
        { requiredKeys: [] },
      ),
      async (overrides) => {
        const { formatCode, ...others } = overrides;
        const layout = await layoutOf(stackBytes(), overrides).catch((error) => {
          expect(error.mightBeSegy).toBe(true);
          expect(!others.samplesPerTrace || others.firstTraceOffset > 20_880).toBe(true);
        });
        if (!layout) return;
        const size = formatCode && { bytesPerSample: { 1: 4, 3: 2, 6: 8, 7: 3, 8: 1 }[formatCode] };
        expect(layout).toMatchObject({ ...others, ...size });
      },
    ),
    { seed: 7, numRuns: Number(process.env.FUZZ_RUNS ?? 100) },
  ));

test.each([
  [{ formatCode: 13 }, 'sample format'],
  [{ byteOrder: 'middle' }, 'byte order'],
  [{ samplesPerTrace: 0 }, 'Samples per trace'],
  [{ samplesPerTrace: 2.5 }, 'Samples per trace'],
  [{ sampleIntervalUs: NaN }, 'interval'],
  [{ firstTraceOffset: 3599 }, '3,600'],
])('%j is turned down', async (overrides, words) => {
  expect(overridesProblem(overrides)).toContain(words);
  await expect(layoutOf(stackBytes(), overrides)).rejects.toMatchObject({
    reason: expect.stringContaining(words),
  });
});
