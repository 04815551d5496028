import type { Message, OutcomeType } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, Touchable } from '@/components/controls';
import { OUTCOME_LOOK } from '@/components/outcome/look';
import { useMark } from '@/components/outcome/useMark';
import { useIsLive } from '@/hooks/useRoom';
import type { Task } from '@/hooks/useTask';
import { pointOf, type Point } from '@/stores/sheet';
import { RADIUS, themedStyles } from '@/theme';

interface Props {
  message: Message;
  task: Task;
  onMenu: (at?: Point) => void;
}

/** One-click marking, for a mouse or the keyboard. */
export function MessageTools({ message, task, onMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const mark = useMark(message, task);
  const types: OutcomeType[] = useIsLive() && !message.outcome ? ['decision', 'action'] : [];
  return (
    <Row gap={0} style={styles.bar}>
      {types.map((type) => (
        <Touchable
          key={type}
          aria-label={t(`outcome.mark.${type}`)}
          aria-busy={task.waitingFor === type}
          onPress={() => mark(type)}
          style={styles.tool}
        >
          <Icon
            name={OUTCOME_LOOK[type].icon}
            size={15}
            colour="quiet"
            busy={task.waitingFor === type}
          />
          <Text variant="small">{t(`outcome.${type}`)}</Text>
        </Touchable>
      ))}
      <Touchable
        aria-label={t('message.menu')}
        onPress={(event) => onMenu(pointOf(event))}
        style={styles.tool}
      >
        <Icon name="ellipsis-horizontal" size={15} />
      </Touchable>
    </Row>
  );
}

const useStyles = themedStyles(({ raised, line }) => ({
  bar: {
    marginTop: -9,
    marginBottom: -3,
    borderWidth: 1,
    borderColor: line,
    borderRadius: RADIUS.control,
    backgroundColor: raised,
  },
  tool: { minHeight: 30, minWidth: 32, justifyContent: 'center', gap: 5, paddingHorizontal: 8 },
}));
