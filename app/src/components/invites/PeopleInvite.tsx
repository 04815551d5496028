import { LIMITS, type HumanInvitation, type Invite } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  ErrorText,
  Hint,
  Panel,
  Row,
  SwitchRow,
  Text,
} from '@/components/controls';
import { useCopy } from '@/hooks/useCopy';
import { useDates } from '@/hooks/useDates';
import { useRoomId } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { shareLink } from '@/platform/share';
import { api } from '@/stores/session';
import { textSize } from '@/theme';

function Invitation({ invite, code, link }: HumanInvitation): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const date = useDates().date(invite.expiresAt ?? invite.createdAt);
  return (
    <>
      <Column gap={2}>
        <Text testID="invite-code" selectable variant="title" style={styles.code}>
          {code}
        </Text>
        <Hint>
          {invite.singleUse ? t('invites.oneUntil', { date }) : t('invites.anyoneUntil', { date })}
        </Hint>
      </Column>
      <Text testID="invite-link" selectable variant="code" colour="quiet">
        {link}
      </Text>
      <Row wrap>
        <Button
          variant="main"
          icon="link"
          label={t('invites.copyLink')}
          onPress={() => void copy(link)}
          style={styles.button}
        />
        <Button
          icon="copy-outline"
          label={t('invites.copyCode')}
          onPress={() => void copy(code)}
          style={styles.button}
        />
        {shareLink && (
          <Button
            icon="share-outline"
            label={t('invites.share')}
            onPress={() => shareLink?.(link)}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

interface Props {
  openInvites: Invite[] | undefined;
  onCreated: (invite: Invite) => Promise<unknown>;
}

export function PeopleInvite({ openInvites, onCreated }: Props): ReactNode {
  const { t } = useTranslation();
  const roomId = useRoomId();
  const [singleUse, setSingleUse] = useState(false);
  const [made, setMade] = useState<HumanInvitation | null>(null);
  const task = useTask();

  const create = (): void =>
    task.run(async () => {
      const invitation = await api.invitePeople(roomId, singleUse);
      await onCreated(invitation.invite);
      setMade(invitation);
    });

  // A code that was used up, revoked or rotated must not stay on offer.
  if (made && openInvites?.some(({ id }) => id === made.invite.id)) {
    return (
      <Panel>
        <Invitation {...made} />
        <Button
          variant="plain"
          colour="quiet"
          label={t('invites.another')}
          onPress={() => setMade(null)}
        />
      </Panel>
    );
  }
  return (
    <Panel>
      <Hint>{t('invites.peopleHint', { days: LIMITS.inviteDays })}</Hint>
      <SwitchRow label={t('invites.singleUse')} on={singleUse} onChange={setSingleUse} />
      <ErrorText>{task.error}</ErrorText>
      <Button variant="main" label={t('invites.create')} busy={task.busy} onPress={create} />
    </Panel>
  );
}

const styles = StyleSheet.create({ code: { fontSize: textSize(22) }, button: { flexGrow: 1 } });
