import { escapeOpeningBracket, safeMarkdown } from './inline';

const OPENING_FENCE = /^([ \t]*)(`{3,}(?=[^`]*$)|~{3,})[ \t]*([\w+#.-]*)/;
const CONTAINERS = /^(?:[ \t>]|(?:[-+*]|\d+[.)])[ \t])*/;
const HEADING = /^ {0,3}#{1,6}[ \t]+(?=\S)/;
const UNDERLINE = /^([ \t>]*)(?=(?:=+|-+)[ \t]*$)/;

/** Turns a heading into bold text, and escapes whatever else could make one or a checkbox. */
function proseLine(line: string, above: string | undefined): string {
  if (HEADING.test(line)) return `**${line.replace(HEADING, '').trimEnd()}**`;
  if (above && UNDERLINE.test(line)) return line.replace(UNDERLINE, '$1\\');
  const content = line.replace(CONTAINERS, '');
  const containers = line.slice(0, line.length - content.length);
  return containers + escapeOpeningBracket(content).replace(/^#{1,6}(?!\S)/, '\\$&');
}

function prose(typed: string[]): string[] {
  if (typed.length === 0) return [];
  const lines = typed.map((line) => line.trimEnd());
  // Two trailing spaces keep a single line break, as the room shows it.
  const text = lines.map(
    (line, index) => proseLine(line, lines[index - 1]) + (line && lines[index + 1] ? '  ' : ''),
  );
  return safeMarkdown(text.join('\n')).split('\n');
}

/** The code as typed, between fences that nothing in it can close. */
function fenced(code: string[], language: string): string[] {
  const runs = code.join('\n').match(/`{3,}/g) ?? [];
  const fence = '`'.repeat(Math.max(2, ...runs.map((run) => run.length)) + 1);
  return [fence + language, ...code, fence];
}

/** A message body as a block quote, whose end closes anything that the body left open. */
export function quoteBody(body: string): string {
  const lines = body.trimEnd().split(/\r\n?|\n/);
  const blocks: string[][] = [];
  let start = 0;
  for (let index = 0; index < lines.length; index++) {
    const opening = OPENING_FENCE.exec(lines[index] ?? '');
    if (!opening) continue;
    const [, indent = '', fence = '', language = ''] = opening;
    const closing = new RegExp(`^[ \\t]{0,${indent.length + 3}}${fence}+[ \\t]*$`);
    blocks.push(prose(lines.slice(start, index)));
    start = ++index;
    while (index < lines.length && !closing.test(lines[index] ?? '')) index++;
    const code = lines
      .slice(start, index)
      .map((line) => (line.startsWith(indent) ? line.slice(indent.length) : line));
    blocks.push(fenced(code, language));
    start = index + 1;
  }
  return [...blocks.flat(), ...prose(lines.slice(start))]
    .map((line) => (line ? `> ${line}` : '>'))
    .join('\n');
}
