import { TEXT_RULES, countCharacters, findTextProblem } from '@meeting/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { ErrorText, Icon, Input, Row, Text, Touchable } from '@/components/controls';
import { useAutoFocus } from '@/hooks/useAutoFocus';
import { useLayout } from '@/hooks/useLayout';
import { useMentionCompletion } from '@/hooks/useMentionCompletion';
import { useIsLive, useRoomId } from '@/hooks/useRoom';
import { useTextProblem } from '@/hooks/useTextField';
import { readComposerKey } from '@/platform/keys';
import { sync, useSync } from '@/stores/sync';
import { RADIUS, SIZE, TYPE, themedStyles } from '@/theme';
import { MentionList } from './MentionList';

const { max: LIMIT } = TEXT_RULES.body;
const COUNTED_FROM = LIMIT * 0.9;

export function Composer({ onSent }: { onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const roomId = useRoomId();
  const live = useIsLive();
  const { cramped } = useLayout();
  const text = useSync(({ drafts }) => drafts[roomId] ?? '');
  const input = useRef<TextInput>(null);
  const autoFocus = useAutoFocus();
  const [focused, setFocused] = useState(false);

  const setText = (typed: string): void => {
    sync.saveDraft(roomId, typed);
    if (typed !== '') sync.signalTyping(roomId);
  };
  const mentions = useMentionCompletion(text, setText);
  const problem = useTextProblem('body', text, false);
  const count = countCharacters(text);
  const ready = live && findTextProblem('body', text) === null;

  const send = (): void => {
    if (!ready) return;
    sync.send(roomId, text);
    input.current?.focus();
    onSent();
  };

  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    const key = readComposerKey(event);
    if (key === null) return;
    if (mentions.handleKey(key)) return event.preventDefault();
    if (key !== 'enter') return;
    event.preventDefault();
    send();
  };

  return (
    <View>
      {live && (
        <MentionList
          candidates={mentions.candidates}
          highlighted={mentions.highlighted}
          onChoose={(participant) => {
            mentions.complete(participant);
            input.current?.focus();
          }}
        />
      )}
      <Row gap={0} style={[styles.pill, focused && styles.focused, !live && styles.off]}>
        <View style={styles.box}>
          {/* An unseen copy sets the height, so the field grows alike on every platform. */}
          <Text
            aria-hidden
            style={[styles.text, styles.mirror]}
          >{`${text.slice(0, 2000)}\u200B`}</Text>
          <Input
            ref={input}
            multiline
            aria-label={t('composer.placeholder')}
            aria-disabled={!live}
            placeholder={cramped ? t('composer.shortPlaceholder') : t('composer.placeholder')}
            readOnly={!live}
            autoFocus={autoFocus}
            value={text}
            onChangeText={setText}
            onKeyPress={onKeyPress}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.text, styles.input]}
            {...mentions.inputProps}
          />
        </View>
        <Touchable
          aria-label={t('composer.send')}
          disabled={!ready}
          onPress={send}
          style={styles.send}
        >
          <View style={[styles.disc, ready && styles.filled]}>
            <Icon name="arrow-up" colour={ready ? 'onInverse' : 'text'} />
          </View>
        </Touchable>
      </Row>
      {(problem !== null || count >= COUNTED_FROM) && (
        <Row style={styles.count}>
          <ErrorText>{problem}</ErrorText>
          <Text variant="small" colour={problem ? 'danger' : 'quiet'}>{`${count} / ${LIMIT}`}</Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ outline, quiet, line, panel, raised, inverse }) => ({
  pill: { alignItems: 'flex-end', borderWidth: 2, borderColor: outline, borderRadius: RADIUS.pill },
  focused: { borderColor: quiet },
  off: { borderColor: line, backgroundColor: panel },
  box: { flex: 1, maxHeight: 188, overflow: 'hidden' },
  text: {
    ...TYPE.label,
    lineHeight: TYPE.body.lineHeight,
    paddingLeft: 16,
    paddingRight: 4,
    paddingTop: 10,
    paddingBottom: 10,
  },
  mirror: { opacity: 0, userSelect: 'none' },
  // The pill's border shows the focus.
  input: { ...StyleSheet.absoluteFill, height: '100%', outlineWidth: 0, textAlignVertical: 'top' },
  send: { width: SIZE.target, justifyContent: 'center', borderRadius: RADIUS.pill },
  disc: { padding: 6, borderRadius: RADIUS.pill, backgroundColor: raised },
  filled: { backgroundColor: inverse },
  count: { justifyContent: 'flex-end', paddingTop: 4, paddingHorizontal: 16 },
}));
