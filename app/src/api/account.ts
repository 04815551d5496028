import type { Block, CodeDelivery, PushPlatform, SignInProof, User } from '@meeting/core';
import type { Send } from './http';

export interface AccountApi {
  requestCode(email: string, language: string): Promise<CodeDelivery>;
  verify(proof: SignInProof): Promise<{ token: string; user: User }>;
  signOut(): Promise<void>;
  fetchMe(): Promise<User>;
  rename(displayName: string): Promise<User>;
  deleteAccount(): Promise<void>;
  listBlocks(): Promise<Block[]>;
  setBlocked(participantId: string, blocked: boolean): Promise<void>;
  pushPlatforms(): Promise<PushPlatform[]>;
  savePushToken(platform: PushPlatform, token: string): Promise<void>;
  dropPushToken(): Promise<void>;
}

export function createAccountApi(send: Send): AccountApi {
  return {
    requestCode: (email, language) =>
      send<{ delivery: CodeDelivery }>({
        method: 'POST',
        url: '/auth/code',
        data: { email },
        headers: { 'Accept-Language': language },
      }).then(({ delivery }) => delivery),
    verify: (proof) => send({ method: 'POST', url: '/auth/verify', data: proof }),
    signOut: () => send({ method: 'POST', url: '/auth/sign-out', data: {} }),
    fetchMe: () => send<{ user: User }>({ url: '/api/me' }).then(({ user }) => user),
    rename: (displayName) =>
      send<{ user: User }>({ method: 'PATCH', url: '/api/me', data: { displayName } }).then(
        ({ user }) => user,
      ),
    deleteAccount: () => send({ method: 'DELETE', url: '/api/me' }),
    listBlocks: () =>
      send<{ blocks: Block[] }>({ url: '/api/blocks' }).then(({ blocks }) => blocks),
    setBlocked: (participantId, blocked) =>
      send({ method: blocked ? 'PUT' : 'DELETE', url: `/api/blocks/${participantId}`, data: {} }),
    pushPlatforms: () =>
      send<{ platforms: PushPlatform[] }>({ url: '/api/push' }).then(({ platforms }) => platforms),
    savePushToken: (platform, token) =>
      send({ method: 'PUT', url: '/api/me/push-token', data: { platform, token } }),
    dropPushToken: () => send({ method: 'DELETE', url: '/api/me/push-token' }),
  };
}
