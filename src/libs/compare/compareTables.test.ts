import { CHECKS } from '@/src/libs/qc';
import { analysedFile } from '@/src/libs/report/testing/analysedFile';
import { stackTraces } from '@/src/libs/segy/testing';
import { createJob } from '@/src/utils/job';

import { compareTables, sectionsOf, summaryOf } from '.';

const compare = async (left, right) =>
  compareTables([await analysedFile(left), await analysedFile(right)], createJob());
const linesOf = ({ rows }) => rows.map(({ label, left, right }) => [label, left.value, right.value]);

test('equal files do not differ', async () => {
  const comparison = await compare({}, {});
  expect(summaryOf(sectionsOf(comparison))).toEqual({ binary: 0, qc: 0, survey: 0, summary: 0, text: 0 });
  expect(comparison.qc.sameCount).toBe(CHECKS.filter((check) => !check.isAskedFor).length);
});

test('a different sample interval is one binary field, with both meanings', async () => {
  const { binary } = await compare({ sampleIntervalUs: 4000 }, { sampleIntervalUs: 2000 });
  expect(binary.rows).toEqual([
    {
      label: 'Sample interval',
      bytes: '3217–3218',
      left: { value: '4000', meaning: '4 ms' },
      right: { value: '2000', meaning: '2 ms' },
    },
  ]);
});

test('the summary does not repeat a binary field that differs', async () => {
  const { summary } = await compare(
    { revision: 1 },
    { revision: 2, sampleIntervalUs: 1000, samplesPerTrace: 77, formatCode: 3 },
  );
  expect(summary.rows.map(({ label }) => label)).toEqual(['Record length']);
});

test('byte order changes no value', async () => {
  const spec = { revision: 2, binary: { 3201: 70_000 } };
  const comparison = await compare(spec, { ...spec, byteOrder: 'little' });
  expect(summaryOf(sectionsOf(comparison))).toMatchObject({ binary: 0, qc: 0, survey: 0 });
  expect(linesOf(comparison.summary)).toEqual([['Byte order', 'big-endian', 'little-endian']]);
});

test('a field that one revision lacks differs only where the other sets it', async () => {
  const { binary } = await compare(
    { revision: 1 },
    { revision: 2, byteOrder: 'little', binary: { 3269: 0, 3273: ['f8', 0], 3293: 60 } },
  );
  const labels = binary.rows.map(({ label }) => label);
  expect(labels.slice(0, 3)).toEqual(['Extended fold', 'Byte order constant', 'Revision']);
  expect(labels).not.toContain('Time basis');
  expect(binary.rows[0]).toMatchObject({ left: { meaning: 'Not in revision 1' }, right: { value: '60' } });
});

test('two spellings of one revision are the same', async () => {
  expect(
    (await compare({ revision: 1 }, { revision: 1, binary: { 3501: ['u1', 0], 3502: ['u1', 1] } })).binary
      .rows,
  ).toEqual([]);
});

test('QC differs by count, even at the same result', async () => {
  const repeating = (count) => ({ traces: [...stackTraces(), ...stackTraces().slice(0, count)] });
  const { qc } = await compare(repeating(1), repeating(2));
  expect(qc.rows).toEqual([
    {
      label: 'Duplicate inline/crossline',
      left: { value: 'Fail', meaning: '2 traces' },
      right: { value: 'Fail', meaning: '4 traces' },
    },
  ]);
});

test('a side that is not decoded still compares, survey included', async () => {
  const { qc, survey } = await compare({}, { formatCode: 1, traces: stackTraces({ inlines: 5 }) });
  const unread = ['NaN and infinity', 'Zero traces', 'Amplitudes', 'Clipping'];
  expect(linesOf(qc)).toEqual([
    ['Sample format', 'Pass', 'Fail'],
    ...unread.map((title) => [title, 'Pass', 'Not checked']),
  ]);
  expect(linesOf(survey)).toContainEqual(['Inlines', '100 to 105', '100 to 104']);
});

test('text headers differ by their lines, extended ones too, and not by their encoding', async () => {
  const { text } = await compare(
    { text: ['C 1 CLIENT', 'C 2 FINAL'], encoding: 'ebcdic' },
    { text: ['C 1 CLIENT', 'C 2 RAW'], encoding: 'ascii', revision: 1, extendedText: [['ADDED']] },
  );
  expect(linesOf(text)).toEqual([
    ['Line 2', 'C 2 FINAL', 'C 2 RAW'],
    ['Extended header 1, line 1', '(blank)', 'ADDED'],
  ]);
});

test('a read option that only one file has is a difference', async () => {
  const files = [
    await analysedFile(),
    await analysedFile({}, { inline: { startByte: 9, length: 4, type: 'signed' } }),
  ];
  const { options } = await compareTables(files, createJob());
  expect(linesOf(options)).toEqual([['Inline read from', 'Default', expect.stringContaining('9')]]);
});
