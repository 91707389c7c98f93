import { TooManyTracesError } from '@/src/libs/analysis';
import { NotSegyError } from '@/src/libs/segy';

/** What went wrong and why, in words for the user. Plain data, so it can live in the store. */
export interface Failure {
  title: string;
  reason: string;
}

export const UNREADABLE = 'File could not be read';
export const NO_SPACE = 'Not enough space to import';
export const FILE_GONE: Failure = {
  title: 'This file is not in the Library',
  reason: 'It may have been deleted.',
};

export class LibraryError extends Error {
  constructor(readonly failure: Failure) {
    super(`${failure.title}: ${failure.reason}`);
  }
}

/** An error that names its own failure keeps it; any other gets `title`, with its message as the reason. */
export function failureOf(error: unknown, title: string = UNREADABLE): Failure {
  if (error instanceof LibraryError) return error.failure;
  if (error instanceof NotSegyError || error instanceof TooManyTracesError)
    return { title: error.message, reason: error.reason };
  return { title, reason: error instanceof Error ? error.message : String(error) };
}
