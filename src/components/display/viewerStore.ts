import { legacy_createStore as createStore, type Store } from '@reduxjs/toolkit';
import type { DisplaySettings, ViewLimits, Viewport } from '@/src/libs/display';

interface ViewportLayout {
  limits: ViewLimits;
  spacing: number;
  firstColumn: number;
}

interface ViewerState {
  /** With every change so far. */
  latest: DisplaySettings;
  /** What is rendered. It lags after a pinch, which has moved the picture already and so needs no render. */
  shown: DisplaySettings;
  hasControls: boolean;
  /** What the viewport was last fitted to. */
  laidOut: ViewportLayout | null;
  /** Where the viewport last came to rest. */
  view?: Viewport;
}

type ViewerAction =
  | { type: 'changed' | 'pinched'; change: Partial<DisplaySettings> }
  | { type: 'controlsOpened' | 'controlsClosed' }
  | { type: 'rested'; view: Viewport }
  | { type: 'laidOut'; layout: ViewportLayout };

export type ViewerStore = Store<ViewerState, ViewerAction>;

function reduce(state: ViewerState, action: ViewerAction): ViewerState {
  switch (action.type) {
    case 'changed':
    case 'pinched': {
      const latest = { ...state.latest, ...action.change };
      return {
        ...state,
        latest,
        shown: action.type === 'changed' || state.hasControls ? latest : state.shown,
      };
    }
    case 'controlsOpened':
      return { ...state, shown: state.latest, hasControls: true };
    case 'controlsClosed':
      return { ...state, hasControls: false };
    case 'rested':
      return { ...state, view: action.view };
    case 'laidOut':
      return { ...state, laidOut: action.layout };
    default:
      return state;
  }
}

/** One viewer's state. A store, since `useReducer` would render for every action and cannot be read back at once. */
export function createViewerStore(initial: DisplaySettings): ViewerStore {
  const opening: ViewerState = { latest: initial, shown: initial, hasControls: false, laidOut: null };
  return createStore((state: ViewerState = opening, action: ViewerAction) => reduce(state, action));
}
