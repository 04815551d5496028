import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls';
import { ON_ANY_SURFACE, SIZE, type Colour } from '@/theme';

const FOLDED_HEIGHT = 336;

/** Told just before content unfolds, so that a list can keep its top in place. */
export const UnfoldContext = createContext<(() => void) | null>(null);

/** Cuts tall content short. The button takes its room from the content, so nothing moves. */
export function Fold({ colour, children }: { colour: Colour; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [tall, setTall] = useState(false);
  const [open, setOpen] = useState(false);
  const onUnfold = use(UnfoldContext);
  const toggle = (): void => {
    if (!open) onUnfold?.();
    setOpen(!open);
  };
  return (
    <View>
      <View style={!open && [styles.clipped, tall && styles.folded]}>
        <View
          onLayout={(event) =>
            setTall(event.nativeEvent.layout.height > FOLDED_HEIGHT + SIZE.target)
          }
        >
          {children}
        </View>
      </View>
      {tall && (
        <Button
          variant="plain"
          colour={colour}
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={open ? t('message.showLess') : t('message.showMore')}
          onPress={toggle}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a phone, `scroll` lets the content measure its whole height, and clips it as `hidden` would.
  clipped: {
    maxHeight: FOLDED_HEIGHT + SIZE.target,
    overflow: Platform.select({ web: 'hidden', default: 'scroll' }),
  },
  folded: { maxHeight: FOLDED_HEIGHT, borderBottomWidth: 1, borderColor: ON_ANY_SURFACE.rule },
  button: { alignSelf: 'flex-start', marginLeft: -10 },
});
