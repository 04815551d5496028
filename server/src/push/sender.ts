/** What a device shows. It never holds a message's text. */
export interface Push {
  title: string;
  text: string;
  roomId: string;
}

export interface PushSender {
  /** `unregistered` means that the token is dead for good. Any other failure rejects. */
  send(token: string, push: Push): Promise<'sent' | 'unregistered'>;
  close(): Promise<void>;
}

/** News of a meeting is no use to a phone that comes back online later than this. */
export const PUSH_LIFETIME_SECONDS = 3600;
