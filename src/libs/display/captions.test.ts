import { describeSettings } from './captions';
import { DEFAULT_DISPLAY_SETTINGS } from './displaySettings';

test('a caption names the band-pass, in the file’s own unit, and the balance', () => {
  const settings = { ...DEFAULT_DISPLAY_SETTINGS, bandPass: [7.5, 60], balanced: true };
  expect(describeSettings(settings, 'Clip 99%', 'ms')).toContain('Band-pass 7.5–60 Hz · Trace balance');
  expect(describeSettings(settings, 'Clip 99%', 'ns')).toContain('Band-pass 7.5–60 MHz');
  expect(describeSettings(DEFAULT_DISPLAY_SETTINGS, 'Clip 99%', 'ms')).not.toMatch(/Band-pass|balance/);
});
