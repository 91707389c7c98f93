import { analysed } from '@/src/libs/analysis/testing';
import { writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { DEFAULT_DISPLAY_SETTINGS, openSection, readStrip } from '.';
import { sectionFile } from './testing/sectionFile';

const specOf = (levels: number[]) => ({
  samplesPerTrace: 4,
  formatCode: 2,
  traces: levels.map((rms) => ({ samples: [2 * rms, 0, 0, 0] })),
});

async function stripOf(file) {
  return readStrip(file, await openSection(file, DEFAULT_DISPLAY_SETTINGS, createJob()), 'rms', createJob());
}

test('RMS is the same before and after the samples are checked', async () => {
  const spec = specOf([1, 2, 0, 4]);
  for (const file of [await sectionFile(spec), await analysed(writeSegy(spec))])
    expect(await stripOf(file)).toEqual({ name: 'Trace RMS', span: '0 to 4', heights: [0.25, 0.5, 0, 1] });
});

test('one very strong trace turns the scale logarithmic, and a dead one has no bar', async () => {
  const { name, heights } = await stripOf(await sectionFile(specOf([1, 1, 1, 100, 0, 10_000])));
  expect(name).toBe('Trace RMS, log');
  expect(heights).toEqual([0.1, 0.1, 0.1, 0.55, 0, 1].map((height) => expect.closeTo(height)));
});
