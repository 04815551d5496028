/** Makes users' text safe within a line of Markdown: it can add no HTML and no image. */

// An entity rather than a backslash, which a bare URL just before it would absorb.
const disarm = (text: string): string =>
  text
    .replace(/\\\\|\\?<(?!https?:)(?=[a-z/!?])/gi, (found) => (found === '\\\\' ? found : '&lt;'))
    .replace(/!\[/g, '!\\[');

const SPAN = '\0';
// A stray or escaped backtick, or a link target that could run on into a span.
const UNCLEAR_SPAN = /`|[\0\\]\0|\]\((?![^\s\0()<\\]*\))/;
const ADDRESS = /:\/\/|www\.|</i;
const TABLE_RULE = /\|[ \t:]*-|-[ \t:]*\||^[ \t>]*(:-+|-+:)/m;

function addressRunsIntoSpan(word: string): boolean {
  const start = word.search(ADDRESS);
  return start >= 0 && word.includes(SPAN, start);
}

/** Keeps emphasis and links, and leaves code spans as typed where every parser sees them as code. */
export function safeMarkdown(text: string): string {
  const parts = text.split(/(`[^`\n]+`)/);
  const isSpan = (index: number): boolean => index % 2 === 1;
  const outline = parts.map((part, index) => (isSpan(index) ? SPAN : part)).join('');
  const unclear =
    parts.length === 1 ||
    UNCLEAR_SPAN.test(outline) ||
    outline.split(/[ \n]/).some(addressRunsIntoSpan) ||
    // A table splits its rows at every bar, even inside a span.
    (TABLE_RULE.test(outline) && parts.some((part, index) => isSpan(index) && part.includes('|')));
  if (unclear) return disarm(text);
  return parts.map((part, index) => (isSpan(index) ? part : disarm(part))).join('');
}

/** A bracket that opens no link could open a checkbox or a link definition. */
export const escapeOpeningBracket = (text: string): string =>
  text.replace(/^\[(?![^[\]\\^]*\]\()/, '\\[');

const onOneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

const escapeBlockMarker = (line: string): string =>
  escapeOpeningBracket(line)
    .replace(/^(?=[#>+-]|\* |[*_ ]+$|```|~~~)/, '\\')
    .replace(/^(\d+)(?=[.)]( |$))/, '$1\\');

/** A message as the text of a list item. */
export const markdownLine = (text: string): string =>
  safeMarkdown(escapeBlockMarker(onOneLine(text.replace(/^#{1,6} /gm, ''))));

const MARKUP = /[\\`*[~]|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])|(?<= )#(?=#*$)/gi;

/** A name or title, which reads exactly as typed. */
export const plainLine = (text: string): string =>
  escapeBlockMarker(onOneLine(text).replace(MARKUP, '\\$&')).replace(/<(?! )/g, '&lt;');
