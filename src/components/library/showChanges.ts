import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { filesChanged, storedApi } from '@/src/components/shared';

import type { State } from './importFiles';

const FEW_FILES = 3;
const BATCH_MS = 2000;
let isDue = false;

/**
 * Lists the files again after the queue has changed one. Doing so at every change would slow a long queue more with each
 * file, so an import does it once at its end, and while many files wait for their checks it is done now and then.
 */
export function showChanges(): ThunkAction<void, State, unknown, UnknownAction> {
  return (dispatch, getState) => {
    if (getState().import.stop || isDue) return;
    const { data: files = [] } = storedApi.endpoints.files.select()(getState());
    const waiting = files.filter(({ isFinished, isPaused }) => !isFinished && !isPaused);
    if (waiting.length <= FEW_FILES) return void dispatch(filesChanged());
    isDue = true;
    setTimeout(() => {
      isDue = false;
      dispatch(filesChanged());
    }, BATCH_MS);
  };
}
