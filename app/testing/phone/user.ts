import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal } from 'react-native';
import { onAndroid, system } from './system';

type Name = string | RegExp;

const LIST_FRAME = { x: 0, y: 0, width: 390, height: 2000 };
const ROW_FRAME = { ...LIST_FRAME, height: 72 };
const laidOut = new WeakSet();

/** Jest lays nothing out, and a virtual list takes no touch until it and its rows have sizes. */
function layOutLists() {
  for (const list of screen.UNSAFE_root.findAll((node) => node.type === 'RCTScrollView')) {
    for (const view of list.findAll((node) => isText(node.type) && node.props.onLayout)) {
      if (laidOut.has(view)) continue;
      laidOut.add(view);
      const layout = view === list ? LIST_FRAME : ROW_FRAME;
      act(() => void view.props.onLayout({ nativeEvent: { layout }, persist() {} }));
    }
  }
}

const isText = (child: unknown) => typeof child === 'string';

/** Strings outside any `Text`, which a phone refuses to draw and the test renderer lets pass. */
function bareStrings(node = screen.toJSON()) {
  if (isText(node)) return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) =>
    bareStrings(child),
  );
}

export const eventually = <Found>(probe: () => Found) =>
  waitFor(
    () => {
      layOutLists();
      const found = probe();
      expect(bareStrings()).toEqual([]);
      return found;
    },
    // This only catches a hang: a busy machine must not fail a test.
    { timeout: 60_000, interval: 20 },
  ).catch((error) => Promise.reject(describeScreen(error)));

function describeScreen(error: Error) {
  const texts = screen.queryAllByText(/\S/).map((node) => node.children.filter(isText).join(''));
  return new Error(`${error.message.split('\n\n')[0]}\n\nOn screen: ${texts.join(' | ')}`);
}

export const see = (text: Name) => eventually(() => screen.getAllByText(text)[0]);

export const seeNo = (text: Name) =>
  eventually(() => expect(screen.queryAllByText(text)).toHaveLength(0));

export const find = (role: string, name: Name, state?: object) =>
  eventually(() => screen.getByRole(role, { name, ...state }));

export async function tap(name: Name, role = 'button') {
  fireEvent.press(await find(role, name, { disabled: false }), { nativeEvent: {} });
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await eventually(() => screen.getByLabelText(label)), text);
}

/** A text, once no view around it turns touches away. */
export const touchable = (text: Name) =>
  eventually(() => {
    const [found] = screen.getAllByText(text);
    for (let view = found; view; view = view.parent) {
      expect(view.props.pointerEvents).not.toBe('none');
    }
    return found;
  });

/** With a real finger's events, which go to the nearest view that takes touches. */
export async function longPress(text: Name) {
  await userEvent.longPress(await touchable(text), { duration: 550 });
}

/** Android's Back key, which an open modal takes for itself; on iOS, the button on screen. */
export async function goBack() {
  const sheet = screen.UNSAFE_queryByType(Modal);
  if (!onAndroid) await tap(sheet ? 'Close' : 'Back');
  else if (sheet) fireEvent(sheet, 'requestClose');
  else expect(system.pressAndroidBack()).toBe(false);
}

/** Exports the room on screen, and answers the file that the share sheet was given. */
export async function shareExport() {
  shareAsync.mockClear();
  await tap('Room menu');
  await tap('Export');
  await tap('Share / Save');
  await eventually(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.lastCall[0]);
}
