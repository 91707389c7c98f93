import { range } from 'd3-array';

import { analysed } from '@/src/libs/analysis/testing';
import { columnStore, memoryChunkFiles } from '@/src/libs/columns';
import { writeSegy } from '@/src/libs/synthetic';

const SAMPLE_CHECKS = ['nonFinite', 'zeroTraces', 'amplitude', 'clipping'];
const SAMPLES = 24;

function seeded(seed) {
  let state = seed * 7919 + 13;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const gridOf = (height, width) => range(height * width).map((at) => [Math.floor(at / width), at % width]);

/** Each kind is rows of traces: a header and a natural strength for each. */
const KINDS = {
  volume: (row, column) => ({
    header: { 189: 100 + row, 193: 200 + column },
    // A bright spot, and edges that taper.
    strength: (1 + 15 * Math.exp(-((row - 6) ** 2 + (column - 9) ** 2) / 8)) * Math.min(1, (column + 1) / 4),
  }),
  shots: (row, column) => ({
    header: { 9: 1 + row, 13: 1 + column },
    strength: 1 / (0.1 + Math.abs(column - 2 * row)),
  }),
  endOnShots: (row, column) => ({
    header: { 9: 1 + row, 13: 1 + column, 37: 100 + 50 * column },
    strength: (2 + column) ** -1.5,
  }),
  gathers: (row, column) => ({
    header: { 189: 10 + (row >> 2), 193: 20 + (row & 3), 37: 100 + 50 * column },
    strength: (2 + column) ** -1.5,
  }),
  line: (row, column) => ({
    header: { 21: 1 + 24 * row + column },
    strength: 2 + Math.sin(row + column / 24),
  }),
  unknown: (_, column) => ({ header: {}, strength: (2 + column) ** -1.5 }),
};
const ORDERS = {
  rows: (cells) => cells,
  columns: (cells) => [...cells].sort((a, b) => a[1] - b[1] || a[0] - b[0]),
  shuffled: (cells, random) =>
    cells
      .map((cell) => [random(), cell])
      .sort((a, b) => a[0] - b[0])
      .map(([, cell]) => cell),
};

/** `change` gives a gain, or a trace's own `gain`, `header` and `edit` of its samples. */
async function check(kind, change: any = () => 1, options: any = {}) {
  const { seed = 1, order = 'rows', height = 12, width = 24, spec, read } = options;
  const random = seeded(seed);
  const cells = ORDERS[order](gridOf(height, width), random);
  const traces = cells.map(([row, column]) => {
    const { header, strength } = (KINDS[kind] ?? kind)(row, column);
    const made = change(row, column);
    const { gain = 1, edit, ...own } = typeof made === 'number' ? ({ gain: made } as any) : made;
    const [size, phase] = [gain * strength * (0.8 + 0.4 * random()), 6 * random()];
    const samples = range(SAMPLES).map((at) => size * Math.sin(phase + at * 0.7));
    edit?.(samples);
    return { header: { ...header, ...own.header }, samples };
  });
  const bytes = writeSegy({ samplesPerTrace: SAMPLES, traces, ...spec });
  const { analysis } = await analysed(bytes, { decode: true, ...read }, columnStore(memoryChunkFiles(), 100));
  const findings = analysis.findings.filter(({ check }) => SAMPLE_CHECKS.includes(check));
  return {
    ...(Object.fromEntries(findings.map((finding) => [finding.check, finding])) as any),
    kind: analysis.survey.kind,
    alarms: findings.filter(({ severity }) => /warn|fail/.test(severity)).map(({ check }) => check),
    where: (isBad) => range(cells.length).filter((at) => isBad(...cells[at])),
  };
}

const LAYOUTS = [
  ...['volume', 'shots', 'endOnShots', 'gathers'].flatMap((kind) =>
    Object.keys(ORDERS).map((order) => [kind, order]),
  ),
  ['line', 'rows'],
  ['line', 'shuffled'],
  ['unknown', 'rows'],
];

describe.each(LAYOUTS)('%s, written by %s', (kind, order) => {
  const read = { kind: kind === 'endOnShots' ? 'shots' : kind };

  test('is quiet when sound', async () => {
    for (const seed of range(3))
      expect((await check(kind, () => 1, { seed, order, read })).alarms).toEqual([]);
  });

  test('has exactly its bad traces found', async () => {
    const random = seeded(order.length + kind.length);
    for (const seed of range(8)) {
      const [atRow, atColumn] = [Math.floor(12 * random()), Math.floor(24 * random())];
      // A fault beside a source has to stand out from a fall of twenty times.
      const gain = (kind === 'shots' ? 1e4 : kind === 'unknown' ? 1e3 : 100) ** (seed % 2 ? 1 : -1);
      const isBad = [
        (row, column) => row === atRow && column === atColumn,
        (row) => row === atRow,
        (_, column) => column === atColumn,
        (row) => Math.abs(row - atRow) <= 1,
      ][seed >> 1];
      // Without numbers, a record cannot be told from the next.
      if (kind === 'unknown' && seed % 4 > 1) continue;
      const found = await check(kind, (...cell) => (isBad(...cell) ? gain : 1), { seed, order, read });
      expect([seed, found.alarms, found.amplitude.traceIndexes]).toEqual([
        seed,
        ['amplitude'],
        found.where(isBad),
      ]);
    }
  });
});

describe('amplitude', () => {
  test.each([
    ['volume', (row) => row === 0, 'inline 100'],
    ['volume', (row) => row >= 9, 'inlines 109 to 111'],
    ['volume', (_, column) => column === 23, 'crossline 223'],
    ['endOnShots', (_, column) => column === 0, 'channel 1'],
    ['endOnShots', (_, column) => column === 23, 'channel 24'],
    ['endOnShots', (row) => row === 11, 'record 12'],
    ['gathers', (row) => row === 0, 'inline 10, crossline 20'],
  ])('names a fault at the edge of %s', async (kind, isBad: any, name) => {
    for (const gain of [100, 0.01]) {
      const { amplitude, where } = await check(kind, (...cell) => (isBad(...cell) ? gain : 1));
      expect([amplitude.groups, amplitude.traceIndexes]).toEqual([[name], where(isBad)]);
      expect(amplitude.message).toContain(gain > 1 ? 'stronger' : 'weaker');
    }
  });

  test('tells a strong line, a weak line and a zero line apart when they adjoin', async () => {
    const found = await check('volume', (row) => ({ 2: 1000, 3: 0, 4: 0.001 })[row] ?? 1);
    expect(found.amplitude.traceIndexes).toEqual(found.where((row) => row === 2 || row === 4));
    expect(found.zeroTraces.groups).toEqual(['inline 103']);
  });

  test('finds a huge spike beside a NaN, and one at the source', async () => {
    const put = (value) => ({ edit: (samples) => (samples[5] = value) });
    const found = await check(
      'shots',
      (row, column) => (row === 3 && { 6: put(1e30), 7: put(NaN) }[column]) || 1,
    );
    expect(found.amplitude.message).toBe(
      'The trace at record 4, channel 7 is over a million times stronger than its neighbours.',
    );
    expect(found.nonFinite).toMatchObject({ severity: 'fail', traceIndexes: [79], measures: [1] });
  });

  test('takes denormals for weak traces, not for zeros', async () => {
    const found = await check('volume', (row) => (row === 2 ? 1e-41 : 1));
    expect([found.alarms, found.amplitude.groups]).toEqual([['amplitude'], ['inline 102']]);
  });

  test('leaves out muted, dead and auxiliary traces, and keeps sensors apart', async () => {
    const muted = { gain: 0.05, edit: (samples) => samples.fill(0, 0, 20) };
    const odd = { 5: { gain: 1e4, header: { 29: 2 } }, 9: { gain: 1e4, header: { 29: 4 } }, 23: muted };
    for (const kind of ['endOnShots', 'gathers', 'volume'])
      expect((await check(kind, (_, column) => odd[column] ?? 1)).alarms).toEqual([]);
    const sensor = (_, column) => ({ gain: column % 2 ? 1e3 : 1, header: { 29: 11 + (column % 2) } });
    expect((await check('endOnShots', sensor)).alarms).toEqual([]);
  });

  test('is quiet on the cables of a 3D shot, and on the part of a record at the end of a scan', async () => {
    const cables = (row, column) => ({ ...KINDS.shots(row, column), strength: (2 + (column % 12)) ** -2 });
    expect((await check(cables)).alarms).toEqual([]);
    const near = (row, column) => (row === 11 && column > 0 ? { header: { 29: 2 } } : 1);
    expect((await check('endOnShots', near)).alarms).toEqual([]);
  });

  test('follows a line that is longer than one piece', async () => {
    const isBad = (row) => row >= 78 && row < 90;
    const found = await check('line', (row) => (isBad(row) ? 100 : 1), { height: 200 });
    expect(found.amplitude.traceIndexes).toEqual(found.where(isBad));
  });

  test('compares two traces, and does not judge one', async () => {
    const pair = await check('unknown', (_, column) => (column ? 1e6 : 1), { height: 1, width: 2 });
    expect(pair.amplitude.traceIndexes).toEqual([1]);
    expect((await check('unknown', () => 1, { height: 1, width: 1 })).amplitude.severity).toBe('skipped');
  });
});

describe('zeroTraces', () => {
  const isOutside = (row, column) => Math.hypot((row - 5.5) / 5, (column - 11.5) / 11) > 1;

  test.each(Object.keys(ORDERS))(
    'counts padding, and finds zeros inside it, written by %s',
    async (order) => {
      const padded = await check('volume', (...cell) => +!isOutside(...cell), { order });
      expect(padded.alarms).toEqual([]);
      expect(padded.zeroTraces.message).toContain(`${padded.where(isOutside).length} zero traces`);
      for (const isLost of [
        (row) => row === 3,
        (row, column) => row === 7 && column < 12,
        (row, column) => row === 4 && column === 9,
      ]) {
        const found = await check('volume', (...cell) => +!(isOutside(...cell) || isLost(...cell)), {
          order,
        });
        // The outline is carried across a lost line as far as both of its neighbours reach.
        const isInside = (row, column) => !isOutside(row - 1, column) && !isOutside(row + 1, column);
        expect(found.zeroTraces.traceIndexes).toEqual(
          found.where((...cell) => isLost(...cell) && isInside(...cell)),
        );
      }
    },
  );

  test('takes a jagged edge and a frame for padding', async () => {
    for (const seed of range(5)) {
      const random = seeded(seed);
      const ends = range(12).map(() => [6 * random(), 23 - 6 * random()]);
      const isLive = (row, column) => column >= ends[row][0] && column <= ends[row][1];
      expect((await check('volume', (...cell) => +isLive(...cell))).alarms).toEqual([]);
    }
    expect((await check('volume', (row, column) => +(row % 11 > 0 && column % 23 > 0))).alarms).toEqual([]);
  });

  test.each([
    ['volume', (row) => row === 0],
    ['volume', (row, column) => row === 0 && column === 0],
    ['volume', (row, column) => 24 * row + column > 250],
    ['line', (row, column) => row === 11 && column > 20],
    ['shots', (_, column) => column === 23],
    ['gathers', (row) => row === 5],
  ])('reports zeros at the edge of a full %s', async (kind, isZero: any) => {
    const found = await check(kind, (...cell) => +!isZero(...cell));
    expect([found.alarms, found.zeroTraces.traceIndexes]).toEqual([['zeroTraces'], found.where(isZero)]);
  });

  test('passes zeros that are marked, and fails a file whose only signal is auxiliary', async () => {
    const marked = (row) => (row === 4 ? { gain: 0, header: { 29: 2 } } : 1);
    expect((await check('volume', marked)).alarms).toEqual([]);
    const pilot = (_, column) => (column === 0 ? { header: { 29: 6 } } : 0);
    expect((await check('shots', pilot)).zeroTraces.severity).toBe('fail');
  });
});

describe('clipping', () => {
  const flat = (row, column) => ({ ...KINDS.volume(row, column), strength: 1 });
  const cut = (gain, least, most, bias = 0) => ({
    gain,
    edit: (samples) =>
      samples.forEach(
        (value, at) => (samples[at] = Math.max(least, Math.min(most, Math.round(value + bias)))),
      ),
  });

  test.each([
    [8, -128, 127, 0],
    [3, -32767, 32767, 0],
    [2, -(2 ** 31), 2 ** 31 - 1, 0],
    [11, 0, 65535, 32768],
  ])('finds flat tops in format %i', async (formatCode, least, most, bias) => {
    const gainOf = (row) => (most - bias) * (row === 3 ? 3 : 0.7);
    const found = await check(flat, (row) => cut(gainOf(row), least, most, bias), { spec: { formatCode } });
    expect([found.alarms, found.clipping.groups, found.clipping.count]).toEqual([
      ['clipping'],
      ['inline 103'],
      24,
    ]);
  });

  test('passes eight bits whose strongest samples touch the limit, and a constant layer at it', async () => {
    const touching = { gain: 80, edit: (samples) => samples.fill(127, 4, 7) };
    expect((await check(flat, () => touching, { spec: { formatCode: 8 } })).alarms).toEqual([]);
    const salt = { edit: (samples) => samples.fill(40).fill(255, 10, 20) };
    expect((await check(flat, () => salt, { spec: { formatCode: 16 } })).alarms).toEqual([]);
  });
});
