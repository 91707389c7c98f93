import { DEFAULT_DISPLAY_SETTINGS } from '@/src/libs/display';
import { createViewerStore } from './viewerStore';

test('a pinch is shown only once the controls are open or another setting changes', () => {
  const { dispatch, getState } = createViewerStore(DEFAULT_DISPLAY_SETTINGS);
  const pinch = (traceSpacingPx) => dispatch({ type: 'pinched', change: { traceSpacingPx } });
  pinch(3);
  expect(getState().shown).toBe(DEFAULT_DISPLAY_SETTINGS);
  dispatch({ type: 'controlsOpened' });
  expect(getState().shown.traceSpacingPx).toBe(3);
  pinch(4);
  dispatch({ type: 'controlsClosed' });
  pinch(5);
  expect(getState().shown.traceSpacingPx).toBe(4);
  dispatch({ type: 'changed', change: { reversed: true } });
  expect(getState().shown).toMatchObject({ traceSpacingPx: 5, reversed: true });
});
