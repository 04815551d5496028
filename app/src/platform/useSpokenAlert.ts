import { useEffect } from 'react';
import { announce } from './announce';

/** Says a text as it appears. VoiceOver and TalkBack pass over an `alert` role in silence. */
export function useSpokenAlert(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
