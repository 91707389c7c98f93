import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, space, Text } from '@/components';
import type { Size } from './drawing/SectionScene';
import type { Problem } from './openPane';

interface Props {
  title?: ReactNode;
  problem?: Problem;
  /** A way out of the problem. */
  remedy?: ReactNode;
  /** Said over the picture. */
  remark?: string;
  /** Panes in layers each fill the room, and one is seen. All stay drawn, so a flip is instant. */
  layer?: 'seen' | 'unseen';
  onSize?(size: Size): void;
  children: ReactNode;
}

/** One file's share of the screen: its picture, or why it has none. */
export function PaneFrame({ title, problem, remedy, remark, layer, onSize, children }: Props) {
  const styles = useStyles();
  return (
    <View
      aria-hidden={layer === 'unseen'}
      style={[layer ? StyleSheet.absoluteFill : styles.fill, layer === 'unseen' && styles.unseen]}
    >
      {title}
      <View
        testID="pane"
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onSize?.(layout)}
      >
        {children}
        <View style={[styles.middle, !problem && styles.passive]}>
          {problem && (
            <>
              <Text role="heading" variant="heading" align="center">
                {problem.title}
              </Text>
              <Text color="inkMuted" align="center">
                {problem.message}
              </Text>
              {remedy}
            </>
          )}
          {remark && (
            <Text variant="strong" align="center" style={styles.remark}>
              {remark}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  unseen: { opacity: 0, pointerEvents: 'none' },
  passive: { pointerEvents: 'none' },
  remark: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.surface },
}));
