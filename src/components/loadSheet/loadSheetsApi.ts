import { storedApi } from '@/src/components/shared';
import type { EncodingChoice } from '@/src/libs/db';
import { type Expected, expectedOf, factsOf, type LoadSheet } from '@/src/libs/loadSheet';
import { detectEncoding, readTextRecord, type Segy, textLines } from '@/src/libs/segy';
import { readStatements, statedValues, type Statement } from '@/src/libs/stated';

export async function statementsOf({ source, layout }: Segy, choice: EncodingChoice): Promise<Statement[]> {
  const text = await readTextRecord(source, layout, 0);
  return readStatements(textLines(text, choice === 'automatic' ? detectEncoding(text) : choice));
}

/** A file's own values or, given an encoding, what its text header states. */
export interface FillSource {
  fileId: string;
  encoding?: EncodingChoice;
}

// Sheets share the files' tag: a change to one is a change to the verdicts of its files.
export const {
  useLoadSheetsQuery,
  useSaveLoadSheetMutation,
  useAttachLoadSheetMutation,
  useDeleteLoadSheetMutation,
  useReadExpectedMutation,
} = storedApi.injectEndpoints({
  endpoints: (build) => ({
    loadSheets: build.query<LoadSheet[], void>({
      query: () => ({
        run: ({ library }) => library.loadSheets.list(),
        failure: 'The load sheets could not be read',
      }),
      providesTags: ['Files'],
    }),
    saveLoadSheet: build.mutation<null, { sheet: LoadSheet; fileIds: string[] }>({
      query: ({ sheet, fileIds }) => ({
        run: ({ library }) => library.loadSheets.save(sheet, fileIds),
        failure: 'The load sheet was not saved',
      }),
      invalidatesTags: ['Files'],
    }),
    attachLoadSheet: build.mutation<null, { id: string | null; fileIds: string[] }>({
      query: ({ id, fileIds }) => ({
        run: ({ library }) => library.loadSheets.attach(id, fileIds),
        failure: 'The load sheet was not changed',
      }),
      invalidatesTags: ['Files'],
    }),
    deleteLoadSheet: build.mutation<null, string>({
      query: (id) => ({
        run: ({ library }) => library.loadSheets.remove(id),
        failure: 'The load sheet was not deleted',
      }),
      invalidatesTags: ['Files'],
    }),
    readExpected: build.mutation<Expected, FillSource>({
      query: ({ fileId, encoding }) => ({
        async run({ library }) {
          const file = await library.openFile(fileId);
          return encoding ? statedValues(await statementsOf(file.segy, encoding)) : expectedOf(factsOf(file));
        },
        failure: 'Nothing was filled in',
      }),
    }),
  }),
});
