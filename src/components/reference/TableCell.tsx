import { max } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { monoAdvance, space, typography } from '@/components';

interface Props {
  cell: ASTNode;
  table: ASTNode;
  children: ReactNode;
}

/** Articles right-align a column to say that it holds figures. */
export function holdsFigures(cell: ASTNode): boolean {
  return cell.attributes.style === 'text-align:right';
}

export function textOf({ content = '', children }: ASTNode): string {
  return content + children.map(textOf).join('');
}

/** A column of figures is as wide as its longest, so that none wraps. Columns of words share the rest. */
export function TableCell({ cell, table, children }: Props) {
  const { fontScale } = useWindowDimensions();
  const role = cell.type === 'th' ? 'columnheader' : 'cell';
  if (!holdsFigures(cell)) {
    return (
      <View role={role} style={styles.words}>
        {children}
      </View>
    );
  }
  const rows = table.children.flatMap((section) => section.children);
  const characters = max(rows, (row) => textOf(row.children[cell.index]).length) ?? 0;
  const width = Math.ceil(characters * monoAdvance * typography.monoSmall.fontSize * fontScale) + space.xs;
  return (
    <View role={role} style={{ width }}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
