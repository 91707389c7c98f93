import { DEFAULT_DISPLAY_SETTINGS, shadingOf } from '@/src/libs/display';
import { sectionOf } from '@/src/libs/display/testing/sectionFile';
import { plotIn, sceneOf, stripScene } from './SectionScene';

test.each([
  ['wiggle', '40'],
  ['density', '-40'],
])('reversed %s ends its legend with %s', async (mode, expected) => {
  const section = await sectionOf({ samplesPerTrace: 1, traces: [{}] });
  const amplitudes = { levels: [40], ranks: [1], hasNegative: true, peak: 40 };
  const shading = shadingOf({ ...DEFAULT_DISPLAY_SETTINGS, mode, reversed: true }, [amplitudes]);
  const plot = plotIn({ width: 360, height: 300 }, 1);
  const { endLabels } = sceneOf({ section, patches: () => [], isSharp: () => true }, { plot, shading });
  expect(endLabels[1]).toBe(expected);
});

test('a height that is no number, as from an infinite header value, leaves the outline a valid path', () => {
  expect(stripScene({ name: '', span: '', heights: [0.5, NaN, 1] }).outline).toBe('M0 0V0.5H1V0H2V1H3V0');
});
