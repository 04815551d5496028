import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AgendaList } from '@/components/agenda/AgendaList';
import { Button, Column, Panel, Row, Text } from '@/components/controls';
import { AGENT_ICON } from '@/components/participants/KindBadge';
import { useLayout } from '@/hooks/useLayout';
import { useIsHost, useRoomId } from '@/hooks/useRoom';
import { SIZE } from '@/theme';

/** What a room shows while people gather. */
export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roomId = useRoomId();
  const { hasSidebar } = useLayout();
  const openInvites = (): void => navigation.navigate('Invites', { roomId });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasSidebar && styles.overComposer]}
    >
      <Column>
        <Text role="heading" aria-level={2} variant="title" centred>
          {t('room.greeting')}
        </Text>
        <Text variant="detail" colour="quiet" centred>
          {t('room.greetingHint')}
        </Text>
      </Column>
      <Panel style={styles.agenda}>
        <AgendaList />
      </Panel>
      {useIsHost() && (
        <Row wrap>
          <Button
            variant="main"
            icon="person-add-outline"
            label={t('room.invitePeople')}
            onPress={openInvites}
            style={styles.button}
          />
          <Button
            icon={AGENT_ICON}
            label={t('room.inviteAgent')}
            onPress={openInvites}
            style={styles.button}
          />
        </Row>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.form + 40,
    gap: 20,
    padding: 20,
  },
  overComposer: { justifyContent: 'flex-end' },
  agenda: { paddingVertical: 8 },
  button: { flexGrow: 1 },
});
