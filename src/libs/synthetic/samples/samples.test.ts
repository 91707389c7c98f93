import { readFileSync } from 'node:fs';

import { analysed, wholeInventory } from '@/src/libs/analysis/testing';
import { isRaised } from '@/src/libs/qc';

import { SAMPLE_WRITERS } from '.';

const committed = (name: string) => readFileSync(`assets/samples/${name}`);

describe.each(Object.keys(SAMPLE_WRITERS))('%s', (name) => {
  test('is what `npm run samples` writes', () => {
    const file = committed(name);
    const written = Buffer.from(SAMPLE_WRITERS[name]());
    expect(written.length).toBe(file.length);
    expect(written.subarray(0, 3600)).toEqual(file.subarray(0, 3600));

    const isFloat = file.readInt16BE(3224) === 5;
    const size = isFloat ? 4 : 2;
    const stride = 240 + size * file.readInt16BE(3220);
    const sample = (bytes: Buffer, at: number) => (isFloat ? bytes.readFloatBE(at) : bytes.readInt16BE(at));
    let changedHeaders = 0;
    let largestDifference = 0;
    for (let trace = 3600; trace < file.length; trace += stride) {
      changedHeaders += Math.abs(file.compare(written, trace, trace + 240, trace, trace + 240));
      for (let at = trace + 240; at < trace + stride; at += size) {
        largestDifference = Math.max(largestDifference, Math.abs(sample(file, at) - sample(written, at)));
      }
    }
    expect(changedHeaders).toBe(0);
    // Engines differ in the last bit of Math.exp, which can round a sample the other way. Peaks are in thousands.
    expect(largestDifference).toBeLessThanOrEqual(1);
  });
});

async function check(name: string) {
  const file = await analysed(committed(name));
  const { analysis, segy } = file;
  const inventory = await wholeInventory(file);
  expect(segy.layout.notes).toEqual([]);
  expect(analysis.suggestion).toBeNull();
  const remarks = analysis.findings
    .filter(({ severity, applies }) => applies && severity !== 'pass')
    .map(({ check, severity, count, traceIndexes }) => [
      check,
      severity,
      count,
      traceIndexes.map((trace) => `${inventory.inline[trace]}/${inventory.crossline[trace]}`).join(' '),
    ]);
  return { remarks, survey: analysis.survey };
}

test('the stack passes every check that is for a stack', async () => {
  expect((await check('stack.sgy')).remarks).toEqual([]);
});

test('the reprocessed stack has the errors that its text header lists, and no others', async () => {
  expect((await check('reprocessed.sgy')).remarks).toEqual([
    ['duplicateIlXl', 'fail', 2, '1004/2030 1004/2030'],
    ['ilXlGaps', 'warn', 12, ''],
    ['coordZero', 'warn', 4, '1006/2110 1006/2111 1006/2112 1006/2113'],
    ['gridFit', 'warn', 1, '1014/2040'],
    ['deadTraces', 'warn', 3, '1001/2100 1001/2101 1001/2102'],
  ]);
});

test('the gathers pass every check, with a fold that tapers', async () => {
  const { remarks, survey } = await check('gathers.sgy');
  expect(remarks).toEqual([]);
  expect(survey).toMatchObject({ kind: 'gathers', numbering: { fold: { min: 12, median: 18, max: 24 } } });
});

test('the shots have the faults that their text header lists, and no others', async () => {
  const file = await analysed(committed('shots.sgy'));
  const { record, channel } = await wholeInventory(file);
  const raised = file.analysis.findings.filter(isRaised);
  expect(file.analysis.survey.kind).toBe('shots');
  expect(raised.map(({ check, count }) => `${check} ${count}`)).toEqual([
    'ilXlGaps 120',
    'navigation 96',
    'offsets 96',
    'zeroTraces 9',
  ]);
  expect(raised[0].message).toMatch(/Record 107 is missing.*Record 109 has 72 of 96 channels/);
  for (const { check, traceIndexes } of raised) {
    const [numbers, planted] = check === 'zeroTraces' ? [channel, 23] : [record, 104];
    expect(traceIndexes.filter((trace) => numbers[trace] !== planted)).toEqual([]);
  }
});
