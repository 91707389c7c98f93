import { router, useLocalSearchParams } from 'expo-router';

import { Button, ErrorState, Screen } from '@/components';
import { WithRecord } from '@/src/components/shared';

import { ComparisonViews } from './ComparisonViews';

/** The result for the files whose ids are the search parameters `left` and `right`. */
export function ComparisonScreen() {
  const ids = useLocalSearchParams<{ left?: string; right?: string }>();
  if (!ids.left || !ids.right || ids.left === ids.right) {
    return (
      <Screen>
        <ErrorState title="Compare needs two different files">
          <Button label="Choose files" onPress={() => router.dismissTo('/compare')} />
        </ErrorState>
      </Screen>
    );
  }
  return (
    <WithRecord id={ids.left}>
      {(left) => (
        <WithRecord id={ids.right}>{(right) => <ComparisonViews left={left} right={right} />}</WithRecord>
      )}
    </WithRecord>
  );
}
