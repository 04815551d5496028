import type { Db } from '../db/schema';
import { notFound } from '../http/errors';
import { activeIn, type Member } from '../participants/roster';
import type { Services } from '../services';
import { admit, type Access } from './access';
import { lockRoom } from './queries';
import { RoomChange } from './room-change';

/** The one way to change a room: lock it, check the actor, run the work, commit, then publish. */
export function changeRoom<Result>(
  services: Services,
  access: Access,
  work: (change: RoomChange, me: Member) => Promise<Result>,
): Promise<Result> {
  return commitAndPublish(services, async (db) => {
    const [locked] = await lockRoom(db, access);
    const { room, active, me } = await admit(db, locked, access);
    const change = new RoomChange(db, room, active);
    return [change, await work(change, me)];
  });
}

/** The same for an actor who isn't in the room: one who creates or joins it, or the server. */
export function changeAnyRoom<Result>(
  services: Services,
  locate: (db: Db) => Promise<string>,
  work: (change: RoomChange) => Promise<Result>,
): Promise<Result> {
  return commitAndPublish(services, async (db) => {
    const [room] = await lockRoom(db, { roomId: await locate(db) });
    if (!room) throw notFound();
    const change = new RoomChange(db, room, await activeIn(db, room));
    return [change, await work(change)];
  });
}

async function commitAndPublish<Result>(
  { store, hub }: Services,
  run: (db: Db) => Promise<[RoomChange, Result]>,
): Promise<Result> {
  const [change, result] = await store.write(async (db) => {
    const done = await run(db);
    await done[0].save();
    return done;
  });
  change.publish(hub);
  return result;
}
