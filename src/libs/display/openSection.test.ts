import { binHeader, type SegySpec, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { describeSection } from './captions';
import { DEFAULT_DISPLAY_SETTINGS } from './displaySettings';
import { fitSettings, openingSettings, settingsAtTrace } from './settingsForFile';
import { GAP } from './lines';
import { openSection } from './openSection';
import { partsShown } from './partsShown';
import { probeSample } from './probeSample';
import { sectionFile, sectionOf } from './testing/sectionFile';

const blank = (count: number) => Array.from({ length: count }, () => ({}));
const bins = surveyBins({ inlines: 3, crosslines: 5, inlineStep: 10, crosslineStep: 2 });
const survey = (kept = bins) => ({
  samplesPerTrace: 4,
  traces: kept.map((bin) => ({ header: binHeader(bin) })),
});

describe('lines', () => {
  test('an inline is in crossline order, with a gap for each missing trace', async () => {
    const kept = bins.filter((_, index) => index !== 5 && index !== 7).reverse();
    const section = await sectionOf(survey(kept), { line: { axis: 'inline', number: 110 } });
    expect(section.traces).toEqual([GAP, 7, GAP, 6, 5]);
    expect(section.labels[0]).toMatchObject({ name: 'XL', values: [NaN, 202, NaN, 206, 208] });
    expect(describeSection(section)).toBe('Inline 110, crosslines 202 to 208');
  });

  test('a crossline takes one trace from each inline', async () => {
    expect((await sectionOf(survey(), { line: { axis: 'crossline', number: 204 } })).traces).toEqual([
      2, 7, 12,
    ]);
  });

  test('previous and next skip an absent line and stop at the survey’s edge', async () => {
    const file = await sectionFile(survey(bins.filter(({ inline }) => inline !== 110)));
    const settings = { ...DEFAULT_DISPLAY_SETTINGS, line: { axis: 'inline' as const, number: 100 } };
    const [part] = partsShown([await openSection(file, settings, createJob())], settings);
    expect(part.label()).toBe('Inline 100');
    expect(part).toMatchObject({ previous: null, next: { line: { number: 120 } } });
  });

  test('a volume opens on the live inline nearest its middle, and a tiny one in file order', async () => {
    const traces = surveyBins({ inlines: 6, crosslines: 30 }).map((bin) => ({
      header: { ...binHeader(bin), 29: bin.row < 4 ? 2 : 1 },
    }));
    const lineOf = async (spec: SegySpec) =>
      (await openingSettings([await sectionFile(spec)], DEFAULT_DISPLAY_SETTINGS, createJob())).line;
    expect(await lineOf({ samplesPerTrace: 4, traces })).toEqual({ axis: 'inline', number: 104 });
    expect(await lineOf(survey())).toBeNull();
  });

  test('a saved line that the file no longer has gives way to file order', async () => {
    const saved = {
      ...DEFAULT_DISPLAY_SETTINGS,
      line: { axis: 'inline' as const, number: 7 },
      firstTrace: 3,
    };
    expect(await fitSettings(saved, await sectionFile(survey()), createJob())).toMatchObject({
      line: null,
      firstTrace: 0,
    });
  });
});

describe('breaks', () => {
  test('fall between inlines of a stack', async () => {
    expect((await sectionOf(survey())).breaks).toEqual([5, 10]);
  });

  test('fall between the gathers of a line', async () => {
    const traces = bins.flatMap((bin) =>
      [1, 2, 3].map((offset) => ({ header: { ...binHeader(bin), 37: offset } })),
    );
    const section = await sectionOf(
      { samplesPerTrace: 4, traces },
      { line: { axis: 'inline', number: 100 } },
    );
    expect(section.breaks).toEqual([3, 6, 9, 12]);
  });

  test('fall between shots, but not where a stack merely keeps record numbers', async () => {
    const records = (offsetStep: number) => ({
      samplesPerTrace: 4,
      traces: blank(8).map((_, index) => ({ header: { 9: 1 + (index >> 2), 37: offsetStep * (index % 4) } })),
    });
    expect((await sectionOf(records(25))).breaks).toEqual([4]);
    expect((await sectionOf(records(0))).breaks).toEqual([]);
  });
});

describe('the window', () => {
  test('pages through 30,000 samples and names each part', async () => {
    const file = await sectionFile({ samplesPerTrace: 30_000, traces: blank(2) });
    const labels = [];
    for (let settings = DEFAULT_DISPLAY_SETTINGS, more = true; more;) {
      const [, part] = partsShown([await openSection(file, settings, createJob())], settings);
      labels.push(part.label());
      more = part.next !== null;
      settings = { ...settings, ...part.next };
    }
    expect(labels).toEqual(
      ['0 to 31,996', '32,000 to 63,996', '64,000 to 95,996', '88,000 to 119,996'].map(
        (part) => `${part} ms of 0 to 119,996`,
      ),
    );
  });

  test('reaches a trace past the inventory bound, with its line numbers', async () => {
    const traces = blank(250_010).map((_, index) =>
      index < 250_005 ? {} : { header: { 189: 9, 193: index } },
    );
    const file = await sectionFile({ samplesPerTrace: 1, formatCode: 8, traces });
    const section = await openSection(
      file,
      settingsAtTrace(DEFAULT_DISPLAY_SETTINGS, file, 250_008),
      createJob(),
    );
    expect(describeSection(section)).toBe('Traces 248,011–250,010 of 250,010');
    expect(section.labels.map(({ values }) => values[1998])).toEqual([250_009, 9, 250_008]);
  });

  test('is drawn against sample number when no header gives an interval', async () => {
    const section = await sectionOf({
      samplesPerTrace: 6,
      sampleIntervalUs: 0,
      traces: [{ header: { 109: 500 } }],
    });
    expect(section).toMatchObject({ timeUnit: 'sample', topTime: 1, interval: 1, rows: 6 });
  });
});

test('a probe gives the nearest sample’s own time and its exact stored value', async () => {
  const traces = [{ samples: [0, 0, 0] }, { header: { 109: 102 }, samples: [5, 2_000_000_001, 7] }];
  const section = await sectionOf({ samplesPerTrace: 3, formatCode: 2, traces });
  expect(await probeSample(section, 1, 107.5)).toEqual({ index: 1, time: 106, amplitude: 2_000_000_001 });
  expect(await probeSample(section, 1, 50)).toBeNull();
});
