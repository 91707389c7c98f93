import { useEffect, useRef, useState } from 'react';

import type { ReadOptions } from '@/src/libs/analysis';
import { type Failure, failureOf } from '@/src/libs/library';

import { useServices } from './services';

export interface Rereading {
  /** Defined while the file is being read again. */
  progress?: number;
  failure?: Failure;
  apply(change: Partial<ReadOptions>, onSaved?: () => void): Promise<void>;
  cancel(): void;
}

/** Changes a file's read options. Leaving the screen cancels it, and the old ones stay. */
export function useRereading(fileId: string): Rereading {
  const { library } = useServices();
  const running = useRef<AbortController>(null);
  const [state, setState] = useState<Pick<Rereading, 'progress' | 'failure'>>({});
  const isOnScreen = useRef(false);
  useEffect(() => {
    isOnScreen.current = true;
    return () => {
      isOnScreen.current = false;
      running.current?.abort();
    };
  }, []);

  async function apply(change: Partial<ReadOptions>, onSaved?: () => void): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setState({ progress: 0 });
    try {
      await library.setReadOptions(fileId, change, {
        signal,
        onProgress: (progress) => setState({ progress }),
      });
      // Also after a Cancel that came too late, so that the user knows what is stored.
      if (isOnScreen.current) onSaved?.();
      setState({});
    } catch (error) {
      setState(signal.aborted ? {} : { failure: failureOf(error) });
    } finally {
      running.current = null;
    }
  }

  return { ...state, apply, cancel: () => running.current?.abort() };
}
