import { randomUUID } from 'node:crypto';
import type { Fate } from './network';
import type { Rehearsal } from './rehearsal';
import type { Tab } from './tab';
import { directApi } from './truth';

interface Turn {
  rehearsal: Rehearsal;
  roomId: string;
  tab: Tab;
  host: Tab;
  /** A random whole number, for the move's choices. */
  n: number;
}

const pick = <Item>(items: readonly Item[], n: number) => items[n % items.length]!;

/** Mostly one of a few old messages, so that moves collide; sometimes any. */
const target = ({ rehearsal, n }: Turn) => pick(rehearsal.messageIds, n % 3 ? (n % 7) * 9 : n);

/** One that the tab shows as marked, if there is any. */
function outcome(turn: Turn, type?: string) {
  const marked = turn.tab.copy(turn.roomId)?.marked ?? [];
  const fitting = marked.filter((message) => !type || message.outcome.type === type);
  return fitting.length > 0 ? pick(fitting, turn.n).id : target(turn);
}

const fates = (choices: Fate[], n: number) => () => pick(choices, (n = (n * 48271) % 2147483647));

/** Everything that a person or the network can do in a rehearsal, with its weight. */
export const MOVES = {
  send: [10, ({ rehearsal, tab, roomId }) => tab.sync.send(roomId, rehearsal.nextBody())],
  mark: [
    8,
    (turn) => {
      const { rehearsal, tab, roomId, n } = turn;
      const action = {
        type: 'action',
        assigneeParticipantId: pick(rehearsal.participantIds, n >> 1),
        dueDate: pick([null, '2027-03-06'], n >> 2),
        summary: pick([null, `Summary ${n}`], n >> 3),
      } as const;
      return tab.sync.markOutcome(roomId, target(turn), n % 2 ? action : { type: 'decision' });
    },
  ],
  tick: [
    4,
    (turn) => turn.tab.sync.tickOutcome(turn.roomId, outcome(turn, 'action'), turn.n % 3 > 0),
  ],
  clear: [
    4,
    (turn) => {
      const id = outcome(turn);
      turn.rehearsal.clearedIds.push(id);
      return turn.tab.sync.clearOutcome(turn.roomId, id);
    },
  ],
  restore: [
    3,
    (turn) =>
      turn.tab.sync.restoreOutcome(turn.roomId, turn.rehearsal.clearedIds.pop() ?? target(turn)),
  ],
  hide: [3, (turn) => directApi(turn.host).review(turn.roomId, target(turn), turn.n % 2 === 0)],
  moveAgenda: [2, ({ host, roomId, n }) => host.sync.moveAgenda(roomId, n % 2)],
  moveStatus: [
    3,
    ({ host, roomId, n }) =>
      host.sync.moveStatus(
        roomId,
        pick(['pause', 'resume', 'resume', 'end', 'reopen', 'reopen', 'reopen'], n),
      ),
  ],
  edit: [
    2,
    ({ host, roomId, n }) =>
      host.sync.editRoom(roomId, {
        title: `Title ${n}`,
        agenda: [{ title: 'Scope' }, { title: `Item ${n}` }],
      }),
  ],
  rename: [1, ({ tab, n }) => tab.session.rename(`Name ${n}`)],
  block: [
    1,
    ({ rehearsal, tab, n }) => tab.sync.setBlocked(pick(rehearsal.participantIds, n), n % 2 === 0),
  ],
  remove: [
    1,
    ({ rehearsal, host, roomId, n }) =>
      host.sync.removeParticipant(roomId, pick(rehearsal.participantIds.slice(1), n)),
  ],
  leave: [1, ({ tab, roomId }) => tab.sync.leaveRoom(roomId)],
  join: [
    6,
    async ({ tab, host, roomId }) =>
      tab.sync.joinRoom((await directApi(host).invitePeople(roomId, false)).code),
  ],
  read: [
    3,
    ({ tab, roomId, n }) =>
      tab.sync.markRead(roomId, tab.copy(roomId)?.timeline.messages.at(-1 - (n % 4))?.id ?? ''),
  ],
  pageBack: [5, ({ tab, roomId }) => tab.sync.loadEarlier(roomId)],
  pageOn: [3, ({ tab, roomId }) => tab.sync.loadLater(roomId)],
  jump: [4, (turn) => turn.tab.sync.loadAround(turn.roomId, target(turn))],
  closeExcerpt: [1, ({ tab, roomId }) => tab.sync.closeExcerpt(roomId)],
  restart: [2, ({ rehearsal, tab, n }) => rehearsal.restart(tab, n % 3 !== 0)],
  signal: [
    3,
    ({ tab, n }) =>
      tab.signal(pick(['offline', 'online', 'online', 'background', 'foreground'], n)),
  ],
  wait: [6, ({ tab, n }) => tab.pass(pick([500, 1000, 2000, 10_000], n))],
  spoilEvents: [
    4,
    ({ tab, n }) => {
      tab.network.eventFate = fates(['pass', 'pass', 'lose', 'hold', 'repeat'], n + 1);
    },
  ],
  spoilAnswers: [
    4,
    ({ tab, n }) => {
      tab.network.answerFate = fates(['pass', 'hold', 'hold', 'lose'], n + 1);
    },
  ],
  /** Small pages keep excerpts apart from the timeline; an unknown anchor makes the server reset. */
  reshapeRequests: [
    2,
    ({ tab, n }) => {
      tab.network.rewrite = (request) => {
        const { url, params } = request;
        if (url?.endsWith('/messages') && params)
          return { ...request, params: { ...params, limit: 6 } };
        return params?.after && n % 3 === 0
          ? { ...request, params: { after: randomUUID() } }
          : request;
      };
    },
  ],
  releaseOne: [
    10,
    ({ tab: { network }, n }) => network.held.splice(n % network.held.length, 1)[0]?.(),
  ],
  heal: [1, ({ tab }) => tab.network.heal()],
} satisfies Record<string, [weight: number, move: (turn: Turn) => unknown]>;
