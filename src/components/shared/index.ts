export { FailureNotice } from './FailureNotice';
export { FileTitle } from './FileTitle';
export { QcBadge, toneOf, VerdictBadge } from './QcBadge';
export { RereadingStatus } from './RereadingStatus';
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
export { useChangeSettings } from './useChangeSettings';
export { useRereading } from './useRereading';
export { type TaskState, useTask } from './useTask';
export { type OpenedFile, WithFile, WithRecord } from './WithFile';
export { useWork, workSlice } from './workSlice';
