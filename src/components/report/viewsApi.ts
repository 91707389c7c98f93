import { storedApi } from '@/src/components/shared';
import type { ReportView } from '@/src/libs/db';

export const {
  useViewsQuery,
  useRemoveViewMutation,
  util: viewsUtil,
} = storedApi.enhanceEndpoints({ addTagTypes: ['Views'] }).injectEndpoints({
  endpoints: (build) => ({
    views: build.query<ReportView[], string>({
      query: (fileId) => ({
        run: ({ library }) => library.views.list(fileId),
        failure: 'The views could not be read',
      }),
      providesTags: ['Views'],
    }),
    removeView: build.mutation<null, { fileId: string; id: string }>({
      query: ({ fileId, id }) => ({
        run: ({ library }) => library.views.remove(fileId, id),
        failure: 'The view was not removed',
      }),
      invalidatesTags: ['Views'],
    }),
  }),
});
