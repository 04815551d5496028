import type { Room } from '@meeting/core';
import { transcriptWriter, type Meeting } from '@meeting/core/export';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { listMarked, selectMessages, toMessage } from '../messages/queries';
import { readRoom, type Access } from '../rooms/access';
import type { Services } from '../services';

/** A page is a range of versions, which stays cheap whatever plan the database picks. */
const VERSIONS_PER_PAGE = 200;
/** How many characters are written before other requests get their turn. */
const CHUNK_LENGTH = 32_000;

type Export = Meeting & { room: Room };

/** Each page is its own short read, so a slow download holds no lock, and a removal ends it. */
async function* pieces(services: Services, access: Access, meeting: Export): AsyncIterable<string> {
  const { id: roomId, version } = meeting.room;
  const writer = transcriptWriter(meeting);
  yield writer.opening();

  for (let after = 0; after < version; after += VERSIONS_PER_PAGE) {
    const page = await readRoom(services, access, ({ db }) =>
      selectMessages(db)
        .where('messages.roomId', '=', roomId)
        .where('messages.seq', '>', after)
        .where('messages.seq', '<=', Math.min(after + VERSIONS_PER_PAGE, version))
        .orderBy('messages.seq')
        .execute(),
    );
    for (const row of page) yield writer.message(toMessage(row));
  }

  const marked = await readRoom(services, access, ({ db }) => listMarked(db, roomId));
  yield* writer.closing(marked.filter(({ seq }) => seq <= version));
}

/** The transcript of the messages that the room had when `meeting` was read. */
export async function* streamTranscript(
  services: Services,
  access: Access,
  meeting: Export,
): AsyncIterable<string> {
  let chunk = '';
  for await (const piece of pieces(services, access, meeting)) {
    chunk += piece;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
    await letOthersRun();
  }
  yield chunk;
}
