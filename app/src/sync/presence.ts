import { HEARTBEAT_MS, type JoinAnswer } from '@meeting/core';
import type { Connection } from './connection';
import type { SyncContext } from './context';
import { patch, reuseList, without } from './reducers/identity';
import { Timer } from './timer';

const ANSWER_WITHIN_MS = 5000;
const TYPING_SIGNAL_EVERY_MS = 2000;
const TYPING_SHOWN_FOR_MS = 4000;
/** A smaller change in the measured offset is the network's jitter. */
const CLOCK_TOLERANCE_MS = 500;
/** With no room on screen, the refusal to join this one shows that the link is alive. */
const NO_ROOM = '00000000-0000-4000-8000-000000000000';

interface PresenceHooks {
  isForeground(): boolean;
  /** The room's version on the server, or null if I am not in it. */
  onHeartbeat(roomId: string, version: number | null): void;
}

/** The room on screen: my heartbeat in it, who else is here and who is typing. */
export class Presence {
  /** Two screens overlap during a transition; the last is the one on top. */
  private watches: { roomId: string }[] = [];
  private joined: string | null = null;
  private beats = 0;
  private typedAt = -Infinity;
  private readonly typists = new Map<string, () => void>();
  private readonly nextBeat: Timer;
  private readonly silence: Timer;

  constructor(
    private readonly context: SyncContext,
    private readonly connection: Connection,
    private readonly hooks: PresenceHooks,
  ) {
    this.nextBeat = new Timer(context, () => this.beat());
    this.silence = new Timer(context, () => connection.lose());
  }

  isWatched(roomId: string): boolean {
    return this.watches.some((watch) => watch.roomId === roomId);
  }

  watch(roomId: string): () => void {
    const watch = { roomId };
    this.watches = [...this.watches, watch];
    this.beat();
    return () => {
      this.watches = without(this.watches, (other) => other === watch);
      this.beat();
    };
  }

  /** Tells the server what is on screen now, and takes silence for a dead link. */
  beat(): void {
    const { socket } = this.connection;
    const isActive = socket !== null && this.hooks.isForeground();
    const roomId = isActive ? (this.watches.at(-1)?.roomId ?? null) : null;
    const beat = ++this.beats;
    if (roomId !== this.joined) this.moveTo(roomId);
    if (!isActive) {
      this.nextBeat.clear();
      this.silence.clear();
      return;
    }
    const sentAt = this.context.now();
    this.nextBeat.set(HEARTBEAT_MS);
    this.silence.setOnce(ANSWER_WITHIN_MS);
    socket.emit('room:join', { roomId: roomId ?? NO_ROOM }, (answer) => {
      if (socket !== this.connection.socket) return;
      this.silence.clear();
      if (roomId && beat === this.beats) this.takeAnswer(roomId, answer, sentAt);
    });
  }

  signalTyping(roomId: string): void {
    const now = this.context.now();
    if (roomId !== this.joined || Math.abs(now - this.typedAt) < TYPING_SIGNAL_EVERY_MS) return;
    this.typedAt = now;
    this.connection.socket?.emit('typing', { roomId });
  }

  showPresent(roomId: string, present: string[]): void {
    if (roomId !== this.joined) return;
    this.context.update((state) => patch(state, { present: reuseList(state.present, present) }));
  }

  showTyping(roomId: string, participantId: string): void {
    const copy = roomId === this.joined ? this.context.state.rooms[roomId] : undefined;
    if (!copy || participantId === copy.me || copy.blocked.includes(participantId)) return;
    this.typists.get(participantId)?.();
    const expire = () => this.endTyping(participantId);
    this.typists.set(participantId, this.context.after(TYPING_SHOWN_FOR_MS, expire));
    this.publishTypists();
  }

  endTyping(participantId: string): void {
    this.typists.get(participantId)?.();
    if (this.typists.delete(participantId)) this.publishTypists();
  }

  private publishTypists(): void {
    const typing = [...this.typists.keys()];
    this.context.update((state) => patch(state, { typing: reuseList(state.typing, typing) }));
  }

  private moveTo(roomId: string | null): void {
    if (this.joined) {
      this.connection.socket?.emit('room:leave', { roomId: this.joined });
      this.showPresent(this.joined, []);
      [...this.typists.keys()].forEach((participantId) => this.endTyping(participantId));
    }
    this.joined = roomId;
  }

  private takeAnswer(roomId: string, answer: JoinAnswer, sentAt: number): void {
    if ('error' in answer) {
      if (answer.error === 'not_found') this.hooks.onHeartbeat(roomId, null);
      return;
    }
    const clockOffsetMs = Math.round(Date.parse(answer.now) - (sentAt + this.context.now()) / 2);
    if (Math.abs(clockOffsetMs - this.context.state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      this.context.update((state) => ({ ...state, clockOffsetMs }));
    }
    this.showPresent(roomId, answer.present);
    this.hooks.onHeartbeat(roomId, answer.version);
  }
}
