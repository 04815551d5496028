import { v4 } from 'uuid';

/** Browsers lack `crypto.randomUUID` on plain-HTTP origins; this needs only `getRandomValues`. */
export const randomId = (): string => v4();
