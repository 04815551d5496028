import {
  cleanText,
  findTextProblem,
  TEXT_RULES,
  type TextField,
  type TextProblem,
} from '@meeting/core';
import { z } from 'zod';
import { ApiError, notFound } from './errors';

export const id = z.guid('must be a UUID').toLowerCase();

export const roomParams = z.object({ roomId: id });
export const messageParams = roomParams.extend({ messageId: id });

const PROBLEMS: Record<TextProblem, (max: number) => string> = {
  blank: () => 'must not be blank',
  too_long: (max) => `must be at most ${max} characters`,
  line_break: () => 'must be on one line',
  unstorable: () => 'must not hold a NUL or half of a surrogate pair',
};

/** Text under the rules that the app's forms use too. */
export function text(field: TextField): z.ZodString {
  return z
    .string()
    .check(({ value, issues }) => {
      const problem = findTextProblem(field, value);
      if (!problem) return;
      const message = PROBLEMS[problem](TEXT_RULES[field].max);
      const params = { tooLarge: field === 'body' && problem === 'too_long' };
      issues.push({ code: 'custom', input: value, message, params });
    })
    .overwrite((value) => cleanText(field, value));
}

/** Names the first thing wrong with a part of a request. */
export function refusalOf({ issues: [issue] }: z.ZodError, part = 'payload'): ApiError {
  // A path with a malformed id names nothing that exists.
  if (part === 'params' || !issue) return notFound();
  const tooLarge = issue.code === 'custom' && issue.params?.tooLarge === true;
  const field = z.core.toDotPath(issue.path) || `request ${part}`;
  return new ApiError(tooLarge ? 'too_large' : 'invalid_request', `${field}: ${issue.message}.`);
}
