import type { Decision } from '@/src/libs/decision';

import type { Connection } from './connect';

/** A file's decision is read with its record. */
export interface DecisionRepository {
  /** By file id, all or none. Null withdraws a decision. A file that has been deleted is passed over. */
  save(decisions: [fileId: string, decision: Decision | null][]): Promise<void>;
}

export function decisionRepository({ transaction }: Connection): DecisionRepository {
  return {
    save: (decisions) =>
      transaction(async (database) => {
        for (const [fileId, decision] of decisions) {
          await (decision
            ? database.runAsync(
                'INSERT OR REPLACE INTO decisions (file_id, decision) SELECT id, ? FROM files WHERE id = ?',
                [JSON.stringify(decision), fileId],
              )
            : database.runAsync('DELETE FROM decisions WHERE file_id = ?', [fileId]));
        }
      }),
  };
}
