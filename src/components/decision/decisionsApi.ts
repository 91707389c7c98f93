import { storedApi } from '@/src/components/shared';
import type { Library } from '@/src/libs/library';

export const { useDecideMutation } = storedApi.injectEndpoints({
  endpoints: (build) => ({
    decide: build.mutation<null, Parameters<Library['decide']>[0]>({
      query: (decisions) => ({
        run: ({ library }) => library.decide(decisions),
        failure: 'The decision was not saved',
      }),
      invalidatesTags: ['Files'],
    }),
  }),
});
