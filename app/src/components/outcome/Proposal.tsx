import type { Message, OutcomeType } from '@meeting/core';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls';
import { MessageTouchContext } from '@/components/message/MessageTouch';
import { useWhileLive } from '@/hooks/useReadOnly';
import type { Task } from '@/hooks/useTask';
import { themedStyles } from '@/theme';
import { OUTCOME_LOOK } from './look';
import { useMark } from './useMark';

interface Props {
  message: Message;
  type: OutcomeType;
  task: Task;
}

/** An agent's proposal. Only a person's press makes it an outcome. */
export function Proposal({ message, type, task }: Props): ReactNode {
  const { t } = useTranslation();
  const mark = useMark(message, task);
  const { off, onPress } = useWhileLive(() => mark(type));
  const { icon, colour } = OUTCOME_LOOK[type];
  return (
    <Button
      variant="plain"
      icon={icon}
      colour={off ? 'quiet' : colour}
      label={t(`outcome.confirm.${type}`)}
      busy={task.busy}
      onPress={onPress}
      onLongPress={use(MessageTouchContext).onLongPress}
      style={useStyles().button}
    />
  );
}

const useStyles = themedStyles(({ line }) => ({
  button: { alignSelf: 'flex-start', marginTop: 4, borderWidth: 1, borderColor: line },
}));
