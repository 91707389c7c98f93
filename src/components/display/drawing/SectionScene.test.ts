import { DEFAULT_DISPLAY_SETTINGS, shadingOf } from '@/src/libs/display';
import { sectionOf } from '@/src/libs/display/testing/sectionFile';
import { plotIn, sceneOf } from './SectionScene';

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
