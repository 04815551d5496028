import { randomUUID } from 'node:crypto';
import type { Message, Participant, Room, RoomEvent, SystemNote } from '@meeting/core';
import type { Db, MessageRow, ParticipantRow, RoomRow } from '../db/schema';
import { insertMessage, requireMessage, toMessage } from '../messages/queries';
import { describeNote } from '../messages/system-text';
import { toParticipant } from '../participants/queries';
import { activeIn, userIdsOf, type Member } from '../participants/roster';
import type { Delivery, Hub } from '../realtime/hub';
import { requireSpace } from './capacity';
import { listAgenda, saveRoom, toRoom } from './queries';

type NewMessage = Pick<
  MessageRow,
  'id' | 'participantId' | 'kind' | 'body' | 'proposes' | 'system'
>;
type NewParticipant = Pick<ParticipantRow, 'userId' | 'kind' | 'name' | 'role' | 'invited'>;

/**
 * A locked room inside a transaction. Each method takes the room's next version and records the
 * event that goes with it, so nothing is stored without its event, and no number is skipped.
 */
export class RoomChange {
  readonly now = new Date().toISOString();
  private readonly firstVersion: number;
  private readonly deliveries: Delivery[] = [];
  private readonly followUps: (() => void)[] = [];

  constructor(
    readonly db: Db,
    /** Edit it in place, then announce it. It is saved with the commit. */
    readonly room: RoomRow,
    public active: readonly Member[],
  ) {
    this.firstVersion = room.version;
  }

  announceRoom(name: 'room:status' | 'agenda:moved'): void {
    this.record({ name, payload: { ...this.nextNumber(), room: this.touchRoom() } });
  }

  async announceEdit(): Promise<void> {
    const agenda = await listAgenda(this.db, this.room.id);
    const payload = { ...this.nextNumber(), room: this.touchRoom(), agenda };
    this.record({ name: 'room:changed', payload });
  }

  announceDeletion(): void {
    this.record({ name: 'room:deleted', payload: this.nextNumber() });
  }

  async addMessage(draft: NewMessage): Promise<Message> {
    const { room } = this;
    const { roomId, version } = this.nextNumber();
    // Times follow the order even if the clock steps back, or another server's runs ahead.
    if (this.now > room.lastActivityAt) room.lastActivityAt = this.now;
    const message = await insertMessage(this.db, {
      roomId,
      agendaItemId: room.currentAgendaItemId,
      createdAt: room.lastActivityAt,
      seq: version,
      // Last, since adding fields after a spread costs V8 a new hidden class every time.
      ...draft,
    });
    this.record({ name: 'message:new', payload: { roomId, version, message } });
    return message;
  }

  /** `subject` is the name of whoever the note is about. */
  addSystemMessage(participantId: string, note: SystemNote, subject = ''): Promise<Message> {
    return this.addMessage({
      id: randomUUID(),
      participantId,
      kind: 'system',
      body: describeNote(note, subject),
      proposes: null,
      system: JSON.stringify(note),
    });
  }

  /** Call it after writing the message's outcome, or with the fields to change. */
  async updateMessage(
    id: string,
    name: 'outcome:changed' | 'message:changed',
    patch: Partial<Pick<MessageRow, 'hidden' | 'body'>> = {},
  ): Promise<Message> {
    const { roomId, version } = this.nextNumber();
    const row = await requireMessage(this.db, roomId, id);
    const touchesOutcome = name === 'outcome:changed' || row.outcomeType !== null;
    const fields = { ...patch, version, ...(touchesOutcome && { outcomeVersion: version }) };
    await this.db.updateTable('messages').set(fields).where('id', '=', id).execute();
    const message = toMessage({ ...row, ...fields });
    this.record({ name, payload: { roomId, version, message } });
    return message;
  }

  async addParticipant(fields: NewParticipant): Promise<Participant> {
    requireSpace('participants', this.active.length);
    const { id: roomId, version } = this.room;
    const row: ParticipantRow = {
      ...fields,
      id: randomUUID(),
      roomId,
      state: 'active',
      seq: version,
      readSeq: version,
      joinedAt: this.now,
    };
    await this.db.insertInto('participants').values(row).execute();
    return this.announceParticipant(row);
  }

  async updateParticipant(id: string, patch: Partial<ParticipantRow>): Promise<Participant> {
    if (patch.state === 'active') requireSpace('participants', this.active.length);
    const row = await this.db
      .updateTable('participants')
      .set(patch)
      .where('id', '=', id)
      .where('roomId', '=', this.room.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return this.announceParticipant(row);
  }

  /** For an edit of too many messages to send one by one: clients see the gap and catch up. */
  skipVersion(): void {
    this.room.version++;
  }

  afterCommit(followUp: () => void): void {
    this.followUps.push(followUp);
  }

  async save(): Promise<void> {
    if (this.room.version !== this.firstVersion) await saveRoom(this.db, this.room);
  }

  publish(hub: Hub): void {
    hub.publish(this.room, this.active, this.deliveries);
    for (const followUp of this.followUps) followUp();
  }

  /** Goes to those active before or after: a newcomer's first event, a leaver's last. */
  private async announceParticipant(row: ParticipantRow): Promise<Participant> {
    const before = this.active;
    this.room.rosterTag = randomUUID();
    this.active = await activeIn(this.db, this.room);
    const participant = toParticipant(row);
    const payload = { ...this.nextNumber(), room: this.touchRoom(), participant };
    this.record({ name: 'participant:changed', payload }, [...before, ...this.active]);
    return participant;
  }

  private nextNumber(): { roomId: string; version: number } {
    return { roomId: this.room.id, version: ++this.room.version };
  }

  /** `updatedAt` moves only with events that carry the room, so every client's copy agrees. */
  private touchRoom(): Room {
    this.room.updatedAt = this.now;
    return toRoom(this.room);
  }

  private record(event: RoomEvent, audience = this.active): void {
    this.deliveries.push({ event, userIds: userIdsOf(audience) });
  }
}
