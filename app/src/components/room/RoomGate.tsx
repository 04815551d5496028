import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@/api/errors';
import { Button, Placeholder, Spinner } from '@/components/controls';
import { Failure } from '@/components/frame/Fetched';
import { Page } from '@/components/frame/Page';
import { useGoTo } from '@/hooks/useGoTo';
import { useIsHost } from '@/hooks/useRoom';
import {
  RoomCaughtUpContext,
  RoomSettledContext,
  useRoomLoad,
  type RoomLoad,
} from '@/hooks/useRoomLoad';
import { RoomScope } from './RoomScope';

function NoCopy({ settled, failure, retry }: RoomLoad): ReactNode {
  const { t } = useTranslation();
  const goTo = useGoTo();
  if (!settled) return <Spinner />;
  if (failure && !hasCode(failure, 'not_found')) return <Failure error={failure} onRetry={retry} />;
  return (
    <Placeholder icon="lock-closed-outline" title={t('room.missing')} hint={t('room.missingHint')}>
      <Button label={t('room.toRooms')} onPress={goTo.rooms} />
    </Placeholder>
  );
}

function HostOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useIsHost()) return children;
  return (
    <Page title={t('room.untitled')}>
      <Placeholder icon="lock-closed-outline" title={t('room.hostOnly')} />
    </Page>
  );
}

interface Props {
  roomId: string;
  hostOnly: boolean;
  children: ReactNode;
}

/** Loads a room for a screen, which can then take it for granted. */
export function RoomGate({ roomId, hostOnly, children }: Props): ReactNode {
  const { t } = useTranslation();
  const load = useRoomLoad(roomId);
  const fallback = (
    <Page title={t('room.untitled')}>
      <NoCopy {...load} />
    </Page>
  );
  return (
    <RoomScope roomId={roomId} fallback={fallback}>
      <RoomSettledContext value={load.settled}>
        <RoomCaughtUpContext value={load.caughtUp}>
          {hostOnly ? <HostOnly>{children}</HostOnly> : children}
        </RoomCaughtUpContext>
      </RoomSettledContext>
    </RoomScope>
  );
}
