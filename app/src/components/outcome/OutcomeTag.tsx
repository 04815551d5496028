import type { MarkedMessage } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '@/components/controls';
import { useParticipant } from '@/hooks/useRoom';
import type { Task } from '@/hooks/useTask';
import { OutcomeFacts } from './OutcomeFacts';
import { OutcomeMark } from './OutcomeMark';

export function OutcomeTag({ message, task }: { message: MarkedMessage; task: Task }): ReactNode {
  const { t } = useTranslation();
  const { outcome } = message;
  const assignee = useParticipant(outcome.assigneeParticipantId)?.name ?? '';
  const marker = useParticipant(outcome.markedBy)?.name ?? '';
  return (
    <Row gap={6} style={styles.tag}>
      <OutcomeMark message={message} task={task} />
      <Row wrap fill style={styles.words}>
        <Text variant="tag" colour={outcome.type}>
          {outcome.type === 'action'
            ? t('outcome.assignedTo', { name: assignee })
            : t('outcome.decision')}
        </Text>
        <OutcomeFacts outcome={outcome} after={t('outcome.markedBy', { name: marker })} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: 4, alignItems: 'flex-start' },
  words: { rowGap: 0 },
});
