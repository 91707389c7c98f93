import type { ErrorBoundaryProps } from 'expo-router';
import { Button, ErrorState, Screen, Text } from '@/components';
import { Providers } from './Providers';

/** Stands in for the root layout when rendering throws, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Providers>
      <Screen>
        <ErrorState title="Something went wrong" message="Your files and notes are still on this device.">
          <Button label="Try again" onPress={retry} />
          <Text selectable variant="monoSmall" color="inkMuted" align="center">
            {error.message}
          </Text>
        </ErrorState>
      </Screen>
    </Providers>
  );
}
