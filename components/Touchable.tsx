import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles, touchTarget } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that is tapped: big enough for a thumb, and shaded while pressed, whatever its fill. */
export function Touchable({ style, children, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Pressable role="button" {...rest} style={[styles.target, style]}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.shade]} />}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: touchTarget, minWidth: touchTarget, overflow: 'hidden' },
  shade: { backgroundColor: colors.ink, opacity: 0.14, pointerEvents: 'none' },
}));
