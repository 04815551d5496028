import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '@/components/controls';
import { useIsHost, useRoom } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { sync } from '@/stores/sync';
import { SIZE, scaled } from '@/theme';

/** Says why the composer is off, and offers the minutes and the host's way back. */
export function ReadOnlyNotice({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  const { id, status } = useRoom((copy) => copy.room);
  const isHost = useIsHost();
  const navigation = useNavigation();
  const task = useTask();
  const move = status === 'paused' ? 'resume' : 'reopen';
  return (
    <Row wrap style={styles.notice}>
      <Text variant="small" colour={task.error ? 'danger' : 'quiet'} style={styles.reason}>
        {task.error ?? reason}
      </Text>
      {status === 'ended' && (
        <Button
          variant="plain"
          colour="action"
          label={t('export.offer')}
          onPress={() => navigation.navigate('Export', { roomId: id })}
        />
      )}
      {isHost && (
        <Button
          variant="plain"
          colour="action"
          label={t(`moves.${move}`)}
          busy={task.busy}
          onPress={() => task.run(() => sync.moveStatus(id, move))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZE.target,
    rowGap: 0,
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 18,
  },
  reason: { flexGrow: 1, flexBasis: scaled(160) },
});
