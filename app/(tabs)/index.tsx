import { EmptyState, Screen } from '@/components';

export default function Library() {
  return (
    <Screen>
      <EmptyState title="No files yet" />
    </Screen>
  );
}
