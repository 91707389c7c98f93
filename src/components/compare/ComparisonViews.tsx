import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, readingWidth, Screen, SegmentedControl, space } from '@/components';
import { LinkedDisplays } from '@/src/components/display';
import type { OpenedFile } from '@/src/components/shared';

import { DifferencesView } from './DifferencesView';

const VIEWS = [
  { value: false, label: 'Differences' },
  { value: true, label: 'Displays' },
];

export function ComparisonViews({ left, right }: { left: OpenedFile; right: OpenedFile }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [showsDisplays, setShowsDisplays] = useState(false);
  return (
    <>
      <View style={[styles.bar, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <View style={styles.column}>
          <SegmentedControl
            hideLabel
            label="View"
            options={VIEWS}
            value={showsDisplays}
            onChange={setShowsDisplays}
          />
        </View>
      </View>
      {showsDisplays ? (
        <Screen layout="fill">
          <LinkedDisplays files={[left, right]} />
        </Screen>
      ) : (
        <DifferencesView left={left} right={right} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.rule },
  column: {
    width: '100%',
    maxWidth: readingWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
}));
