import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, ErrorText, Row } from '@/components/controls';
import { SlideIn } from '@/components/frame/SlideIn';
import { useLayout } from '@/hooks/useLayout';
import { AboveKeyboard, SheetScrollView } from '@/platform/keyboard';
import { wasKeyForInputMethod } from '@/platform/keys';
import { closeSheet, dismissSheet, useSheet, type OpenSheet, type Point } from '@/stores/sheet';
import { RADIUS, SIZE, themedStyles } from '@/theme';
import { Backdrop } from './Backdrop';
import { SHEET_TITLE_ID } from './Sheet';

const MARGIN = 8;
/** Keeps a menu off the button that opened it. */
const CLEARANCE = 16;

/** Opens towards the middle of the window, where there is room. */
function beside({ x, y }: Point, width: number, height: number): ViewStyle {
  const left = Math.max(MARGIN, x < width / 2 ? x : x - SIZE.sidebar);
  const side = y < height / 2 ? { top: y + CLEARANCE } : { bottom: height - y };
  const maxHeight = Math.max(y, height - y) - MARGIN - CLEARANCE;
  return { position: 'absolute', width: SIZE.sidebar, left, ...side, maxHeight };
}

function SheetFrame({ content, at, unsaved, asking }: OpenSheet): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { hasSidebar } = useLayout();
  const popover = hasSidebar && at && beside(at, width, height);
  const inset = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  const shape = hasSidebar ? styles.dialog : [styles.bottom, inset];
  const margins = { marginTop: insets.top + 24, marginBottom: hasSidebar ? insets.bottom + 24 : 0 };
  return (
    <AboveKeyboard style={[styles.stage, hasSidebar && styles.centred, !popover && styles.scrim]}>
      <SlideIn
        onAccessibilityEscape={dismissSheet}
        style={[styles.surface, shape, popover || margins]}
      >
        <SheetScrollView keyboardShouldPersistTaps="handled">{content}</SheetScrollView>
        {asking && unsaved && (
          <Row style={styles.question}>
            <Column fill>
              <ErrorText>{t('common.unsaved')}</ErrorText>
            </Column>
            <Button variant="plain" label={t('common.discard')} onPress={closeSheet} />
          </Row>
        )}
      </SlideIn>
      <Backdrop onPress={unsaved ? Keyboard.dismiss : closeSheet} />
    </AboveKeyboard>
  );
}

/** Shows the open sheet: from the bottom on a phone, and as a dialog or popover when wide. */
export function SheetHost(): ReactNode {
  const sheet = useSheet((state) => state.sheet);
  // No sheet is left for whoever signs in next.
  useEffect(() => closeSheet, []);
  if (!sheet) return null;
  const dismiss = (): void => {
    if (!wasKeyForInputMethod()) dismissSheet();
  };
  return (
    <Modal
      // A new dialog moves the browser's focus into it; iOS must keep the modal it has.
      key={Platform.select({ web: sheet.id })}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-labelledby={SHEET_TITLE_ID}
      onRequestClose={dismiss}
    >
      <SheetFrame key={sheet.id} {...sheet} />
    </Modal>
  );
}

const useStyles = themedStyles(({ scrim, canvas, line, outline }) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  scrim: { backgroundColor: scrim },
  surface: { zIndex: 1, flexShrink: 1, overflow: 'hidden', backgroundColor: canvas },
  question: {
    paddingLeft: 20,
    paddingRight: 10,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderColor: line,
  },
  bottom: { borderTopLeftRadius: RADIUS.bubble, borderTopRightRadius: RADIUS.bubble },
  dialog: {
    width: SIZE.form + 60,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: RADIUS.panel,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.25)',
  },
}));
