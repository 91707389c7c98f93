import { range } from 'd3-array';
import fc from 'fast-check';

import { analysed, imported } from '@/src/libs/analysis/testing';
import { pastTheBound } from '@/src/libs/report/testing/analysedFile';
import { binHeader, surveyBins, writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { compareFiles, compareTables, comparisonHtml } from '.';
import { matchTraces } from './matchTraces';

const ricker = (ms) => (1 - 2 * (Math.PI * 0.025 * ms) ** 2) * Math.exp(-((Math.PI * 0.025 * ms) ** 2));
/** Three events, whose times depend on the trace. */
const earth = (trace, ms) =>
  ricker(ms - 120 - (trace % 7) * 3) - 0.6 * ricker(ms - 260 - (trace % 5) * 9) + 0.8 * ricker(ms - 430);

function fileOf(headers, { gain = 1, shift = 0, interval = 4, delay = 0, ...spec }: any = {}) {
  const times = range(delay, 600, interval);
  const traces = headers.map(({ id, scale = 1, ...header }) => ({
    header: { ...header, 109: delay },
    samples: times.map((ms) => scale * gain * earth(id, ms - shift)),
  }));
  return writeSegy({ samplesPerTrace: times.length, sampleIntervalUs: 1000 * interval, traces, ...spec });
}

const volumeOf = (grid = {}) =>
  surveyBins({ inlines: 8, crosslines: 10, ...grid }).map((bin, id): any => ({ ...binHeader(bin), id }));
const volume = volumeOf();
const line = volumeOf({ inlines: 1, crosslines: 90 }).map((bin) => ({
  ...bin,
  21: bin[193],
  189: 0,
  193: 0,
}));

async function compare(a, b, optionsOfB = {}) {
  const files: any = [await analysed(a), b.segy ? b : await analysed(b, optionsOfB)];
  return compareFiles(files, await compareTables(files, createJob()), createJob());
}
const said = ({ sections }) =>
  Object.fromEntries(sections.flatMap(({ remarks }) => remarks.map(({ label, text }) => [label, text])));

test('a file and its copy have no differences', async () => {
  expect(await compare(fileOf(volume), fileOf(volume))).toMatchObject({
    headline: 'No differences',
    tone: 'pass',
    scope: 'Compared: the file headers, the headers of 80 matched traces and their samples.',
  });
});

describe('traces', () => {
  test('are matched across sort orders, byte mappings, byte orders and formats', async () => {
    const other = [...volume].reverse().map((bin) => ({ ...bin, 9: bin[189], 21: bin[193], 189: 0, 193: 0 }));
    const at = (startByte) => ({ startByte, length: 4, type: 'signed' });
    const comparison = await compare(fileOf(volume), fileOf(other, { formatCode: 1, byteOrder: 'little' }), {
      decode: true,
      mapping: { inline: at(9), crossline: at(21) },
    });
    expect(said(comparison)).toMatchObject({
      'In both': '80 traces, matched by inline and crossline.',
      Order: 'B holds them in another order.',
      'CDP positions': 'None moved.',
      Waveforms: 'The same in the 80 traces compared.',
    });
  });

  test('that only one file has are named', async () => {
    const comparison = await compare(fileOf(line.slice(0, 89)), fileOf(line.slice(30)));
    expect(said(comparison)).toMatchObject({
      'In both': '59 traces, matched by CDP.',
      'Only in A': '30 traces (CDPs 200 to 229).',
      'Only in B': '1 trace (CDP 289).',
    });
  });

  test('of two lines are matched by the number that each has', async () => {
    const byCrossline = line.map((bin) => ({ ...bin, 21: 0, 193: bin[21] }));
    expect(said(await compare(fileOf(line), fileOf(byCrossline.slice(5))))['In both']).toBe(
      '85 traces, matched by CDP in A and crossline in B.',
    );
  });

  test('without numbers are matched in file order', async () => {
    const bare = range(6).map((id) => ({ id }));
    const { 'In both': both, 'Only in B': extra } = said(
      await compare(fileOf(bare.slice(0, 4)), fileOf(bare)),
    );
    expect([both, extra]).toEqual(['4 traces, matched in file order.', '2 traces (traces 5 to 6).']);
  });

  test('of gathers find their own partner, whatever is dropped and however they are shuffled', async () => {
    // Two traces of each gather share an offset, from opposite sides.
    const all = volumeOf({ inlines: 4, crosslines: 4 })
      .flatMap((bin) =>
        [-1, 1, 2, 3].map((side) => ({
          ...bin,
          37: 100 * Math.abs(side),
          73: bin[181] - 5000 * side,
          77: bin[185],
          81: bin[181] + 5000 * side,
          85: bin[185],
        })),
      )
      .map((header, id) => ({ ...header, id }));
    const a = await imported(fileOf(all, { interval: 200 }));
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(all, { minLength: 52 }), async (some) => {
        const b = await imported(fileOf(some, { interval: 200 }), { kind: 'gathers' });
        const { partners } = await matchTraces([a, b], createJob());
        expect([...partners[1]]).toEqual(some.map(({ id }) => id));
      }),
      { seed: 16, numRuns: 25 },
    );
  });
});

describe('positions', () => {
  test('that all moved say how far and which way', async () => {
    const moved = line.map((bin) => ({ ...bin, 181: bin[181] - 3000, 185: bin[185] + 4000 }));
    const comparison = await compare(fileOf(line), fileOf(moved));
    expect(said(comparison)['CDP positions']).toBe(
      'All 90 traces moved 50 m in B: 30 m west and 40 m north.',
    );
    expect(comparison.traces.fields.rows.map(({ bytes, detail }) => [bytes, detail])).toEqual([
      ['181–184', 'In 90 of 90 traces'],
      ['185–188', 'In 90 of 90 traces'],
    ]);
    expect(comparison.map.outlines.map(({ label }) => label)).toEqual(['A', 'B']);
  });

  test('that a few traces changed or lost are named', async () => {
    const changes = { 7: { 181: line[7][181] + 100 }, 20: { 181: 0, 185: 0 } };
    const comparison = await compare(
      fileOf(line),
      fileOf(line.map((bin, at) => ({ ...bin, ...changes[at] }))),
    );
    expect(said(comparison)['CDP positions']).toBe(
      '1 trace (CDP 207) moved 1 m in B: 1 m east. 1 trace has this position in one file only.',
    );
  });

  test('stored with another scalar have not moved', async () => {
    const finer = line.map((bin, at) => ({ ...bin, 181: 100 * at, 185: 500 }));
    const coarser = line.map((bin, at) => ({ ...bin, 71: 1, 181: at, 185: 5 }));
    expect(said(await compare(fileOf(finer), fileOf(coarser)))['CDP positions']).toBe('None moved.');
  });
});

describe('samples', () => {
  test.each([
    [{ gain: -1 / 500, shift: 8 }, 'B is reversed, 8 ms later and 500 times weaker.'],
    [{ shift: -1.4 }, 'B is 1.4 ms earlier.'],
    [{ gain: 1.2, interval: 1 }, 'B is 20% stronger.'],
    [{ shift: 100, delay: 40, interval: 2 }, 'B is 100 ms later.'],
    [{ gain: 0 }, 'B is all zeros in the traces compared.'],
  ])('changed by %j', async (change, words) => {
    expect(said(await compare(fileOf(volume), fileOf(volume, change))).Waveforms).toBe(words);
  });

  test('give back any shift and gain, across intervals', async () => {
    const changes = fc.record({
      shift: fc.integer({ min: -400, max: 400 }).map((tenths) => tenths / 10),
      gain: fc.constantFrom(-1e-6, -2, 0.5, 3e9),
      interval: fc.constantFrom(1, 2, 4),
    });
    await fc.assert(
      fc.asyncProperty(changes, async (change) => {
        const some = line.slice(0, 8);
        const { samples }: any = (await compare(fileOf(some), fileOf(some, change))).traces;
        expect(Math.abs(samples.shiftMs - change.shift)).toBeLessThan(0.15);
        expect(samples.rmsRatio / Math.abs(change.gain)).toBeCloseTo(1, 2);
        expect(samples.correlation).toBeCloseTo(Math.sign(change.gain), 2);
      }),
      { seed: 16, numRuns: 20 },
    );
  });

  test('of one trace that the spread misses are still found', async () => {
    const large = volumeOf({ inlines: 40, crosslines: 50 });
    const muted = large.map((bin, at) => ({ ...bin, scale: at === 1234 ? 0.5 : 1 }));
    expect(said(await compare(fileOf(large), fileOf(muted)))).toMatchObject({
      Waveforms: 'The same in the 200 traces compared.',
      'Strength, trace by trace':
        '1 trace (inline 124, crossline 234) changed by more than 5% against the rest.',
    });
  });

  test('that are not decoded are not called the same', async () => {
    const ibm = fileOf(volume, { formatCode: 1 });
    expect(await compare(ibm, ibm)).toMatchObject({
      headline: 'No differences in the part compared',
      tone: 'info',
      scope: expect.stringContaining('Not compared: samples, since A and B are not decoded.'),
    });
  });
});

test('a file that was checked in part is compared in part', async () => {
  const whole = await analysed(fileOf(volume));
  const comparison = await compare(fileOf(volume), {
    ...pastTheBound(whole),
    inventory: { ...whole.inventory, count: 40 },
  });
  expect(comparison.scope).toContain('Not compared: B past trace 40.');
  expect(said(comparison)['In A, and not in the first 40 of B']).toBe('40 traces (inlines 104 to 107).');
});

test('the page to print holds the findings and both pictures, and its text stays text', async () => {
  const comparison = await compare(fileOf(line), fileOf(line, { gain: -1, text: ['<script>x</script>'] }));
  const html = await comparisonHtml(comparison, ['<b>.sgy', 'b.sgy'], '2027-01-06T10:00:00Z', createJob());
  expect(html).toContain('B is reversed.');
  expect(html).toContain('&lt;script&gt;x');
  expect(html).not.toMatch(/<script|<b>\.sgy/);
  expect(html.match(/<svg[^>]*role="img"/g)).toHaveLength(2);
});
