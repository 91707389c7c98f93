import { storedApi } from '@/src/components/shared';
import type { NewComparison, SavedComparison } from '@/src/libs/db';

export const { useComparisonsQuery, useSaveComparisonMutation, useDeleteComparisonMutation } = storedApi
  .enhanceEndpoints({ addTagTypes: ['Comparisons'] })
  .injectEndpoints({
    endpoints: (build) => ({
      comparisons: build.query<SavedComparison[], void>({
        query: () => ({
          run: ({ library }) => library.comparisons.list(),
          failure: 'The saved comparisons could not be read',
        }),
        // They carry their files' names, and go with either file.
        providesTags: ['Comparisons', 'Files'],
      }),
      saveComparison: build.mutation<null, NewComparison>({
        query: (comparison) => ({
          run: ({ library }) => library.comparisons.save(comparison),
          failure: 'The comparison was not saved',
        }),
        invalidatesTags: ['Comparisons'],
      }),
      deleteComparison: build.mutation<null, string>({
        query: (id) => ({
          run: ({ library }) => library.comparisons.remove(id),
          failure: 'The comparison was not deleted',
        }),
        invalidatesTags: ['Comparisons'],
      }),
    }),
  });
