import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ErrorText, Row } from '@/components/controls';
import { useTask } from '@/hooks/useTask';
import { closeSheet } from '@/stores/sheet';
import { scaled } from '@/theme';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  body: string;
  label: string;
  /** For what can't be undone. */
  danger?: boolean;
  disabled?: boolean;
  onConfirm: () => Promise<unknown>;
  /** A field gets `confirm`, for its Enter key. */
  children?: ReactNode | ((confirm: () => void) => ReactNode);
}

/** Asks first. It closes when the work succeeds, and otherwise says why it didn't. */
export function Confirm(props: Props): ReactNode {
  const { title, body, label, danger, disabled, onConfirm, children } = props;
  const { t } = useTranslation();
  const task = useTask();
  const confirm = (): void => {
    if (!disabled) task.run(onConfirm, { onDone: closeSheet });
  };
  return (
    <Sheet title={title} body={body}>
      {typeof children === 'function' ? children(confirm) : children}
      <ErrorText>{task.error}</ErrorText>
      <Row wrap>
        <Button label={t('common.cancel')} onPress={closeSheet} style={styles.button} />
        <Button
          label={label}
          variant={danger ? 'filled' : 'main'}
          colour={danger ? 'danger' : undefined}
          busy={task.busy}
          disabled={disabled}
          onPress={confirm}
          style={styles.button}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: scaled(120) } });
