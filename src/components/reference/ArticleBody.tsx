import { ScrollView, Text as Span, View } from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { fonts, makeStyles, radius, space, Text, typography } from '@/components';
import { openArticle } from './openArticle';
import { holdsFigures, TableCell } from './TableCell';
import { TableRow } from './TableRow';

// An image is the one thing in markdown that would reach for the network.
const parser = MarkdownIt().disable('image');

const variants: Record<string, keyof typeof typography | undefined> = {
  heading2: 'heading',
  th: 'captionStrong',
  td: 'caption',
};

const cell: RenderFunction = (node, children, [, , table]: ASTNode[]) => (
  <TableCell key={node.key} cell={node} table={table}>
    {children}
  </TableCell>
);

/** Each run of text is one of the design system's, and what is inside it inherits from that. */
const rules: RenderRules = {
  text: (node) => node.content,
  softbreak: () => ' ',
  textgroup: (node, children, [parent]) => (
    <Text
      key={node.key}
      role={parent.type === 'heading2' ? 'heading' : undefined}
      variant={parent.type === 'td' && holdsFigures(parent) ? 'monoSmall' : variants[parent.type]}
      align={holdsFigures(parent) ? 'right' : undefined}
    >
      {children}
    </Text>
  ),
  code_inline: (node, _children, _parents, styles) => (
    <Span key={node.key} style={styles.code_inline}>
      {node.content}
    </Span>
  ),
  link: (node, children, _parents, styles) => (
    <Span key={node.key} role="link" style={styles.link} onPress={() => openArticle(node.attributes.href)}>
      {children}
    </Span>
  ),
  fence: (node, _children, _parents, styles) => (
    <ScrollView key={node.key} horizontal style={styles.fence} contentContainerStyle={{ padding: space.md }}>
      <Text variant="monoSmall">{node.content.trimEnd()}</Text>
    </ScrollView>
  ),
  table: (node, children, _parents, styles) => (
    <View key={node.key} role="table" style={styles.table}>
      {children}
    </View>
  ),
  tr: (node, children, [section], styles) => (
    <TableRow key={node.key} row={node} style={[styles.tr, section.type === 'tbody' && styles.ruled]}>
      {children}
    </TableRow>
  ),
  th: cell,
  td: cell,
};

export function ArticleBody({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} rules={rules} style={useStyles()} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const panel = {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
  };
  const marker = { ...typography.body, color: colors.inkMuted, minWidth: space.xl };
  return {
    body: { gap: space.md },
    heading2: { marginTop: space.sm },
    paragraph: {},
    strong: { fontFamily: fonts.semibold },
    em: { color: colors.inkMuted },
    link: { color: colors.accent, textDecorationLine: 'underline' },
    code_inline: { fontFamily: fonts.mono },
    fence: { ...panel, flexGrow: 0 },
    bullet_list: { gap: space.sm },
    ordered_list: { gap: space.sm },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    table: { ...panel, overflow: 'hidden' },
    thead: { backgroundColor: colors.sunken },
    tr: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
    ruled: { borderTopWidth: 1, borderColor: colors.rule },
  };
});
