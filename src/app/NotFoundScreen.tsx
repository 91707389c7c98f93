import { router } from 'expo-router';
import { Button, ErrorState, Screen } from '@/components';

export function NotFoundScreen() {
  return (
    <Screen>
      <ErrorState title="There is no such page" message="The link may be mistyped or out of date.">
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </ErrorState>
    </Screen>
  );
}
