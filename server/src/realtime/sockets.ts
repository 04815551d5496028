import { HEARTBEAT_MS, type ClientEvents, type JoinAnswer } from '@meeting/core';
import { authenticate } from '../auth/sessions';
import { ApiError, toApiError } from '../http/errors';
import { bearerToken } from '../http/guards';
import { refusalOf, roomParams } from '../http/schemas';
import { readRoom } from '../rooms/access';
import type { Services } from '../services';
import { channel, type Connection, type Io } from './io';
import { dropWhenBacklogged } from './slow-readers';

/** Two heartbeats may go missing before someone counts as gone. */
const PRESENT_FOR_MS = HEARTBEAT_MS * 2.5;

type Handler = (services: Services, socket: Connection, roomId: string) => Promise<object | void>;

export const SOCKET_HANDLERS: Record<keyof ClientEvents, Handler> = {
  async 'room:join'(services, socket, roomId): Promise<JoinAnswer> {
    const { presence } = services;
    await confirmSession(services, socket);
    const access = { roomId, userId: socket.data.session.userId };
    const { room, active, me } = await readRoom(services, access, async (view) => view);
    if (socket.data.seat?.roomId !== roomId) leaveSeat(services, socket);
    if (socket.connected) {
      socket.data.seat = { roomId, participantId: me.id, holder: socket.id };
      void socket.join(channel.seat(me.id));
      presence.mark(socket.data.seat, PRESENT_FOR_MS);
    }
    const present = presence.among(roomId, active);
    return { version: room.version, present, now: new Date().toISOString() };
  },

  async 'room:leave'(services, socket, roomId) {
    if (socket.data.seat?.roomId === roomId) leaveSeat(services, socket);
  },

  async typing(services, socket, roomId) {
    const access = { roomId, userId: socket.data.session.userId, liveOnly: true };
    const { active, me } = await readRoom(services, access, async (view) => view);
    const others = active.filter(({ id }) => id !== me.id).map(({ id }) => channel.seat(id));
    if (others.length > 0) socket.to(others).emit('typing', { roomId, participantId: me.id });
  },
};

export function serveSockets(io: Io, services: Services): void {
  io.use(async (socket, next) => {
    try {
      socket.data.session = await authenticate(services.store, tokenOf(socket));
      await services.limits.take('requests', socket.data.session.userId);
      next();
    } catch (error) {
      next(new Error(toApiError(error).code));
    }
  });

  io.on('connection', (socket) => {
    const { id, userId } = socket.data.session;
    void socket.join([channel.user(userId), channel.session(id)]);
    dropWhenBacklogged(socket);
    // Socket.IO would keep the handshake's HTTP request in memory for as long as the socket lives.
    Object.assign(socket.conn, { request: null });
    socket.on('disconnect', () => leaveSeat(services, socket));

    // One at a time, so that a slow join can't overtake the leave or the join after it. The first
    // turn catches a sign-out made during the handshake, which found no socket to close.
    let turn = confirmSession(services, socket).catch(() => void socket.conn.close());
    socket.onAny((name: keyof ClientEvents, ...args: unknown[]) => {
      if (!Object.hasOwn(SOCKET_HANDLERS, name)) return;
      const previous = turn;
      const answered = answer(services, args, async () => {
        await services.limits.take('requests', userId);
        const { data, error } = roomParams.safeParse(args[0]);
        if (error) throw refusalOf(error);
        await previous;
        return SOCKET_HANDLERS[name](services, socket, data.roomId);
      });
      turn = previous.then(() => answered);
    });
  });
}

async function answer(
  { log }: Services,
  args: unknown[],
  handle: () => ReturnType<Handler>,
): Promise<void> {
  let result: object;
  try {
    result = (await handle()) ?? {};
  } catch (err) {
    if (!(err instanceof ApiError)) log.error({ err }, 'A socket event failed');
    result = toApiError(err).body;
  }
  const acknowledge = args.at(-1);
  if (typeof acknowledge === 'function') acknowledge(result);
}

function tokenOf({ handshake }: Connection): string {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? token : bearerToken(handshake.headers);
}

async function confirmSession({ store }: Services, socket: Connection): Promise<void> {
  try {
    await authenticate(store, tokenOf(socket));
  } catch (error) {
    if (error instanceof ApiError && error.code === 'unauthorized') socket.disconnect(true);
    throw error;
  }
}

function leaveSeat({ presence }: Services, socket: Connection): void {
  const { seat } = socket.data;
  if (!seat) return;
  socket.data.seat = undefined;
  void socket.leave(channel.seat(seat.participantId));
  presence.mark(seat, 0);
}
