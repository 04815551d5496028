import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row } from '@/components/controls';
import { SIZE, themedStyles } from '@/theme';
import { OfflineBanner } from './OfflineBanner';

export function Header({
  onBack,
  children,
}: {
  onBack?: () => void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <Row gap={0} style={[styles.bar, { paddingTop: top, minHeight: SIZE.header + top }]}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <Row gap={0} fill style={!onBack && styles.indented}>
          {children}
        </Row>
      </Row>
      <OfflineBanner />
    </>
  );
}

const useStyles = themedStyles(({ bar, line }) => ({
  bar: { paddingHorizontal: 6, borderBottomWidth: 1, borderColor: line, backgroundColor: bar },
  indented: { paddingLeft: 6 },
}));
