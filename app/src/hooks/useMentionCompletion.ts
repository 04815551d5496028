import type { Participant } from '@meeting/core';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { ComposerKey } from '@/platform/keys';
import { completesTo, readMentionQuery } from '@/utils/mentionQuery';
import { useActiveParticipants, useRoom } from './useRoom';

const MOST_OFFERED = 5;

interface MentionCompletion {
  candidates: Participant[];
  highlighted: Participant | undefined;
  complete: (participant: Participant) => void;
  /** Returns whether it used the key. */
  handleKey: (key: ComposerKey) => boolean;
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
}

export function useMentionCompletion(
  text: string,
  setText: (text: string) => void,
): MentionCompletion {
  const me = useRoom((copy) => copy.me);
  const participants = useActiveParticipants();
  // Counted from the end, the caret stays right while typing, before its own event arrives.
  const [afterCaret, setAfterCaret] = useState(0);
  const [placedIn, setPlacedIn] = useState(text || null);
  const [dismissedIn, setDismissedIn] = useState<string | null>(null);
  const [choice, setChoice] = useState(0);

  const caret = Math.max(0, text.length - afterCaret);
  const query = text === dismissedIn ? null : readMentionQuery(text.slice(0, caret));
  const candidates = participants
    .filter(({ id, name }) => query !== null && id !== me && completesTo(query, name))
    .slice(0, MOST_OFFERED);
  const highlighted = candidates[choice] ?? candidates[0];

  const complete = ({ name }: Participant): void => {
    const completed = `${text.slice(0, caret - (query?.length ?? 0))}${name} ${text.slice(caret)}`;
    setText(completed);
    setPlacedIn(completed);
    setDismissedIn(completed);
    setChoice(0);
  };

  return {
    candidates,
    highlighted,
    complete,
    handleKey(key) {
      if (!highlighted) return false;
      const step = (by: number): void =>
        setChoice((candidates.indexOf(highlighted) + by + candidates.length) % candidates.length);
      if (key === 'up') step(-1);
      else if (key === 'down') step(1);
      else if (key === 'escape') setDismissedIn(text);
      else complete(highlighted);
      return true;
    },
    inputProps: {
      // The caret would otherwise go to the start of a draft, and the end of a replaced text.
      selection: text === placedIn ? { start: caret, end: caret } : undefined,
      onSelectionChange({ nativeEvent: { selection } }) {
        setAfterCaret(Math.max(0, text.length - selection.end));
        setPlacedIn(null);
      },
    },
  };
}
