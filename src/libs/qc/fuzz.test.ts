import fc from 'fast-check';

import { analysed } from '@/src/libs/analysis/testing';
import { DELIVERIES } from '@/src/libs/analysis/testing/deliveries';
import { describeSurvey, KINDS } from '@/src/libs/geometry';
import { describeBinaryHeader, locateTrace, NotSegyError } from '@/src/libs/segy';
import { noise, stackBytes, stackTraces } from '@/src/libs/segy/testing';

const uneven = stackTraces().map((trace, index) => ({ ...trace, samples: noise(20 + (index % 9)) }));
const SEEDS = [
  stackBytes(),
  stackBytes({ revision: 0, formatCode: 3, byteOrder: 'little' }),
  stackBytes({ revision: 2, extraHeaders: 1, extendedText: [['((SEG: EndText))']], trailer: [['End']] }),
  stackBytes({ revision: 2.1, traces: uneven }),
  ...Object.values(DELIVERIES),
];
// Where the counts, offsets and codes that decide a layout are.
const LAYOUT_BYTES = [
  3216, 3220, 3224, 3268, 3272, 3296, 3500, 3504, 3506, 3512, 3516, 3520, 3524, 3528, 3714,
];

const mutation = fc.record({
  at: fc.oneof(fc.constantFrom(...LAYOUT_BYTES), fc.noBias(fc.nat(40_000))),
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 8 }),
    fc.constantFrom([0, 0], [0, 1], [255, 255, 255, 255], [127, 255, 255, 255]),
  ),
});
const fieldMapping = fc.record({
  startByte: fc.integer({ min: 1, max: 237 }),
  length: fc.constant(4),
  type: fc.constantFrom('signed', 'unsigned', 'float', 'ibm'),
});
const mappings = fc.oneof(
  fc.constant({}),
  fc.record(
    { inline: fieldMapping, crossline: fieldMapping, x: fieldMapping, scalar: fieldMapping },
    { requiredKeys: [] },
  ),
);

const options = fc.record(
  {
    mapping: mappings,
    kind: fc.constantFrom(null, ...Object.keys(KINDS)),
    decode: fc.boolean(),
    wholeFile: fc.boolean(),
    overrides: fc.oneof(
      fc.constant({}),
      fc.record(
        {
          formatCode: fc.constantFrom(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 15, 16),
          byteOrder: fc.constantFrom('big', 'little'),
          samplesPerTrace: fc.integer({ min: 1, max: 300 }),
          sampleIntervalUs: fc.constantFrom(0.001, 4000, 1e9),
          firstTraceOffset: fc.integer({ min: 3600, max: 9000 }),
        },
        { requiredKeys: [] },
      ),
    ),
  },
  { requiredKeys: [] },
);

test('a mutated or truncated file imports or is refused, with bounded reading, whatever it claims and the user sets', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(SEEDS.length - 1),
      fc.array(mutation, { maxLength: 12 }),
      fc.option(fc.noBias(fc.nat(40_000)), { freq: 2 }),
      options,
      async (seed, mutations, cut, chosen) => {
        const whole = SEEDS[seed].slice();
        for (const { at, bytes } of mutations) whole.set(bytes, at % (whole.length - 8));
        const file = whole.subarray(0, cut ?? whole.length);
        let reads = 0;
        const source = {
          size: file.length,
          async read(offset, length) {
            if (!(offset >= 0 && length >= 0 && length < 2 ** 24) || ++reads > 5000)
              throw new Error(`Read ${reads}: ${length} at ${offset}`);
            return file.subarray(offset, offset + length);
          },
        };

        const result = await analysed(source, chosen).catch((error) => {
          if (!(error instanceof NotSegyError)) throw error;
          expect(error.reason).toMatch(/^[A-Z].+\.$/);
        });
        if (!result) return;
        const { segy, analysis } = result;
        const last = await locateTrace(segy, segy.layout.traceCount - 1);
        expect(last.samplesStart + last.sampleCount * segy.layout.bytesPerSample).toBeLessThanOrEqual(
          file.length,
        );
        const words = [
          ...segy.layout.notes,
          ...analysis.findings.map(({ message }) => message),
          ...describeSurvey(analysis.survey).map(({ value }) => value),
        ];
        // The check for samples that are not finite names what it looks for.
        expect(words.filter((said) => /NaN(?! or infinite)|undefined|Infinity/.test(said))).toEqual([]);
        expect((await describeBinaryHeader(segy)).length).toBeGreaterThanOrEqual(30);
      },
    ),
    { seed: Number(process.env.FUZZ_SEED ?? 4), numRuns: Number(process.env.FUZZ_RUNS ?? 400) },
  ));
