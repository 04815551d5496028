import type { PushPlatform } from '@meeting/core';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import type { PushSender } from './sender';

export type Senders = Map<PushPlatform, PushSender>;

const blame = (setting: string) => (cause: Error) => {
  throw new StartupError(`${setting} can't be used: ${cause.message}`);
};

/** A vendor's library is loaded only once its credentials are set. */
export async function loadSenders({ apns, fcm }: Settings['push']): Promise<Senders> {
  const senders: Senders = new Map();
  if (apns) {
    const sender = import('./apns').then(({ apnsSender }) => apnsSender(apns));
    senders.set('ios', await sender.catch(blame('APNS_KEY')));
  }
  if (fcm) {
    const sender = import('./fcm').then(({ fcmSender }) => fcmSender(fcm));
    senders.set('android', await sender.catch(blame('FCM_CREDENTIALS')));
  }
  return senders;
}
