import type { User } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Hint, NameList, Section } from '@/components/controls';
import { Confirm } from '@/components/sheet';
import { deleteAccount, signOut } from '@/stores/session';
import { openSheet } from '@/stores/sheet';
import { useSync } from '@/stores/sync';

function DeleteAccountSheet({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const hosted =
    useSync((state) => state.summaries)?.filter(({ hostId }) => hostId === userId) ?? [];
  return (
    <Confirm
      danger
      title={t('settings.deleteTitle')}
      body={t('settings.deleteBody')}
      label={t('settings.deleteAccount')}
      onConfirm={deleteAccount}
    >
      <NameList title={t('settings.deleteRooms')} names={hosted.map(({ title }) => title)} />
    </Confirm>
  );
}

export function AccountSettings({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const count = useSync(
    ({ pending, discarded, drafts }) =>
      [...pending, ...discarded, ...Object.values(drafts).filter((text) => text.trim())].length,
  );
  const askToSignOut = (): void =>
    openSheet(
      <Confirm
        danger
        title={t('settings.signOutTitle')}
        body={t('settings.signOutBody', { count })}
        label={t('settings.signOut')}
        onConfirm={signOut}
      />,
    );
  return (
    <Section title={t('settings.account')}>
      <Hint>{t('settings.signedInAs', { email: user.email })}</Hint>
      <Button
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={count > 0 ? askToSignOut : () => void signOut()}
      />
      <Button
        variant="plain"
        colour="danger"
        label={t('settings.deleteAccount')}
        onPress={() => openSheet(<DeleteAccountSheet userId={user.id} />)}
      />
    </Section>
  );
}
