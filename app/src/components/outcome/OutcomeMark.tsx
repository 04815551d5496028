import { outcomeText, type MarkedMessage } from '@meeting/core';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton } from '@/components/controls';
import { MessageTouchContext } from '@/components/message/MessageTouch';
import { useWhileLive } from '@/hooks/useReadOnly';
import type { Task } from '@/hooks/useTask';
import { passFocusOn } from '@/platform/focus';
import { sync } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { SIZE } from '@/theme';
import { MARK_SIZE } from './look';

const LABEL_LENGTH = 80;

interface Props {
  message: MarkedMessage;
  task: Task;
}

function ActionTick({ message, task }: Props): ReactNode {
  const { t } = useTranslation();
  const { done } = message.outcome;
  const tick = (to: boolean): Promise<void> => sync.tickOutcome(message.roomId, message.id, to);
  const toggle = async (): Promise<void> => {
    passFocusOn();
    await tick(!done);
    // A ticked item leaves the open lists, so this is the way back.
    if (!done)
      showToast(t('outcome.ticked'), { label: t('common.undo'), accept: () => tick(false) });
  };
  const { off, onPress } = useWhileLive(() => task.run(toggle, { name: 'tick' }));
  return (
    <IconButton
      role="checkbox"
      aria-checked={done}
      label={t('outcome.tick', { text: outcomeText(message).slice(0, LABEL_LENGTH) })}
      icon={done ? 'checkbox' : 'square-outline'}
      size={MARK_SIZE}
      colour={off || done ? 'quiet' : 'action'}
      busy={task.waitingFor === 'tick'}
      onPress={onPress}
      onLongPress={use(MessageTouchContext).onLongPress}
      style={styles.tick}
    />
  );
}

/** A decision's check mark, or the box that ticks an action item done. */
export function OutcomeMark(props: Props): ReactNode {
  if (props.message.outcome.type === 'action') return <ActionTick {...props} />;
  return <Icon name="checkmark-circle" size={MARK_SIZE} colour="decision" />;
}

// The target reaches out past the icon's place in the line.
const styles = StyleSheet.create({ tick: { zIndex: 1, margin: (MARK_SIZE - SIZE.target) / 2 } });
