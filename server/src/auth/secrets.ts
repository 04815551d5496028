import { hash, randomBytes, randomInt } from 'node:crypto';

/** 256 random bits, in hex so that a double click selects all of it. */
export const newToken = (): string => randomBytes(32).toString('hex');

export const newCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Secrets are random, not chosen, so a slow hash would add nothing. */
export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');
