import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { filesChanged, useServices } from '@/src/components/shared';
import { type Failure, failureOf } from '@/src/libs/library';
import type { ByteMapping } from '@/src/libs/segy';

export interface Remap {
  /** Defined while the inventory is being rebuilt. */
  progress?: number;
  failure?: Failure;
  apply(mapping: ByteMapping, onSaved?: () => void): Promise<void>;
  cancel(): void;
}

/** Saves a file's mapping. Leaving the screen cancels it, and the old one stays. */
export function useRemap(fileId: string): Remap {
  const { library } = useServices();
  const dispatch = useDispatch();
  const running = useRef<AbortController>(null);
  const [state, setState] = useState<Pick<Remap, 'progress' | 'failure'>>({});
  const isOnScreen = useRef(false);
  useEffect(() => {
    isOnScreen.current = true;
    return () => {
      isOnScreen.current = false;
      running.current?.abort();
    };
  }, []);

  async function apply(mapping: ByteMapping, onSaved?: () => void): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setState({ progress: 0 });
    try {
      await library.remap(fileId, mapping, { signal, onProgress: (progress) => setState({ progress }) });
      // Also after a Cancel that came too late, so that the user knows what is stored.
      if (isOnScreen.current) onSaved?.();
      dispatch(filesChanged());
      setState({});
    } catch (error) {
      setState(signal.aborted ? {} : { failure: failureOf(error) });
    } finally {
      running.current = null;
    }
  }

  return { ...state, apply, cancel: () => running.current?.abort() };
}
