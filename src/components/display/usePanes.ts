import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { useDebounce } from 'use-debounce';
import {
  agcWindowOf,
  type Amplitudes,
  type DisplaySettings,
  type SectionFile,
  type Textures,
} from '@/src/libs/display';
import { failureOf } from '@/src/libs/library';
import { CancelledError, createJob } from '@/src/utils/job';
import { loadDrawingTools } from './drawing/loadDrawingTools';
import type { DrawingTools } from './drawing/SectionScene';
import { uploadTile } from './drawing/uploadTile';
import { displayProblem, openDifference, openPane, type Pane, type PaneRequest } from './openPane';

interface LoadedPanes {
  request: PaneRequest;
  tools: DrawingTools;
  panes: Pane[];
  /** Of each pane's picture, as far as they are known. */
  amplitudes: (Amplitudes | null)[];
}

const SLIDER_PAUSE_MS = 150;
const SLIDER_SHOWS_EVERY_MS = 500;

const textures: Textures<SkImage> = {
  upload: uploadTile,
  // On the UI thread, so that it comes after any frame that still draws with it.
  release: (image) =>
    scheduleOnUI(() => {
      'worklet';
      image.dispose();
    }),
};

const amplitudesOf = (panes: Pane[]) => panes.map(({ picture }) => picture?.amplitudes() ?? null);
const dispose = (panes: Pane[]): void => panes.forEach(({ picture }) => picture?.dispose());

/** Loads a picture of each file, and after them one of their difference if asked. The old pictures stay until all the new ones are ready. */
export function usePanes(files: SectionFile[], settings: DisplaySettings, hasDifference = false) {
  const { line, matchedBy, firstTrace, traceWindow, everyNth, firstTime, bandPass, balanced } = settings;
  const agcWindowMs = agcWindowOf(settings);
  const wanted = useMemo(
    () => ({
      line,
      matchedBy,
      firstTrace,
      traceWindow,
      everyNth,
      firstTime,
      agcWindowMs,
      bandPass,
      balanced,
      hasDifference,
    }),
    [
      line,
      matchedBy,
      firstTrace,
      traceWindow,
      everyNth,
      firstTime,
      agcWindowMs,
      bandPass,
      balanced,
      hasDifference,
    ],
  );
  const [request] = useDebounce(wanted, SLIDER_PAUSE_MS, { leading: true, maxWait: SLIDER_SHOWS_EVERY_MS });
  const [loaded, setLoaded] = useState<LoadedPanes | null>(null);
  const [failed, setFailed] = useState<{ request: PaneRequest; error: Error } | null>(null);
  const [attempt, setAttempt] = useState(0);

  const fail = useCallback(
    (error: Error) => {
      if (!(error instanceof CancelledError)) setFailed({ request, error });
    },
    [request],
  );

  useEffect(() => {
    const stop = new AbortController();
    const job = createJob({ signal: stop.signal });
    const panes: Pane[] = [];
    async function load(): Promise<void> {
      const tools = await loadDrawingTools();
      const linked = files.filter((file) => !displayProblem(file));
      for (const file of files) panes.push(await openPane(file, request, textures, job, linked));
      if (request.hasDifference) panes.push(await openDifference(panes, textures, job));
      await job.checkpoint();
      setLoaded({ request, tools, panes, amplitudes: amplitudesOf(panes) });
    }
    load().catch((error: Error) => {
      dispose(panes);
      if (!stop.signal.aborted) fail(error);
    });
    return () => stop.abort();
  }, [files, request, attempt, fail]);

  const panes = loaded?.panes;
  useEffect(() => {
    if (!panes) return;
    return () => {
      dispose(panes);
      // A hidden screen keeps its state while its effects are undone, and must not come back to freed textures.
      setLoaded((now) => (now?.panes === panes ? null : now));
    };
  }, [panes]);

  const known = loaded?.amplitudes;
  /** To be called when a picture has changed. It renders only if its amplitudes have. */
  const checkAmplitudes = useCallback(() => {
    const amplitudes = amplitudesOf(panes ?? []);
    if (amplitudes.every((found, index) => found === known?.[index])) return;
    setLoaded((now) => (now && now.panes === panes ? { ...now, amplitudes } : now));
  }, [panes, known]);

  function retry(): void {
    setFailed(null);
    setLoaded(null);
    setAttempt(attempt + 1);
  }

  const failure = failed?.request === request ? failureOf(failed.error) : undefined;
  return { loaded, isLoading: loaded?.request !== wanted, failure, fail, retry, checkAmplitudes };
}
