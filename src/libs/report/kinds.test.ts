import { range, sum } from 'd3-array';
import { parse } from 'papaparse';

import { analysed, imported } from '@/src/libs/analysis/testing';
import { DELIVERIES } from '@/src/libs/analysis/testing/deliveries';
import { describeRanges } from '@/src/libs/geometry';
import { binHeader, surveyBins, writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import {
  CANNOT_JUDGE,
  describeGroups,
  describeListed,
  describeSamples,
  findingsCsv,
  inventoryCsv,
  reportHtml,
} from '.';
import { pastTheBound } from './testing/analysedFile';

const rowsOf = (csv) => parse(csv, { header: true, skipEmptyLines: true }).data;
const withSamples = (samples) =>
  analysed(writeSegy({ samplesPerTrace: samples.length, traces: [{ samples }] }));

test('the inventory CSV of shots keeps the common columns and appends its own', async () => {
  let csv = '';
  for await (const piece of inventoryCsv(await imported(DELIVERIES.shots), createJob())) csv += piece;
  expect(csv.split('\r\n').slice(0, 2)).toEqual([
    'Trace,Inline,Crossline,CDP X,CDP Y,Coordinate scalar,Offset,Samples,Byte offset,RMS,Peak,Record,Channel,Source X,Source Y,Receiver X,Receiver Y',
    '1,0,0,0,0,0,100,40,3600,,,101,1,500000,6000000,500100,6000000',
  ]);
});

test('the findings CSV has groups and measures, and says which checks do not apply', async () => {
  const bins = surveyBins().map((bin, at) => (at === 20 ? { ...bin, x: bin.x + 300 } : bin));
  const file = await analysed(
    writeSegy({ samplesPerTrace: 2, traces: bins.map((bin) => ({ header: binHeader(bin) })) }),
  );
  const rows = rowsOf(findingsCsv('a.sgy', file));
  expect(rows.find(({ Check }) => Check === 'Grid fit')).toMatchObject({
    Groups: 'inline 102, crossline 204',
    Measure: 'Distance',
    'Measure of each trace': '300 m',
  });
  expect(rows.find(({ Check }) => Check === 'Navigation')).toMatchObject({
    Result: 'Does not apply',
    Count: '',
  });
});

test('the report of shots folds what does not apply, and gives the samples and its own limits', async () => {
  const content = {
    name: 'a.sgy',
    note: '',
    textEncoding: 'ebcdic',
    snapshot: null,
    createdAt: '2026-03-04T12:00:00Z',
  };
  const html = await reportHtml({ file: await analysed(DELIVERIES.shots), ...content }, createJob());
  expect(html).toMatch(/Checks that do not apply to this file: [^<]*Grid fit/);
  expect(html).not.toContain('>Grid fit</th>');
  expect(html).toMatch(/<h2>Sample values<\/h2>.*Minimum.*Histogram of the sample values/s);
  expect(html).toContain(CANNOT_JUDGE);
});

test('the number of a lone record cannot be taken for a count', async () => {
  const traces = range(1, 25).map((channel) => ({ header: { 9: 90, 13: channel, 37: 10 * channel } }));
  const { survey } = (await imported(writeSegy({ samplesPerTrace: 2, traces }))).analysis;
  expect(describeRanges(survey)[0]).toEqual({ label: 'Records', value: '90 only' });
});

describe('a long finding', () => {
  const finding = { count: 900, unit: 'trace', cells: [], measures: [], groups: [], message: 'At inline 4.' };
  const spread = range(0, 1000, 2);

  test.each([
    [{ traceIndexes: range(500) }, 'The first 500 of 900 traces are listed.'],
    [{ traceIndexes: spread }, '500 of 900 traces are listed.'],
    [
      { traceIndexes: spread, measures: spread, groups: ['a', 'b'] },
      '500 of 900 traces are listed: the worst, and some of every group.',
    ],
    [
      { traceIndexes: spread, groups: range(50).map(String) },
      '500 of 900 traces are listed: some of as many groups as fit.',
    ],
    [{ traceIndexes: spread, count: 500 }, null],
  ])('says which traces it lists (%#)', (change, words) => {
    expect(describeListed({ ...finding, ...change })).toBe(words);
  });

  test('names its groups where the message does not', () => {
    expect(describeGroups({ ...finding, groups: ['inline 4'] })).toBeNull();
    expect(describeGroups({ ...finding, groups: ['inline 4', 'inline 9'] })).toBe(
      'Where: inline 4; inline 9.',
    );
  });
});

describe('the sample values', () => {
  test('are exact, in the digits that a float holds', async () => {
    const { rows } = describeSamples(await withSamples([-1234.5677, 0.1, 0, NaN]));
    expect(rows.slice(0, 3).map(({ value }) => value)).toEqual(['-1234.5677', '0.1', '713']);
  });

  test('make a level histogram when they are spread evenly, which a spike does not squeeze', async () => {
    const even = range(-1023.5, 1024);
    const [{ x, y }] = describeSamples(await withSamples([...even, 1e30])).chart.series;
    expect([x[0], x[30]]).toEqual([expect.closeTo(-991, -1), expect.closeTo(991, -1)]);
    expect(sum(y)).toBeCloseTo(100, 0);
    for (const share of y) expect(share).toBeCloseTo(100 / 31, 0);
  });

  test.each([0, 1500])('have no histogram when all are %d', async (value) => {
    expect(describeSamples(await withSamples([value, value])).chart).toBeNull();
  });

  test('are absent until read, and marked when partial', async () => {
    expect(describeSamples(await imported(DELIVERIES.line))).toBeNull();
    expect(describeSamples(pastTheBound(await analysed(DELIVERIES.line)))).toMatchObject({
      title: 'Sample values (partial)',
      note: expect.stringContaining('the first 40 traces only'),
    });
  });
});
