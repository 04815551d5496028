import { describe, expect, it } from 'vitest';
import { countCharacters, findTextProblem } from './text';

describe('text rules', () => {
  it('counts code points', () => {
    expect(countCharacters('a😀好')).toBe(3);
    expect(findTextProblem('body', '😀'.repeat(8000))).toBeNull();
    expect(findTextProblem('body', '😀'.repeat(8001))).toBe('too_long');
  });

  it('measures a title after trimming it', () => {
    expect(findTextProblem('roomTitle', ` ${'x'.repeat(80)}\n`)).toBeNull();
  });

  it.each([
    ['body', ' \n\u3000', 'blank'],
    ['roomTitle', 'one\ntwo', 'line_break'],
    ['displayName', 'one\u2028two', 'line_break'],
    ['body', 'a\0b', 'unstorable'],
    ['body', 'a\uD83D', 'unstorable'],
  ])('refuses the %s %j as %s', (field, text, problem) => {
    expect(findTextProblem(field, text)).toBe(problem);
  });
});
