import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, NameList, Panel, Row, Text } from '@/components/controls';
import { OUTCOME_LOOK } from '@/components/outcome/look';
import { Confirm } from '@/components/sheet';
import { useOutcomeHeads } from '@/hooks/useOutcomes';
import { useRoom, useRoomId } from '@/hooks/useRoom';
import { sync } from '@/stores/sync';
import { filterOutcomes, outcomesUnder } from '@/utils/outcomes';

/** Shows the host what the meeting leaves behind, and what it doesn't. */
export function EndRoomSheet(): ReactNode {
  const { t } = useTranslation();
  const roomId = useRoomId();
  const marked = useOutcomeHeads();
  const bare = useRoom((copy) => copy.agenda).filter(
    (item) => outcomesUnder(marked, item).length === 0,
  );
  return (
    <Confirm
      title={t('room.endTitle')}
      body={t('room.endBody')}
      label={t('moves.end')}
      onConfirm={() => sync.moveStatus(roomId, 'end')}
    >
      <Panel>
        <Row>
          <Icon name={OUTCOME_LOOK.decision.icon} colour="decision" />
          <Text variant="label">
            {t('room.endDecisions', { count: filterOutcomes(marked, 'decisions').length })}
          </Text>
        </Row>
        <Row>
          <Icon name={OUTCOME_LOOK.action.icon} colour="action" />
          <Text variant="label">
            {t('room.endOpen', { count: filterOutcomes(marked, 'open').length })}
          </Text>
        </Row>
      </Panel>
      <NameList title={t('room.endBare')} names={bare.map(({ title }) => title)} />
    </Confirm>
  );
}
