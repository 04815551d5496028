import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, NameList } from '@/components/controls';
import { Fetched } from '@/components/frame/Fetched';
import { useInvites } from '@/hooks/useInvites';
import { useInviteWording } from './useInviteWording';

/** Names the invites that a rotation, or a removal, is about to void. */
export function VoidedInvites(): ReactNode {
  const { t } = useTranslation();
  const word = useInviteWording();
  return (
    <Fetched request={useInvites()}>
      {(invites) =>
        invites.length === 0 ? (
          <Hint>{t('invites.voidsNone')}</Hint>
        ) : (
          <NameList title={t('invites.voids')} names={invites.map((invite) => word(invite).name)} />
        )
      }
    </Fetched>
  );
}
