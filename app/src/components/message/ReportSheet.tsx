import { REPORT_REASONS, type Message, type ReportReason } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choice, ErrorText, Field, Hint } from '@/components/controls';
import { Sheet } from '@/components/sheet';
import { useTask } from '@/hooks/useTask';
import { useTextField } from '@/hooks/useTextField';
import { api } from '@/stores/session';
import { closeSheet, openSheet } from '@/stores/sheet';

export function ReportSheet({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason>();
  const [tried, setTried] = useState(false);
  const { check, ...note } = useTextField('reportNote', { optional: true });
  const task = useTask();

  const thank = (): void =>
    openSheet(
      <Sheet title={t('report.sent')} body={t('report.sentBody')}>
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>,
    );
  const submit = (): void => {
    setTried(true);
    if (!check() || !reason) return;
    const report = { reason, note: note.value.trim() || undefined };
    task.run(() => api.report(message.roomId, message.id, report), { onDone: thank });
  };

  return (
    <Sheet title={t('report.title')} quote={message.body} unsaved={note.value !== ''}>
      <Choice
        label={t('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
        error={tried && !reason ? t('report.reasonProblem') : null}
      />
      <Field label={t('report.note')} multiline numberOfLines={3} {...note} />
      <Hint>{t('report.readBy')}</Hint>
      <ErrorText>{task.error}</ErrorText>
      <Button variant="main" label={t('report.send')} busy={task.busy} onPress={submit} />
    </Sheet>
  );
}
