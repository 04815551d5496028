import { isMarked, type Message } from '@meeting/core';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText, Icon, Row, Text } from '@/components/controls';
import { InkContext } from '@/components/markdown/Prose';
import { MessageText } from '@/components/markdown/MessageText';
import { OutcomeTag } from '@/components/outcome/OutcomeTag';
import { Proposal } from '@/components/outcome/Proposal';
import { useRoomSheet } from '@/components/room/RoomScope';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMarkingTask } from '@/hooks/useMarking';
import { useRoom } from '@/hooks/useRoom';
import { useWithheldText } from '@/hooks/useWithheldText';
import type { Point } from '@/stores/sheet';
import { RADIUS, themedStyles } from '@/theme';
import { plainText } from '@/utils/markdown';
import { Byline } from './Byline';
import { Fold } from './Fold';
import { MessageMenu } from './MessageMenu';
import { MessageSurface } from './MessageSurface';
import { MessageTools } from './MessageTools';
import { SystemLine } from './SystemLine';

interface Props {
  message: Message;
  pending?: boolean;
  highlighted?: boolean;
  /** Given in a filtered list, where a summary cuts the text short and the row leads to its context. */
  onOpen?: (messageId: string) => void;
}

function SpokenMessage({ message, pending, highlighted, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outcome } = message;
  const inBubble = useRoom(({ me }) => me === message.participantId) && !outcome;
  const offline = useIsOffline();
  const openSheet = useRoomSheet();
  const task = useMarkingTask(message);
  const [attended, setAttended] = useState(false);

  const ink = inBubble ? 'onInverse' : 'text';
  const showInContext = onOpen && (() => onOpen(message.id));
  const openMenu = (at?: Point): void =>
    openSheet(<MessageMenu opened={message} onShowInContext={showInContext} />, at);
  const onMenu = pending ? undefined : openMenu;
  const showsTools = (attended && !pending) || task.waitingFor === 'decision';
  const waiting = offline ? t('message.pending') : t('message.sending');

  return (
    <MessageSurface
      onMenu={onMenu}
      onPress={showInContext}
      onAttention={setAttended}
      style={[
        styles.row,
        outcome && [styles.panel, styles[outcome.done ? 'done' : outcome.type]],
        highlighted && styles.highlighted,
      ]}
    >
      <Row aria-current={highlighted} style={inBubble && styles.fromRight}>
        <Byline
          message={message}
          note={pending ? waiting : undefined}
          dated={Boolean(onOpen)}
          onMenu={onMenu}
        />
        {showsTools && <MessageTools message={message} task={task} onMenu={openMenu} />}
      </Row>
      {onOpen && outcome?.summary ? (
        <Text variant="detail" colour="quiet" numberOfLines={1}>
          {plainText(message.body)}
        </Text>
      ) : (
        <View style={inBubble && [styles.bubble, pending && styles.pending]}>
          <InkContext value={ink}>
            <Fold colour={ink}>
              <MessageText body={message.body} />
            </Fold>
          </InkContext>
        </View>
      )}
      {isMarked(message) && <OutcomeTag message={message} task={task} />}
      {!outcome && message.proposes && (
        <Proposal message={message} type={message.proposes} task={task} />
      )}
      <ErrorText>{task.error}</ErrorText>
    </MessageSurface>
  );
}

export const MessageRow = memo(function MessageRow(props: Props): ReactNode {
  const styles = useStyles();
  const { system, body } = props.message;
  const withheld = useWithheldText(props.message);
  if (system) return <SystemLine note={system} english={body} />;
  if (withheld === null) return <SpokenMessage {...props} />;
  return (
    <Row role="article" style={[styles.row, styles.withheld]}>
      <Icon name="eye-off-outline" size={16} colour="quiet" />
      <Text variant="detail" colour="quiet">
        {withheld}
      </Text>
    </Row>
  );
});

const useStyles = themedStyles(({ panel, line, accent, decisionEdge, raised, inverse, quiet }) => ({
  row: { gap: 2, paddingHorizontal: 10, paddingVertical: 8, borderRadius: RADIUS.control },
  panel: {
    marginVertical: 4,
    paddingLeft: 12,
    paddingVertical: 10,
    borderLeftWidth: 4,
    backgroundColor: panel,
  },
  decision: { borderColor: decisionEdge },
  action: { borderColor: accent },
  done: { borderColor: line },
  // Grey, since orange would pass for an action item.
  highlighted: { backgroundColor: raised, boxShadow: `inset 0 0 0 1px ${quiet}` },
  fromRight: { flexDirection: 'row-reverse' },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: 2,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.bubble,
    borderBottomRightRadius: 6,
    backgroundColor: inverse,
  },
  withheld: { columnGap: 8 },
  pending: { backgroundColor: quiet },
}));
