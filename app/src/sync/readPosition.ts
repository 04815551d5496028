import type { Message } from '@meeting/core';
import type { SyncContext } from './context';
import type { OpenRoom } from './openRoom';
import { quietly } from './quietly';
import { countUpTo, newestUpTo } from './reducers/sequence';
import { withReadPosition } from './reducers/summaries';
import { Errand } from './retry';
import { Timer } from './timer';

const REPORT_DELAY_MS = 500;

/** Moves my read position at once on this device, and tells the server at most twice a second. */
export class ReadPosition {
  private unreported: Message | undefined;
  private readonly report: Errand;
  private readonly delay: Timer;

  constructor(
    private readonly context: SyncContext,
    private readonly room: OpenRoom,
  ) {
    this.report = new Errand(context, () => this.send());
    this.delay = new Timer(context, () => this.report.request());
  }

  advance(messageId: string): void {
    const { copy } = this.room;
    if (!copy) return;
    const findUnread = (messages: Message[] = []) =>
      messages.slice(countUpTo(messages, copy.readSeq)).find(({ id }) => id === messageId);
    const message = findUnread(copy.timeline.messages) ?? findUnread(copy.excerpt?.messages);
    if (!message) return;
    this.context.update((state) => withReadPosition(state, this.room.id, message.seq));
    this.unreported = message;
    this.delay.setOnce(REPORT_DELAY_MS);
  }

  /** Reports reading that the server missed, such as what I read offline before a restart. */
  reconcile(serverReadSeq: number): void {
    const { copy } = this.room;
    const read = copy && newestUpTo(copy.timeline.messages, copy.readSeq);
    if (read && read.seq > serverReadSeq) this.unreported = read;
    this.flush();
  }

  flush(): void {
    this.delay.clear();
    if (this.unreported) void quietly(this.report.run());
  }

  private async send(): Promise<void> {
    const message = this.unreported;
    if (!message) return;
    await this.context.api.markRead(this.room.id, message.id);
    if (this.unreported === message) this.unreported = undefined;
  }
}
