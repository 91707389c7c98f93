import { PNG } from 'pngjs';
import { DEFAULT_DISPLAY_SETTINGS } from '@/src/libs/display';
import { sectionFile } from '@/src/libs/display/testing/sectionFile';
import { snapshotSection } from './snapshotSection';
import { serveFont } from './testing/serveFont';

beforeAll(serveFont);

const SMALL = { width: 186, height: 210 };
const levels = [-4, -2, 0, 1, 4];
const spec = {
  samplesPerTrace: 20,
  traces: levels.map((level) => ({ samples: Array(20).fill(level * 1e9) })),
};

/** The greys along a row of the plot, each once. */
function greysOf(png: Uint8Array) {
  const { data, width } = PNG.sync.read(Buffer.from(png));
  const row = Array.from({ length: 200 }, (_, x) => data[4 * (100 * width + 130 + x)]);
  return row.filter((grey, x) => grey !== row[x - 1]);
}

test.each(['big', 'little'] as const)(
  'the CPU draws %s-endian floats with the screen’s shader',
  async (byteOrder) => {
    const file = await sectionFile({ ...spec, byteOrder, revision: 2 });
    const snapshot = (await snapshotSection(file, DEFAULT_DISPLAY_SETTINGS, SMALL))!;
    expect(snapshot).toMatchObject({ width: 372, height: 420 });
    expect(Buffer.from(snapshot.base64, 'base64').equals(snapshot.png)).toBe(true);

    const greys = greysOf(snapshot.png);
    expect(greys).toHaveLength(levels.length);
    levels.forEach((level, trace) =>
      expect(Math.abs(greys[trace] - 127.5 * (1 - level / 4))).toBeLessThan(2),
    );
  },
);

test('the caption names the file, the traces in view, gain, clip and polarity', async () => {
  const settings = {
    ...DEFAULT_DISPLAY_SETTINGS,
    mode: 'wiggleFill',
    gainType: 'agc',
    clipPct: 97.5,
    reversed: true,
  } as const;
  const view = { left: 0.5, right: 3.5, top: 18, bottom: 74 };
  const snapshot = await snapshotSection(await sectionFile(spec), settings, { ...SMALL, view });
  expect(snapshot!.caption).toEqual([
    'line.sgy',
    'Traces 2–4 of 5 · 20 to 72 ms of 0 to 76',
    'Wiggle with fill · AGC 500 ms · Clip 97.5% · Reversed polarity',
  ]);
});

test('there is no snapshot of a format that is not decoded, or of no traces', async () => {
  for (const change of [{ formatCode: 1 }, { traces: [] }]) {
    expect(
      await snapshotSection(await sectionFile({ ...spec, ...change }, false), DEFAULT_DISPLAY_SETTINGS),
    ).toBeNull();
  }
});
