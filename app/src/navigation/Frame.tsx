import { useDeferredValue, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/frame/ToastHost';
import { InviteOffer } from '@/components/rooms/InviteOffer';
import { RoomsList } from '@/components/rooms/RoomsList';
import { SheetHost } from '@/components/sheet/SheetHost';
import { roomIdOf } from '@/config/routes';
import { useArrivals } from '@/hooks/useArrivals';
import { useGoTo } from '@/hooks/useGoTo';
import { useLayout } from '@/hooks/useLayout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRoomNews } from '@/hooks/useRoomNews';
import { recoverFocus } from '@/platform/focus';
import { onNotificationOpened } from '@/platform/notifications';
import { useSpokenAlert } from '@/platform/useSpokenAlert';
import { useLinks } from '@/stores/links';
import { dismissSheet, openSheet, useSheet } from '@/stores/sheet';
import { sync, useSync } from '@/stores/sync';
import { hideToast } from '@/stores/toast';
import { SIZE, themedStyles } from '@/theme';

/** Moves that come from outside the screens: a link, a notification, or losing the room. */
function useOutsideMoves(roomId: string | undefined): void {
  const goTo = useGoTo();
  const showRooms = useEffectEvent(() => goTo.rooms());
  const showRoom = useEffectEvent((id: string) => goTo.room(id));
  const departed = useSync(({ departures }) => departures.some((gone) => gone.roomId === roomId));
  const invite = useLinks((links) => links.invite);

  useEffect(() => {
    if (departed) showRooms();
  }, [departed]);
  // A tap that launched the app is heard at once, but the navigator takes no move as it mounts.
  const mounted = useDeferredValue(true, false);
  useEffect(() => (mounted ? onNotificationOpened((id) => showRoom(id)) : undefined), [mounted]);
  useEffect(() => {
    if (invite) openSheet(<InviteOffer invite={invite} />);
  }, [invite]);
}

interface Props {
  route: { key: string; name: string; params?: object } | undefined;
  children: ReactNode;
}

/** What surrounds the screens: the sidebar, sheets and toasts. */
export function Frame({ route, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasSidebar } = useLayout();
  const sheetIsOpen = useSheet(({ sheet }) => sheet !== null);
  const roomId = route && roomIdOf(route);

  useEffect(() => (roomId ? sync.watchRoom(roomId) : undefined), [roomId]);
  useEffect(() => dismissSheet, [route?.key]);
  useEffect(() => hideToast, [roomId]);
  useEffect(recoverFocus, [route?.key, sheetIsOpen]);
  useSpokenAlert(useIsOffline() ? t('common.offline') : null);
  useArrivals(roomId);
  useRoomNews(roomId);
  useOutsideMoves(roomId);

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.frame}>
      {hasSidebar && (
        <View role="navigation" style={styles.sidebar}>
          <RoomsList openRoomId={roomId} />
        </View>
      )}
      <View role="main" style={styles.main}>
        {children}
        <ToastHost overRoom={route?.name === 'Room'} />
      </View>
      <SheetHost />
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ line }) => ({
  frame: { flex: 1, flexDirection: 'row' },
  sidebar: { width: SIZE.sidebar, borderRightWidth: 1, borderColor: line },
  main: { flex: 1 },
}));
