import type { Invite } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Hint, Section, Text } from '@/components/controls';
import { Fetched } from '@/components/frame/Fetched';
import { useInvites } from '@/hooks/useInvites';
import { useInviteWording } from './useInviteWording';

function Voided({ invite }: { invite: Invite }): ReactNode {
  const { name, facts } = useInviteWording()(invite);
  return (
    <Column gap={0} role="listitem">
      <Text variant="detail">{name}</Text>
      <Hint>{facts}</Hint>
    </Column>
  );
}

/** Names the invites that a rotation, or a removal, is about to void. */
export function VoidedInvites(): ReactNode {
  const { t } = useTranslation();
  return (
    <Fetched request={useInvites()}>
      {(invites) =>
        invites.length === 0 ? (
          <Hint>{t('invites.voidsNone')}</Hint>
        ) : (
          <Section title={t('invites.voids')}>
            <Column role="list">
              {invites.map((invite) => (
                <Voided key={invite.id} invite={invite} />
              ))}
            </Column>
          </Section>
        )
      }
    </Fetched>
  );
}
