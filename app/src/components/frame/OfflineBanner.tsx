import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/components/controls';
import { useIsOffline } from '@/hooks/useIsOffline';
import { themedStyles } from '@/theme';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <Row wrap role="status" aria-live="polite" style={styles.banner}>
      <Text variant="tag">{t('common.offline')}</Text>
      <Text variant="small">{t('common.offlineHint')}</Text>
    </Row>
  );
}

const useStyles = themedStyles(({ glow }) => ({
  banner: { rowGap: 0, paddingHorizontal: 20, paddingVertical: 8, backgroundColor: glow },
}));
