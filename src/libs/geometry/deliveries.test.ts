import { cross, range } from 'd3-array';

import { checkHeaders } from '@/src/libs/qc/testing';
import { binHeader, surveyBins } from '@/src/libs/synthetic';

const changed = (headers, changes) => headers.map((header, at) => ({ ...header, ...changes[at] }));
const stack = (grid) => surveyBins(grid).map(binHeader);

/** CDPs 1001 on, in centimetres. */
const line = (count, place = (at) => [12.5 * at, 0]) =>
  range(count).map((at) => {
    const [x, y] = place(at).map((metres) => Math.round(100 * metres));
    return { 21: 1001 + at, 71: -100, 181: 45_200_000 + x, 185: 673_400_000 + y };
  });

/** End-on shots, 50 m apart. */
const shots = (records, channelsOf = () => range(1, 25)) =>
  records.flatMap((record, shot) =>
    channelsOf(record).map((channel) => ({
      ...{ 9: record, 13: channel, 37: 25 * channel },
      ...{ 73: 500_000 + 50 * shot, 77: 6e6, 81: 500_000 + 50 * shot + 25 * channel, 85: 6e6 },
    })),
  );

describe('lines', () => {
  const jitter = (at, by) => ((at * at * by) % 1) - 0.5;
  test.each([
    ['noisy fixes', (at) => [at + 3 * jitter(at, Math.SQRT2), 3 * jitter(at, Math.E)]],
    ['whole metres', (at) => [Math.round(0.6 * at), Math.round(0.8 * at)]],
  ])('%s do not lengthen a line', async (_, place) => {
    const { survey, raised } = await checkHeaders(line(1001, place));
    expect(raised).toEqual([]);
    expect(Math.abs(survey.line.length - 1000)).toBeLessThan(15);
    expect(survey.line.spacing).toBeCloseTo(1, 1);
  });

  test.each([0, 7, 14])('a wild number and a stray in trace %d of 15 are named', async (at) => {
    const wild = await checkHeaders(changed(line(15), { [at]: { 21: 99_999 } }));
    expect(wild.lineNumbers.message).toMatch(`Trace ${at + 1} has CDP 99999: probably mistyped.`);
    const stray = await checkHeaders(changed(line(15), { [at]: { 185: 6e8 } }));
    expect(stray).toMatchObject({ raised: ['navigation'], navigation: { traceIndexes: [at] } });
    expect(stray.survey.line.length).toBeCloseTo(at === 7 ? 175 : 162.5);
  });

  test('CDP numbers that start again are duplicates', async () => {
    const restarting = line(200).map((header, at) => ({ ...header, 21: 1 + (at % 100) }));
    expect((await checkHeaders(restarting)).duplicateIlXl).toMatchObject({ severity: 'fail', count: 200 });
  });

  test('a gap too long to list is still named from end to end', async () => {
    const gapped = line(9000).filter((_, at) => at < 1000 || at >= 8000);
    expect((await checkHeaders(gapped)).ilXlGaps.groups).toEqual(['CDPs 2001 to 9000']);
  });

  test('two faults at once are each found', async () => {
    const faulty = changed(line(200), { 20: { 185: 6e8 }, 90: { 21: 1090 } });
    const { raised, duplicateIlXl, ilXlGaps, navigation } = await checkHeaders(faulty);
    expect(raised).toEqual(['duplicateIlXl', 'ilXlGaps', 'navigation']);
    expect(duplicateIlXl.message).toMatch(/^2 traces share CDP 1090\./);
    expect(ilXlGaps.message).toMatch(/^CDP 1091 is missing/);
    expect(navigation.traceIndexes).toEqual([20]);
  });
});

describe('shots', () => {
  const lost = async (headers) => (await checkHeaders(headers)).ilXlGaps;

  test('alternating sources are measured along the sail line', async () => {
    const flipFlop = shots(range(1, 42)).map((header) => ({ ...header, 77: 6e6 + 50 * (header[9] % 2) }));
    expect((await checkHeaders(flipFlop)).survey.line.spacing).toBeCloseTo(50, 0);
  });

  test('numbers that start afresh at a round hundred are no lost records', async () => {
    expect((await lost(shots([...range(1001, 1021), ...range(2001, 2021)]))).severity).toBe('pass');
    expect((await lost(shots([...range(1001, 1021), ...range(1046, 1066)]))).message).toBe(
      'Records 1021 to 1045 are missing.',
    );
  });

  test('a short record is found while the spread rolls on', async () => {
    const rolling = (record) => range(1, 1 + Math.min(40, 20 + 2 * record) - (record === 15 ? 1 : 0));
    expect((await lost(shots(range(1, 21), rolling))).message).toBe('Record 15 has 39 of 40 channels.');
  });

  test('short records are found at both ends, and however often they come', async () => {
    expect((await lost(shots(range(1, 11)).slice(8, -5))).count).toBe(13);
    expect((await lost(shots(range(1, 30), (record) => range(1, record % 4 ? 25 : 21)))).count).toBe(7 * 4);
  });

  test('a cable that fails for a third of the line is found', async () => {
    const failing = (record) => range(1, record > 10 && record <= 20 ? 13 : 25);
    expect((await lost(shots(range(1, 31), failing))).message).toBe(
      'Records 11 to 20 have 12 of 24 channels.',
    );
  });

  test('channels edited out of many records are found', async () => {
    const edited = (record) => range(1, 25).filter((channel) => record % 3 > 0 || channel !== 2 + record / 3);
    expect((await lost(shots(range(1, 31), edited))).count).toBe(10);
  });

  test('a file written twice fails, though cables may share channel numbers', async () => {
    expect((await checkHeaders([...shots(range(1, 6)), ...shots(range(1, 6))])).duplicateIlXl.count).toBe(
      240,
    );
  });

  test('a few binned shots, sorted into their bins, are gathers with no duplicates', async () => {
    const binned = shots(range(1, 5)).map((header) => ({ ...header, 21: (header[73] + header[81]) / 25 }));
    const { survey, duplicateIlXl } = await checkHeaders(binned.sort((a, b) => a[21] - b[21]));
    expect([survey.kind, duplicateIlXl.severity]).toEqual(['gathers', 'pass']);
  });

  test('the gathers of nodes, with a channel for each component, have no duplicates', async () => {
    const headers = cross(range(3), range(40), range(4), (node, shot, component) => ({
      ...{ 9: 100 + shot, 13: 1 + component, 29: 11 + component, 37: Math.abs(300 * node - 25 * shot) },
      ...{ 73: 500_000 + 25 * shot, 77: 6e6, 81: 500_000 + 300 * node, 85: 6e6 },
    }));
    expect(await checkHeaders(headers)).toMatchObject({ raised: [], survey: { kind: 'shots' } });
  });
});

describe('volumes', () => {
  test('padding with blank headers changes no figure, even where it is most of the file', async () => {
    const padded = stack({ inlines: 20, crosslines: 20, firstInline: 5000, firstCrossline: 3000 }).flatMap(
      (header) => [header, { 29: 0 }, { 29: 0 }],
    );
    const { survey, lineNumbers } = await checkHeaders(padded);
    expect(survey).toMatchObject({ kind: 'volume', grid: { inlineSpacing: expect.closeTo(25) } });
    expect(lineNumbers.count).toBe(800);
  });

  test('an L-shaped outline has no holes', async () => {
    const bins = surveyBins({ inlines: 60, crosslines: 60 }).filter(
      ({ row, column }) => row < 8 || column < 8,
    );
    const { raised, survey } = await checkHeaders(bins.map(binHeader));
    expect([raised, survey.numbering.missing]).toEqual([['ilXlGaps'], { holes: 0, outside: 52 * 52 }]);
  });

  test('an interpolated trace is what its code says', async () => {
    const headers = [...changed(stack(), { 3: { 29: 16_385 }, 9: { 29: 16_386 } }), { 29: 16_390 }];
    expect(await checkHeaders(headers)).toMatchObject({
      raised: ['deadTraces'],
      deadTraces: { traceIndexes: [9] },
      survey: { auxiliaryTraces: 1 },
    });
  });
});

test.each([
  ['volume', line(50)],
  ['shots', line(50)],
  ['shots', stack().map((header) => ({ ...header, 9: header[189] }))],
  ['gathers', shots(range(1, 6))],
  ['line', stack()],
])(
  'the kind %s, set for a file that does not suit it, gives no pass and no false claim',
  async (kind, headers) => {
    const { lineNumbers, survey } = await checkHeaders(headers, {}, {}, { kind });
    expect([lineNumbers.severity, survey.dataTraces]).toEqual(['warn', headers.length]);
    expect(lineNumbers.message).not.toContain('look like');
  },
);
