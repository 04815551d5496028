import { agentInstructions, type AgentInvitation } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Dot,
  Field,
  Hint,
  IconButton,
  Panel,
  Row,
  Text,
} from '@/components/controls';
import { useCopy } from '@/hooks/useCopy';
import { useParticipant, useRoomId } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { useTextField } from '@/hooks/useTextField';
import { api } from '@/stores/session';

interface SecretProps {
  label: string;
  copyLabel: string;
  value: string;
  testID: string;
}

function CopyLine({ label, copyLabel, value, testID }: SecretProps): ReactNode {
  const copy = useCopy();
  return (
    <Row>
      <Column gap={0} fill>
        <Hint>{label}</Hint>
        <Text testID={testID} selectable variant="code">
          {value}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        size={18}
        label={copyLabel}
        onPress={() => void copy(value)}
        style={styles.copy}
      />
    </Row>
  );
}

function Invitation({ made, connected }: { made: AgentInvitation; connected: boolean }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const { endpoint, token, participant } = made;
  return (
    <>
      <Row wrap style={styles.top}>
        <Text variant="strong">{participant.name}</Text>
        <Row gap={6} role="status" style={styles.status}>
          <Dot lit={connected} />
          <Hint>{connected ? t('invites.connected') : t('invites.waiting')}</Hint>
        </Row>
      </Row>
      <CopyLine
        testID="agent-endpoint"
        label={t('invites.endpoint')}
        copyLabel={t('invites.copyEndpoint')}
        value={endpoint}
      />
      <CopyLine
        testID="agent-token"
        label={t('invites.token')}
        copyLabel={t('invites.copyToken')}
        value={token}
      />
      <Button
        icon="document-text-outline"
        label={t('invites.copyInstructions')}
        onPress={() =>
          void copy(agentInstructions({ endpoint, token, agentName: participant.name }))
        }
      />
    </>
  );
}

export function AgentInvite(): ReactNode {
  const { t } = useTranslation();
  const roomId = useRoomId();
  const { check, ...name } = useTextField('agentName');
  const [made, setMade] = useState<AgentInvitation | null>(null);
  const agent = useParticipant(made?.participant.id ?? null) ?? made?.participant;
  const [again, setAgain] = useState(false);
  const task = useTask();

  const create = (): void => {
    if (!check()) return;
    task.run(async () => {
      setMade(await api.inviteAgent(roomId, name.value));
      name.onChangeText('');
    });
  };

  if (made && agent?.state === 'active') {
    return (
      <Panel>
        <Invitation made={made} connected={!agent.invited} />
        <Button
          variant="plain"
          colour="quiet"
          label={t('invites.anotherAgent')}
          onPress={() => {
            setMade(null);
            setAgain(true);
          }}
        />
      </Panel>
    );
  }
  return (
    <Panel>
      <Hint>{t('invites.agentHint')}</Hint>
      <Field
        label={t('invites.agentName')}
        autoFocus={again}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={create}
        {...name}
        error={name.error ?? task.error}
      />
      <Button label={t('invites.createAgent')} busy={task.busy} onPress={create} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  status: { flexShrink: 1 },
  copy: { marginRight: -10 },
});
