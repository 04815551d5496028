import {
  AstRenderer,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from '@ronradtke/react-native-markdown-display';
import { Fragment, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  View,
  type Role,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { SidewaysContent } from '@/components/message/SidewaysContent';
import { FACES, ON_ANY_SURFACE, TYPE } from '@/theme';
import { Link } from './Link';
import { Mentions } from './Mentions';
import { Prose } from './Prose';
import { Cell, Table } from './Table';

const { wash: WASH, rule: RULE } = ON_ANY_SURFACE;

const styles = StyleSheet.create({
  blocks: { gap: 8 },
  list: { gap: 2 },
  item: { flexDirection: 'row', gap: 8 },
  marker: { flexShrink: 0, minWidth: 12, textAlign: 'right' },
  itemBody: { flexShrink: 1, gap: 2 },
  quote: { gap: 8, paddingLeft: 12, borderLeftWidth: 3, borderColor: RULE },
  rule: { height: 1, marginVertical: 4, backgroundColor: RULE },
  strong: FACES.strong,
  em: FACES.italic,
  struck: { textDecorationLine: 'line-through' },
  codeSpan: { ...FACES.mono, fontSize: TYPE.detail.fontSize, backgroundColor: WASH },
  codeBlock: { flexGrow: 0, borderRadius: 4, backgroundColor: WASH },
  code: { flexShrink: 0, maxWidth: undefined, padding: 12 },
  tableRow: { flexDirection: 'row', borderBottomWidth: 1, borderColor: RULE },
});

const block = (style?: ViewStyle, role?: Role): RenderFunction =>
  function Block(node, children) {
    return (
      <View key={node.key} role={role} style={style}>
        {children}
      </View>
    );
  };

const span = (style: TextStyle): RenderFunction =>
  function Span(node, children) {
    return (
      <Text key={node.key} style={style}>
        {children}
      </Text>
    );
  };

const unwrapped: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

const cell: RenderFunction = (node, children) => (
  <Cell key={node.key} node={node}>
    {children}
  </Cell>
);

/** Wide code scrolls sideways by itself, and never widens the message. */
const code: RenderFunction = (node) => (
  <ScrollView key={node.key} horizontal tabIndex={0} style={styles.codeBlock}>
    <SidewaysContent>
      <Prose variant="code" style={styles.code}>
        {node.content.replace(/\n$/, '')}
      </Prose>
    </SidewaysContent>
  </ScrollView>
);

function variantUnder(parent: ASTNode | undefined): keyof typeof TYPE {
  if (parent?.type === 'heading1' || parent?.type === 'heading2') return 'heading';
  if (parent?.type.startsWith('heading')) return 'strong';
  if (parent?.type === 'th') return 'tag';
  return parent?.type === 'td' ? 'cell' : 'body';
}

const rules: RenderRules = {
  body: block(styles.blocks),
  paragraph: unwrapped,
  // What an empty cell or heading holds.
  inline: unwrapped,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, unwrapped])),
  textgroup: (node, children, [parent]) => (
    <Prose key={node.key} variant={variantUnder(parent)}>
      {children}
    </Prose>
  ),
  text: ({ key, content }) =>
    /[@＠]/.test(content) ? <Mentions key={key} text={content} /> : content,
  softbreak: () => '\n',
  strong: span(styles.strong),
  em: span(styles.em),
  s: span(styles.struck),
  code_inline: ({ key, content }) => (
    <Text key={key} style={styles.codeSpan}>
      {content}
    </Text>
  ),
  link: ({ key, attributes }, children) => (
    <Link key={key} address={attributes.href}>
      {children}
    </Link>
  ),
  fence: code,
  code_block: code,
  blockquote: block(styles.quote),
  hr: block(styles.rule),
  bullet_list: block(styles.list, 'list'),
  ordered_list: block(styles.list, 'list'),
  list_item: (node, children, [list]) => (
    <View key={node.key} role="listitem" style={styles.item}>
      <Prose style={styles.marker}>
        {list?.type === 'ordered_list'
          ? `${Number(list.attributes.start ?? 1) + node.index}.`
          : '•'}
      </Prose>
      <View style={styles.itemBody}>{children}</View>
    </View>
  ),
  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  thead: unwrapped,
  tbody: unwrapped,
  tr: block(styles.tableRow, 'row'),
  th: cell,
  td: cell,
};

const renderer = new AstRenderer(rules, {});

export const renderNodes = (nodes: ASTNode[]): ReactNode =>
  renderer.renderNode({ type: 'body', key: 'body', children: nodes }, []);
