interface TextRule {
  max: number;
  multiline: boolean;
}

export const TEXT_RULES = {
  displayName: { max: 40, multiline: false },
  agentName: { max: 40, multiline: false },
  roomTitle: { max: 80, multiline: false },
  agendaTitle: { max: 120, multiline: false },
  summary: { max: 280, multiline: true },
  reportNote: { max: 500, multiline: true },
  body: { max: 8000, multiline: true },
} as const satisfies Record<string, TextRule>;

export type TextField = keyof typeof TEXT_RULES;
export type TextProblem = 'blank' | 'too_long' | 'line_break' | 'unstorable';

/** A character is a Unicode code point, so an emoji counts once. */
export function countCharacters(text: string): number {
  return text.length - (text.match(/[\u{10000}-\u{10FFFF}]/gu)?.length ?? 0);
}

/** A message body is kept exactly as sent; every other field is trimmed. */
export function cleanText(field: TextField, typed: string): string {
  return field === 'body' ? typed : typed.trim();
}

export function findTextProblem(field: TextField, typed: string): TextProblem | null {
  const { max, multiline } = TEXT_RULES[field];
  const text = cleanText(field, typed);
  if (text.trim() === '') return 'blank';
  if (countCharacters(text) > max) return 'too_long';
  if (!multiline && /[\n\v\f\r\u0085\u2028\u2029]/.test(text)) return 'line_break';
  // PostgreSQL refuses NUL, and a lone surrogate has no UTF-8 form.
  if (text.includes('\0') || /[\uD800-\uDFFF]/u.test(text)) return 'unstorable';
  return null;
}

/** For comparing names and titles the way a reader would. */
export function foldText(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}
