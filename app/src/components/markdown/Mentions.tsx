import { findMentions } from '@meeting/core';
import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { useRoom } from '@/hooks/useRoom';
import { FACES, themedStyles } from '@/theme';

/** Text in which participants' names stand out, and mine most of all. */
export function Mentions({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const participants = useRoom((copy) => copy.participants);
  const me = useRoom((copy) => copy.me);
  const myName = participants.find(({ id }) => id === me)?.name.toLowerCase();
  const mentions = findMentions(
    text,
    participants.map(({ name }) => name),
  );
  return (
    <>
      {mentions.map(({ start, end, name }, index) => {
        const mine = name.toLowerCase() === myName;
        return (
          <Fragment key={start}>
            {text.slice(mentions[index - 1]?.end, start)}
            <Text
              testID={mine ? 'mention-of-me' : undefined}
              style={mine ? styles.me : styles.other}
            >
              {text.slice(start, end)}
            </Text>
          </Fragment>
        );
      })}
      {text.slice(mentions.at(-1)?.end)}
    </>
  );
}

const useStyles = themedStyles(({ glow }) => ({
  other: FACES.regular,
  me: { ...FACES.strong, borderRadius: 4, paddingHorizontal: 2, backgroundColor: glow },
}));
