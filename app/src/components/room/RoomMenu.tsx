import type { StatusMove } from '@meeting/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveSheet } from '@/components/participants/LeaveSheet';
import { Menu, MenuItem, MenuRule } from '@/components/sheet';
import { useIsHost, useRoom } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { closeSheet } from '@/stores/sheet';
import { sync } from '@/stores/sync';
import { DeleteRoomSheet } from './DeleteRoomSheet';
import { EndRoomSheet } from './EndRoomSheet';
import { useRoomSheet } from './RoomScope';

const PAGES = [
  { name: 'Participants', icon: 'people-outline', label: 'participants.title', hostOnly: false },
  { name: 'Invites', icon: 'person-add-outline', label: 'invites.title', hostOnly: true },
  { name: 'Export', icon: 'download-outline', label: 'export.title', hostOnly: false },
  { name: 'Assistant', icon: 'sparkles-outline', label: 'assistant.title', hostOnly: true },
  { name: 'Reports', icon: 'alert-circle-outline', label: 'report.listTitle', hostOnly: true },
  { name: 'EditRoom', icon: 'create-outline', label: 'roomForm.editTitle', hostOnly: true },
] as const;

/** The move that needs no confirming, from each status. */
const QUICK_MOVES = {
  live: { move: 'pause', icon: 'pause-outline' },
  paused: { move: 'resume', icon: 'play-outline' },
  ended: { move: 'reopen', icon: 'refresh-outline' },
} as const satisfies Record<string, { move: StatusMove; icon: string }>;

export function RoomMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: roomId, status } = useRoom((copy) => copy.room);
  const isHost = useIsHost();
  const openSheet = useRoomSheet();
  const task = useTask();
  const { move, icon } = QUICK_MOVES[status];
  return (
    <Menu label={t('room.menu')} error={task.error}>
      {PAGES.filter(({ hostOnly }) => isHost || !hostOnly).map((page) => (
        <MenuItem
          key={page.name}
          icon={page.icon}
          label={t(page.label)}
          onPress={() => navigation.navigate(page.name, { roomId })}
        />
      ))}
      <MenuRule />
      {isHost ? (
        <>
          <MenuItem
            icon={icon}
            label={t(`moves.${move}`)}
            busy={task.waitingFor === move}
            onPress={() =>
              task.run(() => sync.moveStatus(roomId, move), { name: move, onDone: closeSheet })
            }
          />
          {status !== 'ended' && (
            <MenuItem
              icon="stop-circle-outline"
              label={t('moves.end')}
              onPress={() => openSheet(<EndRoomSheet />)}
            />
          )}
          <MenuItem
            icon="trash-outline"
            colour="danger"
            label={t('room.delete')}
            onPress={() => openSheet(<DeleteRoomSheet />)}
          />
        </>
      ) : (
        <MenuItem
          icon="exit-outline"
          colour="danger"
          label={t('room.leave')}
          onPress={() => openSheet(<LeaveSheet />)}
        />
      )}
    </Menu>
  );
}
