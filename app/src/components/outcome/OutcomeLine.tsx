import { outcomeText, type MarkedMessage } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, ErrorText, Row, Text, Touchable } from '@/components/controls';
import { useMarkingTask } from '@/hooks/useMarking';
import { useParticipant } from '@/hooks/useRoom';
import { useWithheldText } from '@/hooks/useWithheldText';
import { plainText } from '@/utils/markdown';
import { shownName } from '@/utils/names';
import { MARK_SIZE } from './look';
import { OutcomeFacts } from './OutcomeFacts';
import { OutcomeMark } from './OutcomeMark';

interface Props {
  message: MarkedMessage;
  onOpen: (messageId: string) => void;
  /** Shown in place of the mark, whose box would write to the room. */
  icon?: ReactNode;
  /** Under a heading that names the assignee. */
  unnamed?: boolean;
}

/** An outcome in brief, for the side pane and the assistant. */
export function OutcomeLine({ message, onOpen, icon, unnamed }: Props): ReactNode {
  const { t } = useTranslation();
  const withheld = useWithheldText(message);
  const assignee = useParticipant(message.outcome.assigneeParticipantId);
  const task = useMarkingTask(message);
  return (
    <Row gap={4} style={styles.line}>
      <View style={styles.mark}>
        {withheld === null && (icon ?? <OutcomeMark message={message} task={task} />)}
      </View>
      <Touchable onPress={() => onOpen(message.id)} style={styles.words}>
        <Column gap={0} fill>
          <Text variant="detail" colour={withheld ? 'quiet' : 'text'} numberOfLines={3}>
            {withheld ?? plainText(outcomeText(message))}
          </Text>
          <OutcomeFacts
            outcome={message.outcome}
            before={unnamed ? undefined : shownName(assignee, t)}
          />
          <ErrorText>{task.error}</ErrorText>
        </Column>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  mark: { zIndex: 1, width: MARK_SIZE, marginTop: 13 },
  words: { flex: 1, paddingHorizontal: 6, paddingVertical: 12, marginBottom: -8 },
});
