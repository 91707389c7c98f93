import { Notice } from '@/components';

import { failureIn } from './storedApi';

/** Shows a failure, or a query's or mutation's `error`, if there is one. */
export function FailureNotice({ error }: { error: Parameters<typeof failureIn>[0] }) {
  const failure = failureIn(error);
  return failure ? <Notice tone="fail" title={failure.title} message={failure.reason} /> : null;
}
