import type { MarkedMessage } from '@meeting/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Hint, Icon, SectionTitle, Text } from '@/components/controls';
import { ListPage, PAGE_GAP } from '@/components/frame/Page';
import { MARK_SIZE, OUTCOME_LOOK } from '@/components/outcome/look';
import { OmittedNote } from '@/components/outcome/OmittedNote';
import { OutcomeLine } from '@/components/outcome/OutcomeLine';
import { useAgendaHeading } from '@/hooks/useAgenda';
import { useOutcomeCount } from '@/hooks/useOutcomes';
import { useRoom, useRoomId } from '@/hooks/useRoom';
import { themedStyles } from '@/theme';
import { shownName } from '@/utils/names';
import { filterOutcomes, groupByAgenda, groupByAssignee } from '@/utils/outcomes';

/** A part has no outcomes of its own: it heads the groups that follow. */
interface Group {
  key: string;
  kind: 'part' | 'agenda' | 'assignee';
  title: string;
  hint?: string;
  data: MarkedMessage[];
}

function useGroups(): Group[] {
  const { t } = useTranslation();
  const heading = useAgendaHeading();
  const marked = useRoom((copy) => copy.marked);
  const agenda = useRoom((copy) => copy.agenda);
  const participants = useRoom((copy) => copy.participants);
  const hint = useOutcomeCount('open').isNone ? t('filters.empty.open') : undefined;
  if (marked.length === 0) return [];
  return [
    { key: 'byAgenda', kind: 'part', title: t('assistant.byAgenda'), data: [] },
    ...groupByAgenda(marked, agenda).map(({ item, messages: data }): Group => {
      return { key: item?.id ?? 'none', kind: 'agenda', title: heading(item), data };
    }),
    { key: 'byAssignee', kind: 'part', title: t('assistant.byAssignee'), hint, data: [] },
    ...groupByAssignee(filterOutcomes(marked, 'open')).map(([id, data]): Group => {
      const assignee = participants.find((participant) => participant.id === id);
      return { key: `${id}`, kind: 'assignee', title: shownName(assignee, t), data };
    }),
  ];
}

function GroupTitle({ group: { kind, title, hint } }: { group: Group }): ReactNode {
  const styles = useStyles();
  return kind === 'part' ? (
    <Column style={styles.part}>
      <SectionTitle>{title}</SectionTitle>
      {hint && <Hint>{hint}</Hint>}
    </Column>
  ) : (
    <Text role="heading" aria-level={3} variant="strong" style={styles.group}>
      {title}
    </Text>
  );
}

/** Sorts the outcomes that this device already has, under `children`. It makes no request. */
export function AssistantPreview({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roomId = useRoomId();
  const groups = useGroups();
  const open = (message: string): void =>
    navigation.dispatch(StackActions.push('Room', { roomId, message }));
  return (
    <ListPage
      title={t('assistant.title')}
      ListHeaderComponent={
        <Column gap={PAGE_GAP}>
          {children}
          {groups.length === 0 ? <Hint>{t('assistant.empty')}</Hint> : <OmittedNote />}
        </Column>
      }
      sections={groups}
      renderSectionHeader={({ section }) => <GroupTitle group={section} />}
      renderItem={({ item, section }) => (
        <OutcomeLine
          message={item}
          onOpen={open}
          icon={
            <Icon
              name={OUTCOME_LOOK[item.outcome.type].icon}
              size={MARK_SIZE}
              colour={item.outcome.type}
            />
          }
          unnamed={section.kind === 'assignee'}
        />
      )}
    />
  );
}

const useStyles = themedStyles(({ line }) => ({
  part: { paddingTop: PAGE_GAP + 8 },
  group: { paddingTop: 20, paddingBottom: 8, borderBottomWidth: 1, borderColor: line },
}));
