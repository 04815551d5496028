import { OUTCOME_TYPES, type Message } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Hint, Text } from '@/components/controls';
import { OUTCOME_LOOK } from '@/components/outcome/look';
import { OutcomeSheet } from '@/components/outcome/OutcomeSheet';
import { useRoomSheet } from '@/components/room/RoomScope';
import { Menu, MenuItem, MenuRule } from '@/components/sheet';
import { useCopy } from '@/hooks/useCopy';
import { useLiveOutcome, useMarking } from '@/hooks/useMarking';
import { useReadOnlyReason } from '@/hooks/useReadOnly';
import { useParticipant, useRoom } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { hasKeyboard } from '@/platform/keys';
import { closeSheet } from '@/stores/sheet';
import { sync } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { ReportSheet } from './ReportSheet';

interface Props {
  /** The message as it was when the menu opened. */
  opened: Message;
  onShowInContext?: () => void;
}

export function MessageMenu({ opened, onShowInContext }: Props): ReactNode {
  const { t } = useTranslation();
  const outcome = useLiveOutcome(opened);
  const message = { ...opened, outcome };
  const { participantId, body } = message;
  const mine = useRoom(({ me }) => me === participantId);
  const author = useParticipant(participantId);
  const readOnly = useReadOnlyReason();
  const { markDecision, clear } = useMarking(message);
  const openSheet = useRoomSheet();
  const copy = useCopy();
  const task = useTask();

  const disabled = readOnly !== null;
  const finishing = (name: string, work: () => Promise<void>) => ({
    busy: task.waitingFor === name,
    onPress: () => task.run(work, { name, onDone: closeSheet }),
  });
  const mark = {
    decision: finishing('decision', markDecision),
    action: { onPress: () => openSheet(<OutcomeSheet message={message} initialType="action" />) },
  };
  const block = async (): Promise<void> => {
    await sync.setBlocked(participantId, true);
    showToast(t('message.blockedToast', { name: author?.name ?? '' }), {
      label: t('common.undo'),
      accept: () => sync.setBlocked(participantId, false),
    });
  };

  // Where a long-press opens this menu, it is also the place to select the text.
  const preview = !hasKeyboard() && (
    <ScrollView nestedScrollEnabled tabIndex={0} style={styles.preview}>
      <Text selectable variant="detail" colour="quiet">
        {body}
      </Text>
    </ScrollView>
  );

  return (
    <Menu
      label={t('message.menu')}
      error={task.error}
      lead={
        (preview || readOnly) && (
          <>
            {preview}
            {readOnly && <Hint>{readOnly}</Hint>}
          </>
        )
      }
    >
      {OUTCOME_TYPES.filter((type) => type !== outcome?.type).map((type) => (
        <MenuItem
          key={type}
          {...OUTCOME_LOOK[type]}
          label={t(`outcome.mark.${type}`)}
          disabled={disabled}
          {...mark[type]}
        />
      ))}
      {outcome && (
        <>
          <MenuItem
            icon="create-outline"
            label={t('outcome.edit')}
            disabled={disabled}
            onPress={() => openSheet(<OutcomeSheet message={message} />)}
          />
          <MenuItem
            icon="close-circle-outline"
            label={t('outcome.clear')}
            disabled={disabled}
            {...finishing('clear', clear)}
          />
        </>
      )}
      <MenuRule />
      {onShowInContext && (
        <MenuItem
          icon="chatbubbles-outline"
          label={t('outcome.showInContext')}
          onPress={onShowInContext}
        />
      )}
      <MenuItem
        icon="copy-outline"
        label={t('common.copy')}
        {...finishing('copy', () => copy(body))}
      />
      {!mine && (
        <>
          <MenuItem
            icon="alert-circle-outline"
            label={t('message.report')}
            onPress={() => openSheet(<ReportSheet message={message} />)}
          />
          <MenuItem icon="ban-outline" label={t('message.block')} {...finishing('block', block)} />
        </>
      )}
    </Menu>
  );
}

const styles = StyleSheet.create({ preview: { maxHeight: 140 } });
