import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@/api/errors';
import { parseServerUrl } from '@/config/serverUrl';
import { Confirm, Sheet } from '@/components/sheet';
import { HandOverButton } from '@/components/signIn/HandOverButton';
import { useGoTo } from '@/hooks/useGoTo';
import { forgetInvite, useLinks } from '@/stores/links';
import { useSession } from '@/stores/session';
import { closeSheet } from '@/stores/sheet';
import { sync } from '@/stores/sync';
import type { SecretLink } from '@/utils/secretLink';

/** An opened invite link. Joining needs a press. */
export function InviteOffer({ invite }: { invite: SecretLink }): ReactNode {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { secret, server } = invite;
  // The code must never go to a server other than its own.
  const elsewhere = useSession(
    ({ serverUrl }) => server !== null && parseServerUrl(server) !== serverUrl,
  );
  const answeredInOtherTab = useLinks((links) => links.invite === null);
  const [stale, setStale] = useState(false);

  useEffect(() => () => forgetInvite(invite), [invite]);
  useEffect(() => {
    if (answeredInOtherTab) closeSheet();
  }, [answeredInOtherTab]);

  const join = (): Promise<void> =>
    goTo.roomAfter(sync.joinRoom(secret)).catch((error: unknown) => {
      setStale(hasCode(error, 'invite_invalid'));
      throw error;
    });

  if (elsewhere)
    return <Sheet title={t('join.title')} body={t('join.otherServer', { server: server ?? '' })} />;
  return (
    <Confirm
      title={t('join.title')}
      body={stale ? t('join.askAgain') : t('join.body')}
      label={t('join.action')}
      disabled={stale}
      onConfirm={join}
    >
      {!stale && <HandOverButton inviteCode={secret} />}
    </Confirm>
  );
}
