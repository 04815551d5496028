import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Settings } from '../settings';
import { PUSH_LIFETIME_SECONDS, type PushSender } from './sender';

type FcmSettings = NonNullable<Settings['push']['fcm']>;

const TIMEOUT_MS = 10_000;

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const refusal = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

async function readServiceAccount(path: string): Promise<z.infer<typeof serviceAccount>> {
  const text = await readFile(path, 'utf8');
  try {
    return serviceAccount.parse(JSON.parse(text));
  } catch {
    // The parser's own message would quote the private key.
    throw new Error(`${path} is not a service account's JSON key`);
  }
}

export async function fcmSender({ credentials, url }: FcmSettings): Promise<PushSender> {
  const account = await readServiceAccount(credentials);
  const { JWT } = await import('google-auth-library');
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    transporterOptions: {
      timeout: TIMEOUT_MS,
      // The client only ever asks for access tokens, and would ignore the key's `token_uri`.
      fetchImplementation: (_url, init) => fetch(account.token_uri, init),
    },
  });
  const endpoint = new URL(`/v1/projects/${account.project_id}/messages:send`, url);

  return {
    async send(token, { title, text, roomId }) {
      const message = {
        token,
        // The fields that expo-notifications builds its notification from.
        data: {
          title,
          message: text,
          body: JSON.stringify({ roomId }),
          tag: roomId,
          channelId: 'default',
        },
        android: { priority: 'HIGH', ttl: `${PUSH_LIFETIME_SECONDS}s` },
      };
      const access = await client.getAccessToken();
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { authorization: `Bearer ${access.token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer: unknown = await response.json().catch(() => null);
      if (response.ok) return 'sent';
      const details = refusal.safeParse(answer).data?.error.details;
      const reason = details?.find(({ errorCode }) => errorCode)?.errorCode;
      if (response.status === 404 && reason === 'UNREGISTERED') return 'unregistered';
      throw new Error(`FCM refused a push: ${reason ?? response.status}`);
    },
    close: () => Promise.resolve(),
  };
}
