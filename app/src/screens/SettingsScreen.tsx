import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/controls';
import { Page } from '@/components/frame/Page';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { BlockedList } from '@/components/settings/BlockedList';
import { NameSetting } from '@/components/settings/NameSetting';
import { NotificationsSetting } from '@/components/settings/NotificationsSetting';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGES, type Language } from '@/locales';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

const THEMES = ['system', 'dark', 'light'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const user = useSession((session) => session.user);
  const chosenTheme = usePreferences((preferences) => preferences.theme);
  if (!user) return null;
  return (
    <Page title={t('settings.title')}>
      <NameSetting key={user.displayName} displayName={user.displayName} />
      <Choice
        label={t('settings.language')}
        options={(Object.keys(LANGUAGES) as Language[]).map((value) => ({
          value,
          label: LANGUAGES[value],
        }))}
        value={language}
        onChange={(language) => setPreferences({ language })}
      />
      <Choice
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={chosenTheme}
        onChange={(theme) => setPreferences({ theme })}
      />
      <NotificationsSetting userId={user.id} />
      <BlockedList />
      <AccountSettings user={user} />
    </Page>
  );
}
