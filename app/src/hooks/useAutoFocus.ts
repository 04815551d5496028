import { hasKeyboard } from '@/platform/keys';
import { useSheetIsUnsaved } from '@/stores/sheet';

/** Whether a screen's first field takes the focus. */
export const useAutoFocus = (): boolean => !useSheetIsUnsaved() && hasKeyboard();
