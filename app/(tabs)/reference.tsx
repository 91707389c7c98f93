import { EmptyState, Screen } from '@/components';

export default function Reference() {
  return (
    <Screen>
      <EmptyState title="No articles yet" />
    </Screen>
  );
}
