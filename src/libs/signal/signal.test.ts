import { createJob } from '@/src/utils/job';

import { amplitudeSpectrum, balance, bandPass, bandwidthOf, resample } from '.';

const traceOf = (k) =>
  Float32Array.from(
    { length: 300 },
    (_, i) => Math.sin(0.31 * i + k) + 0.5 * Math.sin(1.3 * i * (1 + k / 10)) + ((i * i * 7 + k) % 13) / 13,
  );
const near = (values, digits) => values.map((value) => expect.closeTo(value, digits));

test('the spectrum is NumPy’s mean of abs(rfft((x - x.mean()) * tukey(300, 0.2), 512))', async () => {
  const spectrum = await amplitudeSpectrum([0, 1, 2].map(traceOf), 4, createJob());
  expect([0, 10, 25, 106, 200, 256].map((bin) => spectrum.decibels[bin])).toEqual(
    near([-36.1518, -55.6256, 0.0, -14.8845, -32.504, -104.4674], 2),
  );
  expect(spectrum.peakFrequency).toBe(12.20703125);
  expect(bandwidthOf(spectrum, 20)).toEqual([10.7421875, 115.72265625]);
});

test('traces that do not vary have no spectrum', async () => {
  expect(await amplitudeSpectrum([[3, 3, 3], [NaN, 0], []], 4, createJob())).toBeNull();
  expect(await amplitudeSpectrum([], 4, createJob())).toBeNull();
});

test('the band-pass is SciPy’s sosfiltfilt, unpadded, of two second-order Butterworth sections', () => {
  const samples = traceOf(0);
  bandPass(samples, [10, 40], 4);
  expect([0, 1, 50, 151, 298, 299].map((at) => samples[at])).toEqual(
    near([-0.187979, 0.102734, 0.221008, 0.366564, 0.028856, 0.0], 5),
  );
});

test.each([40, 125, 900])('a spike stays in place and symmetric with a high corner of %d Hz', (high) => {
  const samples = new Float32Array(401);
  samples[200] = 1;
  bandPass(samples, [10, high], 4);
  expect(samples.indexOf(Math.max(...samples))).toBe(200);
  expect([...samples]).toEqual(near([...samples].reverse(), 6));
});

test('balance gives live samples an RMS of 1, and leaves a dead trace', () => {
  const [live, dead] = [Float32Array.of(0, 0, 1e30, -7e30), new Float32Array(2)];
  [live, dead].forEach(balance);
  expect([...live, ...dead]).toEqual(near([0, 0, 0.2, -1.4, 0, 0], 6));
});

test('resampling joins samples by lines, and keeps a spike that falls between its steps', () => {
  expect([...resample(Float32Array.of(0, 4, 2), 0, 0.5, 5)]).toEqual([0, 2, 4, 3, 2]);
  expect([...resample(Float32Array.of(1, 0, 0, -9, 0, 0, 0, 0, 2), 0, 4, 3)]).toEqual([1, -9, 2]);
});
