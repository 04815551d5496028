import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Row, Text, Touchable } from '@/components/controls';
import { useRoom } from '@/hooks/useRoom';
import { RADIUS, SIZE, themedStyles } from '@/theme';
import { OUTCOME_FILTERS, filterOutcomes, type OutcomeFilter } from '@/utils/outcomes';

interface Props {
  /** Undefined is All. */
  filter: OutcomeFilter | undefined;
  onChange: (filter: OutcomeFilter | undefined) => void;
}

export function FilterTabs({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const marked = useRoom((copy) => copy.marked);
  // Offline, a room with very many outcomes has only its newest in the cache.
  const orMore = useRoom(({ partial }) => (partial ? '+' : ''));
  const tabs = [
    { value: undefined, label: t('filters.all') },
    ...OUTCOME_FILTERS.map((value) => ({
      value,
      label: `${t(`filters.${value}`)} ${filterOutcomes(marked, value).length}${orMore}`,
    })),
  ];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <Row gap={0} role="tablist" aria-label={t('filters.label')} style={styles.tabs}>
        {tabs.map(({ value, label }) => (
          <Touchable
            key={value ?? 'all'}
            role="tab"
            aria-selected={value === filter}
            onPress={() => onChange(value)}
            style={styles.tab}
          >
            <View style={[styles.tile, value === filter && styles.raised]}>
              <Text variant="small" colour={value === filter ? 'text' : 'quiet'}>
                {label}
              </Text>
            </View>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  strip: { flexGrow: 0, flexShrink: 0, alignSelf: 'center', width: '100%', maxWidth: SIZE.column },
  tabs: { paddingHorizontal: 8, paddingVertical: 4 },
  tab: { justifyContent: 'center', backgroundColor: 'transparent' },
  tile: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: RADIUS.control },
  raised: { backgroundColor: raised },
}));
