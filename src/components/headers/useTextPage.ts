import { useCallback } from 'react';

import { type OpenedFile, useSettings, useTask } from '@/src/components/shared';
import {
  detectEncoding,
  encodingDoubt,
  plainText,
  readTextRecord,
  type TextEncoding,
  textLines,
} from '@/src/libs/segy';

export interface TextPage {
  lines: string[];
  /** For copying: long lines are whole. */
  plain: string;
  doubt: string | null;
  encoding: TextEncoding;
  detected: TextEncoding;
}

/** A text record in the encoding chosen for the file, else the one in Settings, else the one detected. */
export function useTextPage({ segy, record }: OpenedFile, page: number) {
  const settings = useSettings();
  const task = useTask(useCallback(() => readTextRecord(segy.source, segy.layout, page), [segy, page]));
  if (!task.result) return { task, text: undefined };
  const detected = detectEncoding(task.result);
  const choice = record.textEncoding ?? settings.textEncoding;
  const encoding = choice === 'automatic' ? detected : choice;
  const text: TextPage = {
    lines: textLines(task.result, encoding),
    plain: plainText(task.result, encoding),
    doubt: encodingDoubt(task.result, encoding),
    encoding,
    detected,
  };
  return { task, text };
}
