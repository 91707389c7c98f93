import { useCallback } from 'react';

import { type OpenedFile, useSettings, useTask } from '@/src/components/shared';
import { factsOf, type HeldStatement, holdStatements } from '@/src/libs/loadSheet';

import { statementsOf } from './loadSheetsApi';

/** What the main text header states, beside what was found. Empty until it has been read. */
export function useStated(file: OpenedFile): HeldStatement[] {
  const { segy, record } = file;
  const settings = useSettings();
  const encoding = record.textEncoding ?? settings.textEncoding;
  const { result = [] } = useTask(useCallback(() => statementsOf(segy, encoding), [segy, encoding]));
  return holdStatements(result, factsOf(file));
}
