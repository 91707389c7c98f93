import { drawSection } from '@/src/components/display/drawing/drawSection';
import { record } from '@/src/components/display/drawing/record';
import { glideTo } from '@/src/components/display/glideTo';
import { fit, pan, zoom } from '@/src/libs/display';
import { moveView } from '@/src/libs/plot';

/** What the UI thread could not use: a plain function, or a name captured before it had a value. */
function unusableIn(worklet, path = worklet.name) {
  if (!worklet.__workletHash) return [path];
  return Object.entries(worklet.__closure ?? {}).flatMap(([key, value]) => {
    if (typeof value === 'function') return unusableIn(value, `${path} > ${value.name}`);
    return value === undefined ? [`${path} > capture ${key}`] : [];
  });
}

// A browser and these tests run worklets as ordinary functions, so nothing else would notice.
test('all that gestures and drawing call on the UI thread is a worklet', () => {
  expect([drawSection, record, fit, pan, zoom, moveView].flatMap((root) => unusableIn(root))).toEqual([]);
  expect(glideTo.__workletHash).toEqual(expect.any(Number));
  expect(unusableIn(function plain() {})).toEqual(['plain']);
});
