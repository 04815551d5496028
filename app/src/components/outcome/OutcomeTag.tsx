import type { MarkedMessage } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components/controls';
import { useParticipant, useRoom } from '@/hooks/useRoom';
import type { Task } from '@/hooks/useTask';
import { shownName } from '@/utils/names';
import { OutcomeFacts } from './OutcomeFacts';
import { OutcomeMark } from './OutcomeMark';

/** The summary stands here, since it is the marker's wording and not the author's. */
export function OutcomeTag({ message, task }: { message: MarkedMessage; task: Task }): ReactNode {
  const { t } = useTranslation();
  const { outcome } = message;
  const me = useRoom((copy) => copy.me);
  const assignee = useParticipant(outcome.assigneeParticipantId);
  const marker = useParticipant(outcome.markedBy);
  const name = assignee?.id === me ? t('common.you') : shownName(assignee, t);
  const markedBy =
    marker?.id === me
      ? t('outcome.markedByMe')
      : t('outcome.markedBy', { name: shownName(marker, t) });
  return (
    <Row gap={6} style={styles.tag}>
      <OutcomeMark message={message} task={task} />
      <Column gap={2} fill>
        {outcome.summary && (
          <Text variant="label" colour={outcome.done ? 'quiet' : 'text'}>
            {outcome.summary}
          </Text>
        )}
        <Row wrap style={styles.words}>
          <Text variant="tag" colour={outcome.done ? 'quiet' : outcome.type} numberOfLines={2}>
            {outcome.type === 'action' ? t('outcome.assignedTo', { name }) : t('outcome.decision')}
          </Text>
          <OutcomeFacts outcome={outcome} after={markedBy} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: 4, alignItems: 'flex-start' },
  words: { rowGap: 0 },
});
