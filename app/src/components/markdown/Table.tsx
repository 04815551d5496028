import type { ASTNode } from '@ronradtke/react-native-markdown-display';
import { createContext, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { SidewaysContent } from '@/components/message/SidewaysContent';
import { scaled } from '@/theme';

const LETTER_WIDTH = scaled(9);
const NARROWEST = scaled(56);
// Columns grow into spare room, so this decides only how soon a table scrolls: three fit a phone.
const WIDEST = scaled(112);

const ALIGNMENTS: Record<string, ViewStyle> = {
  'text-align:center': { alignItems: 'center' },
  'text-align:right': { alignItems: 'flex-end' },
};

const WidthsContext = createContext<number[]>([]);

const lengthOf = ({ content, children }: ASTNode): number =>
  children.length > 0 ? children.reduce((sum, child) => sum + lengthOf(child), 0) : content.length;

/** Rows are laid out one by one, so each column's width is guessed from its longest text. */
function columnWidths(table: ASTNode): number[] {
  const widths: number[] = [];
  for (const row of table.children.flatMap((section) => section.children)) {
    row.children.forEach((cell, column) => {
      const wanted = Math.min(WIDEST, (lengthOf(cell) + 2) * LETTER_WIDTH);
      widths[column] = Math.max(widths[column] ?? NARROWEST, wanted);
    });
  }
  return widths;
}

interface Props {
  node: ASTNode;
  children: ReactNode;
}

/** A wide table scrolls sideways by itself, and never widens the message. */
export function Table({ node, children }: Props): ReactNode {
  return (
    <ScrollView horizontal tabIndex={0} style={styles.table} contentContainerStyle={styles.body}>
      <SidewaysContent>
        <View role="table">
          <WidthsContext value={columnWidths(node)}>{children}</WidthsContext>
        </View>
      </SidewaysContent>
    </ScrollView>
  );
}

export function Cell({ node, children }: Props): ReactNode {
  const width = use(WidthsContext)[node.index];
  return (
    <View
      role={node.type === 'th' ? 'columnheader' : 'cell'}
      style={[styles.cell, ALIGNMENTS[node.attributes.style], { width, flexGrow: width }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 0 },
  body: { flexGrow: 1, flexDirection: 'column' },
  cell: { paddingVertical: 6, paddingRight: 12 },
});
