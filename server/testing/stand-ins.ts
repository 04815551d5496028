import { setTimeout as sleep } from 'node:timers/promises';
import { codeExpired, codeInvalid, type SignIn } from '../src/auth/sign-in';
import type { Store } from '../src/db/store';

export const STAND_IN_CODE = '000000';

/** Takes any address with the code 000000, unless told to answer otherwise. */
export class SignInStandIn implements SignIn {
  answer: 'accept' | 'expired' | 'refused' | 'slow' = 'accept';
  slowMs = 1500;

  async sendCode() {
    return 'email' as const;
  }

  async verify(proof: Parameters<SignIn['verify']>[0]) {
    if (this.answer === 'slow') await sleep(this.slowMs);
    if (this.answer === 'expired' || 'token' in proof) throw codeExpired();
    if (this.answer === 'refused' || proof.code !== STAND_IN_CODE) throw codeInvalid();
    return proof.email;
  }
}

export interface Faults {
  latencyMs: number;
  /** `true` is a database that is away; `'writes'` is one that can still be read. */
  failing: boolean | 'writes';
}

/** The real store, behind switches for latency and failure. */
export function withFaults(store: Store, faults: Faults): Store {
  const through =
    (method: 'read' | 'snapshot' | 'write'): Store['read'] =>
    async (work) => {
      if (faults.latencyMs > 0) await sleep(faults.latencyMs);
      if (faults.failing === true || (faults.failing === 'writes' && method === 'write')) {
        throw Object.assign(new Error('The store was told to fail'), { code: 'ECONNREFUSED' });
      }
      return store[method](work);
    };
  return {
    read: through('read'),
    snapshot: through('snapshot'),
    write: through('write'),
    scrub: () => store.scrub(),
    close: () => store.close(),
  };
}
