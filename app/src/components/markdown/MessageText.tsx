import { parser } from '@ronradtke/react-native-markdown-display';
import { memo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { parseMarkdown } from '@/utils/markdown';
import { Prose } from './Prose';
import { renderNodes } from './renderNodes';

function Formatted({ body }: { body: string }): ReactNode {
  const tokens = parseMarkdown(body);
  if (!tokens) return <Prose>{body}</Prose>;
  return parser(body, renderNodes, { parse: () => tokens });
}

/** A message's body as Markdown. Whatever can't be drawn that way shows as it was typed. */
export const MessageText = memo(function MessageText({ body }: { body: string }): ReactNode {
  return (
    <ErrorBoundary fallback={<Prose>{body}</Prose>}>
      <Formatted body={body} />
    </ErrorBoundary>
  );
});
