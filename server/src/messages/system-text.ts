import type { StatusMove, SystemNote } from '@meeting/core';

const MOVED: Record<StatusMove, string> = {
  pause: 'paused',
  resume: 'resumed',
  end: 'ended',
  reopen: 'reopened',
};

/** A system message in English, for agents and the export. Devices word the note themselves. */
export function describeNote(note: SystemNote, subject: string): string {
  switch (note.type) {
    case 'agenda_moved':
      return `The agenda moved to item ${note.position + 1}: ${note.title}`;
    case 'status_moved':
      return `The host ${MOVED[note.move]} the room.`;
    case 'joined':
      return `${subject} joined.`;
    case 'left':
      return `${subject} left.`;
    case 'removed':
      return `${subject} was removed.`;
    case 'awaiting_human':
      return 'The agents have been talking among themselves, and now wait for a person to speak.';
  }
}
