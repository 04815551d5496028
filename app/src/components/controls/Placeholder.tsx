import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SIZE, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen or a list that has nothing to show. */
export function Placeholder({ icon, title, hint, children }: Props): ReactNode {
  return (
    <Column style={styles.centre}>
      {icon && <Icon name={icon} size={32} colour="quiet" />}
      <Text variant="heading" centred>
        {title}
      </Text>
      {hint && (
        <Text variant="detail" colour="quiet" centred style={styles.hint}>
          {hint}
        </Text>
      )}
      {children && <Column style={styles.next}>{children}</Column>}
    </Column>
  );
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().quiet} />
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  hint: { maxWidth: SIZE.pane },
  next: { minWidth: 160, maxWidth: '100%', marginTop: 8 },
});
