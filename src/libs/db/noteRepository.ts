import type { Connection } from './connect';

export const NOTE_MAX_LENGTH = 20_000;

export interface NoteRepository {
  /** Empty when the file has no note. */
  load(fileId: string): Promise<string>;
  /** Does nothing for a file that has been deleted. */
  save(fileId: string, text: string): Promise<void>;
}

export function noteRepository({ run }: Connection): NoteRepository {
  return {
    async load(fileId) {
      const row = await run((database) =>
        database.getFirstAsync<{ text: string }>('SELECT text FROM notes WHERE file_id = ?', [fileId]),
      );
      return row?.text ?? '';
    },
    async save(fileId, text) {
      await run((database) =>
        database.runAsync(
          'INSERT OR REPLACE INTO notes (file_id, text, updated_at) SELECT id, ?, ? FROM files WHERE id = ?',
          [text, new Date().toISOString(), fileId],
        ),
      );
    },
  };
}
