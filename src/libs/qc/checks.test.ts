import { signedAt } from '@/src/libs/segy';
import { repeatingSource, stackBytes } from '@/src/libs/segy/testing';
import { binHeader, surveyBins, writeFileHeader, writeTrace } from '@/src/libs/synthetic';
import { memorySource, viewOf } from '@/src/utils/byteSource';

import { CHECKS, findCheck } from '.';
import { checkHeaders, checkSource } from './testing';

const stack = (grid) => surveyBins(grid).map(binHeader);
const changed = (headers, indexes, values) =>
  headers.map((header, index) => (indexes.includes(index) ? { ...header, ...values } : header));
const without = (headers, indexes) => headers.filter((_, index) => !indexes.includes(index));

/** Each bin at three offsets, with its source to the west and its receiver to the east. */
function gathers(offsets = [100, 200, 300]) {
  return stack().flatMap((bin) =>
    offsets.map((offset) => ({
      ...bin,
      37: offset,
      73: bin[181] - offset * 50,
      77: bin[185],
      81: bin[181] + offset * 50,
      85: bin[185],
    })),
  );
}

test('a sound stack passes, and a check that cannot be made is no pass', async () => {
  const result = await checkHeaders(stack());
  expect(result).toMatchObject({
    status: 'pass',
    raised: [],
    suggestion: null,
    offsets: { severity: 'skipped' },
  });
  expect(result.findings).toHaveLength(CHECKS.filter((check) => !check.isAskedFor).length);
});

test('findings come worst first', async () => {
  const { findings } = await checkHeaders(changed([...stack(), stack()[0]], [5], { 29: 2 }));
  expect(findings.map(({ severity }) => severity).join(' ')).toMatch(/^fail warn( pass){9}( skipped)+$/);
});

test('an undecoded format fails, and the geometry is still checked', async () => {
  const result = await checkHeaders(stack(), { formatCode: 1 });
  expect(result).toMatchObject({ raised: ['formatSupport'], gridFit: { severity: 'pass' } });
  expect(result.formatSupport.message).toMatch(/^Sample format 1 not decoded/);
});

test.each([
  ['sampleInterval', { 117: 2000 }, 'state 2,000 µs'],
  ['sampleInterval', { 117: 0 }, 'not set'],
  ['sampleCount', { 115: 0 }, 'not set'],
  ['coordZero', { 181: 0, 185: 0 }, 'both zero'],
  ['deadTraces', { 29: 2 }, 'dead'],
  ['gridFit', { 181: 45_300_000 }, 'outside their own bin'],
])('%s alone warns of %j, and says where', async (check, values, words) => {
  const result = await checkHeaders(changed(stack(), [10, 19], values));
  expect(result.raised).toEqual([check]);
  expect(result[check]).toMatchObject({ severity: 'warn', count: 2, traceIndexes: [10, 19] });
  expect(result[check].message).toContain(words);
  expect(result[check].message).toContain('inlines 101 to 102, crosslines 202 to 203');
});

test('scalars warn when they are not the commonest, or no power of ten', async () => {
  expect((await checkHeaders(changed(stack(), [3], { 71: -10 }))).coordScalar.traceIndexes).toEqual([3]);
  expect((await checkHeaders(stack().map((header) => ({ ...header, 71: 82 })))).coordScalar.count).toBe(48);
});

test('a count or interval that 16 bits cannot hold is not held against the traces', async () => {
  const spec = { revision: 2, formatCode: 8, samplesPerTrace: 70_000, sampleIntervalUs: 20.8333 };
  expect(
    (await checkHeaders(changed(stack({ inlines: 1, crosslines: 2 }), [0], { 117: 21 }), spec)).raised,
  ).toEqual([]);
});

test('a file cut short says so, even at a trace boundary when the header counts its traces', async () => {
  const cut = await checkSource(memorySource(stackBytes().subarray(0, -17)));
  expect(cut.sampleCount.message).toMatch(/^Trailing bytes or variable trace length: 343 trailing bytes/);
  const counted = await checkHeaders(stack(), { revision: 2, binary: { 3513: ['u8', 50] } });
  expect(counted.sampleCount.message).toContain('counts 50 traces, but the file holds 48');
});

test('a file with no traces warns', async () => {
  expect((await checkHeaders([])).raised).toEqual(['sampleCount']);
});

describe('line numbers', () => {
  const skipped = ({ findings }) =>
    findings
      .filter(
        ({ check, severity, applies }) =>
          applies && severity === 'skipped' && findCheck(check).reads === 'headers',
      )
      .map(({ check }) => check);
  const numbered = (inline, crossline) =>
    stack().map((header, at) => ({ ...header, 189: inline(at), 193: crossline(at) }));

  test.each([
    [1, 0],
    [0, 77],
  ])('in revision %d, a constant %d is none', async (revision, number) => {
    const result = await checkHeaders(
      numbered(
        () => number,
        () => number,
      ),
      { revision },
    );
    expect(result.raised).toEqual(['lineNumbers']);
    expect(skipped(result)).toEqual(['duplicateIlXl', 'ilXlGaps', 'foldSpread', 'gridFit']);
  });

  test('in revision 1, a constant pair is a duplicate', async () => {
    expect(
      (
        await checkHeaders(
          numbered(
            () => 77,
            () => 77,
          ),
        )
      ).duplicateIlXl.count,
    ).toBe(48);
  });

  test('random words skip only the checks that need a grid', async () => {
    const result = await checkHeaders(
      numbered(
        (at) => Math.imul(at, 0x9e3779b1) ^ at,
        (at) => Math.imul(at * at, 0x85ebca6b),
      ),
    );
    expect(result.raised).toEqual(['lineNumbers']);
    expect(skipped(result)).toEqual(['ilXlGaps', 'foldSpread', 'gridFit']);
  });

  test('blank headers are reported apart, and hide no fault in the rest', async () => {
    const blanked = changed(stack(), [10, 27], { 29: 2, 71: 0, 181: 0, 185: 0, 189: 0, 193: 0 });
    const result = await checkHeaders(changed(blanked, [30], { 181: 45_300_000 }));
    expect(result).toMatchObject({
      raised: ['lineNumbers', 'ilXlGaps', 'coordZero', 'gridFit', 'deadTraces'],
      lineNumbers: { traceIndexes: [10, 27] },
      coordZero: { traceIndexes: [10, 27] },
      ilXlGaps: {
        cells: [
          [101, 202],
          [103, 203],
        ],
      },
      gridFit: { traceIndexes: [30] },
    });
  });

  test.each([6, 1])('a survey of %d inlines may be numbered from 0', async (inlines) => {
    const result = await checkHeaders(stack({ inlines, firstInline: 0, firstCrossline: 0 }));
    expect(result).toMatchObject({ raised: [], survey: { numbering: { binCount: inlines * 8 } } });
  });
});

describe('duplicates and fold', () => {
  test('one repeated bin does not make a stack into gathers', async () => {
    const result = await checkHeaders([...stack(), { ...stack()[13], 37: 500 }]);
    expect(result.duplicateIlXl).toMatchObject({ severity: 'fail', count: 2, traceIndexes: [13, 48] });
  });

  test('gathers pass, and say that they were read so', async () => {
    const result = await checkHeaders(gathers());
    expect(result).toMatchObject({
      raised: [],
      offsets: { severity: 'pass' },
      survey: { kind: 'gathers' },
    });
    expect(result.survey.kindReason).toContain('several offsets');
  });

  test('in gathers a duplicate repeats offset, positions and identification too', async () => {
    const trace = gathers()[51];
    const reciprocal = { ...trace, 73: trace[81], 81: trace[73] };
    const { duplicateIlXl } = await checkHeaders([...gathers(), reciprocal, { ...trace, 29: 12 }, trace]);
    expect(duplicateIlXl.traceIndexes).toEqual([51, 146]);
  });

  test.each([
    [3, 'pass', 0],
    [4, 'warn', 7],
  ])('%d more traces in a bin of fold 3 is a %s', async (more, severity, count) => {
    const { foldSpread } = await checkHeaders([
      ...gathers(),
      ...gathers([400, 500, 600, 700]).slice(0, more),
    ]);
    expect(foldSpread).toMatchObject({ severity, count });
  });

  test('only the first 500 traces are listed, with the true count', async () => {
    const headers = stack({ inlines: 20, crosslines: 20 });
    const { duplicateIlXl } = await checkHeaders([...headers, ...headers]);
    expect([duplicateIlXl.count, duplicateIlXl.traceIndexes.length]).toEqual([800, 500]);
  });

  test('auxiliary traces are left out, and the others keep their place in the file', async () => {
    const result = await checkHeaders([{ 29: 4 }, { 29: 6 }, ...changed(stack(), [10], { 181: 0, 185: 0 })]);
    expect(result).toMatchObject({
      raised: ['coordZero'],
      coordZero: { traceIndexes: [12] },
      survey: { auxiliaryTraces: 2 },
    });
  });
});

describe('gaps', () => {
  test('holes are told from a ragged outline, at the file’s own steps', async () => {
    const result = await checkHeaders(without(stack({ inlineStep: 4, crosslineStep: 2 }), [0, 1, 19]));
    expect(result.survey.numbering.missing).toEqual({ holes: 1, outside: 2 });
    expect(result.ilXlGaps).toMatchObject({
      count: 3,
      cells: [
        [108, 206],
        [100, 200],
        [100, 202],
      ],
    });
  });

  test('an absent line is a hole from end to end', async () => {
    const result = await checkHeaders(stack().filter((header) => header[189] !== 102));
    expect(result.survey.numbering.missing).toEqual({ holes: 8, outside: 0 });
    expect(result.ilXlGaps.message).toContain('(inline 102)');
  });

  test('a cell with traces on both sides, along either axis, is a hole', async () => {
    const missing = async (cells) => (await checkHeaders(without(stack(), cells))).survey.numbering.missing;
    expect(await missing([21, 22, 23])).toEqual({ holes: 3, outside: 0 });
    expect(await missing([2, 10, 18])).toEqual({ holes: 3, outside: 0 });
    expect(await missing([6, 7, 15])).toEqual({ holes: 0, outside: 3 });
  });

  function pastTheBound(cellOf, offsetOf = () => 0) {
    const trace = writeTrace({ samplesPerTrace: 1 }, {});
    const traceOf = (index) => {
      cellOf(index).forEach((number, axis) => viewOf(trace).setInt32(188 + 4 * axis, number + 1));
      viewOf(trace).setInt32(36, offsetOf(index));
      return trace;
    };
    return checkSource(
      repeatingSource(writeFileHeader({ samplesPerTrace: 1 }), traceOf, trace.length, 270_000),
    );
  }

  test.each([
    ['inline', (cell) => [Math.floor(cell / 300), cell % 300], [4, 101]],
    ['crossline, falling', (cell) => [299 - (cell % 300), Math.floor(cell / 300)], [200, 4]],
  ])('cells lost only to the inventory bound do not count, sorted by %s', async (_, cellOf, hole) => {
    const { ilXlGaps } = await pastTheBound((index) => cellOf(index < 1000 ? index : index + 1));
    expect(ilXlGaps).toMatchObject({ count: 1, cells: [hole] });
  });

  test('gathers written offset by offset are no duplicates at the bound', async () => {
    const { duplicateIlXl } = await pastTheBound(
      (index) => [Math.floor((index % 200_000) / 400), index % 400],
      (index) => (index < 200_000 ? 100 : 200),
    );
    expect(duplicateIlXl.severity).toBe('pass');
  });

  test('past the bound, an unsorted file cannot be checked', async () => {
    const cellOf = (index) => (index * 7919) % 270_000;
    const { ilXlGaps } = await pastTheBound((index) => [
      Math.floor(cellOf(index) / 300),
      cellOf(index) % 300,
    ]);
    expect(ilXlGaps.severity).toBe('skipped');
  });
});

describe('offsets', () => {
  test.each([
    [50, 52, 'pass'],
    [50, 53, 'warn'],
    [50, 47, 'warn'],
    [1000, 1019, 'pass'],
    [1000, 1021, 'warn'],
    [1000, 981, 'pass'],
    [1000, 979, 'warn'],
    [1000, -1000, 'pass'],
  ])('a distance of %d stated as %d is a %s', async (distance, stated, severity) => {
    const header = { 37: stated, 73: 1000, 77: 1000, 81: 1000 + distance * 0.6, 85: 1000 + distance * 0.8 };
    expect((await checkHeaders([header])).offsets.severity).toBe(severity);
  });

  test('are not checked when no trace has both positions', async () => {
    expect(
      (
        await checkHeaders([
          { 37: 5, 73: 900 },
          { 37: 5, 81: 900 },
        ])
      ).offsets.severity,
    ).toBe('skipped');
  });

  test('are not checked against angles', async () => {
    const header = { 37: 500, 89: 2, 73: 36_000, 77: 180_000, 81: 36_030, 85: 180_000 };
    expect((await checkHeaders([header])).offsets.severity).toBe('skipped');
  });
});

describe('without a grid', () => {
  const scrambled = stack().map((header, at, all) => ({
    ...header,
    181: all[(at * at * 7 + 3) % 48][181],
    185: all[(at * 29) % 48][185],
  }));

  test('coordinates that ignore the line numbers warn', async () => {
    expect((await checkHeaders(scrambled)).gridFit).toMatchObject({ severity: 'warn', count: 48 });
  });

  test('in revision 0 they are possibly unassigned instead', async () => {
    const result = await checkHeaders(scrambled, { revision: 0 });
    expect(result).toMatchObject({
      gridFit: { severity: 'skipped' },
      survey: { possiblyUnassigned: { coordinates: true } },
    });
  });

  test('floats read as integers give no bin size, but a warning and a suggestion', async () => {
    const floats = surveyBins().map((bin) => ({
      ...binHeader(bin),
      71: 1,
      181: ['f4', bin.x],
      185: ['f4', bin.y],
    }));
    const { survey, gridFit, suggestion } = await checkHeaders(floats);
    expect([survey.grid, survey.line, suggestion.mapping.x.type]).toEqual([null, null, 'float']);
    expect(gridFit).toMatchObject({
      severity: 'warn',
      message: expect.stringContaining('floats read as integers'),
    });
  });

  test('in revision 0, line numbers repeated at 181 are no coordinates', async () => {
    const headers = stack().map((header) => ({
      ...header,
      73: header[181],
      77: header[185],
      181: header[189],
      185: header[193],
    }));
    const { survey, suggestion } = await checkHeaders(headers, { revision: 0 });
    expect([survey.grid, suggestion.mapping.x.startByte]).toEqual([null, 73]);
  });

  test('shots mapped to their sources measure a source line, not a line of traces', async () => {
    const shots = stack().map((header) => ({
      9: header[189],
      13: header[193],
      73: header[189] * 50,
      81: header[193] * 25,
    }));
    const { survey, gridFit } = await checkHeaders(
      shots,
      {},
      { inline: signedAt(9), crossline: signedAt(13), x: signedAt(73), y: signedAt(77) },
    );
    expect(survey.line).toMatchObject({ layer: 'source', length: 250, spacing: 50 });
    expect([survey.kind, gridFit.applies]).toEqual(['shots', false]);
  });

  test('shots keyed by record and channel raise no false alarm', async () => {
    const shots = stack().map((header) => ({
      9: header[189],
      13: header[193],
      181: header[189] * 50 + header[193] * 25,
      185: 7,
    }));
    expect((await checkHeaders(shots, {}, { inline: signedAt(9), crossline: signedAt(13) })).raised).toEqual(
      [],
    );
  });
});
