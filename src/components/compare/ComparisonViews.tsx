import { Stack } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { makeStyles, Screen, SegmentedControl, space } from '@/components';
import { LinkedDisplays } from '@/src/components/display';
import { WithFile } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';

import { DifferencesView } from './DifferencesView';

const VIEWS = [
  { value: false, label: 'Differences' },
  { value: true, label: 'Displays' },
];

export function ComparisonViews({ left, right }: { left: FileRecord; right: FileRecord }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [showsDisplays, setShowsDisplays] = useState(false);
  const [isCramped, setIsCramped] = useState(false);
  // On its side a phone has no height to spare, but its header has room.
  const isWide = width > height;
  const switcher = (
    <View style={isWide ? styles.inHeader : styles.bar}>
      <SegmentedControl
        hideLabel
        label="View"
        options={VIEWS}
        value={showsDisplays}
        onChange={setShowsDisplays}
      />
    </View>
  );
  return (
    <>
      <Stack.Screen options={{ headerRight: isWide ? () => switcher : undefined }} />
      {!isWide && !isCramped && switcher}
      {showsDisplays ? (
        <WithFile id={left.id}>
          {(upper) => (
            <WithFile id={right.id}>
              {(lower) => (
                <Screen layout="fill">
                  <LinkedDisplays files={[upper, lower]} onCramped={setIsCramped} />
                </Screen>
              )}
            </WithFile>
          )}
        </WithFile>
      ) : (
        <DifferencesView left={left} right={right} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  inHeader: { width: 260, marginHorizontal: space.sm },
}));
