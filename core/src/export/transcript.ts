import type { AgendaItem, Message, Outcome, Participant, Room } from '../model';
import { isMarked, outcomeText, type MarkedMessage } from '../room';
import { clockIn } from './clock';
import { markdownLine, plainLine } from './inline';
import { quoteBody } from './quote';

export interface Meeting {
  room: Pick<Room, 'title' | 'createdAt'>;
  agenda: readonly AgendaItem[];
  participants: readonly Participant[];
  /** An IANA name, such as `Asia/Shanghai`. */
  timeZone: string;
}

interface Transcript extends Meeting {
  /** Oldest first. */
  messages: readonly Message[];
  /** Every message with an outcome, whether or not `messages` reaches back to it. */
  marked: readonly Message[];
}

/** Writes the file piece by piece: the opening, each message in order, then the closing. */
interface TranscriptWriter {
  opening(): string;
  message(message: Message): string;
  closing(marked: readonly Message[]): Iterable<string>;
}

const NOTHING = '\nNone.\n';

const agendaLine = ({ position, title, durationMin }: AgendaItem): string =>
  `${position + 1}. ${plainLine(title)}${durationMin === null ? '' : ` (${durationMin} min)`}`;

function participantLine({ name, kind, role, state, invited }: Participant): string {
  const notes = [kind, role === 'host' && role, state === 'active' ? invited && 'invited' : state];
  return `- ${plainLine(name)} (${notes.filter(Boolean).join(', ')})`;
}

export function transcriptWriter(meeting: Meeting): TranscriptWriter {
  const { room, agenda, participants, timeZone } = meeting;
  const clock = clockIn(timeZone);
  const firstDay = clock(room.createdAt).date;
  const items = new Map<string | null, AgendaItem>(agenda.map((item) => [item.id, item]));
  const people = new Map<string | null, Participant>(participants.map((one) => [one.id, one]));
  let day = firstDay;
  // Undefined until a message is written; null under no agenda item.
  let currentItem: AgendaItem | null | undefined;

  const nameOf = (id: string | null): string => plainLine(people.get(id)?.name ?? 'Unknown');

  const assignment = ({ assigneeParticipantId, dueDate }: Outcome): string =>
    `→ ${nameOf(assigneeParticipantId)}${dueDate === null ? '' : `, due ${dueDate}`}`;

  function byline({ participantId, outcome }: Message): string {
    const badge = people.get(participantId)?.kind === 'agent' ? ' (agent)' : '';
    const author = `**${nameOf(participantId)}**${badge}`;
    if (outcome === null) return author;
    return `${author} [${outcome.type === 'decision' ? 'Decision' : `Action ${assignment(outcome)}`}]`;
  }

  function dividers(item: AgendaItem | null, date: string): string {
    const label = item ? `Item ${item.position + 1}: ${plainLine(item.title)}` : 'No agenda item';
    const rule = currentItem === undefined ? '' : '\n---\n';
    const itemLine = item === currentItem ? '' : `${rule}\n**${label}**\n`;
    const dayLine = date === day ? '' : `\n**${date}**\n`;
    [currentItem, day] = [item, date];
    return itemLine + dayLine;
  }

  function outcomeLine(message: MarkedMessage): string {
    const { outcome, participantId, agendaItemId } = message;
    const text = markdownLine(outcomeText(message));
    if (outcome.type === 'action') {
      return `- [${outcome.done ? 'x' : ' '}] ${text} ${assignment(outcome)}\n`;
    }
    const item = items.get(agendaItemId);
    const marker =
      outcome.markedBy === participantId ? '' : `, confirmed by ${nameOf(outcome.markedBy)}`;
    return `- ${text} — ${nameOf(participantId)}${marker}${item ? ` (${plainLine(item.title)})` : ''}\n`;
  }

  function* outcomeSection(heading: string, marked: MarkedMessage[]): Iterable<string> {
    yield `\n## ${heading}\n${marked.length === 0 ? NOTHING : '\n'}`;
    for (const message of marked) yield outcomeLine(message);
  }

  return {
    opening() {
      // An agent whose invite was voided before it ever connected took no part.
      const attending = participants.filter(({ invited, state }) => !invited || state === 'active');
      return [
        `# ${plainLine(room.title)}`,
        `${firstDay} (times in ${plainLine(timeZone)})`,
        '## Agenda',
        agenda.map(agendaLine).join('\n'),
        '## Participants',
        attending.map(participantLine).join('\n'),
        '## Transcript\n',
      ].join('\n\n');
    },

    message(message) {
      if (message.hidden) return '';
      const { date, time } = clock(message.createdAt);
      const start = `${dividers(items.get(message.agendaItemId) ?? null, date)}\n${time}`;
      if (message.kind === 'system') return `${start} *${plainLine(message.body)}*\n`;
      if (message.body === '') return `${start} ${byline(message)} *Message deleted*\n`;
      return `${start} ${byline(message)}\n${quoteBody(message.body)}\n`;
    },

    *closing(marked) {
      if (currentItem === undefined) yield NOTHING;
      const standing = marked
        .filter(isMarked)
        .filter(({ hidden }) => !hidden)
        .sort((a, b) => a.seq - b.seq);
      const decisions = standing.filter(({ outcome }) => outcome.type === 'decision');
      const actions = standing.filter(({ outcome }) => outcome.type === 'action');
      yield* outcomeSection('Decisions', decisions);
      yield* outcomeSection('Action items', actions);
    },
  };
}

export function transcriptMarkdown({ messages, marked, ...meeting }: Transcript): string {
  const writer = transcriptWriter(meeting);
  return [writer.opening(), ...messages.map(writer.message), ...writer.closing(marked)].join('');
}
