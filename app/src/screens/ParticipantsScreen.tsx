import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Hint, Section } from '@/components/controls';
import { Page } from '@/components/frame/Page';
import { LeaveSheet } from '@/components/participants/LeaveSheet';
import { ParticipantRow } from '@/components/participants/ParticipantRow';
import { useRoomSheet } from '@/components/room/RoomScope';
import { useIsHost, useRoom } from '@/hooks/useRoom';

export function ParticipantsScreen(): ReactNode {
  const { t } = useTranslation();
  const participants = useRoom((copy) => copy.participants);
  const isHost = useIsHost();
  const openSheet = useRoomSheet();
  const groups = [
    {
      title: t('participants.current'),
      members: participants.filter(({ state }) => state === 'active'),
    },
    {
      title: t('participants.former'),
      // An agent whose token was voided before it connected was never here.
      members: participants.filter(({ state, invited }) => state !== 'active' && !invited),
    },
  ].filter(({ members }) => members.length > 0);
  return (
    <Page title={t('participants.title')}>
      {groups.map(({ title, members }) => (
        <Section key={title} title={title} gap={0}>
          {members.map((participant) => (
            <ParticipantRow key={participant.id} participant={participant} />
          ))}
        </Section>
      ))}
      <Hint>{t('participants.agentsRead')}</Hint>
      {!isHost && (
        <Button
          icon="exit-outline"
          colour="danger"
          label={t('room.leave')}
          onPress={() => openSheet(<LeaveSheet />)}
        />
      )}
    </Page>
  );
}
