import { EmptyState, Screen } from '@/components';

export default function Settings() {
  return (
    <Screen>
      <EmptyState title="No settings yet" />
    </Screen>
  );
}
