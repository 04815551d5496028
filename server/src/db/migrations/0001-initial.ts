import { sql, type Kysely } from 'kysely';

const OF_ROOM = 'text not null references rooms (id) on delete cascade';
const OF_USER = 'text not null references users (id) on delete cascade';

// Plain SQL that both databases take. A room's rows refer to the room alone, so deleting it
// cascades along indexes that the reads need anyway.
const SCHEMA = `
create table users (
  id text not null primary key, email text not null unique, "displayName" text,
  "createdAt" text not null);

create table sessions (
  id text not null primary key, "userId" ${OF_USER}, "tokenHash" text not null unique,
  "lastUsedAt" text not null);
create index sessions_of_user on sessions ("userId");

create table "signInCodes" (
  email text not null primary key, "codeHash" text not null, "linkHash" text not null unique,
  "expiresAt" text not null, "wrongTries" integer not null, "wrongStreak" integer not null);

create table rooms (
  id text not null primary key, "hostId" text not null references users (id),
  title text not null, status text not null, "currentAgendaIndex" integer not null,
  "currentAgendaItemId" text not null, "inviteVersion" integer not null, version integer not null,
  "agendaElapsedMs" double precision not null, "agendaRunningSince" text,
  "rosterTag" text not null, "lastAgentId" text, "agentTurns" integer not null,
  "createdAt" text not null, "updatedAt" text not null, "lastActivityAt" text not null);
create index rooms_of_host on rooms ("hostId");

create table "agendaItems" (
  id text not null primary key, "roomId" ${OF_ROOM}, position integer not null,
  title text not null, "durationMin" integer);
create index agenda_of_room on "agendaItems" ("roomId", position);

create table participants (
  id text not null primary key, "roomId" ${OF_ROOM},
  "userId" text references users (id) on delete set null,
  kind text not null, name text not null, role text not null, state text not null,
  invited integer not null, seq integer not null, "readSeq" integer not null,
  "joinedAt" text not null);
create index participants_of_room on participants ("roomId", seq);
create unique index participants_of_user on participants ("userId", "roomId");

create table invites (
  id text not null primary key, "roomId" ${OF_ROOM}, kind text not null, "codeHash" text unique,
  "agentId" text, "inviteVersion" integer not null, "singleUse" integer not null,
  uses integer not null, "usedBy" text, "createdBy" text not null, "createdAt" text not null,
  "expiresAt" text);
create index invites_of_room on invites ("roomId");

create table "agentCredentials" (
  id text not null primary key, "roomId" ${OF_ROOM}, "participantId" text not null,
  "tokenHash" text not null unique, revoked integer not null);
create unique index credentials_of_room on "agentCredentials" ("roomId", "participantId");

create table messages (
  id text not null primary key, "roomId" ${OF_ROOM}, "participantId" text not null,
  kind text not null, "agendaItemId" text, "createdAt" text not null, hidden integer not null,
  seq integer not null, version integer not null, "outcomeVersion" integer, proposes text,
  system text, body text not null);
create unique index messages_in_order on messages ("roomId", seq);
create index messages_changed on messages ("roomId", version) where version > seq;
create index messages_ever_marked on messages ("roomId", "outcomeVersion")
  where "outcomeVersion" is not null;
create index messages_hidden on messages ("roomId", seq) where hidden = 1;

create table outcomes (
  "messageId" text not null primary key, "roomId" ${OF_ROOM}, type text not null,
  "assigneeParticipantId" text, "dueDate" text, summary text, done integer not null,
  "markedBy" text not null, "markedAt" text not null);
create index outcomes_of_room on outcomes ("roomId");

create table reports (
  id text not null primary key, "roomId" ${OF_ROOM}, "messageId" text not null,
  "reporterId" text not null, reason text not null, note text, status text not null,
  "createdAt" text not null, unique ("messageId", "reporterId"));
create index reports_of_room on reports ("roomId", status);

create table blocks (
  "blockerUserId" ${OF_USER}, "blockedParticipantId" text not null,
  "blockedUserId" text references users (id) on delete cascade,
  "roomId" text references rooms (id) on delete cascade, "createdAt" text not null,
  primary key ("blockerUserId", "blockedParticipantId"));
create index blocks_of_blocked_user on blocks ("blockedUserId");
create index blocks_of_room on blocks ("roomId");

create table "pushTokens" (
  token text not null primary key, platform text not null,
  "sessionId" text not null unique references sessions (id) on delete cascade,
  "userId" ${OF_USER});
create index push_tokens_of_user on "pushTokens" ("userId")`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
}
