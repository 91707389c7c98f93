import fc from 'fast-check';
import { parse } from 'papaparse';

import { stackTraces } from '@/src/libs/segy/testing';
import { CancelledError, createJob } from '@/src/utils/job';

import { exportName, findingsCsv, inventoryCsv } from '.';
import { analysedFile, pastTheBound } from './testing/analysedFile';

async function piecesOf(file, job = createJob()) {
  const pieces = [];
  for await (const piece of inventoryCsv(file, job)) pieces.push(piece);
  return pieces;
}

const rowsOf = (csv) => parse(csv, { header: true, skipEmptyLines: true }).data;

describe('the inventory', () => {
  test('has scaled coordinates, and negative numbers stay numbers', async () => {
    const header = { 37: -250, 71: -100, 181: -12345, 185: 673400001, 189: -7, 193: 9 };
    const csv = (await piecesOf(await analysedFile({ traces: [{ header }, { header }] }))).join('');
    expect(csv.split('\r\n')).toEqual([
      'Trace,Inline,Crossline,CDP X,CDP Y,Coordinate scalar,Offset,Samples,Byte offset,RMS,Peak',
      '1,-7,9,-123.45,6734000.01,-100,-250,30,3600,0,0',
      '2,-7,9,-123.45,6734000.01,-100,-250,30,3960,0,0',
      '',
    ]);
  });

  test('comes in pieces that miss and repeat no trace, and can be cancelled', async () => {
    const file = await analysedFile({ traces: stackTraces({ inlines: 50, crosslines: 90 }) });
    const pieces = await piecesOf(file);
    expect(pieces.length).toBeGreaterThan(3);
    expect(rowsOf(pieces.join('')).map((row) => [row.Trace, row.Inline, row.Crossline].join())).toEqual(
      Array.from({ length: 4500 }, (_, at) => [at + 1, 100 + Math.floor(at / 90), 200 + (at % 90)].join()),
    );
    await expect(piecesOf(file, createJob({ signal: AbortSignal.abort() }))).rejects.toThrow(CancelledError);
  });
});

describe('the findings', () => {
  test('list the traces from 1, the missing cells and the coverage', async () => {
    const traces = stackTraces();
    traces[10] = traces[9];
    const file = await analysedFile({ traces });
    const rows = rowsOf(findingsCsv('a.sgy', file));
    expect(rows).toHaveLength(file.analysis.findings.length);
    expect(rows[0]).toMatchObject({
      File: 'a.sgy',
      Check: 'Duplicate inline/crossline',
      Result: 'Fail',
      Count: '2',
      Coverage: 'all traces',
      'Traces (up to 500)': '10 11',
    });
    expect(rows.find((row) => row.Check === 'Missing grid cells')['Missing (up to 500)']).toBe(
      'IL 101 XL 202',
    );
    expect(rowsOf(findingsCsv('a.sgy', pastTheBound(file)))[0].Coverage).toMatch(/^partial/);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['-2+3', "'-2+3"],
    ['@SUM(A1)\nsecond line', "'@SUM(A1)\nsecond line"],
    ['a "b", <c>.sgy', 'a "b", <c>.sgy'],
  ])('keep the name %j as text', async (name, cell) => {
    expect(rowsOf(findingsCsv(name, await analysedFile()))[0].File).toBe(cell);
  });
});

describe('an exported name', () => {
  test.each([
    ['line 7.SEGY', 'line 7 findings.csv'],
    ['../a/b:"c".sgy', '_a_b_c_ findings.csv'],
    ['.sgy', 'findings.csv'],
    ['v1.2 Bjørn', 'v1.2 Bjørn findings.csv'],
  ])('of %j is %j', (name, expected) => expect(exportName(name, 'findings.csv')).toBe(expected));

  test('keeps long names apart that differ only at their ends', () => {
    const name = exportName(`${'SURVEY_'.repeat(12)}NEAR.seg`, 'report');
    expect(name).toMatch(/^SURVEY_.+….+_NEAR report$/);
  });

  test('is always one short, visible path segment that keeps its ending', () => {
    const names = fc.oneof(fc.string({ unit: 'binary', size: 'large' }), fc.string({ size: 'large' }));
    fc.assert(
      fc.property(names, (name) => {
        const safe = exportName(name, 'inventory (partial).csv');
        expect(safe).toMatch(/^(?!\.)[^/\\<>:"|?*\p{Cc}]*inventory \(partial\)\.csv$/u);
        expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});
