import type { PushPlatform } from '@meeting/core';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { apnsSender } from './apns';
import { fcmSender } from './fcm';
import type { PushSender } from './sender';

export type Senders = Map<PushPlatform, PushSender>;

const blame = (setting: string) => (cause: Error) => {
  throw new StartupError(`${setting} can't be used: ${cause.message}`);
};

/** A vendor's library is loaded only once its credentials are set. */
export async function loadSenders({ apns, fcm }: Settings['push']): Promise<Senders> {
  const senders: Senders = new Map();
  if (apns) senders.set('ios', await apnsSender(apns).catch(blame('APNS_KEY')));
  if (fcm) senders.set('android', await fcmSender(fcm).catch(blame('FCM_CREDENTIALS')));
  return senders;
}
