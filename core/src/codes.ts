export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 16;

/** Crockford's base32, which has no I, L, O or U. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const SEPARATORS = /[\s\u00AD\u200B-\u200F\u2010-\u2015\u2060\u2212\u30FC-]/g;

export function cleanEmail(typed: string): string {
  return typed.normalize('NFKC').trim().toLowerCase();
}

export function cleanSignInCode(typed: string): string {
  return typed.normalize('NFKC').replace(SEPARATORS, '');
}

/** Takes a code or a whole invite link, however it was typed or pasted. */
export function cleanInviteCode(typed: string): string {
  const text = typed.normalize('NFKC');
  const code = /#([\w-]+)/.exec(text)?.[1] ?? text;
  return code.replace(SEPARATORS, '').toUpperCase().replace(/[IL]/g, '1').replace(/O/g, '0');
}

export function groupInviteCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
