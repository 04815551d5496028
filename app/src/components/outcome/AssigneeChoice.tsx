import { foldText } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, Field, Hint } from '@/components/controls';
import { AGENT_ICON } from '@/components/participants/KindBadge';
import { useActiveParticipants, useRoom } from '@/hooks/useRoom';

/** In a room with more participants than this, a search finds the rest. */
const MOST_SHOWN = 8;

interface Props {
  value: string | undefined;
  onChange: (participantId: string) => void;
  error: string | null;
}

export function AssigneeChoice({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useRoom((copy) => copy.me);
  const everyone = useActiveParticipants();
  const [search, setSearch] = useState('');

  const found = everyone
    .filter(({ name }) => foldText(name).includes(foldText(search)))
    .sort((a, b) => Number(b.id === me) - Number(a.id === me))
    .slice(0, MOST_SHOWN);
  const chosen = everyone.find(({ id }) => id === value);
  const shown = chosen && !found.includes(chosen) ? [chosen, ...found] : found;

  return (
    <Choice
      label={t('outcome.assignee')}
      options={shown.map(({ id, name, kind }) => ({
        value: id,
        label: id === me ? t('common.you') : name,
        icon: kind === 'agent' ? AGENT_ICON : undefined,
      }))}
      value={value}
      onChange={onChange}
      error={error}
      lead={
        everyone.length > MOST_SHOWN && (
          <>
            <Field
              unlabelled
              label={t('outcome.search')}
              placeholder={t('outcome.search')}
              autoCorrect={false}
              value={search}
              onChangeText={setSearch}
            />
            {found.length === 0 && <Hint>{t('outcome.noMatch')}</Hint>}
          </>
        )
      }
    />
  );
}
