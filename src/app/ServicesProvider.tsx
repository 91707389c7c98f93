import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { Button, ErrorState, Screen } from '@/components';
import { ServicesContext, useTask } from '@/src/components/shared';

import { startServices } from './startServices';

export function ServicesProvider({ children }: { children: ReactNode }) {
  const { result, failure, retry } = useTask(startServices);
  if (result) {
    return (
      <ServicesContext value={result.services}>
        <Provider store={result.store}>{children}</Provider>
      </ServicesContext>
    );
  }
  return (
    <Screen>
      {failure && (
        <ErrorState title="The Library could not be opened" message={failure.reason}>
          <Button label="Try again" onPress={retry} />
        </ErrorState>
      )}
    </Screen>
  );
}
