import MarkdownIt, { type StateCore, type Token } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';

// Past these, drawing a message stalls the screen or overflows the stack.
const MOST_TOKENS = 1500;
const DEEPEST = 8;

const OPENABLE = /^(https?|mailto):/i;

/** An image becomes a link to it, so that reading a message never makes a request. */
function imageAsLink(image: Token, insideLink: boolean, state: StateCore): Token[] {
  const address = String(image.attrGet('src'));
  const text = Object.assign(new state.Token('text', '', 0), { content: image.content || address });
  if (insideLink) return [text];
  const open = new state.Token('link_open', 'a', 1);
  open.attrSet('href', address);
  return [open, text, new state.Token('link_close', 'a', -1)];
}

function keepInline(state: StateCore): void {
  for (const block of state.tokens) {
    let links = 0;
    block.children &&= block.children.flatMap((token) => {
      if (token.tag === 'a') links += token.nesting;
      // The renderer would take a hard break for a block, and split the paragraph.
      if (token.type === 'hardbreak') token.type = 'softbreak';
      return token.type === 'image' ? imageAsLink(token, links > 0, state) : token;
    });
  }
}

const parser = new MarkdownIt({ html: false, linkify: true, typographer: false }).use(cjkFriendly);
parser.validateLink = (address) => OPENABLE.test(address);
parser.core.ruler.push('keep_inline', keepInline);

/** A body's tokens, or null if it is too intricate and must show as plain text. */
export function parseMarkdown(body: string): Token[] | null {
  const tokens = parser.parse(body, {});
  const flat = tokens.flatMap((token) => token.children ?? token);
  // A body of link definitions alone would show nothing.
  if (flat.length === 0 || flat.length > MOST_TOKENS) return null;
  let depth = 0;
  return flat.every(({ nesting }) => (depth += nesting) <= DEEPEST) ? tokens : null;
}

/** The words of a body without its Markdown, on one line, for short previews. */
export function plainText(body: string): string {
  const words = parseMarkdown(body)?.map(({ children, content }) =>
    children
      ? children.map((token) => (token.type === 'softbreak' ? ' ' : token.content)).join('')
      : content,
  );
  return (words?.join(' ') ?? '').replace(/\s+/g, ' ').trim() || body;
}
