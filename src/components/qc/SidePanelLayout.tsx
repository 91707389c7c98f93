import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { makeStyles, Screen, space } from '@/components';

export interface SidePanel {
  /** Words, which scroll if they must. */
  about?: ReactNode;
  /** Stays in view under them. */
  control?: ReactNode;
}

interface Props extends SidePanel {
  /** Under the children, unless the panel is beside them and has the room. */
  legend?: ReactNode;
  children: ReactNode;
}

/** A table or a plot that takes all the room left by a panel: above it, or beside it on a phone held sideways. */
export function SidePanelLayout({ about, control, legend, children }: Props) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  return (
    <Screen layout="fill">
      <View style={[styles.fill, isWide && styles.wide]}>
        <View style={isWide ? styles.beside : [styles.above, { maxHeight: 0.36 * height }]}>
          <ScrollView>
            {about && <View style={styles.about}>{about}</View>}
            {isWide && <View style={styles.legendBeside}>{legend}</View>}
          </ScrollView>
          {control && <View style={styles.control}>{control}</View>}
        </View>
        <View style={[styles.fill, styles.main]}>
          {children}
          {!isWide && legend}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  wide: { flexDirection: 'row' },
  above: { borderBottomWidth: 1, borderColor: colors.rule },
  beside: { width: '36%', maxWidth: 340, borderRightWidth: 1, borderColor: colors.rule },
  about: { paddingHorizontal: space.lg, paddingTop: space.xs },
  control: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  legendBeside: { paddingHorizontal: space.xs, paddingTop: space.md },
  main: { backgroundColor: colors.surface },
}));
