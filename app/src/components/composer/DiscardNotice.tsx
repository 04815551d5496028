import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/controls';
import { useCopy } from '@/hooks/useCopy';
import { sync, useSync } from '@/stores/sync';
import type { DiscardedMessage } from '@/sync/state';

interface Props {
  discarded: DiscardedMessage;
  /** How many more wait behind this one. */
  others?: number;
  /** With no room to hold a draft, the text can only be copied. */
  roomIsGone?: boolean;
}

export function DiscardNotice({ discarded, others = 0, roomIsGone }: Props): ReactNode {
  const { t } = useTranslation();
  const { localId, roomId, body, cause } = discarded;
  const copy = useCopy();
  const dismiss = (): void => sync.dismissDiscarded(localId);
  const keepAsDraft = (): void => {
    const draft = useSync.getState().drafts[roomId];
    sync.saveDraft(roomId, draft ? `${draft}\n\n${body}` : body);
    dismiss();
  };
  const text = t('message.discarded', { cause: t(`errors.${cause}`, { detail: '' }) });
  return (
    <Notice
      text={others > 0 ? `${text} ${t('message.moreDiscarded', { count: others })}` : text}
      quote={body}
    >
      <Button variant="plain" colour="quiet" label={t('common.dismiss')} onPress={dismiss} />
      {roomIsGone ? (
        <Button
          variant="plain"
          colour="action"
          label={t('common.copy')}
          onPress={() => void copy(body)}
        />
      ) : (
        <Button
          variant="plain"
          colour="action"
          label={t('message.toDraft')}
          onPress={keepAsDraft}
        />
      )}
    </Notice>
  );
}
