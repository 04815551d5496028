import type { Invite } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Hint, Section } from '@/components/controls';
import { Fetched } from '@/components/frame/Fetched';
import { Page } from '@/components/frame/Page';
import { AgentInvite } from '@/components/invites/AgentInvite';
import { OpenInvites } from '@/components/invites/OpenInvites';
import { PeopleInvite } from '@/components/invites/PeopleInvite';
import { VoidedInvites } from '@/components/invites/VoidedInvites';
import { useRoomSheet } from '@/components/room/RoomScope';
import { Confirm } from '@/components/sheet';
import { useInvites } from '@/hooks/useInvites';
import { useRoomId } from '@/hooks/useRoom';
import { api } from '@/stores/session';

export function InvitesScreen(): ReactNode {
  const { t } = useTranslation();
  const roomId = useRoomId();
  const request = useInvites();
  const openSheet = useRoomSheet();

  const add = (invite: Invite): Promise<unknown> =>
    request.mutate((invites = []) => [...invites, invite]);
  const revoke = ({ id }: Invite): Promise<unknown> =>
    api.revokeInvite(roomId, id).then(() => request.mutate());
  const rotate = (): Promise<unknown> => api.rotateInvites(roomId).then(() => request.mutate([]));
  const askToRotate = (): void =>
    openSheet(
      <Confirm
        danger
        title={t('invites.rotateTitle')}
        body={t('invites.rotateHint')}
        label={t('invites.rotate')}
        onConfirm={rotate}
      >
        <VoidedInvites />
      </Confirm>,
    );

  return (
    <Page title={t('invites.title')}>
      <Section title={t('invites.people')}>
        <PeopleInvite openInvites={request.data} onCreated={add} />
      </Section>
      <Section title={t('invites.agents')}>
        <AgentInvite />
      </Section>
      <Section title={t('invites.open')} gap={0}>
        <Fetched request={request}>
          {(invites) => <OpenInvites invites={invites} onRevoke={revoke} />}
        </Fetched>
      </Section>
      <Column>
        <Button
          icon="refresh-outline"
          colour="danger"
          label={t('invites.rotate')}
          onPress={askToRotate}
        />
        <Hint>{t('invites.rotateHint')}</Hint>
      </Column>
    </Page>
  );
}
