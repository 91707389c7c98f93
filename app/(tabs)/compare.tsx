import { EmptyState, Screen } from '@/components';

export default function Compare() {
  return (
    <Screen>
      <EmptyState title="Nothing to compare yet" />
    </Screen>
  );
}
