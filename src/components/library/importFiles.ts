import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { filesChanged, type Services, type storedApi } from '@/src/components/shared';
import type { Settings } from '@/src/libs/db';
import { failureOf } from '@/src/libs/library';
import type { PickedFile } from '@/src/libs/platform';
import type { LayoutOverrides } from '@/src/libs/segy';

import { countDone, importSlice, type ImportState, type Queued } from './importSlice';
import type { Sample } from './samples';

export type State = { import: ImportState; settings: Settings; stored: ReturnType<typeof storedApi.reducer> };
type Thunk = ThunkAction<Promise<void>, State, Services, UnknownAction>;
export type ImportDispatch = ThunkDispatch<State, Services, UnknownAction>;

const { changed, dismissed, finished, refused } = importSlice.actions;

// What cannot be dropped now is swept at the next start.
const drop = async (picked?: PickedFile): Promise<void> => picked?.discard().catch(() => {});

function importOne({ picked, isSample, overrides = {} }: Queued, signal: AbortSignal): Thunk {
  return async (dispatch, getState, { library }) => {
    let held: PickedFile | undefined;
    try {
      const id = await library.importFile(picked, {
        signal,
        isSample,
        readOptions: { overrides, decode: getState().settings.alwaysDecode },
        onProgress: (progress) => dispatch(changed({ progress })),
        onMightBeSegy: (file) => (held = file),
      });
      dispatch(finished({ id }));
    } catch (error) {
      dispatch(
        finished(signal.aborted ? {} : { refusal: { name: picked.name, failure: failureOf(error), held } }),
      );
    }
  };
}

function enqueue(files: Queued[]): Thunk {
  return async (dispatch, getState) => {
    const now = (): ImportState => getState().import;
    dispatch(changed({ queue: [...now().queue, ...files] }));
    if (now().stop) return;

    const stop = new AbortController();
    dispatch(changed({ stop }));
    while (now().queue.length > 0) {
      const [next] = now().queue;
      if (stop.signal.aborted) await drop(next.picked).then(() => dispatch(finished({})));
      else await dispatch(importOne(next, stop.signal));
    }
    dispatch(filesChanged());
    const { refusals, importedIds } = now();
    const needsTelling = refusals.length > 0 || (importedIds.length > 0 && countDone(now()) > 1);
    dispatch(needsTelling ? changed({ stop: null }) : dismissed());
  };
}

interface Source {
  /** Named if `getFiles` fails. */
  name?: string;
  isSample?: boolean;
}

/** The one way in. Files join any import under way, and the Library's import sheet shows how they fare. */
export function importFiles(
  getFiles: (platform: Services['platform']) => Promise<PickedFile[]>,
  { name = '', isSample }: Source = {},
): Thunk {
  return async (dispatch, _, { platform }) => {
    dispatch(changed({ isPicking: true }));
    const files = await getFiles(platform).catch((error: unknown) => {
      dispatch(refused({ name, failure: failureOf(error) }));
      return [];
    });
    dispatch(changed({ isPicking: false }));
    await dispatch(enqueue(files.map((picked) => ({ picked, isSample }))));
  };
}

/** Imports a sample, or else what the user picks. A double tap must not open two pickers or import a file twice. */
export function pickAndImport(sample?: Sample): Thunk {
  return async (dispatch, getState) => {
    const { isPicking, stop } = getState().import;
    if (isPicking || stop) return;
    await dispatch(
      importFiles(
        async (platform) =>
          sample ? [await platform.pickAsset(sample.asset, sample.name)] : platform.pickFiles(),
        { name: sample?.name, isSample: !!sample },
      ),
    );
  };
}

/** Tries a refused file again. */
export function importAs(picked: PickedFile, overrides: LayoutOverrides): Thunk {
  return async (dispatch, getState) => {
    const { refusals } = getState().import;
    if (!refusals.some(({ held }) => held === picked)) return;
    dispatch(changed({ refusals: refusals.filter(({ held }) => held !== picked) }));
    await dispatch(enqueue([{ picked, overrides }]));
  };
}

export function dismissImport(): Thunk {
  return async (dispatch, getState) => {
    const { refusals, stop } = getState().import;
    if (stop) return;
    dispatch(dismissed());
    await Promise.all(refusals.map(({ held }) => drop(held)));
  };
}
