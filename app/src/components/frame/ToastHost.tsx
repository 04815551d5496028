import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Text } from '@/components/controls';
import { useLayout } from '@/hooks/useLayout';
import { useTask } from '@/hooks/useTask';
import { announce } from '@/platform/announce';
import { passFocusOn } from '@/platform/focus';
import { hasKeyboard, onUndoKey } from '@/platform/keys';
import { hideToast, useToast, type Toast } from '@/stores/toast';
import { RADIUS, SIZE, themedStyles } from '@/theme';
import { SlideIn } from './SlideIn';

const SHOWN_MS = 3000;
const OFFERED_MS = 10_000;

function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const task = useTask();
  const { offer } = toast;
  const text = task.error ?? toast.text;
  const [focused, setFocused] = useState(false);
  const held = focused || task.busy;
  const accept = (): void => {
    if (!offer) return;
    passFocusOn();
    task.run(offer.accept, { onDone: hideToast });
  };
  const acceptByKey = useEffectEvent(accept);

  useEffect(() => announce(text), [text]);
  useEffect(() => onUndoKey(acceptByKey), []);
  useEffect(() => {
    if (held) return;
    const timer = setTimeout(hideToast, offer ? OFFERED_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [offer, held]);

  return (
    <SlideIn testID="toast" style={[styles.bar, offer ? styles.withOffer : styles.passive]}>
      <Text variant="detail" colour={task.error ? 'danger' : 'text'} style={styles.text}>
        {text}
      </Text>
      {offer && (
        <Button
          variant="plain"
          colour="action"
          label={offer.label}
          busy={task.busy}
          aria-keyshortcuts="Control+Z Meta+Z"
          onPress={accept}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      )}
    </SlideIn>
  );
}

/** In a room it keeps clear of the composer and the newest message; elsewhere, of the page's top. */
export function ToastHost({ overRoom }: { overRoom: boolean }): ReactNode {
  const styles = useStyles();
  const toast = useToast((state) => state.toast);
  const { top, bottom } = useSafeAreaInsets();
  const { hasPane } = useLayout();
  const place = overRoom
    ? { top: top + SIZE.header + SIZE.control + 8, marginRight: hasPane ? SIZE.pane : 0 }
    : { bottom: bottom + 16 };
  useEffect(() => {
    // Down there, a keyboard on the screen would cover it.
    if (toast && !overRoom && !hasKeyboard()) Keyboard.dismiss();
  }, [toast, overRoom]);
  if (!toast) return null;
  return (
    <View style={[styles.lane, place]}>
      <ToastBar key={toast.id} toast={toast} />
    </View>
  );
}

const useStyles = themedStyles(({ raised, outline }) => ({
  lane: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: RADIUS.panel,
    backgroundColor: raised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  passive: { pointerEvents: 'none' },
  withOffer: { paddingRight: 6 },
  text: { paddingVertical: 10 },
}));
