import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, Text } from '@/components/controls';
import { useUnloadWarning } from '@/platform/useUnloadWarning';
import { closeSheet, markSheetUnsaved } from '@/stores/sheet';

/** The element that names the open dialog. */
export const SHEET_TITLE_ID = 'sheet-title';

interface Props {
  title: string;
  body?: string;
  /** The message that the sheet is about. */
  quote?: string;
  /** True while it holds typed text. */
  unsaved?: boolean;
  children?: ReactNode;
}

export function Sheet({ title, body, quote, unsaved = false, children }: Props): ReactNode {
  const { t } = useTranslation();
  useEffect(() => markSheetUnsaved(unsaved), [unsaved]);
  useUnloadWarning(unsaved);
  return (
    <Column gap={20} style={styles.sheet}>
      <Column gap={4}>
        <Row style={styles.top}>
          <Text id={SHEET_TITLE_ID} role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <IconButton
            icon="close"
            colour="quiet"
            label={t('common.close')}
            onPress={closeSheet}
            style={styles.close}
          />
        </Row>
        {body && (
          <Text variant="detail" colour="quiet">
            {body}
          </Text>
        )}
        {quote && (
          <Text variant="detail" colour="quiet" numberOfLines={2}>
            {quote}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: 20 },
  top: { justifyContent: 'space-between', alignItems: 'flex-start' },
  close: { margin: -10, marginLeft: 0, outlineOffset: -8 },
});
