import { OUTCOME_TYPES, type Message, type OutcomeType } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choice, ErrorText, Field, Notice } from '@/components/controls';
import { Sheet } from '@/components/sheet';
import { useLiveOutcome, useMarking } from '@/hooks/useMarking';
import { useReadOnlyReason } from '@/hooks/useReadOnly';
import { useActiveParticipants } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { useTextField } from '@/hooks/useTextField';
import { closeSheet } from '@/stores/sheet';
import { plainText } from '@/utils/markdown';
import { AssigneeChoice } from './AssigneeChoice';
import { DueDateChoice, type DueDateDraft } from './DueDateChoice';
import { OUTCOME_LOOK } from './look';

interface Props {
  message: Message;
  /** Unset, the outcome keeps its type. */
  initialType?: OutcomeType;
}

interface Draft {
  type: OutcomeType;
  chosenId: string | undefined;
  dueDate: DueDateDraft;
}

export function OutcomeSheet({ message, initialType }: Props): ReactNode {
  const { t } = useTranslation();
  const live = useLiveOutcome(message);
  // If someone clears it, the form keeps what it last was.
  const [outcome, setOutcome] = useState(message.outcome);
  if (live && live !== outcome) setOutcome(live);
  const { mark } = useMarking({ ...message, outcome: live });
  const proposerId = message.proposes === 'action' ? message.participantId : undefined;
  // What I leave alone follows others' changes, so that Save doesn't undo them.
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const edit = (change: Partial<Draft>): void => setEdits((before) => ({ ...before, ...change }));
  const { type, chosenId, dueDate }: Draft = {
    type: initialType ?? outcome?.type ?? 'action',
    chosenId: outcome?.assigneeParticipantId ?? proposerId,
    dueDate: outcome?.dueDate ?? null,
    ...edits,
  };
  const [tried, setTried] = useState(false);
  const { check, ...summary } = useTextField('summary', {
    initial: outcome?.summary ?? '',
    optional: true,
  });
  const readOnly = useReadOnlyReason();
  const task = useTask();
  // Someone who has gone, even while this sheet is open, can't take the action.
  const assigneeId = useActiveParticipants().find((participant) => participant.id === chosenId)?.id;
  const lacksAssignee = type === 'action' && assigneeId === undefined;
  const halfTypedDate = type === 'action' && dueDate === undefined;

  const save = (): void => {
    if (readOnly) return;
    setTried(true);
    if (!check() || lacksAssignee || halfTypedDate) return;
    const action = type === 'action' && { assigneeParticipantId: assigneeId, dueDate };
    const input = { type, summary: summary.value.trim() || null, ...action };
    task.run(() => mark(input), { onDone: closeSheet });
  };

  return (
    <Sheet
      title={message.outcome ? t('outcome.edit') : t(`outcome.mark.${type}`)}
      quote={plainText(message.body)}
      unsaved={summary.value !== (outcome?.summary ?? '')}
    >
      {message.outcome && (
        <Choice
          label={t('outcome.type')}
          options={OUTCOME_TYPES.map((value) => ({
            value,
            label: t(`outcome.${value}`),
            icon: OUTCOME_LOOK[value].icon,
          }))}
          value={type}
          onChange={(chosen) => edit({ type: chosen })}
        />
      )}
      {type === 'action' && (
        <>
          <AssigneeChoice
            value={assigneeId}
            onChange={(chosen) => edit({ chosenId: chosen })}
            error={tried && lacksAssignee ? t('outcome.assigneeProblem') : null}
          />
          <DueDateChoice
            value={dueDate}
            onChange={(chosen) => edit({ dueDate: chosen })}
            error={tried && halfTypedDate ? t('outcome.dateProblem') : null}
          />
        </>
      )}
      <Field
        label={t('outcome.summary')}
        placeholder={t('outcome.summaryPlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={save}
        {...summary}
      />
      {outcome && !live && <Notice text={t('outcome.clearedMeanwhile')} />}
      <ErrorText>{readOnly ?? task.error}</ErrorText>
      <Button
        variant="main"
        label={t('common.save')}
        busy={task.busy}
        disabled={readOnly !== null}
        onPress={save}
      />
    </Sheet>
  );
}
