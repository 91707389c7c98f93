import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import type { Services } from '@/src/components/shared';
import type { Settings } from '@/src/libs/db';
import type { PickedFile } from '@/src/libs/platform';
import type { LayoutOverrides } from '@/src/libs/segy';

import { importDismissed, type ImportRequest, runImport, selectImport } from './importSlice';
import type { Sample } from './samples';

type State = { import: ReturnType<typeof selectImport>; settings: Settings };

export interface Importer {
  start(sample?: Sample): void;
  cancel(): void;
  /** A refused file that overrides might open. It is held until `retry` or `dismiss`. */
  refused?: PickedFile;
  retry(overrides: LayoutOverrides): void;
  dismiss(): void;
}

export function useImport(): Importer {
  const dispatch = useDispatch<ThunkDispatch<State, Services, UnknownAction>>();
  const store = useStore<State>();
  const running = useRef<{ abort(): void }>(null);
  const [refused, setRefused] = useState<PickedFile>();

  // Only from the given step: a double tap must not open two pickers or import a file twice.
  function run(from: State['import']['step'], request: Omit<ImportRequest, 'onMightBeSegy'>): void {
    if (selectImport(store.getState()).step !== from) return;
    setRefused(undefined);
    running.current = dispatch(runImport({ ...request, onMightBeSegy: setRefused }));
  }

  return {
    start: (sample) => run('idle', { sample }),
    cancel: () => running.current?.abort(),
    refused,
    retry: (overrides) => run('failed', { refused, overrides }),
    dismiss() {
      // What cannot be dropped now is swept at the next start.
      refused?.discard().catch(() => {});
      setRefused(undefined);
      dispatch(importDismissed());
    },
  };
}
