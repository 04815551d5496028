import { useTranslation } from 'react-i18next';
import { showToast } from '@/stores/toast';
import { useRoom } from './useRoom';

/** Why nothing can be written in the room just now, or null while it is live. */
export function useReadOnlyReason(): string | null {
  const { t } = useTranslation();
  const status = useRoom(({ room }) => room.status);
  return status === 'live' ? null : t(`composer.off.${status}`);
}

/** For a control that writes: in a paused or ended room, a press says why it is off. */
export function useWhileLive(act: () => void): { off: boolean; onPress: () => void } {
  const reason = useReadOnlyReason();
  return { off: reason !== null, onPress: reason === null ? act : () => showToast(reason) };
}
