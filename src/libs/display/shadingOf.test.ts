import { DEFAULT_DISPLAY_SETTINGS } from './displaySettings';
import { shadingOf } from './shadingOf';

const amplitudes = (levels: number[], hasNegative = true) => ({
  levels,
  ranks: levels.map((_, index) => index + 1),
  hasNegative,
  peak: levels[levels.length - 1] ?? 0,
});

test('constant gain acts after the clip level is found, and only when it is the gain type', () => {
  const settings = { ...DEFAULT_DISPLAY_SETTINGS, gainValue: 4 };
  expect(shadingOf(settings, [amplitudes([1, 8])])).toMatchObject({ logGain: -3, ends: [-8, 8] });
  expect(shadingOf({ ...settings, gainType: 'constant' }, [amplitudes([1, 8])])).toMatchObject({
    logGain: -1,
    ends: [-2, 2],
  });
});

test('with no percentile set, a few very strong samples do not set the clip', () => {
  const even = Array.from({ length: 100 }, (_, index) => index + 1);
  const raw = even.map((level) => (level > 94 ? 1000 * level : level));
  expect(
    [even, raw].map((levels) => shadingOf(DEFAULT_DISPLAY_SETTINGS, [amplitudes(levels)]).clipPct),
  ).toEqual([99, 94]);
});

test('sections seen together share the greater clip level', () => {
  expect(shadingOf(DEFAULT_DISPLAY_SETTINGS, [amplitudes([2]), amplitudes([16])]).ends).toEqual([-16, 16]);
});

test('data that is all positive spans the whole ramp, either way up', () => {
  const velocities = [amplitudes([1000, 4000], false)];
  expect(shadingOf(DEFAULT_DISPLAY_SETTINGS, velocities).ends).toEqual([1000, 4000]);
  expect(shadingOf({ ...DEFAULT_DISPLAY_SETTINGS, reversed: true }, velocities).ends).toEqual([4000, 1000]);
});

test('a section of zeros sits at the middle of the ramp', () => {
  expect(shadingOf(DEFAULT_DISPLAY_SETTINGS, [amplitudes([], false)])).toMatchObject({
    logGain: 0,
    ramp: [0, 1],
  });
});

test('typed limits put their values at the ramp’s ends, but only in the sequential map and without AGC', () => {
  const settings = {
    ...DEFAULT_DISPLAY_SETTINGS,
    colorMap: 'viridis',
    limits: [1000, 3000],
    gainType: 'constant',
    gainValue: 7,
  };
  for (const reversed of [false, true]) {
    const { logGain, polarity, ramp, ends } = shadingOf({ ...settings, reversed }, [amplitudes([1, 8])]);
    const places = ends.map((end) => (polarity * end * 2 ** logGain - ramp[0]) / ramp[1]);
    expect(places).toEqual([expect.closeTo(-1), expect.closeTo(1)]);
    expect(ends).toEqual(reversed ? [3000, 1000] : [1000, 3000]);
  }
  for (const change of [{ colorMap: 'grey' }, { gainType: 'agc' }])
    expect(shadingOf({ ...settings, ...change }, [amplitudes([1, 8])]).isTyped).toBe(false);
});

test('the narrow range of a slice through velocities still spans the ramp', () => {
  const { ends } = shadingOf(DEFAULT_DISPLAY_SETTINGS, [amplitudes([2400, 2560], false)]);
  expect(ends).toEqual([2400, 2560]);
});
