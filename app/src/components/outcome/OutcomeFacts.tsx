import type { Outcome } from '@meeting/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/controls';
import { useDates, useToday } from '@/hooks/useDates';
import { useParticipant } from '@/hooks/useRoom';
import { isOverdue } from '@/utils/outcomes';

interface Props {
  outcome: Outcome;
  before?: string;
  after?: string;
}

/** When an action is due and what is amiss with it, on one line between two other facts. */
export function OutcomeFacts({ outcome, before, after }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { dueDate, done } = outcome;
  const overdue = isOverdue(outcome, useToday());
  const assignee = useParticipant(outcome.assigneeParticipantId);
  const orphaned = !done && assignee !== undefined && assignee.state !== 'active';

  const facts = [
    { text: before },
    { text: orphaned && t('outcome.orphaned'), urgent: true },
    {
      text: dueDate && overdue && t('outcome.overdue', { date: dates.date(dueDate) }),
      urgent: true,
    },
    { text: dueDate && !overdue && t('outcome.due', { date: dates.weekdayDate(dueDate) }) },
    { text: done && t('outcome.done') },
    { text: after },
  ].filter(({ text }) => text);

  if (facts.length === 0) return null;
  return (
    <Text variant="small" colour="quiet">
      {facts.map(({ text, urgent }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {urgent ? (
            <Text variant="small" colour="danger">
              {text}
            </Text>
          ) : (
            text
          )}
        </Fragment>
      ))}
    </Text>
  );
}
