import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { Column, Placeholder } from '@/components/controls';
import { Fetched } from '@/components/frame/Fetched';
import { Page } from '@/components/frame/Page';
import { ReportedEntry } from '@/components/message/ReportedEntry';
import { useRoomId } from '@/hooks/useRoom';
import { api } from '@/stores/session';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const roomId = useRoomId();
  const request = useSWR('reports', () => api.listReports(roomId));
  const review = (messageId: string, hidden: boolean): Promise<unknown> =>
    api.review(roomId, messageId, hidden).then(() => request.mutate());
  return (
    <Page title={t('report.listTitle')}>
      <Fetched request={request}>
        {(entries) =>
          entries.length === 0 ? (
            <Placeholder
              icon="shield-checkmark-outline"
              title={t('report.empty')}
              hint={t('report.emptyHint')}
            />
          ) : (
            <Column gap={12}>
              {entries.map((entry) => (
                <ReportedEntry
                  key={entry.message.id}
                  {...entry}
                  onVerdict={(hidden) => review(entry.message.id, hidden)}
                />
              ))}
            </Column>
          )
        }
      </Fetched>
    </Page>
  );
}
