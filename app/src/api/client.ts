import { createAccountApi, type AccountApi } from './account';
import type { Send } from './http';
import { createMessagesApi, type MessagesApi } from './messages';
import { createRoomsApi, type RoomsApi } from './rooms';

export type Api = AccountApi & RoomsApi & MessagesApi;

export function createApi(send: Send): Api {
  return { ...createAccountApi(send), ...createRoomsApi(send), ...createMessagesApi(send) };
}
