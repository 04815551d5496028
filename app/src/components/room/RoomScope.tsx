import { useEffect, type ReactNode } from 'react';
import { SWRConfig } from 'swr';
import { RoomIdContext, useRoomId } from '@/hooks/useRoom';
import { closeSheet, openSheet } from '@/stores/sheet';
import { useSync } from '@/stores/sync';

// Whatever was fetched about the room goes when its screen or sheet does.
const OWN_CACHE = { provider: () => new Map() };

interface Props {
  roomId: string;
  /** Shown while this device has no copy of the room. */
  fallback: ReactNode;
  children: ReactNode;
}

export function RoomScope({ roomId, fallback, children }: Props): ReactNode {
  if (!useSync(({ rooms }) => roomId in rooms)) return fallback;
  return (
    <RoomIdContext value={roomId}>
      <SWRConfig value={OWN_CACHE}>{children}</SWRConfig>
    </RoomIdContext>
  );
}

function CloseSheet(): ReactNode {
  useEffect(closeSheet, []);
  return null;
}

/** Like `openSheet`, for content that reads the room. It closes when the room goes. */
export function useRoomSheet(): typeof openSheet {
  const roomId = useRoomId();
  return (content, at) =>
    openSheet(
      <RoomScope roomId={roomId} fallback={<CloseSheet />}>
        {content}
      </RoomScope>,
      at,
    );
}
