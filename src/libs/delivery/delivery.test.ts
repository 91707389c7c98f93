import { parse } from 'papaparse';

import { analysed, imported } from '@/src/libs/analysis/testing';
import { decisionOn } from '@/src/libs/decision';
import { noise } from '@/src/libs/segy/testing';
import { binHeader, surveyBins, writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { deliveryCsv, deliveryHtml, deliveryMap, deliveryOf, factsOf } from '.';
import { lineFile } from './testing/lineFile';

async function delivered(name, bytes, read = analysed) {
  const facts = await factsOf(await read(bytes), createJob());
  const { summary } = facts;
  return { id: name, name, facts, summary, decision: null, isPending: false, isFinished: read === analysed };
}
const filesOf = (files) => Promise.all(files.map((bytes, at) => delivered(`line ${at + 1}`, bytes)));
const lines = (count, odd = {}) =>
  filesOf(Array.from({ length: count }, (_, at) => lineFile(at + 1, odd[at + 1])));
const volume = (grid) =>
  writeSegy({
    samplesPerTrace: 40,
    traces: surveyBins(grid).map((bin, at) => ({ header: binHeader(bin), samples: noise(40, at) })),
  });
const named = ({ attention }) => attention.map(({ name, differs }) => [name, ...differs]);
const htmlOf = async (delivery) =>
  deliveryHtml(delivery, await deliveryMap(delivery, createJob()), '2027-01-06T12:00:00Z', createJob());

test('sound lines pass, though their ranges differ and their RMS does threefold', async () => {
  const delivery = deliveryOf((await lines(11)).reverse());
  expect(delivery).toMatchObject({
    attention: [],
    cautions: [],
    headline: { tone: 'pass', text: 'All 11 files pass' },
  });
  expect(delivery.rows.flatMap(({ differs }) => differs)).toEqual([]);
  expect(delivery.rows.slice(8).map(({ name }) => name)).toEqual(['line 9', 'line 10', 'line 11']);
  expect(delivery.rows[0].cells).toMatchObject({
    qc: 'Pass',
    kind: '2D line',
    ranges: 'CDP 1001 to 1121',
    interval: '4,000 µs',
    length: '196 ms',
    format: expect.stringMatching(/^5, /),
  });
  // A sine of amplitude 200.
  expect(Number(delivery.rows[0].cells.rms) / (200 / Math.SQRT2)).toBeCloseTo(1, 1);
});

test('each odd file comes first, with its reason', async () => {
  const odd = {
    2: { sampleIntervalUs: 2000 },
    4: { jumpsAt: 60 },
    5: { gain: 30 },
    7: { formatCode: 2 },
    8: { cdpStep: 2 },
  };
  const delivery = deliveryOf(await lines(9, odd));
  expect(named(delivery)).toEqual([
    ['line 2', 'interval', 'length'],
    ['line 4'],
    ['line 5', 'rms'],
    ['line 7', 'format'],
    ['line 8', 'ranges'],
  ]);
  expect(delivery.rows.slice(0, 5)).toEqual(delivery.attention);
  expect(delivery.headline.text).toBe('5 of 9 files need attention');
  expect(delivery.attention[0].reasons[0]).toBe(
    'Its sample interval is 2,000 µs, where 8 others have 4,000 µs.',
  );
  expect(delivery.attention[1].reasons.join()).toMatch(/jump/);
});

test('without a majority the files disagree, and none is blamed', async () => {
  const delivery = deliveryOf(await lines(2, { 2: { formatCode: 2 } }));
  expect(delivery.rows.map(({ differs }) => differs)).toEqual([['format'], ['format']]);
  expect(delivery).toMatchObject({ attention: [], headline: { tone: 'neutral' } });
  expect(delivery.cautions).toEqual([
    expect.stringMatching(/^The files do not agree on the sample format: 5, /),
  ]);
});

test('a short volume among equal ones stands out, and tiles do not', async () => {
  const of = async (grids) => named(deliveryOf(await filesOf(grids.map(volume))));
  expect(await of([{}, { inlines: 5 }, {}])).toEqual([['line 2', 'ranges']]);
  expect(await of([100, 106, 112].map((firstInline) => ({ firstInline })))).toEqual([]);
});

test('a file of another kind is named for that alone', async () => {
  const files = [...(await lines(3)), await delivered('stack', volume({}))];
  expect(named(deliveryOf(files))).toEqual([['stack', 'kind']]);
});

test('samples that are not decoded do not drown the real faults', async () => {
  const ibm = { formatCode: 1 };
  const delivery = deliveryOf(await lines(3, { 1: ibm, 2: { ...ibm, jumpsAt: 60 }, 3: ibm }));
  expect(named(delivery)).toEqual([['line 2']]);
  expect(delivery.cautions).toEqual([
    expect.stringMatching(/not decoded.* 3 files: line 1, line 2 and line 3\.$/),
  ]);
});

test('a report made before the samples are read says so, and passes nothing', async () => {
  const delivery = deliveryOf([...(await lines(2)), await delivered('late', lineFile(3), imported)]);
  expect(delivery.headline.tone).toBe('neutral');
  expect(await htmlOf(delivery)).toContain('Checking has not finished for 1 file: late.');
  expect(deliveryCsv(delivery)).toContain('Every header was checked, but no samples.');
});

test('a file that cannot be opened needs attention, and the map says that it is left out', async () => {
  const [first, second] = await lines(2);
  const delivery = deliveryOf([first, { ...second, facts: 'Its copy is missing.' }]);
  expect(delivery.attention).toMatchObject([{ name: 'line 2', reasons: ['Its copy is missing.'] }]);
  expect((await deliveryMap(delivery, createJob())).caveats).toEqual([
    'Left out, having no positions: line 2.',
  ]);
});

test('names and signatures stay text in the report and the CSV', async () => {
  const name = '=1+1 <b>"x"';
  const file = await delivered(name, lineFile(2, { jumpsAt: 60 }));
  const decision = decisionOn(file, {
    choice: 'reject',
    reviewer: '<i>Crew 2',
    decidedAt: '2027-01-06T12:00:00Z',
  });
  const delivery = deliveryOf([{ ...file, decision }, ...(await lines(1))]);
  const html = await htmlOf(delivery);
  expect(html).not.toMatch(/1 <b>|<i>/);
  expect(html).toContain('Rejected by &lt;i&gt;Crew 2 on 6 Jan 2027');
  expect(html).toContain('1 rejected, 1 without a decision');
  expect(parse(deliveryCsv(delivery), { header: true }).data[0]).toMatchObject({
    File: `'${name}`,
    Decision: 'Rejected',
  });
});

test('the map of 200 lines keeps to its strokes, and labels only those that need attention', async () => {
  const [sound, faulty] = await lines(2, { 2: { jumpsAt: 60 } });
  const copies = Array.from({ length: 199 }, (_, at) => ({
    ...sound,
    name: `copy ${at}`,
    facts: { ...sound.facts },
  }));
  const { outlines } = await deliveryMap(deliveryOf([...copies, faulty]), createJob());
  expect(outlines).toHaveLength(200);
  expect(outlines.flatMap(({ points }) => points).length).toBeLessThanOrEqual(3200);
  expect(outlines.flatMap(({ label }) => label ?? [])).toEqual(['line 2']);
});
