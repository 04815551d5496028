import type { ReportedMessage } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ErrorText, Hint, Panel, Row, Text } from '@/components/controls';
import { useTask } from '@/hooks/useTask';
import { Byline } from './Byline';
import { Fold } from './Fold';

interface Props extends ReportedMessage {
  onVerdict: (hidden: boolean) => Promise<unknown>;
}

export function ReportedEntry({ message, reports, onVerdict }: Props): ReactNode {
  const { t } = useTranslation();
  const task = useTask();
  const { hidden } = message;
  return (
    <Panel gap={8} role="article">
      <Byline message={message} dated note={hidden ? t('report.hiddenNow') : undefined} />
      <Fold colour="text">
        <Text selectable>{message.body}</Text>
      </Fold>
      {reports.map(({ reason, note }, index) => (
        <Hint key={index}>{[t(`report.reasons.${reason}`), note].filter(Boolean).join(' · ')}</Hint>
      ))}
      <ErrorText>{task.error}</ErrorText>
      <Row wrap>
        <Button
          label={hidden ? t('report.restore') : t('report.keep')}
          busy={task.waitingFor === 'show'}
          onPress={() => task.run(() => onVerdict(false), { name: 'show' })}
          style={styles.button}
        />
        {reports.length > 0 && (
          <Button
            colour="danger"
            label={hidden ? t('report.keepHidden') : t('report.hide')}
            busy={task.waitingFor === 'hide'}
            onPress={() => task.run(() => onVerdict(true), { name: 'hide' })}
            style={styles.button}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
