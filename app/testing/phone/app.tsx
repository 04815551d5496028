import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { SWRConfig } from 'swr';
import { App } from '@/App';
// Loaded ahead, as on a phone's single bundle, so that no wait includes compiling it.
import '@/navigation/Workspace';
import { useLinks } from '@/stores/links';
import { usePreferences } from '@/stores/preferences';
import { setServerUrl, signIn, signOut } from '@/stores/session';
import { meeting } from '../../../server/testing/meeting';
import { startServerProcess, type ServerProcess } from '../../../server/testing/process';
import { system, type SystemOptions } from './system';
import { fill, find, tap } from './user';

/** A real server for one test file. Its members are there once the first test starts. */
export function serverForFile(env: () => Record<string, string> = () => ({})) {
  const server = {} as ServerProcess;
  beforeAll(async () => Object.assign(server, await startServerProcess({ env: env() })));
  afterAll(() => server.dispose());
  return server;
}

// SWR never clears this timer, which would keep Jest's worker alive after the last test.
SWRConfig.defaultValue.loadingTimeout = 0;

let running;

function closeApp() {
  running?.unmount();
  running = undefined;
}

/** Starts the app, or closes and starts it again, on what the phone has stored. */
export function launchApp(options: SystemOptions = {}) {
  closeApp();
  system.reset(options);
  running = render(<App />);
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

export const seeRoom = (title: string) => find('heading', title);

export async function openRoom(title: string) {
  await tap(new RegExp(`^${title}`), 'link');
  await seeRoom(title);
}

/** The list counts frames until its rows have sizes, which here they get only when a test looks. */
const LATE_LAYOUT = /^LegendList bootstrap initial scroll aborted/;

const complaints = [];

beforeEach(() => {
  // Sockets and timers update the screens at moments of their own, which no `act` can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
});

afterEach(async () => {
  closeApp();
  await signOut();
  for (const store of [useLinks, usePreferences]) store.setState(store.getInitialState());
  await AsyncStorage.clear();
  jest.clearAllMocks();
  expect(complaints.splice(0).filter((text) => !LATE_LAYOUT.test(text))).toEqual([]);
});
