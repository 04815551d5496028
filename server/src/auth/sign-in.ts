import { SIGN_IN_CODE_LENGTH, type CodeDelivery, type SignInProof } from '@meeting/core';
import type { Db } from '../db/schema';
import type { Store } from '../db/store';
import { ApiError } from '../http/errors';
import type { Courier, Language } from './couriers';
import { hashSecret, newCode, newToken } from './secrets';

/** How someone proves that an address is theirs. */
export interface SignIn {
  sendCode(email: string, language: Language): Promise<CodeDelivery>;
  /** Spends the proof and answers the address that it stands for. */
  verify(proof: SignInProof): Promise<string>;
}

const VALID_MINUTES = 10;
const MOST_WRONG_TRIES = 5;
const LONGEST_WRONG_STREAK = 30;

export const codeInvalid = (): ApiError =>
  new ApiError('code_invalid', "That isn't the code. Check the latest one and try again.");

export const codeExpired = (): ApiError =>
  new ApiError('code_expired', 'The code or link has expired or was used. Ask for a new one.');

export function oneTimeCodes(store: Store, courier: Courier, publicUrl: () => string): SignIn {
  return {
    async sendCode(email, language) {
      const code = newCode('0123456789', SIGN_IN_CODE_LENGTH);
      const token = newToken();
      const linkHash = hashSecret(token);
      const fresh = {
        linkHash,
        codeHash: hashSecret(linkHash + code),
        expiresAt: new Date(Date.now() + VALID_MINUTES * 60_000).toISOString(),
        wrongTries: 0,
      };
      await store.write((db) =>
        db
          .insertInto('signInCodes')
          .values({ email, wrongStreak: 0, ...fresh })
          .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
          .execute(),
      );
      const link = `${publicUrl()}/sign-in#${token}`;
      return courier({ email, language, code, link, minutes: VALID_MINUTES });
    },

    async verify(proof) {
      // Thrown only after the commit, since a wrong try has to be counted.
      const result = await store.write((db) => spend(db, proof));
      if (result instanceof ApiError) throw result;
      return result;
    },
  };
}

async function spend(db: Db, proof: SignInProof): Promise<string | ApiError> {
  const sent = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where((eb) =>
      'token' in proof
        ? eb('linkHash', '=', hashSecret(proof.token))
        : eb('email', '=', proof.email),
    )
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!sent || Date.parse(sent.expiresAt) <= Date.now()) return codeExpired();

  // Wrong guesses never spend the link, or a stranger could lock the owner out.
  if ('code' in proof) {
    if (sent.wrongStreak >= LONGEST_WRONG_STREAK) {
      return new ApiError('code_locked', 'Too many wrong codes. Use the link in the mail instead.');
    }
    if (sent.wrongTries >= MOST_WRONG_TRIES) return codeExpired();
    if (hashSecret(sent.linkHash + proof.code) !== sent.codeHash) {
      await db
        .updateTable('signInCodes')
        .set({ wrongTries: sent.wrongTries + 1, wrongStreak: sent.wrongStreak + 1 })
        .where('email', '=', sent.email)
        .execute();
      return codeInvalid();
    }
  }
  await db.deleteFrom('signInCodes').where('email', '=', sent.email).execute();
  return sent.email;
}
