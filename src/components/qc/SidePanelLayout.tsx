import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { makeStyles, Screen, space } from '@/components';

interface Props {
  /** Words, which scroll if they must. */
  about?: ReactNode;
  /** Stays in view under them. */
  control?: ReactNode;
  children: ReactNode;
}

/** A table or a plot that takes all the room left by a panel: above it, or beside it on a phone held sideways. */
export function SidePanelLayout({ about, control, children }: Props) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  return (
    <Screen layout="fill">
      <View style={[styles.fill, isWide && styles.wide]}>
        <View style={isWide ? styles.beside : [styles.above, { maxHeight: 0.36 * height }]}>
          {about && <ScrollView contentContainerStyle={styles.about}>{about}</ScrollView>}
          {control && <View style={styles.control}>{control}</View>}
        </View>
        <View style={[styles.fill, styles.main]}>{children}</View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  wide: { flexDirection: 'row' },
  above: { borderBottomWidth: 1, borderColor: colors.rule },
  beside: { width: '32%', borderRightWidth: 1, borderColor: colors.rule },
  about: { paddingHorizontal: space.lg, paddingTop: space.xs },
  control: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  main: { backgroundColor: colors.surface },
}));
