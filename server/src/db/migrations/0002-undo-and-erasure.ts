import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table "clearedOutcomes" (
      "messageId" text not null primary key,
      "roomId" text not null references rooms (id) on delete cascade, type text not null,
      "assigneeParticipantId" text, "dueDate" text, summary text, done integer not null,
      "markedBy" text not null, "markedAt" text not null, "clearedAt" text not null)`.execute(db);
  await sql`create index cleared_outcomes_of_room on "clearedOutcomes" ("roomId")`.execute(db);
  await sql`alter table users add column deleting integer not null default 0`.execute(db);
}
