import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

export interface Point {
  x: number;
  y: number;
}

/** Where a press landed. A press by the keyboard landed nowhere. */
export const pointOf = ({
  nativeEvent: { pageX, pageY },
}: GestureResponderEvent): Point | undefined => (pageX ? { x: pageX, y: pageY } : undefined);

export interface OpenSheet {
  id: number;
  content: ReactNode;
  /** Where a menu opens on a wide screen. */
  at?: Point;
  /** Holds typed text, which a stray tap beside it must not throw away. */
  unsaved?: boolean;
  /** Someone has tried to leave that text. */
  asking?: boolean;
}

// One sheet at a time, owned by no list row: it outlives scrolling, and iOS can't swap two modals.
export const useSheet = create<{ sheet: OpenSheet | null }>(() => ({ sheet: null }));

let opened = 0;

export function openSheet(content: ReactNode, at?: Point): void {
  useSheet.setState({ sheet: { id: ++opened, content, at } });
}

export function markSheetUnsaved(unsaved: boolean): void {
  useSheet.setState(({ sheet }) => ({ sheet: sheet && { ...sheet, unsaved } }));
}

/** Such a sheet outlives a change of screen, and keeps the focus. */
export const useSheetIsUnsaved = (): boolean => useSheet(({ sheet }) => sheet?.unsaved ?? false);

export function closeSheet(): void {
  useSheet.setState({ sheet: null });
}

/** For Escape, Back and a change of screen: a sheet that holds typed text stays, and asks. */
export function dismissSheet(): void {
  useSheet.setState(({ sheet }) => ({ sheet: sheet?.unsaved ? { ...sheet, asking: true } : null }));
}
