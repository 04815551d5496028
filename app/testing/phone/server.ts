import { setServerUrl, signIn } from '@/stores/session';
import { meeting } from '../../../server/testing/meeting';
import { startServerProcess, type ServerProcess } from '../../../server/testing/process';
import { fill, tap } from './user';

/** A real server for one test file. Its members are there once the first test starts. */
export function serverForFile(env = async (): Promise<Record<string, string>> => ({})) {
  const server = {} as ServerProcess;
  beforeAll(async () => Object.assign(server, await startServerProcess({ env: await env() })));
  afterAll(() => server.dispose());
  return server;
}

/** The code that the server prints for an address once `ask` has run. */
const codeFor = async (server: ServerProcess, email: string, ask: () => Promise<unknown>) =>
  (await server.signInMail(email, ask)).code;

/** A first sign-in, through the screens. */
export async function signUp(server: ServerProcess, email: string, name: string) {
  await fill('E-mail address', email);
  await fill('Code', await codeFor(server, email, () => tap('Send code')));
  await tap('Sign in');
  await fill('Display name', name);
  await tap('Continue');
}

/** A room on the server, whose member is signed in on this phone. */
export async function memberOfRoom(server: ServerProcess, title?: string) {
  const room = await meeting(server, 1, title);
  const { email } = room.members[0];
  const code = await codeFor(server, email, () =>
    server.call('POST', '/auth/code', { body: { email } }),
  );
  setServerUrl(server.url);
  await signIn({ email, code });
  return room;
}
