import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorText, Hint, Notice, Panel, Text } from '@/components/controls';
import { Fetched } from '@/components/frame/Fetched';
import { Page } from '@/components/frame/Page';
import { useTask } from '@/hooks/useTask';
import { useTranscript } from '@/hooks/useTranscript';
import { saveMarkdown } from '@/platform/share';

/** Laying out megabytes of text would freeze the screen. */
const PREVIEW_LENGTH = 20_000;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const task = useTask();
  return (
    <Page title={t('export.title')}>
      <Fetched request={useTranscript()}>
        {({ fileName, markdown, fromCache }) => (
          <Column gap={12}>
            {fromCache && <Notice text={t('export.incomplete')} />}
            <Button
              variant="main"
              icon="share-outline"
              label={t('export.save')}
              busy={task.busy}
              onPress={() => task.run(() => saveMarkdown(fileName, markdown))}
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
