import type { Store } from '../db/store';
import type { Log } from '../log';
import { activeIn } from '../participants/roster';
import { findRoom } from '../rooms/queries';
import { channel, type Io } from './io';

export interface Seat {
  roomId: string;
  participantId: string;
  /** Tells apart one participant's tabs, devices or polls. */
  holder: string;
}

/** Gathers a burst of arrivals into one announcement. */
const ANNOUNCE_AFTER_MS = 50;

/**
 * Who has a room on screen, and which agents are listening. Every server keeps its own copy from
 * marks that expire unless repeated, so it heals by itself when a server or Redis restarts.
 */
export class Presence {
  /** Expiry timers, by room, participant and holder. */
  private readonly rooms = new Map<string, Map<string, Map<string, NodeJS.Timeout>>>();
  private readonly announcements = new Map<string, NodeJS.Timeout>();
  private closed = false;

  constructor(
    private readonly io: Io,
    private readonly store: Store,
    private readonly log: Log,
    private readonly clustered: boolean,
  ) {
    io.on('present', (seat, ttlMs) => this.record(seat, ttlMs));
  }

  /** Replaces the holder's last mark. A time of 0 clears it. */
  mark(seat: Seat, ttlMs: number): void {
    this.record(seat, ttlMs);
    if (this.clustered) this.io.serverSideEmit('present', seat, ttlMs);
  }

  /** May still name someone who has just gone; `among` leaves those out. */
  of(roomId: string): string[] {
    return [...(this.rooms.get(roomId)?.keys() ?? [])];
  }

  among(roomId: string, active: readonly { id: string }[]): string[] {
    const present = this.rooms.get(roomId);
    return active.map(({ id }) => id).filter((id) => present?.has(id));
  }

  close(): void {
    this.closed = true;
    for (const timer of this.announcements.values()) clearTimeout(timer);
  }

  private record(seat: Seat, ttlMs: number): void {
    if (this.closed) return;
    const { roomId, participantId, holder } = seat;
    const present = this.rooms.get(roomId) ?? new Map<string, Map<string, NodeJS.Timeout>>();
    const holders = present.get(participantId) ?? new Map<string, NodeJS.Timeout>();
    const wasPresent = holders.size > 0;

    clearTimeout(holders.get(holder));
    if (ttlMs > 0) holders.set(holder, setTimeout(() => this.record(seat, 0), ttlMs).unref());
    else holders.delete(holder);
    keepUnlessEmpty(present, participantId, holders);
    keepUnlessEmpty(this.rooms, roomId, present);

    if (wasPresent === holders.size > 0 || this.announcements.has(roomId)) return;
    const announce = (): void => {
      this.announcements.delete(roomId);
      this.announce(roomId).catch((err) => this.log.warn({ err }, 'Could not announce presence'));
    };
    this.announcements.set(roomId, setTimeout(announce, ANNOUNCE_AFTER_MS));
  }

  /** Every server sees the same marks, so each tells only its own sockets. */
  private async announce(roomId: string): Promise<void> {
    const active = await this.store.snapshot(async (db) => {
      const [room] = await findRoom(db, { roomId });
      return room ? activeIn(db, room) : [];
    });
    if (active.length === 0) return;
    const seats = active.map(({ id }) => channel.seat(id));
    this.io.local
      .to(seats)
      .emit('presence:changed', { roomId, present: this.among(roomId, active) });
  }
}

function keepUnlessEmpty<Inner extends { size: number }>(
  outer: Map<string, Inner>,
  key: string,
  inner: Inner,
): void {
  if (inner.size > 0) outer.set(key, inner);
  else outer.delete(key);
}
