import type { SystemNote } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hairline } from '@/components/controls';
import { useParticipant } from '@/hooks/useRoom';
import { shownName } from '@/utils/names';

/** `english` is the server's wording, which serves for a note that is newer than this app. */
export function SystemLine({ note, english }: { note: SystemNote; english: string }): ReactNode {
  const { t } = useTranslation();
  const name = shownName(useParticipant('participantId' in note ? note.participantId : null), t);
  switch (note.type) {
    case 'agenda_moved':
      return (
        <Hairline
          label={t('system.agenda_moved', { number: note.position + 1, title: note.title })}
        />
      );
    case 'status_moved':
      return <Hairline label={t(`system.${note.move}`)} />;
    default:
      return <Hairline label={t(`system.${note.type}`, { name, defaultValue: english })} />;
  }
}
