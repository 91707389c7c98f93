import { describeFile } from '@/src/libs/report';
import { describeBinaryHeader, suggestVerticalUnit } from '@/src/libs/segy';
import { writeSegy } from '@/src/libs/synthetic';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { prepare, unread } from '.';
import { imported } from './testing';

const fileOf = (spec = {}, header = {}) =>
  writeSegy({ samplesPerTrace: 11, sampleIntervalUs: 5000, traces: [{ header }, { header }], ...spec });

async function suggested(bytes) {
  const { segy, inventory } = await imported(bytes);
  return (await suggestVerticalUnit(segy, inventory))?.unit ?? null;
}

test.each([
  ['The sample interval is expressed in picoseconds', 'ns'],
  ['LINE 7%MIG%FINAL%DEPTH%survey', 'm'],
  ['KIRCHHOFF_PSDM_STACK', 'm'],
  ['DOMAIN: DEPTH', 'm'],
  ['PSDM STRETCHED BACK TO TIME', null],
  ['SOURCE DEPTH 6 M  CABLE DEPTH 8 M  WATER DEPTH AT CDP', null],
  ['Trace start time/depth : bytes 109-110', null],
])('a text header with "%s" suggests %s', async (line, unit) => {
  const bytes = fileOf();
  bytes.set(Buffer.from(`C 1 ${line}`.padEnd(3200)));
  expect(await suggested(bytes)).toBe(unit);
});

test('identification code 25 suggests depth, in the binary header’s unit of length', async () => {
  const bytes = fileOf({}, { 29: 25 });
  expect(await suggested(bytes)).toBe('m');
  bytes.set([0, 2], 3254);
  expect(await suggested(bytes)).toBe('ft');
});

test('a unit renames the summary, the findings and the binary header', async () => {
  const { segy, analysis } = await imported(fileOf({}, { 109: 240 }), { verticalUnit: 'm' });
  const values = describeFile(segy.layout, analysis.survey).map(({ value }) => value);
  expect(values).toEqual(expect.arrayContaining(['5,000 mm', '50 m', '240 m']));
  expect(analysis.findings.find(({ check }) => check === 'sampleInterval').message).toContain('5,000 mm');
  expect((await describeBinaryHeader(segy)).find(({ key }) => key === 'sampleInterval').meaning).toBe('5 m');
});

test('a new unit reruns no stage', async () => {
  const before = await prepare(unread(memorySource(fileOf())), createJob());
  const after = await prepare({ ...before, options: { ...before.options, verticalUnit: 'ns' } }, createJob());
  for (const [name, record] of Object.entries(before.records)) expect(after.records[name]).toBe(record);
});
