import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';

import type { Services } from '@/src/components/shared';

import { runImport, selectImport } from './importSlice';
import type { Sample } from './samples';

type State = { import: ReturnType<typeof selectImport> };

export function useImport(): { start(sample?: Sample): void; cancel(): void } {
  const dispatch = useDispatch<ThunkDispatch<State, Services, UnknownAction>>();
  const store = useStore<State>();
  const running = useRef<{ abort(): void }>(null);
  return {
    start(sample) {
      // A double tap must not open two pickers or import a sample twice.
      if (selectImport(store.getState()).step === 'idle') running.current = dispatch(runImport(sample));
    },
    cancel: () => running.current?.abort(),
  };
}
