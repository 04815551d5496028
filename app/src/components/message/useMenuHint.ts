import { useTranslation } from 'react-i18next';
import { useRoomId } from '@/hooks/useRoom';
import { hasKeyboard } from '@/platform/keys';
import { useSync } from '@/stores/sync';
import { showToast, useToast } from '@/stores/toast';

/** Nothing on a touch screen shows that messages have a menu, so a tap tells those new to it. */
export function useMenuHint(): () => void {
  const { t } = useTranslation();
  const roomId = useRoomId();
  return () => {
    const copy = useSync.getState().rooms[roomId];
    if (hasKeyboard() || useToast.getState().toast || copy?.room.status !== 'live') return;
    if (copy.marked.some(({ outcome }) => outcome.markedBy === copy.me)) return;
    showToast(t('message.holdHint'));
  };
}
