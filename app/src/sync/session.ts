import type { CodeDelivery, SignInProof, User } from '@meeting/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '@/api/client';
import { hasCode } from '@/api/errors';
import { createSend, type Access } from '@/api/http';
import { parseServerUrl } from '@/config/serverUrl';
import type { Device } from '@/platform/deviceTypes';
import { quietly } from './quietly';
import {
  keysUnder,
  REVOKE_PREFIX,
  SERVER_KEY,
  SESSION_KEY,
  wipeSignedOut,
  wipeUser,
} from './storage/keys';
import { areStrings, encodeRecord, readRecord } from './storage/records';

export interface SessionState extends Access {
  status: 'restoring' | 'signedOut' | 'signedIn';
  user: User | null;
  /** The last session ended with a 401, not with a sign-out. */
  lapsed: boolean;
}

interface SignedIn {
  serverUrl: string;
  token: string;
  user: User;
}

/** What all tabs share. Signing out removes the record. */
type SessionRecord = SignedIn | 'lapsed' | null;

/** Who is signed in on this device, and what happens to their data when that ends. */
export class Session {
  readonly store: StoreApi<SessionState>;
  /** Speaks for whoever is signed in at the time of the call. */
  readonly api: Api;
  private restoring: Promise<void> | undefined;

  constructor(
    private readonly device: Device,
    /** Where the next sign-in goes. A token only ever goes to the server that issued it. */
    private chosenServerUrl: string,
  ) {
    this.store = createStore<SessionState>(() => ({
      ...this.signedOut(false),
      status: 'restoring',
    }));
    this.api = this.apiFor(this.store.getState);
  }

  apiFor(readAccess: () => Access): Api {
    return createApi(createSend(readAccess, (token) => void this.lapse(token)));
  }

  restore(): Promise<void> {
    return (this.restoring ??= this.begin());
  }

  /** Only fills in the form. Anyone can send a link, so nothing is sent to its address. */
  suggestServerUrl(address: string): boolean {
    const serverUrl = parseServerUrl(address);
    if (serverUrl === null || this.store.getState().token !== null) return false;
    this.store.setState({ serverUrl });
    return true;
  }

  /** The person's own choice. False if the text is no address, or while someone is signed in. */
  setServerUrl(typed: string): boolean {
    if (!this.suggestServerUrl(typed)) return false;
    this.chosenServerUrl = this.store.getState().serverUrl;
    void quietly(this.device.storage.setItem(SERVER_KEY, encodeRecord(this.chosenServerUrl)));
    return true;
  }

  requestCode(email: string, language: string): Promise<CodeDelivery> {
    return this.signInApi().requestCode(email, language);
  }

  async signIn(proof: SignInProof): Promise<void> {
    const serverUrl = this.chosenServerUrl;
    const { token, user } = await this.signInApi().verify(proof);
    // A magic link can be opened while someone is signed in.
    const previous = this.store.getState().user;
    if (previous) await this.signOut({ keepUnsent: previous.id === user.id });
    await this.save({ serverUrl, token, user });
    void this.revokeSignedOutTokens();
  }

  rename(displayName: string): Promise<void> {
    return this.updateUser(this.api.rename(displayName));
  }

  refreshUser(): Promise<void> {
    return quietly(this.updateUser(this.api.fetchMe()));
  }

  /** Takes effect on this device at once. Offline, the server is told at the next chance. */
  async signOut({ keepUnsent } = { keepUnsent: false }): Promise<void> {
    const { serverUrl, token } = this.store.getState();
    if (token === null) return;
    await this.save(keepUnsent ? 'lapsed' : null);
    await quietly(this.device.storage.setItem(REVOKE_PREFIX + token, encodeRecord(serverUrl)));
    await this.revoke(serverUrl, token);
  }

  async deleteAccount(): Promise<void> {
    const { user } = this.store.getState();
    await this.api.deleteAccount();
    await this.save(null);
    // The server closes the account's sockets first, so the session may already have lapsed.
    if (user) await quietly(wipeUser(this.device.storage, user.id));
  }

  /** The server refused this token. A tab that slept may have missed the sign-in that replaced it. */
  async lapse(token: string): Promise<void> {
    const stored = await this.readStored();
    if (token !== this.store.getState().token) return;
    const isReplaced = stored !== null && stored !== 'lapsed' && stored.token !== token;
    await (isReplaced ? this.adopt(stored) : this.save('lapsed'));
  }

  private signInApi(): Api {
    const serverUrl = this.chosenServerUrl;
    return this.apiFor(() => ({ serverUrl, token: null }));
  }

  private async begin(): Promise<void> {
    const { device } = this;
    const chosen = await readRecord<string>(device.storage, SERVER_KEY, areStrings);
    this.chosenServerUrl = chosen ?? this.chosenServerUrl;
    device.onOtherTabWrite((key) => {
      if (key === SESSION_KEY || key === null) void this.read();
    });
    device.onSignal((signal) => {
      if (signal === 'online' || signal === 'foreground') void this.revokeSignedOutTokens();
    });
    await this.read();
    void this.revokeSignedOutTokens();
  }

  private readStored(): Promise<SessionRecord> {
    return readRecord<SessionRecord>(
      this.device.storage,
      SESSION_KEY,
      (data) => data === 'lapsed' || areStrings(data?.serverUrl, data?.token, data?.user.id),
    );
  }

  private async read(): Promise<void> {
    const record = await this.readStored();
    // Another tab can meet its 401 just after this one ended the session on purpose.
    const { status, lapsed } = this.store.getState();
    const isLate = record === 'lapsed' && status === 'signedOut' && !lapsed;
    await (isLate ? this.save(null) : this.adopt(record));
  }

  private async save(record: SessionRecord): Promise<void> {
    const { storage } = this.device;
    const written = record
      ? storage.setItem(SESSION_KEY, encodeRecord(record))
      : storage.removeItem(SESSION_KEY);
    await Promise.all([quietly(written), this.adopt(record)]);
  }

  /** The state changes first, which stops the sync engine, so nothing is written after the wipe. */
  private async adopt(record: SessionRecord): Promise<void> {
    const previous = this.store.getState().user;
    const lapsed = record === 'lapsed';
    this.store.setState(
      record && !lapsed ? { ...record, status: 'signedIn', lapsed } : this.signedOut(lapsed),
    );
    const { storage } = this.device;
    const userId = this.store.getState().user?.id;
    if (previous && previous.id !== userId && !lapsed)
      await quietly(wipeUser(storage, previous.id));
    // At a start, this also finishes a wipe that a crash cut short.
    await quietly(wipeSignedOut(storage, userId));
  }

  private signedOut(lapsed: boolean): SessionState {
    const serverUrl = this.chosenServerUrl;
    return { status: 'signedOut', user: null, token: null, serverUrl, lapsed };
  }

  private async updateUser(answer: Promise<User>): Promise<void> {
    const { serverUrl, token, user: before } = this.store.getState();
    const user = await answer;
    const now = this.store.getState();
    if (token === null || token !== now.token) return;
    const isNews = user.displayName !== before?.displayName || user.needsName !== before.needsName;
    if (isNews) await this.save({ serverUrl, token, user });
  }

  private async revoke(serverUrl: string, token: string): Promise<void> {
    try {
      await this.apiFor(() => ({ serverUrl, token })).signOut();
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) return;
    }
    await quietly(this.device.storage.removeItem(REVOKE_PREFIX + token));
  }

  private async revokeSignedOutTokens(): Promise<void> {
    const { storage } = this.device;
    for (const key of await keysUnder(storage, REVOKE_PREFIX).catch(() => [])) {
      const serverUrl = await readRecord<string>(storage, key, areStrings);
      if (serverUrl) await this.revoke(serverUrl, key.slice(REVOKE_PREFIX.length));
    }
  }
}
