import { useRef, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from './doubleTap';
import { makeStyles, readingWidth, space } from './theme';

interface Props {
  children: ReactNode;
  /**
   * `scroll`: a padded reading column that scrolls. `column`: the same, but as tall as the screen, for a child that
   * scrolls by itself. `fill`: edge to edge with no padding, for a table or a canvas.
   */
  layout?: 'scroll' | 'column' | 'fill';
  /** Gives the `scroll` layout room for two reading columns. */
  wide?: boolean;
  /** Actions pinned under the thumb, and above the keyboard when it is open. */
  footer?: ReactNode;
  /** The scroll view of the `scroll` layout. */
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** The body of a screen under a navigation header: safe areas, the keyboard and the reading width. */
export function Screen({ children, layout = 'scroll', wide, footer, scrollRef }: Props) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const frame = useRef<ComponentRef<typeof View>>(null);
  // The keyboard's position is given in the window, while the view that avoids it knows only its parent.
  const [top, setTop] = useState(0);
  useDoubleTapGuard();
  const sides = { paddingLeft: left, paddingRight: right };
  const edges = { ...sides, paddingBottom: footer ? 0 : bottom };

  return (
    <View
      ref={frame}
      style={styles.screen}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.grow, edges]}
          >
            <View style={[styles.grow, styles.column, wide && styles.wide]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, edges]}>
            <View style={[styles.fill, layout === 'column' && styles.column]}>{children}</View>
          </View>
        )}
        {footer ? (
          <View style={[styles.footer, sides, { paddingBottom: bottom }]}>
            <View style={[styles.column, styles.actions]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: readingWidth, alignSelf: 'center', padding: space.lg, gap: space.lg },
  wide: { maxWidth: 2 * readingWidth },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.rule },
  actions: { paddingVertical: space.md, gap: space.sm },
}));
