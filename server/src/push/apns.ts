import type { Settings } from '../settings';
import { PUSH_LIFETIME_SECONDS, type PushSender } from './sender';

type ApnsSettings = NonNullable<Settings['push']['apns']>;

export async function apnsSender({
  key,
  keyId,
  teamId,
  bundleId,
  url,
}: ApnsSettings): Promise<PushSender> {
  const { default: apn } = await import('@parse/node-apn');
  const { hostname, port } = new URL(url);
  const provider = new apn.Provider({
    token: { key, keyId, teamId },
    address: hostname,
    port: Number(port || 443),
  });
  return {
    async send(token, { title, text, roomId }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body: text },
        sound: 'default',
        collapseId: roomId,
        expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
        // expo-notifications reads custom data from `body`.
        payload: { body: { roomId } },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? failure.error?.message;
      if (failure.status === 410 && reason === 'Unregistered') return 'unregistered';
      throw new Error(`APNs refused a push: ${reason}`);
    },
    close: () => new Promise((resolve) => void provider.shutdown(resolve)),
  };
}
