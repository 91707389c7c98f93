import { useCallback, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useTask } from '@/src/components/shared';
import type { ReadingPreview } from '@/src/libs/analysis';
import type { Failure } from '@/src/libs/library';
import type { LayoutOverrides } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

export type Previewer = (overrides: LayoutOverrides, job: Job) => Promise<ReadingPreview>;

export interface PreviewState {
  result?: ReadingPreview;
  failure?: Failure;
  /** False while the outcome is still that of earlier values. */
  isCurrent: boolean;
}

const TYPING_PAUSE_MS = 250;

/** Previews the overrides once typing pauses. The last outcome stays meanwhile, so that the sheet keeps still. */
export function usePreview(preview: Previewer, overrides: LayoutOverrides): PreviewState {
  const wanted = JSON.stringify(overrides);
  const [asked] = useDebounce(wanted, TYPING_PAUSE_MS);
  const { result, failure } = useTask(
    useCallback((job) => preview(JSON.parse(asked), job), [preview, asked]),
  );
  const [last, setLast] = useState({ result, failure });
  const isSettled = !!(result ?? failure);
  if (isSettled && (last.result !== result || last.failure !== failure)) setLast({ result, failure });
  return { ...last, isCurrent: isSettled && asked === wanted };
}
