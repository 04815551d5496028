import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { Button, ErrorText, Hint, ListRow, Section, Text } from '@/components/controls';
import { Fetched } from '@/components/frame/Fetched';
import { useTask } from '@/hooks/useTask';
import { api } from '@/stores/session';
import { sync } from '@/stores/sync';

export function BlockedList(): ReactNode {
  const { t } = useTranslation();
  const request = useSWR('blocks', () => api.listBlocks());
  const task = useTask();
  const unblock = (participantId: string): void =>
    task.run(() => sync.setBlocked(participantId, false).then(() => request.mutate()), {
      name: participantId,
    });
  return (
    <Section title={t('settings.blocked')} gap={0}>
      <Fetched request={request}>
        {(blocks) =>
          blocks.length === 0 ? (
            <Hint>{t('settings.noneBlocked')}</Hint>
          ) : (
            blocks.map(({ participantId, name }) => (
              <ListRow
                key={participantId}
                buttons={
                  <Button
                    variant="plain"
                    label={t('participants.unblock')}
                    aria-label={t('participants.unblockNamed', { name })}
                    busy={task.waitingFor === participantId}
                    onPress={() => unblock(participantId)}
                  />
                }
              >
                <Text variant="label">{name}</Text>
              </ListRow>
            ))
          )
        }
      </Fetched>
      <ErrorText>{task.error}</ErrorText>
    </Section>
  );
}
