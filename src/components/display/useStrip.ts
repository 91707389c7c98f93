import { useCallback } from 'react';
import { useTask } from '@/src/components/shared';
import { readStrip, type Section, type SectionFile, type Strip, type StripChoice } from '@/src/libs/display';

const UNREAD: Strip = { name: 'The strip could not be read', span: '', heights: [] };

/** A section's strip, which follows its picture so as not to hold it up. */
export function useStrip(file: SectionFile, section: Section, choice: StripChoice): Strip | undefined {
  const { result, failure } = useTask(
    useCallback(
      async (job) => (choice ? readStrip(file, section, choice, job) : undefined),
      [file, section, choice],
    ),
  );
  return failure ? UNREAD : result;
}
