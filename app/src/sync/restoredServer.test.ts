import { expect, test } from 'vitest';
import { backedUp } from '../../testing/sync/backup';
import {
  bodiesOf,
  eventually,
  expectInStep,
  expectListInStep,
  memberInRoom,
  must,
  ownTestServer,
  sayMany,
} from '../../testing/sync';

const DECISION = { type: 'decision' } as const;

/** A member who saw a decision and `lost` messages that the server's restored backup lacks. */
async function aheadOfServer(lost: number) {
  const server = await ownTestServer({ onDisk: true });
  const { room, tab } = await memberInRoom(server);
  const [first, second] = await sayMany(room, room.host, 2, 'kept');
  must(await room.mark(room.host, first.id, DECISION), 200);
  const restore = backedUp(server);

  await tab.sync.clearOutcome(room.id, first.id);
  await tab.sync.markOutcome(room.id, second.id, DECISION);
  await sayMany(room, room.host, lost, 'lost');
  await eventually(() => expectInStep(tab, room.id));
  tab.sync.markRead(room.id, tab.copy(room.id).timeline.messages.at(-1).id);
  await tab.pass(1000);
  await tab.signal('offline');
  await restore();
  return { room, tab };
}

test.each([0, 5])(
  'a running app follows a server that lost marks and %i messages',
  async (lost) => {
    const { room, tab } = await aheadOfServer(lost);
    await tab.signal('online');
    await expectInStep(tab, room.id);

    await room.say(room.host, 'Afterwards');
    await eventually(() => expect(tab.bodies(room.id)).toEqual(['kept0', 'kept1', 'Afterwards']));
    await eventually(() => expectListInStep(tab));
    expect(bodiesOf(tab.arrivals).at(-1)).toBe('Afterwards');
  },
);

test('so does one that starts from its cache, with a message queued', async () => {
  const { room, tab } = await aheadOfServer(5);
  tab.sync.send(room.id, 'Queued');
  const again = await tab.restart();
  await again.show(room.id);
  await expectInStep(again, room.id);
  expect(again.bodies(room.id)).toEqual(['kept0', 'kept1', 'Queued']);
});

test('lost marks go, though the server has since passed the version that the app knew', async () => {
  const { room, tab } = await aheadOfServer(1);
  await sayMany(room, room.host, 10, 'new');
  await tab.signal('online');
  await expectInStep(tab, room.id);
});
