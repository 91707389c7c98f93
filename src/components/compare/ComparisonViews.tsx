import { Stack } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
  const [hasShownDisplays, setHasShownDisplays] = useState(false);
  if (showsDisplays && !hasShownDisplays) setHasShownDisplays(true);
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
      {!isWide && !(isCramped && showsDisplays) && switcher}
      <WithFile id={left.id}>
        {(a) => (
          <WithFile id={right.id}>
            {(b) => (
              // Both stay as they were left. The displays also keep their size, so Differences covers them.
              <View style={styles.fill}>
                {hasShownDisplays && (
                  <View style={styles.fill} aria-hidden={!showsDisplays}>
                    <Screen layout="fill">
                      <LinkedDisplays files={[a, b]} onCramped={setIsCramped} />
                    </Screen>
                  </View>
                )}
                <View style={[StyleSheet.absoluteFill, showsDisplays && styles.hidden]}>
                  <DifferencesView a={a} b={b} />
                </View>
              </View>
            )}
          </WithFile>
        )}
      </WithFile>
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
  fill: { flex: 1 },
  hidden: { display: 'none' },
  inHeader: { width: 260, marginHorizontal: space.sm },
}));
