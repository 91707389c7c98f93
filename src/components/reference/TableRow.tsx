import { type ComponentRef, createContext, type ReactNode, useContext, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { makeStyles } from '@/components';
import { textOf } from './TableCell';

export type HostView = ComponentRef<typeof View>;

/** The row that the reader came for, by the text of its first cell, and what to do once it has its place. */
export const SoughtRow = createContext<{ name?: string; onPlaced?(row: HostView): void }>({});

interface Props {
  row: ASTNode;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TableRow({ row, style, children }: Props) {
  const styles = useStyles();
  const { name, onPlaced } = useContext(SoughtRow);
  const view = useRef<HostView>(null);
  const isSought = textOf(row.children[0]) === name;
  return (
    <View
      ref={view}
      role="row"
      style={[style, isSought && styles.sought]}
      onLayout={isSought ? () => view.current && onPlaced?.(view.current) : undefined}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ sought: { backgroundColor: colors.accentTint } }));
