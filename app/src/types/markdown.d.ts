import '@ronradtke/react-native-markdown-display';

// The library's own declaration of `parser` doesn't match its code.
declare module '@ronradtke/react-native-markdown-display' {
  export function parser(
    source: string,
    render: (nodes: ASTNode[]) => import('react').ReactNode,
    markdownIt: { parse: () => import('markdown-it').Token[] },
  ): import('react').ReactNode;
}
