import type { Message, MessagePage } from '@meeting/core';
import type { PageQuery } from '@/api/messages';
import type { SyncContext } from './context';
import type { OpenRoom } from './openRoom';
import { patch } from './reducers/identity';
import { withStretch } from './reducers/pages';
import { newer, spans } from './reducers/sequence';
import { acrossReconnects } from './retry';

type Direction = 'earlier' | 'later';

/** What changed while a page was on its way, which the page may not know. */
interface Meanwhile {
  messages: Map<string, Message>;
  /** The copy was replaced, so some changes were never seen one by one. */
  wasReplaced: boolean;
}

/** Loads a room's history: page by page, or around a message that the reader jumps to. */
export class Pager {
  private readonly waiting = new Set<Meanwhile>();
  private readonly extending = new Map<string, Promise<void>>();
  private jumps = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly room: OpenRoom,
  ) {}

  notice(changed: readonly Message[]): void {
    for (const { messages } of this.waiting) {
      for (const message of changed) {
        messages.set(message.id, newer(messages.get(message.id), message));
      }
    }
  }

  restart(): void {
    for (const meanwhile of this.waiting) meanwhile.wasReplaced = true;
  }

  /** A list asks again and again while its edge is in view; those calls share one request. */
  async extend(direction: Direction): Promise<void> {
    const { copy } = this.room;
    const stretch = copy?.excerpt ?? copy?.timeline;
    const isEarlier = direction === 'earlier';
    const edge = stretch?.messages.at(isEarlier ? 0 : -1);
    if (!edge || !(isEarlier ? stretch?.hasEarlier : stretch?.hasLater)) return;

    const key = direction + edge.id;
    const load = async () => {
      await this.fetch(isEarlier ? { before: edge.id } : { after: edge.id }, (page) => {
        // With the edge in it, the page overlaps the stretch that it continues.
        const added = isEarlier
          ? { ...page, messages: [...page.messages, edge] }
          : { ...page, messages: [edge, ...page.messages], hasEarlier: true };
        this.room.change((current) => withStretch(current, added, false), page.messages);
      });
    };
    const loading = this.extending.get(key) ?? load().finally(() => this.extending.delete(key));
    this.extending.set(key, loading);
    await loading;
  }

  jumpToMessage(messageId: string): Promise<void> {
    return this.jump({ around: messageId }, ({ messages }) =>
      messages.some(({ id }) => id === messageId),
    );
  }

  jumpToUnread(readSeq: number): Promise<void> {
    return this.jump({ aroundSeq: readSeq }, (stretch) => spans(stretch, readSeq + 1));
  }

  /** Also calls off a jump that is on its way. */
  closeExcerpt(): void {
    this.jumps += 1;
    this.room.change((copy) => patch(copy, { excerpt: null }));
  }

  private async jump(query: PageQuery, isIn: (stretch: MessagePage) => boolean): Promise<void> {
    const jump = ++this.jumps;
    if (!this.room.copy) await this.room.catchUp.run();
    const { copy } = this.room;
    if (!copy || jump !== this.jumps || (copy.excerpt && isIn(copy.excerpt))) return;
    if (isIn(copy.timeline)) return this.closeExcerpt();
    await this.fetch(query, (page) => {
      this.room.change((current) => withStretch(current, page, jump === this.jumps), page.messages);
    });
  }

  private async fetch(query: PageQuery, apply: (page: MessagePage) => void): Promise<void> {
    const { context, room } = this;
    const meanwhile: Meanwhile = { messages: new Map(), wasReplaced: false };
    this.waiting.add(meanwhile);
    let page: MessagePage;
    try {
      page = await acrossReconnects(context, () => context.api.fetchPage(room.id, query));
    } finally {
      this.waiting.delete(meanwhile);
    }
    if (meanwhile.wasReplaced) return this.fetch(query, apply);
    const messages = page.messages.map((one) => newer(meanwhile.messages.get(one.id), one));
    apply({ ...page, messages });
  }
}
