import { randomLcg } from 'd3-random';

import { assemble, prepare, unread } from '@/src/libs/analysis';
import { DELIVERIES } from '@/src/libs/analysis/testing/deliveries';
import { imported } from '@/src/libs/analysis/testing';
import { reportHtml } from '@/src/libs/report';
import { DEFAULT_MAPPING, signedAt } from '@/src/libs/segy';
import { stackBytes, stackTraces, withHeader } from '@/src/libs/segy/testing';
import { readStatements } from '@/src/libs/stated';
import { surveyBins } from '@/src/libs/synthetic';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import {
  draftOf,
  expectedOf,
  expectedOutlines,
  factsOf,
  holdSheet,
  holdStatements,
  mappingFor,
  readDraft,
} from '.';

// Inlines 100 to 105, 25 m apart; crosslines 200 to 207, 12.5 m apart towards 60°; 30 samples at 4 ms.
const stack = (spec = {}) => stackBytes({ sampleIntervalUs: 4000, ...spec });
const factsFor = async (bytes, options = {}) => factsOf(await imported(bytes, options));
const outcomes = (expected, facts) => holdSheet(expected, facts).map(({ outcome }) => outcome);
const binAt = (inline, crossline, grid = {}) => {
  const { x, y } = surveyBins({ inlines: 12, ...grid }).find(
    (bin) => bin.inline === inline && bin.crossline === crossline,
  );
  return [x, y];
};
const east = ([x, y], by) => [x + by, y];

let whole, partial;
beforeAll(async () => {
  whole = await factsFor(stack());
  partial = { ...whole, survey: { ...whole.survey, isPartial: true } };
});

test.each([
  [{ inlines: [100, 105] }, 'agrees'],
  [{ inlines: [105, 100] }, 'agrees'],
  [{ inlines: [100, 106] }, 'differs'],
  [{ crosslines: [201, 207] }, 'differs'],
  [{ inlineStep: -1 }, 'agrees'],
  [{ crosslineStep: 2 }, 'differs'],
  [{ cdps: [1, 48] }, 'unchecked'],
  [{ recordStep: 1 }, 'unchecked'],
  [{ sampleIntervalUs: 4000 }, 'agrees'],
  [{ sampleIntervalUs: 4000.8 }, 'agrees'],
  [{ sampleIntervalUs: 4001 }, 'differs'],
  [{ sampleIntervalUs: 4000, verticalUnit: 'm' }, 'unchecked'],
  [{ samplesPerTrace: 30 }, 'agrees'],
  [{ samplesPerTrace: 31 }, 'differs'],
  [{ recordLengthMs: 112 }, 'differs'],
  [{ recordLengthMs: 116 }, 'agrees'],
  [{ recordLengthMs: 120 }, 'agrees'],
  [{ recordLengthMs: 124 }, 'differs'],
  [{ binSize: [25, 12.5] }, 'agrees'],
  [{ binSize: [12.6, 25.2] }, 'agrees'],
  [{ binSize: [12.5, 25.3] }, 'differs'],
  [{ binSize: [25, 25] }, 'differs'],
  [{ azimuthDeg: 60.4 }, 'agrees'],
  [{ azimuthDeg: 59.4 }, 'differs'],
  [{ azimuthDeg: 240 }, 'differs'],
  [{ formatCode: 5 }, 'agrees'],
  [{ formatCode: 1 }, 'differs'],
  [{ traceCount: 48 }, 'agrees'],
  [{ traceCount: 49 }, 'differs'],
  [{ inlineByte: 189 }, 'agrees'],
  [{ xByte: 181 }, 'agrees'],
  [{ inlineByte: 9 }, 'unchecked'],
  [{ corners: [{ position: east(binAt(105, 207), 6) }] }, 'agrees'],
  [{ corners: [{ position: east(binAt(105, 207), 7) }] }, 'differs'],
  [{ corners: [{ position: east(binAt(105, 207), 7) }], cornerTolerance: 8 }, 'agrees'],
  [{ corners: [{ position: binAt(105, 207), cell: [105, 207] }] }, 'agrees'],
  [{ corners: [{ position: binAt(105, 207), cell: [100, 207] }] }, 'differs'],
  [{ corners: [{ position: binAt(111, 207), cell: [111, 207] }] }, 'differs'],
])('%j against a whole stack: %s', (expected, outcome) => {
  expect(outcomes(expected, whole)).toEqual([outcome]);
});

test.each([
  [{ inlines: [100, 105] }, 'unchecked'],
  [{ inlines: [100, 900] }, 'unchecked'],
  [{ inlines: [100, 104] }, 'differs'],
  [{ traceCount: 48 }, 'agrees'],
  [{ corners: [{ position: binAt(105, 207) }] }, 'unchecked'],
  [{ corners: [{ position: binAt(111, 207), cell: [111, 207] }] }, 'unchecked'],
  [{ corners: [{ position: binAt(100, 200), cell: [100, 200] }] }, 'agrees'],
])('%j against part of a file: %s', (expected, outcome) => {
  expect(outcomes(expected, partial)).toEqual([outcome]);
});

test('a count that is a lower bound, and lengths that vary, can refute but not confirm', async () => {
  const facts = await factsFor(DELIVERIES.varying);
  expect([26, 30].flatMap((samplesPerTrace) => outcomes({ samplesPerTrace }, facts))).toEqual([
    'unchecked',
    'differs',
  ]);
  const cut = { ...whole, layout: { ...whole.layout, traceCountIsLowerBound: true } };
  expect([47, 48].flatMap((traceCount) => outcomes({ traceCount }, cut))).toEqual(['differs', 'unchecked']);
});

test('an azimuth is compared across north', async () => {
  const facts = await factsFor(stack({ traces: stackTraces({ azimuthDeg: 359.9 }) }));
  expect([0.2, 360, 1].flatMap((azimuthDeg) => outcomes({ azimuthDeg }, facts))).toEqual([
    'agrees',
    'agrees',
    'differs',
  ]);
});

test('a line answers for its CDPs, azimuth and ends, and shots for their records', async () => {
  const end = binAt(100, 319, { inlines: 1, crosslines: 120 });
  const expected = { cdps: [200, 319], binSize: [25, 25], azimuthDeg: 60, corners: [{ position: end }] };
  expect(outcomes(expected, await factsFor(DELIVERIES.line))).toEqual([
    'agrees',
    'unchecked',
    'agrees',
    'agrees',
  ]);
  expect(outcomes({ records: [101, 110], recordStep: 1 }, await factsFor(DELIVERIES.shots))).toEqual([
    'differs',
    'agrees',
  ]);
});

test('line numbers at other bytes differ before and after the suggested mapping is applied', async () => {
  const mapping = { inline: signedAt(9), crossline: signedAt(21) };
  for (const options of [{}, { mapping }]) {
    const facts = await factsFor(DELIVERIES.elsewhere, options);
    expect(outcomes({ inlineByte: 189, crosslineByte: 21 }, facts)).toEqual(['differs', 'agrees']);
  }
  expect(mappingFor({ inlineByte: 9, crosslineByte: 21 }, DEFAULT_MAPPING)).toEqual({
    ...DEFAULT_MAPPING,
    ...mapping,
  });
  expect(mappingFor({ inlineByte: 189 }, DEFAULT_MAPPING)).toBeNull();
});

test('corners in degrees are measured in metres, and projected ones are not held against them', async () => {
  // One arc second of latitude is about 31 m.
  const traces = withHeader(stackTraces(), (_, header) => ({
    71: 1,
    89: 2,
    181: 7000 + header[193],
    185: 215_900 + header[189],
  }));
  const facts = await factsFor(stack({ traces }));
  const corners = [
    { position: [2, 60] },
    { position: [2, 60 - 1 / 3600] },
    { position: [452_000, 6_734_000] },
  ];
  expect(outcomes({ corners, cornerTolerance: 29 }, facts)).toEqual(['differs', 'agrees', 'unchecked']);
  expect(outcomes({ corners, cornerTolerance: 33 }, facts)).toEqual(['agrees', 'agrees', 'unchecked']);
});

test('the outline comes from the ranges, or from corners in any order, three of which are enough', () => {
  const corners = [binAt(100, 200), binAt(111, 207), binAt(100, 207), binAt(111, 200)];
  const tidy = (points) => points.map((point) => point.map(Math.round).join()).sort();
  const typed = corners.map((position) => ({ position }));
  for (const expected of [{ inlines: [100, 111] }, { corners: typed }, { corners: typed.slice(1) }]) {
    const [{ shape, points }] = expectedOutlines(expected, whole.survey);
    expect([shape, tidy(points)]).toEqual(['area', tidy(corners)]);
  }
  expect(expectedOutlines({ traceCount: 5 }, whole.survey)).toEqual([]);
});

test('a sheet filled from a file, typed and read back, agrees with that file in every value', async () => {
  const random = randomLcg(7);
  const grids = Array.from({ length: 12 }, () => ({
    azimuthDeg: 360 * random(),
    inlineSpacing: 3 + 100 * random(),
    crosslineSpacing: 3 + 100 * random(),
    inlineStep: 1 + Math.floor(4 * random()),
  }));
  const stacks = grids.map((grid) =>
    stack({ traces: stackTraces(grid), sampleIntervalUs: 1 + Math.floor(9000 * random()) }),
  );
  for (const bytes of [...stacks, ...Object.values(DELIVERIES)]) {
    const facts = await factsFor(bytes);
    const { expected, problems } = readDraft(draftOf(expectedOf(facts)));
    expect([problems, new Set(outcomes(expected, facts))]).toEqual([{}, new Set(['agrees'])]);
  }
  expect(expectedOf(partial)).toMatchObject({ corners: [], inlineStep: 1 });
  expect(expectedOf(partial)).not.toHaveProperty('inlines');
});

describe('a text header', () => {
  const held = (cards, facts) =>
    holdStatements(readStatements(cards), facts).map(({ card, expected, found, outcome }) => [
      card,
      expected,
      found,
      outcome,
    ]);

  test('has each value shown with its card', () => {
    expect(
      held(['C 1 CLIENT', 'C 2 INLINES 100-111 XLINES 207-200', 'C 3 RECORD LENGTH 120 MS'], whole),
    ).toEqual([
      [2, '100 to 111', '100 to 105', 'differs'],
      [2, '207 to 200', '200 to 207', 'agrees'],
      [3, '120 ms', '116 ms', 'agrees'],
    ]);
  });

  test('is not faulted for also telling of the recording', () => {
    const rows = held(['C 1 FIELD SAMPLE RATE 2 MS', 'C 2 OUTPUT SAMPLE RATE 4 MS'], whole);
    expect(rows.map((row) => row[3])).toEqual(['unchecked', 'agrees']);
  });

  test('has no time held against a file in depth', async () => {
    const facts = await factsFor(stack(), { verticalUnit: 'm' });
    expect(held(['C 1 SAMPLE RATE 2 MS'], facts)).toEqual([[1, '2 ms', '4 m', 'unchecked']]);
  });
});

describe('the check', () => {
  async function checked(expected, { name = 'North', text = [], ...options } = {}) {
    const start = {
      ...unread(memorySource(stack({ text })), options),
      loadSheet: expected && { id: 's', name, expected },
    };
    const file = assemble(await prepare(start, createJob()));
    return { file, finding: file.analysis.findings.find(({ check }) => check === 'loadSheet') };
  }

  test('fails with expected against found', async () => {
    expect(
      (await checked({ inlines: [100, 111], sampleIntervalUs: 2000, traceCount: 48 })).finding,
    ).toMatchObject({
      severity: 'fail',
      count: 2,
      message:
        'Against “North”: 2 of 3 values differ. Inlines: expected 100 to 111, found 100 to 105; Sample interval: expected 2 ms, found 4 ms.',
    });
  });

  test.each([
    [null, undefined],
    [{}, 'skipped'],
    [{ traceCount: 48 }, 'pass'],
    [{ traceCount: 48, cdps: [1, 48] }, 'skipped'],
  ])('of %j is %s', async (expected, severity) => {
    expect((await checked(expected)).finding?.severity).toBe(severity);
  });

  test('follows the file’s vertical unit', async () => {
    const { finding } = await checked({ sampleIntervalUs: 4000, verticalUnit: 'm' }, { verticalUnit: 'm' });
    expect(finding.severity).toBe('pass');
  });

  test('is in the report with the stated values and the outline, and its name stays text', async () => {
    const { file } = await checked({ inlines: [100, 111] }, { name: '<i>N', text: ['C 1 SAMPLE RATE 2 MS'] });
    const content = {
      file,
      name: 'a',
      note: '',
      textEncoding: file.segy.layout.textEncoding,
      snapshot: null,
      createdAt: '2027-01-01',
    };
    const html = await reportHtml(content, createJob());
    const words = html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
    expect(words).toContain('Inlines 100 to 111 100 to 105 ✕ Differs');
    expect(words).toContain('Sample interval, card 1 2 ms 4 ms ▲ Differs');
    expect(html).toMatch(/<text[^>]*>Load sheet</);
    expect(html).not.toContain('<i>N');
  });
});
