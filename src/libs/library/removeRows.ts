import type { Connection, FileRepository } from '@/src/libs/db';

import { LibraryError } from './failures';
import type { StoredCopies } from './storedCopies';

interface Parts {
  connection: Connection;
  repository: FileRepository;
  copies: StoredCopies;
}

const UNFINISHED = {
  title: 'The delete did not finish',
  reason: 'The Library could not be changed. Restart the app, then delete again.',
};

/** Removes the files' rows, on a full device too: deleting is how the user makes room. */
export async function removeRows({ connection, repository, copies }: Parts, ids: string[]): Promise<void> {
  const remove = (): Promise<void> => repository.remove(ids);
  try {
    await remove();
  } catch {
    // The journal needs room, and the copies give it. Only tiny ones give too little.
    await Promise.allSettled(ids.map(copies.remove));
    await remove()
      .catch(() => connection.withJournalInMemory(remove))
      .catch(() => Promise.reject(new LibraryError(UNFINISHED)));
  }
}
