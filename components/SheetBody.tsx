import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { DiscardQuestion, type Question } from './DiscardQuestion';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles, space, touchTarget } from './theme';
import type { Closing } from './useClosing';

export interface SheetProps {
  title: string;
  /**
   * Asked for by the close button, the backdrop, a drag down and Android's back button. Without it only the content
   * can end the sheet.
   */
  onClose?(): void;
  /** Give it while closing would lose something. The sheet then asks this first. */
  unsaved?: Question;
  children: ReactNode;
  /** Actions that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Keeps to the lower half and leaves the screen behind undimmed, for controls that change it live. */
  peek?: boolean;
  /** `flush` has no padding, for rows. `fill` is full height and does not scroll, for a list or a table. */
  layout?: 'padded' | 'flush' | 'fill';
}

const settle = { duration: 220, easing: Easing.out(Easing.cubic) };
const closingDrag = 80;

export function SheetBody(props: SheetProps & { closing: Closing }) {
  const { title, onClose, unsaved, closing, children, peek, layout = 'padded' } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const drop = useSharedValue(height / 2);
  useEffect(() => drop.set(withTiming(0, settle)), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = usePanGesture({
    enabled: !!onClose,
    runOnJS: true,
    activeOffsetY: space.sm,
    onUpdate: ({ translationY }) => drop.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      drop.set(withTiming(0, settle));
      if (translationY > closingDrag) closing.request();
    },
  });
  const footer =
    closing.isAsking && unsaved && onClose ? (
      <DiscardQuestion {...unsaved} onDiscard={onClose} onKeep={closing.request} />
    ) : (
      props.footer
    );
  const margins = { marginTop: insets.top + space.lg, marginLeft: insets.left, marginRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Backdrop onPress={closing.request} clear={peek} />
      <View style={[styles.stage, margins]}>
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={closing.request}
          style={[
            styles.sheet,
            layout === 'fill' && styles.fill,
            peek && { maxHeight: height / 2 },
            { paddingBottom: insets.bottom },
            slide,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.head}>
              {onClose && <View style={styles.grip} />}
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
              {onClose && <IconButton icon={X} label="Close" color="inkMuted" onPress={closing.request} />}
            </View>
          </GestureDetector>
          {layout === 'fill' ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout === 'padded' && styles.padded}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
    overflow: 'hidden',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.rule,
    borderTopLeftRadius: space.md,
    borderTopRightRadius: space.md,
  },
  head: {
    minHeight: touchTarget + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  grip: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: -18,
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.rule,
  },
  padded: { padding: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
