import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { FileRecord } from '@/src/libs/db';
import { type Failure, failureOf } from '@/src/libs/library';

import type { Services } from './services';

interface Call {
  run(services: Services): Promise<unknown>;
  /** The title of a failure that does not bring its own. */
  failure: string;
}

const callServices: BaseQueryFn<Call, unknown, Failure> = async ({ run, failure }, { extra }) => {
  try {
    return { data: (await run(extra as Services)) ?? null };
  } catch (error) {
    return { error: failureOf(error, failure) };
  }
};

/** Small stored data, cached in the store. Features inject their own endpoints; large arrays never pass here. */
export const storedApi = createApi({
  reducerPath: 'stored',
  baseQuery: callServices,
  tagTypes: ['Files'],
  endpoints: (build) => ({
    files: build.query<FileRecord[], void>({
      query: () => ({ run: ({ library }) => library.listFiles(), failure: 'The Library could not be read' }),
      providesTags: ['Files'],
    }),
    storageUsed: build.query<number, void>({
      query: () => ({
        run: ({ platform }) => platform.files.usedBytes(),
        failure: 'Storage could not be measured',
      }),
      providesTags: ['Files'],
    }),
    deleteFiles: build.mutation<null, string[]>({
      query: (ids) => ({ run: ({ library }) => library.deleteFiles(ids), failure: 'Nothing was deleted' }),
      invalidatesTags: ['Files'],
    }),
  }),
});

export const { useFilesQuery, useStorageUsedQuery, useDeleteFilesMutation } = storedApi;

/** Dispatch this after changing a file by other means than a mutation. */
export const filesChanged = () => storedApi.util.invalidateTags(['Files']);

/** The failure in a query's or mutation's `error`. */
export function failureIn(error: Failure | { message?: string } | undefined): Failure | undefined {
  if (!error || 'title' in error) return error;
  return { title: 'Something went wrong', reason: error.message ?? '' };
}
