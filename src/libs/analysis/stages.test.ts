import { columnStore, memoryChunkFiles } from '@/src/libs/columns';
import { DEFAULT_MAPPING, INVENTORY_BOUND, signedAt } from '@/src/libs/segy';
import { joined, repeatingSource } from '@/src/libs/segy/testing';
import { writeFileHeader, writeTrace } from '@/src/libs/synthetic';
import { memorySource, viewOf } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { assemble, finish, isFinished, prepare, summarise, unread, verdictOf } from '.';
import { analysed, imported } from './testing';
import { DELIVERIES } from './testing/deliveries';

test.each(Object.keys(DELIVERIES))(
  'the findings of the %s do not depend on the size of a chunk',
  async (name) => {
    const [whole, cut] = await Promise.all(
      [1000, 7].map((rows) =>
        analysed(DELIVERIES[name], { decode: true }, columnStore(memoryChunkFiles(), rows)),
      ),
    );
    expect(cut.analysis.findings).toEqual(whole.analysis.findings);
    expect(cut.analysis.survey).toEqual(whole.analysis.survey);
  },
);

test.each([
  [
    'a new mapping',
    { mapping: { ...DEFAULT_MAPPING, inline: signedAt(9) } },
    ['headers', 'survey', 'sampleChecks'],
  ],
  ['a new kind', { kind: 'line' }, ['survey', 'sampleChecks']],
  ['a new interval', { overrides: { sampleIntervalUs: 1000 } }, ['layout', 'survey', 'sampleChecks']],
  [
    'a new format of the same size',
    { overrides: { formatCode: 2 } },
    ['layout', 'decoding', 'survey', 'samples', 'sampleChecks'],
  ],
  ['asking to decode what is decoded', { decode: true }, ['decoding']],
])('%s reruns only the stages that it touches', async (_, change, rerun) => {
  const job = createJob();
  const before = await finish(await prepare(unread(memorySource(DELIVERIES.volume)), job), job);
  const after = await finish(
    await prepare({ ...before, options: { ...before.options, ...change } }, job),
    job,
  );
  expect(
    Object.keys(before.records)
      .filter((name) => after.records[name] !== before.records[name])
      .sort(),
  ).toEqual(rerun.sort());
});

describe('the verdict', () => {
  const sound = DELIVERIES.varying.subarray(0, 3600 + 320);
  const verdictOn = async (file) => verdictOf(summarise(await file));

  test('is a green Pass only once the samples are read', async () => {
    expect(await verdictOn(imported(sound))).toMatchObject({
      tone: 'neutral',
      label: 'No faults so far: headers only',
    });
    expect(await verdictOn(analysed(sound))).toEqual({ tone: 'pass', label: 'Pass', caveat: null });
  });

  test('says when a Fail is only that samples were not decoded', async () => {
    const { label, caveat } = await verdictOn(analysed(DELIVERIES.elsewhere));
    expect(label).toBe('Fail');
    expect(caveat).toContain('The Fail is only that the samples were not decoded; the other checks warn.');
  });
});

describe('past the inventory bound', () => {
  const WIDTH = 500;
  const COUNT = INVENTORY_BOUND + 60 * WIDTH;

  /** Pairs of traces, of two lengths or of one. Trace 260,010 repeats its neighbour's bin, which leaves a hole. */
  function volume(lengths) {
    const traces = lengths.map((count) =>
      writeTrace({ samplesPerTrace: count }, { samples: Array(count).fill(1) }),
    );
    const pair = joined(...traces);
    const pairOf = (index) => {
      [0, traces[0].length].forEach((at, half) => {
        const cell = 2 * index + half - Number(2 * index + half === 260_010);
        viewOf(pair).setInt32(at + 188, 1 + Math.floor(cell / WIDTH));
        viewOf(pair).setInt32(at + 192, 1 + (cell % WIDTH));
      });
      return pair;
    };
    return repeatingSource(writeFileHeader({ samplesPerTrace: 2 }), pairOf, pair.length, COUNT / 2);
  }

  test.each([
    ['one length', [2, 2]],
    ['varying length', [2, 3]],
  ])('traces of %s are checked only on request, and work goes on where it stopped', async (_, lengths) => {
    const job = createJob();
    let stored = await finish(await prepare(unread(volume(lengths)), job), job);
    const findingOf = (check) =>
      assemble(stored).analysis.findings.find((finding) => finding.check === check);
    expect([findingOf('duplicateIlXl').severity, isFinished(stored)]).toEqual(['pass', true]);
    expect(findingOf('duplicateIlXl').message).toContain('Only the first 250,000 traces');

    // Stopped after every step, and taken up from what was stored.
    stored = { ...stored, options: { ...stored.options, wholeFile: true } };
    const onStep = async ({ records }) => {
      stored = { ...stored, records: JSON.parse(JSON.stringify(records)) };
      throw new Error('Stopped');
    };
    for (let steps = 0; !isFinished(stored) && steps < 20; steps++) {
      await expect(finish(await prepare(stored, job), job, { onStep })).rejects.toThrow('Stopped');
    }
    expect(summarise(assemble(stored))).toMatchObject({
      traceCount: COUNT,
      traceCountIsLowerBound: false,
      coverage: { headers: COUNT, samples: COUNT },
    });
    expect(findingOf('duplicateIlXl').traceIndexes).toEqual([260_009, 260_010]);
    expect(findingOf('ilXlGaps').cells).toEqual([[521, 11]]);
  });
});
