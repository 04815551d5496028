import type { User } from '@meeting/core';
import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SWRConfig } from 'swr';
import { ROUTE_PATHS, type Routes } from '@/config/routes';
import { useNotificationsOn } from '@/hooks/useNotificationsOn';
import { forgetExport } from '@/platform/share';
import { startClock } from '@/stores/clock';
import { turnNotificationsOn } from '@/stores/notifications';
import { startSync, useSync } from '@/stores/sync';
import { quietly } from '@/sync/quietly';
import { usePalette, useScheme } from '@/theme';
import { shortCount } from '@/utils/counts';
import { APP_LINK_PREFIX, readSecretLink } from '@/utils/secretLink';
import { Screens } from './Screens';

const LINKING: LinkingOptions<Routes> = {
  prefixes: [APP_LINK_PREFIX],
  filter: (url) => readSecretLink(url) === null,
  config: { initialRouteName: 'Rooms', screens: ROUTE_PATHS },
};

// A cache of its own, so that nothing fetched outlives the session.
const FETCHING = { provider: () => new Map(), keepPreviousData: true, dedupingInterval: 0 };

/** The tab's title counts unread messages. It names no room, as browsers keep and sync titles. */
function useTabTitle(): string {
  const { t } = useTranslation();
  const unread = useSync(
    ({ summaries }) => summaries?.reduce((sum, room) => sum + room.unreadCount, 0) ?? 0,
  );
  return unread > 0 ? `(${shortCount(unread)}) ${t('app.name')}` : t('app.name');
}

function useNavigationTheme(): Theme {
  const colors = { ...DarkTheme.colors, background: usePalette().canvas };
  return { ...DarkTheme, dark: useScheme() === 'dark', colors };
}

/** Everything behind sign-in. */
export default function Workspace({ user }: { user: User }): ReactNode {
  const title = useTabTitle();
  const notify = useNotificationsOn();
  const roomCount = useSync(({ summaries }) => summaries?.length);
  const departures = useSync((state) => state.departures);

  useEffect(() => startSync(user), [user]);
  useEffect(startClock, []);
  // A shared transcript must outlive neither its room nor the session.
  useEffect(() => forgetExport, [roomCount, departures]);
  // Push tokens change, belong to a session, and outlive a permission that was taken back.
  useEffect(() => {
    if (notify) void quietly(turnNotificationsOn(user.id));
  }, [notify, user.id]);

  return (
    <SWRConfig value={FETCHING}>
      <NavigationContainer
        linking={LINKING}
        theme={useNavigationTheme()}
        documentTitle={{ formatter: () => title }}
      >
        <Screens />
      </NavigationContainer>
    </SWRConfig>
  );
}
