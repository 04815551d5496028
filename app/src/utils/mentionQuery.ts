import { foldText } from '@meeting/core';

/** The part of a name typed after `@`, up to the caret; null if no name is being typed. */
export function readMentionQuery(beforeCaret: string): string | null {
  return /(?:^|\W)[@＠](?!\s)([^@＠\n]{0,40})$/.exec(beforeCaret)?.[1] ?? null;
}

/** Whether the query starts the name or one of its words. A finished name needs no completing. */
export function completesTo(query: string, name: string): boolean {
  const [typed, whole] = [foldText(query), foldText(name)];
  return typed !== whole && ` ${whole}`.includes(` ${typed}`);
}
