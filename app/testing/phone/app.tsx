import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { SWRConfig } from 'swr';
import { App } from '@/App';
// Loaded ahead, as on a phone's single bundle, so that no wait includes compiling it.
import '@/navigation/Workspace';
import { useLinks } from '@/stores/links';
import { usePreferences } from '@/stores/preferences';
import { signOut } from '@/stores/session';
import { system, type SystemOptions } from './system';
import { find, tap } from './user';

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

export const seeRoom = (title: string) => find('heading', title);

/** Starts the app, and opens a room from the list. */
export async function launchInto({ title }: { title: string }, options?: SystemOptions) {
  launchApp(options);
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
