import type { Participant } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Hint, ListRow } from '@/components/controls';
import { VoidedInvites } from '@/components/invites/VoidedInvites';
import { useRoomSheet } from '@/components/room/RoomScope';
import { Confirm } from '@/components/sheet';
import { useIsBlocked, useIsHost, useRoom, useRoomId } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { sync } from '@/stores/sync';
import { ParticipantName, usePresenceText } from './ParticipantName';

export function ParticipantRow({ participant }: { participant: Participant }): ReactNode {
  const { t } = useTranslation();
  const { id, name, role, state } = participant;
  const roomId = useRoomId();
  const isMe = useRoom(({ me }) => me === id);
  const isHost = useIsHost();
  const blocked = useIsBlocked(id);
  const presence = usePresenceText(participant);
  const openSheet = useRoomSheet();
  const task = useTask();

  const standing = [t(`participants.role.${role}`), t(`participants.state.${state}`)];
  const blockMove = blocked ? 'unblock' : 'block';
  const askToRemove = (): void =>
    openSheet(
      <Confirm
        danger
        title={t('participants.removeTitle', { name })}
        body={t('participants.removeBody', { name })}
        label={t('participants.remove')}
        onConfirm={() => sync.removeParticipant(roomId, id)}
      >
        <VoidedInvites />
      </Confirm>,
    );

  return (
    <ListRow
      error={task.error}
      buttons={
        !isMe && (
          <>
            <Button
              variant="plain"
              label={t(`participants.${blockMove}`)}
              aria-label={t(`participants.${blockMove}Named`, { name })}
              busy={task.waitingFor === blockMove}
              onPress={() => task.run(() => sync.setBlocked(id, !blocked), { name: blockMove })}
            />
            {isHost && state === 'active' && (
              <Button
                variant="plain"
                colour="danger"
                label={t('participants.remove')}
                aria-label={t('participants.removeNamed', { name })}
                onPress={askToRemove}
              />
            )}
          </>
        )
      }
    >
      <ParticipantName participant={participant} variant="label" />
      <View style={styles.underName}>
        <Hint>{[...standing, state === 'active' && presence].filter(Boolean).join(' · ')}</Hint>
      </View>
    </ListRow>
  );
}

// Past the presence dot.
const styles = StyleSheet.create({ underName: { paddingLeft: 15 } });
