import { expect, it } from 'vitest';
import { cleanEmail, cleanInviteCode, cleanSignInCode, groupInviteCode } from './codes';

it.each(['123456', ' 123 456\n', '１２３４５６', '123-456', '\u200B123\u00A0456'])(
  'reads the sign-in code %j',
  (typed) => expect(cleanSignInCode(typed)).toBe('123456'),
);

it.each([
  '7K3M-Q9XD-2HRT-V501',
  ' 7k3m q9xd 2hrt v5ol\n',
  '７Ｋ３Ｍ－Ｑ９ＸＤ–2HRT—V501',
  'https://rooms.example/join#7K3M-Q9XD-2HRT-V501',
  'Join us: <https://rooms.example/join#7K3M-Q9XD-2HRT-V501>.',
])('reads the invite code %j', (typed) => {
  expect(groupInviteCode(cleanInviteCode(typed))).toBe('7K3M-Q9XD-2HRT-V501');
});

it('ignores case and outer spaces in an e-mail address', () => {
  expect(cleanEmail(' Host＠Example.test\n')).toBe('host@example.test');
});
