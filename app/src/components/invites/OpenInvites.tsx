import type { Invite } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Hint, ListRow, Text } from '@/components/controls';
import { Confirm } from '@/components/sheet';
import { openSheet } from '@/stores/sheet';
import { useInviteWording } from './useInviteWording';

interface Props {
  invites: Invite[];
  onRevoke: (invite: Invite) => Promise<unknown>;
}

export function OpenInvites({ invites, onRevoke }: Props): ReactNode {
  const { t } = useTranslation();
  const word = useInviteWording();
  if (invites.length === 0) return <Hint>{t('invites.noneOpen')}</Hint>;

  const askToRevoke = (invite: Invite): void =>
    openSheet(
      <Confirm
        danger
        title={t('invites.revokeTitle')}
        body={t('invites.revokeBody')}
        label={t('invites.revoke')}
        onConfirm={() => onRevoke(invite)}
      />,
    );

  return invites.map((invite) => {
    const { name, facts } = word(invite);
    const revoke = (
      <Button
        variant="plain"
        colour="danger"
        label={t('invites.revoke')}
        aria-label={t('invites.revokeNamed', { name })}
        onPress={() => askToRevoke(invite)}
      />
    );
    return (
      <ListRow key={invite.id} buttons={revoke}>
        <Text variant="label">{name}</Text>
        <Hint>{facts}</Hint>
      </ListRow>
    );
  });
}
