import type { Message } from '@meeting/core';
import type { PushTokenRow } from '../db/schema';
import type { Commit } from '../realtime/hub';
import type { Services } from '../services';
import type { Push } from './sender';
import type { Senders } from './senders';
import { dropPushToken, listDevices } from './tokens';

/** Sends pushes for new messages, after their commit and without anyone waiting for it. */
export function dispatchPushes(services: Services, senders: Senders): void {
  const { hub, store, presence, limits, log } = services;
  const warn = (error: Error): void => log.warn(`A push was not sent. ${error.message}`);

  async function send({ platform, token }: PushTokenRow, push: Push): Promise<void> {
    const result = await senders.get(platform)?.send(token, push);
    if (result === 'unregistered') await store.write((db) => dropPushToken(db, token));
  }

  async function announce({ room, active }: Commit, message: Message): Promise<void> {
    const author = active.find(({ id }) => id === message.participantId);
    const looking = new Set([message.participantId, ...presence.of(room.id)]);
    const away = active.flatMap(({ id, userId }) => (userId && !looking.has(id) ? [userId] : []));
    if (!author || away.length === 0) return;

    const listed = await store.read((db) => listDevices(db, away, author));
    const devices = listed.filter(({ platform }) => senders.has(platform));
    // No words, since the server doesn't know the reader's language.
    const push = { title: room.title, text: `💬 ${author.name}`, roomId: room.id };
    for (const userId of new Set(devices.map((device) => device.userId))) {
      if (!(await limits.allows('pushes', `${room.id}:${userId}`))) continue;
      for (const device of devices) if (device.userId === userId) send(device, push).catch(warn);
    }
  }

  hub.onCommit((commit) => {
    for (const { name, payload } of commit.events) {
      if (name === 'message:new' && payload.message.kind === 'text') {
        announce(commit, payload.message).catch(warn);
      }
    }
  });
}
