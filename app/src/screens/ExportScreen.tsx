import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorText, Hint, Notice, Panel, Text } from '@/components/controls';
import { Fetched } from '@/components/frame/Fetched';
import { Page } from '@/components/frame/Page';
import { useTask } from '@/hooks/useTask';
import { useTranscript } from '@/hooks/useTranscript';
import { saveMarkdown } from '@/platform/share';

/** iOS draws a text as one bitmap, and megabytes of it would freeze any screen. */
const PREVIEW_LENGTH = 4000;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { preview, latest } = useTranscript();
  const task = useTask();
  const save = (): void =>
    task.run(() => latest().then(({ fileName, markdown }) => saveMarkdown(fileName, markdown)));
  return (
    <Page title={t('export.title')}>
      <Fetched request={preview}>
        {({ fileName, markdown, fromCache }) => (
          <Column gap={12}>
            {fromCache && <Notice text={t('export.incomplete')} />}
            <Button
              variant="main"
              icon="share-outline"
              label={t('export.save')}
              busy={task.busy}
              onPress={save}
            />
            <ErrorText>{task.error}</ErrorText>
            <Hint>{fileName}</Hint>
            <Panel>
              <Text testID="export-preview" selectable variant="code">
                {markdown.slice(0, PREVIEW_LENGTH)}
              </Text>
            </Panel>
            {markdown.length > PREVIEW_LENGTH && <Hint>{t('export.cut')}</Hint>}
          </Column>
        )}
      </Fetched>
    </Page>
  );
}
