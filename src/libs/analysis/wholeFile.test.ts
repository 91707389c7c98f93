import { DEFAULT_MAPPING, INVENTORY_BOUND } from '@/src/libs/segy';
import { joined, repeatingSource } from '@/src/libs/segy/testing';
import { writeFileHeader, writeTrace } from '@/src/libs/synthetic';
import { viewOf } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { MOST_TRACES, probableRanges, TooManyTracesError } from '.';
import { analysed, imported } from './testing';

jest.mock('@/src/libs/segy/sizes', () => ({
  ...jest.requireActual('@/src/libs/segy/sizes'),
  INVENTORY_BOUND: 25_000,
}));

const HEADER = writeFileHeader({ samplesPerTrace: 2 });
const traceOfLength = (count) => writeTrace({ samplesPerTrace: count }, { samples: Array(count).fill(1) });

function fileOf(count, headerOf) {
  const trace = traceOfLength(2);
  function traceOf(index) {
    for (const [byte, value] of Object.entries(headerOf(index))) viewOf(trace).setInt32(byte - 1, value);
    return trace;
  }
  return repeatingSource(HEADER, traceOf, trace.length, count);
}

const varying = (count) => {
  const pair = joined(traceOfLength(2), traceOfLength(3));
  return repeatingSource(HEADER, () => pair, pair.length, count / 2);
};

async function rangesOf(source) {
  const { segy, analysis } = await imported(source);
  const found = await probableRanges(segy, DEFAULT_MAPPING, analysis.survey, createJob());
  return found && found.ranges.map(({ label, value }) => `${label} ${value}`);
}

describe('the probable ranges', () => {
  const COUNT = 2_000_000;
  const bin = (at) => ({ 189: 100 + 2 * Math.floor(at / 500), 193: 1 + (at % 500) });

  test.each([
    ['a volume', bin, ['Inlines 100 to 8098, step 2', 'Crosslines 1 to 500']],
    [
      'a volume written backwards',
      (at) => bin(COUNT - 1 - at),
      ['Inlines 100 to 8098, step 2', 'Crosslines 1 to 500'],
    ],
    [
      'shots',
      (at) => ({ 9: 1 + Math.floor(at / 200), 13: 1 + (at % 200) }),
      ['Records 1 to 10000', 'Channels 1 to 200'],
    ],
    ['a line', (at) => ({ 21: 1001 + at }), ['CDPs 1001 to 2001000']],
  ])('of %s are those that it was made with', async (_, headerOf, expected) => {
    expect(await rangesOf(fileOf(COUNT, headerOf))).toEqual(expected);
  });

  test.each([
    ['blank', { 189: 0, 193: 0 }],
    ['misnumbered', { 189: 900_000, 193: -70_000 }],
  ])('leave out a last trace that is %s', async (_, last) => {
    const [inlines, crosslines] = await rangesOf(fileOf(COUNT, (at) => (at === COUNT - 1 ? last : bin(at))));
    expect(inlines).toMatch(/^Inlines 100 to 80\d\d, step 2$/);
    expect(crosslines).toBe('Crosslines 1 to 500');
  });

  test('are not given for a file that was scanned to its end, or whose far traces cannot be reached', async () => {
    expect(await rangesOf(fileOf(INVENTORY_BOUND, bin))).toBeNull();
    expect(await rangesOf(varying(COUNT))).toBeNull();
  });
});

test.each([
  ['one length', fileOf(MOST_TRACES + 1, () => ({}))],
  ['varying length', varying(1.01 * MOST_TRACES)],
])('too many traces of %s are refused without being read', async (_, source) => {
  let bytes = 0;
  const read = (offset, length) => ((bytes += length), source.read(offset, length));
  await expect(analysed({ size: source.size, read }, { wholeFile: true })).rejects.toThrow(
    TooManyTracesError,
  );
  expect(bytes).toBeLessThan(source.size / 100);
});
