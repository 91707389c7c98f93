export { FailureNotice } from './FailureNotice';
export { FileTitle } from './FileTitle';
export { QcBadge, toneOf } from './QcBadge';
export { type Services, ServicesContext, useServices } from './services';
export { settingsSlice, useSettings } from './settingsSlice';
export {
  failureIn,
  filesChanged,
  storedApi,
  useDeleteFilesMutation,
  useFilesQuery,
  useStorageUsedQuery,
} from './storedApi';
export { TaskPending } from './TaskPending';
export { useTask } from './useTask';
export { type OpenedFile, WithFile, WithRecord } from './WithFile';
