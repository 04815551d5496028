import type {
  Message,
  MessagePage,
  OutcomeInput,
  ReportedMessage,
  ReportInput,
} from '@meeting/core';
import type { Send } from './http';
import { roomUrl } from './rooms';

export type PageQuery =
  { before: string } | { after: string } | { around: string } | { aroundSeq: number };

export interface MessagesApi {
  fetchPage(roomId: string, query: PageQuery): Promise<MessagePage>;
  postMessage(roomId: string, id: string, body: string): Promise<Message>;
  markRead(roomId: string, messageId: string): Promise<void>;
  markOutcome(roomId: string, messageId: string, input: OutcomeInput): Promise<Message>;
  tickOutcome(roomId: string, messageId: string, done: boolean): Promise<Message>;
  clearOutcome(roomId: string, messageId: string): Promise<Message>;
  restoreOutcome(roomId: string, messageId: string): Promise<Message>;
  report(roomId: string, messageId: string, input: ReportInput): Promise<void>;
  listReports(roomId: string): Promise<ReportedMessage[]>;
  review(roomId: string, messageId: string, hidden: boolean): Promise<Message>;
}

export function createMessagesApi(send: Send): MessagesApi {
  const write = (method: string, roomId: string, rest: string, data?: object) =>
    send<{ message: Message }>({ method, url: roomUrl(roomId, `/messages${rest}`), data }).then(
      ({ message }) => message,
    );
  return {
    fetchPage: (roomId, params) => send({ url: roomUrl(roomId, '/messages'), params }),
    postMessage: (roomId, id, body) => write('POST', roomId, '', { id, body }),
    markRead: (roomId, messageId) =>
      send({ method: 'PUT', url: roomUrl(roomId, '/read'), data: { messageId } }),
    markOutcome: (roomId, id, input) => write('PUT', roomId, `/${id}/outcome`, input),
    tickOutcome: (roomId, id, done) => write('PATCH', roomId, `/${id}/outcome`, { done }),
    clearOutcome: (roomId, id) => write('DELETE', roomId, `/${id}/outcome`),
    restoreOutcome: (roomId, id) => write('POST', roomId, `/${id}/outcome/restore`, {}),
    report: (roomId, id, data) =>
      send({ method: 'POST', url: roomUrl(roomId, `/messages/${id}/reports`), data }),
    listReports: (roomId) =>
      send<{ reports: ReportedMessage[] }>({ url: roomUrl(roomId, '/reports') }).then(
        ({ reports }) => reports,
      ),
    review: (roomId, id, hidden) => write('POST', roomId, `/${id}/review`, { hidden }),
  };
}
